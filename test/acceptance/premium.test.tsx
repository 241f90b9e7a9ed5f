import { screen } from '@testing-library/react-native';
import { createTestServices } from '../support/journal';
import {
  actAndSettle,
  pressButton,
  renderApp,
  restartApp,
  setLifecycleState,
} from '../support/renderApp';

const RESPONSE_DELAY_MS = 10_000;

async function openPremium() {
  await pressButton('Settings');
  await pressButton(/^Premium/);
}

/** `billingFields` override the fake's, whose status here starts as `notOwned`. */
async function renderPremium(billingFields = {}) {
  const services = createTestServices();
  Object.assign(services.billing, { status: 'notOwned', ...billingFields });
  await renderApp(services);
  await openPremium();
  return services;
}

function getHeading(name) {
  return screen.getByRole('heading', { name });
}

describe('the billing status', () => {
  it('includes everything while billing is unavailable', async () => {
    await renderPremium({ status: 'unavailable' });
    expect(
      screen.getByText(/^Everything is included in this version/),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Unlock Premium')).toBeNull();
  });

  it('keeps an owner’s access when it cannot be read', async () => {
    const services = await renderPremium({ status: 'owned' });
    services.billing.shouldFailStatus = true;
    await restartApp(services);
    await openPremium();
    expect(getHeading('Premium is yours')).toBeOnTheScreen();
  });

  it('can be read again after a failure', async () => {
    const { billing } = await renderPremium({ shouldFailStatus: true });
    billing.shouldFailStatus = false;
    await pressButton('Try again');
    expect(screen.getByText('Unlock Premium')).toBeOnTheScreen();
  });

  it('follows a refund on return to the foreground', async () => {
    const services = await renderPremium({ status: 'owned' });
    await setLifecycleState(services, 'background');
    services.billing.status = 'notOwned';
    await setLifecycleState(services, 'active');
    expect(screen.getByText('Unlock Premium')).toBeOnTheScreen();
  });
});

describe('a purchase', () => {
  it('returns to the previous screen on success', async () => {
    await renderPremium();
    await pressButton('Unlock Premium');
    expect(getHeading('Settings')).toBeOnTheScreen();
    expect(screen.getByText(/^Premium is unlocked/)).toBeOnTheScreen();
  });

  it('keeps the offer and shows a message on failure', async () => {
    await renderPremium({ nextResult: 'failure' });
    await pressButton('Unlock Premium');
    expect(screen.getByRole('alert')).toHaveTextContent(/didn’t go through/);
    expect(screen.getByText('Unlock Premium')).toBeOnTheScreen();
  });

  it('keeps the offer and shows no message on cancel', async () => {
    await renderPremium({ nextResult: 'cancel' });
    await pressButton('Unlock Premium');
    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.getByText('Unlock Premium')).toBeOnTheScreen();
  });

  describe('while pending', () => {
    let purchaseSpy;

    beforeEach(async () => {
      const { billing } = await renderPremium();
      billing.responseDelayMs = RESPONSE_DELAY_MS;
      purchaseSpy = jest.spyOn(billing, 'purchase');
      await pressButton('Unlock Premium');
    });

    function completePurchase() {
      return actAndSettle(() => jest.advanceTimersByTime(RESPONSE_DELAY_MS));
    }

    it('ignores a second press', async () => {
      await pressButton('Purchasing…');
      await completePurchase();
      expect(purchaseSpy).toHaveBeenCalledTimes(1);
    });

    it('closes no other screen when it ends after Back', async () => {
      await pressButton('Back');
      await completePurchase();
      expect(getHeading('Settings')).toBeOnTheScreen();
    });
  });
});

describe('a restore', () => {
  it.each([
    [{ hasEarlierPurchase: true }, 'Purchase restored'],
    [{ hasEarlierPurchase: false }, /^No earlier purchase was found/],
    [{ nextResult: 'failure' }, /couldn’t be restored/],
  ])('with %j shows %s', async (billingFields, expectedText) => {
    await renderPremium(billingFields);
    await pressButton('Restore purchase');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
