import type { Database as SqlJsDatabase } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import type { Database } from '@/database/types';

const sqlJs = initSqlJs();

/** A real SQLite database that outlives the app's connections, as a file on a phone does. */
export class SqliteFile {
  private constructor(private readonly sqlite: SqlJsDatabase) {}

  static async create(bytes?: Uint8Array): Promise<SqliteFile> {
    return new SqliteFile(new (await sqlJs).Database(bytes));
  }

  query(sql: string): Record<string, unknown>[] {
    return this.sqlite
      .exec(sql)
      .flatMap(({ columns, values }) =>
        values.map((row) => Object.fromEntries(columns.map((name, index) => [name, row[index]]))),
      );
  }

  exportBytes(): Uint8Array {
    return this.sqlite.export();
  }

  /** Implements the methods that the app uses as expo-sqlite does. */
  connect(): Database {
    const execAsync = async (sql: string) => void this.sqlite.exec(sql);
    return {
      execAsync,
      runAsync: async (sql, parameters) => this.sqlite.run(sql, parameters),
      getAllAsync: async (sql) => this.query(sql),
      closeAsync: async () => {},
      async withTransactionAsync(task) {
        try {
          await execAsync('BEGIN');
          await task();
          await execAsync('COMMIT');
        } catch (error) {
          await execAsync('ROLLBACK');
          throw error;
        }
      },
    };
  }
}
