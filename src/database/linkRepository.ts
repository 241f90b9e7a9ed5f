import { EMPTY_FILTERS } from '../domain/browseCriteria';
import type { Entry, EntryType } from '../domain/entry/entry';
import { buildCriteriaSql } from './criteriaSql';
import type { SqlExecutor } from './Database';
import { selectEntries } from './entryRepository';

/** Links both directions. Ids of missing entries, and `entryId` itself, are ignored. */
export async function addLinks(
  executor: SqlExecutor,
  entryId: string,
  linkedIds: string[],
): Promise<void> {
  await executor.execute(
    `WITH targets AS (
       SELECT id FROM entries WHERE id IN (SELECT value FROM json_each(?2)) AND id <> ?1
     )
     INSERT OR IGNORE INTO entry_links (entry_id, linked_id)
     SELECT ?1, id FROM targets UNION ALL SELECT id, ?1 FROM targets`,
    [entryId, JSON.stringify(linkedIds)],
  );
}

export async function removeLink(
  executor: SqlExecutor,
  entryId: string,
  linkedId: string,
): Promise<void> {
  await executor.execute(
    `DELETE FROM entry_links
     WHERE (entry_id = ?1 AND linked_id = ?2) OR (entry_id = ?2 AND linked_id = ?1)`,
    [entryId, linkedId],
  );
}

export interface LinkCandidateQuery {
  searchText: string;
  /** Null for every type. */
  type: EntryType | null;
  excludedIds: string[];
  limit: number;
}

/** Returns the newest active entries that match. */
export function listLinkCandidates(
  executor: SqlExecutor,
  { searchText, type, excludedIds, limit }: LinkCandidateQuery,
): Promise<Entry[]> {
  const { clauses, parameters, keyColumn } = buildCriteriaSql({
    searchText,
    filters: { ...EMPTY_FILTERS, types: type ? [type] : [] },
  });
  return selectEntries(
    executor,
    `WHERE sort_key IN (
       SELECT sort_key ${clauses}
         AND archived = 0 AND id NOT IN (SELECT value FROM json_each(?))
       ORDER BY ${keyColumn} DESC LIMIT ?
     ) ORDER BY sort_key DESC`,
    [...parameters, JSON.stringify(excludedIds), limit],
  );
}
