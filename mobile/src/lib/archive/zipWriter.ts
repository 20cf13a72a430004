import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import { ArchiveError } from './archiveError';
import { MAX_MEMBER_BYTES } from './zipReader';

export interface ZipInput {
  path: string;
  bytes: Uint8Array;
  isCompressible: boolean;
}

/**
 * Streams `members` to `write` as a ZIP archive, with one member in memory at a time. fflate
 * switches to ZIP64 past 4 GiB or 65,535 members.
 */
export async function writeZip(
  members: AsyncIterable<ZipInput>,
  write: (chunk: Uint8Array<ArrayBuffer>) => Promise<void>,
): Promise<void> {
  const pendingChunks: Uint8Array<ArrayBuffer>[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    pendingChunks.push(chunk);
  });
  const flushChunks = async () => {
    for (const chunk of pendingChunks.splice(0)) {
      await write(chunk);
    }
  };

  for await (const { path, bytes, isCompressible } of members) {
    if (bytes.length > MAX_MEMBER_BYTES) {
      throw new ArchiveError('oversizedMember', path);
    }
    const member = isCompressible ? new ZipDeflate(path) : new ZipPassThrough(path);
    zip.add(member);
    member.push(bytes, true);
    await flushChunks();
  }
  zip.end();
  await flushChunks();
}
