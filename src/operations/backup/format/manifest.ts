import { number, object } from 'yup';
import { BackupError } from '../BackupError';
import { assertMatchesSchema, timestampSchema } from './fieldSchemas';

export const MANIFEST_FILE_NAME = 'manifest.json';

const FORMAT_NAME = 'evenfall-backup';
/** Raise this for any change that an older build cannot restore. See docs/backup-format.md. */
const FORMAT_VERSION = 1;

export interface Manifest {
  createdAt: string;
  chunkCount: number;
  /** The SHA-256 digest of every other file, by name. On iOS, extraction does not detect damage to an archive made on Android. */
  checksums: Record<string, string | undefined>;
}

const manifestSchema = object({
  version: number().oneOf([FORMAT_VERSION]).defined(),
  createdAt: timestampSchema,
  chunkCount: number().integer().min(0).defined(),
  checksums: object().defined(),
});

export function serializeManifest(manifest: Manifest): string {
  return JSON.stringify(
    { format: FORMAT_NAME, version: FORMAT_VERSION, ...manifest },
    null,
    2,
  );
}

export function parseManifest(text: string): Manifest {
  const manifest = JSON.parse(text);
  if (manifest?.format !== FORMAT_NAME) {
    throw new BackupError('foreign', `format is not ${FORMAT_NAME}`);
  }
  if (manifest.version > FORMAT_VERSION) {
    throw new BackupError(
      'newerFormat',
      `version is ${manifest.version}; this build supports at most ${FORMAT_VERSION}`,
    );
  }
  assertMatchesSchema(manifestSchema, manifest);
  return manifest;
}
