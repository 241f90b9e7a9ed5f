import type { ArchivedFile } from '../../services/BackupServices';
import type { OperationContext } from '../OperationContext';
import { assertFreeSpace, BackupError } from './BackupError';
import { runDocumentPicker } from './backupTask';
import { MANIFEST_FILE_NAME } from './format/manifest';
import {
  BACKUP_TEMPORARY_DIRECTORY,
  deleteBackupTemporaryFiles,
} from './temporaryFiles';

// Each byte of JSON is extracted, and then stored again in rows, indexes and the rollback journal. Audio is only moved.
const REQUIRED_BYTES_PER_JSON_BYTE = 4;

/** A copy of the user's file in the temporary directory. */
export interface PickedBackup {
  archivePath: string;
  /** In bytes. */
  archiveSize: number;
  displayName: string;
}

function estimateRequiredBytes(archivedFiles: ArchivedFile[]): number {
  return archivedFiles.reduce(
    (total, { name, size }) =>
      total +
      size * (name.endsWith('.json') ? REQUIRED_BYTES_PER_JSON_BYTE : 1),
    0,
  );
}

/** Makes the checks that need no passphrase, and throws a BackupError when one fails. */
export async function inspectArchive(
  { services: { backup, files } }: OperationContext,
  archivePath: string,
): Promise<void> {
  const archivedFiles = await backup.archiver
    .listFiles(archivePath)
    .catch(error => {
      throw new BackupError('notZip', String(error));
    });
  const hasManifest = archivedFiles.some(
    ({ name, isEncrypted }) => name === MANIFEST_FILE_NAME && isEncrypted,
  );
  if (!hasManifest) {
    throw new BackupError(
      'foreign',
      `${archivePath} has no encrypted ${MANIFEST_FILE_NAME}`,
    );
  }
  await assertFreeSpace(files, estimateRequiredBytes(archivedFiles));
}

/** Lets the user choose a backup, and resolves null on cancel. The caller ends with `deleteBackupTemporaryFiles`. */
export async function pickBackup(
  context: OperationContext,
): Promise<PickedBackup | null> {
  const { files } = context.services;
  const archivePath = `${BACKUP_TEMPORARY_DIRECTORY}/backup.zip`;
  await deleteBackupTemporaryFiles(context);
  await files.createDirectory(BACKUP_TEMPORARY_DIRECTORY);
  const displayName = await runDocumentPicker(context, 'restore', picker =>
    picker.importFile(archivePath),
  );
  if (displayName === null) {
    return null;
  }
  await inspectArchive(context, archivePath);
  return {
    archivePath,
    archiveSize: await files.getFileSize(archivePath),
    displayName,
  };
}
