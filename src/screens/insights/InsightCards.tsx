import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components';
import type { BrowseFilters } from '../../domain/browseCriteria';
import {
  MIN_REVIEW_COUNT,
  type HistoryCounts,
  type Insights,
} from '../../domain/insights/insights';
import { FREE_HISTORY_DAYS } from '../../domain/premium';
import { t } from '../../i18n';
import type { TabScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { BestPhasesCard } from './BestPhasesCard';
import { IngredientsCard } from './IngredientsCard';
import { MoodCard } from './MoodCard';
import { ReviewProgressCard } from './ReviewProgressCard';
import { TimelineCard } from './TimelineCard';

function describeOlderHistory({ reviewCount }: HistoryCounts): string {
  const dayCount = FREE_HISTORY_DAYS;
  return reviewCount > 0
    ? t('insights.olderHistory.reviews', { count: reviewCount, dayCount })
    : t('insights.olderHistory.spells', { dayCount });
}

/** Memoized, because the screen renders again each minute. */
export const InsightCards = memo(function InsightCards({
  insights,
}: {
  insights: Insights;
}): ReactElement {
  const navigation = useNavigation<TabScreenProps<'Insights'>['navigation']>();
  const { startDate, included, older } = insights;

  function browseSpells(filters: Partial<BrowseFilters>): void {
    navigation.navigate('Browse', {
      preset: {
        kind: 'filtered',
        filters: { types: ['spell'], startDate, ...filters },
      },
    });
  }

  return (
    <View style={styles.cards}>
      {older.spellCount > 0 && (
        <Banner
          icon="history"
          message={describeOlderHistory(older)}
          action={{
            label: t('insights.olderHistory.unlock'),
            onPress: () => navigation.navigate('Premium'),
          }}
        />
      )}
      {included.reviewCount < MIN_REVIEW_COUNT ? (
        <ReviewProgressCard
          insights={insights}
          onRecordSpell={() => navigation.navigate('Editor', { type: 'spell' })}
        />
      ) : (
        <>
          <BestPhasesCard
            ranking={insights.outcomesByPhase}
            onSelect={phase => browseSpells({ phases: [phase] })}
          />
          <TimelineCard timeline={insights.timeline} />
          <MoodCard ranking={insights.moodsByPhase} />
          <IngredientsCard
            ingredients={insights.ingredients}
            totalSpellCount={included.spellCount}
            onSelect={ingredient => browseSpells({ ingredients: [ingredient] })}
          />
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
});
