import { getOpfsDirectory, listOpfsFileNames } from './opfs';

const DIRECTORY_NAME = 'photos';

function ignoreNotFoundError(error: unknown): undefined {
  if (error instanceof DOMException && error.name === 'NotFoundError') {
    return undefined;
  }
  throw error;
}

async function findPhotoFile(fileName: string): Promise<File | undefined> {
  const directory = await getOpfsDirectory(DIRECTORY_NAME);
  return directory
    .getFileHandle(fileName)
    .then((handle) => handle.getFile())
    .catch(ignoreNotFoundError);
}

export async function writePhotoFile(
  fileName: string,
  bytes: Uint8Array<ArrayBuffer>,
): Promise<void> {
  const directory = await getOpfsDirectory(DIRECTORY_NAME);
  const handle = await directory.getFileHandle(fileName, { create: true });
  const stream = await handle.createWritable();
  await stream.write(bytes);
  await stream.close();
}

export async function readPhotoFile(
  fileName: string,
): Promise<Uint8Array<ArrayBuffer> | undefined> {
  const file = await findPhotoFile(fileName);
  return file && new Uint8Array(await file.arrayBuffer());
}

export async function acquirePhotoUri(fileName: string): Promise<string | undefined> {
  const file = await findPhotoFile(fileName);
  return file && URL.createObjectURL(file);
}

export function releasePhotoUri(uri: string): void {
  URL.revokeObjectURL(uri);
}

export async function deletePhotoFile(fileName: string): Promise<void> {
  const directory = await getOpfsDirectory(DIRECTORY_NAME);
  await directory.removeEntry(fileName).catch(ignoreNotFoundError);
}

export function listPhotoFileNames(): Promise<string[]> {
  return listOpfsFileNames(DIRECTORY_NAME);
}
