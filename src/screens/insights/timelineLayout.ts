import { scaleLinear, scaleUtc } from 'd3-scale';
import { area, curveMonotoneX, line } from 'd3-shape';
import type { Point } from '../../components';
import { computeMean } from '../../domain/insights/rating';
import type { TimelinePoint } from '../../domain/insights/timeline';
import { MAX_OUTCOME } from '../../domain/review';

export const PLOT_HEIGHT = 124;
/** Leaves room for the marker of a point on the edge of the plot. */
export const PLOT_INSET = 10;
export const TICK_LABEL_WIDTH = 64;
// Leaves room for the labels of both axes.
const SIDE_INSETS = { left: 26, right: 18 };

export const outcomeScale = scaleLinear(
  [0, MAX_OUTCOME],
  [PLOT_HEIGHT - PLOT_INSET, PLOT_INSET],
);

export interface TimelineLayout {
  /** The position of each point. */
  positions: Point[];
  linePath: string;
  areaPath: string;
  /** The points whose date labels fit without overlap. */
  tickIndices: number[];
}

/** Starts from the last point, so that the latest period always has a label. */
function selectTickIndices(positions: Point[]): number[] {
  const indices = [positions.length - 1];
  for (let index = positions.length - 2; index >= 0; index--) {
    if (positions[indices[0]].x - positions[index].x >= TICK_LABEL_WIDTH) {
      indices.unshift(index);
    }
  }
  return indices;
}

/** Spaces non-empty `points` by date across `width`. A single point is centred. */
export function computeTimelineLayout(
  points: TimelinePoint[],
  width: number,
): TimelineLayout {
  const dates = points.map(({ firstDate }) => new Date(firstDate));
  const dateScale = scaleUtc(
    [dates[0], dates[dates.length - 1]],
    [SIDE_INSETS.left, width - SIDE_INSETS.right],
  );
  const coordinates = points.map((point, index): [number, number] => [
    dateScale(dates[index]),
    outcomeScale(computeMean(point)),
  ]);
  const positions = coordinates.map(([x, y]) => ({ x, y }));
  return {
    positions,
    // A monotone curve never overshoots a point, so it stays within the rating scale.
    linePath: line().curve(curveMonotoneX)(coordinates) ?? '',
    areaPath:
      area().curve(curveMonotoneX).y0(outcomeScale(0))(coordinates) ?? '',
    tickIndices: selectTickIndices(positions),
  };
}

export function findNearestIndex(positions: Point[], x: number): number {
  const distances = positions.map(position => Math.abs(position.x - x));
  return distances.indexOf(Math.min(...distances));
}
