import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, IconButton } from '../../components';
import { sumTotals } from '../../domain/insights/rating';
import { classifyTrend, type Timeline } from '../../domain/insights/timeline';
import { t } from '../../i18n';
import { useDateFormatter } from '../../i18n/dateFormatter';
import { colors, radii, spacing } from '../../theme';
import { ChartCard } from './ChartCard';
import { formatMean, formatRating } from './insightsText';
import { TimelineChart } from './TimelineChart';
import { formatPeriod } from './timelineText';

export function TimelineCard({
  timeline,
}: {
  timeline: Timeline | null;
}): ReactElement {
  const formatter = useDateFormatter();
  // A date, unlike an index, still names the same period after a reload.
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const title = t('insights.timeline.title');
  if (!timeline) {
    return <ChartCard title={title} summary={t('insights.timeline.empty')} />;
  }

  const { points } = timeline;
  const unit = t(`insights.timeline.unit.${timeline.unit}`);
  const total = sumTotals(points);
  const lastIndex = points.length - 1;
  const matchIndex = points.findIndex(
    ({ firstDate }) => firstDate === selectedDate,
  );
  const selectedIndex = matchIndex === -1 ? lastIndex : matchIndex;

  function selectPoint(index: number): void {
    setSelectedDate(points[index].firstDate);
  }

  return (
    <ChartCard
      title={title}
      summary={t(`insights.timeline.${classifyTrend(points)}`, {
        mean: formatMean(total),
      })}
      note={t('insights.timeline.note', {
        unit,
        reviews: t('insights.reviews', { count: total.count }),
      })}
    >
      <TimelineChart
        timeline={timeline}
        selectedIndex={selectedIndex}
        onSelect={selectPoint}
      />
      <View style={styles.stepper}>
        <IconButton
          icon="chevron-left"
          color="accent"
          label={t('insights.timeline.earlier', { unit })}
          disabled={selectedIndex === 0}
          onPress={() => selectPoint(selectedIndex - 1)}
        />
        <View accessible aria-live="polite" style={styles.selection}>
          <AppText variant="labelStrong" align="center">
            {formatPeriod(formatter, points[selectedIndex], timeline.unit)}
          </AppText>
          <AppText variant="caption" color="textSecondary" align="center">
            {formatRating(points[selectedIndex], 'reviews')}
          </AppText>
        </View>
        <IconButton
          icon="chevron-right"
          color="accent"
          label={t('insights.timeline.later', { unit })}
          disabled={selectedIndex === lastIndex}
          onPress={() => selectPoint(selectedIndex + 1)}
        />
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.input,
  },
  selection: { flex: 1, paddingVertical: 6 },
});
