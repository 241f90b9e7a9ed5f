export type SqlValue = string | number | null;

/** One SQLite connection with FTS5. Numbers bind as doubles. */
export interface SqlDriver {
  execute(sql: string, parameters: SqlValue[]): Promise<unknown[]>;
  close(): void;
}
