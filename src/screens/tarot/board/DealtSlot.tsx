import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { durations } from '../../../theme';
import type { Slot } from './spreadLayout';

export const DEAL_INTERVAL_MS = 80;

interface DealtSlotProps {
  slot: Slot;
  /** Where the card starts. */
  deckSlot: Slot;
  position: number;
  /** Read on mount. When false, the card starts in its slot. */
  shouldAnimate: boolean;
  /** Draws the slot above a later one that crosses it. */
  isOnTop: boolean;
  children: ReactNode;
}

/** Moves a card from the deck to its slot, after the cards of earlier positions. Reduce Motion gives a fade. */
export function DealtSlot({
  slot,
  deckSlot,
  position,
  shouldAnimate,
  isOnTop,
  children,
}: DealtSlotProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(shouldAnimate ? 0 : 1);
  useEffect(() => {
    const timing = withTiming(1, {
      duration: durations.slow,
      easing: Easing.out(Easing.cubic),
      reduceMotion: ReduceMotion.Never,
    });
    progress.set(
      withDelay(position * DEAL_INTERVAL_MS, timing, ReduceMotion.Never),
    );
  }, [progress, position]);

  const { left, top } = slot;
  const offsetX = deckSlot.left - left;
  const offsetY = deckSlot.top - top;
  const finalDegrees = slot.crossedPosition === undefined ? 0 : -90;
  const dealStyle = useAnimatedStyle(() => {
    const remainingFraction = isMotionReduced ? 0 : 1 - progress.get();
    return {
      opacity: Math.min(1, progress.get() * 2),
      transform: [
        { translateX: offsetX * remainingFraction },
        { translateY: offsetY * remainingFraction },
        { rotate: `${finalDegrees * (1 - remainingFraction)}deg` },
      ],
    };
  });

  return (
    <Animated.View
      style={[styles.slot, isOnTop && styles.onTop, { left, top }, dealStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  slot: { position: 'absolute' },
  onTop: { zIndex: 1 },
});
