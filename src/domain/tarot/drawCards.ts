import { SPREADS, type SpreadId } from '../../data/spreads';
import { TAROT_CARDS } from '../../data/tarotCards';
import type { DrawnCard } from '../entry/tarot';

const UINT32_RANGE = 2 ** 32;

/** Returns a uniform integer below `length`. Rejection sampling removes the modulo bias. */
function getRandomIndex(length: number, getUint32: () => number): number {
  const unbiasedRange = UINT32_RANGE - (UINT32_RANGE % length);
  let value = getUint32();
  while (value >= unbiasedRange) {
    value = getUint32();
  }
  return value % length;
}

/** Draws one card for each position without replacement. Each is reversed with probability 0.5. */
export function drawCards(
  spreadId: SpreadId,
  getUint32: () => number,
): DrawnCard[] {
  const remainingIds = TAROT_CARDS.map(card => card.id);
  return SPREADS[spreadId].positions.map((_name, position) => {
    const index = getRandomIndex(remainingIds.length, getUint32);
    const [cardId] = remainingIds.splice(index, 1);
    return { cardId, position, reversed: getUint32() >= UINT32_RANGE / 2 };
  });
}
