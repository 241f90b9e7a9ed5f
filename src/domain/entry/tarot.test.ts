import { listSchemaIssues } from '../validation';
import { placeCard, tarotDefinition } from './tarot';

const PAST = { cardId: 0, position: 0, reversed: false };
const PRESENT = { cardId: 17, position: 1, reversed: true };
const FUTURE = { cardId: 77, position: 2, reversed: false };
const DETAILS = {
  spreadId: 'threeCard',
  question: 'What next?',
  cards: [PAST, PRESENT, FUTURE],
};

function listIssues(changes) {
  return listSchemaIssues(tarotDefinition.schema, { ...DETAILS, ...changes });
}

describe('the tarot schema', () => {
  it('accepts one distinct card for each position', () => {
    expect(listIssues({})).toEqual([]);
  });

  it.each([
    ['an empty position', [PAST, PRESENT]],
    ['a repeated card', [PAST, PRESENT, { ...FUTURE, cardId: 0 }]],
    ['a repeated position', [PAST, PRESENT, { ...FUTURE, position: 1 }]],
    ['an extra card', [...DETAILS.cards, { ...PAST, cardId: 5, position: 3 }]],
  ])('reports cardsRequired for %s', (_description, cards) => {
    expect(listIssues({ cards })).toEqual([
      { path: 'cards', code: 'cardsRequired' },
    ]);
  });

  it.each([
    ['spreadId', { spreadId: 'pyramid' }],
    ['cards', { cards: undefined }],
    ['cards[2]', { cards: [PAST, PRESENT, null] }],
    ['cards[2].cardId', { cards: [PAST, PRESENT, { ...FUTURE, cardId: 78 }] }],
  ])('reports a malformed %s', (path, changes) => {
    expect(listIssues(changes)).toContainEqual({ path, code: 'invalid' });
  });
});

describe('listSearchFields', () => {
  it('returns the question and the card names', () => {
    expect(tarotDefinition.listSearchFields(DETAILS)).toEqual([
      'What next?',
      'The Fool',
      'The Star',
      'King of Pentacles',
    ]);
  });
});

describe('placeCard', () => {
  it('replaces the card at the same position', () => {
    const card = { ...PRESENT, cardId: 18 };
    expect(placeCard(DETAILS.cards, card)).toEqual([PAST, card, FUTURE]);
  });
});
