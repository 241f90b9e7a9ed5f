import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Card, MoonDisc } from '../../components';
import {
  MIN_REVIEW_COUNT,
  type Insights,
} from '../../domain/insights/insights';
import { getPhaseElongation } from '../../domain/moon/moonPosition';
import { FREE_HISTORY_DAYS } from '../../domain/premium';
import { t } from '../../i18n';
import { spacing } from '../../theme';

interface ReviewProgressCardProps {
  insights: Insights;
  onRecordSpell(): void;
}

/** Replaces the charts below MIN_REVIEW_COUNT. Each review lights one moon. */
export function ReviewProgressCard({
  insights: { included, older },
  onRecordSpell,
}: ReviewProgressCardProps): ReactElement {
  const { reviewCount } = included;
  const scope = older.reviewCount > 0 ? 'recent' : 'all';
  const textValues = {
    reviewCount,
    minCount: MIN_REVIEW_COUNT,
    dayCount: FREE_HISTORY_DAYS,
  };
  const progressText = t(`insights.progress.${scope}.value`, textValues);
  return (
    <Card style={styles.card}>
      <View
        accessible
        role="progressbar"
        aria-label={progressText}
        aria-valuemin={0}
        aria-valuemax={MIN_REVIEW_COUNT}
        aria-valuenow={reviewCount}
        style={styles.progress}
      >
        <View style={styles.moons}>
          {Array.from({ length: MIN_REVIEW_COUNT }, (_, index) => (
            <MoonDisc
              key={index}
              elongation={getPhaseElongation(
                index < reviewCount ? 'full' : 'new',
              )}
              size={60}
            />
          ))}
        </View>
        <AppText variant="label" color="accent" align="center">
          {progressText}
        </AppText>
      </View>
      <AppText variant="title" align="center" role="heading">
        {t(`insights.progress.${scope}.message`, textValues)}
      </AppText>
      <AppText variant="italic" color="textSecondary" align="center">
        {t('insights.progress.explanation')}
      </AppText>
      <Button
        variant="secondary"
        label={t('insights.progress.recordSpell')}
        onPress={onRecordSpell}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.lg,
    paddingVertical: spacing.xl,
    paddingHorizontal: spacing.gutter,
  },
  progress: { gap: spacing.md, paddingTop: spacing.sm },
  moons: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.gutter,
  },
});
