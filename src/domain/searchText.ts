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
  ς: 'σ',
};
const REPLACED_LETTERS = new RegExp(
  `[${Object.keys(LETTER_REPLACEMENTS).join('')}]`,
  'g',
);

// Brahmic vowel signs and kana voicing marks spell different words, so they are kept.
const DIACRITICS = /(?![\u0900-\u109f\u1780-\u17ff]|\u3099|\u309a)\p{M}/gu;
const APOSTROPHES = /[‘’ʼ`´]/g;
const CONTRACTION_APOSTROPHE = /'(?=[st]\b)/g;
const SEPARATORS = /[^\p{L}\p{N}\p{M}\p{So}]+/gu;
// Symbols, and scripts written without spaces: Thai, Lao, Tibetan, Myanmar, Khmer, kana and Han.
const SINGLE_CHARACTER_TOKENS =
  /[\p{So}\u0e00-\u109f\u1780-\u17ff\u3005\u3040-\u30ff\u3400-\u9fff\u{20000}-\u{323af}]/gu;

/** Removes differences of case, diacritics and apostrophe style. */
export function foldText(text: string): string {
  return text
    .replace(APOSTROPHES, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITICS, '')
    .replace(REPLACED_LETTERS, letter => LETTER_REPLACEMENTS[letter])
    .normalize('NFC');
}

/** Returns the search tokens of `text`, separated by single spaces. Applied to indexed text and to queries. */
export function normalizeSearchText(text: string): string {
  return foldText(text)
    .replace(CONTRACTION_APOSTROPHE, '')
    .replace(SINGLE_CHARACTER_TOKENS, ' $& ')
    .replace(SEPARATORS, ' ')
    .trim();
}

/**
 * Returns the FTS5 MATCH argument: one quoted prefix phrase for each typed word.
 * Returns null when `searchText` has no token. Normalization removes every quote.
 */
export function buildMatchQuery(searchText: string): string | null {
  const phrases = searchText
    .split(/\s+/)
    .map(normalizeSearchText)
    .filter(Boolean);
  return phrases.length > 0
    ? phrases.map(phrase => `"${phrase}"*`).join(' ')
    : null;
}
