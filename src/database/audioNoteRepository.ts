import type { AudioNote } from '../domain/audioNote';
import type { SqlExecutor } from './Database';
import { upsertRow } from './upsertRow';

type AudioNoteRow = Omit<AudioNote, 'segments'> & { segments: string };

/** Returns the audio notes of the given entries, oldest first. */
export async function listAudioNotes(
  executor: SqlExecutor,
  entryIds: string[],
): Promise<AudioNote[]> {
  const rows = await executor.execute<AudioNoteRow>(
    `SELECT id, entry_id AS entryId, transcript, created_at AS createdAt, updated_at AS updatedAt,
       (SELECT json_group_array(
          json_object('fileName', file_name, 'durationSec', duration_sec) ORDER BY segment_index
        ) FROM audio_segments WHERE audio_note_id = audio_notes.id) AS segments
     FROM audio_notes WHERE entry_id IN (SELECT value FROM json_each(?))
     ORDER BY created_at, rowid`,
    [JSON.stringify(entryIds)],
  );
  return rows.map(row => ({ ...row, segments: JSON.parse(row.segments) }));
}

export async function upsertAudioNote(
  executor: SqlExecutor,
  note: AudioNote,
): Promise<void> {
  await upsertRow(executor, 'audio_notes', 'id', {
    id: note.id,
    entry_id: note.entryId,
    transcript: note.transcript,
    created_at: note.createdAt,
    updated_at: note.updatedAt,
  });
  await executor.execute('DELETE FROM audio_segments WHERE audio_note_id = ?', [
    note.id,
  ]);
  await executor.execute(
    `INSERT INTO audio_segments (audio_note_id, segment_index, file_name, duration_sec)
     SELECT ?, key, value ->> 'fileName', value ->> 'durationSec' FROM json_each(?)`,
    [note.id, JSON.stringify(note.segments)],
  );
}

/** Resolves whether the note exists. */
export async function updateTranscriptRow(
  executor: SqlExecutor,
  note: Pick<AudioNote, 'id' | 'transcript' | 'updatedAt'>,
): Promise<boolean> {
  const rows = await executor.execute(
    'UPDATE audio_notes SET transcript = ?, updated_at = ? WHERE id = ? RETURNING id',
    [note.transcript, note.updatedAt, note.id],
  );
  return rows.length > 0;
}

export async function deleteAudioNoteRow(
  executor: SqlExecutor,
  audioNoteId: string,
): Promise<void> {
  await executor.execute('DELETE FROM audio_notes WHERE id = ?', [audioNoteId]);
}

/** Returns the `fileNames` that no audio note and no draft refers to. */
export async function listUnreferencedFileNames(
  executor: SqlExecutor,
  fileNames: string[],
): Promise<string[]> {
  const rows = await executor.execute<{ fileName: string }>(
    `SELECT value AS fileName FROM json_each(?)
     WHERE value NOT IN (SELECT file_name FROM audio_segments)
       AND value NOT IN (SELECT names.value FROM drafts, json_each(audio_file_names) AS names)`,
    [JSON.stringify(fileNames)],
  );
  return rows.map(row => row.fileName);
}
