import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import {
  AppText,
  createStarPath,
  getPolarPoint,
  Icon,
  type IconName,
} from '../../components';
import { colors, spacing } from '../../theme';

const STARS_PATH = Array.from({ length: 16 }, (_, index) => {
  const { x, y } = getPolarPoint(81, index * 22.5);
  return createStarPath(x, y, index % 2 === 0 ? 9 : 4);
}).join('');

/** Returns the side of the illustration above a step, which shrinks on a short screen. */
export function useIllustrationSize(): number {
  return useWindowDimensions().height < 700 ? 84 : 136;
}

interface StatusHeadingProps {
  icon: IconName;
  color?: 'accent' | 'danger';
  title: string;
  subtitle?: string;
  message: string;
}

/** An icon in a ring of stars above a title and a message, centred in the free space. */
export function StatusHeading({
  icon,
  color = 'accent',
  title,
  subtitle,
  message,
}: StatusHeadingProps): ReactElement {
  const size = useIllustrationSize();
  const ringProps = { fill: 'none', stroke: colors[color] };
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.illustration}>
        <Svg width={size} height={size} viewBox="-100 -100 200 200">
          <Circle r={98} {...ringProps} strokeOpacity={0.45} />
          <Path d={STARS_PATH} fill={colors[color]} fillOpacity={0.85} />
          <Circle
            r={64}
            {...ringProps}
            strokeWidth={2}
            fill={colors.cardBottom}
          />
        </Svg>
        <View style={styles.icon}>
          <Icon name={icon} size={Math.round(size / 3)} color={color} />
        </View>
      </View>
      <AppText variant="display" align="center" role="heading">
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="lead" color="accent" align="center">
          {subtitle}
        </AppText>
      ) : null}
      <AppText
        variant="italic"
        color="textSecondary"
        align="center"
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  illustration: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
  },
  icon: { position: 'absolute' },
  message: { paddingHorizontal: spacing.md },
});
