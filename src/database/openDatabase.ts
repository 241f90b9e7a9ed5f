import type { SqlDriver } from '../services/SqlDriver';
import { createDatabase, type Database } from './Database';
import { MIGRATIONS } from './migrations';

export class NewerDatabaseError extends Error {
  constructor(version: number) {
    super(
      `Database user_version is ${version}; this build supports at most ${MIGRATIONS.length}`,
    );
  }
}

async function migrateDatabase(database: Database): Promise<void> {
  const [{ user_version: storedVersion }] = await database.execute<{
    user_version: number;
  }>('PRAGMA user_version');
  if (storedVersion > MIGRATIONS.length) {
    throw new NewerDatabaseError(storedVersion);
  }
  for (
    let version = storedVersion + 1;
    version <= MIGRATIONS.length;
    version++
  ) {
    await database.runTransaction(async transaction => {
      for (const statement of MIGRATIONS[version - 1]) {
        await transaction.execute(statement);
      }
      await transaction.execute(`PRAGMA user_version = ${version}`);
    });
  }
}

/** Configures and migrates the database. One that is newer or unreadable is closed unchanged. */
export async function openDatabase(driver: SqlDriver): Promise<Database> {
  const database = createDatabase(driver);
  try {
    // The default rollback journal is kept: a write-ahead log would retain deleted text.
    await database.execute('PRAGMA foreign_keys = ON');
    await database.execute('PRAGMA secure_delete = ON');
    // op-sqlite sets no temporary directory on Android, so VACUUM and large sorts would fail.
    await database.execute('PRAGMA temp_store = MEMORY');
    await migrateDatabase(database);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
