export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Runs one statement that starts with SELECT and returns its rows. */
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** Runs one statement and returns the number of changed rows. */
  execute(sql: string, parameters?: SqlValue[]): Promise<number>;
}

export interface SqliteConnection extends SqlExecutor {
  /** Closes the connection and deletes the database file. */
  deleteFile(): Promise<void>;
}
