import type { DraftTarget } from '~/lib/draft';
import type { SqlExecutor } from '~/platform/sqliteTypes';

/** A draft without changes exists only to reference photos. */
const HAS_CHANGES = "values_json <> '{}'";

export async function listDraftKeys(db: SqlExecutor): Promise<string[]> {
  const rows = await db.query<{ key: string }>(`SELECT key FROM drafts WHERE ${HAS_CHANGES}`);
  return rows.map((row) => row.key);
}

export async function findDraft<Values>(
  db: SqlExecutor,
  { key }: DraftTarget,
): Promise<Partial<Values> | undefined> {
  const [row] = await db.query<{ values_json: string }>(
    `SELECT values_json FROM drafts WHERE key = ? AND ${HAS_CHANGES}`,
    [key],
  );
  return row && (JSON.parse(row.values_json) as Partial<Values>);
}

export async function saveDraft(
  db: SqlExecutor,
  target: DraftTarget,
  changes: object,
): Promise<void> {
  await db.execute(
    `INSERT INTO drafts (key, entry_id, job_id, page_id, values_json) VALUES (?, ?, ?, ?, ?)
     ON CONFLICT (key) DO UPDATE SET values_json = excluded.values_json`,
    [
      target.key,
      target.entryId ?? null,
      target.jobId ?? null,
      target.pageId ?? null,
      JSON.stringify(changes),
    ],
  );
}

/** Keeps the photo `photoId` referenced until the draft is deleted. */
export async function linkDraftPhoto(
  db: SqlExecutor,
  target: DraftTarget,
  photoId: string,
): Promise<void> {
  await saveDraft(db, target, (await findDraft(db, target)) ?? {});
  await db.execute('INSERT INTO draft_photos (draft_key, photo_id) VALUES (?, ?)', [
    target.key,
    photoId,
  ]);
}

/** Returns the ids of the photos that the draft referenced. */
export async function deleteDraft(db: SqlExecutor, { key }: DraftTarget): Promise<string[]> {
  const rows = await db.query<{ photo_id: string }>(
    'SELECT photo_id FROM draft_photos WHERE draft_key = ?',
    [key],
  );
  await db.execute('DELETE FROM drafts WHERE key = ?', [key]);
  return rows.map((row) => row.photo_id);
}
