import {
  createAudioNoteInput,
  dumpJournal,
  exportArchive,
  importArchive,
  listTemporaryPaths,
  openSecondJournal,
} from '../../../test/support/backup';
import {
  addEntry,
  addReview,
  openTestJournal,
} from '../../../test/support/journal';
import { runStartupTasks } from '../runStartupTasks';

let archive;
let noteId;
let oldDump;
let newDump;
let statementCount = 0;
let fileAccessCount = 0;

/** Opens a journal that has an older version of the backup's note. */
async function openDestination() {
  const context = await openSecondJournal();
  await addEntry(context, 'note', {
    id: noteId,
    body: 'Older',
    audioNotes: [await createAudioNoteInput(context, 'local audio')],
  });
  return context;
}

async function restartJournal({ services }) {
  services.databaseFile.beforeStatement = null;
  services.files.beforeAccess = null;
  await runStartupTasks(await openTestJournal(services));
}

/** Returns a hook that calls `injectFault` on the call with index `faultIndex`. */
function createFaultHook(faultIndex, injectFault) {
  let callIndex = 0;
  return () => (callIndex++ === faultIndex ? injectFault() : undefined);
}

function throwIoError() {
  throw new Error('EIO: injected failure');
}

/** Expects the new journal when the restore resolves, and the old one when it rejects. */
async function expectAtomicRestore(context) {
  const expectedDump = await importArchive(context, archive).then(
    () => newDump,
    () => oldDump,
  );
  await restartJournal(context);
  expect(dumpJournal(context)).toEqual(expectedDump);
}

beforeAll(async () => {
  const source = await openTestJournal();
  source.services.clock.advanceTime(1000);
  const note = await addEntry(source, 'note', { body: 'Newer', tags: ['owl'] });
  noteId = note.entry.id;
  const spell = await addEntry(source, 'spell', {
    linkedIds: [noteId],
    followUpMinutes: [60],
    audioNotes: [await createAudioNoteInput(source, 'backup audio')],
  });
  await addReview(source, spell.entry.id);
  archive = await exportArchive(source);

  const destination = await openDestination();
  oldDump = dumpJournal(destination);
  destination.services.databaseFile.beforeStatement = () => statementCount++;
  destination.services.files.beforeAccess = () => fileAccessCount++;
  await importArchive(destination, archive);
  newDump = dumpJournal(destination);
});

it('is atomic when any statement fails', async () => {
  expect.hasAssertions();
  for (let index = 0; index < statementCount; index++) {
    const context = await openDestination();
    context.services.databaseFile.beforeStatement = createFaultHook(
      index,
      throwIoError,
    );
    await expectAtomicRestore(context);
  }
});

it('is atomic when any file access fails', async () => {
  expect.hasAssertions();
  for (let index = 0; index < fileAccessCount; index++) {
    const context = await openDestination();
    context.services.files.beforeAccess = createFaultHook(index, throwIoError);
    await expectAtomicRestore(context);
  }
});

describe('after a kill at any statement and a restart', () => {
  const restartedContexts = [];

  beforeAll(async () => {
    for (let index = 0; index < statementCount; index++) {
      const context = await openDestination();
      // The statement never settles, so no rollback or cleanup code runs.
      await new Promise(resolve => {
        context.services.databaseFile.beforeStatement = createFaultHook(
          index,
          () => new Promise(() => resolve()),
        );
        importArchive(context, archive);
      });
      await restartJournal(context);
      restartedContexts.push(context);
    }
  });

  it('has either the old journal or the new one', () => {
    const dumpTexts = restartedContexts.map(context =>
      JSON.stringify(dumpJournal(context)),
    );
    expect([...new Set(dumpTexts)].map(text => JSON.parse(text))).toEqual([
      oldDump,
      newDump,
    ]);
  });

  it('has no temporary file and no picker copy', () => {
    expect.hasAssertions();
    for (const { services } of restartedContexts) {
      expect(listTemporaryPaths(services)).toEqual([]);
      expect(services.backup.documentPicker.hasImportCopy).toBe(false);
    }
  });
});

it.each(['decrypting', 'validating', 'merging'])(
  'keeps the old journal when aborted while %s',
  async abortedStage => {
    const context = await openDestination();
    const controller = new AbortController();
    await expect(
      importArchive(context, archive, {
        signal: controller.signal,
        onProgress: stage => stage === abortedStage && controller.abort(),
      }),
    ).rejects.toThrow();
    expect(dumpJournal(context)).toEqual(oldDump);
  },
);
