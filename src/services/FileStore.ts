export const AUDIO_DIRECTORY = 'audio';

export function getAudioPath(fileName: string): string {
  return `${AUDIO_DIRECTORY}/${fileName}`;
}

/** Files in the app's private directory, which OS backups exclude. Every `path` is relative to it. */
export interface FileStore {
  /** Creates missing parents too. An existing directory is not an error. */
  createDirectory(path: string): Promise<void>;
  exists(path: string): Promise<boolean>;
  /** Returns the names in a directory, or none when it is missing. */
  listFileNames(path: string): Promise<string[]>;
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  /** Renames atomically. `destinationPath` must not exist. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  getFileSize(path: string): Promise<number>;
  /** Returns the digest of a file in lowercase hexadecimal. */
  computeSha256(path: string): Promise<string>;
  /** Removes a file, or a directory with its contents. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
  getFreeBytes(): Promise<number>;
}
