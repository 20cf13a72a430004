// The browser's origin private file system. Only `.web` modules import this one.

const directoriesByName = new Map<string, FileSystemDirectoryHandle>();

export async function getOpfsDirectory(directoryName: string): Promise<FileSystemDirectoryHandle> {
  let directory = directoriesByName.get(directoryName);
  if (directory === undefined) {
    const rootDirectory = await navigator.storage.getDirectory();
    directory = await rootDirectory.getDirectoryHandle(directoryName, { create: true });
    directoriesByName.set(directoryName, directory);
  }
  return directory;
}

export async function listOpfsFileNames(directoryName: string): Promise<string[]> {
  const directory = await getOpfsDirectory(directoryName);
  const fileNames: string[] = [];
  for await (const fileName of directory.keys()) {
    fileNames.push(fileName);
  }
  return fileNames;
}
