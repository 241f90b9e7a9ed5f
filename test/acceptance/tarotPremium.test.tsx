import { screen } from '@testing-library/react-native';
import { createTestServices } from '../support/journal';
import {
  pressButton,
  renderApp,
  setLifecycleState,
  typeText,
} from '../support/renderApp';
import {
  chooseSpread,
  drawChosenSpread,
  drawSpread,
  listCardLabels,
  saveReading,
} from './tarotSteps';

function renderAppWithoutPremium() {
  const services = createTestServices();
  services.billing.status = 'notOwned';
  return renderApp(services);
}

describe('without premium', () => {
  it.each([
    ['Single', 1],
    ['Three-Card', 3],
  ])('draws the %s spread', async (spreadName, cardCount) => {
    await renderAppWithoutPremium();
    await drawSpread(spreadName);
    expect(listCardLabels()).toHaveLength(cardCount);
  });

  it.each(['Five-Card Cross', 'Horseshoe', 'Celtic Cross'])(
    'offers Premium for the %s',
    async spreadName => {
      await renderAppWithoutPremium();
      await chooseSpread(`${spreadName}, needs Premium`);
      expect(screen.getByText('Unlock Premium')).toBeOnTheScreen();
    },
  );

  it('offers no draw of a locked spread', async () => {
    await renderAppWithoutPremium();
    await chooseSpread(/^Horseshoe/);
    await pressButton('Back');
    expect(screen.getByText('Unlock with Premium')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Draw' })).toBeNull();
  });

  it('offers Premium for manual entry of a locked spread', async () => {
    await renderAppWithoutPremium();
    await chooseSpread(/^Horseshoe/);
    await pressButton('Back');
    await pressButton('Record a reading from my own deck');
    expect(screen.getByText('Unlock Premium')).toBeOnTheScreen();
  });
});

it('returns to the chosen spread after a purchase', async () => {
  await renderAppWithoutPremium();
  await chooseSpread(/^Horseshoe/);
  await pressButton('Unlock Premium');
  await drawChosenSpread();
  expect(listCardLabels()).toHaveLength(7);
});

it('keeps a premium reading editable after access ends', async () => {
  const services = await renderApp();
  await drawSpread('Five-Card Cross');
  await saveReading();
  services.billing.status = 'notOwned';
  await setLifecycleState(services, 'active');
  await pressButton('Edit entry');
  await typeText('Notes', 'It came true.');
  await pressButton('Save reading');
  expect(screen.getByText('It came true.')).toBeOnTheScreen();
});
