import {
  createOpeningSnippet,
  findMatchSnippet,
  highlightTerms,
} from './searchSnippet';
import { listQueryTerms } from './searchText';

/** Puts square brackets around each match. */
function markMatches({ text, matches }) {
  return matches.reduceRight(
    (marked, { start, end }) =>
      `${marked.slice(0, start)}[${marked.slice(start, end)}]${marked.slice(end)}`,
    text,
  );
}

function findMarkedSnippet(fields, searchText, title = 'Title') {
  return markMatches(
    findMatchSnippet(title, fields, listQueryTerms(searchText)),
  );
}

describe('highlightTerms', () => {
  it.each([
    ['For the Mórrígan.', 'morr', 'For the [Mórrígan].'],
    ['Beifuß, e\u0301te\u0301 salt', 'ete', 'Beifuß, [e\u0301te\u0301] salt'],
    ['Burn dragon’s blood', "dragon's", 'Burn [dragon’s] blood'],
    ['Primrose and rose', 'rose', 'Primrose and [rose]'],
    ['Salt, then bay-leaf', 'leaf salt', '[Salt], then bay-[leaf]'],
    ['Rosemary', 'ro rose', '[Rosemary]'],
    ['今夜は満月の儀式', '儀式 満月', '今夜は[満月]の[儀式]'],
    ['A candle 🕯️', '🕯', 'A candle [🕯️]'],
    ['Salt', '', 'Salt'],
  ])('in %j marks the matches of %j', (text, searchText, expected) => {
    expect(markMatches(highlightTerms(text, listQueryTerms(searchText)))).toBe(
      expected,
    );
  });
});

describe('findMatchSnippet', () => {
  it('cuts a long text at the words around the match', () => {
    const body = `${'before '.repeat(2000)}mugwort${' after'.repeat(900)}`;
    expect(findMarkedSnippet([body], 'mug')).toMatch(
      /^…before before \[mugwort\]( after){13}…$/,
    );
  });

  it('cuts an unspaced text around the match', () => {
    const body = `${'あ'.repeat(500)}満月${'い'.repeat(500)}`;
    expect(findMarkedSnippet([body], '満月')).toMatch(
      /^…あ{16}\[満月\]い{82}…$/,
    );
  });

  it('never splits a surrogate pair', () => {
    const body = `${'𠮷'.repeat(100)}の満月の${'𠮷'.repeat(100)}`;
    expect(findMarkedSnippet([body], '満月')).toMatch(
      /^…𠮷+の\[満月\]の𠮷+…$/u,
    );
  });

  it('joins lines', () => {
    expect(findMarkedSnippet(['salt\r\n\r\n  water'], 'water')).toBe(
      'salt [water]',
    );
  });

  it('prefers the term that the title lacks', () => {
    expect(
      findMarkedSnippet(['Honey', 'Bay leaf'], 'honey bay', 'Honey jar'),
    ).toBe('[Bay] leaf');
  });

  it('returns null when only the title matches', () => {
    expect(findMatchSnippet('Honey jar', ['Bay leaf'], ['honey'])).toBeNull();
  });
});

describe('createOpeningSnippet', () => {
  it('ends at a word boundary', () => {
    expect(createOpeningSnippet('A white hare led me', 14).text).toBe(
      'A white hare…',
    );
  });

  it('keeps a short text whole', () => {
    expect(createOpeningSnippet('A white hare', 12).text).toBe('A white hare');
  });
});
