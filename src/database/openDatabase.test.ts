import { createTestServices } from '../../test/support/journal';
import { MIGRATIONS } from './migrations';
import { NewerDatabaseError, openDatabase } from './openDatabase';

it('migrates an empty database to the latest version', async () => {
  const { databaseFile } = createTestServices();
  await openDatabase(databaseFile.openDriver());
  expect(databaseFile.selectRows('PRAGMA user_version')).toEqual([
    { user_version: MIGRATIONS.length },
  ]);
});

it('enforces foreign keys', async () => {
  const database = await openDatabase(
    createTestServices().databaseFile.openDriver(),
  );
  await expect(
    database.execute("INSERT INTO entry_links VALUES ('a', 'b')"),
  ).rejects.toMatchObject({ message: expect.stringContaining('FOREIGN KEY') });
});

it('refuses a newer database without changing its bytes', async () => {
  const { databaseFile } = createTestServices();
  databaseFile.selectRows(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  const expectedBytes = Buffer.from(databaseFile.exportBytes());

  await expect(openDatabase(databaseFile.openDriver())).rejects.toBeInstanceOf(
    NewerDatabaseError,
  );

  expect(Buffer.from(databaseFile.exportBytes())).toEqual(expectedBytes);
});
