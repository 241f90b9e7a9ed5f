import { screen } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';
import { addEntry, countRows, openTestJournal } from '../support/journal';
import {
  actAndSettle,
  advanceClock,
  chooseEntryAction,
  killApp,
  pressButton,
  renderApp,
  setLifecycleState,
  typeText,
} from '../support/renderApp';
import {
  fillNewSpell,
  listFollowUpRows,
  renderAppWithDueSpell,
  saveNewSpell,
  SPELL_TITLE,
  submitReview,
  tapFirstNotification,
} from './spellSteps';

it('opens the review after a tap from the background', async () => {
  const services = await renderApp();
  await saveNewSpell(['1 hour']);
  await setLifecycleState(services, 'background');
  await advanceClock(services, millisecondsInHour);
  await tapFirstNotification(services);
  await setLifecycleState(services, 'active');
  expect(screen.getByRole('button', { name: 'Save review' })).toBeOnTheScreen();
});

it('opens the review after a tap that starts the app', async () => {
  const services = await renderApp();
  await saveNewSpell(['1 hour']);
  await killApp(services);
  await advanceClock(services, millisecondsInHour);
  await tapFirstNotification(services);
  await renderApp(services);
  expect(screen.getByRole('button', { name: 'Save review' })).toBeOnTheScreen();
});

it('opens one form when a tap is reported twice', async () => {
  const services = await renderAppWithDueSpell();
  const followUpId = await tapFirstNotification(services);
  await actAndSettle(() => services.scheduler.tapNotification(followUpId));
  expect(
    screen.getAllByText('Save review', { includeHiddenElements: true }),
  ).toHaveLength(1);
});

it('returns to the covered review form of the tapped spell', async () => {
  const context = await openTestJournal();
  const first = await addEntry(context, 'spell', { followUpMinutes: [10, 30] });
  const second = await addEntry(context, 'spell', { followUpMinutes: [20] });
  const services = await renderApp(context.services);
  await advanceClock(services, millisecondsInHour);
  await actAndSettle(() =>
    services.scheduler.tapNotification(first.followUps[0].id),
  );
  await typeText('Observations', 'A letter came.');
  await actAndSettle(() =>
    services.scheduler.tapNotification(second.followUps[0].id),
  );
  await actAndSettle(() =>
    services.scheduler.tapNotification(first.followUps[1].id),
  );
  expect(screen.getByDisplayValue('A letter came.')).toBeOnTheScreen();
});

it('closes a delete confirmation that a tap interrupted', async () => {
  const services = await renderAppWithDueSpell();
  await chooseEntryAction('Delete entry');
  await tapFirstNotification(services);
  await submitReview();
  expect(screen.queryByText('Delete this entry?')).toBeNull();
});

it('opens the spell when a reviewed tap is replayed at the next launch', async () => {
  const services = await renderAppWithDueSpell();
  const followUpId = await tapFirstNotification(services);
  await submitReview();
  await killApp(services);
  services.scheduler.tapNotification(followUpId);
  await renderApp(services);
  expect(screen.getByRole('button', { name: 'Log review' })).toBeOnTheScreen();
  expect(countRows(services, 'reviews')).toBe(1);
});

it('opens Home with a message for a deleted follow-up', async () => {
  const { scheduler } = await renderAppWithDueSpell();
  await actAndSettle(() => scheduler.tapNotification('deleted-id'));
  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  expect(
    screen.getByText('That reminder is no longer in your journal.'),
  ).toBeOnTheScreen();
});

it('keeps an open editor when the tapped follow-up is deleted', async () => {
  const { scheduler } = await renderApp();
  await fillNewSpell();
  await actAndSettle(() => scheduler.tapNotification('deleted-id'));
  expect(screen.getByDisplayValue(SPELL_TITLE)).toBeOnTheScreen();
});

describe('reviewing while the same spell is being edited', () => {
  async function reviewDuringEdit() {
    const services = await renderAppWithDueSpell();
    await chooseEntryAction('Edit');
    await typeText('Title', 'Edited title');
    await tapFirstNotification(services);
    await submitReview();
    return services;
  }

  it('returns to the editor with its text', async () => {
    await reviewDuringEdit();
    await pressButton('Back');
    expect(screen.getByDisplayValue('Edited title')).toBeOnTheScreen();
  });

  it('returns to the same editor when Edit is chosen again', async () => {
    await reviewDuringEdit();
    await chooseEntryAction('Edit');
    expect(screen.getByDisplayValue('Edited title')).toBeOnTheScreen();
  });

  it('leaves the follow-up reviewed after the edit is saved', async () => {
    const services = await reviewDuringEdit();
    await pressButton('Back');
    await pressButton('Save spell');
    expect(listFollowUpRows(services)).toMatchObject([{ state: 'reviewed' }]);
  });
});
