import { millisecondsInHour } from 'date-fns/constants';
import {
  insertSampleJournal,
  SAMPLE_YEAR,
} from '../../dev/sampleJournal/insertSampleJournal';
import {
  addEntry,
  countRows,
  failStatements,
  openTestJournal,
} from '../../test/support/journal';
import { upsertDraft } from '../database/draftRepository';
import { readSettings } from '../database/settingsRepository';
import { DEFAULT_SETTINGS } from '../domain/settings';
import { deleteAllData } from './deleteAllData';
import { updateSettings } from './updateSettings';

async function openFullJournal() {
  const context = await openTestJournal();
  await insertSampleJournal(context.database, context.services, SAMPLE_YEAR);
  const { entry } = await addEntry(context, 'spell', {
    followUpMinutes: [30, 120],
  });
  await upsertDraft(context.database, {
    target: { kind: 'entry', entryType: 'dream' },
    values: { title: 'Unsaved' },
    audioFileNames: [],
    updatedAt: entry.updatedAt,
  });
  await updateSettings(context, { lockEnabled: true, hemisphere: 'southern' });
  context.services.clock.advanceTime(millisecondsInHour);
  return context;
}

/** Returns each schema object, with its row count if it is a table. */
function describeDatabase({ services }) {
  return services.databaseFile
    .selectRows('SELECT type, name, sql FROM sqlite_schema ORDER BY name')
    .map(({ type, name, sql }) => ({
      sql,
      rowCount: type === 'table' ? countRows(services, name) : null,
    }));
}

it('leaves the schema and rows of a first launch', async () => {
  const context = await openFullJournal();
  await deleteAllData(context);
  expect(describeDatabase(context)).toEqual(
    describeDatabase(await openTestJournal()),
  );
});

it('empties a database whose schema VACUUM has reordered', async () => {
  const context = await openFullJournal();
  await context.database.execute('VACUUM');
  await deleteAllData(context);
  expect(countRows(context.services, 'entries')).toBe(0);
});

it.each([
  ['audio files', ({ files }) => files.contents.size],
  ['pending notifications', ({ scheduler }) => scheduler.pending.size],
  ['displayed notifications', ({ scheduler }) => scheduler.displayed.size],
  ['diagnostic events', ({ diagnostics }) => diagnostics.events.length],
])('removes the %s', async (_name, countItems) => {
  const context = await openFullJournal();
  expect(countItems(context.services)).toBeGreaterThan(0);
  await deleteAllData(context);
  expect(countItems(context.services)).toBe(0);
});

it('keeps a diagnostics opt-out and no other setting', async () => {
  const context = await openFullJournal();
  await updateSettings(context, { diagnostics: false });
  await deleteAllData(context);
  expect(await readSettings(context.database)).toEqual({
    ...DEFAULT_SETTINGS,
    diagnostics: false,
  });
});

it('changes nothing when the transaction fails', async () => {
  const context = await openFullJournal();
  const expectedDatabase = describeDatabase(context);
  const expectedFiles = new Map(context.services.files.contents);
  failStatements(context.services, /^CREATE TABLE reviews/);
  await expect(deleteAllData(context)).rejects.toThrow('injected failure');
  expect(describeDatabase(context)).toEqual(expectedDatabase);
  expect(context.services.files.contents).toEqual(expectedFiles);
});

it('still cancels notifications when a file cannot be deleted', async () => {
  const context = await openFullJournal();
  context.services.files.deletePath = () => Promise.reject(new Error('EIO'));
  await deleteAllData(context);
  expect(context.services.scheduler.pending.size).toBe(0);
});
