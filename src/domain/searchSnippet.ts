import { collapseWhitespace } from './entry/terms';
import {
  foldAndJoinText,
  isUnspacedTerm,
  normalizeSearchText,
} from './searchText';

export interface TextRange {
  start: number;
  /** Exclusive. */
  end: number;
}

/** Text as the user wrote it, with the parts that match a search. */
export interface Snippet {
  text: string;
  /** In ascending order, without overlaps. */
  matches: TextRange[];
}

const SNIPPET_LENGTH = 100;
// Short enough to keep the match within the first lines of a grid tile.
const LEADING_CONTEXT_LENGTH = 16;
const ELLIPSIS = '…';
// Text between whitespace and common punctuation. An apostrophe belongs to its word.
const WRITTEN_WORDS = /[^\s!-&(-/:-@[-_{-~«»“”„–—…¿¡。、，！？「」]+/g;

/** A cheap test that passes every term that matches `text`, and some that do not. */
function listCandidateTerms(text: string, terms: string[]): string[] {
  if (terms.length === 0) {
    return [];
  }
  const foldedText = foldAndJoinText(text);
  return terms.filter(term => foldedText.includes(term));
}

function listMatchingTerms(text: string, terms: string[]): string[] {
  return listCandidateTerms(text, terms).filter(
    term =>
      isUnspacedTerm(term) ||
      ` ${normalizeSearchText(text)}`.includes(` ${term}`),
  );
}

/** A match covers its whole word, except in an unspaced script, where `word` can be a whole sentence. */
function locateTerm(word: string, wordIndex: number, term: string): TextRange {
  const termIndex = isUnspacedTerm(term) ? word.indexOf(term) : -1;
  const start = wordIndex + Math.max(0, termIndex);
  return { start, end: start + (termIndex < 0 ? word : term).length };
}

/** Lists the matches that start within `maxDistance` characters of the first one. */
function listMatches(
  text: string,
  terms: string[],
  maxDistance: number,
): TextRange[] {
  const candidateTerms = listCandidateTerms(text, terms);
  if (candidateTerms.length === 0) {
    return [];
  }
  const ranges: TextRange[] = [];
  for (const { 0: word, index } of text.matchAll(WRITTEN_WORDS)) {
    if (ranges.length > 0 && index > ranges[0].start + maxDistance) {
      break;
    }
    for (const term of listMatchingTerms(word, candidateTerms)) {
      ranges.push(locateTerm(word, index, term));
    }
  }
  return mergeRanges(ranges);
}

function mergeRanges(ranges: TextRange[]): TextRange[] {
  const mergedRanges: TextRange[] = [];
  for (const range of ranges.sort(
    (first, second) => first.start - second.start,
  )) {
    const previous = mergedRanges.at(-1);
    if (previous && range.start <= previous.end) {
      previous.end = Math.max(previous.end, range.end);
    } else {
      mergedRanges.push(range);
    }
  }
  return mergedRanges;
}

/** Moves `index` back when it is inside a surrogate pair. */
function alignToCodePoint(text: string, index: number): number {
  return (text.codePointAt(index - 1) ?? 0) > 0xffff ? index - 1 : index;
}

/** Returns at most `maxLength` characters around `matchIndex`, cut at spaces where the text has them. */
function getSnippetRange(
  text: string,
  matchIndex: number,
  maxLength: number,
): TextRange {
  const minStart = Math.max(0, matchIndex - LEADING_CONTEXT_LENGTH);
  const wordStart = text.indexOf(' ', minStart - 1) + 1;
  const start =
    minStart > 0 && wordStart > 0 && wordStart <= matchIndex
      ? wordStart
      : alignToCodePoint(text, minStart);

  const maxEnd = Math.min(text.length, start + maxLength);
  const wordEnd = text.lastIndexOf(' ', maxEnd);
  const end =
    maxEnd < text.length && wordEnd > matchIndex
      ? wordEnd
      : alignToCodePoint(text, maxEnd);
  return { start, end };
}

function truncateSnippet(
  { text, matches }: Snippet,
  maxLength = SNIPPET_LENGTH,
): Snippet {
  const { start, end } = getSnippetRange(
    text,
    matches[0]?.start ?? 0,
    maxLength,
  );
  const prefix = start > 0 ? ELLIPSIS : '';
  const suffix = end < text.length ? ELLIPSIS : '';
  const offset = prefix.length - start;
  return {
    text: prefix + text.slice(start, end) + suffix,
    matches: matches
      .filter(match => match.start < end)
      .map(match => ({
        start: match.start + offset,
        end: Math.min(match.end, end) + offset,
      })),
  };
}

/** Returns all of `text` with its matches. `terms` come from `listQueryTerms`. */
export function highlightTerms(text: string, terms: string[]): Snippet {
  return { text, matches: listMatches(text, terms, text.length) };
}

/**
 * Returns the text around the first match in `fields`, or null without one.
 * It looks for the terms that `title` lacks, when there are any, because the title is already shown.
 */
export function findMatchSnippet(
  title: string,
  fields: string[],
  terms: string[],
): Snippet | null {
  const titleTerms = listMatchingTerms(title, terms);
  const otherTerms = terms.filter(term => !titleTerms.includes(term));
  const requiredTerms = otherTerms.length > 0 ? otherTerms : terms;
  const field = fields.find(
    text => listMatchingTerms(text, requiredTerms).length > 0,
  );
  if (field === undefined) {
    return null;
  }
  const text = collapseWhitespace(field);
  return truncateSnippet({
    text,
    matches: listMatches(text, requiredTerms, SNIPPET_LENGTH),
  });
}

/** Returns the start of `text` on one line. */
export function createOpeningSnippet(
  text: string,
  maxLength?: number,
): Snippet {
  return truncateSnippet(
    { text: collapseWhitespace(text), matches: [] },
    maxLength,
  );
}
