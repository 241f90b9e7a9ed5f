import type { BackupServices } from '../../src/services/BackupServices';
import type { FakeDevice } from './createFakeServices';

export function createFakeBackupServices(_device: FakeDevice): BackupServices {
  return {};
}
