import { createContext, useCallback, useEffect, useState } from 'react';
import { NewerDatabaseError } from '../database/openDatabase';
import { recordFailure } from '../operations/OperationContext';
import type { Services } from '../services/Services';
import { createTaskQueue } from '../services/taskQueue';
import { createAppRuntime, type AppRuntime } from '../store/appRuntime';

export type StartupFailure = 'newer' | 'failed';

interface StartupResult {
  runtime?: AppRuntime;
  failure?: StartupFailure;
}

/** Discards every screen and store, and starts again from the database. */
export const RestartRuntimeContext = createContext<() => void>(() => {
  throw new Error('restartRuntime was called outside RestartRuntimeContext');
});

/** Creates the runtime, and closes its database on unmount. Both results are undefined while it opens. */
export function useStartup(
  services: Services,
): StartupResult & { restartRuntime(): void } {
  const [result, setResult] = useState<StartupResult>({});
  const [attemptCount, setAttemptCount] = useState(0);
  // A connection closes before the next one opens.
  const [enqueueTask] = useState(createTaskQueue);

  useEffect(() => {
    let isCurrent = true;
    const startup = enqueueTask(() => createAppRuntime(services)).then(
      (runtime): StartupResult => ({ runtime }),
      (error): StartupResult => {
        recordFailure({ services }, 'openDatabase');
        return {
          failure: error instanceof NewerDatabaseError ? 'newer' : 'failed',
        };
      },
    );
    startup.then(startupResult => isCurrent && setResult(startupResult));
    return () => {
      isCurrent = false;
      enqueueTask(async () =>
        (await startup).runtime?.context.database.close(),
      );
    };
  }, [services, attemptCount, enqueueTask]);

  const restartRuntime = useCallback(() => {
    setResult({});
    setAttemptCount(count => count + 1);
  }, []);

  return { ...result, restartRuntime };
}
