import type { OperationContext } from '../OperationContext';

/** Holds the encrypted archive until it is saved or restored. */
export const BACKUP_TEMPORARY_DIRECTORY = 'backup-temporary';
/** Holds the unencrypted files of an archive, and exists only during a task. */
export const PLAINTEXT_DIRECTORY = `${BACKUP_TEMPORARY_DIRECTORY}/plaintext`;

export function getPlaintextPath(fileName: string): string {
  return `${PLAINTEXT_DIRECTORY}/${fileName}`;
}

/** Runs before and after a backup or restore, and at launch in case the process was killed during one. */
export async function deleteBackupTemporaryFiles({
  services,
}: OperationContext): Promise<void> {
  await services.files.deletePath(BACKUP_TEMPORARY_DIRECTORY);
  await services.backup.documentPicker.deleteImportCopies();
}
