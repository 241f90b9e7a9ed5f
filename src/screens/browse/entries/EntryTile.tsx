import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components';
import type { EntrySummary } from '../../../domain/entry/entrySummary';
import { spacing } from '../../../theme';
import { EntryDateLine } from './EntryDateLine';
import { EntryLinkCard } from './EntryLinkCard';
import { SnippetText } from './SnippetText';
import { formatEntryKind } from './summaryText';
import { TilePicture } from './TilePicture';

export const EntryTile = memo(function EntryTile({
  summary,
}: {
  summary: EntrySummary;
}): ReactElement {
  const { entry, title, excerpt } = summary;
  return (
    <EntryLinkCard summary={summary} style={styles.card}>
      <TilePicture summary={summary} />
      <View style={styles.body}>
        <View style={styles.text}>
          <AppText variant="overline" color="accent">
            {formatEntryKind(entry)}
          </AppText>
          <SnippetText
            snippet={title}
            variant="labelStrong"
            numberOfLines={3}
          />
          {excerpt.matches.length > 0 && (
            <SnippetText
              snippet={excerpt}
              variant="caption"
              color="textSecondary"
              numberOfLines={3}
            />
          )}
        </View>
        <EntryDateLine summary={summary} />
      </View>
    </EntryLinkCard>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingVertical: 0, paddingHorizontal: 0 },
  body: {
    flexGrow: 1,
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  text: { flexGrow: 1, gap: 1 },
});
