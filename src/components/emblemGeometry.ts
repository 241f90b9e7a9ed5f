import { createRadialLinePath, createStarPath } from './svgPaths';

export interface EmblemShape {
  path: string;
  /** A shape without a stroke width is filled. */
  strokeWidth?: number;
  strokeOpacity?: number;
}

export const EMBLEM_RADIUS = 100;

/** Centred on the origin. `npm run icons` draws the app icons from these shapes. */
export const EMBLEM_SHAPES: Record<
  'rays' | 'ring' | 'crescent' | 'star',
  EmblemShape
> = {
  rays: {
    path: Array.from({ length: 48 }, (_, index) =>
      createRadialLinePath(86, index % 2 === 0 ? 99 : 92, index * 7.5),
    ).join(''),
    strokeWidth: 1,
    strokeOpacity: 0.7,
  },
  ring: {
    path: 'M0 -77A77 77 0 0 1 0 77A77 77 0 0 1 0 -77Z',
    strokeWidth: 1.8,
  },
  crescent: { path: 'M8 -47.3A48 48 0 1 0 45.5 15.4A38.5 38.5 0 1 1 8 -47.3Z' },
  star: { path: createStarPath(25, -14, 13) },
};
