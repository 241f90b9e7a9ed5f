import type { JournalCounts } from '../../database/backupRepository';
import { createOccurrence, getLocalDate } from '../../domain/localTime';
import {
  getPassphraseIssue,
  normalizePassphrase,
} from '../../domain/passphrase';
import { getBaseName } from '../../services/BackupServices';
import {
  AUDIO_DIRECTORY,
  getAudioPath,
  type FileStore,
} from '../../services/FileStore';
import { recordFailure, type OperationContext } from '../OperationContext';
import { updateSettings } from '../updateSettings';
import { assertFreeSpace } from './BackupError';
import {
  reportProgress,
  runBackupTask,
  runDocumentPicker,
  type TaskOptions,
} from './backupTask';
import { exportJournal } from './exportJournal';
import {
  MANIFEST_FILE_NAME,
  serializeManifest,
  type Manifest,
} from './format/manifest';
import {
  BACKUP_TEMPORARY_DIRECTORY,
  deleteBackupTemporaryFiles,
  getPlaintextPath,
} from './temporaryFiles';

/** An encrypted archive in the temporary directory. */
export interface Backup extends JournalCounts {
  archivePath: string;
  /** In bytes. */
  archiveSize: number;
  createdAt: string;
  /** Audio files that a note refers to and the phone no longer has. Their notes and transcripts are included. */
  missingAudioFileCount: number;
}

async function listExistingAudioPaths(
  files: FileStore,
  fileNames: string[],
): Promise<string[]> {
  const existingNames = new Set(await files.listFileNames(AUDIO_DIRECTORY));
  return fileNames.filter(name => existingNames.has(name)).map(getAudioPath);
}

async function measureFiles(
  files: FileStore,
  paths: string[],
  options: TaskOptions,
): Promise<{ checksums: Manifest['checksums']; totalSize: number }> {
  const checksums: Manifest['checksums'] = {};
  let totalSize = 0;
  for (const [index, path] of paths.entries()) {
    reportProgress(options, 'hashing', index / paths.length);
    checksums[getBaseName(path)] = await files.computeSha256(path);
    totalSize += await files.getFileSize(path);
  }
  return { checksums, totalSize };
}

async function writeArchive(
  { database, services: { backup, clock, files } }: OperationContext,
  password: string,
  options: TaskOptions,
): Promise<Backup> {
  const now = clock.getNow();
  const createdAt = now.toISOString();
  // One transaction makes the pages a consistent snapshot.
  const { counts, chunkPaths, audioFileNames } = await database.runTransaction(
    transaction => exportJournal(transaction, files, options),
  );
  const audioPaths = await listExistingAudioPaths(files, audioFileNames);
  const contentPaths = [...chunkPaths, ...audioPaths];
  const { checksums, totalSize } = await measureFiles(
    files,
    contentPaths,
    options,
  );
  await assertFreeSpace(files, totalSize);

  const manifestPath = getPlaintextPath(MANIFEST_FILE_NAME);
  await files.writeText(
    manifestPath,
    serializeManifest({ createdAt, chunkCount: chunkPaths.length, checksums }),
  );

  const archivePath = `${BACKUP_TEMPORARY_DIRECTORY}/Evenfall-${getLocalDate(createOccurrence(now))}.zip`;
  reportProgress(options, 'encrypting', 0);
  await backup.archiver.createArchive(
    archivePath,
    [manifestPath, ...contentPaths],
    {
      password,
      signal: options.signal,
      onProgress: fraction => options.onProgress?.('encrypting', fraction),
    },
  );
  reportProgress(options, 'encrypting', 1);

  return {
    ...counts,
    archivePath,
    archiveSize: await files.getFileSize(archivePath),
    createdAt,
    missingAudioFileCount: audioFileNames.length - audioPaths.length,
  };
}

/** Writes the journal to an encrypted archive. The caller passes it to `saveBackup`, then calls `deleteBackupTemporaryFiles`. */
export async function createBackup(
  context: OperationContext,
  passphrase: string,
  options: TaskOptions = {},
): Promise<Backup> {
  const issue = getPassphraseIssue(passphrase);
  if (issue) {
    throw new Error(`passphrase is invalid: ${issue}`);
  }
  await deleteBackupTemporaryFiles(context);
  return runBackupTask(context, 'backup', options, () =>
    writeArchive(context, normalizePassphrase(passphrase), options),
  );
}

/** Offers the archive in the system's Save dialog. Resolves false when the user cancels, and can then be called again. */
export async function saveBackup(
  context: OperationContext,
  { archivePath, createdAt }: Backup,
): Promise<boolean> {
  const isSaved = await runDocumentPicker(context, 'backup', picker =>
    picker.exportFile(archivePath),
  );
  if (isSaved) {
    // The file is saved even when its date cannot be recorded.
    await updateSettings(context, { lastBackupAt: createdAt }).catch(() =>
      recordFailure(context, 'write'),
    );
  }
  return isSaved;
}
