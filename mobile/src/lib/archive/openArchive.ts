import { strFromU8 } from 'fflate';
import type { ZodType } from 'zod';

import { type ArchiveData, archiveDataSchema, hasValidReferences } from './archiveData';
import { ArchiveError } from './archiveError';
import { DATA_PATH, FORMAT_VERSION, MANIFEST_PATH, manifestSchema } from './manifest';
import { listZipMembers, type RandomAccessFile, readZipMember, type ZipMember } from './zipReader';

export interface Archive {
  data: ArchiveData;
  /** `path` is relative to the manifest. */
  readMember: (path: string) => Promise<Uint8Array<ArrayBuffer>>;
}

/** Returns undefined if `bytes` is not JSON that matches `schema`. */
function parseJson<Value>(bytes: Uint8Array, schema: ZodType<Value>): Value | undefined {
  try {
    return schema.parse(JSON.parse(strFromU8(bytes)));
  } catch {
    return undefined;
  }
}

/** Returns the path prefix of the manifest, which is not empty if the export was zipped again. */
async function findRootPath(file: RandomAccessFile, members: ZipMember[]): Promise<string> {
  let rootPath: string | undefined;
  for (const member of members.filter(({ path }) => path.split('/').pop() === MANIFEST_PATH)) {
    const manifest = parseJson(await readZipMember(file, member), manifestSchema);
    if (manifest === undefined) {
      continue;
    }
    if (manifest.formatVersion > FORMAT_VERSION) {
      throw new ArchiveError('newerFormat');
    }
    if (rootPath !== undefined) {
      throw new ArchiveError('multipleExports');
    }
    rootPath = member.path.slice(0, -MANIFEST_PATH.length);
  }
  if (rootPath === undefined) {
    throw new ArchiveError('foreign');
  }
  return rootPath;
}

/** Validates the manifest and data.json of an export. Rejects with an ArchiveError. */
export async function openArchive(file: RandomAccessFile): Promise<Archive> {
  const members = await listZipMembers(file);
  const rootPath = await findRootPath(file, members);
  const membersByPath = new Map(members.map((member) => [member.path, member]));
  const readMember = async (path: string) => {
    const member = membersByPath.get(rootPath + path);
    if (member === undefined) {
      throw new ArchiveError('missingMember', path);
    }
    return readZipMember(file, member);
  };

  const data = parseJson(await readMember(DATA_PATH), archiveDataSchema);
  if (data === undefined || !hasValidReferences(data)) {
    throw new ArchiveError('damagedMember', DATA_PATH);
  }
  return { data, readMember };
}
