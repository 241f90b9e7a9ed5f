import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, MoonDisc } from '../../components';
import { findNextPhaseTime } from '../../domain/moon/moonEvents';
import { getPhaseElongation } from '../../domain/moon/moonPosition';
import { t } from '../../i18n';
import { useDateFormatter } from '../../i18n/dateFormatter';
import { colors, spacing } from '../../theme';

const PHASES = ['full', 'new'] as const;

export function NextMoonsCard({ now }: { now: Date }): ReactElement {
  const { formatDate } = useDateFormatter();
  const events = useMemo(
    () =>
      PHASES.map(phase => ({
        phase,
        time: findNextPhaseTime(phase, now),
      })).sort((first, second) => first.time.getTime() - second.time.getTime()),
    [now],
  );
  return (
    <Card style={styles.card}>
      {events.map(({ phase, time }, index) => (
        <View
          key={phase}
          accessible
          style={[styles.event, index > 0 && styles.secondEvent]}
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
  card: {
    flexDirection: 'row',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  event: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
  },
  secondEvent: { borderLeftWidth: 1, borderLeftColor: colors.border },
  text: { flex: 1 },
});
