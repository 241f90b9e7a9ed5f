import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import {
  createStarPath,
  EmblemShapes,
  GradientFill,
} from '../../../components';
import { getCardShape } from '../../../components/TarotCardFace';
import { colors } from '../../../theme';

const STARS_PATH = [-192, 192]
  .flatMap(y => [
    createStarPath(-44, y, 7),
    createStarPath(0, y, 18),
    createStarPath(44, y, 7),
  ])
  .join('');

export const CardBack = memo(function CardBack({
  width,
}: {
  width: number;
}): ReactElement {
  return (
    <View aria-hidden style={[styles.card, getCardShape(width)]}>
      <GradientFill gradient="card" />
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="-150 -265 300 530">
          <Rect
            x={-134}
            y={-249}
            width={268}
            height={498}
            rx={12}
            fill="none"
            stroke={colors.accent}
            strokeOpacity={0.55}
            strokeWidth={2.5}
          />
          <Path d={STARS_PATH} fill={colors.accent} />
          <G transform="scale(1.06)">
            <EmblemShapes />
          </G>
        </Svg>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.cardBottom,
    overflow: 'hidden',
  },
});
