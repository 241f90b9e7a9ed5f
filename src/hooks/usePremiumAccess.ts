import { useEffect } from 'react';
import { hasPremiumAccess } from '../domain/premium';
import { useAppStore } from './useAppRuntime';
import { useLifecycleChange } from './useLifecycleChange';

/** Also refreshes the billing status on mount and on foreground, because a purchase can be made or refunded outside the app. */
export function usePremiumAccess(): boolean {
  const billingStatus = useAppStore('premium', state => state.billingStatus);
  const refreshStatus = useAppStore('premium', state => state.refreshStatus);
  const isPremiumStored = useAppStore('settings', settings => settings.premium);

  useEffect(() => {
    refreshStatus();
  }, [refreshStatus]);
  useLifecycleChange(state => state === 'active' && refreshStatus());

  return hasPremiumAccess(billingStatus, isPremiumStored);
}
