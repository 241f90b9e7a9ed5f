import { screen } from '@testing-library/react-native';
import {
  actAndSettle,
  openNewEditor,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '../support/renderApp';
import { drawStrokes, fireStroke, listStoredEntries } from './journalSteps';

async function renderAppWithStrokes(strokeCount) {
  const services = await renderApp();
  await openNewEditor('Sigil');
  await drawStrokes(strokeCount);
  return services;
}

function getStrokeCount() {
  const label = screen.getByRole('img', { name: /^Sigil drawing/ }).props[
    'aria-label'
  ];
  return Number(label.match(/\d+/)[0]);
}

describe('the sigil canvas', () => {
  it.each([
    [['Undo'], 2],
    [['Undo', 'Undo', 'Redo'], 2],
    [['Clear drawing'], 0],
    [['Clear drawing', 'Undo'], 3],
    [['Clear drawing', 'Undo', 'Redo'], 0],
    [['Add a shape', 'Pentagram'], 8],
    [['Add a shape', 'Pentagram', 'Undo'], 3],
    [['Save sigil', 'Edit entry', 'Undo'], 2],
  ])(
    'after three strokes and %j has %i',
    async (buttonNames, expectedCount) => {
      await renderAppWithStrokes(3);
      for (const name of buttonNames) {
        await pressButton(name);
      }
      expect(getStrokeCount()).toBe(expectedCount);
    },
  );

  it('disables Redo after a new stroke', async () => {
    await renderAppWithStrokes(1);
    await pressButton('Undo');
    await drawStrokes(1);
    expect(screen.getByRole('button', { name: 'Redo' })).toBeDisabled();
  });

  it('keeps two strokes that end between renders', async () => {
    await renderAppWithStrokes(0);
    await actAndSettle(() => {
      fireStroke();
      fireStroke();
    });
    expect(getStrokeCount()).toBe(2);
  });

  it('applies a line width to later strokes only', async () => {
    const services = await renderAppWithStrokes(1);
    await pressControl('radio', 'Bold line');
    await drawStrokes(1);
    await pressButton('Save sigil');
    const [{ details }] = listStoredEntries(services, 'sigil');
    expect(details.strokes.map(stroke => stroke.width)).toEqual([0.012, 0.026]);
  });

  it('refuses to save without a drawing', async () => {
    await renderAppWithStrokes(0);
    await pressButton('Save sigil');
    expect(
      screen.getByText('Draw your sigil before saving it.'),
    ).toBeOnTheScreen();
  });

  it('restores an unsaved drawing after a process kill', async () => {
    await restartApp(await renderAppWithStrokes(2));
    await pressButton(/Sigil draft$/);
    expect(getStrokeCount()).toBe(2);
  });
});

describe('sigil activation', () => {
  async function activateOn(date) {
    const { datePicker } = await renderAppWithStrokes(1);
    datePicker.nextDate = date;
    await pressControl('switch', 'Activated');
    await pressButton('Change the date');
  }

  it('is dated now when it is switched on', async () => {
    await renderAppWithStrokes(1);
    await pressControl('switch', 'Activated');
    await pressButton('Save sigil');
    expect(screen.getByText('Activated 15 January 2027')).toBeOnTheScreen();
  });

  it('loses its date when it is switched off', async () => {
    await activateOn(new Date(2026, 9, 31));
    await pressControl('switch', 'Activated');
    await pressButton('Save sigil');
    expect(screen.getByText('Not yet activated')).toBeOnTheScreen();
  });

  it('restores a chosen date when it is switched off and on', async () => {
    await activateOn(new Date(2026, 9, 31));
    await pressControl('switch', 'Activated');
    await pressControl('switch', 'Activated');
    await pressButton('Save sigil');
    expect(screen.getByText('Activated 31 October 2026')).toBeOnTheScreen();
  });

  it('fills the method from a suggestion', async () => {
    await renderAppWithStrokes(0);
    await pressButton('Moonlight');
    expect(screen.getByLabelText('Activation method')).toHaveDisplayValue(
      'Moonlight',
    );
  });
});
