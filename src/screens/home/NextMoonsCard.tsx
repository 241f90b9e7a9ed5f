import { useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, Card, MoonDisc } from '../../components';
import { findNextPhaseTime } from '../../domain/moon/moonEvents';
import { getPhaseElongation } from '../../domain/moon/moonPosition';
import { t } from '../../i18n';
import { useDateFormatter } from '../../i18n/dateFormatter';
import { colors, spacing } from '../../theme';

const PHASES = ['full', 'new'] as const;
// Above this text scale a date no longer fits half of the card.
const MAX_ROW_FONT_SCALE = 1.3;

export function NextMoonsCard({ now }: { now: Date }): ReactElement {
  const { formatDate } = useDateFormatter();
  const isRow = useWindowDimensions().fontScale <= MAX_ROW_FONT_SCALE;
  const events = useMemo(
    () =>
      PHASES.map(phase => ({
        phase,
        time: findNextPhaseTime(phase, now),
      })).sort((first, second) => first.time.getTime() - second.time.getTime()),
    [now],
  );
  return (
    <Card style={[styles.card, isRow ? styles.row : styles.column]}>
      {events.map(({ phase, time }, index) => (
        <View
          key={phase}
          accessible
          style={[
            styles.event,
            isRow && styles.rowEvent,
            isRow && index > 0 && styles.secondEvent,
          ]}
        >
          <MoonDisc elongation={getPhaseElongation(phase)} size={24} />
          <View style={styles.text}>
            <AppText variant="caption" color="textSecondary">
              {t(`moon.next.${phase}`)}
            </AppText>
            <AppText>{formatDate(time, 'weekdayDate')}</AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm, paddingHorizontal: spacing.xs },
  row: { flexDirection: 'row' },
  column: { gap: spacing.sm },
  event: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
  },
  rowEvent: { flex: 1 },
  secondEvent: { borderLeftWidth: 1, borderLeftColor: colors.border },
  text: { flex: 1 },
});
