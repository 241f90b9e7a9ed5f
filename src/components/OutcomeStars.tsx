import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { MAX_OUTCOME } from '../domain/review';
import { t } from '../i18n';
import { colors } from '../theme';
import { createStarPath } from './svgPaths';

export function OutcomeStars({
  outcome,
  starSize = 15,
}: {
  outcome: number;
  starSize?: number;
}): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={t('review.outcomeValue', { outcome })}
    >
      <Svg width={starSize * MAX_OUTCOME} height={starSize}>
        {Array.from({ length: MAX_OUTCOME }, (_, index) => (
          <Path
            key={index}
            d={createStarPath(
              (index + 0.5) * starSize,
              starSize / 2,
              starSize * 0.45,
            )}
            fill={colors.accent}
            fillOpacity={index < outcome ? 1 : 0.22}
          />
        ))}
      </Svg>
    </View>
  );
}
