export type SqlValue = string | number | null;

/** The part of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface Database {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
  closeAsync(): Promise<void>;
}

/** `Entity` as SQLite returns it, with each boolean as 0 or 1. */
export type StoredRow<Entity> = {
  [Key in keyof Entity]: Entity[Key] extends boolean ? number : Entity[Key];
};
