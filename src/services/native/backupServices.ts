import type { BackupServices } from '../BackupServices';

export function createBackupServices(): BackupServices {
  return {};
}
