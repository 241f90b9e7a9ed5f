import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Emblem } from '../../components';
import {
  CARD_HEIGHT_RATIO,
  TarotCardFace,
} from '../../components/TarotCardFace';

// The Magician, High Priestess, Star, Moon, Sun, World and Empress.
const CARD_IDS = [1, 2, 17, 18, 19, 21, 3];
const CARD_STEP_DEGREES = 180 / (CARD_IDS.length - 1);
// A smaller arch on a short screen leaves room for the benefits.
const SHORT_WINDOW_HEIGHT = 700;
const ARCH_RADII = { short: 56, regular: 104 };

/** Decorative: seven cards in a half circle around the emblem. */
export function CardArch(): ReactElement {
  const { height } = useWindowDimensions();
  const radius = ARCH_RADII[height < SHORT_WINDOW_HEIGHT ? 'short' : 'regular'];
  const cardWidth = radius * 0.4;
  const emblemSize = radius * 1.08;
  // Each card starts centred on the emblem, then rotates and moves outward.
  const paddingTop = radius + (cardWidth * CARD_HEIGHT_RATIO - emblemSize) / 2;
  return (
    <View aria-hidden style={[styles.arch, { paddingTop }]}>
      {CARD_IDS.map((cardId, index) => (
        <View
          key={cardId}
          style={[
            styles.card,
            {
              top: radius,
              transform: [
                { rotate: `${index * CARD_STEP_DEGREES - 90}deg` },
                { translateY: -radius },
              ],
            },
          ]}
        >
          <TarotCardFace cardId={cardId} width={cardWidth} />
        </View>
      ))}
      <Emblem size={emblemSize} />
    </View>
  );
}

const styles = StyleSheet.create({
  arch: { alignItems: 'center' },
  card: { position: 'absolute' },
});
