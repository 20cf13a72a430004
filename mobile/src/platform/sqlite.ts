import { open } from '@op-engineering/op-sqlite';

import type { SqliteConnection, SqlValue } from './sqliteTypes';

export function openSqliteConnection(fileName: string): Promise<SqliteConnection> {
  const database = open({ name: fileName });
  return Promise.resolve({
    query: async <Row>(sql: string, parameters?: SqlValue[]) => {
      const { rows } = await database.execute(sql, parameters);
      return rows as Row[];
    },
    execute: async (sql, parameters) => {
      const { rowsAffected } = await database.execute(sql, parameters);
      return rowsAffected;
    },
    deleteFile: () => {
      database.delete();
      return Promise.resolve();
    },
  });
}
