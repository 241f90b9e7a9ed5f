import type { OutcomeRating } from '../review';
import {
  createOpeningSnippet,
  findMatchSnippet,
  highlightTerms,
  type Snippet,
} from '../searchSnippet';
import { listSearchFields } from './definitions';
import type { Entry } from './entry';
import type { EntryRelations } from './EntryRelations';

/** What a tile or a row of Browse shows. */
export interface EntrySummary {
  entry: Entry;
  title: Snippet;
  /** The text that matched the search, and otherwise the entry's opening words. */
  excerpt: Snippet;
  /** The rating of the latest review that has one. */
  outcome: OutcomeRating | null;
}

export function summarizeEntry(
  entry: Entry,
  relations: Pick<EntryRelations, 'audioNotes' | 'reviews'>,
  queryTerms: string[],
): EntrySummary {
  const [title, ...fields] = listSearchFields(entry, relations);
  return {
    entry,
    title: highlightTerms(title, queryTerms),
    excerpt:
      findMatchSnippet(title, fields, queryTerms) ??
      createOpeningSnippet(
        fields.find(field => !entry.tags.includes(field)) ?? '',
      ),
    outcome:
      relations.reviews.filter(({ outcome }) => outcome !== null).at(-1)
        ?.outcome ?? null,
  };
}
