import { deleteDatabase, readDatabase } from '~/db/database';
import { getPhotoFileName, PHOTO_VARIANTS } from '~/lib/photo';
import { listPhotoFileNames } from '~/platform/photoFiles';
import * as sqlite from '~/platform/sqlite';
import { createDraftWriter } from '~/stores/drafts';
import { deleteEntryPermanently } from '~/stores/entries';
import { saveEntryForm } from '~/stores/entryForm';
import { deletePageWithUndo, loadNewPageForm, savePageForm } from '~/stores/notebook';
import { sweepPhotoStore } from '~/stores/photos';

import { addPage, createJob, openForm } from './support';
import { seedEntries } from '../../../dev/app/seedEntries';
import { GREY_HERON, RED_FOX } from '../../../dev/stand-ins/taxa';

const TABLES = [
  'entries',
  'entry_photos',
  'jobs',
  'job_photos',
  'notebook_pages',
  'notebook_page_entries',
  'drafts',
  'badges',
  'streak',
];

let remainingStatementCount = Infinity;

// Once the count is used up, every statement fails, as if the process had been killed. ROLLBACK
// passes because SQLite rolls back an unfinished transaction when the file is next opened.
beforeAll(() => {
  const { openSqliteConnection } = sqlite;
  const countStatement = (sql: string) => {
    if (sql !== 'ROLLBACK' && --remainingStatementCount < 0) {
      throw new Error('Interrupted');
    }
    return sql;
  };
  jest.spyOn(sqlite, 'openSqliteConnection').mockImplementation(async (fileName) => {
    const connection = await openSqliteConnection(fileName);
    return {
      ...connection,
      query: async (sql, parameters) => connection.query(countStatement(sql), parameters),
      execute: async (sql, parameters) => connection.execute(countStatement(sql), parameters),
    };
  });
});

function readTables() {
  return readDatabase((db) =>
    Promise.all(TABLES.map((table) => db.query<{ photo_id?: string }>(`SELECT * FROM ${table}`))),
  );
}

type PrepareOperation = (saved: {
  entryId: string;
  pageId: string;
}) => Promise<() => Promise<void>>;

/** Runs the operation on a new Dex with at most `statementCount` statements, then relaunches. */
async function runOperation(prepareOperation: PrepareOperation, statementCount: number) {
  await deleteDatabase();
  const [entryId] = await seedEntries([
    { taxon: GREY_HERON, photoCount: 2, createdAt: '2020-01-01T12:00:00.000Z' },
  ]);
  const operation = await prepareOperation({ entryId, pageId: await addPage('Frost', entryId) });
  const tablesBefore = await readTables();

  remainingStatementCount = statementCount;
  const [{ status }] = await Promise.allSettled([operation()]);
  const wasInterrupted = remainingStatementCount < 0;
  remainingStatementCount = Infinity;

  await sweepPhotoStore();
  return { status, wasInterrupted, tablesBefore, tablesAfter: await readTables() };
}

const OPERATIONS: Record<string, PrepareOperation> = {
  'saving a Job as an entry': async () => {
    const form = await openForm({ ...(await createJob()), taxonId: RED_FOX.id });
    createDraftWriter(form.target)({ note: 'By the gate' });
    return () => saveEntryForm(form, { ...form.baseValues, note: 'By the gate' });
  },
  'removing the photos of an entry': async ({ entryId }) => {
    const form = await openForm({ entryId });
    return () => saveEntryForm(form, { ...form.baseValues, photoIds: [] });
  },
  'deleting an entry':
    async ({ entryId }) =>
    () =>
      deleteEntryPermanently(entryId),
  'saving a page': async ({ entryId }) => {
    const form = await loadNewPageForm(entryId);
    return () => savePageForm(form, { ...form.baseValues, body: 'Thaw' });
  },
  'deleting a page':
    async ({ pageId }) =>
    () =>
      deletePageWithUndo(pageId),
};

test.each(Object.entries(OPERATIONS))(
  '%s is atomic when interrupted at any statement',
  async (_name, prepareOperation) => {
    const countRows = (tables: unknown[][]) => tables.map((rows) => rows.length);
    const completedRun = await runOperation(prepareOperation, Infinity);
    expect(countRows(completedRun.tablesAfter)).not.toEqual(countRows(completedRun.tablesBefore));

    let statementCount = 0;
    for (let wasInterrupted = true; wasInterrupted; statementCount++) {
      const run = await runOperation(prepareOperation, statementCount);
      if (run.status === 'rejected') {
        expect(run.tablesAfter).toEqual(run.tablesBefore);
      } else {
        expect(countRows(run.tablesAfter)).toEqual(countRows(completedRun.tablesAfter));
      }
      const referencedFileNames = run.tablesAfter
        .flat()
        .flatMap((row) => row.photo_id ?? [])
        .flatMap((photoId) => PHOTO_VARIANTS.map((variant) => getPhotoFileName(photoId, variant)));
      expect(new Set(await listPhotoFileNames())).toEqual(new Set(referencedFileNames));
      wasInterrupted = run.wasInterrupted;
    }
    expect(statementCount).toBeGreaterThan(3);
  },
);
