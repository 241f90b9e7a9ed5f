import { useCallback } from 'react';
import { showToast } from '../components';
import { t } from '../i18n';
import {
  recordFailure,
  type OperationContext,
} from '../operations/OperationContext';
import { useOperationContext } from './useAppRuntime';

type RunOperation = (
  operation: (context: OperationContext) => Promise<unknown>,
  successMessage?: string,
) => Promise<boolean>;

/** Returns a function that runs an operation, reports its result in a toast, and resolves whether it succeeded. */
export function useRunOperation(): RunOperation {
  const context = useOperationContext();
  return useCallback(
    async (operation, successMessage) => {
      try {
        await operation(context);
      } catch {
        recordFailure(context, 'write');
        showToast(t('common.actionFailed'), 'error');
        return false;
      }
      if (successMessage) {
        showToast(successMessage);
      }
      return true;
    },
    [context],
  );
}
