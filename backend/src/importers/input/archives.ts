import { createReadStream } from 'node:fs';
import path from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';

import { fileTypeFromBuffer } from 'file-type';
import { extract } from 'tar-stream';

import { type InputFile, readStreamStart, transformStream } from './inputFile';
import type { Workspace } from './workspace';
import { ImportError } from '../importError';

const SIGNATURE_BYTE_COUNT = 4100;
const MAX_NESTING_DEPTH = 4;

/** The function that opens each member of an archive, by the member's path. */
type ArchiveMembers = Map<string, InputFile['open']>;

export interface UnpackedFile {
  file: InputFile;
  contentType: 'text' | 'spreadsheet' | 'image';
}

/** Whether `filePath` is, or is inside, operating system metadata such as __MACOSX or .DS_Store. */
export function isHiddenPath(filePath: string): boolean {
  return /(^|[/\\])(\.|__MACOSX)/.test(filePath);
}

async function readZipMembers(filePath: string, workspace: Workspace): Promise<ArchiveMembers> {
  const zipFile = await workspace.openZipFile(filePath);
  const members: ArchiveMembers = new Map();
  for await (const entry of zipFile.eachEntry()) {
    if (!entry.fileName.endsWith('/')) {
      members.set(path.posix.normalize(entry.fileName), () => zipFile.openReadStreamPromise(entry));
    }
  }
  return members;
}

/** A tar archive has no index, so its members are copied to temporary files. */
async function readTarMembers(file: InputFile, workspace: Workspace): Promise<ArchiveMembers> {
  const members: ArchiveMembers = new Map();
  const extractor = extract();
  const copyMembers = async () => {
    for await (const entry of extractor) {
      const filePath = await workspace.writeFile(Readable.from(entry));
      if (entry.header.type === 'file') {
        const openCopy = () => Promise.resolve(createReadStream(filePath));
        members.set(path.posix.normalize(entry.header.name), openCopy);
      }
    }
  };
  await Promise.all([pipeline(await file.open(), extractor), copyMembers()]);
  return members;
}

function listMemberFiles(archiveName: string, members: ArchiveMembers): InputFile[] {
  const filesByPath = new Map<string, InputFile>();
  for (const [memberPath, open] of members) {
    if (!isHiddenPath(memberPath)) {
      filesByPath.set(memberPath, {
        name: `${archiveName}/${memberPath}`,
        open,
        findSibling: (relativePath) =>
          Promise.resolve(filesByPath.get(path.posix.join(memberPath, '..', relativePath))),
      });
    }
  }
  return [...filesByPath.values()];
}

function decompressFile(file: InputFile): InputFile {
  return {
    name: file.name,
    open: async () => transformStream(await file.open(), createGunzip({ chunkSize: 64 * 1024 })),
    findSibling: (relativePath) => file.findSibling(relativePath),
  };
}

/** Returns `file` itself, or the files inside it if its content is gzip, ZIP or tar. */
export async function unpackFile(
  file: InputFile & { diskPath?: string },
  workspace: Workspace,
  depth = 0,
): Promise<UnpackedFile[]> {
  if (depth > MAX_NESTING_DEPTH) {
    throw new ImportError(`archives are nested more than ${MAX_NESTING_DEPTH} levels deep`);
  }
  const unpackMembers = async (members: ArchiveMembers) => {
    const files: UnpackedFile[] = [];
    for (const member of listMemberFiles(file.name, members)) {
      files.push(...(await unpackFile(member, workspace, depth + 1)));
    }
    return files;
  };

  const signature = await readStreamStart(await file.open(), SIGNATURE_BYTE_COUNT);
  const fileType = await fileTypeFromBuffer(signature);
  switch (fileType?.ext) {
    case 'gz':
    case 'tar.gz':
      return unpackFile(decompressFile(file), workspace, depth + 1);
    case 'tar':
      return unpackMembers(await readTarMembers(file, workspace));
    case 'zip':
    case 'xlsx': {
      const filePath = file.diskPath ?? (await workspace.writeFile(await file.open()));
      const members = await readZipMembers(filePath, workspace);
      const isWorkbook = members.has('xl/workbook.xml');
      return isWorkbook ? [{ file, contentType: 'spreadsheet' }] : unpackMembers(members);
    }
    default:
      return [{ file, contentType: fileType?.mime.startsWith('image/') ? 'image' : 'text' }];
  }
}
