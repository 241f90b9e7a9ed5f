import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, MoonDisc, OutcomeStars } from '../../../components';
import type { EntrySummary } from '../../../domain/entry/entrySummary';
import { useServices } from '../../../hooks/useAppRuntime';
import { useDateFormatter } from '../../../i18n/dateFormatter';
import { spacing } from '../../../theme';

/** The entry's moon and date, and the latest outcome of a spell. */
export function EntryDateLine({
  summary: { entry, outcome },
}: {
  summary: EntrySummary;
}): ReactElement {
  const { clock } = useServices();
  const { formatRecentDate } = useDateFormatter();
  return (
    <View style={styles.line}>
      <View style={styles.date}>
        <MoonDisc elongation={entry.moon.elongation} size={13} />
        <AppText variant="caption" color="textSecondary" style={styles.text}>
          {formatRecentDate(entry, clock.getNow())}
        </AppText>
      </View>
      {outcome !== null && <OutcomeStars outcome={outcome} starSize={11} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  date: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
