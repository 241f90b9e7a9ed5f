import { useEffect } from 'react';
import type { LifecycleState } from '../services/AppLifecycle';
import { useServices } from './useAppRuntime';
import { useStableCallback } from './useStableCallback';

export function useLifecycleChange(
  handler: (state: LifecycleState) => void,
): void {
  const { lifecycle } = useServices();
  const handleChange = useStableCallback(handler);
  useEffect(() => lifecycle.onChange(handleChange), [lifecycle, handleChange]);
}
