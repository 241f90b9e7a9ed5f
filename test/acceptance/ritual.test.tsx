import { fireEvent, screen } from '@testing-library/react-native';
import { updateSettings } from '../../src/operations/updateSettings';
import { addEntry, failStatements, openTestJournal } from '../support/journal';
import {
  actAndSettle,
  openNewEditor,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../support/renderApp';
import { listStoredEntries, restartAndOpenEntry } from './journalSteps';

async function renderAppWithFilledRitual(initialServices?) {
  const services = await renderApp(initialServices);
  await openNewEditor('Ritual');
  await typeText('Title', 'Ancestor supper');
  await pressControl('radio', 'Samhain');
  for (const [index, text] of ['Sweep', 'Cook', 'Listen'].entries()) {
    await pressButton('Add step');
    await typeText(`Step ${index + 1}`, text);
  }
  return services;
}

async function renderAppWithSavedRitual() {
  const services = await renderAppWithFilledRitual();
  await pressButton('Save ritual');
  return services;
}

function listStepNames(filter = {}) {
  return screen
    .queryAllByRole('checkbox', filter)
    .map(checkbox => checkbox.props.accessibilityLabel);
}

describe('acceptance check 12: a Samhain ritual with three steps', () => {
  it('keeps two steps that were checked on Entry detail', async () => {
    const services = await renderAppWithSavedRitual();
    await pressControl('checkbox', 'Sweep');
    await pressControl('checkbox', 'Listen');
    await restartAndOpenEntry(services, 'Ancestor supper');
    expect(screen.getByText('Samhain')).toBeOnTheScreen();
    expect(listStepNames({ checked: true })).toEqual(['Sweep', 'Listen']);
  });

  it('keeps two steps that were checked in the editor', async () => {
    const services = await renderAppWithFilledRitual();
    await pressControl('checkbox', 'Step 1 done');
    await pressControl('checkbox', 'Step 2 done');
    await pressButton('Save ritual');
    await restartAndOpenEntry(services, 'Ancestor supper');
    expect(listStepNames({ checked: true })).toEqual(['Sweep', 'Cook']);
  });
});

describe('the checklist on Entry detail', () => {
  it('keeps two checks that are made before the page reloads', async () => {
    await renderAppWithSavedRitual();
    const checkboxes = screen.getAllByRole('checkbox').slice(0, 2);
    await actAndSettle(() =>
      checkboxes.forEach(checkbox => fireEvent.press(checkbox)),
    );
    expect(screen.getByText('2 of 3 done')).toBeOnTheScreen();
  });

  it('unchecks a step on a second press', async () => {
    await renderAppWithSavedRitual();
    await pressControl('checkbox', 'Cook');
    await pressControl('checkbox', 'Cook');
    expect(screen.getByText('0 of 3 done')).toBeOnTheScreen();
  });

  it('reports a failed write and leaves the step unchecked', async () => {
    failStatements(await renderAppWithSavedRitual(), /^COMMIT/);
    await pressControl('checkbox', 'Cook');
    expect(screen.getByText(/^That didn’t work/)).toBeOnTheScreen();
    expect(screen.getByText('0 of 3 done')).toBeOnTheScreen();
  });

  it('keeps a check when an older draft is saved', async () => {
    await renderAppWithSavedRitual();
    await pressButton('Edit entry');
    await typeText('Notes', 'Set an extra place.');
    await pressButton('Close');
    await pressButton('Keep draft');
    await pressControl('checkbox', 'Cook');
    await pressButton('Edit entry');
    await pressButton('Resume');
    await pressButton('Save ritual');
    expect(listStepNames({ checked: true })).toEqual(['Cook']);
  });
});

describe('the Wheel of the Year', () => {
  it.each([
    ['northern', '31 October'],
    ['southern', '1 May'],
  ])('dates Samhain in the %s hemisphere %s', async (hemisphere, date) => {
    const context = await openTestJournal();
    await updateSettings(context, { hemisphere });
    await renderAppWithFilledRitual(context.services);
    expect(screen.getByText(date)).toBeOnTheScreen();
  });

  it('clears the sabbat on a second press', async () => {
    const services = await renderAppWithFilledRitual();
    await pressControl('radio', 'Samhain');
    await pressButton('Save ritual');
    expect(listStoredEntries(services, 'ritual')).toMatchObject([
      { details: { sabbat: null } },
    ]);
  });
});

describe('steps in the ritual editor', () => {
  it.each([
    [2, 'Move up', ['Cook', 'Sweep', 'Listen']],
    [2, 'Move down', ['Sweep', 'Listen', 'Cook']],
    [3, 'Move to the top', ['Listen', 'Sweep', 'Cook']],
    [1, 'Move to the end', ['Cook', 'Listen', 'Sweep']],
    [2, 'Remove step', ['Sweep', 'Listen']],
  ])(
    'applies to step %i the menu item "%s"',
    async (number, action, expectedNames) => {
      await renderAppWithFilledRitual();
      await pressButton(`Move or remove step ${number}`);
      await pressButton(action);
      await pressButton('Save ritual');
      expect(listStepNames()).toEqual(expectedNames);
    },
  );

  it('adds a step on Return in the last one', async () => {
    await renderAppWithFilledRitual();
    await actAndSettle(() =>
      fireEvent(screen.getByLabelText('Step 3'), 'submitEditing'),
    );
    expect(screen.getByLabelText('Step 4')).toHaveProp('autoFocus', true);
  });

  it('drops a blank step on save', async () => {
    await renderAppWithFilledRitual();
    await typeText('Step 2', '  ');
    await pressButton('Save ritual');
    expect(listStepNames()).toEqual(['Sweep', 'Listen']);
  });

  it('refuses a 51st step', async () => {
    const context = await openTestJournal();
    const steps = Array.from({ length: 50 }, (_, index) => ({
      id: `${index}`,
      text: 'Breathe',
      done: false,
    }));
    await addEntry(context, 'ritual', { title: 'Vigil', details: { steps } });
    await renderApp(context.services);
    await pressControl('tab', 'Browse');
    await pressButton(/^Vigil/);
    await pressButton('Edit entry');
    await pressButton('Add step');
    expect(screen.getByText('You can add up to 50.')).toBeOnTheScreen();
  });
});
