import { act, fireEvent, screen } from '@testing-library/react-native';
import { countRows, failStatements } from '../support/journal';
import {
  openNewEditor,
  pressButton,
  renderApp,
  restartApp,
  typeText,
} from '../support/renderApp';
import { fillNewSpell, saveNewSpell, SPELL_TITLE } from './spellSteps';

async function closeFilledEditor(choice) {
  const services = await renderApp();
  await fillNewSpell(['1 hour']);
  await pressButton('Close');
  await pressButton(choice);
  return services;
}

it('closes an unchanged editor without asking', async () => {
  await renderApp();
  await openNewEditor('Spell');
  await pressButton('Close');
  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

it('names the draft that it offers to resume', async () => {
  await closeFilledEditor('Keep draft');
  await openNewEditor('Spell');
  expect(
    screen.getByText(new RegExp(`^“${SPELL_TITLE}”, last changed`)),
  ).toBeOnTheScreen();
});

it('resumes a kept draft', async () => {
  await closeFilledEditor('Keep draft');
  await openNewEditor('Spell');
  await pressButton('Resume');
  expect(screen.getByDisplayValue(SPELL_TITLE)).toBeOnTheScreen();
});

it('opens an empty editor when the kept draft is discarded', async () => {
  await closeFilledEditor('Keep draft');
  await openNewEditor('Spell');
  await pressButton('Discard');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
});

it('lists every kept draft on Home', async () => {
  await renderApp();
  for (const typeName of ['Spell', 'Ritual', 'Dream', 'Sigil']) {
    await openNewEditor(typeName);
    await typeText('Title', typeName);
    await pressButton('Close');
    await pressButton('Keep draft');
  }
  expect(screen.getAllByRole('button', { name: / draft$/ }).length).toBe(4);
});

it('schedules nothing for a draft', async () => {
  expect((await closeFilledEditor('Keep draft')).scheduler.pending.size).toBe(
    0,
  );
});

it('deletes the draft on Discard', async () => {
  expect(countRows(await closeFilledEditor('Discard'), 'drafts')).toBe(0);
});

it('deletes the draft on Save', async () => {
  const services = await renderApp();
  await saveNewSpell();
  expect(countRows(services, 'drafts')).toBe(0);
});

it('stays open when the draft cannot be kept', async () => {
  const services = await renderApp();
  await fillNewSpell();
  failStatements(services, /INSERT INTO drafts/);
  await pressButton('Close');
  await pressButton('Keep draft');
  expect(screen.getByDisplayValue(SPELL_TITLE)).toBeOnTheScreen();
});

it('restores text typed just before the app was backgrounded and killed', async () => {
  const services = await renderApp();
  await openNewEditor('Spell');
  fireEvent.changeText(screen.getByLabelText('Title'), SPELL_TITLE);
  await act(async () => services.lifecycle.setState('background'));
  await restartApp(services);
  await pressButton(`${SPELL_TITLE}, Spell draft`);
  expect(screen.getByDisplayValue(SPELL_TITLE)).toBeOnTheScreen();
});

it('restores the text of a review after a restart', async () => {
  const services = await renderApp();
  await saveNewSpell();
  await pressButton('Log review');
  await typeText('Observations', 'A letter came.');
  await restartApp(services);
  await pressButton(`${SPELL_TITLE}, Review draft`);
  expect(screen.getByDisplayValue('A letter came.')).toBeOnTheScreen();
});
