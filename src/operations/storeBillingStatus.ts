import { readSettings } from '../database/settingsRepository';
import type { BillingStatus } from '../domain/premium';
import type { OperationContext } from './OperationContext';
import { updateSettings } from './updateSettings';

/** Makes the `premium` setting follow `billingStatus`. `unavailable` says nothing about ownership, so it changes nothing. */
export async function storeBillingStatus(
  context: OperationContext,
  billingStatus: BillingStatus,
): Promise<void> {
  if (billingStatus === 'unavailable') {
    return;
  }
  const premium = billingStatus === 'owned';
  const settings = await readSettings(context.database);
  if (settings.premium !== premium) {
    await updateSettings(context, { premium });
  }
}
