import { act, fireEvent, screen } from '@testing-library/react-native';
import { Keyboard, TextInput } from 'react-native';
import {
  addEntry,
  countRows,
  failStatements,
  openTestJournal,
} from '../support/journal';
import {
  actAndSettle,
  chooseEntryAction,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../support/renderApp';
import {
  fillNewSpell,
  listFollowUpRows,
  saveNewSpell,
  SPELL_TITLE,
} from './spellSteps';

async function setCastTime({ datePicker }, time) {
  datePicker.nextDate = new Date(time);
  await pressButton(/Change date and time/);
}

it('shows the moon of the chosen cast time', async () => {
  const services = await renderApp();
  await fillNewSpell();
  await setCastTime(services, '2022-07-13T18:38:00Z');
  expect(
    screen.getByText('Full Moon in Capricorn · 100% lit'),
  ).toBeOnTheScreen();
});

it('offers no review for a spell that is dated in the future', async () => {
  const services = await renderApp();
  await fillNewSpell();
  await setCastTime(services, '2027-03-22T21:00:00Z');
  await pressButton('Save spell');
  expect(
    screen.getByRole('button', { name: /Edit entry|Log review/ }),
  ).toHaveAccessibleName('Edit entry');
});

it('saves a tag that was typed but not confirmed', async () => {
  await renderApp();
  await fillNewSpell();
  await typeText('Add a tag', 'candle');
  await pressButton('Save spell');
  expect(screen.getByText('candle')).toBeOnTheScreen();
});

it('creates one entry for a double tap on Save', async () => {
  const services = await renderApp();
  await fillNewSpell(['1 hour']);
  const saveButton = screen.getByRole('button', { name: 'Save spell' });
  await actAndSettle(() => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });
  expect([
    countRows(services, 'entries'),
    countRows(services, 'follow_ups'),
  ]).toEqual([1, 1]);
});

it('dismisses the keyboard on Save', async () => {
  await renderApp();
  await fillNewSpell();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await pressButton('Save spell');
  expect(dismissKeyboard).toHaveBeenCalled();
});

it('links one entry for a double tap in the link picker', async () => {
  const context = await openTestJournal();
  await addEntry(context, 'dream', { title: 'Dream 1' });
  await addEntry(context, 'dream', { title: 'Dream 2' });
  await renderApp(context.services);
  await fillNewSpell();
  await pressButton(/Link an entry/);
  const pressFirstCandidate = () =>
    act(async () =>
      fireEvent.press(screen.getAllByRole('button', { name: /^Dream/ })[0]),
    );
  await pressFirstCandidate();
  await pressFirstCandidate();
  await actAndSettle();
  expect(screen.getAllByRole('button', { name: /^Remove Dream/ }).length).toBe(
    1,
  );
});

describe('follow-up picker', () => {
  it('saves a custom offset', async () => {
    const services = await renderApp();
    await fillNewSpell();
    await pressButton('Custom');
    await typeText('Amount', '2');
    await pressControl('radio', 'Weeks');
    await pressButton('Save spell');
    expect(listFollowUpRows(services)).toMatchObject([
      { dueAt: '2027-01-29T21:00:00.000Z' },
    ]);
  });

  it('saves a reminder for the next new moon', async () => {
    const services = await renderApp();
    await saveNewSpell(['Next new moon']);
    expect(listFollowUpRows(services)[0].dueAt).toMatch(/^2027-02-06T15:5/);
  });

  it.each([
    ['0', 'Choose a time from 1 minute to 365 days.'],
    ['366', 'Choose a time from 1 minute to 365 days.'],
    ['99999999999999999999', 'Choose a time from 1 minute to 365 days.'],
    ['soon', 'Enter a whole number, such as 9.'],
  ])(
    'refuses to save a custom amount of %s days',
    async (amountText, expectedMessage) => {
      await renderApp();
      await fillNewSpell();
      await pressButton('Custom');
      await typeText('Amount', amountText);
      await pressButton('Save spell');
      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    },
  );

  it('refuses to save a due time in the past', async () => {
    const services = await renderApp();
    await fillNewSpell(['1 hour']);
    await setCastTime(services, '2027-01-14T21:00:00Z');
    await pressButton('Save spell');
    expect(screen.getByText('Choose a time after now.')).toBeOnTheScreen();
  });
});

describe('after a failed write', () => {
  async function failSave() {
    const services = await renderApp();
    await fillNewSpell();
    const stopFailing = failStatements(services, /INSERT INTO entries/);
    await pressButton('Save spell');
    stopFailing();
    return services;
  }

  it('keeps the form filled', async () => {
    await failSave();
    expect(screen.getByDisplayValue(SPELL_TITLE)).toBeOnTheScreen();
  });

  it('saves on retry', async () => {
    const services = await failSave();
    await pressButton('Try again');
    expect(countRows(services, 'entries')).toBe(1);
  });
});

describe('Cast again', () => {
  async function castAgain() {
    const services = await renderApp();
    await saveNewSpell(['3 days']);
    await chooseEntryAction('Cast again');
    await pressButton('Save spell');
    return services;
  }

  it('repeats the follow-up offsets', async () => {
    expect(listFollowUpRows(await castAgain())).toEqual(
      Array(2).fill({ state: 'scheduled', dueAt: '2027-01-18T21:00:00.000Z' }),
    );
  });

  it('links the new spell to the first', async () => {
    await castAgain();
    expect(
      screen.getByRole('button', {
        name: `${SPELL_TITLE}, Spell · 15 Jan 2027`,
      }),
    ).toBeOnTheScreen();
  });
});

describe('with 50 ingredients and 50 steps', () => {
  async function editLargeSpell() {
    const context = await openTestJournal();
    const steps = Array.from({ length: 50 }, (_, index) => `item ${index}`);
    await addEntry(context, 'spell', {
      title: SPELL_TITLE,
      followUpMinutes: [60],
      details: { steps, ingredients: steps.map(name => ({ name, qty: '1' })) },
    });
    await renderApp(context.services);
    await pressButton(new RegExp(`^${SPELL_TITLE},`));
    await chooseEntryAction('Edit');
  }

  it('refuses another ingredient with a message', async () => {
    await editLargeSpell();
    await pressButton(/Add ingredient/);
    expect(screen.getByText('You can add up to 50.')).toBeOnTheScreen();
  });

  it('re-renders only the edited input on a keystroke', async () => {
    await editLargeSpell();
    const previousProps = screen
      .UNSAFE_getAllByType(TextInput)
      .map(input => input.props);
    await typeText('Step 25', 'changed');
    const renderedInputs = screen
      .UNSAFE_getAllByType(TextInput)
      .filter(input => !previousProps.includes(input.props));
    expect(renderedInputs.map(input => input.props['aria-label'])).toEqual([
      'Step 25',
    ]);
  });
});
