import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { ExportFile, PickedArchive } from './archiveFileTypes';

function getArchiveDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'archives');
  directory.create({ idempotent: true });
  return directory;
}

export async function createExportFile(fileName: string): Promise<ExportFile> {
  const file = new File(getArchiveDirectory(), fileName);
  file.create({ overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return {
    write: async (chunk) => handle.writeBytes(chunk),
    close: async () => handle.close(),
    share: () => shareAsync(file.uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' }),
  };
}

function readFileRange(file: File, offset: number, length: number): Uint8Array<ArrayBuffer> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

/**
 * Resolves to undefined if the user cancels. `deleteArchiveFiles` deletes the working copy. The
 * system picker is modal, so `_signal` cannot abort while it is open.
 */
export async function pickArchive(_signal: AbortSignal): Promise<PickedArchive | undefined> {
  // No MIME type filter: mail and storage apps label ZIP files inconsistently.
  const { result: pickedFile } = await File.pickFileAsync({ multipleFiles: false });
  if (pickedFile === null) {
    return undefined;
  }
  // Some Android providers use an opaque document id, without an extension, as the name.
  const name = pickedFile.extension === '' ? undefined : pickedFile.name;
  const workingCopy = new File(getArchiveDirectory(), 'restore.zip');
  // iOS returns a temporary copy. Android returns the original, through a provider that may not seek.
  await (Platform.OS === 'ios'
    ? pickedFile.move(workingCopy, { overwrite: true })
    : pickedFile.copy(workingCopy, { overwrite: true }));
  return {
    name,
    size: workingCopy.size,
    read: async (offset, length) => readFileRange(workingCopy, offset, length),
  };
}

/** Deletes the app's own copies of exported and picked archives. */
export async function deleteArchiveFiles(): Promise<void> {
  getArchiveDirectory().delete();
}
