import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useServices } from '../../hooks/useAppRuntime';
import { useIsLocked } from '../../hooks/useIsLocked';
import { useLifecycleChange } from '../../hooks/useLifecycleChange';
import { useStableCallback } from '../../hooks/useStableCallback';

/**
 * Calls `onHidden` when the component unmounts, its screen is covered, the journal locks or the app enters the background.
 * Returns a function that reports whether the component is visible now.
 */
export function useOnHidden(onHidden: () => void): () => boolean {
  const { lifecycle } = useServices();
  const isFocused = useIsFocused();
  const isLocked = useIsLocked();
  const isUncoveredRef = useRef(false);
  const handleHidden = useStableCallback(onHidden);

  useLifecycleChange(state => state === 'background' && handleHidden());
  useEffect(() => {
    if (!isFocused || isLocked) {
      return;
    }
    isUncoveredRef.current = true;
    return () => {
      isUncoveredRef.current = false;
      handleHidden();
    };
  }, [isFocused, isLocked, handleHidden]);

  return () => isUncoveredRef.current && lifecycle.getState() !== 'background';
}
