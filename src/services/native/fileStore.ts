import {
  exists,
  getFSInfo,
  hash,
  moveFile,
  readdir,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { FileStore } from '../FileStore';
import { createExcludedDirectory, getAbsolutePath } from './privateDirectory';

export const fileStore: FileStore = {
  createDirectory: path => createExcludedDirectory(getAbsolutePath(path)),
  exists: path => exists(getAbsolutePath(path)),
  listFileNames: async path =>
    (await fileStore.exists(path)) ? readdir(getAbsolutePath(path)) : [],
  readText: path => readFile(getAbsolutePath(path), 'utf8'),
  writeText: (path, text) => writeFile(getAbsolutePath(path), text, 'utf8'),
  moveFile: (sourcePath, destinationPath) =>
    moveFile(getAbsolutePath(sourcePath), getAbsolutePath(destinationPath)),
  getFileSize: async path => (await stat(getAbsolutePath(path))).size,
  computeSha256: path => hash(getAbsolutePath(path), 'sha256'),
  async deletePath(path) {
    // unlink rejects for a missing path.
    if (await fileStore.exists(path)) {
      await unlink(getAbsolutePath(path));
    }
  },
  getFreeBytes: async () => (await getFSInfo()).freeSpace,
};
