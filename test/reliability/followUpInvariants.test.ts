import { millisecondsInMinute } from 'date-fns/constants';
import fc from 'fast-check';
import { listEntryIssues } from '../../src/domain/entry/entryValidation';
import { createOccurrence } from '../../src/domain/localTime';
import {
  postponeFollowUp,
  skipFollowUp,
} from '../../src/operations/deferFollowUp';
import { deleteEntry } from '../../src/operations/deleteEntry';
import {
  reconcileFollowUps,
  recreateTriggers,
} from '../../src/operations/reconcileFollowUps';
import { setEntryArchived } from '../../src/operations/setEntryArchived';
import {
  addEntry,
  addReview,
  countRows,
  createOffsetInput,
  loadEntryInput,
  openTestJournal,
  saveInput,
} from '../support/journal';

/** Runs `action` on one of the ids that `sql` selects, if there is any. */
function applyToSelectedId(sql, action) {
  return async (context, step) => {
    const rows = context.services.databaseFile.selectRows(sql);
    if (rows.length > 0) {
      await action(context, rows[step.targetIndex % rows.length].id, step);
    }
  };
}

async function editSpell(context, entryId, { minutes, flag }) {
  const input = await loadEntryInput(context, entryId);
  const castTimeMs =
    Date.parse(input.occurrence.occurredAt) +
    (flag ? minutes : -minutes) * millisecondsInMinute;
  const editedInput = {
    ...input,
    occurrence: createOccurrence(new Date(castTimeMs)),
    followUps: [
      ...input.followUps.slice(1),
      createOffsetInput(context, 10 * minutes),
    ],
  };
  if (
    listEntryIssues(editedInput, context.services.clock.getNow()).length === 0
  ) {
    await saveInput(context, editedInput);
  }
}

const ENTRY_IDS = 'SELECT id FROM entries';
const DUE_IDS = "SELECT id FROM follow_ups WHERE state = 'due'";

// Device events call the reconciliation that useReminderSync would. Operations must reconcile by themselves.
const ACTIONS = {
  save: (context, { offsets }) =>
    addEntry(context, 'spell', { followUpMinutes: offsets }),
  edit: applyToSelectedId(ENTRY_IDS, editSpell),
  archive: applyToSelectedId(ENTRY_IDS, (context, id) =>
    setEntryArchived(context, id, true),
  ),
  unarchive: applyToSelectedId(`${ENTRY_IDS} WHERE archived`, (context, id) =>
    setEntryArchived(context, id, false),
  ),
  delete: applyToSelectedId(ENTRY_IDS, deleteEntry),
  review: applyToSelectedId(ENTRY_IDS, (context, id, { flag, minutes }) =>
    addReview(
      context,
      id,
      flag
        ? {
            manifested: 'too_early',
            followUps: [createOffsetInput(context, minutes)],
          }
        : {},
    ),
  ),
  postpone: applyToSelectedId(DUE_IDS, (context, id, { minutes }) =>
    postponeFollowUp(
      context,
      id,
      createOffsetInput(context, minutes),
      new Date(0),
    ),
  ),
  skip: applyToSelectedId(DUE_IDS, skipFollowUp),
  advanceClock(context, { minutes }) {
    context.services.clock.advanceTime(minutes * millisecondsInMinute);
    return reconcileFollowUps(context);
  },
  delayDelivery(context, { minutes }) {
    context.services.scheduler.deliveryDelayMs = minutes * millisecondsInMinute;
  },
  changePermission(context, { flag }) {
    const { scheduler } = context.services;
    scheduler.promptAnswer = flag ? 'denied' : 'granted';
    scheduler.permission.notifications = scheduler.promptAnswer;
    return recreateTriggers(context);
  },
  changeSchedulerFailure(context, { flag }) {
    context.services.scheduler.shouldFailScheduling = flag;
    return reconcileFollowUps(context);
  },
  async restart(context) {
    Object.assign(context, await openTestJournal(context.services));
    await reconcileFollowUps(context);
  },
};

const minutesArbitrary = fc.integer({ min: 1, max: 300 });
const stepArbitrary = fc.record({
  action: fc.constantFrom(
    'save',
    'save',
    'advanceClock',
    ...Object.keys(ACTIONS),
  ),
  targetIndex: fc.nat(100),
  minutes: minutesArbitrary,
  offsets: fc.array(fc.integer({ min: 1, max: 900 }), {
    maxLength: 40,
    size: 'max',
  }),
  flag: fc.constantFrom(false, false, true),
});

function assertInvariants({ services }, previouslyPendingIds) {
  const { scheduler, databaseFile } = services;
  const followUps = databaseFile.selectRows(
    'SELECT id, state, due_at AS dueAt FROM follow_ups ORDER BY due_at',
  );
  const dueIds = followUps
    .filter(({ state }) => state === 'due')
    .map(({ id }) => id);
  const scheduled = followUps.filter(({ state }) => state === 'scheduled');
  const pendingIds = [...scheduler.pending.keys()];

  expect(pendingIds.length).toBeLessThanOrEqual(50);

  const lostTriggerIds = dueIds.filter(
    id =>
      previouslyPendingIds.includes(id) &&
      !scheduler.pending.has(id) &&
      !scheduler.displayed.has(id),
  );
  expect(lostTriggerIds).toEqual([]);

  // Times are compared, because follow-ups that are due together may take the last slot in either order.
  const freeSlotCount =
    50 - pendingIds.filter(id => dueIds.includes(id)).length;
  const triggerTimes = scheduled.flatMap(
    ({ id }) => scheduler.pending.get(id)?.dueAt.toISOString() ?? [],
  );
  expect(triggerTimes).toEqual(
    scheduled.slice(0, freeSlotCount).map(({ dueAt }) => dueAt),
  );

  const openIds = [...dueIds, ...scheduled.map(({ id }) => id)];
  expect(
    [...pendingIds, ...scheduler.displayed.keys()].filter(
      id => !openIds.includes(id),
    ),
  ).toEqual([]);

  expect(databaseFile.selectRows('PRAGMA foreign_key_check')).toEqual([]);
  expect(countRows(services, 'entry_search')).toBe(
    countRows(services, 'entries'),
  );
}

it('keeps notifications consistent with the database through random action sequences', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 10, maxLength: 40, size: 'max' }),
      async steps => {
        const context = await openTestJournal();
        const { scheduler } = context.services;
        for (const step of steps) {
          const previouslyPendingIds = [...scheduler.pending.keys()];
          await ACTIONS[step.action](context, step);
          if (
            scheduler.permission.notifications === 'granted' &&
            !scheduler.shouldFailScheduling
          ) {
            assertInvariants(context, previouslyPendingIds);
          }
        }
      },
    ),
    { seed: 20270115, numRuns: 150 },
  );
});
