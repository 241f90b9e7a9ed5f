import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { TarotCardFace } from '../../../components/TarotCardFace';
import type { DrawnCard } from '../../../domain/entry/tarot';
import { durations } from '../../../theme';
import { CardBack } from './CardBack';

interface FlipCardProps {
  card: DrawnCard;
  width: number;
  isFaceUp: boolean;
}

/** Turns over when `isFaceUp` changes. Reduce Motion gives a fade. */
export function FlipCard({
  card,
  width,
  isFaceUp,
}: FlipCardProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(isFaceUp ? 1 : 0);
  useEffect(() => {
    progress.set(
      withTiming(isFaceUp ? 1 : 0, {
        duration: durations.slow,
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [progress, isFaceUp]);

  // The card turns to edge-on, loses its back, and continues from the opposite edge so that its face is not mirrored.
  const turnStyle = useAnimatedStyle(() => {
    const degrees = 180 * progress.get() - (progress.get() < 0.5 ? 0 : 180);
    return {
      transform: [
        { perspective: 800 },
        { rotateY: `${isMotionReduced ? 0 : degrees}deg` },
      ],
    };
  });
  const backStyle = useAnimatedStyle(() => ({
    opacity:
      1 - (isMotionReduced ? progress.get() : Math.round(progress.get())),
  }));

  // Without a native parent of its own, a layer that rotates in depth cuts through its siblings on iOS.
  return (
    <View collapsable={false}>
      <Animated.View style={turnStyle}>
        <TarotCardFace
          cardId={card.cardId}
          isReversed={card.reversed}
          width={width}
        />
        <Animated.View style={[StyleSheet.absoluteFill, backStyle]}>
          <CardBack width={width} />
        </Animated.View>
      </Animated.View>
    </View>
  );
}
