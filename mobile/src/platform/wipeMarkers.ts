import { Directory, File, Paths } from 'expo-file-system';

// A marker is an empty file outside the database. Its name is its only data, so it is never
// partially written.

function getMarkerDirectory(): Directory {
  return new Directory(Paths.document, 'wipe-markers');
}

export async function createWipeMarker(name: string): Promise<void> {
  const file = new File(getMarkerDirectory(), name);
  if (!file.exists) {
    file.create({ intermediates: true });
  }
}

export async function listWipeMarkers(): Promise<string[]> {
  const directory = getMarkerDirectory();
  return directory.exists ? directory.list().map((file) => file.name) : [];
}

export async function deleteWipeMarker(name: string): Promise<void> {
  new File(getMarkerDirectory(), name).delete();
}
