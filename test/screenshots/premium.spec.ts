import { expect, test } from '../support/preview';

async function openPremium(preview) {
  await preview.pressButton('Settings');
  await preview.pressButton(/^Premium/);
}

test('captures each billing result', async ({ preview }) => {
  const { panel } = preview;
  await openPremium(preview);
  await preview.captureScreenshot('premium-included');
  await panel.getByLabel('Billing status').selectOption('owned');
  await preview.captureScreenshot('premium-owned');
  await panel.getByLabel('Billing status').selectOption('notOwned');
  await preview.captureScreenshot('premium-offer');
  await preview.pressButton('Restore purchase');
  await preview.captureScreenshot('premium-nothing-to-restore');

  await panel.getByLabel('Billing result').selectOption('failure');
  await panel.getByLabel('Slow store').check();
  await preview.pressButton('Unlock Premium');
  await preview.captureScreenshot('premium-purchasing');
  await expect(preview.getVisibleText(/didn’t go through/)).toBeVisible();
  await preview.captureScreenshot('premium-failed');

  await panel.getByLabel('Billing result').selectOption('success');
  await panel.getByLabel('Slow store').uncheck();
  await panel.getByLabel('Earlier purchase on the account').check();
  await preview.pressButton('Restore purchase');
  await expect(preview.getVisibleText('Purchase restored')).toBeVisible();
  await preview.captureScreenshot('premium-restored');
});

test('captures an unreachable store', async ({ preview }) => {
  await preview.panel.getByLabel('Fail getStatus').check();
  await preview.pressPanelButton(/restart/i);
  await openPremium(preview);
  await expect(preview.getVisibleText(/can’t be reached/)).toBeVisible();
  await preview.captureScreenshot('premium-status-error');
  await preview.panel.getByLabel('Slow store').check();
  await preview.pressButton('Try again');
  await preview.captureScreenshot('premium-loading');
});
