import { open } from '@op-engineering/op-sqlite';
import type { SqlDriver } from '../SqlDriver';
import { createExcludedDirectory, PRIVATE_DIRECTORY } from './privateDirectory';

export async function openSqlDriver(): Promise<SqlDriver> {
  await createExcludedDirectory(PRIVATE_DIRECTORY);
  const connection = open({
    name: 'journal.sqlite',
    location: PRIVATE_DIRECTORY,
  });
  return {
    execute: async (sql, parameters) =>
      (await connection.execute(sql, parameters)).rows,
    close: () => connection.close(),
  };
}
