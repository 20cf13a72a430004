import { getOpfsDirectory, listOpfsFileNames } from './opfs';

const DIRECTORY_NAME = 'wipe-markers';

export async function createWipeMarker(name: string): Promise<void> {
  const directory = await getOpfsDirectory(DIRECTORY_NAME);
  await directory.getFileHandle(name, { create: true });
}

export function listWipeMarkers(): Promise<string[]> {
  return listOpfsFileNames(DIRECTORY_NAME);
}

export async function deleteWipeMarker(name: string): Promise<void> {
  const directory = await getOpfsDirectory(DIRECTORY_NAME);
  await directory.removeEntry(name);
}
