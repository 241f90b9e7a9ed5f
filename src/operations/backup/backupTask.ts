import type { DocumentPicker } from '../../services/BackupServices';
import { recordFailure, type OperationContext } from '../OperationContext';
import { runWithSystemUi } from '../runWithSystemUi';
import { BackupError } from './BackupError';
import { PLAINTEXT_DIRECTORY } from './temporaryFiles';

/** The stages of each task, in order. */
export const TASK_STAGES = {
  backup: ['exporting', 'hashing', 'encrypting'],
  restore: ['decrypting', 'validating', 'merging'],
} as const;

export type TaskName = keyof typeof TASK_STAGES;
export type TaskStage = (typeof TASK_STAGES)[TaskName][number];

export interface TaskOptions {
  /** Aborting makes the task reject and leaves the journal unchanged. */
  signal?: AbortSignal;
  /** `fraction` is the completed part of `stage`, 0–1. */
  onProgress?(stage: TaskStage, fraction: number): void;
}

/** Reports progress, or throws when the task was aborted. */
export function reportProgress(
  { signal, onProgress }: TaskOptions,
  stage: TaskStage,
  fraction: number,
): void {
  if (signal?.aborted) {
    throw new Error(`signal was aborted in stage ${stage}`);
  }
  onProgress?.(stage, fraction);
}

/** Runs `work` with the screen on and with `PLAINTEXT_DIRECTORY`, which it deletes whatever the outcome. */
export async function runBackupTask<Result>(
  context: OperationContext,
  taskName: TaskName,
  { signal }: TaskOptions,
  work: () => Promise<Result>,
): Promise<Result> {
  const { files, keepAwake } = context.services;
  const releaseScreen = keepAwake.keepScreenOn('backup');
  try {
    await files.createDirectory(PLAINTEXT_DIRECTORY);
    return await work();
  } catch (error) {
    if (!signal?.aborted && !(error instanceof BackupError)) {
      recordFailure(context, taskName);
    }
    throw error;
  } finally {
    // A failed deletion must not make a committed restore look failed. The next launch retries it.
    await files
      .deletePath(PLAINTEXT_DIRECTORY)
      .catch(() => recordFailure(context, 'deleteFile'));
    releaseScreen();
  }
}

/** Opens a system dialog. The screen stays on, because the call includes copying the archive. */
export async function runDocumentPicker<Result>(
  context: OperationContext,
  taskName: TaskName,
  openDialog: (picker: DocumentPicker) => Promise<Result>,
): Promise<Result> {
  const { backup, keepAwake } = context.services;
  const releaseScreen = keepAwake.keepScreenOn('backup');
  try {
    return await runWithSystemUi(context, () =>
      openDialog(backup.documentPicker),
    );
  } catch (error) {
    recordFailure(context, taskName);
    throw error;
  } finally {
    releaseScreen();
  }
}
