import { getDraftKey, type Draft, type DraftTarget } from '../domain/draft';
import type { SqlExecutor } from './Database';
import { upsertRow } from './upsertRow';

export interface DraftSummary {
  target: DraftTarget;
  /** The title in the draft, or else that of its entry. Empty when neither has one. */
  title: string;
}

const TITLE_COLUMN =
  "coalesce(nullif(trim(form_values ->> 'title'), ''), (SELECT title FROM entries WHERE id = entry_id), '') AS title";

export async function findDraft<Values>(
  executor: SqlExecutor,
  target: DraftTarget,
): Promise<(Draft<Values> & DraftSummary) | null> {
  const [row] = await executor.execute<
    Record<'formValues' | 'audioFileNames' | 'updatedAt' | 'title', string>
  >(
    `SELECT form_values AS formValues, audio_file_names AS audioFileNames, updated_at AS updatedAt,
       ${TITLE_COLUMN}
     FROM drafts WHERE key = ?`,
    [getDraftKey(target)],
  );
  if (!row) {
    return null;
  }
  return {
    target,
    values: JSON.parse(row.formValues),
    audioFileNames: JSON.parse(row.audioFileNames),
    updatedAt: row.updatedAt,
    title: row.title,
  };
}

/** Returns every draft, most recently changed first. */
export async function listDraftSummaries(
  executor: SqlExecutor,
): Promise<DraftSummary[]> {
  const rows = await executor.execute<Record<keyof DraftSummary, string>>(
    `SELECT target, ${TITLE_COLUMN} FROM drafts ORDER BY updated_at DESC`,
  );
  return rows.map(row => ({ ...row, target: JSON.parse(row.target) }));
}

export function upsertDraft<Values>(
  executor: SqlExecutor,
  { target, values, audioFileNames, updatedAt }: Draft<Values>,
): Promise<void> {
  return upsertRow(executor, 'drafts', 'key', {
    key: getDraftKey(target),
    entry_id: target.entryId ?? null,
    review_id: target.kind === 'review' ? (target.reviewId ?? null) : null,
    updated_at: updatedAt,
    target: JSON.stringify(target),
    audio_file_names: JSON.stringify(audioFileNames),
    form_values: JSON.stringify(values),
  });
}

/** Returns the audio file names that the deleted draft referred to. */
export async function deleteDraftRow(
  executor: SqlExecutor,
  target: DraftTarget,
): Promise<string[]> {
  const rows = await executor.execute<{ audioFileNames: string }>(
    'DELETE FROM drafts WHERE key = ? RETURNING audio_file_names AS audioFileNames',
    [getDraftKey(target)],
  );
  return rows.flatMap(row => JSON.parse(row.audioFileNames));
}

export async function listDraftAudioFileNames(
  executor: SqlExecutor,
  entryId: string,
): Promise<string[]> {
  const rows = await executor.execute<{ fileName: string }>(
    'SELECT value AS fileName FROM drafts, json_each(audio_file_names) WHERE entry_id = ?',
    [entryId],
  );
  return rows.map(row => row.fileName);
}
