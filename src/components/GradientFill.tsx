import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { gradients, type GradientStop } from '../theme';

interface GradientFillProps {
  gradient: keyof typeof gradients;
  direction?: 'vertical' | 'horizontal';
  style?: StyleProp<ViewStyle>;
}

/** Fills its parent. A parent with rounded corners needs `overflow: 'hidden'`. */
export const GradientFill = memo(function GradientFill({
  gradient,
  direction = 'vertical',
  style,
}: GradientFillProps): ReactElement {
  const gradientId = useId();
  const stops: GradientStop[] = gradients[gradient];
  const isVertical = direction === 'vertical';
  return (
    <View style={[styles.fill, style]} aria-hidden>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient
            id={gradientId}
            x1="0%"
            y1="0%"
            x2={isVertical ? '0%' : '100%'}
            y2={isVertical ? '100%' : '0%'}
          >
            {stops.map(({ offset, color, opacity = 1 }) => (
              <Stop
                key={offset}
                offset={offset}
                stopColor={color}
                stopOpacity={opacity}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  fill: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    pointerEvents: 'none',
  },
});
