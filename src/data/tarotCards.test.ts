import { SPREADS } from './spreads';
import { SUITS, TAROT_CARDS } from './tarotCards';

const RANK_NAMES =
  'Ace Two Three Four Five Six Seven Eight Nine Ten Page Knight Queen King'.split(
    ' ',
  );

describe('TAROT_CARDS', () => {
  it('is indexed by the ids 0 to 77', () => {
    expect(TAROT_CARDS.map(card => card.id)).toEqual([...Array(78).keys()]);
  });

  it('starts with 22 major cards that have no suit', () => {
    expect(TAROT_CARDS.slice(0, 22)).toMatchObject(
      Array(22).fill({ arcana: 'major', suit: null }),
    );
  });

  it.each(SUITS)('orders the %s from ace to king', suit => {
    const names = TAROT_CARDS.filter(card => card.suit === suit).map(card =>
      card.name.toLowerCase(),
    );
    expect(names).toEqual(
      RANK_NAMES.map(rank => `${rank.toLowerCase()} of ${suit}`),
    );
  });

  it('shares no sentence between two meanings', () => {
    const sentences = TAROT_CARDS.flatMap(card =>
      `${card.upright} ${card.reversed}`.split(/(?<=\.) /),
    );
    expect(new Set(sentences).size).toBe(sentences.length);
  });
});

describe('SPREADS', () => {
  it.each(Object.values(SPREADS))(
    'has a hint for each position of $name',
    spread => {
      expect(spread.positionHints).toHaveLength(spread.positions.length);
    },
  );
});
