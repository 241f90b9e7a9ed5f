import { WrongPasswordError } from '../../services/BackupServices';
import type { FileStore } from '../../services/FileStore';
import type { Services } from '../../services/Services';
import { BackupError } from './BackupError';
import { reportProgress, type TaskOptions } from './backupTask';
import { getChunkFileName, listRelations, validateChunk } from './format/chunk';
import {
  MANIFEST_FILE_NAME,
  parseManifest,
  type Manifest,
} from './format/manifest';
import { getPlaintextPath, PLAINTEXT_DIRECTORY } from './temporaryFiles';

export interface AudioFileReference {
  fileName: string;
  audioNoteId: string;
  /** False when the file was already missing on the phone that made the backup. */
  isArchived: boolean;
}

/** A valid backup whose files are in the plaintext directory. */
export interface ExtractedBackup {
  manifest: Manifest;
  audioFiles: AudioFileReference[];
}

function throwAsDamaged(error: unknown): never {
  throw error instanceof BackupError
    ? error
    : new BackupError('damaged', String(error));
}

/** Extracting the manifest alone proves the password, so any later decryption failure is damage. */
async function extractManifest(
  { backup, files }: Services,
  archivePath: string,
  password: string,
): Promise<Manifest> {
  try {
    await backup.archiver.extractFiles(archivePath, PLAINTEXT_DIRECTORY, {
      password,
      fileNames: [MANIFEST_FILE_NAME],
    });
  } catch (error) {
    throw error instanceof WrongPasswordError
      ? new BackupError('wrongPassphrase', error.message)
      : error;
  }
  return parseManifest(
    await files.readText(getPlaintextPath(MANIFEST_FILE_NAME)),
  );
}

async function assertChecksum(
  files: FileStore,
  { checksums }: Manifest,
  fileName: string,
): Promise<void> {
  const checksum = await files.computeSha256(getPlaintextPath(fileName));
  if (checksum !== checksums[fileName]) {
    throw new Error(
      `${fileName} has SHA-256 ${checksum}, expected ${checksums[fileName]}`,
    );
  }
}

function assertUnique(fieldName: string, values: string[]): void {
  if (new Set(values).size < values.length) {
    throw new BackupError('damaged', `${fieldName} values are not unique`);
  }
}

/** Validates one chunk and its audio files. An id that two chunks share is left to the merge, which handles it like a stored id. */
async function validateChunkFile(
  files: FileStore,
  manifest: Manifest,
  chunkFileName: string,
): Promise<AudioFileReference[]> {
  await assertChecksum(files, manifest, chunkFileName);
  const records = validateChunk(
    await files.readText(getPlaintextPath(chunkFileName)),
  );
  assertUnique(
    'id',
    records
      .flatMap(record => [record.entry, ...listRelations(record)])
      .map(({ id }) => id),
  );

  const audioFiles: AudioFileReference[] = [];
  for (const note of records.flatMap(record => record.audioNotes)) {
    for (const { fileName } of note.segments) {
      const isArchived = fileName in manifest.checksums;
      if (isArchived) {
        await assertChecksum(files, manifest, fileName);
      }
      audioFiles.push({ fileName, audioNoteId: note.id, isArchived });
    }
  }
  return audioFiles;
}

/** Decrypts an archive into the plaintext directory and validates all of it, one chunk in memory at a time. */
export async function extractBackup(
  services: Services,
  archivePath: string,
  password: string,
  options: TaskOptions,
): Promise<ExtractedBackup> {
  const manifest = await extractManifest(services, archivePath, password).catch(
    throwAsDamaged,
  );
  reportProgress(options, 'decrypting', 0);
  await services.backup.archiver
    .extractFiles(archivePath, PLAINTEXT_DIRECTORY, {
      password,
      signal: options.signal,
      onProgress: fraction => options.onProgress?.('decrypting', fraction),
    })
    .catch(throwAsDamaged);

  const audioFiles: AudioFileReference[] = [];
  for (let chunkIndex = 0; chunkIndex < manifest.chunkCount; chunkIndex++) {
    reportProgress(options, 'validating', chunkIndex / manifest.chunkCount);
    const chunkAudioFiles = await validateChunkFile(
      services.files,
      manifest,
      getChunkFileName(chunkIndex),
    ).catch(throwAsDamaged);
    audioFiles.push(...chunkAudioFiles);
  }
  assertUnique(
    'fileId',
    audioFiles.map(({ fileName }) => fileName),
  );
  return { manifest, audioFiles };
}
