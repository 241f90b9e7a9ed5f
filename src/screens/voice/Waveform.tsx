import { useId, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { colors } from '../../theme';

const BAR_WIDTH = 3;
const BAR_PITCH = 6.5;
const HEIGHT = 92;
const MIN_BAR_LENGTH = 1;

function createBarPath(level: number, index: number): string {
  const length = Math.max(MIN_BAR_LENGTH, level * (HEIGHT - BAR_WIDTH));
  return `M${(index + 0.5) * BAR_PITCH} ${(HEIGHT - length) / 2}v${length}`;
}

interface WaveformProps {
  /** One value from 0 to 1 for each bar. */
  levels: number[];
  style?: StyleProp<ViewStyle>;
}

/** Decorative bars that fade toward the left. The height follows the width. */
export function Waveform({ levels, style }: WaveformProps): ReactElement {
  const gradientId = useId();
  const width = levels.length * BAR_PITCH;
  return (
    <View aria-hidden style={[{ aspectRatio: width / HEIGHT }, style]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${HEIGHT}`}>
        <Defs>
          <LinearGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            x1={0}
            y1={0}
            x2={width}
            y2={0}
          >
            <Stop offset={0} stopColor={colors.accent} stopOpacity={0.22} />
            <Stop offset={1} stopColor={colors.accent} />
          </LinearGradient>
        </Defs>
        <Path
          d={levels.map(createBarPath).join('')}
          stroke={`url(#${gradientId})`}
          strokeWidth={BAR_WIDTH}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
