import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../hooks/useAppRuntime';
import {
  TASK_STAGES,
  type TaskName,
  type TaskOptions,
  type TaskStage,
} from '../../operations/backup/backupTask';

interface TaskHandlers<Result> {
  onSuccess(result: Result): void;
  /** Not called for an aborted task. */
  onFailure(error: unknown): void;
}

export interface AbortableTask {
  taskName: TaskName;
  /** 0–100, with an equal share for each stage. Null while no task runs. */
  percent: number | null;
  isAborting: boolean;
  /** Ignores a call while a task runs. */
  startTask<Result>(
    work: (options: TaskOptions) => Promise<Result>,
    handlers: TaskHandlers<Result>,
  ): Promise<void>;
  abortTask(): void;
}

export function useAbortableTask(taskName: TaskName): AbortableTask {
  const { haptics } = useServices();
  const [percent, setPercent] = useState<number | null>(null);
  const [isAborting, setIsAborting] = useState(false);
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  // Whole numbers limit a task to 100 renders.
  function updatePercent(stage: TaskStage, fraction: number): void {
    const stages: readonly TaskStage[] = TASK_STAGES[taskName];
    setPercent(
      Math.ceil((100 * (stages.indexOf(stage) + fraction)) / stages.length),
    );
  }

  return {
    taskName,
    percent,
    isAborting,
    async startTask(work, { onSuccess, onFailure }) {
      if (controllerRef.current) {
        return;
      }
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      setPercent(0);
      try {
        onSuccess(await work({ signal, onProgress: updatePercent }));
        haptics.trigger('success');
      } catch (error) {
        if (!signal.aborted) {
          onFailure(error);
        }
      }
      controllerRef.current = null;
      setPercent(null);
      setIsAborting(false);
    },
    abortTask() {
      controllerRef.current?.abort();
      setIsAborting(true);
    },
  };
}
