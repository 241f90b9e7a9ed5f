import { useCallback, useEffect, useState } from 'react';
import { useOperationContext } from '../../../hooks/useAppRuntime';
import { useLifecycleChange } from '../../../hooks/useLifecycleChange';
import { recordFailure } from '../../../operations/OperationContext';
import { runWithSystemUi } from '../../../operations/runWithSystemUi';

interface MicrophoneAccess {
  isDenied: boolean;
  /** Prompts when needed, and resolves whether the app may record. */
  requestAccess(): Promise<boolean>;
}

/** Reads the permission on mount, and again on foreground because the user may have changed it in the system settings. */
export function useMicrophonePermission(): MicrophoneAccess {
  const context = useOperationContext();
  const { microphone } = context.services.voice;
  const [isDenied, setIsDenied] = useState(false);

  const refreshPermission = useCallback(() => {
    microphone.getPermission().then(
      // Android still reports `undetermined` after a refusal.
      permission =>
        permission !== 'undetermined' && setIsDenied(permission === 'denied'),
      () => recordFailure(context, 'record'),
    );
  }, [context, microphone]);
  useEffect(refreshPermission, [refreshPermission]);
  useLifecycleChange(state => state === 'active' && refreshPermission());

  async function requestAccess(): Promise<boolean> {
    let isGranted = false;
    try {
      isGranted =
        (await microphone.getPermission()) === 'granted' ||
        (await runWithSystemUi(context, () => microphone.requestPermission()));
    } catch {
      recordFailure(context, 'record');
    }
    setIsDenied(!isGranted);
    return isGranted;
  }

  return { isDenied, requestAccess };
}
