import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { strFromU8, strToU8, type Unzipped, unzipSync, zipSync } from 'fflate';

import { readDatabase } from '~/db/database';
import type { ArchiveData } from '~/lib/archive/archiveData';
import { listPhotoFileNames, readPhotoFile } from '~/platform/photoFiles';
import { exportAll } from '~/stores/exportAll';
import { syncFollows } from '~/stores/followSync';
import { restoreFromExport } from '~/stores/restore';
import { type TransferOutcome, useTransferStore } from '~/stores/transfer';

export function getTransferOutcome(): TransferOutcome | undefined {
  const transfer = useTransferStore.getState();
  return transfer.status === 'finished' ? transfer.outcome : undefined;
}

/** Runs "Export all" and returns the content of the shared file. */
export async function exportArchive(): Promise<Uint8Array> {
  await exportAll();
  return new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '').bytes();
}

/** Runs "Restore from an export" with `archive` as the picked file, named picked.zip. */
export async function restoreArchive(archive: Uint8Array): Promise<TransferOutcome | undefined> {
  const file = new File(Paths.cache, 'picked.zip');
  file.write(archive);
  File.pickFileAsync = jest.fn().mockResolvedValue({ result: file, canceled: false });
  await restoreFromExport();
  await syncFollows();
  return getTransferOutcome();
}

export function readTextMember(archive: Uint8Array, path: string): string {
  return strFromU8(unzipSync(archive)[path] ?? new Uint8Array());
}

export function readDataJson(archive: Uint8Array): ArchiveData {
  return JSON.parse(readTextMember(archive, 'data.json'));
}

/** Zips `archive` again. A string replaces a member's content, and undefined deletes the member. */
export function replaceMembers(archive: Uint8Array, changes: Record<string, string | undefined>) {
  const members: Unzipped = unzipSync(archive, { filter: ({ name }) => !(name in changes) });
  for (const [path, text] of Object.entries(changes)) {
    if (text !== undefined) {
      members[path] = strToU8(text);
    }
  }
  return zipSync(members);
}

function parseJsonColumns(row: object): object {
  return Object.fromEntries(
    Object.entries(row).map(([column, value]) => [
      column,
      column.endsWith('_json') ? JSON.parse(value) : value,
    ]),
  );
}

/** Returns the rows of every table except `excludedTables`, and the photo files. */
export async function readDeviceState(excludedTables: string[] = []) {
  const rowsByTable: Record<string, object[]> = {};
  await readDatabase(async (db) => {
    const tables = await db.query<{ name: string }>(
      "SELECT name FROM sqlite_master WHERE type = 'table'",
    );
    for (const { name } of tables.filter((table) => !excludedTables.includes(table.name))) {
      const rows = await db.query<object>(`SELECT * FROM ${name} ORDER BY 1`);
      rowsByTable[name] = rows.map(parseJsonColumns);
    }
  });
  const contentByFileName: Record<string, string> = {};
  for (const fileName of await listPhotoFileNames()) {
    // A restore encodes each thumbnail again, so only its existence can be compared.
    const bytes = fileName.includes('thumbnail') ? [] : await readPhotoFile(fileName);
    contentByFileName[fileName] = Buffer.from(bytes ?? []).toString('base64');
  }
  return { rowsByTable, contentByFileName };
}
