import { useCallback, type ReactElement } from 'react';
import { QueryView, Screen, ScrollBody, Skeleton } from '../../components';
import type { Database } from '../../database/Database';
import { loadInsights } from '../../database/insightsRepository';
import {
  getFreeHistoryStart,
  MIN_REVIEW_COUNT,
  type Insights,
} from '../../domain/insights/insights';
import { useNow } from '../../hooks/useNow';
import { usePremiumAccess } from '../../hooks/usePremiumAccess';
import { useJournalQuery } from '../../hooks/useQuery';
import { t } from '../../i18n';
import { OnThisDaySection } from '../shared/OnThisDaySection';
import { InsightCards } from './InsightCards';

function formatSubtitle(insights: Insights | undefined): string {
  const count = insights?.included.reviewCount ?? 0;
  return count < MIN_REVIEW_COUNT
    ? t('insights.defaultSubtitle')
    : t('insights.subtitle', { reviews: t('insights.reviews', { count }) });
}

export function InsightsScreen(): ReactElement {
  const now = useNow();
  const hasFullHistory = usePremiumAccess();
  const startDate = hasFullHistory ? null : getFreeHistoryStart(now);
  const query = useJournalQuery(
    useCallback(
      (database: Database) => loadInsights(database, startDate),
      [startDate],
    ),
  );

  return (
    <Screen
      isTab
      title={t('insights.title')}
      subtitle={formatSubtitle(query.data)}
    >
      <ScrollBody>
        <QueryView
          query={query}
          placeholder={<Skeleton cardHeights={[280, 200, 160]} />}
        >
          {insights => (
            <>
              <InsightCards insights={insights} />
              <OnThisDaySection
                now={now}
                emptyText={t('insights.onThisDayEmpty')}
              />
            </>
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
