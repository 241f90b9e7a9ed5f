import type {
  Database,
  PreparedStatement,
  Sqlite3Static,
} from '@sqlite.org/sqlite-wasm';
import type { SqlDriver, SqlValue } from '../../src/services/SqlDriver';

/** Real SQLite, compiled to WebAssembly. Like a file on a phone, it outlives each driver that opens it. */
export class FakeDatabaseFile {
  /** Runs before each statement. Throw to inject a failure, or return a promise to delay the statement. */
  beforeStatement: ((sql: string) => void | Promise<void>) | null = null;

  private readonly sqlite3: Sqlite3Static;
  private readonly connection: Database;
  private openedDriver: SqlDriver | null = null;

  constructor(
    sqlite3: Sqlite3Static,
    connection: Database = new sqlite3.oo1.DB(),
  ) {
    this.sqlite3 = sqlite3;
    this.connection = connection;
  }

  openDriver(): SqlDriver {
    this.disconnectDriver();
    const driver: SqlDriver = {
      execute: async (sql, parameters) => {
        await this.beforeStatement?.(sql);
        if (this.openedDriver !== driver) {
          throw new Error('The database connection is closed');
        }
        return this.selectRows(sql, parameters);
      },
      close: () => {
        if (this.openedDriver === driver) {
          this.disconnectDriver();
        }
      },
    };
    this.openedDriver = driver;
    return driver;
  }

  /** Simulates a process kill: the driver stops working and its open transaction rolls back. */
  disconnectDriver() {
    this.openedDriver = null;
    if (this.sqlite3.capi.sqlite3_txn_state(this.connection, 'main') !== 0) {
      this.connection.exec('ROLLBACK');
    }
  }

  /** Runs a statement directly, without `beforeStatement`. */
  selectRows(
    sql: string,
    parameters: SqlValue[] = [],
  ): Record<string, SqlValue>[] {
    const statement = this.connection.prepare(sql);
    try {
      parameters.forEach((value, index) =>
        this.bindValue(statement, index + 1, value),
      );
      const columnNames =
        statement.columnCount > 0 ? statement.getColumnNames() : [];
      const rows: Record<string, SqlValue>[] = [];
      while (statement.step()) {
        rows.push(
          Object.fromEntries(
            columnNames.map((name, index) => [
              name,
              statement.get(index) as SqlValue,
            ]),
          ),
        );
      }
      return rows;
    } finally {
      statement.finalize();
    }
  }

  exportBytes(): Uint8Array {
    return this.sqlite3.capi.sqlite3_js_db_export(this.connection);
  }

  /** Binds every number as a double, as op-sqlite does. */
  private bindValue(
    statement: PreparedStatement,
    position: number,
    value: SqlValue,
  ) {
    if (typeof value === 'number') {
      this.sqlite3.capi.sqlite3_bind_double(statement, position, value);
    } else {
      statement.bind(position, value);
    }
  }
}
