import type { Entry, EntryOf, EntryType } from '../domain/entry/entry';
import { listEntryTerms } from '../domain/entry/definitions';
import { getLocalDate, listAnniversaryMonthDays } from '../domain/localTime';
import type { SqlValue } from '../services/SqlDriver';
import type { SqlExecutor } from './Database';
import { allocateSortKey, getFirstSortKey } from './sortKey';
import { replaceTerms } from './termRepository';
import { upsertRow } from './upsertRow';

type JsonColumn = 'moon' | 'tags' | 'details' | 'linkedIds';
type EntryRow = Omit<Entry, JsonColumn | 'archived'> &
  Record<JsonColumn, string> & { archived: number };

/** Returns the entries that `clauses` selects: constant SQL, from WHERE onward, over the table `entries`. */
export async function selectEntries(
  executor: SqlExecutor,
  clauses: string,
  parameters: SqlValue[],
): Promise<Entry[]> {
  const rows = await executor.execute<EntryRow>(
    `SELECT id, type, title, body, tags, details, moon, archived,
       occurred_at AS occurredAt, utc_offset_minutes AS utcOffsetMinutes,
       created_at AS createdAt, updated_at AS updatedAt,
       (SELECT json_group_array(linked_id) FROM entry_links
        WHERE entry_links.entry_id = entries.id) AS linkedIds
     FROM entries JOIN entry_contents ON entry_contents.entry_id = entries.id
     ${clauses}`,
    parameters,
  );
  return rows.map(row => ({
    ...row,
    moon: JSON.parse(row.moon),
    tags: JSON.parse(row.tags),
    details: JSON.parse(row.details),
    linkedIds: JSON.parse(row.linkedIds),
    archived: row.archived === 1,
  }));
}

export async function findEntry(
  executor: SqlExecutor,
  entryId: string,
): Promise<Entry | null> {
  const [entry] = await selectEntries(executor, 'WHERE id = ?', [entryId]);
  return entry ?? null;
}

/** Returns the entries that exist, newest first. */
export function listEntriesByIds(
  executor: SqlExecutor,
  entryIds: string[],
): Promise<Entry[]> {
  return selectEntries(
    executor,
    'WHERE id IN (SELECT value FROM json_each(?)) ORDER BY sort_key DESC',
    [JSON.stringify(entryIds)],
  );
}

/** Returns active entries from the same day of earlier years, newest first. */
export function listOnThisDayEntries(
  executor: SqlExecutor,
  today: Date,
  limit: number,
): Promise<Entry[]> {
  const yearStartKey = getFirstSortKey(
    new Date(Date.UTC(today.getFullYear(), 0, 1)),
  );
  return selectEntries(
    executor,
    `WHERE sort_key IN (
       SELECT sort_key FROM entries INDEXED BY entries_by_month_day
       WHERE substr(local_date, 6) IN (SELECT value FROM json_each(?))
         AND archived = 0 AND sort_key < ?
       ORDER BY sort_key DESC LIMIT ?
     ) ORDER BY sort_key DESC`,
    [JSON.stringify(listAnniversaryMonthDays(today)), yearStartKey, limit],
  );
}

export async function hasEntries(executor: SqlExecutor): Promise<boolean> {
  const rows = await executor.execute('SELECT 1 FROM entries LIMIT 1');
  return rows.length > 0;
}

/** Writes the entry and its terms. The caller writes links and then calls `updateSearchText`. */
export async function upsertEntry(
  executor: SqlExecutor,
  entry: EntryOf<EntryType>,
): Promise<void> {
  await upsertRow(executor, 'entries', 'id', {
    sort_key: await allocateSortKey(executor, entry.id, entry),
    id: entry.id,
    type: entry.type,
    title: entry.title,
    occurred_at: entry.occurredAt,
    utc_offset_minutes: entry.utcOffsetMinutes,
    local_date: getLocalDate(entry),
    moon_phase: entry.moon.phase,
    moon_sign: entry.moon.sign,
    archived: Number(entry.archived),
    created_at: entry.createdAt,
    updated_at: entry.updatedAt,
  });
  await upsertRow(executor, 'entry_contents', 'entry_id', {
    entry_id: entry.id,
    moon: JSON.stringify(entry.moon),
    tags: JSON.stringify(entry.tags),
    details: JSON.stringify(entry.details),
    body: entry.body,
  });
  await replaceTerms(executor, entry.id, listEntryTerms(entry));
}

/** Foreign keys and triggers delete every row that belongs to the entry. */
export async function deleteEntryRow(
  executor: SqlExecutor,
  entryId: string,
): Promise<void> {
  await executor.execute('DELETE FROM entries WHERE id = ?', [entryId]);
}
