import { createTestServices } from '../../test/support/journal';
import { createDatabase } from './Database';

async function createNumbersDatabase() {
  const database = createDatabase(
    createTestServices().databaseFile.openDriver(),
  );
  await database.execute('CREATE TABLE numbers (value INTEGER)');
  return database;
}

async function insertThenThrow(transaction) {
  await transaction.execute('INSERT INTO numbers VALUES (1)');
  throw new Error('injected failure');
}

it('rolls back a transaction whose work rejects', async () => {
  const database = await createNumbersDatabase();
  await expect(database.runTransaction(insertThenThrow)).rejects.toThrow(
    'injected failure',
  );
  expect(await database.execute('SELECT value FROM numbers')).toEqual([]);
});

it('keeps a concurrent statement out of an open transaction', async () => {
  const database = await createNumbersDatabase();
  await Promise.allSettled([
    database.runTransaction(insertThenThrow),
    database.execute('INSERT INTO numbers VALUES (2)'),
  ]);
  expect(await database.execute('SELECT value FROM numbers')).toEqual([
    { value: 2 },
  ]);
});
