import { millisecondsInHour } from 'date-fns/constants';
import {
  addEntry,
  loadEntryInput,
  openTestJournal,
  saveInput,
} from '../../test/support/journal';
import { listFollowUps } from '../database/followUpRepository';
import { createOccurrence } from '../domain/localTime';
import { skipFollowUp } from './deferFollowUp';
import { reconcileFollowUps } from './reconcileFollowUps';
import { setEntryArchived } from './setEntryArchived';

let context;
let spell;

beforeEach(async () => {
  context = await openTestJournal();
  spell = await addEntry(context, 'spell', { followUpMinutes: [60, 600] });
});

function setArchived(archived) {
  return setEntryArchived(context, spell.entry.id, archived);
}

function listSpellFollowUps() {
  return listFollowUps(context.database, [spell.entry.id]);
}

async function moveCastTimeWhileArchived() {
  await setArchived(true);
  await saveInput(context, {
    ...(await loadEntryInput(context, spell.entry.id)),
    occurrence: createOccurrence(new Date('2027-02-01T00:00:00Z')),
  });
  await setArchived(false);
}

it('cancels open follow-ups with the reason', async () => {
  await setArchived(true);
  expect(await listSpellFollowUps()).toMatchObject(
    Array(2).fill({ state: 'cancelled', cancelReason: 'archived' }),
  );
});

it('cancels the pending notifications when the spell is archived', async () => {
  await setArchived(true);
  expect(context.services.scheduler.pending.size).toBe(0);
});

it('reschedules only future follow-ups when the spell is unarchived', async () => {
  await setArchived(true);
  context.services.clock.advanceTime(2 * millisecondsInHour);
  await setArchived(false);
  expect(await listSpellFollowUps()).toMatchObject([
    { state: 'cancelled' },
    { state: 'scheduled' },
  ]);
});

it('recomputes due times from a cast time that changed in the archive', async () => {
  await moveCastTimeWhileArchived();
  expect((await listSpellFollowUps())[0].dueAt).toBe(
    '2027-02-01T01:00:00.000Z',
  );
});

it('does not reschedule a skipped follow-up', async () => {
  context.services.clock.advanceTime(millisecondsInHour);
  await reconcileFollowUps(context);
  await skipFollowUp(context, spell.followUps[0].id);
  await moveCastTimeWhileArchived();
  expect((await listSpellFollowUps())[0]).toMatchObject({
    state: 'cancelled',
    cancelReason: 'skipped',
  });
});
