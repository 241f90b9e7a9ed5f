import { useEffect, useState } from 'react';
import { NewerDatabaseError } from '../database/openDatabase';
import { recordFailure } from '../operations/OperationContext';
import type { Services } from '../services/Services';
import { createAppRuntime, type AppRuntime } from '../store/appRuntime';

export type StartupFailure = 'newer' | 'failed';

interface StartupResult {
  runtime?: AppRuntime;
  failure?: StartupFailure;
}

/** Creates the runtime, and closes its database on unmount. Both results are undefined while it opens. */
export function useStartup(
  services: Services,
): StartupResult & { retry(): void } {
  const [result, setResult] = useState<StartupResult>({});
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    const startup = createAppRuntime(services).then(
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
      startup.then(({ runtime }) => runtime?.context.database.close());
    };
  }, [services, attemptCount]);

  return {
    ...result,
    retry() {
      setResult({});
      setAttemptCount(count => count + 1);
    },
  };
}
