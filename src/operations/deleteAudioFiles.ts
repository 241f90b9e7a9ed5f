import { listUnreferencedFileNames } from '../database/audioNoteRepository';
import { AUDIO_DIRECTORY, getAudioPath } from '../services/FileStore';
import { recordFailure, type OperationContext } from './OperationContext';

/**
 * Deletes the `fileNames` that no audio note and no draft refers to. Call it after the commit.
 * It never rejects: `deleteOrphanAudioFiles` retries at the next launch.
 */
export async function deleteAudioFiles(
  context: OperationContext,
  fileNames: string[],
): Promise<void> {
  if (fileNames.length === 0) {
    return;
  }
  try {
    for (const fileName of await listUnreferencedFileNames(
      context.database,
      fileNames,
    )) {
      await context.services.files.deletePath(getAudioPath(fileName));
    }
  } catch {
    recordFailure(context, 'deleteFile');
  }
}

/** Deletes files that a crash left behind. It must not run during a recording or a restore. */
export async function deleteOrphanAudioFiles(
  context: OperationContext,
): Promise<void> {
  const { files, voice } = context.services;
  await deleteAudioFiles(context, await files.listFileNames(AUDIO_DIRECTORY));
  await voice.recognizer.deleteTemporaryFiles();
}
