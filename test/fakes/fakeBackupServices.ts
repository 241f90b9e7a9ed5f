import type { BackupServices } from '../../src/services/BackupServices';
import type { FakeDevice } from './createFakeServices';
import { FakeArchiver } from './fakeArchiver';
import { FakeDocumentPicker } from './fakeDocumentPicker';

export function createFakeBackupServices({ files }: FakeDevice) {
  return {
    archiver: new FakeArchiver(files),
    documentPicker: new FakeDocumentPicker(files),
  } satisfies BackupServices;
}
