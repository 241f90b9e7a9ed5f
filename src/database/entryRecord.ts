import type { Entry } from '../domain/entry/entry';
import type { EntryRelations } from '../domain/entry/EntryRelations';
import { listAudioNotes } from './audioNoteRepository';
import type { SqlExecutor } from './Database';
import { findEntry } from './entryRepository';
import { listFollowUps } from './followUpRepository';
import { listReviews } from './reviewRepository';

export interface EntryRecord extends EntryRelations {
  entry: Entry;
}

export async function findEntryRecord(
  executor: SqlExecutor,
  entryId: string,
): Promise<EntryRecord | null> {
  const [entry, audioNotes, followUps, reviews] = await Promise.all([
    findEntry(executor, entryId),
    listAudioNotes(executor, [entryId]),
    listFollowUps(executor, [entryId]),
    listReviews(executor, [entryId]),
  ]);
  return entry && { entry, audioNotes, followUps, reviews };
}
