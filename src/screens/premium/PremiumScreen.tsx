import type { ReactElement } from 'react';
import { Button, Screen } from '../../components';
import { useAppStore } from '../../hooks/useAppRuntime';
import { usePremiumAccess } from '../../hooks/usePremiumAccess';
import { t } from '../../i18n';
import type { StackScreenProps } from '../../navigation/routes';
import { OfferActions } from './OfferActions';
import { PremiumSummary, type PremiumStage } from './PremiumSummary';
import { useBillingRequest } from './useBillingRequest';

export function PremiumScreen({
  navigation,
}: StackScreenProps<'Premium'>): ReactElement {
  const hasAccess = usePremiumAccess();
  const billingStatus = useAppStore('premium', state => state.billingStatus);
  const { lastResult, startRequest } = useBillingRequest();

  function getStage(): PremiumStage {
    if (!hasAccess) {
      return 'offer';
    }
    if (billingStatus === 'unavailable') {
      return 'included';
    }
    return lastResult === 'restored' ? 'restored' : 'owned';
  }

  return (
    <Screen
      title={t('premium.title')}
      onBack={navigation.goBack}
      footer={
        hasAccess ? (
          <Button label={t('premium.continue')} onPress={navigation.goBack} />
        ) : (
          <OfferActions lastResult={lastResult} onRequest={startRequest} />
        )
      }
    >
      <PremiumSummary stage={getStage()} />
    </Screen>
  );
}
