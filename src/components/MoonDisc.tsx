import { memo, useContext, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  Image,
  Mask,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';
import moonPhotograph from '../assets/moon/full-moon.webp';
import { colors } from '../theme';
import { HemisphereContext } from './contexts';

const MIN_PHOTOGRAPH_SIZE = 32;

// SVG user units. The canvas is larger than the disc to hold the halo.
const RADIUS = 50;
const CANVAS_SIZE = 150;
const CENTER = CANVAS_SIZE / 2;
const DISC_BOUNDS = {
  x: CENTER - RADIUS,
  y: CENTER - RADIUS,
  width: 2 * RADIUS,
  height: 2 * RADIUS,
};

// Stacked translucent copies of the lit shape soften the terminator without an SVG filter.
const TERMINATOR_OFFSETS_DEGREES = [5, 4, 3, 2, 1, 0, -1, -2, -3, -4, -5];

/** Returns the lit shape: a half circle joined to a half ellipse. `phaseAngle` is 0 at new moon and 180 at full. */
function createLitPath(phaseAngle: number, isWaxing: boolean): string {
  const angle = Math.min(180, Math.max(0, phaseAngle));
  const terminatorRadius = Math.max(
    0.01,
    RADIUS * Math.abs(Math.cos((angle * Math.PI) / 180)),
  );
  const isGibbous = angle > 90;
  return [
    `M${CENTER} ${CENTER - RADIUS}`,
    `A${RADIUS} ${RADIUS} 0 0 ${Number(isWaxing)} ${CENTER} ${CENTER + RADIUS}`,
    `A${terminatorRadius.toFixed(2)} ${RADIUS} 0 0 ${Number(isGibbous === isWaxing)} ${CENTER} ${CENTER - RADIUS}Z`,
  ].join('');
}

interface MoonShapeProps {
  phaseAngle: number;
  isWaxing: boolean;
}

function FlatMoon({ phaseAngle, isWaxing }: MoonShapeProps): ReactElement {
  return (
    <G>
      <Circle
        cx={CENTER}
        cy={CENTER}
        r={RADIUS - 2}
        fill={colors.input}
        stroke={colors.textSecondary}
        strokeOpacity={0.55}
        strokeWidth={4}
      />
      <Path d={createLitPath(phaseAngle, isWaxing)} fill={colors.text} />
    </G>
  );
}

function PhotographicMoon({
  phaseAngle,
  isWaxing,
}: MoonShapeProps): ReactElement {
  const haloId = useId();
  const maskId = useId();
  const haloOpacity = 0.08 + (0.16 * phaseAngle) / 180;
  return (
    <G>
      <Defs>
        <RadialGradient id={haloId}>
          <Stop
            offset={0.62}
            stopColor={colors.text}
            stopOpacity={haloOpacity}
          />
          <Stop
            offset={0.8}
            stopColor={colors.text}
            stopOpacity={haloOpacity / 3}
          />
          <Stop offset={1} stopColor={colors.text} stopOpacity={0} />
        </RadialGradient>
        <Mask
          id={maskId}
          maskUnits="userSpaceOnUse"
          x={0}
          y={0}
          width={CANVAS_SIZE}
          height={CANVAS_SIZE}
        >
          {TERMINATOR_OFFSETS_DEGREES.map((offset, index, offsets) => (
            <Path
              key={offset}
              d={createLitPath(phaseAngle + offset, isWaxing)}
              fill={colors.mask}
              fillOpacity={1 / (offsets.length - index)}
            />
          ))}
        </Mask>
      </Defs>
      <Circle cx={CENTER} cy={CENTER} r={CENTER} fill={`url(#${haloId})`} />
      <Circle cx={CENTER} cy={CENTER} r={RADIUS} fill={colors.input} />
      <Image href={moonPhotograph} {...DISC_BOUNDS} opacity={0.16} />
      <G mask={`url(#${maskId})`}>
        <Image href={moonPhotograph} {...DISC_BOUNDS} />
      </G>
    </G>
  );
}

interface MoonDiscProps {
  /** Degrees, 0–360. */
  elongation: number;
  /** Diameter in points. The halo extends beyond it. */
  size: number;
}

/** Decorative: the text beside it names the phase. */
export const MoonDisc = memo(function MoonDisc({
  elongation,
  size,
}: MoonDiscProps): ReactElement {
  const hemisphere = useContext(HemisphereContext);
  const isWaxing = elongation <= 180;
  const Shape = size < MIN_PHOTOGRAPH_SIZE ? FlatMoon : PhotographicMoon;
  const canvasSize = (size * CANVAS_SIZE) / (2 * RADIUS);
  const canvasOffset = (size - canvasSize) / 2;
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        { width: size, height: size },
        hemisphere === 'southern' && styles.southern,
      ]}
    >
      <View style={[styles.canvas, { top: canvasOffset, left: canvasOffset }]}>
        <Svg
          width={canvasSize}
          height={canvasSize}
          viewBox={`0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}`}
        >
          <Shape
            phaseAngle={isWaxing ? elongation : 360 - elongation}
            isWaxing={isWaxing}
          />
        </Svg>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  disc: { pointerEvents: 'none' },
  canvas: { position: 'absolute' },
  southern: { transform: [{ rotate: '180deg' }] },
});
