import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler } from 'react-native';
import { useIsLocked } from '../../hooks/useIsLocked';
import { useStableCallback } from '../../hooks/useStableCallback';

/** Sends Android Back to `onBack` while the screen is visible. Without `onBack`, the navigator handles it. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const isFocused = useIsFocused();
  const isLocked = useIsLocked();
  const isEnabled = onBack !== undefined && isFocused && !isLocked;
  const handleBack = useStableCallback(() => {
    onBack?.();
    return true;
  });

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      handleBack,
    );
    return () => subscription.remove();
  }, [isEnabled, handleBack]);
}
