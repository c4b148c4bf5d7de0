import type { Database } from '@/database/types';

let openTransactionCount = 0;

export function countOpenTransactions(): number {
  return openTransactionCount;
}

/** Wraps `database` so that a write statement fails whenever `shouldFailWrite` returns true. */
export function addWriteFaults(database: Database, shouldFailWrite: () => boolean): Database {
  return {
    execAsync: (sql) => database.execAsync(sql),
    getAllAsync: (sql) => database.getAllAsync(sql),
    withTransactionAsync(task) {
      openTransactionCount += 1;
      return database.withTransactionAsync(task).finally(() => (openTransactionCount -= 1));
    },
    closeAsync: () => database.closeAsync(),
    async runAsync(sql, parameters) {
      if (shouldFailWrite()) throw new Error('SQLITE_FULL: database or disk is full');
      return database.runAsync(sql, parameters);
    },
  };
}
