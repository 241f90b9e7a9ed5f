import type { SqlExecutor } from './Database';
import { MIGRATIONS } from './migrations';

/** Drops every table and creates it empty. Deleting rows instead would rewrite the search index once per entry. */
export async function recreateSchema(transaction: SqlExecutor): Promise<void> {
  // Newest first: a table is dropped before the tables that it references, so no foreign key cascades.
  const schemaObjects = await transaction.execute<{
    type: 'table' | 'view';
    name: string;
  }>(
    `SELECT type, name FROM sqlite_schema
     WHERE type IN ('table', 'view') AND name NOT GLOB 'sqlite_*'
       AND name NOT IN (SELECT name FROM pragma_table_list WHERE type = 'shadow')
     ORDER BY rowid DESC`,
  );
  for (const { type, name } of schemaObjects) {
    await transaction.execute(`DROP ${type} "${name}"`);
  }
  for (const statement of MIGRATIONS.flat()) {
    await transaction.execute(statement);
  }
}
