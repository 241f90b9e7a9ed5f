import {
  CARD_HEIGHT_RATIO,
  MAX_CARD_WIDTH,
} from '../../../components/TarotCardFace';
import type { SpreadId } from '../../../data/spreads';
import { sizes } from '../../../theme';

export interface Size {
  width: number;
  height: number;
}

/** The top left corner of a card before rotation. */
export interface Slot {
  left: number;
  top: number;
  /** The position that this card lies across, at a right angle. */
  crossedPosition?: number;
}

export interface SpreadLayout extends Size {
  /** Indexed by position. */
  slots: Slot[];
}

const ROW = CARD_HEIGHT_RATIO + 0.12;

// In card widths.
const SLOTS: Record<SpreadId, Slot[]> = {
  single: [{ left: 0, top: 0 }],
  threeCard: [
    { left: 0, top: 0 },
    { left: 1.12, top: 0 },
    { left: 2.24, top: 0 },
  ],
  fiveCardCross: [
    { left: 1.2, top: ROW },
    { left: 0, top: ROW },
    { left: 2.4, top: ROW },
    { left: 1.2, top: 2 * ROW },
    { left: 1.2, top: 0 },
  ],
  horseshoe: [
    { left: 0, top: 2.25 * ROW },
    { left: 0.25, top: 1.25 * ROW },
    { left: 0.95, top: 0.25 * ROW },
    { left: 2.1, top: 0 },
    { left: 3.25, top: 0.25 * ROW },
    { left: 3.95, top: 1.25 * ROW },
    { left: 4.2, top: 2.25 * ROW },
  ],
  celticCross: [
    { left: 1.6, top: 1.5 * ROW },
    { left: 1.6, top: 1.5 * ROW, crossedPosition: 0 },
    { left: 1.6, top: 0.5 * ROW },
    { left: 1.6, top: 2.5 * ROW },
    { left: 0, top: 1.5 * ROW },
    { left: 3.2, top: 1.5 * ROW },
    { left: 5.1, top: 3 * ROW },
    { left: 5.1, top: 2 * ROW },
    { left: 5.1, top: ROW },
    { left: 5.1, top: 0 },
  ],
};

export function findCrossedPosition(
  spreadId: SpreadId,
  position: number,
): number | undefined {
  return SLOTS[spreadId][position].crossedPosition;
}

export function computeSpreadLayout(
  spreadId: SpreadId,
  cardWidth: number,
): SpreadLayout {
  const slots = SLOTS[spreadId].map(slot => ({
    ...slot,
    left: slot.left * cardWidth,
    top: slot.top * cardWidth,
  }));
  return {
    slots,
    width: Math.max(...slots.map(slot => slot.left)) + cardWidth,
    height:
      Math.max(...slots.map(slot => slot.top)) + cardWidth * CARD_HEIGHT_RATIO,
  };
}

/** Returns the largest card width at which the spread fits `bounds`. */
export function fitCardWidth(spreadId: SpreadId, bounds: Size): number {
  const { width, height } = computeSpreadLayout(spreadId, 1);
  return Math.min(bounds.width / width, bounds.height / height);
}

/** Like `fitCardWidth`, but keeps each card sharp and at least a touch target wide. */
export function fitBoardCardWidth(spreadId: SpreadId, bounds: Size): number {
  return Math.max(
    sizes.touchTarget,
    Math.min(MAX_CARD_WIDTH, fitCardWidth(spreadId, bounds)),
  );
}
