import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  ENTRY_TYPE_ICONS,
  Icon,
  SigilGlyph,
} from '../../../components';
import type { EntrySummary } from '../../../domain/entry/entrySummary';
import { colors, radii, spacing } from '../../../theme';
import { EntryDateLine } from './EntryDateLine';
import { EntryLinkCard } from './EntryLinkCard';
import { SnippetText } from './SnippetText';
import { formatEntryKind } from './summaryText';

const EMBLEM_SIZE = 44;

export const EntryRow = memo(function EntryRow({
  summary,
}: {
  summary: EntrySummary;
}): ReactElement {
  const { entry, title, excerpt } = summary;
  return (
    <EntryLinkCard summary={summary} style={styles.card}>
      <View style={styles.emblem}>
        {entry.type === 'sigil' ? (
          <SigilGlyph strokes={entry.details.strokes} size={30} />
        ) : (
          <Icon name={ENTRY_TYPE_ICONS[entry.type]} />
        )}
      </View>
      <View style={styles.text}>
        <View style={styles.heading}>
          <AppText variant="overline" color="accent">
            {formatEntryKind(entry)}
          </AppText>
          <EntryDateLine summary={summary} />
        </View>
        <SnippetText snippet={title} variant="bodyStrong" numberOfLines={3} />
        {excerpt.text !== '' && (
          <SnippetText
            snippet={excerpt}
            variant="caption"
            color="textSecondary"
            numberOfLines={2}
          />
        )}
      </View>
    </EntryLinkCard>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  emblem: {
    width: EMBLEM_SIZE,
    height: EMBLEM_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.accentMuted,
    borderRadius: radii.pill,
    backgroundColor: colors.input,
  },
  text: { flex: 1, gap: 1 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
