import {
  configure,
  ERR_INVALID_PASSWORD,
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
  ZipWriter,
} from '@zip.js/zip.js/index-native.js';
import {
  getBaseName,
  WrongPasswordError,
  type Archiver,
  type ArchiverOptions,
  type ExtractOptions,
} from '../../src/services/BackupServices';
import type { FakeFileStore } from './fakeFileStore';

configure({ useWebWorkers: false });

/** FakeFileStore holds strings, so it holds an archive as base64. */
export function encodeBase64(bytes: Uint8Array): string {
  return btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
}

function decodeBase64(text: string): Uint8Array {
  const binary = atob(text);
  return new Uint8Array(binary.length).map((_, index) =>
    binary.charCodeAt(index),
  );
}

/** Inverts the middle byte of an archive. */
export function corruptArchive(base64: string): string {
  const bytes = decodeBase64(base64);
  const index = Math.floor(bytes.length / 2);
  bytes[index] = 255 - bytes[index];
  return encodeBase64(bytes);
}

function assertNotAborted(signal?: AbortSignal) {
  if (signal?.aborted) {
    throw new Error('ERR_CANCELLED');
  }
}

/** Reads and writes real AES-256 ZIP archives of text files, with zip.js. */
export class FakeArchiver implements Archiver {
  private readonly files: FakeFileStore;

  constructor(files: FakeFileStore) {
    this.files = files;
  }

  async createArchive(
    archivePath: string,
    sourcePaths: string[],
    { password, signal, onProgress }: ArchiverOptions,
  ) {
    // Android appends to an existing archive.
    if (await this.files.exists(archivePath)) {
      throw new Error(`EEXIST: ${archivePath}`);
    }
    const zipWriter = new ZipWriter(new Uint8ArrayWriter(), { password });
    for (const [index, path] of sourcePaths.entries()) {
      assertNotAborted(signal);
      const bytes = new TextEncoder().encode(await this.files.readText(path));
      await zipWriter.add(getBaseName(path), new Uint8ArrayReader(bytes));
      onProgress?.((index + 1) / sourcePaths.length);
    }
    await this.files.writeText(
      archivePath,
      encodeBase64(await zipWriter.close()),
    );
  }

  async listFiles(archivePath: string) {
    return (await this.readZipEntries(archivePath)).map(zipEntry => ({
      name: zipEntry.filename,
      size: zipEntry.uncompressedSize,
      isEncrypted: zipEntry.encrypted,
    }));
  }

  async extractFiles(
    archivePath: string,
    outputDirectory: string,
    { password, fileNames, signal, onProgress }: ExtractOptions,
  ) {
    const zipEntries = (await this.readZipEntries(archivePath)).filter(
      ({ filename }) => fileNames?.includes(filename) ?? true,
    );
    await this.files.createDirectory(outputDirectory);
    for (const [index, zipEntry] of zipEntries.entries()) {
      assertNotAborted(signal);
      const bytes = await zipEntry
        .getData(new Uint8ArrayWriter(), { password })
        .catch(error => {
          throw error.message === ERR_INVALID_PASSWORD
            ? new WrongPasswordError(archivePath)
            : error;
        });
      await this.files.writeText(
        `${outputDirectory}/${zipEntry.filename}`,
        new TextDecoder('utf-8', { ignoreBOM: true }).decode(bytes),
      );
      onProgress?.((index + 1) / zipEntries.length);
    }
  }

  private async readZipEntries(archivePath: string) {
    const bytes = decodeBase64(await this.files.readText(archivePath));
    const zipReader = new ZipReader(new Uint8ArrayReader(bytes));
    return (await zipReader.getEntries()).filter(
      zipEntry => !zipEntry.directory,
    );
  }
}
