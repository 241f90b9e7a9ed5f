import type { ReactElement } from 'react';
import { Banner, Button, Skeleton } from '../../components';
import { useAppStore } from '../../hooks/useAppRuntime';
import { t } from '../../i18n';
import type { BillingRequest } from '../../store/premiumStore';
import { sizes } from '../../theme';
import { getResultTone, type ReportedResult } from './useBillingRequest';

interface OfferActionsProps {
  lastResult: ReportedResult | null;
  onRequest(request: BillingRequest): void;
}

export function OfferActions({
  lastResult,
  onRequest,
}: OfferActionsProps): ReactElement {
  const { billingStatus, hasStatusError, pendingRequest, refreshStatus } =
    useAppStore('premium', state => state);

  if (billingStatus === null) {
    return hasStatusError ? (
      <>
        <Banner tone="error" message={t('premium.statusFailed')} />
        <Button label={t('common.tryAgain')} onPress={refreshStatus} />
      </>
    ) : (
      <Skeleton cardHeights={[sizes.button]} />
    );
  }

  const isPurchasing = pendingRequest === 'purchase';
  const isRestoring = pendingRequest === 'restore';
  return (
    <>
      {lastResult && (
        <Banner
          tone={getResultTone(lastResult)}
          message={t(`premium.result.${lastResult}`)}
        />
      )}
      <Button
        label={t(isPurchasing ? 'premium.purchasing' : 'premium.purchase')}
        isBusy={isPurchasing}
        disabled={isRestoring}
        onPress={() => onRequest('purchase')}
      />
      <Button
        variant="text"
        label={t(isRestoring ? 'premium.restoring' : 'premium.restore')}
        isBusy={isRestoring}
        disabled={isPurchasing}
        onPress={() => onRequest('restore')}
      />
    </>
  );
}
