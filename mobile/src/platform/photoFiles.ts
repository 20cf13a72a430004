import { Directory, File, Paths } from 'expo-file-system';

// The functions are asynchronous because their browser implementations are.

function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'photos');
}

function findPhotoFile(fileName: string): File | undefined {
  const file = new File(getPhotoDirectory(), fileName);
  return file.exists ? file : undefined;
}

export async function writePhotoFile(
  fileName: string,
  bytes: Uint8Array<ArrayBuffer>,
): Promise<void> {
  const directory = getPhotoDirectory();
  directory.create({ idempotent: true });
  new File(directory, fileName).write(bytes);
}

export async function readPhotoFile(
  fileName: string,
): Promise<Uint8Array<ArrayBuffer> | undefined> {
  return findPhotoFile(fileName)?.bytes();
}

/** Returns a URI for displaying the file. The caller must pass it to `releasePhotoUri`. */
export async function acquirePhotoUri(fileName: string): Promise<string | undefined> {
  return findPhotoFile(fileName)?.uri;
}

export function releasePhotoUri(_uri: string): void {
  // A file URI holds no resource.
}

export async function deletePhotoFile(fileName: string): Promise<void> {
  findPhotoFile(fileName)?.delete();
}

export async function listPhotoFileNames(): Promise<string[]> {
  const directory = getPhotoDirectory();
  return directory.exists ? directory.list().map((file) => file.name) : [];
}
