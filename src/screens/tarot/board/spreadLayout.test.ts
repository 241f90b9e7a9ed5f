import { CARD_HEIGHT_RATIO } from '../../../components/TarotCardFace';
import { SPREAD_IDS, SPREADS } from '../../../data/spreads';
import { computeSpreadLayout, fitBoardCardWidth } from './spreadLayout';

const SMALL_PHONE_BOUNDS = { width: 280, height: 240 };
const DIRECTIONS = {
  'left of': [-1, 0],
  'right of': [1, 0],
  above: [0, -1],
  below: [0, 1],
};

function getSlot(spreadId, positionName) {
  const position = SPREADS[spreadId].positions.indexOf(positionName);
  return computeSpreadLayout(spreadId, 1).slots[position];
}

function areOverlapping(first, second) {
  return (
    Math.abs(first.left - second.left) < 1 &&
    Math.abs(first.top - second.top) < CARD_HEIGHT_RATIO
  );
}

describe('computeSpreadLayout', () => {
  it.each([
    ['fiveCardCross', 'Past', 'left of', 'Present'],
    ['fiveCardCross', 'Future', 'right of', 'Present'],
    ['fiveCardCross', 'Reason', 'below', 'Present'],
    ['fiveCardCross', 'Potential', 'above', 'Present'],
    ['celticCross', 'Crown', 'above', 'Present'],
    ['celticCross', 'Foundation', 'below', 'Present'],
    ['celticCross', 'Past', 'left of', 'Present'],
    ['celticCross', 'Near Future', 'right of', 'Present'],
    ['celticCross', 'Outcome', 'above', 'Self'],
  ])('%s has %s %s %s', (spreadId, positionName, direction, originName) => {
    const slot = getSlot(spreadId, positionName);
    const origin = getSlot(spreadId, originName);
    expect(
      [slot.left - origin.left, slot.top - origin.top].map(Math.sign),
    ).toEqual(DIRECTIONS[direction]);
  });

  it.each(SPREAD_IDS)('overlaps no two vertical cards of %s', spreadId => {
    const slots = computeSpreadLayout(spreadId, 1).slots.filter(
      slot => slot.crossedPosition === undefined,
    );
    const overlappingSlots = slots.filter(slot =>
      slots.some(other => other !== slot && areOverlapping(slot, other)),
    );
    expect(overlappingSlots).toEqual([]);
  });
});

describe('fitBoardCardWidth', () => {
  it.each(SPREAD_IDS)('fits %s across a 320-point phone', spreadId => {
    const cardWidth = fitBoardCardWidth(spreadId, SMALL_PHONE_BOUNDS);
    const { width } = computeSpreadLayout(spreadId, cardWidth);
    expect(Math.round(width)).toBeLessThanOrEqual(SMALL_PHONE_BOUNDS.width);
  });

  it('keeps a card at least 44 points wide', () => {
    expect(fitBoardCardWidth('celticCross', SMALL_PHONE_BOUNDS)).toBe(44);
  });

  it('keeps a card at most 170 points wide', () => {
    expect(fitBoardCardWidth('single', { width: 390, height: 460 })).toBe(170);
  });
});
