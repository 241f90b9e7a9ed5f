import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { OUTCOME_RATINGS } from '../../domain/review';
import { colors, spacing } from '../../theme';
import { FadingPath } from './FadingPath';
import {
  outcomeScale,
  PLOT_HEIGHT,
  PLOT_INSET,
  type TimelineLayout,
} from './timelineLayout';

interface TimelinePlotProps {
  layout: TimelineLayout;
  width: number;
  selectedIndex: number;
}

/** The grid, line and points of the timeline. */
export function TimelinePlot({
  layout: { positions, linePath, areaPath },
  width,
  selectedIndex,
}: TimelinePlotProps): ReactElement {
  const selected = positions[selectedIndex];
  const gridPath = OUTCOME_RATINGS.map(
    outcome => `M${spacing.lg} ${outcomeScale(outcome)}H${width}`,
  ).join('');
  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      <Path d={gridPath} stroke={colors.border} />
      {positions.length > 1 && (
        <>
          <FadingPath
            path={areaPath}
            color="accent"
            topOpacity={0.32}
            bottomOpacity={0}
          />
          <Path
            d={linePath}
            fill="none"
            stroke={colors.accent}
            strokeWidth={1.8}
          />
        </>
      )}
      <Path
        d={`M${selected.x} ${selected.y}V${outcomeScale(0)}`}
        stroke={colors.accentBorder}
        strokeDasharray="2 3"
      />
      <Circle
        cx={selected.x}
        cy={selected.y}
        r={PLOT_INSET - 1}
        fill={colors.accentMuted}
      />
      {positions.map(({ x, y }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={3.2}
          fill={index === selectedIndex ? colors.accent : colors.cardBottom}
          stroke={colors.accent}
          strokeWidth={1.5}
        />
      ))}
    </Svg>
  );
}
