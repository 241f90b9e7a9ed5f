import { compactDatabase } from '../database/compaction';
import { recordFailure } from '../operations/OperationContext';
import { useOperationContext } from './useAppRuntime';
import { useLifecycleChange } from './useLifecycleChange';

/** Flushes diagnostics on foreground, and compacts the database on background. */
export function useMaintenance(): void {
  const context = useOperationContext();
  useLifecycleChange(state => {
    if (state === 'active') {
      context.services.diagnostics.flush();
    } else if (state === 'background') {
      compactDatabase(context.database).catch(() =>
        recordFailure(context, 'compact'),
      );
    }
  });
}
