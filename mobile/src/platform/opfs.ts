// The browser's origin private file system. Only `.web` modules import this one.

export async function getOpfsDirectory(directoryName: string): Promise<FileSystemDirectoryHandle> {
  const rootDirectory = await navigator.storage.getDirectory();
  return rootDirectory.getDirectoryHandle(directoryName, { create: true });
}

export async function listOpfsFileNames(directoryName: string): Promise<string[]> {
  const directory = await getOpfsDirectory(directoryName);
  const fileNames: string[] = [];
  for await (const fileName of directory.keys()) {
    fileNames.push(fileName);
  }
  return fileNames;
}
