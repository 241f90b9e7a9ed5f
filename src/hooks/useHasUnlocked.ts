import { useState } from 'react';
import { useIsLocked } from './useIsLocked';

/** Returns whether the journal has been unlocked at any time since the caller mounted. */
export function useHasUnlocked(): boolean {
  const isLocked = useIsLocked();
  const [hasUnlocked, setHasUnlocked] = useState(!isLocked);
  if (!isLocked && !hasUnlocked) {
    setHasUnlocked(true);
  }
  return hasUnlocked;
}
