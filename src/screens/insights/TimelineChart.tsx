import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components';
import type { Timeline } from '../../domain/insights/timeline';
import { MAX_OUTCOME } from '../../domain/review';
import { useDateFormatter } from '../../i18n/dateFormatter';
import {
  computeTimelineLayout,
  findNearestIndex,
  outcomeScale,
  PLOT_HEIGHT,
  TICK_LABEL_WIDTH,
} from './timelineLayout';
import { TimelinePlot } from './TimelinePlot';
import { describeTimeline, formatTick } from './timelineText';

const LABEL_HEIGHT = 18;

interface TimelineChartProps {
  timeline: Timeline;
  selectedIndex: number;
  onSelect(index: number): void;
}

/** The plot with its axis labels. A tap selects the nearest point. */
export function TimelineChart({
  timeline,
  selectedIndex,
  onSelect,
}: TimelineChartProps): ReactElement {
  const formatter = useDateFormatter();
  const [width, setWidth] = useState(0);
  const layout = computeTimelineLayout(timeline.points, width);

  return (
    <View
      accessible
      role="img"
      aria-label={describeTimeline(formatter, timeline)}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent }) =>
        onSelect(findNearestIndex(layout.positions, nativeEvent.locationX))
      }
      style={styles.chart}
    >
      {width > 0 && (
        <>
          <TimelinePlot
            layout={layout}
            width={width}
            selectedIndex={selectedIndex}
          />
          {[0, MAX_OUTCOME].map(outcome => (
            <AppText
              key={outcome}
              variant="fixedSmall"
              color="textSecondary"
              style={[
                styles.outcomeLabel,
                { top: outcomeScale(outcome) - LABEL_HEIGHT / 2 },
              ]}
            >
              {outcome}
            </AppText>
          ))}
          {layout.tickIndices.map(index => (
            <AppText
              key={index}
              variant="fixedSmall"
              color="textSecondary"
              align="center"
              style={[
                styles.dateLabel,
                { left: layout.positions[index].x - TICK_LABEL_WIDTH / 2 },
              ]}
            >
              {formatTick(formatter, timeline.points[index], timeline.unit)}
            </AppText>
          ))}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // box-only makes locationX relative to the chart, not to a child.
  chart: { height: PLOT_HEIGHT + LABEL_HEIGHT, pointerEvents: 'box-only' },
  outcomeLabel: { position: 'absolute', left: 0 },
  dateLabel: {
    position: 'absolute',
    top: PLOT_HEIGHT,
    width: TICK_LABEL_WIDTH,
  },
});
