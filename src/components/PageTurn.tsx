import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { colors, durations } from '../theme';

const START_ANGLE_DEGREES = 80;

/** Turns its children in about the left edge when it mounts. A new `key` turns again. Reduce Motion gives a fade. */
export function PageTurn({
  style,
  children,
}: {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}): ReactElement {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withTiming(1, {
        duration: durations.pageTurn,
        easing: Easing.out(Easing.cubic),
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [progress]);

  const pageStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get() * 2),
    transform: [
      { perspective: 1200 },
      {
        rotateY: `${isMotionReduced ? 0 : (1 - progress.get()) * START_ANGLE_DEGREES}deg`,
      },
    ],
  }));
  const shadowStyle = useAnimatedStyle(() => ({
    opacity: (1 - progress.get()) * 0.6,
    transform: [{ scaleX: 1 - progress.get() }],
  }));

  // The outer view confines the 3D rotation. Without it, iOS sorts the page behind the background.
  return (
    <View collapsable={false} style={style}>
      <Animated.View style={[styles.page, pageStyle]}>
        {children}
        {!isMotionReduced && (
          <Animated.View
            style={[StyleSheet.absoluteFill, styles.shadow, shadowStyle]}
          />
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, flexShrink: 1, transformOrigin: 'left' },
  shadow: {
    backgroundColor: colors.backdrop,
    transformOrigin: 'right',
    pointerEvents: 'none',
  },
});
