import type { SigilPoint } from '../domain/entry/sigil';
import { colors } from '../theme';

/** The side of the SVG viewBox in which every sigil is drawn. */
export const SIGIL_VIEW_SIZE = 1000;
export const SIGIL_VIEW_BOX = `0 0 ${SIGIL_VIEW_SIZE} ${SIGIL_VIEW_SIZE}`;

export const SIGIL_STROKE_PROPS = {
  fill: 'none',
  stroke: colors.accent,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

function formatPoint(x: number, y: number): string {
  'worklet';
  // Half units keep the midpoint of two stored points exact.
  return `${Math.round(x * SIGIL_VIEW_SIZE * 2) / 2} ${Math.round(y * SIGIL_VIEW_SIZE * 2) / 2}`;
}

/**
 * Returns a smooth path of quadratic curves between the midpoints of `points`.
 * The active stroke calls it on the UI thread, where d3-shape cannot run.
 */
export function createStrokePath(points: SigilPoint[]): string {
  'worklet';
  if (points.length === 0) {
    return '';
  }
  let path = `M${formatPoint(points[0][0], points[0][1])}`;
  if (points.length === 1) {
    // The round caps of this short segment form a dot.
    return `${path}h0.1`;
  }
  for (let index = 1; index < points.length - 1; index++) {
    const [x, y] = points[index];
    const [nextX, nextY] = points[index + 1];
    path += `Q${formatPoint(x, y)} ${formatPoint((x + nextX) / 2, (y + nextY) / 2)}`;
  }
  const [lastX, lastY] = points[points.length - 1];
  return `${path}L${formatPoint(lastX, lastY)}`;
}
