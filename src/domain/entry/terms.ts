import { foldText } from '../searchText';

/** Short labels that are counted across entries for suggestions, filters and Insights. */
export type TermKind = 'tag' | 'ingredient' | 'symbol' | 'emotion';

export interface Term {
  kind: TermKind;
  /** Equal for labels that count as the same term. */
  key: string;
  label: string;
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Every kind ignores case and spacing. Ingredients also ignore accents. */
export function getTermKey(kind: TermKind, label: string): string {
  const text = collapseWhitespace(label);
  return kind === 'ingredient'
    ? foldText(text)
    : text.normalize('NFC').toLowerCase();
}

/** Drops blank labels and keeps the first spelling of each term. */
export function createTerms(kind: TermKind, labels: string[]): Term[] {
  const termsByKey = new Map<string, Term>();
  for (const label of labels) {
    const key = getTermKey(kind, label);
    if (key !== '' && !termsByKey.has(key)) {
      termsByKey.set(key, { kind, key, label: collapseWhitespace(label) });
    }
  }
  return [...termsByKey.values()];
}

export function mergeLabels(kind: TermKind, labels: string[]): string[] {
  return createTerms(kind, labels).map(term => term.label);
}
