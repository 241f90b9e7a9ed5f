import type { ReactElement } from 'react';
import { MoonDisc } from '../../components';
import {
  classifyRanking,
  type PhaseRating,
} from '../../domain/insights/insights';
import { compareTotals, computeMean } from '../../domain/insights/rating';
import {
  getPhaseElongation,
  type MoonPhase,
} from '../../domain/moon/moonPosition';
import { MAX_OUTCOME } from '../../domain/review';
import { t } from '../../i18n';
import { BarRow } from './BarRow';
import { ChartCard } from './ChartCard';
import {
  formatCount,
  formatMean,
  formatPhaseRating,
  summarizeRanking,
} from './insightsText';

interface BestPhasesCardProps {
  ranking: PhaseRating[];
  onSelect(phase: MoonPhase): void;
}

export function BestPhasesCard({
  ranking,
  onSelect,
}: BestPhasesCardProps): ReactElement {
  const hasRatings = ranking.length > 0;
  const hasLeader = hasRatings && classifyRanking(ranking) !== 'tied';
  return (
    <ChartCard
      isHighlighted={hasRatings}
      title={t('insights.bestPhases.title')}
      summary={summarizeRanking('bestPhases', ranking)}
      note={t('insights.bestPhases.note')}
      leading={
        hasLeader && (
          <MoonDisc
            elongation={getPhaseElongation(ranking[0].phase)}
            size={54}
          />
        )
      }
    >
      {hasRatings &&
        ranking.map(rating => (
          <BarRow
            key={rating.phase}
            label={t(`moon.phase.${rating.phase}`)}
            value={computeMean(rating)}
            maxValue={MAX_OUTCOME}
            valueText={formatMean(rating)}
            sampleText={formatCount(rating.count)}
            description={formatPhaseRating(rating, 'reviews')}
            leading={
              <MoonDisc
                elongation={getPhaseElongation(rating.phase)}
                size={22}
              />
            }
            isEmphasized={compareTotals(ranking[0], rating) === 0}
            onPress={() => onSelect(rating.phase)}
          />
        ))}
    </ChartCard>
  );
}
