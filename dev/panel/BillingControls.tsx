import type { ReactElement } from 'react';
import type { BillingStatus } from '../../src/domain/premium';
import { Checkbox, Select, type ControlsProps } from './controls';

const SLOW_RESPONSE_MS = 4000;

export function BillingControls({
  services: { billing, lifecycle },
}: ControlsProps): ReactElement {
  function changeStatus(status: BillingStatus): void {
    billing.status = status;
    // The app reads the status on each `active` event.
    lifecycle.setState(lifecycle.getState());
  }

  return (
    <fieldset>
      <legend>Billing</legend>
      <Select
        label="Billing status"
        value={billing.status}
        options={['unavailable', 'notOwned', 'owned']}
        onChange={changeStatus}
      />
      <Select
        label="Billing result"
        value={billing.nextResult}
        options={['success', 'failure', 'cancel']}
        onChange={result => (billing.nextResult = result)}
      />
      <Checkbox
        label="Earlier purchase on the account"
        value={billing.hasEarlierPurchase}
        onChange={hasPurchase => (billing.hasEarlierPurchase = hasPurchase)}
      />
      <Checkbox
        label="Fail getStatus"
        value={billing.shouldFailStatus}
        onChange={shouldFail => (billing.shouldFailStatus = shouldFail)}
      />
      <Checkbox
        label="Slow store"
        value={billing.responseDelayMs > 0}
        onChange={isSlow =>
          (billing.responseDelayMs = isSlow ? SLOW_RESPONSE_MS : 0)
        }
      />
    </fieldset>
  );
}
