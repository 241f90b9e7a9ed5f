import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { colors } from '../theme';
import { EMBLEM_RADIUS, EMBLEM_SHAPES } from './emblemGeometry';

const VIEW_BOX = `${-EMBLEM_RADIUS} ${-EMBLEM_RADIUS} ${2 * EMBLEM_RADIUS} ${2 * EMBLEM_RADIUS}`;

/** The emblem as SVG elements, centred on the origin with a radius of 100. */
export function EmblemShapes(): ReactElement {
  return (
    <G>
      {Object.entries(EMBLEM_SHAPES).map(([name, { path, ...strokeProps }]) =>
        strokeProps.strokeWidth ? (
          <Path
            key={name}
            d={path}
            fill="none"
            stroke={colors.accent}
            {...strokeProps}
          />
        ) : (
          <Path key={name} d={path} fill={colors.accent} />
        ),
      )}
    </G>
  );
}

export function Emblem({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <EmblemShapes />
      </Svg>
    </View>
  );
}
