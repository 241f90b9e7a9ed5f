import {
  deleteAudioNoteRow,
  updateTranscriptRow,
  upsertAudioNote,
} from '../database/audioNoteRepository';
import { deleteDraftRow } from '../database/draftRepository';
import { updateSearchText } from '../database/searchIndex';
import {
  listAudioFileNames,
  listAudioNoteIssues,
  listTranscriptIssues,
  type AudioNote,
  type AudioNoteInput,
} from '../domain/audioNote';
import { assertNoIssues } from '../domain/validation';
import { deleteAudioFiles } from './deleteAudioFiles';
import { commitJournalWrite, type OperationContext } from './OperationContext';

/** Adds `audioNotes` to a saved entry, and deletes the draft that held them. */
export async function attachAudioNotes(
  context: OperationContext,
  entryId: string,
  audioNotes: AudioNoteInput[],
): Promise<void> {
  assertNoIssues(listAudioNoteIssues(audioNotes, { isRequired: true }));
  const updatedAt = context.services.clock.getNow().toISOString();
  const draftFileNames = await commitJournalWrite(
    context,
    async transaction => {
      for (const note of audioNotes) {
        await upsertAudioNote(transaction, { ...note, entryId, updatedAt });
      }
      await updateSearchText(transaction, [entryId]);
      return deleteDraftRow(transaction, { kind: 'voiceNote', entryId });
    },
  );
  await deleteAudioFiles(context, draftFileNames);
}

/** Does nothing when the note has been deleted, because an autosave can follow the deletion. */
export async function updateTranscript(
  context: OperationContext,
  note: AudioNote,
  transcript: string,
): Promise<void> {
  assertNoIssues(listTranscriptIssues(transcript));
  const updatedAt = context.services.clock.getNow().toISOString();
  await commitJournalWrite(context, async transaction => {
    const changes = { id: note.id, transcript, updatedAt };
    if (await updateTranscriptRow(transaction, changes)) {
      await updateSearchText(transaction, [note.entryId]);
    }
  });
}

export async function deleteAudioNote(
  context: OperationContext,
  note: AudioNote,
): Promise<void> {
  await commitJournalWrite(context, async transaction => {
    await deleteAudioNoteRow(transaction, note.id);
    await updateSearchText(transaction, [note.entryId]);
  });
  await deleteAudioFiles(context, listAudioFileNames([note]));
}
