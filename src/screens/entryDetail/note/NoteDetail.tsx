import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Card, Ornament } from '../../../components';
import { spacing } from '../../../theme';
import type { DetailProps } from '../DetailProps';
import { EntryHeading } from '../EntryHeading';

export function NoteDetail({ entry }: DetailProps<'note'>): ReactElement {
  return (
    <>
      <EntryHeading entry={entry} />
      {entry.body !== '' && (
        <Card style={styles.card}>
          <Ornament />
          <AppText variant="lead" selectable>
            {entry.body}
          </AppText>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.gutter,
  },
});
