import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import magicianImage from '../../assets/tarot/01-the-magician.webp';
import priestessImage from '../../assets/tarot/02-the-high-priestess.webp';
import empressImage from '../../assets/tarot/03-the-empress.webp';
import starImage from '../../assets/tarot/17-the-star.webp';
import moonImage from '../../assets/tarot/18-the-moon.webp';
import sunImage from '../../assets/tarot/19-the-sun.webp';
import worldImage from '../../assets/tarot/21-the-world.webp';
import { Emblem } from '../../components';
import { colors } from '../../theme';

const CARD_IMAGES = [
  magicianImage,
  priestessImage,
  starImage,
  moonImage,
  sunImage,
  worldImage,
  empressImage,
];
const CARD_WIDTH = 42;
const CARD_HEIGHT = 72;
const CARD_STEP_DEGREES = 30;
const ARCH_RADIUS = 104;
const EMBLEM_SIZE = 112;

/** Decorative: seven cards in a half circle around the emblem. */
export function CardArch(): ReactElement {
  return (
    <View aria-hidden style={styles.arch}>
      {CARD_IMAGES.map((image, index) => (
        <Image
          key={index}
          source={image}
          style={[
            styles.card,
            {
              transform: [
                { rotate: `${index * CARD_STEP_DEGREES - 90}deg` },
                { translateY: -ARCH_RADIUS },
              ],
            },
          ]}
        />
      ))}
      <Emblem size={EMBLEM_SIZE} />
    </View>
  );
}

const styles = StyleSheet.create({
  arch: {
    alignItems: 'center',
    paddingTop: ARCH_RADIUS + (CARD_HEIGHT - EMBLEM_SIZE) / 2,
  },
  card: {
    position: 'absolute',
    top: ARCH_RADIUS,
    width: CARD_WIDTH,
    height: CARD_HEIGHT,
    borderWidth: 1,
    borderColor: colors.accent,
    borderRadius: 4,
  },
});
