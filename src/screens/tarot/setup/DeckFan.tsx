import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { getCardShape } from '../../../components/TarotCardFace';
import { shadows, spacing } from '../../../theme';
import { CardBack } from '../board/CardBack';

export const SHUFFLE_DURATION_MS = 1100;

// Steps from the centre card, in drawing order.
const CARD_OFFSETS = [-3, 3, -2, 2, -1, 1, 0];
const STEP_DEGREES = 10.5;
// Multiples of the card width.
const PIVOT_DISTANCE = 1.65;
const SIDE_CARD_DROP = 0.16;
const FAN_WIDTH = 3.8;
const FAN_HEIGHT = 2.4;
const MAX_WINDOW_HEIGHT_FRACTION = 0.3;

// The fan closes, splits into two piles and merges, twice.
const KEYFRAMES = [0, 0.24, 0.43, 0.62, 0.81, 1];
const OPEN_FRACTIONS = [1, 0, 0.2, 0, 0.2, 0];
const SPLIT_DISTANCES = [0, 0, 0.6, 0, 0.6, 0];

interface FanCardProps {
  offset: number;
  width: number;
  shuffleProgress: SharedValue<number>;
}

function FanCard({
  offset,
  width,
  shuffleProgress,
}: FanCardProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const top = offset === 0 ? 0 : SIDE_CARD_DROP * width;
  const fanStyle = useAnimatedStyle(() => {
    const progress = isMotionReduced ? 0 : shuffleProgress.get();
    const openFraction = interpolate(progress, KEYFRAMES, OPEN_FRACTIONS);
    const splitDistance = interpolate(progress, KEYFRAMES, SPLIT_DISTANCES);
    return {
      transform: [
        { translateX: Math.sign(offset) * splitDistance * width },
        { translateY: PIVOT_DISTANCE * width },
        { rotate: `${offset * STEP_DEGREES * openFraction}deg` },
        { translateY: -PIVOT_DISTANCE * width },
      ],
    };
  });
  return (
    <Animated.View
      style={[styles.card, getCardShape(width), { top }, fanStyle]}
    >
      <CardBack width={width} />
    </Animated.View>
  );
}

/** The deck, fanned face down. Reduce Motion replaces the shuffle with a fade. */
export function DeckFan({
  isShuffling,
}: {
  isShuffling: boolean;
}): ReactElement {
  const { width, height } = useWindowDimensions();
  const cardWidth = Math.min(
    width / FAN_WIDTH,
    (height * MAX_WINDOW_HEIGHT_FRACTION) / FAN_HEIGHT,
  );
  const isMotionReduced = useReducedMotion();
  const shuffleProgress = useSharedValue(0);
  useEffect(() => {
    if (isShuffling) {
      shuffleProgress.set(
        withTiming(1, {
          duration: SHUFFLE_DURATION_MS,
          easing: Easing.linear,
          reduceMotion: ReduceMotion.Never,
        }),
      );
    }
  }, [isShuffling, shuffleProgress]);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: isMotionReduced ? 1 - shuffleProgress.get() : 1,
  }));

  return (
    <Animated.View
      aria-hidden
      style={[styles.fan, { height: cardWidth * FAN_HEIGHT }, fadeStyle]}
    >
      {CARD_OFFSETS.map(offset => (
        <FanCard
          key={offset}
          offset={offset}
          width={cardWidth}
          shuffleProgress={shuffleProgress}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fan: { alignItems: 'center', marginTop: spacing.sm },
  card: { position: 'absolute', boxShadow: shadows.raised },
});
