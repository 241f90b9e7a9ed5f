import { recreateSchema } from '../database/recreateSchema';
import { readSettings, writeSettings } from '../database/settingsRepository';
import { AUDIO_DIRECTORY } from '../services/FileStore';
import { deleteBackupTemporaryFiles } from './backup/temporaryFiles';
import { recordFailure, type OperationContext } from './OperationContext';
import { reconcileFollowUps } from './reconcileFollowUps';

/**
 * Deletes every row, setting, file and notification. Only a diagnostics opt-out survives.
 * It rejects only when the database is unchanged. The caller then restarts the runtime,
 * whose startup tasks retry any audio file that could not be deleted.
 */
export async function deleteAllData(context: OperationContext): Promise<void> {
  const { database, services } = context;
  await database.runTransaction(async transaction => {
    const { diagnostics } = await readSettings(transaction);
    await recreateSchema(transaction);
    if (!diagnostics) {
      await writeSettings(transaction, { diagnostics });
    }
  });

  const cleanupTasks = [
    // secure_delete has zeroed the freed pages. VACUUM returns them to the OS.
    database.execute('VACUUM'),
    services.files.deletePath(AUDIO_DIRECTORY),
    deleteBackupTemporaryFiles(context),
    services.diagnostics.clearQueue(),
    reconcileFollowUps(context),
  ];
  await Promise.all(
    cleanupTasks.map(task =>
      task.catch(() => recordFailure(context, 'deleteFile')),
    ),
  );
}
