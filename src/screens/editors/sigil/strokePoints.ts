import type { SigilPoint } from '../../../domain/entry/sigil';

// As a fraction of the canvas side. Closer points add finger jitter and bytes, not shape.
const MIN_POINT_DISTANCE = 0.008;

function convertToFraction(position: number, canvasSize: number): number {
  'worklet';
  const fraction = Math.min(1, Math.max(0, position / canvasSize));
  return Math.round(fraction * 1000) / 1000;
}

/** Converts a position to a stored point: inside the canvas, with three decimals. */
export function convertToSigilPoint(
  { x, y }: { x: number; y: number },
  canvasSize: number,
): SigilPoint {
  'worklet';
  return [convertToFraction(x, canvasSize), convertToFraction(y, canvasSize)];
}

/** Returns `points` itself when `point` is within `MIN_POINT_DISTANCE` of the last one. */
export function appendPoint(
  points: SigilPoint[],
  point: SigilPoint,
): SigilPoint[] {
  'worklet';
  const lastPoint = points.at(-1);
  const isTooClose =
    lastPoint !== undefined &&
    Math.hypot(point[0] - lastPoint[0], point[1] - lastPoint[1]) <
      MIN_POINT_DISTANCE;
  return isTooClose ? points : [...points, point];
}
