import type { FileStore } from '../../src/services/FileStore';

export class FakeFileStore implements FileStore {
  /** File contents by path. */
  readonly contents = new Map<string, string>();
  freeBytes = 10 * 1024 ** 3;
  /** Runs before each read and write. Throw to inject a failure, or return a promise to delay the access. */
  beforeAccess: ((path: string) => void | Promise<void>) | null = null;

  private readonly directories = new Set(['']);

  async createDirectory(path: string) {
    const names = path.split('/');
    names.forEach((_, index) =>
      this.directories.add(names.slice(0, index + 1).join('/')),
    );
  }

  async exists(path: string) {
    return this.contents.has(path) || this.directories.has(path);
  }

  async listFileNames(path: string) {
    const paths = [...this.contents.keys(), ...this.directories].filter(
      candidate => candidate.startsWith(`${path}/`),
    );
    return [
      ...new Set(
        paths.map(candidate => candidate.slice(path.length + 1).split('/')[0]),
      ),
    ];
  }

  async readText(path: string) {
    await this.beforeAccess?.(path);
    const text = this.contents.get(path);
    if (text === undefined) {
      throw new Error(`ENOENT: ${path}`);
    }
    return text;
  }

  async writeText(path: string, text: string) {
    await this.beforeAccess?.(path);
    if (!this.directories.has(path.split('/').slice(0, -1).join('/'))) {
      throw new Error(`ENOENT: the directory of ${path} does not exist`);
    }
    if (text.length > this.freeBytes) {
      throw new Error(`ENOSPC: ${path}`);
    }
    this.contents.set(path, text);
  }

  async moveFile(sourcePath: string, destinationPath: string) {
    // iOS rejects an existing destination, and Android overwrites it.
    if (this.contents.has(destinationPath)) {
      throw new Error(`EEXIST: ${destinationPath}`);
    }
    await this.writeText(destinationPath, await this.readText(sourcePath));
    this.contents.delete(sourcePath);
  }

  async getFileSize(path: string) {
    return (await this.readText(path)).length;
  }

  async computeSha256(path: string) {
    const digest = await crypto.subtle.digest(
      'SHA-256',
      new TextEncoder().encode(await this.readText(path)),
    );
    return Array.from(new Uint8Array(digest), byte =>
      byte.toString(16).padStart(2, '0'),
    ).join('');
  }

  async deletePath(path: string) {
    if (this.contents.delete(path)) {
      return;
    }
    for (const candidate of [...this.contents.keys(), ...this.directories]) {
      if (candidate === path || candidate.startsWith(`${path}/`)) {
        this.contents.delete(candidate);
        this.directories.delete(candidate);
      }
    }
  }

  async getFreeBytes() {
    return this.freeBytes;
  }
}
