import {
  CachesDirectoryPath,
  exists,
  moveFile,
  readDir,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { getBaseName, type DocumentPicker } from '../BackupServices';
import { getAbsolutePath } from './privateDirectory';

// keepLocalCopy writes to a randomly named cache directory. This name identifies the copy after a crash.
const LOCAL_COPY_NAME = 'evenfall-import.zip';

function ignoreCancellation(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}

async function deleteLocalCopies(): Promise<void> {
  for (const { path } of await readDir(CachesDirectoryPath)) {
    if (await exists(`${path}/${LOCAL_COPY_NAME}`)) {
      await unlink(path);
    }
  }
}

/** Before `pick` resolves, iOS copies the file to `tmp/<bundle id>-Inbox`. */
async function deleteInboxCopies(): Promise<void> {
  for (const { name, path } of await readDir(TemporaryDirectoryPath)) {
    if (name.endsWith('-Inbox')) {
      for (const copy of await readDir(path)) {
        await unlink(copy.path);
      }
    }
  }
}

export const documentPicker: DocumentPicker = {
  async exportFile(sourcePath) {
    const results = await saveDocuments({
      sourceUris: [encodeURI(`file://${getAbsolutePath(sourcePath)}`)],
      fileName: getBaseName(sourcePath),
      mimeType: 'application/zip',
      copy: true,
    }).catch(ignoreCancellation);
    if (results?.[0].error) {
      throw new Error(`saveDocuments failed: ${results[0].error}`);
    }
    return results !== null;
  },

  async importFile(destinationPath) {
    // No type filter: Android providers report several MIME types for a ZIP file.
    const results = await pick().catch(ignoreCancellation);
    if (!results) {
      return null;
    }
    const [{ uri, name }] = results;
    const [localCopy] = await keepLocalCopy({
      files: [{ uri, fileName: LOCAL_COPY_NAME }],
      destination: 'cachesDirectory',
    });
    if (localCopy.status === 'error') {
      throw new Error(`keepLocalCopy failed: ${localCopy.copyError}`);
    }
    await moveFile(
      decodeURIComponent(localCopy.localUri),
      getAbsolutePath(destinationPath),
    );
    return name ?? getBaseName(destinationPath);
  },

  async deleteImportCopies() {
    await deleteLocalCopies();
    await deleteInboxCopies();
  },
};
