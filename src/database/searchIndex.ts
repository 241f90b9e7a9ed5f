import { listSearchFields } from '../domain/entry/definitions';
import { buildIndexText } from '../domain/searchText';
import { listAudioNotes } from './audioNoteRepository';
import type { SqlExecutor } from './Database';
import { findEntry } from './entryRepository';
import { listReviews } from './reviewRepository';

/** Rebuilds the search text of an entry. Call it in the transaction that changes the entry, a review or a transcript. */
export async function updateSearchText(
  executor: SqlExecutor,
  entryId: string,
): Promise<void> {
  const entry = await findEntry(executor, entryId);
  if (!entry) {
    throw new Error(`No entry has entryId ${entryId}`);
  }
  const fields = listSearchFields(entry, {
    audioNotes: await listAudioNotes(executor, [entryId]),
    reviews: await listReviews(executor, [entryId]),
  });
  await executor.execute(
    `INSERT OR REPLACE INTO entry_search (rowid, search_text)
     SELECT sort_key, ?1 FROM entries WHERE id = ?2
       AND ?1 IS NOT (SELECT search_text FROM entry_search WHERE rowid = sort_key)`,
    [buildIndexText(fields), entryId],
  );
}
