import type { ExportFile, PickedArchive } from './archiveFileTypes';
import { chooseFiles } from './fileInput';
import { getOpfsDirectory, listOpfsFileNames } from './opfs';

const DIRECTORY_NAME = 'archives';

let downloadUrl: string | undefined;

function downloadFile(file: File): void {
  downloadUrl = URL.createObjectURL(file);
  const link = document.createElement('a');
  link.href = downloadUrl;
  link.download = file.name;
  link.click();
}

export async function createExportFile(fileName: string): Promise<ExportFile> {
  const directory = await getOpfsDirectory(DIRECTORY_NAME);
  const handle = await directory.getFileHandle(fileName, { create: true });
  const stream = await handle.createWritable();
  return {
    write: (chunk) => stream.write(chunk),
    close: () => stream.close(),
    share: async () => downloadFile(await handle.getFile()),
  };
}

export async function pickArchive(signal: AbortSignal): Promise<PickedArchive | undefined> {
  const [file] = await chooseFiles({ accept: '.zip,application/zip', multiple: false }, signal);
  return (
    file && {
      name: file.name,
      size: file.size,
      read: async (offset, length) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    }
  );
}

export async function deleteArchiveFiles(): Promise<void> {
  if (downloadUrl !== undefined) {
    URL.revokeObjectURL(downloadUrl);
  }
  const directory = await getOpfsDirectory(DIRECTORY_NAME);
  for (const fileName of await listOpfsFileNames(DIRECTORY_NAME)) {
    await directory.removeEntry(fileName);
  }
}
