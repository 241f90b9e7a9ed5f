import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  KeyboardStickyView,
  useReanimatedKeyboardAnimation,
} from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../theme';

/** Moves up with the keyboard. It then overlaps the fields, so an opaque bar fades in behind it. */
export function ScreenFooter({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const insets = useSafeAreaInsets();
  const { progress } = useReanimatedKeyboardAnimation();
  const barStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={styles.footer}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.bar, barStyle]} />
      {children}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.borderStrong,
    backgroundColor: colors.backgroundMiddle,
  },
});
