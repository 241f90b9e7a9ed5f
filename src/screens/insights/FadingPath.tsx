import { useId, type ReactElement } from 'react';
import { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { colors, type ColorName } from '../../theme';

interface FadingPathProps {
  path: string;
  color: ColorName;
  topOpacity: number;
  bottomOpacity: number;
}

/** An SVG shape whose fill fades from top to bottom. */
export function FadingPath({
  path,
  color,
  topOpacity,
  bottomOpacity,
}: FadingPathProps): ReactElement {
  const gradientId = useId();
  const stopColor = colors[color];
  return (
    <G>
      <Defs>
        <LinearGradient id={gradientId} x1="0%" y1="0%" x2="0%" y2="100%">
          <Stop offset={0} stopColor={stopColor} stopOpacity={topOpacity} />
          <Stop offset={1} stopColor={stopColor} stopOpacity={bottomOpacity} />
        </LinearGradient>
      </Defs>
      <Path d={path} fill={`url(#${gradientId})`} />
    </G>
  );
}
