async function getPhotoDirectory(): Promise<FileSystemDirectoryHandle> {
  const rootDirectory = await navigator.storage.getDirectory();
  return rootDirectory.getDirectoryHandle('photos', { create: true });
}

function ignoreNotFoundError(error: unknown): undefined {
  if (error instanceof DOMException && error.name === 'NotFoundError') {
    return undefined;
  }
  throw error;
}

async function findPhotoFile(fileName: string): Promise<File | undefined> {
  const directory = await getPhotoDirectory();
  return directory
    .getFileHandle(fileName)
    .then((handle) => handle.getFile())
    .catch(ignoreNotFoundError);
}

export async function writePhotoFile(
  fileName: string,
  bytes: Uint8Array<ArrayBuffer>,
): Promise<void> {
  const directory = await getPhotoDirectory();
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
  const directory = await getPhotoDirectory();
  await directory.removeEntry(fileName).catch(ignoreNotFoundError);
}

export async function listPhotoFileNames(): Promise<string[]> {
  const directory = await getPhotoDirectory();
  const fileNames: string[] = [];
  for await (const fileName of directory.keys()) {
    fileNames.push(fileName);
  }
  return fileNames;
}
