import { screen } from '@testing-library/react-native';
import { countRows, failStatements } from '../support/journal';
import {
  chooseEntryAction,
  pressButton,
  renderApp,
} from '../support/renderApp';
import { saveNewSpell } from './spellSteps';

let services;

beforeEach(async () => {
  services = await renderApp();
  await saveNewSpell(['1 hour']);
  await chooseEntryAction('Delete entry');
});

it('keeps the entry on Cancel', async () => {
  await pressButton('Cancel');
  expect(countRows(services, 'entries')).toBe(1);
});

it('leaves the page without waiting for the scheduler', async () => {
  services.scheduler.cancel = () => new Promise(() => {});
  await pressButton('Delete');
  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

it('reports a failed deletion', async () => {
  failStatements(services, /DELETE FROM entries/);
  await pressButton('Delete');
  expect(screen.getByText(/^That didn’t work/)).toBeOnTheScreen();
});
