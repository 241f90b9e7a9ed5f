import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, ListRow, RowGroup, ScrollBody } from '../../components';
import { FREE_HISTORY_DAYS } from '../../domain/premium';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { CardArch } from './CardArch';

export type PremiumStage = 'offer' | 'owned' | 'restored' | 'included';

export function PremiumSummary({
  stage,
}: {
  stage: PremiumStage;
}): ReactElement {
  const checkMark = stage !== 'offer' && <Icon name="check-circle" size={20} />;
  return (
    <ScrollBody style={styles.body}>
      <CardArch />
      <View style={styles.heading}>
        <AppText variant="display" align="center" role="heading">
          {t(`premium.${stage}.heading`)}
        </AppText>
        <AppText
          variant="quote"
          color="accent"
          align="center"
          style={styles.message}
        >
          {t(`premium.${stage}.message`)}
        </AppText>
      </View>
      <RowGroup>
        <ListRow
          icon="cards-outline"
          title={t('premium.spreads.title')}
          caption={t('premium.spreads.caption')}
          trailing={checkMark}
        />
        <ListRow
          icon="chart-timeline-variant-shimmer"
          title={t('premium.history.title')}
          caption={t('premium.history.caption', {
            dayCount: FREE_HISTORY_DAYS,
          })}
          trailing={checkMark}
        />
      </RowGroup>
      {stage === 'offer' && (
        <AppText variant="caption" color="textSecondary" align="center">
          {t('premium.alwaysFree')}
        </AppText>
      )}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  body: { justifyContent: 'center' },
  heading: { alignItems: 'center', gap: spacing.xs },
  message: { maxWidth: 280 },
});
