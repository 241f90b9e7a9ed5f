import { useMemo, type PropsWithChildren } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

export function createFakeSafeAreaProvider(top: number, bottom: number) {
  const insets = { top, bottom, left: 0, right: 0 };
  return function FakeSafeAreaProvider({ children }: PropsWithChildren) {
    const { width, height } = useWindowDimensions();
    const frame = useMemo(
      () => ({ x: 0, y: 0, width, height }),
      [width, height],
    );
    return (
      <SafeAreaFrameContext value={frame}>
        <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
      </SafeAreaFrameContext>
    );
  };
}
