import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DrawnCard } from '../domain/entry/tarot';
import { shadows } from '../theme';
import {
  CARD_HEIGHT_RATIO,
  getCardShape,
  TarotCardFace,
} from './TarotCardFace';

const MAX_CARD_COUNT = 3;
const TILT_DEGREES = 12;
// Multiples of the card width.
const CARD_OFFSET = 0.72;
const FAN_WIDTH = 2.8;
const FAN_HEIGHT = CARD_HEIGHT_RATIO * 1.1;

interface TarotThumbnailProps {
  cards: DrawnCard[];
  height: number;
}

/** A decorative fan of the first cards of a reading, about 1.45 times as wide as `height`. */
export function TarotThumbnail({
  cards,
  height,
}: TarotThumbnailProps): ReactElement {
  const visibleCards = cards.slice(0, MAX_CARD_COUNT);
  const cardWidth = height / FAN_HEIGHT;
  return (
    <View
      aria-hidden
      style={[styles.fan, { width: cardWidth * FAN_WIDTH, height }]}
    >
      {visibleCards.map(({ cardId, reversed }, index) => {
        const offset = index - (visibleCards.length - 1) / 2;
        const transform = [
          { translateX: offset * cardWidth * CARD_OFFSET },
          { rotate: `${offset * TILT_DEGREES}deg` },
        ];
        return (
          <View
            key={cardId}
            style={[
              styles.card,
              offset === 0 && styles.centerCard,
              getCardShape(cardWidth),
              { transform },
            ]}
          >
            <TarotCardFace
              cardId={cardId}
              isReversed={reversed}
              width={cardWidth}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { alignItems: 'center', justifyContent: 'center' },
  card: { position: 'absolute', boxShadow: shadows.raised },
  centerCard: { zIndex: 1 },
});
