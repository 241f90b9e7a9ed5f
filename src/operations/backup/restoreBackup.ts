import { listScheduledFollowUps } from '../../database/followUpRepository';
import {
  getPassphraseIssue,
  normalizePassphrase,
} from '../../domain/passphrase';
import { deleteAudioFiles } from '../deleteAudioFiles';
import { requestFirstPermission } from '../notificationPermission';
import { commitJournalWrite, type OperationContext } from '../OperationContext';
import { reconcileFollowUps } from '../reconcileFollowUps';
import { BackupError } from './BackupError';
import { reportProgress, runBackupTask, type TaskOptions } from './backupTask';
import { extractBackup } from './extractBackup';
import { getChunkFileName, parseChunk } from './format/chunk';
import {
  applyLocalFileNames,
  chooseLocalFileNames,
  importAudioFiles,
  type LocalFileNames,
} from './importAudioFiles';
import { importRecords, type ImportOutcome } from './importRecords';
import { inspectArchive } from './pickBackup';
import { getPlaintextPath } from './temporaryFiles';

export interface RestoreSummary {
  backupCreatedAt: string;
  entryCounts: Record<ImportOutcome, number>;
}

/** A ZIP library can report a password that it cannot use as a damaged archive, so it is refused here. */
function convertToPassword(passphrase: string): string {
  const issue = getPassphraseIssue(passphrase);
  // The minimum length applies to new backups only.
  if (issue !== null && issue !== 'tooShort') {
    throw new BackupError('wrongPassphrase', `passphrase is invalid: ${issue}`);
  }
  return normalizePassphrase(passphrase);
}

function commitChunks(
  context: OperationContext,
  chunkCount: number,
  localFileNames: LocalFileNames,
  options: TaskOptions,
): Promise<RestoreSummary['entryCounts']> {
  const { clock, files } = context.services;
  const now = clock.getNow();
  return commitJournalWrite(context, async transaction => {
    const entryCounts = { added: 0, updated: 0, unchanged: 0 };
    for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex++) {
      const text = await files.readText(
        getPlaintextPath(getChunkFileName(chunkIndex)),
      );
      const records = parseChunk(text).map(record =>
        applyLocalFileNames(record, localFileNames),
      );
      for (const outcome of await importRecords(transaction, records, now)) {
        entryCounts[outcome] += 1;
      }
      reportProgress(options, 'merging', (chunkIndex + 1) / chunkCount);
    }
    return entryCounts;
  });
}

/** A new phone has not been asked for notification permission yet. It never rejects, because the restore is committed. */
async function scheduleRestoredFollowUps(
  context: OperationContext,
): Promise<void> {
  const followUps = await listScheduledFollowUps(context.database, 1).catch(
    () => [],
  );
  if (followUps.length > 0) {
    await requestFirstPermission(context);
  }
  await reconcileFollowUps(context);
}

/**
 * Validates the archive at `archivePath`, imports its audio, then merges its records in one transaction.
 * It rejects only when the journal is unchanged, with a BackupError when the cause is known.
 */
export function restoreBackup(
  context: OperationContext,
  archivePath: string,
  passphrase: string,
  options: TaskOptions = {},
): Promise<RestoreSummary> {
  return runBackupTask(context, 'restore', options, async () => {
    await inspectArchive(context, archivePath);
    const { manifest, audioFiles } = await extractBackup(
      context.services,
      archivePath,
      convertToPassword(passphrase),
      options,
    );

    reportProgress(options, 'merging', 0);
    const localFileNames = await chooseLocalFileNames(context, audioFiles);
    try {
      await importAudioFiles(context, audioFiles, localFileNames);
      const entryCounts = await commitChunks(
        context,
        manifest.chunkCount,
        localFileNames,
        options,
      );
      await scheduleRestoredFollowUps(context);
      return { backupCreatedAt: manifest.createdAt, entryCounts };
    } finally {
      // Deletes the imported files that no row refers to, as after a rollback.
      await deleteAudioFiles(context, Object.values(localFileNames));
    }
  });
}
