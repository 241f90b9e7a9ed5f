import {
  cancel,
  EncryptionMethods,
  ErrorCodes,
  listContents,
  subscribe,
  unzipWithPassword,
  zipWithPassword,
  type ZipProgressEvent,
} from 'react-native-zip-archive';
import { WrongPasswordError, type Archiver } from '../BackupServices';
import { getAbsolutePath } from './privateDirectory';

// The library's own `signal` option rejects while native code is still writing files, which would outlive the cleanup.
async function runZipTask(
  startTask: () => Promise<unknown>,
  handleProgress: (event: ZipProgressEvent) => void,
  signal?: AbortSignal,
): Promise<void> {
  const subscription = subscribe(handleProgress);
  signal?.addEventListener('abort', cancel);
  try {
    await startTask();
  } finally {
    signal?.removeEventListener('abort', cancel);
    subscription.remove();
  }
}

export const zipArchiver: Archiver = {
  createArchive(archivePath, sourcePaths, { password, signal, onProgress }) {
    // Android reports progress 1 for every file of a list, so events are counted: a first, one per file and a last.
    let eventIndex = 0;
    return runZipTask(
      () =>
        zipWithPassword(
          sourcePaths.map(getAbsolutePath),
          getAbsolutePath(archivePath),
          password,
          EncryptionMethods.AES_256,
        ),
      () => onProgress?.(Math.min(1, eventIndex++ / sourcePaths.length)),
      signal,
    );
  },

  async listFiles(archivePath) {
    const zipEntries = await listContents(getAbsolutePath(archivePath));
    return zipEntries.map(({ path, size, isEncrypted }) => ({
      name: path,
      size,
      isEncrypted,
    }));
  },

  async extractFiles(
    archivePath,
    outputDirectory,
    { password, fileNames, signal, onProgress },
  ) {
    try {
      await runZipTask(
        () =>
          unzipWithPassword(
            getAbsolutePath(archivePath),
            getAbsolutePath(outputDirectory),
            password,
            fileNames,
          ),
        ({ progress }) => onProgress?.(progress),
        signal,
      );
    } catch (error) {
      throw (error as { code?: string }).code === ErrorCodes.WRONG_PASSWORD
        ? new WrongPasswordError(archivePath)
        : error;
    }
  },
};
