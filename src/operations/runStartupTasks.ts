import { readSettings } from '../database/settingsRepository';
import { deleteBackupTemporaryFiles } from './backup/temporaryFiles';
import { deleteOrphanAudioFiles } from './deleteAudioFiles';
import { recordFailure, type OperationContext } from './OperationContext';

async function startDiagnostics({
  database,
  services: { diagnostics },
}: OperationContext): Promise<void> {
  await diagnostics.setEnabled((await readSettings(database)).diagnostics);
  await diagnostics.flush();
}

const STARTUP_TASKS = [
  startDiagnostics,
  deleteBackupTemporaryFiles,
  deleteOrphanAudioFiles,
];

/** Starts diagnostics and cleans up after an interrupted process. A failed task does not stop the others. */
export async function runStartupTasks(
  context: OperationContext,
): Promise<void> {
  await Promise.all(
    STARTUP_TASKS.map(runTask =>
      runTask(context).catch(() => recordFailure(context, 'startup')),
    ),
  );
}
