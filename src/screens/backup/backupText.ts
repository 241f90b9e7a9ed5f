import { t } from '../../i18n';
import {
  BackupError,
  InsufficientSpaceError,
  type BackupErrorCode,
} from '../../operations/backup/BackupError';

/** Rounds up, so that freeing the displayed amount is enough. Units are decimal, as in the phone's settings. */
export function formatFileSize(byteCount: number): string {
  if (byteCount < 1e6) {
    return t('backup.size.kilobytes', { amount: Math.ceil(byteCount / 1e3) });
  }
  return byteCount < 1e9
    ? t('backup.size.megabytes', { amount: Math.ceil(byteCount / 1e5) / 10 })
    : t('backup.size.gigabytes', { amount: Math.ceil(byteCount / 1e8) / 10 });
}

export interface Failure {
  code: BackupErrorCode | 'unknown';
  message: string;
}

export function describeFailure(error: unknown): Failure {
  if (error instanceof InsufficientSpaceError) {
    const size = formatFileSize(error.missingBytes);
    return {
      code: error.code,
      message: t('backup.errors.insufficientSpace', { size }),
    };
  }
  const code = error instanceof BackupError ? error.code : 'unknown';
  return { code, message: t(`backup.errors.${code}`) };
}
