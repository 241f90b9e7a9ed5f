import { deleteDraftRow } from '../database/draftRepository';
import type { DraftTarget } from '../domain/draft';
import { deleteAudioFiles } from './deleteAudioFiles';
import { commitJournalWrite, type OperationContext } from './OperationContext';

/** Deletes a draft with its recordings. `unsavedFileNames` are recordings made since its last write. */
export async function discardDraft(
  context: OperationContext,
  target: DraftTarget,
  unsavedFileNames: string[] = [],
): Promise<void> {
  const fileNames = await commitJournalWrite(context, transaction =>
    deleteDraftRow(transaction, target),
  );
  await deleteAudioFiles(context, [...fileNames, ...unsavedFileNames]);
}
