import { screen } from '@testing-library/react-native';
import {
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '../support/renderApp';
import {
  chooseSpread,
  listCardLabels,
  pickCard,
  saveReading,
} from './tarotSteps';

async function renderWithFirstCard(spreadName) {
  const services = await renderApp();
  await chooseSpread(spreadName);
  await pressButton('Record a reading from my own deck');
  await pressButton('Choose card 1');
  await pickCard('The Fool');
  return services;
}

async function openPickerOfSavedReading() {
  await renderWithFirstCard('Single');
  await pressButton('Read the cards');
  await saveReading();
  await pressButton('Edit entry');
  await pressButton('Change cards');
  await pressButton(/^Focus:/);
}

describe('a reading from a physical deck', () => {
  it('places a card in the chosen position and orientation', async () => {
    await renderWithFirstCard('Three-Card');
    await pressButton('Future: choose a card');
    await pressControl('radio', 'Reversed');
    await pickCard('Three of Cups');
    expect(listCardLabels()).toEqual([
      'Past: The Fool, upright',
      'Future: Three of Cups, reversed',
    ]);
  });

  it('disables a card that another position holds', async () => {
    await renderWithFirstCard('Three-Card');
    await pressButton('Choose card 2');
    expect(
      screen.getByRole('button', { name: 'The Fool', disabled: true }),
    ).toHaveTextContent(/Already in Past/);
  });

  it('reverses a placed card with its switch', async () => {
    await renderWithFirstCard('Single');
    await pressControl('switch', 'The Fool is reversed');
    expect(listCardLabels()).toEqual(['Focus: The Fool, reversed']);
  });

  it('resumes at the next empty position after a restart', async () => {
    await restartApp(await renderWithFirstCard('Three-Card'));
    await pressButton(/Tarot/);
    expect(
      screen.getByRole('button', { name: 'Choose card 2' }),
    ).toBeOnTheScreen();
  });
});

describe('editing a saved reading', () => {
  it('saves a corrected card', async () => {
    await openPickerOfSavedReading();
    await pickCard('The Star');
    await pressButton('Done');
    await pressButton('Save reading');
    expect(listCardLabels()).toEqual(['Focus: The Star, upright']);
  });

  it('refuses to save with an empty position', async () => {
    await openPickerOfSavedReading();
    await pressButton('Remove The Fool');
    await pressButton('Back');
    await pressButton('Save reading');
    expect(
      screen.getByText('Choose a different card for every position.'),
    ).toBeOnTheScreen();
  });
});
