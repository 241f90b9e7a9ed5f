import { listSearchFields } from '../domain/entry/definitions';
import type { Entry } from '../domain/entry/entry';
import { buildIndexText } from '../domain/searchText';
import { listAudioNotes } from './audioNoteRepository';
import type { SqlExecutor } from './Database';
import type { EntryRecord } from './entryRecord';
import { listEntriesByIds, selectEntries } from './entryRepository';
import { listFollowUps } from './followUpRepository';
import { listReviews } from './reviewRepository';

async function attachRelations(
  executor: SqlExecutor,
  entries: Entry[],
): Promise<EntryRecord[]> {
  const entryIds = entries.map(entry => entry.id);
  const audioNotes = await listAudioNotes(executor, entryIds);
  const followUps = await listFollowUps(executor, entryIds);
  const reviews = await listReviews(executor, entryIds);
  return entries.map(entry => {
    const belongsToEntry = ({ entryId }: { entryId: string }): boolean =>
      entryId === entry.id;
    return {
      entry,
      audioNotes: audioNotes.filter(belongsToEntry),
      followUps: followUps.filter(belongsToEntry),
      reviews: reviews.filter(belongsToEntry),
    };
  });
}

/** Returns the records that follow the entry `previousEntryId`, oldest first. Null starts at the oldest. */
export async function listEntryRecordPage(
  executor: SqlExecutor,
  previousEntryId: string | null,
  limit: number,
): Promise<EntryRecord[]> {
  const entries = await selectEntries(
    executor,
    `WHERE sort_key > coalesce((SELECT sort_key FROM entries WHERE id = ?), ?)
     ORDER BY sort_key LIMIT ?`,
    [previousEntryId, Number.MIN_SAFE_INTEGER, limit],
  );
  return attachRelations(executor, entries);
}

export async function listEntryRecordsByIds(
  executor: SqlExecutor,
  entryIds: string[],
): Promise<EntryRecord[]> {
  return attachRelations(executor, await listEntriesByIds(executor, entryIds));
}

/** The bulk form of `updateSearchText`. FTS5 writes a segment after each statement and whenever the rowid decreases. */
export async function indexEntries(
  executor: SqlExecutor,
  entryIds: string[],
): Promise<void> {
  const records = await listEntryRecordsByIds(executor, entryIds);
  const textsById = Object.fromEntries(
    records.map(record => [
      record.entry.id,
      buildIndexText(listSearchFields(record.entry, record)),
    ]),
  );
  await executor.execute(
    `INSERT OR REPLACE INTO entry_search (rowid, search_text)
     SELECT sort_key, value FROM json_each(?) CROSS JOIN entries ON entries.id = key
     ORDER BY sort_key`,
    [JSON.stringify(textsById)],
  );
}

export interface JournalCounts {
  entryCount: number;
  reviewCount: number;
  audioNoteCount: number;
}

export async function countJournalRows(
  executor: SqlExecutor,
): Promise<JournalCounts> {
  const [counts] = await executor.execute<JournalCounts>(
    `SELECT (SELECT count(*) FROM entries) AS entryCount,
       (SELECT count(*) FROM reviews) AS reviewCount,
       (SELECT count(*) FROM audio_notes) AS audioNoteCount`,
  );
  return counts;
}

/** Returns the entry id of each stored audio note, follow-up and review in `relationIds`, by its own id. */
export async function findRelationOwners(
  executor: SqlExecutor,
  relationIds: string[],
): Promise<Map<string, string>> {
  const rows = await executor.execute<{ id: string; entryId: string }>(
    `WITH ids AS (SELECT value FROM json_each(?))
     SELECT id, entry_id AS entryId FROM audio_notes WHERE id IN ids
     UNION ALL SELECT id, entry_id FROM follow_ups WHERE id IN ids
     UNION ALL SELECT id, entry_id FROM reviews WHERE id IN ids`,
    [JSON.stringify(relationIds)],
  );
  return new Map(rows.map(({ id, entryId }) => [id, entryId]));
}

/** Returns the id of the audio note that refers to `fileName`. */
export async function findAudioFileOwner(
  executor: SqlExecutor,
  fileName: string,
): Promise<string | null> {
  const [row] = await executor.execute<{ audioNoteId: string }>(
    'SELECT audio_note_id AS audioNoteId FROM audio_segments WHERE file_name = ?',
    [fileName],
  );
  return row?.audioNoteId ?? null;
}
