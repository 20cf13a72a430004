import { createReadStream } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';

import { isHiddenPath } from './archives';
import { isDownloadUrl, openDownload } from './download';
import type { InputFile } from './inputFile';
import type { Workspace } from './workspace';

type DiskFile = InputFile & { diskPath: string };

async function isRegularFile(filePath: string): Promise<boolean> {
  const stats = await stat(filePath).catch(() => undefined);
  return stats?.isFile() ?? false;
}

function createDiskFile(diskPath: string, workspace: Workspace): DiskFile {
  return {
    name: diskPath,
    diskPath,
    open: () => Promise.resolve(createReadStream(diskPath)),
    findSibling: async (relativePath) => {
      const siblingPath = path.join(path.dirname(diskPath), relativePath);
      const isOutsideDirectory = path.normalize(relativePath).split(path.sep).includes('..');
      const isValid = !isOutsideDirectory && !path.isAbsolute(relativePath);
      if (!isValid || !(await isRegularFile(siblingPath))) {
        return undefined;
      }
      workspace.companionPaths.add(siblingPath);
      return createDiskFile(siblingPath, workspace);
    },
  };
}

/** Lists the files at `location`, which is a file, a directory or an HTTP(S) URL. */
export async function listFiles(location: string, workspace: Workspace): Promise<DiskFile[]> {
  if (isDownloadUrl(location)) {
    const diskPath = await workspace.writeFile(await openDownload(location));
    return [{ ...createDiskFile(diskPath, workspace), name: location }];
  }
  if (!(await stat(location)).isDirectory()) {
    return [createDiskFile(path.normalize(location), workspace)];
  }
  const files: DiskFile[] = [];
  for (const relativePath of (await readdir(location, { recursive: true })).sort()) {
    const filePath = path.join(location, relativePath);
    if (!isHiddenPath(relativePath) && (await isRegularFile(filePath))) {
      files.push(createDiskFile(filePath, workspace));
    }
  }
  return files;
}
