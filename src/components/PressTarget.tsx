import { useContext, type ReactElement, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { durations } from '../theme';
import { PressFeedbackContext } from './contexts';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface PressTargetProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress'
> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: it scales to 0.96 while pressed, or dims under Reduce Motion, and plays a haptic. */
export function PressTarget({
  onPress,
  style,
  role = 'button',
  disabled,
  ...pressableProps
}: PressTargetProps): ReactElement {
  const playPressFeedback = useContext(PressFeedbackContext);
  const isMotionReduced = useReducedMotion();
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() =>
    isMotionReduced
      ? { opacity: disabled ? DISABLED_OPACITY : 1 - 0.3 * pressProgress.get() }
      : { transform: [{ scale: 1 - 0.04 * pressProgress.get() }] },
  );

  return (
    <AnimatedPressable
      {...pressableProps}
      role={role}
      disabled={disabled}
      style={[style, disabled && styles.disabled, pressStyle]}
      onPressIn={() =>
        pressProgress.set(withTiming(1, { duration: durations.fast }))
      }
      onPressOut={() =>
        pressProgress.set(withTiming(0, { duration: durations.fast }))
      }
      onPress={() => {
        playPressFeedback();
        onPress();
      }}
    />
  );
}

const DISABLED_OPACITY = 0.4;

const styles = StyleSheet.create({
  disabled: { opacity: DISABLED_OPACITY },
});
