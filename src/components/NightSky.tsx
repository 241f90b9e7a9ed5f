import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme';
import { GradientFill } from './GradientFill';

// [left %, top %, opacity]
const STARS = [
  [7, 9, 0.4],
  [12, 6.5, 0.2],
  [16, 6, 0.25],
  [87, 9.5, 0.2],
  [90, 13.5, 0.3],
  [98, 19, 0.4],
  [93, 20, 0.2],
  [89, 23, 0.25],
  [75, 24, 0.35],
  [3, 31, 0.2],
  [86, 33, 0.2],
  [84, 38, 0.3],
  [1, 40, 0.25],
  [96, 47, 0.2],
] as const;

export const NightSky = memo(function NightSky(): ReactElement {
  return (
    <>
      <GradientFill gradient="background" />
      {STARS.map(([left, top, opacity]) => (
        <View
          key={left}
          style={[styles.star, { left: `${left}%`, top: `${top}%`, opacity }]}
        />
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  star: {
    position: 'absolute',
    width: 2,
    height: 2,
    borderRadius: 1,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
});
