import type { SqlValue } from '../services/SqlDriver';
import type { SqlExecutor } from './Database';

/**
 * Inserts `row`, or updates the row that has the same `keyColumn`.
 * `table` and the keys of `row` become SQL, so they must be constants.
 */
export async function upsertRow(
  executor: SqlExecutor,
  table: string,
  keyColumn: string,
  row: Record<string, SqlValue>,
): Promise<void> {
  const columns = Object.keys(row);
  const assignments = columns
    .filter(column => column !== keyColumn)
    .map(column => `${column} = excluded.${column}`);
  await executor.execute(
    `INSERT INTO ${table} (${columns.join(', ')})
     VALUES (${columns.map(() => '?').join(', ')})
     ON CONFLICT (${keyColumn}) DO UPDATE SET ${assignments.join(', ')}`,
    Object.values(row),
  );
}
