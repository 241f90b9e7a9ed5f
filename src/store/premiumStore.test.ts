import { failStatements, openTestJournal } from '../../test/support/journal';
import { readSettings } from '../database/settingsRepository';
import { updateSettings } from '../operations/updateSettings';
import { createPremiumStore } from './premiumStore';

/** `billingFields` override the fake's, whose status here starts as `notOwned`. */
async function openStore({ isPremiumStored = false, ...billingFields } = {}) {
  const context = await openTestJournal();
  const { billing } = context.services;
  await updateSettings(context, { premium: isPremiumStored });
  Object.assign(billing, { status: 'notOwned', ...billingFields });
  const store = createPremiumStore(context);
  const { refreshStatus, submitRequest } = store.getState();
  await refreshStatus();
  return {
    context,
    billing,
    store,
    refreshStatus,
    submitRequest,
    readPremium: async () => (await readSettings(context.database)).premium,
  };
}

describe('refreshStatus', () => {
  it.each([
    ['owned', false, true],
    ['notOwned', true, false],
    ['unavailable', false, false],
  ])(
    'with status %s, takes the premium setting from %s to %s',
    async (status, isPremiumStored, expected) => {
      const { readPremium } = await openStore({ status, isPremiumStored });
      expect(await readPremium()).toBe(expected);
    },
  );

  it('keeps the premium setting when getStatus fails', async () => {
    const { readPremium } = await openStore({
      isPremiumStored: true,
      shouldFailStatus: true,
    });
    expect(await readPremium()).toBe(true);
  });

  it('keeps the last status when getStatus fails', async () => {
    const { billing, store, refreshStatus } = await openStore({
      status: 'owned',
    });
    billing.shouldFailStatus = true;
    await refreshStatus();
    expect(store.getState().billingStatus).toBe('owned');
  });

  it('does not undo a purchase with an earlier, slower status', async () => {
    const { billing, refreshStatus, submitRequest, readPremium } =
      await openStore();
    billing.getStatus = () =>
      new Promise(resolve => setImmediate(resolve, 'notOwned'));
    await Promise.all([refreshStatus(), submitRequest('purchase')]);
    expect(await readPremium()).toBe(true);
  });
});

describe('submitRequest', () => {
  it.each([
    ['purchase', { nextResult: 'success' }, 'purchased', true],
    ['purchase', { nextResult: 'cancel' }, 'cancelled', false],
    ['purchase', { nextResult: 'failure' }, 'purchaseFailed', false],
    ['restore', { hasEarlierPurchase: true }, 'restored', true],
    ['restore', { hasEarlierPurchase: false }, 'nothingToRestore', false],
    ['restore', { nextResult: 'cancel' }, 'cancelled', false],
    ['restore', { nextResult: 'failure' }, 'restoreFailed', false],
  ])(
    '%s with %j resolves %s and leaves premium %s',
    async (request, billingFields, expectedResult, expectedPremium) => {
      const { submitRequest, readPremium } = await openStore(billingFields);
      expect(await submitRequest(request)).toBe(expectedResult);
      expect(await readPremium()).toBe(expectedPremium);
    },
  );

  it('grants a purchase whose setting cannot be written', async () => {
    const { context, store, submitRequest } = await openStore();
    failStatements(context.services, /^COMMIT/);
    expect(await submitRequest('purchase')).toBe('purchased');
    expect(store.getState().billingStatus).toBe('owned');
  });

  it('reports the store dialog as system UI, which does not lock the journal', async () => {
    const { context, submitRequest } = await openStore();
    const events = [];
    context.events.systemUiChanged.subscribe(event => events.push(event));
    await submitRequest('purchase');
    expect(events).toEqual(['opened', 'closed']);
  });

  it('records a failure in diagnostics', async () => {
    const { context, submitRequest } = await openStore({
      nextResult: 'failure',
    });
    await submitRequest('purchase');
    expect(context.services.diagnostics.events).toEqual([
      { name: 'operationFailed', operation: 'billing' },
    ]);
  });
});
