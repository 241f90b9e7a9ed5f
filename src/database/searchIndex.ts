import { listSearchFields } from '../domain/entry/definitions';
import { buildIndexText } from '../domain/searchText';
import type { SqlExecutor } from './Database';
import { listEntryRecordsByIds } from './entryRecord';

/** Rebuilds the search text of entries. Call it in the transaction that changes an entry, a review or a transcript. */
export async function updateSearchText(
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
  // Unchanged text is skipped. Rows are sorted, because FTS5 writes a segment whenever the rowid decreases.
  await executor.execute(
    `INSERT OR REPLACE INTO entry_search (rowid, search_text)
     SELECT sort_key, value FROM json_each(?) CROSS JOIN entries ON entries.id = key
     WHERE value IS NOT (SELECT search_text FROM entry_search WHERE rowid = sort_key)
     ORDER BY sort_key`,
    [JSON.stringify(textsById)],
  );
}
