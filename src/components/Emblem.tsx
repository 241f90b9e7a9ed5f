import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { colors } from '../theme';
import { createRadialLinePath, createStarPath } from './svgPaths';

const RAYS_PATH = Array.from({ length: 48 }, (_, index) =>
  createRadialLinePath(86, index % 2 === 0 ? 99 : 92, index * 7.5),
).join('');
const CRESCENT_PATH = 'M8 -47.3A48 48 0 1 0 45.5 15.4A38.5 38.5 0 1 1 8 -47.3Z';

/** The emblem as SVG elements, centred on the origin with a radius of 100. */
export function EmblemShapes(): ReactElement {
  return (
    <G>
      <Path
        d={RAYS_PATH}
        stroke={colors.accent}
        strokeOpacity={0.7}
        strokeWidth={1}
      />
      <Circle r={77} fill="none" stroke={colors.accent} strokeWidth={1.8} />
      <Path d={CRESCENT_PATH} fill={colors.accent} />
      <Path d={createStarPath(25, -14, 13)} fill={colors.accent} />
    </G>
  );
}

export function Emblem({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-100 -100 200 200">
        <EmblemShapes />
      </Svg>
    </View>
  );
}
