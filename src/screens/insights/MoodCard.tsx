import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { AppText, MoonDisc } from '../../components';
import { MOOD_RATINGS } from '../../domain/entry/spell';
import type { PhaseRating } from '../../domain/insights/insights';
import { computeMean } from '../../domain/insights/rating';
import {
  getPhaseElongation,
  MOON_PHASES,
} from '../../domain/moon/moonPosition';
import { t } from '../../i18n';
import { colors, radii, spacing } from '../../theme';
import { ChartCard } from './ChartCard';
import { FadingPath } from './FadingPath';
import {
  formatMean,
  formatPhaseRating,
  summarizeRanking,
} from './insightsText';

const BAR_WIDTH = 16;
const BAR_RADIUS = BAR_WIDTH / 2;
const MAX_MOOD = Math.max(...MOOD_RATINGS);
// The lowest mood draws a circle.
const heightScale = scaleLinear()
  .domain([0, MAX_MOOD])
  .rangeRound([0, MAX_MOOD * BAR_WIDTH]);

function createCapsulePath(height: number): string {
  const arc = `a${BAR_RADIUS} ${BAR_RADIUS} 0 0 1`;
  return `M0 ${BAR_RADIUS}${arc} ${BAR_WIDTH} 0V${height - BAR_RADIUS}${arc} ${-BAR_WIDTH} 0Z`;
}

function MoodBar({ rating }: { rating: PhaseRating }): ReactElement {
  const height = heightScale(computeMean(rating));
  return (
    <>
      <AppText variant="fixed">{formatMean(rating)}</AppText>
      <Svg width={BAR_WIDTH} height={height}>
        <FadingPath
          path={createCapsulePath(height)}
          color="chartSecondary"
          topOpacity={1}
          bottomOpacity={0.25}
        />
      </Svg>
    </>
  );
}

export function MoodCard({
  ranking,
}: {
  ranking: PhaseRating[];
}): ReactElement {
  return (
    <ChartCard
      title={t('insights.mood.title')}
      summary={summarizeRanking('mood', ranking)}
      note={t('insights.mood.note')}
    >
      {ranking.length > 0 && (
        <View
          accessible
          role="img"
          aria-label={ranking
            .map(rating => formatPhaseRating(rating, 'spells'))
            .join('. ')}
          style={styles.chart}
        >
          {MOON_PHASES.map(phase => {
            const rating = ranking.find(item => item.phase === phase);
            return (
              <View key={phase} style={styles.column}>
                {rating ? (
                  <MoodBar rating={rating} />
                ) : (
                  <View style={styles.emptyBar} />
                )}
                <MoonDisc elongation={getPhaseElongation(phase)} size={16} />
                <AppText variant="fixedSmall" color="textSecondary">
                  {rating?.count ?? 0}
                </AppText>
              </View>
            );
          })}
        </View>
      )}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  chart: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    marginHorizontal: -spacing.sm,
    paddingTop: spacing.xs,
  },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  emptyBar: {
    width: BAR_WIDTH,
    height: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
});
