import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { loadBrowsePage } from '../../src/database/browseRepository';
import { findDraft } from '../../src/database/draftRepository';
import { listEntryRecordPage } from '../../src/database/entryRecord';
import { readSettings } from '../../src/database/settingsRepository';
import { DEFAULT_CRITERIA } from '../../src/domain/browseCriteria';
import { createFakeServices } from '../fakes/createFakeServices';
import { FakeDatabaseFile } from '../fakes/fakeDatabaseFile';
import expectedRecords from '../fixtures/database/format-1.records.json';
import { openTestJournal, saveInput } from '../support/journal';

function openFixture(fileName) {
  const { sqlite3 } = globalThis;
  const bytes = gunzipSync(readFileSync(`test/fixtures/database/${fileName}`));
  // sqlite-wasm accepts only the Uint8Array of its own realm, which is outside Jest's sandbox.
  const OuterUint8Array = sqlite3.wasm.heap8u().constructor;
  sqlite3.capi.sqlite3_js_posix_create_file(
    fileName,
    new OuterUint8Array(bytes),
  );
  const databaseFile = new FakeDatabaseFile(
    sqlite3,
    new sqlite3.oo1.DB(fileName),
  );
  return openTestJournal(
    createFakeServices({ databaseFile, now: new Date('2027-01-18T10:00:00Z') }),
  );
}

function readSchema({ database }) {
  return database.execute('SELECT name, sql FROM sqlite_schema ORDER BY name');
}

describe('a database of format 1', () => {
  let context;

  beforeEach(async () => {
    context = await openFixture('format-1.sqlite.gz');
  });

  it('has the schema of a new database once opened', async () => {
    expect(await readSchema(context)).toEqual(
      await readSchema(await openTestJournal()),
    );
  });

  it('returns every record', async () => {
    expect(await listEntryRecordPage(context.database, null, 100)).toEqual(
      expectedRecords,
    );
  });

  it('keeps its settings', async () => {
    expect(await readSettings(context.database)).toMatchObject({
      hemisphere: 'southern',
      lockEnabled: true,
      lockTimeoutSec: 60,
    });
  });

  it('is searchable', async () => {
    const { summaries } = await loadBrowsePage(context.database, {
      ...DEFAULT_CRITERIA,
      searchText: 'ferry',
    });
    expect(summaries).toHaveLength(1);
  });

  it('has a draft that can be saved', async () => {
    const draft = await findDraft(context.database, {
      kind: 'entry',
      entryType: 'spell',
    });
    expect(await saveInput(context, draft.values)).toMatchObject({
      entry: { title: 'Money bowl' },
      followUps: [{ dueAt: '2027-01-21T09:12:00.000Z' }],
    });
  });
});
