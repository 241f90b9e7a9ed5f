import { openDatabase } from '../../src/database/openDatabase';
import { DETAILS_DEFINITIONS } from '../../src/domain/entry/definitions';
import {
  convertToEntryInput,
  createEntryInput,
} from '../../src/domain/entry/entryInput';
import { findEntryRecord } from '../../src/database/entryRecord';
import { createReviewInput } from '../../src/domain/review';
import { createOperationContext } from '../../src/operations/OperationContext';
import { saveEntry } from '../../src/operations/saveEntry';
import { saveReview } from '../../src/operations/saveReview';
import { createFakeServices } from '../fakes/createFakeServices';
import { FakeDatabaseFile } from '../fakes/fakeDatabaseFile';

/** A Friday, with a first-quarter moon in Aries. */
export const START_TIME = '2027-01-15T21:00:00.000Z';

export function createTestServices({ now = START_TIME, seed = 1 } = {}) {
  return createFakeServices({
    databaseFile: new FakeDatabaseFile(globalThis.sqlite3),
    now: new Date(now),
    seed,
  });
}

/** Opens the journal without the UI. Opening it again, or rendering the app, closes this context like a process kill. */
export async function openTestJournal(services = createTestServices()) {
  const database = await openDatabase(await services.openSqlDriver());
  return { ...createOperationContext(database, services), services };
}

export function createOffsetInput({ services }, offsetMinutes) {
  return {
    id: services.random.createId(),
    timing: { kind: 'offset', offsetMinutes },
    stored: null,
  };
}

/** Saves an entry and returns its record. `fields` overrides the editor's values; `details` may be partial. */
export async function addEntry(
  context,
  type,
  { occurredAt, details, followUpMinutes = [], ...fields } = {},
) {
  const { random, clock } = context.services;
  const input = {
    ...createEntryInput(
      type,
      random.createId(),
      occurredAt ? new Date(occurredAt) : clock.getNow(),
    ),
    details: { ...DETAILS_DEFINITIONS[type].emptyDetails, ...details },
    followUps: followUpMinutes.map(offsetMinutes =>
      createOffsetInput(context, offsetMinutes),
    ),
    ...fields,
  };
  return saveInput(context, input);
}

/** Returns the values that the editor would open with. */
export async function loadEntryInput(context, entryId) {
  const record = await findEntryRecord(context.database, entryId);
  return convertToEntryInput(record.entry, record);
}

export async function saveInput(context, input) {
  await saveEntry(context, input, { defaultTitle: 'Untitled' });
  return findEntryRecord(context.database, input.id);
}

/** Saves a review at the clock's time and returns the spell's record. */
export async function addReview(context, entryId, fields = {}) {
  await saveReview(context, {
    ...createReviewInput(context.services.random.createId(), entryId),
    manifested: 'yes',
    outcome: 4,
    ...fields,
  });
  return findEntryRecord(context.database, entryId);
}

export function countRows({ databaseFile }, table) {
  return databaseFile.selectRows(`SELECT count(*) AS rowCount FROM ${table}`)[0]
    .rowCount;
}

/** Makes each matching statement fail until the returned function is called. */
export function failStatements({ databaseFile }, statementPattern) {
  databaseFile.beforeStatement = sql => {
    if (statementPattern.test(sql)) {
      throw new Error('SQLITE_IOERR: injected failure');
    }
  };
  return () => {
    databaseFile.beforeStatement = null;
  };
}
