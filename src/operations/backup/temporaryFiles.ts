import type { OperationContext } from '../OperationContext';

const BACKUP_TEMPORARY_DIRECTORY = 'backup-temporary';

export function deleteBackupTemporaryFiles({
  services,
}: OperationContext): Promise<void> {
  return services.files.deletePath(BACKUP_TEMPORARY_DIRECTORY);
}
