import {
  buildMatchQuery,
  listQueryTerms,
  MAX_QUERY_LENGTH,
  normalizeSearchText,
} from './searchText';

describe('normalizeSearchText', () => {
  it.each([
    ['Mórrígan', 'morrigan'],
    ['Mo\u0301rri\u0301gan', 'morrigan'],
    ['  Bay\tLEAF,\r\nsalt\u00a0 ', 'bay leaf salt'],
    ['dragon’s blood', 'dragons blood'],
    ["'quoted'", 'quoted'],
    ["l'eau", 'leau eau'],
    ['Beifuß', 'beifuss'],
    ['Seiðr Þórr', 'seidr thorr'],
    ['ＭＯＯＮ ﬁre', 'moon fire'],
    ['rose\u00admary', 'rosemary'],
    ['moon🌙満月', 'moon 🌙 満月'],
    ['?!', ''],
  ])('converts %j to %j', (text, expected) => {
    expect(normalizeSearchText(text)).toBe(expected);
  });
});

describe('listQueryTerms', () => {
  it('lists a repeated word once', () => {
    expect(listQueryTerms('Salt salt SALT')).toEqual(['salt']);
  });

  it('ignores text beyond MAX_QUERY_LENGTH', () => {
    const word = 'a'.repeat(MAX_QUERY_LENGTH);
    expect(listQueryTerms(`${word} salt`)).toEqual([word]);
  });
});

describe('buildMatchQuery', () => {
  it('quotes each word as a prefix', () => {
    expect(buildMatchQuery('Rose NOT "salt')).toBe('"rose"* "not"* "salt"*');
  });

  it('makes one phrase of a run of unspaced script', () => {
    expect(buildMatchQuery('満月')).toBe('"満 月"*');
  });

  it.each(['', ' \n', '"', '*', "'", '()-:^', '\u0301', '\ud83c'])(
    'returns null for %j',
    searchText => {
      expect(buildMatchQuery(searchText)).toBeNull();
    },
  );
});
