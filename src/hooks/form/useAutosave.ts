import { useEffect, useRef } from 'react';
import { useLifecycleChange } from '../useLifecycleChange';
import { useStableCallback } from '../useStableCallback';

const AUTOSAVE_INTERVAL_MS = 500;

/** Calls `save` at most twice a second while `values` changes. A pending call runs at once on background and on unmount. */
export function useAutosave(values: unknown, save: () => void): void {
  const timerRef = useRef<ReturnType<typeof setTimeout> | null>(null);
  const previousValuesRef = useRef(values);

  const flushPendingSave = useStableCallback(() => {
    if (timerRef.current !== null) {
      clearTimeout(timerRef.current);
      timerRef.current = null;
      save();
    }
  });

  useEffect(() => {
    if (values !== previousValuesRef.current) {
      previousValuesRef.current = values;
      timerRef.current ??= setTimeout(flushPendingSave, AUTOSAVE_INTERVAL_MS);
    }
  }, [values, flushPendingSave]);

  useLifecycleChange(state => state !== 'active' && flushPendingSave());
  useEffect(() => flushPendingSave, [flushPendingSave]);
}
