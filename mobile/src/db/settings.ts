import { type Preferences, preferencesSchema } from '~/lib/preferences';
import type { SqlExecutor } from '~/platform/sqliteTypes';

async function getAllSettings(db: SqlExecutor): Promise<Record<string, unknown>> {
  const rows = await db.query<{ key: string; value_json: string }>(
    'SELECT key, value_json FROM settings',
  );
  return Object.fromEntries(rows.map((row) => [row.key, JSON.parse(row.value_json)]));
}

export async function getPreferences(db: SqlExecutor): Promise<Preferences> {
  return preferencesSchema.parse(await getAllSettings(db));
}

export async function findTextSetting(db: SqlExecutor, key: string): Promise<string | undefined> {
  const value = (await getAllSettings(db))[key];
  return typeof value === 'string' ? value : undefined;
}

export async function saveSettings(
  db: SqlExecutor,
  values: Record<string, string | boolean>,
): Promise<void> {
  for (const [key, value] of Object.entries(values)) {
    await db.execute('INSERT OR REPLACE INTO settings (key, value_json) VALUES (?, ?)', [
      key,
      JSON.stringify(value),
    ]);
  }
}
