export interface ArchivedFile {
  name: string;
  /** The uncompressed size in bytes. */
  size: number;
  isEncrypted: boolean;
}

export interface ArchiverOptions {
  password: string;
  /** The call rejects after an abort, once it has stopped writing. */
  signal?: AbortSignal;
  /** `fraction` is 0–1. */
  onProgress?(fraction: number): void;
}

export interface ExtractOptions extends ArchiverOptions {
  /** Defaults to every file. */
  fileNames?: string[];
}

/** iOS also reports this for a file whose encrypted data is damaged. */
export class WrongPasswordError extends Error {
  constructor(archivePath: string) {
    super(`password does not decrypt ${archivePath}`);
  }
}

/** ZIP archives with AES-256. Paths are those of `FileStore`. */
export interface Archiver {
  /** Stores each file under its base name. `archivePath` must not exist. */
  createArchive(
    archivePath: string,
    sourcePaths: string[],
    options: ArchiverOptions,
  ): Promise<void>;
  /** Needs no password, because ZIP does not encrypt names or sizes. */
  listFiles(archivePath: string): Promise<ArchivedFile[]>;
  extractFiles(
    archivePath: string,
    outputDirectory: string,
    options: ExtractOptions,
  ): Promise<void>;
}

/** The system's Save and Open dialogs, for ZIP files. Paths are those of `FileStore`. */
export interface DocumentPicker {
  /** Offers to save a copy of the file under its base name. Resolves false when the user cancels. */
  exportFile(sourcePath: string): Promise<boolean>;
  /** Copies the chosen file to `destinationPath` and resolves its display name, or null when the user cancels. */
  importFile(destinationPath: string): Promise<string | null>;
  /** Deletes copies that an interrupted `importFile` left outside the private directory. */
  deleteImportCopies(): Promise<void>;
}

export interface BackupServices {
  archiver: Archiver;
  documentPicker: DocumentPicker;
}

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}
