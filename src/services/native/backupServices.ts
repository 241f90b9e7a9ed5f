import type { BackupServices } from '../BackupServices';
import { documentPicker } from './documentPicker';
import { zipArchiver } from './zipArchiver';

export function createBackupServices(): BackupServices {
  return { archiver: zipArchiver, documentPicker };
}
