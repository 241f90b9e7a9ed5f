import { listAudioNotes } from '../database/audioNoteRepository';
import { listDraftAudioFileNames } from '../database/draftRepository';
import { deleteEntryRow } from '../database/entryRepository';
import { listAudioFileNames } from '../domain/audioNote';
import { deleteAudioFiles } from './deleteAudioFiles';
import { commitJournalWrite, type OperationContext } from './OperationContext';
import { reconcileFollowUps } from './reconcileFollowUps';

/** Deletes an entry with its rows, audio files and notifications. */
export async function deleteEntry(
  context: OperationContext,
  entryId: string,
): Promise<void> {
  const fileNames = await commitJournalWrite(context, async transaction => {
    const audioNotes = await listAudioNotes(transaction, [entryId]);
    const draftFileNames = await listDraftAudioFileNames(transaction, entryId);
    await deleteEntryRow(transaction, entryId);
    return [...listAudioFileNames(audioNotes), ...draftFileNames];
  });
  await deleteAudioFiles(context, fileNames);
  await reconcileFollowUps(context);
}
