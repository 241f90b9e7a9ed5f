import { Fragment, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { AppText, type AppTextProps } from '../../../components';
import type { Snippet } from '../../../domain/searchSnippet';
import { colors } from '../../../theme';

export function SnippetText({
  snippet: { text, matches },
  ...textProps
}: { snippet: Snippet } & AppTextProps): ReactElement {
  return (
    <AppText {...textProps}>
      {matches.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(matches[index - 1]?.end ?? 0, start)}
          <Text style={styles.match}>{text.slice(start, end)}</Text>
        </Fragment>
      ))}
      {text.slice(matches.at(-1)?.end ?? 0)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  match: { color: colors.text, backgroundColor: colors.accentMuted },
});
