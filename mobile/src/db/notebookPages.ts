import type { NotebookPage } from '~/lib/notebookPage';
import type { SqlExecutor, SqlValue } from '~/platform/sqliteTypes';

interface PageRow {
  id: string;
  date: string;
  body: string;
  created_at: string;
  updated_at: string;
  entry_ids_json: string;
}

async function queryPages(
  db: SqlExecutor,
  condition: string,
  parameters: SqlValue[] = [],
): Promise<NotebookPage[]> {
  const rows = await db.query<PageRow>(
    `SELECT notebook_pages.*,
       (SELECT json_group_array(entry_id ORDER BY sort_index) FROM notebook_page_entries
        WHERE page_id = notebook_pages.id) AS entry_ids_json
     FROM notebook_pages
     WHERE ${condition}
     ORDER BY date DESC, created_at DESC, id`,
    parameters,
  );
  return rows.map((row) => ({
    id: row.id,
    date: row.date,
    body: row.body,
    entryIds: JSON.parse(row.entry_ids_json) as string[],
    createdAt: row.created_at,
    updatedAt: row.updated_at,
  }));
}

/** Returns every page, latest first. */
export function listNotebookPages(db: SqlExecutor): Promise<NotebookPage[]> {
  return queryPages(db, 'TRUE');
}

export function listPagesLinkedToEntry(db: SqlExecutor, entryId: string): Promise<NotebookPage[]> {
  return queryPages(db, 'id IN (SELECT page_id FROM notebook_page_entries WHERE entry_id = ?)', [
    entryId,
  ]);
}

export async function findNotebookPage(
  db: SqlExecutor,
  pageId: string,
): Promise<NotebookPage | undefined> {
  const [page] = await queryPages(db, 'id = ?', [pageId]);
  return page;
}

/** Inserts or updates `page` and its links. A link to an Entry that does not exist is dropped. */
export async function saveNotebookPage(db: SqlExecutor, page: NotebookPage): Promise<void> {
  await db.execute(
    `INSERT INTO notebook_pages (id, date, body, created_at, updated_at) VALUES (?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET date = excluded.date, body = excluded.body,
       updated_at = excluded.updated_at`,
    [page.id, page.date, page.body, page.createdAt, page.updatedAt],
  );
  await db.execute('DELETE FROM notebook_page_entries WHERE page_id = ?', [page.id]);
  await db.execute(
    `INSERT INTO notebook_page_entries (page_id, entry_id, sort_index)
     SELECT ?, value, key FROM json_each(?) WHERE value IN (SELECT entries.id FROM entries)`,
    [page.id, JSON.stringify(page.entryIds)],
  );
}

export async function deleteNotebookPage(db: SqlExecutor, pageId: string): Promise<void> {
  await db.execute('DELETE FROM notebook_pages WHERE id = ?', [pageId]);
}

/** Does nothing if the page no longer exists. */
export async function linkEntryToPage(
  db: SqlExecutor,
  entryId: string,
  pageId: string,
  sortIndex: number,
): Promise<void> {
  await db.execute(
    `INSERT OR IGNORE INTO notebook_page_entries (page_id, entry_id, sort_index)
     SELECT id, ?, ? FROM notebook_pages WHERE id = ?`,
    [entryId, sortIndex, pageId],
  );
}
