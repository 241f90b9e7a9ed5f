import { createSeededRandomSource } from '../../../test/fakes/seededRandomSource';
import { drawCards } from './drawCards';

function createSequence(...values) {
  return () => values.shift();
}

describe('drawCards', () => {
  it.each([
    ['single', 1],
    ['threeCard', 3],
    ['fiveCardCross', 5],
    ['horseshoe', 7],
    ['celticCross', 10],
  ])('fills each position of %s', (spreadId, cardCount) => {
    const cards = drawCards(spreadId, createSeededRandomSource(1).getUint32);
    expect(cards.map(card => card.position)).toEqual([
      ...Array(cardCount).keys(),
    ]);
  });

  it('repeats no card when the source repeats a value', () => {
    const cardIds = drawCards('celticCross', () => 0).map(card => card.cardId);
    expect(new Set(cardIds).size).toBe(10);
  });

  // 2^32 mod 78 is 22, so the top 22 values would favour the first 22 cards.
  it('rejects the lowest value that causes modulo bias', () => {
    const [card] = drawCards('single', createSequence(2 ** 32 - 22, 40, 0));
    expect(card.cardId).toBe(40);
  });

  it('accepts the highest unbiased value', () => {
    const [card] = drawCards('single', createSequence(2 ** 32 - 23, 0));
    expect(card.cardId).toBe(77);
  });

  it.each([
    [2 ** 31 - 1, false],
    [2 ** 31, true],
  ])(
    'splits orientations at the midpoint: %d gives reversed=%s',
    (value, expected) => {
      const [card] = drawCards('single', createSequence(0, value));
      expect(card.reversed).toBe(expected);
    },
  );

  it('distributes the last card of a spread uniformly', () => {
    const { getUint32 } = createSeededRandomSource(1);
    const expectedCount = 100;
    const counts = Array(78).fill(0);
    for (let index = 0; index < 78 * expectedCount; index += 1) {
      counts[drawCards('celticCross', getUint32)[9].cardId] += 1;
    }
    const chiSquared = counts.reduce(
      (sum, count) => sum + (count - expectedCount) ** 2 / expectedCount,
      0,
    );
    // The critical value for 77 degrees of freedom at p = 0.001.
    expect(chiSquared).toBeLessThan(121.1);
  });
});
