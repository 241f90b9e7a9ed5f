import type { SqlExecutor } from './Database';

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
