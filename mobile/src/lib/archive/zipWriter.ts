import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import { ArchiveError } from './archiveError';
import { MAX_MEMBER_BYTES } from './zipReader';

/** Each call must complete before the next one starts. */
export interface ZipWriter {
  addStored(path: string, bytes: Uint8Array): Promise<void>;
  addDeflated(path: string, bytes: Uint8Array): Promise<void>;
  finish(): Promise<void>;
}

/**
 * Streams a ZIP archive to `write`, with one member in memory at a time. fflate switches to ZIP64
 * past 4 GiB or 65,535 members. A member that `readZipMember` would refuse is refused here too.
 */
export function createZipWriter(
  write: (chunk: Uint8Array<ArrayBuffer>) => Promise<void>,
): ZipWriter {
  const pendingChunks: Uint8Array<ArrayBuffer>[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) {
      await write(chunk);
    }
  }

  async function addMember(member: ZipPassThrough | ZipDeflate, bytes: Uint8Array): Promise<void> {
    if (bytes.length > MAX_MEMBER_BYTES) {
      throw new ArchiveError('oversizedMember', member.filename);
    }
    zip.add(member);
    member.push(bytes, true);
    await flushChunks();
  }

  return {
    addStored: (path, bytes) => addMember(new ZipPassThrough(path), bytes),
    addDeflated: (path, bytes) => addMember(new ZipDeflate(path), bytes),
    finish: async () => {
      zip.end();
      await flushChunks();
    },
  };
}
