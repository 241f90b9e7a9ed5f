import { millisecondsInHour } from 'date-fns/constants';
import { openDatabase } from '../../src/database/openDatabase';
import { createOccurrence } from '../../src/domain/localTime';
import { deleteEntry } from '../../src/operations/deleteEntry';
import { reconcileFollowUps } from '../../src/operations/reconcileFollowUps';
import { runStartupTasks } from '../../src/operations/runStartupTasks';
import { saveEntry } from '../../src/operations/saveEntry';
import { saveReview } from '../../src/operations/saveReview';
import { setEntryArchived } from '../../src/operations/setEntryArchived';
import { AUDIO_DIRECTORY, getAudioPath } from '../../src/services/FileStore';
import {
  addEntry,
  createOffsetInput,
  createTestServices,
  loadEntryInput,
  openTestJournal,
  START_TIME,
} from '../support/journal';

/** Fails the statement at `failingIndex`. With `isKilled`, every later statement fails too, as after a process kill. */
async function runWithFailure(
  { databaseFile },
  failingIndex,
  isKilled,
  runOperation,
) {
  let statementCount = 0;
  databaseFile.beforeStatement = () => {
    const index = statementCount++;
    if (index === failingIndex || (isKilled && index > failingIndex)) {
      throw new Error(`SQLITE_IOERR: injected at statement ${index}`);
    }
  };
  const [{ status }] = await Promise.allSettled([runOperation()]);
  databaseFile.beforeStatement = null;
  return { statementCount, hasResolved: status === 'fulfilled' };
}

/** Returns every row, audio file and pending notification after a launch. */
async function restartAndReadState(services) {
  const context = await openTestJournal(services);
  await runStartupTasks(context);
  await reconcileFollowUps(context);
  const tables = services.databaseFile.selectRows(
    "SELECT name FROM pragma_table_list WHERE schema = 'main' AND type <> 'shadow'",
  );
  return {
    rows: Object.fromEntries(
      tables.map(({ name }) => [
        name,
        services.databaseFile.selectRows(`SELECT * FROM ${name}`),
      ]),
    ),
    fileNames: await services.files.listFileNames(AUDIO_DIRECTORY),
    pending: Object.fromEntries(services.scheduler.pending),
  };
}

/** Opens a journal whose spell has a tag, a link, a recording, and a due and a scheduled follow-up. */
async function openPopulatedJournal() {
  const context = await openTestJournal();
  const { files, clock } = context.services;
  await files.createDirectory(AUDIO_DIRECTORY);
  await files.writeText(getAudioPath('segment.wav'), 'audio');
  const dream = await addEntry(context, 'dream');
  const { entry } = await addEntry(context, 'spell', {
    tags: ['home'],
    linkedIds: [dream.entry.id],
    followUpMinutes: [60, 600],
    audioNotes: [
      {
        id: 'note',
        segments: [{ fileName: 'segment.wav', durationSec: 3 }],
        transcript: 'spoken',
        createdAt: START_TIME,
      },
    ],
  });
  clock.advanceTime(millisecondsInHour);
  await reconcileFollowUps(context);
  return { context, input: await loadEntryInput(context, entry.id) };
}

function saveEditedSpell({ context, input }) {
  const editedInput = {
    ...input,
    title: 'Edited',
    tags: ['work'],
    linkedIds: [],
    audioNotes: [],
    occurrence: createOccurrence(new Date('2027-01-16T09:00:00Z')),
    followUps: [...input.followUps, createOffsetInput(context, 900)],
  };
  return saveEntry(context, editedInput, { defaultTitle: 'Untitled' });
}

const OPERATIONS = {
  saveEntry: saveEditedSpell,
  saveReview: ({ context, input }) =>
    saveReview(context, {
      id: 'review',
      entryId: input.id,
      manifested: 'yes',
      outcome: 5,
      observations: 'done',
      followUps: [],
    }),
  setEntryArchived: ({ context, input }) =>
    setEntryArchived(context, input.id, true),
  deleteEntry: ({ context, input }) => deleteEntry(context, input.id),
};

describe.each([
  ['an I/O error', false],
  ['a process kill', true],
])('after %s at any statement', (_failureName, isKilled) => {
  it.each(Object.entries(OPERATIONS))(
    '%s leaves the new state if it resolved, and otherwise the old',
    async (_name, runOperation) => {
      async function runAndRestart(failingIndex) {
        const journal = await openPopulatedJournal();
        const result = await runWithFailure(
          journal.context.services,
          failingIndex,
          isKilled,
          () => runOperation(journal),
        );
        return {
          ...result,
          state: await restartAndReadState(journal.context.services),
        };
      }
      const oldState = await restartAndReadState(
        (await openPopulatedJournal()).context.services,
      );
      const { state: newState, statementCount } = await runAndRestart(Infinity);
      expect(newState).not.toEqual(oldState);

      for (let index = 0; index < statementCount; index++) {
        const { state, hasResolved } = await runAndRestart(index);
        expect({ index, state }).toEqual({
          index,
          state: hasResolved ? newState : oldState,
        });
      }
    },
  );

  it('the next launch completes the migration', async () => {
    async function migrateAndRestart(failingIndex) {
      const services = createTestServices();
      const result = await runWithFailure(
        services,
        failingIndex,
        isKilled,
        () => openDatabase(services.databaseFile.openDriver()),
      );
      return { ...result, state: await restartAndReadState(services) };
    }
    const { state: expectedState, statementCount } =
      await migrateAndRestart(Infinity);

    for (let index = 0; index < statementCount; index++) {
      expect((await migrateAndRestart(index)).state).toEqual(expectedState);
    }
  });
});
