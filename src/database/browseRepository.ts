import {
  hasSearchOrFilters,
  restrictDateRange,
  type BrowseCriteria,
  type EntryStatus,
} from '../domain/browseCriteria';
import { listMonthDates } from '../domain/calendarDate';
import {
  summarizeEntry,
  type EntrySummary,
} from '../domain/entry/entrySummary';
import { listQueryTerms } from '../domain/searchText';
import { listAudioNotes } from './audioNoteRepository';
import { buildCriteriaSql } from './criteriaSql';
import type { SqlExecutor } from './Database';
import { listEntriesByIds } from './entryRepository';
import { listReviews } from './reviewRepository';

/** Fills the tallest phone in every view. */
export const FIRST_PAGE_SIZE = 10;

export interface PageRequest {
  limit: number;
  /** The `nextCursor` of the previous page, or null for the first page. */
  cursor: number | null;
}

export interface BrowsePage {
  summaries: EntrySummary[];
  /** Null on the last page. */
  nextCursor: number | null;
}

/** Returns one page of the entries that match `criteria`, newest first. */
export async function loadBrowsePage(
  executor: SqlExecutor,
  criteria: BrowseCriteria,
  { limit, cursor }: PageRequest = { limit: FIRST_PAGE_SIZE, cursor: null },
): Promise<BrowsePage> {
  const { clauses, parameters, keyColumn } = buildCriteriaSql(criteria, cursor);
  const rows = await executor.execute<{ id: string; sortKey: number }>(
    `SELECT id, sort_key AS sortKey ${clauses} AND archived = ?
     ORDER BY ${keyColumn} DESC LIMIT ?`,
    [...parameters, Number(criteria.status === 'archived'), limit + 1],
  );
  const entryIds = rows.slice(0, limit).map(({ id }) => id);
  const [entries, audioNotes, reviews] = await Promise.all([
    listEntriesByIds(executor, entryIds),
    listAudioNotes(executor, entryIds),
    listReviews(executor, entryIds),
  ]);
  const queryTerms = listQueryTerms(criteria.searchText);
  return {
    summaries: entries.map(entry =>
      summarizeEntry(
        entry,
        {
          audioNotes: audioNotes.filter(({ entryId }) => entryId === entry.id),
          reviews: reviews.filter(({ entryId }) => entryId === entry.id),
        },
        queryTerms,
      ),
    ),
    nextCursor: rows.length > limit ? rows[limit - 1].sortKey : null,
  };
}

type StatusCounts = Record<EntryStatus, number>;

export interface BrowseCounts {
  total: StatusCounts;
  /** Null without a search or a filter. */
  matching: StatusCounts | null;
}

async function countAllEntries(executor: SqlExecutor): Promise<StatusCounts> {
  const [counts] = await executor.execute<StatusCounts>(
    `SELECT total(entry_count) FILTER (WHERE NOT archived) AS active,
       total(entry_count) FILTER (WHERE archived) AS archived
     FROM entry_counts`,
  );
  return counts;
}

async function countMatchingEntries(
  executor: SqlExecutor,
  criteria: BrowseCriteria,
): Promise<StatusCounts> {
  const { clauses, parameters } = buildCriteriaSql(criteria);
  const [counts] = await executor.execute<StatusCounts>(
    `SELECT total(NOT archived) AS active, total(archived) AS archived ${clauses}`,
    parameters,
  );
  return counts;
}

/** Takes constant time without a search or a filter. With one, it visits every match. */
export async function loadBrowseCounts(
  executor: SqlExecutor,
  criteria: BrowseCriteria,
): Promise<BrowseCounts> {
  return {
    total: await countAllEntries(executor),
    matching: hasSearchOrFilters(criteria)
      ? await countMatchingEntries(executor, criteria)
      : null,
  };
}

/** Returns the number of matching entries on each day of `month` (YYYY-MM) that has any, by YYYY-MM-DD. */
export async function countEntriesByDate(
  executor: SqlExecutor,
  criteria: BrowseCriteria,
  month: string,
): Promise<Map<string, number>> {
  const localDates = listMonthDates(month);
  const { clauses, parameters } = buildCriteriaSql(
    restrictDateRange(
      criteria,
      localDates[0],
      localDates[localDates.length - 1],
    ),
  );
  const rows = await executor.execute<{
    localDate: string;
    entryCount: number;
  }>(
    `SELECT local_date AS localDate, count(*) AS entryCount ${clauses} AND archived = ?
     GROUP BY local_date`,
    [...parameters, Number(criteria.status === 'archived')],
  );
  return new Map(rows.map(row => [row.localDate, row.entryCount]));
}
