import type { Entry } from '../domain/entry/entry';
import type { EntryRelations } from '../domain/entry/EntryRelations';
import { listAudioNotes } from './audioNoteRepository';
import type { SqlExecutor } from './Database';
import { listEntriesByIds, selectEntries } from './entryRepository';
import { listFollowUps } from './followUpRepository';
import { listReviews } from './reviewRepository';

export interface EntryRecord extends EntryRelations {
  entry: Entry;
}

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

export async function findEntryRecord(
  executor: SqlExecutor,
  entryId: string,
): Promise<EntryRecord | null> {
  const [record] = await listEntryRecordsByIds(executor, [entryId]);
  return record ?? null;
}
