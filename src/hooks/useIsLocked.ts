import { useAppStore } from './useAppRuntime';

export function useIsLocked(): boolean {
  return useAppStore('lock', state => state.isLocked);
}
