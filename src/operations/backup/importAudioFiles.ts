import { findAudioFileOwner } from '../../database/backupRepository';
import type { EntryRecord } from '../../database/entryRecord';
import { AUDIO_DIRECTORY, getAudioPath } from '../../services/FileStore';
import type { OperationContext } from '../OperationContext';
import type { AudioFileReference } from './extractBackup';
import { getPlaintextPath } from './temporaryFiles';

/** The name of each audio file on this phone, by its name in the backup. */
export type LocalFileNames = Record<string, string>;

/** A file keeps its name, unless another note or a draft's recording already has it. */
export async function chooseLocalFileNames(
  { database, services: { files, random } }: OperationContext,
  audioFiles: AudioFileReference[],
): Promise<LocalFileNames> {
  const localFileNames: LocalFileNames = {};
  for (const { fileName, audioNoteId } of audioFiles) {
    const ownerId = await findAudioFileOwner(database, fileName);
    const isNameInUse =
      ownerId === null
        ? await files.exists(getAudioPath(fileName))
        : ownerId !== audioNoteId;
    localFileNames[fileName] = isNameInUse
      ? `${random.createId()}.${fileName.split('.')[1]}`
      : fileName;
  }
  return localFileNames;
}

/** Moves the extracted files that this phone lacks into the audio directory. It overwrites none. */
export async function importAudioFiles(
  { services: { files } }: OperationContext,
  audioFiles: AudioFileReference[],
  localFileNames: LocalFileNames,
): Promise<void> {
  await files.createDirectory(AUDIO_DIRECTORY);
  for (const { fileName, isArchived } of audioFiles) {
    const destinationPath = getAudioPath(localFileNames[fileName]);
    if (isArchived && !(await files.exists(destinationPath))) {
      await files.moveFile(getPlaintextPath(fileName), destinationPath);
    }
  }
}

export function applyLocalFileNames(
  record: EntryRecord,
  localFileNames: LocalFileNames,
): EntryRecord {
  return {
    ...record,
    audioNotes: record.audioNotes.map(note => ({
      ...note,
      segments: note.segments.map(segment => ({
        ...segment,
        fileName: localFileNames[segment.fileName],
      })),
    })),
  };
}
