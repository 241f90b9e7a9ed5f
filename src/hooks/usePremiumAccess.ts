import { hasPremiumAccess } from '../domain/premium';
import { useAppStore } from './useAppRuntime';

export function usePremiumAccess(): boolean {
  const billingStatus = useAppStore('premium', state => state.billingStatus);
  const isPremiumStored = useAppStore('settings', settings => settings.premium);
  return hasPremiumAccess(billingStatus, isPremiumStored);
}
