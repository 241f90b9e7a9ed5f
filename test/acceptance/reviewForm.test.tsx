import { screen } from '@testing-library/react-native';
import { countRows } from '../support/journal';
import { pressButton, pressControl } from '../support/renderApp';
import {
  listFollowUpRows,
  renderAppWithDueSpell,
  submitReview,
  tapFirstNotification,
} from './spellSteps';

let services;

beforeEach(async () => {
  services = await renderAppWithDueSpell();
  await tapFirstNotification(services);
});

it('preselects no status and no rating', () => {
  expect(screen.queryAllByRole('radio', { checked: true })).toEqual([]);
});

it('asks for the missing rating', async () => {
  await pressControl('radio', 'Yes');
  await pressButton('Save review');
  expect(screen.getByText('Rate the outcome from 0 to 5.')).toBeOnTheScreen();
});

it('schedules another reminder after "Too early"', async () => {
  await pressControl('radio', 'Too early');
  await pressControl('checkbox', '3 days');
  await pressButton('Save review');
  expect(listFollowUpRows(services)).toMatchObject([
    { state: 'reviewed' },
    { state: 'scheduled', dueAt: '2027-01-18T22:00:00.000Z' },
  ]);
});

it('postpones the follow-up from now', async () => {
  await pressButton('Postpone or skip');
  await pressControl('checkbox', '1 hour');
  await pressButton('Postpone');
  expect(listFollowUpRows(services)).toEqual([
    { state: 'scheduled', dueAt: '2027-01-15T23:00:00.000Z' },
  ]);
});

it('cancels a skipped follow-up', async () => {
  await pressButton('Postpone or skip');
  await pressButton('Skip');
  expect(listFollowUpRows(services)).toMatchObject([{ state: 'cancelled' }]);
});

it('shows earlier observations', async () => {
  await submitReview('They rang.');
  await pressButton('Log review');
  expect(screen.getByText('15 Jan 2027 · They rang.')).toBeOnTheScreen();
});

it('edits a saved review', async () => {
  await submitReview();
  await pressButton(/Partly manifested/);
  await pressControl('radio', 'Outcome 2');
  await pressButton('Save review');
  expect(screen.getByLabelText(/^Outcome \d of 5/)).toHaveAccessibleName(
    'Outcome 2 of 5',
  );
});

it('deletes a saved review after confirmation', async () => {
  await submitReview();
  await pressButton(/Partly manifested/);
  await pressButton('Delete review');
  await pressButton('Delete');
  expect(countRows(services, 'reviews')).toBe(0);
});
