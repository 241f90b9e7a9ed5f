import { fireEvent, screen } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';
import { countRows, failStatements } from '../support/journal';
import {
  advanceClock,
  chooseEntryAction,
  pressButton,
  renderApp,
} from '../support/renderApp';
import { saveNewSpell, tapFirstNotification } from './spellSteps';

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

it('does not run an interrupted deletion on a later Cancel', async () => {
  await advanceClock(services, millisecondsInHour);
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  await tapFirstNotification(services);
  await pressButton('Close');
  await chooseEntryAction('Delete entry');
  await pressButton('Cancel');
  expect(countRows(services, 'entries')).toBe(1);
});
