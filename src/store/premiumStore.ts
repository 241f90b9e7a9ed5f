import { createStore, type StoreApi } from 'zustand/vanilla';
import type { BillingStatus } from '../domain/premium';
import {
  recordFailure,
  type OperationContext,
} from '../operations/OperationContext';

export interface PremiumState {
  billingStatus: BillingStatus | null;
}

export function createPremiumStore(
  context: OperationContext,
): StoreApi<PremiumState> {
  const store = createStore<PremiumState>(() => ({ billingStatus: null }));
  context.services.billing.getStatus().then(
    billingStatus => store.setState({ billingStatus }),
    () => recordFailure(context, 'billing'),
  );
  return store;
}
