import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { showToast } from '../../components';
import { useAppStore, useServices } from '../../hooks/useAppRuntime';
import { t } from '../../i18n';
import type { BillingRequest, BillingResult } from '../../store/premiumStore';
import { useStackNavigation } from '../shared/useStackNavigation';

export type ReportedResult = Exclude<BillingResult, 'cancelled'>;

export function getResultTone(result: ReportedResult): 'info' | 'error' {
  return result === 'purchaseFailed' || result === 'restoreFailed'
    ? 'error'
    : 'info';
}

interface BillingRequestControls {
  /** Null before a request, during one, and after a cancelled one. */
  lastResult: ReportedResult | null;
  startRequest(request: BillingRequest): Promise<void>;
}

/** Runs a purchase or a restore and reports its result. A purchase returns to the previous screen. */
export function useBillingRequest(): BillingRequestControls {
  const navigation = useStackNavigation();
  const { haptics } = useServices();
  const submitRequest = useAppStore('premium', state => state.submitRequest);
  const [lastResult, setLastResult] = useState<ReportedResult | null>(null);

  async function startRequest(request: BillingRequest): Promise<void> {
    setLastResult(null);
    const result = await submitRequest(request);
    if (result === 'cancelled') {
      return;
    }
    const message = t(`premium.result.${result}`);
    if (!navigation.isFocused()) {
      // The screen was closed or covered while the request was pending.
      showToast(message, getResultTone(result));
    } else if (result === 'purchased') {
      haptics.trigger('success');
      showToast(message);
      navigation.goBack();
    } else {
      AccessibilityInfo.announceForAccessibility(message);
      setLastResult(result);
    }
  }

  return { lastResult, startRequest };
}
