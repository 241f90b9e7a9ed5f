import { memo, type ReactElement } from 'react';
import { Image, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors } from '../theme';
import { TAROT_IMAGES } from './tarotImages';

/** Height divided by width. */
export const CARD_HEIGHT_RATIO = 527 / 300;
/** The illustrations are 300 pixels wide, and blur above this many points. */
export const MAX_CARD_WIDTH = 170;

export function getCardShape(width: number): ViewStyle {
  return {
    width,
    height: width * CARD_HEIGHT_RATIO,
    borderRadius: width * 0.07,
  };
}

interface TarotCardFaceProps {
  cardId: number;
  isReversed?: boolean;
  width: number;
}

/** Decorative. The view around it carries the card's name. */
export const TarotCardFace = memo(function TarotCardFace({
  cardId,
  isReversed = false,
  width,
}: TarotCardFaceProps): ReactElement {
  return (
    <View aria-hidden style={[styles.frame, getCardShape(width)]}>
      <Image
        source={TAROT_IMAGES[cardId]}
        resizeMode="stretch"
        fadeDuration={0}
        accessibilityIgnoresInvertColors
        style={[styles.image, isReversed && styles.reversed]}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.cardBottom,
    overflow: 'hidden',
  },
  image: { width: '100%', height: '100%' },
  reversed: { transform: [{ rotate: '180deg' }] },
});
