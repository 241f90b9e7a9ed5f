import { deleteBackupTemporaryFiles } from './backup/temporaryFiles';
import { deleteOrphanAudioFiles } from './deleteAudioFiles';
import { recordFailure, type OperationContext } from './OperationContext';

const STARTUP_TASKS = [deleteBackupTemporaryFiles, deleteOrphanAudioFiles];

/** Cleans up after an interrupted process. A failed task does not stop the others. */
export async function runStartupTasks(
  context: OperationContext,
): Promise<void> {
  await Promise.all(
    STARTUP_TASKS.map(runTask =>
      runTask(context).catch(() => recordFailure(context, 'startup')),
    ),
  );
}
