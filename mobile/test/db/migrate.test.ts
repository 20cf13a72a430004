import { applyMigrations } from '~/db/migrate';
import { openSqliteConnection } from '~/platform/sqlite';
import type { SqliteConnection } from '~/platform/sqliteTypes';

const CREATE_TABLE = ['CREATE TABLE notes (body TEXT)', "INSERT INTO notes VALUES ('saved')"];
const REBUILD_TABLE = [
  'CREATE TABLE rebuilt (body TEXT, title TEXT)',
  'INSERT INTO rebuilt (body) SELECT body FROM notes',
  'DROP TABLE notes',
  'ALTER TABLE rebuilt RENAME TO notes',
];

let db: SqliteConnection;

beforeEach(async () => {
  db = await openSqliteConnection('migrations.db');
});
afterEach(() => db.deleteFile());

it.each([0, 1, 2, 3, 4])(
  'keeps saved rows when a migration fails after %d statements',
  async (statementCount) => {
    const failingMigration = [...REBUILD_TABLE.slice(0, statementCount), 'INVALID STATEMENT'];
    await expect(applyMigrations(db, [CREATE_TABLE, failingMigration])).rejects.toThrow(
      'syntax error',
    );

    await applyMigrations(db, [CREATE_TABLE, REBUILD_TABLE]);

    expect(await db.query('SELECT * FROM notes')).toEqual([{ body: 'saved', title: null }]);
  },
);

it('refuses a database from a newer release', async () => {
  await applyMigrations(db, [CREATE_TABLE, REBUILD_TABLE]);

  await expect(applyMigrations(db, [CREATE_TABLE])).rejects.toThrow('version 2 is newer');
});
