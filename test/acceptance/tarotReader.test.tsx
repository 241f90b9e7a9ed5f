import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { BackHandler, View } from 'react-native';
import {
  actAndSettle,
  advanceClock,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  typeText,
} from '../support/renderApp';
import { answerPrompt, leaveAndReturn, renderUnlockedApp } from './lockSteps';
import {
  chooseSpread,
  drawChosenSpread,
  drawSpread,
  listCardLabels,
  parseCardLabel,
  saveReading,
} from './tarotSteps';

async function renderDrawnSpread(spreadName = 'Three-Card') {
  const services = await renderApp();
  await drawSpread(spreadName);
  return { services, cardLabels: listCardLabels() };
}

function queryMeaning(cardLabel) {
  return screen.queryByText(parseCardLabel(cardLabel).meaning);
}

describe('a drawn spread', () => {
  it('lists every meaning', async () => {
    const { cardLabels } = await renderDrawnSpread();
    await pressButton('Read as a list');
    expect(cardLabels.filter(queryMeaning)).toHaveLength(3);
  });

  it('selects the crossed card on a second tap of the Challenge', async () => {
    const { cardLabels } = await renderDrawnSpread('Celtic Cross');
    await pressButton(/^Challenge:/);
    await pressButton(/^Challenge:/);
    expect(queryMeaning(cardLabels[0])).toBeOnTheScreen();
  });

  it('opens a sheet when the meaning is below the window', async () => {
    await renderDrawnSpread();
    View.prototype.measureInWindow.mockImplementationOnce(callback =>
      callback(0, 5000),
    );
    await pressButton(/^Present:/);
    expect(screen.getByRole('button', { name: 'Next' })).toBeEnabled();
  });

  it('plays a haptic for the shuffle and for each card', async () => {
    const { services } = await renderDrawnSpread();
    expect(services.hapticEffects.slice(-4)).toEqual([
      'medium',
      'light',
      'light',
      'light',
    ]);
  });
});

describe('an unsaved draw', () => {
  it('asks before closing', async () => {
    await renderDrawnSpread();
    await pressButton('Close');
    expect(screen.getByText('Keep your changes?')).toBeOnTheScreen();
  });

  it('survives the lock', async () => {
    const services = await renderUnlockedApp();
    await drawSpread('Single');
    const [cardLabel] = listCardLabels();
    await leaveAndReturn(services);
    await answerPrompt(services, 'succeeded');
    expect(listCardLabels()).toEqual([cardLabel]);
  });

  it('survives a restart', async () => {
    const { services, cardLabels } = await renderDrawnSpread();
    await restartApp(services);
    await pressButton(/Tarot/);
    expect(listCardLabels()).toEqual(cardLabels);
  });

  it('is unchanged after going back from the entry form', async () => {
    const { cardLabels } = await renderDrawnSpread();
    await pressButton('Save as entry');
    await pressButton('Back');
    expect(listCardLabels()).toEqual(cardLabels);
  });

  it('is where Android Back leads from the entry form', async () => {
    const { cardLabels } = await renderDrawnSpread();
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressButton('Save as entry');
    const [, handleBack] = addListener.mock.lastCall;
    await actAndSettle(handleBack);
    expect(listCardLabels()).toEqual(cardLabels);
  });

  it('is kept when Start over is cancelled', async () => {
    const { cardLabels } = await renderDrawnSpread();
    await pressButton('Start over');
    await pressButton('Cancel');
    expect(listCardLabels()).toEqual(cardLabels);
  });

  it('is cleared when Start over is confirmed', async () => {
    await renderDrawnSpread();
    await pressButton('Start over');
    await pressButton('Clear cards');
    await pressButton('Record a reading from my own deck');
    expect(screen.getByText('0 of 3')).toBeOnTheScreen();
  });
});

describe('a saved reading', () => {
  it('shows the drawn cards', async () => {
    const { cardLabels } = await renderDrawnSpread();
    await saveReading();
    await pressControl('radio', 'List');
    expect(cardLabels.filter(queryMeaning)).toHaveLength(3);
  });

  it('shows the question and notes', async () => {
    await renderApp();
    await chooseSpread('Single');
    await typeText('Question', 'What next?');
    await drawChosenSpread();
    await pressButton('Save as entry');
    await typeText('Notes', 'Wait a week.');
    await pressButton('Save reading');
    expect(screen.getByText('“What next?”')).toBeOnTheScreen();
    expect(screen.getByText('Wait a week.')).toBeOnTheScreen();
  });

  it('has the moon of the draw, not of opening the reader', async () => {
    const services = await renderApp();
    await chooseSpread('Single');
    await advanceClock(services, 7 * millisecondsInDay);
    await drawChosenSpread();
    await saveReading();
    expect(screen.getByText(/^Full Moon in Leo/)).toBeOnTheScreen();
  });
});
