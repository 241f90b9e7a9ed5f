/** Characters of a query beyond this length are not searched. */
export const MAX_QUERY_LENGTH = 200;

// Letters that have no Unicode decomposition.
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ð: 'd',
  đ: 'd',
  þ: 'th',
  ł: 'l',
  ħ: 'h',
  ı: 'i',
  ŋ: 'n',
  ŧ: 't',
  ς: 'σ',
  // The decomposition of ŉ contains this modifier letter.
  ʼ: "'",
};
const REPLACED_LETTERS = new RegExp(
  `[${Object.keys(LETTER_REPLACEMENTS).join('')}]`,
  'g',
);

const NON_ASCII_RUNS = /[\u0080-\uffff][^!-~]*/g;
// Brahmic vowel signs and kana voicing marks spell different words, so they are kept.
const DIACRITICS = /(?![\u0900-\u109f\u1780-\u17ff]|\u3099|\u309a)\p{M}/gu;
const APOSTROPHES = /[‘’ʻʼ`´]/g;
// The soft hyphen, Arabic tatweel, zero-width space and joiners, and direction marks.
const IGNORED_CHARACTERS = /[\u00ad\u0640\u200b\u200e\u200f\u2060]|\u200d/g;

// Scripts written without spaces: Thai, Lao, Tibetan, Myanmar, Khmer, kana and Han.
const UNSPACED_CHARACTER =
  '[\u0e00-\u109f\u1780-\u17ff\u3005\u3041-\u30fa\u30fc-\u30ff\u3400-\u9fff\u{20000}-\u{323af}]';
const UNSPACED_RUNS = new RegExp(`${UNSPACED_CHARACTER}+`, 'gu');
// A run of letters and digits, or one symbol. hermesc expands \p in a literal at build time,
// whereas new RegExp needs Unicode tables that a build of Hermes may omit.
const WORDS = /['\p{L}\p{N}\p{M}]+|\p{So}/gu;
// Ends a run of unspaced script in the index, so that no phrase spans two runs. No query contains it.
const BOUNDARY_TOKEN = '¶';

function foldNonAsciiRun(run: string): string {
  return run
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(DIACRITICS, '')
    .replace(REPLACED_LETTERS, letter => LETTER_REPLACEMENTS[letter])
    .normalize('NFC');
}

/** Removes differences of case, diacritics and apostrophe style. */
export function foldText(text: string): string {
  return text
    .replace(APOSTROPHES, "'")
    .replace(NON_ASCII_RUNS, foldNonAsciiRun)
    .toLowerCase();
}

/** Joins the parts of `word`, and adds each later part that can be a word: "dragon's" is "dragons", and "l'eau" is "leau eau". */
function removeApostrophes(word: string): string {
  if (!word.includes("'")) {
    return word;
  }
  const parts = word.split("'").filter(Boolean);
  const laterWords = parts.slice(1).filter(part => part.length > 1);
  return [parts.join(''), ...laterWords].join(' ');
}

/** Returns the folded words of `text`, separated by single spaces. Applied to indexed text and to queries. */
export function normalizeSearchText(text: string): string {
  const words =
    foldText(text).replace(UNSPACED_RUNS, ' $& ').match(WORDS) ?? [];
  return words.map(removeApostrophes).filter(Boolean).join(' ');
}

/** An unspaced term matches anywhere in a sentence. Any other term matches the start of a word. */
export function isUnspacedTerm(term: string): boolean {
  return term.search(UNSPACED_RUNS) === 0;
}

function separateCharacters(text: string): string {
  return Array.from(text).join(' ');
}

/** Returns the text that FTS5 indexes, in which each character of an unspaced script is a token. */
export function buildIndexText(fields: string[]): string {
  return normalizeSearchText(fields.join(' ')).replace(
    UNSPACED_RUNS,
    run => `${separateCharacters(run)} ${BOUNDARY_TOKEN}`,
  );
}

/** Folds `text` and joins the parts of each word that has an apostrophe. */
export function foldAndJoinText(text: string): string {
  return foldText(text).replaceAll("'", '');
}

/** Returns the distinct normalized words of a query. An entry must match all of them. */
export function listQueryTerms(searchText: string): string[] {
  const text = normalizeSearchText(
    foldAndJoinText(searchText.trim().slice(0, MAX_QUERY_LENGTH)),
  );
  return text === '' ? [] : [...new Set(text.split(' '))];
}

/**
 * Returns the FTS5 MATCH argument: one quoted prefix phrase for each term.
 * Returns null when `searchText` has no term. Normalization removes every quote.
 */
export function buildMatchQuery(searchText: string): string | null {
  const phrases = listQueryTerms(searchText).map(
    term => `"${isUnspacedTerm(term) ? separateCharacters(term) : term}"*`,
  );
  return phrases.length > 0 ? phrases.join(' ') : null;
}
