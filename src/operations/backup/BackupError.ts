import type { FileStore } from '../../services/FileStore';

/** Each code is a key of `backup.errors` in the translations. */
export type BackupErrorCode =
  | 'notZip'
  | 'foreign'
  | 'wrongPassphrase'
  | 'newerFormat'
  | 'damaged'
  | 'conflict'
  | 'insufficientSpace';

/** A failure whose cause the user is told. The journal is unchanged. */
export class BackupError extends Error {
  readonly code: BackupErrorCode;

  constructor(code: BackupErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export class InsufficientSpaceError extends BackupError {
  readonly missingBytes: number;

  constructor(requiredBytes: number, freeBytes: number) {
    super(
      'insufficientSpace',
      `requiredBytes ${requiredBytes} exceeds freeBytes ${freeBytes}`,
    );
    this.missingBytes = requiredBytes - freeBytes;
  }
}

export async function assertFreeSpace(
  files: FileStore,
  requiredBytes: number,
): Promise<void> {
  const freeBytes = await files.getFreeBytes();
  if (requiredBytes > freeBytes) {
    throw new InsufficientSpaceError(requiredBytes, freeBytes);
  }
}
