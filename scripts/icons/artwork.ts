import {
  EMBLEM_RADIUS,
  EMBLEM_SHAPES,
  type EmblemShape,
} from '../../src/components/emblemGeometry';
import { colors } from '../../src/theme/colors';

/** Emblem shapes centred on a square canvas. */
export interface Artwork {
  shapes: EmblemShape[];
  color: string;
  /** The side of the canvas, in the emblem's units. */
  canvasSize: number;
  /** The outline of the gradient behind the shapes. The canvas is transparent without it. */
  background?: 'square' | 'circle';
}

/** In points. StartupScreen draws the emblem at the same size. */
export const LAUNCH_EMBLEM_SIZE = 160;

/** Returns the canvas size of which the whole emblem spans `widthFraction`. */
export function computeCanvasSize(widthFraction: number): number {
  return Math.round((2 * EMBLEM_RADIUS) / widthFraction);
}

const { rays, ring, crescent, star } = EMBLEM_SHAPES;

export const LAUNCH_EMBLEM: Artwork = {
  shapes: [rays, ring, crescent, star],
  color: colors.accent,
  canvasSize: computeCanvasSize(1),
};

export const APP_ICON: Artwork = {
  // The emblem's own strokes are thinner than a pixel at launcher size.
  shapes: [
    { ...rays, strokeWidth: 2.6, strokeOpacity: 0.85 },
    { ...ring, strokeWidth: 3.6 },
    crescent,
    star,
  ],
  color: colors.accent,
  canvasSize: computeCanvasSize(0.84),
};

export const NOTIFICATION_ICON: Artwork = {
  shapes: [crescent, star],
  color: colors.mask,
  // The crescent is 96 units wide, and a 24 dp system icon has a 2 dp margin.
  canvasSize: 116,
};
