import { millisecondsInHour } from 'date-fns/constants';
import {
  actAndSettle,
  advanceClock,
  openNewEditor,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../support/renderApp';

export const SPELL_TITLE = 'Honey jar';
export const SPELL_INTENT = 'That they call.';

export async function fillNewSpell(followUpNames = []) {
  await openNewEditor('Spell');
  await typeText('Title', SPELL_TITLE);
  await typeText('Intent', SPELL_INTENT);
  for (const name of followUpNames) {
    await pressControl('checkbox', name);
  }
}

export async function saveNewSpell(followUpNames = []) {
  await fillNewSpell(followUpNames);
  await pressButton('Save spell');
}

/** Returns the id of the tapped follow-up. */
export async function tapFirstNotification({ scheduler }) {
  const [followUpId] = scheduler.displayed.keys();
  await actAndSettle(() => scheduler.tapNotification(followUpId));
  return followUpId;
}

/** Leaves the app on the page of a spell whose 1-hour reminder has just been delivered. */
export async function renderAppWithDueSpell() {
  const services = await renderApp();
  await saveNewSpell(['1 hour']);
  await advanceClock(services, millisecondsInHour);
  return services;
}

export async function submitReview(observations = 'They rang.') {
  await pressControl('radio', 'Partial');
  await pressControl('radio', 'Outcome 4');
  await typeText('Observations', observations);
  await pressButton('Save review');
}

export function listFollowUpRows({ databaseFile }) {
  return databaseFile.selectRows(
    'SELECT state, due_at AS dueAt FROM follow_ups ORDER BY due_at',
  );
}
