import {
  classifyRanking,
  type PhaseRating,
} from '../../domain/insights/insights';
import { roundMean, type RatingTotal } from '../../domain/insights/rating';
import { t } from '../../i18n';

/** What a mean was taken over. */
type SampleKind = 'reviews' | 'spells';

export function formatMean(total: RatingTotal): string {
  return roundMean(total).toFixed(1);
}

export function formatCount(count: number): string {
  return t('insights.count', { count });
}

/** For example "4.4 of 5, from 9 reviews". */
export function formatRating(
  total: RatingTotal,
  sampleKind: SampleKind,
): string {
  return t('insights.rating', {
    mean: formatMean(total),
    sample: t(`insights.${sampleKind}`, { count: total.count }),
  });
}

/** For example "Full Moon: 4.4 of 5, from 9 reviews". */
export function formatPhaseRating(
  rating: PhaseRating,
  sampleKind: SampleKind,
): string {
  return t('insights.namedValue', {
    name: t(`moon.phase.${rating.phase}`),
    value: formatRating(rating, sampleKind),
  });
}

export function summarizeRanking(
  chart: 'bestPhases' | 'mood',
  ranking: PhaseRating[],
): string {
  return ranking.length === 0
    ? t(`insights.${chart}.empty`)
    : t(`insights.${chart}.${classifyRanking(ranking)}`, {
        moon: t(`insights.moonName.${ranking[0].phase}`),
      });
}
