import type { SqlDriver, SqlValue } from '../services/SqlDriver';
import { createTaskQueue } from '../services/taskQueue';

/** The database, or a transaction on it. Repositories accept either. */
export interface SqlExecutor {
  execute<Row = never>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface Database extends SqlExecutor {
  /** Commits when `work` resolves and rolls back when it rejects. Using the database itself inside `work` deadlocks. */
  runTransaction<Result>(
    work: (transaction: SqlExecutor) => Promise<Result>,
  ): Promise<Result>;
  close(): Promise<void>;
}

/** Serializes access to `driver`, so that no statement joins another caller's transaction. */
export function createDatabase(driver: SqlDriver): Database {
  const enqueueTask = createTaskQueue();
  const connection: SqlExecutor = {
    execute: <Row>(sql: string, parameters: SqlValue[] = []) =>
      driver.execute(sql, parameters) as Promise<Row[]>,
  };

  return {
    execute: (sql, parameters) =>
      enqueueTask(() => connection.execute(sql, parameters)),
    runTransaction: work =>
      enqueueTask(async () => {
        try {
          await connection.execute('BEGIN IMMEDIATE');
          const result = await work(connection);
          await connection.execute('COMMIT');
          return result;
        } catch (error) {
          // SQLite rolls back by itself after some errors, such as a full disk; ROLLBACK then fails.
          await connection.execute('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
    close: () => enqueueTask(async () => driver.close()),
  };
}
