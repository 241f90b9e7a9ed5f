import { millisecondsInMinute } from 'date-fns/constants';
import { addEntry, openTestJournal } from '../../test/support/journal';
import { findFollowUp } from '../database/followUpRepository';
import { reconcileFollowUps, recreateTriggers } from './reconcileFollowUps';
import { updateSettings } from './updateSettings';

let context;
let scheduler;

beforeEach(async () => {
  context = await openTestJournal();
  scheduler = context.services.scheduler;
});

async function addFollowUps(followUpMinutes) {
  const { followUps } = await addEntry(context, 'spell', { followUpMinutes });
  return followUps.map(({ id }) => id);
}

function addSeventyFollowUps() {
  return addFollowUps(Array.from({ length: 70 }, (_, index) => index + 1));
}

async function advanceAndReconcile(minuteCount) {
  context.services.clock.advanceTime(minuteCount * millisecondsInMinute);
  await reconcileFollowUps(context);
}

it('schedules the earliest 50 of 70 follow-ups', async () => {
  const ids = await addSeventyFollowUps();
  expect([...scheduler.pending.keys()]).toEqual(ids.slice(0, 50));
});

it('refills the slots that deliveries free', async () => {
  const ids = await addSeventyFollowUps();
  await advanceAndReconcile(10);
  expect([...scheduler.pending.keys()]).toEqual(ids.slice(10, 60));
});

it('gives an earlier follow-up the slot of the latest one', async () => {
  const laterIds = await addFollowUps(
    Array.from({ length: 50 }, (_, index) => index + 10),
  );
  const [earlierId] = await addFollowUps([1]);
  expect([...scheduler.pending.keys()]).toEqual([
    ...laterIds.slice(0, 49),
    earlierId,
  ]);
});

it('keeps the undelivered trigger of a due follow-up when an earlier one arrives late', async () => {
  scheduler.deliveryDelayMs = 10 * millisecondsInMinute;
  const ids = await addFollowUps([60, 65]);
  await advanceAndReconcile(70);
  await advanceAndReconcile(5);
  expect([...scheduler.displayed.keys()]).toEqual(ids);
});

it('schedules nothing when the OS already agrees', async () => {
  await addFollowUps([60]);
  const scheduleSpy = jest.spyOn(scheduler, 'schedule');
  await reconcileFollowUps(context);
  expect(scheduleSpy).not.toHaveBeenCalled();
});

it('replaces each listed trigger once in recreateTriggers', async () => {
  const ids = await addFollowUps([60, 120]);
  const scheduleSpy = jest.spyOn(scheduler, 'schedule');
  await recreateTriggers(context);
  expect(scheduleSpy.mock.calls.map(([id]) => id)).toEqual(ids);
});

it('queues one further run for all calls during a run', async () => {
  let queuedRuns;
  const listSpy = jest
    .spyOn(scheduler, 'listPendingNotificationIds')
    .mockImplementationOnce(async () => {
      queuedRuns = [reconcileFollowUps(context), reconcileFollowUps(context)];
      return [];
    });
  await reconcileFollowUps(context);
  await Promise.all(queuedRuns);
  expect(listSpy).toHaveBeenCalledTimes(2);
});

it('rewrites pending notifications after the text style changes', async () => {
  const [id] = await addFollowUps([60]);
  await updateSettings(context, { discreetText: false });
  await reconcileFollowUps(context);
  expect(scheduler.pending.get(id)).toMatchObject({
    title: 'Follow-up',
    body: 'How did your spell manifest?',
  });
});

it('flags a follow-up whose scheduling throws', async () => {
  scheduler.shouldFailScheduling = true;
  const [id] = await addFollowUps([60]);
  expect(await findFollowUp(context.database, id)).toMatchObject({
    state: 'scheduled',
    hasSchedulingError: true,
  });
});

it('clears the flag when a later run schedules the follow-up', async () => {
  scheduler.shouldFailScheduling = true;
  const [id] = await addFollowUps([60]);
  scheduler.shouldFailScheduling = false;
  await reconcileFollowUps(context);
  expect((await findFollowUp(context.database, id)).hasSchedulingError).toBe(
    false,
  );
});

it('marks overdue follow-ups as due when the scheduler cannot be read', async () => {
  const [id] = await addFollowUps([60]);
  jest
    .spyOn(scheduler, 'getPermission')
    .mockRejectedValue(new Error('injected failure'));
  await advanceAndReconcile(60);
  expect((await findFollowUp(context.database, id)).state).toBe('due');
});
