import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import {
  createRadialLinePath,
  createSectorPath,
  getPolarPoint,
  Icon,
  MoonDisc,
} from '../../components';
import { ZODIAC_SIGNS } from '../../data/zodiac';
import {
  SIGN_DEGREES,
  type MoonPosition,
} from '../../domain/moon/moonPosition';
import { colors } from '../../theme';

const SIZE = 232;
const CENTER = SIZE / 2;
const OUTER_RADIUS = 115;
const INNER_RADIUS = 87;
const MARKER_RADIUS = 78;
const MOON_SIZE = 144;
const GLYPH_SIZE = 16;
// On a shorter window the ring shrinks, so that the follow-ups begin on the first screen.
const FULL_SIZE_WINDOW_HEIGHT = 840;

/** Aries starts at nine o'clock and longitude increases anticlockwise. */
function getRingAngle(longitude: number): number {
  return 270 - longitude;
}

const TICKS_PATH = Array.from({ length: 72 }, (_, index) => {
  const longitude = index * 5;
  return createRadialLinePath(
    INNER_RADIUS - 3,
    longitude % SIGN_DEGREES === 0 ? OUTER_RADIUS : INNER_RADIUS,
    getRingAngle(longitude),
  );
}).join('');

export function ZodiacRing({ moon }: { moon: MoonPosition }): ReactElement {
  const scale = Math.min(
    1,
    useWindowDimensions().height / FULL_SIZE_WINDOW_HEIGHT,
  );
  const size = SIZE * scale;
  const signStart = ZODIAC_SIGNS.indexOf(moon.sign) * SIGN_DEGREES;
  const marker = getPolarPoint(
    MARKER_RADIUS,
    getRingAngle(moon.eclipticLongitude),
  );
  return (
    <View aria-hidden style={[styles.ring, { width: size, height: size }]}>
      <MoonDisc elongation={moon.elongation} size={MOON_SIZE * scale} />
      <View style={StyleSheet.absoluteFill}>
        <Svg
          width={size}
          height={size}
          viewBox={`${-CENTER} ${-CENTER} ${SIZE} ${SIZE}`}
        >
          <Circle
            r={OUTER_RADIUS}
            fill="none"
            stroke={colors.accent}
            strokeOpacity={0.6}
          />
          <Circle
            r={INNER_RADIUS}
            fill="none"
            stroke={colors.accent}
            strokeOpacity={0.45}
          />
          <Path
            d={TICKS_PATH}
            stroke={colors.accent}
            strokeOpacity={0.4}
            strokeWidth={0.8}
          />
          <Path
            d={createSectorPath(
              INNER_RADIUS,
              OUTER_RADIUS,
              getRingAngle(signStart + SIGN_DEGREES),
              getRingAngle(signStart),
            )}
            fill={colors.accent}
          />
          <Circle cx={marker.x} cy={marker.y} r={2.8} fill={colors.accent} />
        </Svg>
      </View>
      {ZODIAC_SIGNS.map((sign, index) => {
        const { x, y } = getPolarPoint(
          ((INNER_RADIUS + OUTER_RADIUS) / 2) * scale,
          getRingAngle((index + 0.5) * SIGN_DEGREES),
        );
        return (
          <View
            key={sign}
            style={[
              styles.glyph,
              {
                left: size / 2 + x - GLYPH_SIZE,
                top: size / 2 + y - GLYPH_SIZE,
              },
            ]}
          >
            <Icon
              name={`zodiac-${sign}`}
              size={Math.round(GLYPH_SIZE * scale)}
              color={sign === moon.sign ? 'onAccent' : 'accentBorder'}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  glyph: {
    position: 'absolute',
    width: 2 * GLYPH_SIZE,
    height: 2 * GLYPH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
