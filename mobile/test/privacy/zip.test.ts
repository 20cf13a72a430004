import fc from 'fast-check';
import { strToU8 } from 'fflate';

import { ArchiveError } from '~/lib/archive/archiveError';
import {
  listZipMembers,
  MAX_MEMBER_BYTES,
  type RandomAccessFile,
  readZipMember,
} from '~/lib/archive/zipReader';
import { createZipWriter, type ZipWriter } from '~/lib/archive/zipWriter';

async function createZip(addMembers: (zip: ZipWriter) => Promise<void>): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const zip = createZipWriter(async (chunk) => void chunks.push(chunk));
  await addMembers(zip);
  await zip.finish();
  return new Uint8Array(Buffer.concat(chunks));
}

function toFile(bytes: Uint8Array): RandomAccessFile {
  return {
    size: bytes.length,
    read: async (offset, length) => bytes.slice(offset, offset + length),
  };
}

async function readAllMembers(archive: Uint8Array): Promise<Uint8Array[]> {
  const file = toFile(archive);
  const members = await listZipMembers(file);
  return Promise.all(members.map((member) => readZipMember(file, member)));
}

it('reads a stored member whose content has ZIP signatures', async () => {
  const content = strToU8('a PK\x03\x04 b PK\x07\x08 c PK\x01\x02 d PK\x05\x06 e'.repeat(3));

  const archive = await createZip((zip) => zip.addStored('photo.jpg', content));

  expect(await readAllMembers(archive)).toEqual([content]);
});

it('writes and lists more than 65,535 members', async () => {
  const memberCount = 66_000;
  const archive = await createZip(async (zip) => {
    for (let index = 0; index < memberCount; index++) {
      await zip.addStored(String(index), Uint8Array.of(index));
    }
  });

  expect((await listZipMembers(toFile(archive))).length).toBe(memberCount);
});

it('reads the ZIP64 fields that Info-ZIP writes', async () => {
  // Made with: printf fox > a.txt && zip -X -fz archive.zip a.txt
  const base64 =
    'UEsDBC0AAAAAANQpKF7m4KAP//////////8FABQAYS50eHQBABAAAwAAAAAAAAADAAAAAAAAAGZveFBLAQIeAy0AAAAA' +
    'ANQpKF7m4KAPAwAAAP////8FAAwAAAAAAAEAAACkgQAAAABhLnR4dAEACAADAAAAAAAAAFBLBgYsAAAAAAAAAB4DLQAA' +
    'AAAAAAAAAAEAAAAAAAAAAQAAAAAAAAA/AAAAAAAAADoAAAAAAAAAUEsGBwAAAAB5AAAAAAAAAAEAAABQSwUGAAAAAAEA' +
    'AQA/AAAA/////wAA';

  expect(await readAllMembers(new Uint8Array(Buffer.from(base64, 'base64')))).toEqual([
    strToU8('fox'),
  ]);
});

it('refuses to write a member that it could not read back', async () => {
  const content = new Uint8Array(MAX_MEMBER_BYTES + 1);

  await expect(createZip((zip) => zip.addDeflated('data.json', content))).rejects.toMatchObject({
    problem: 'oversizedMember',
    memberPath: 'data.json',
  });
});

it('never returns wrong content after a byte has changed', async () => {
  const content = strToU8('A vixen crossed the path at dawn. '.repeat(20));
  const archive = await createZip(async (zip) => {
    await zip.addDeflated('deflated.txt', content);
    await zip.addStored('stored.txt', content);
  });
  const offsetArbitrary = fc.nat({ max: archive.length - 1 });

  await fc.assert(
    fc.asyncProperty(offsetArbitrary, fc.nat({ max: 255 }), async (offset, byte) => {
      const damagedArchive = archive.slice().fill(byte, offset, offset + 1);

      const result = await readAllMembers(damagedArchive).catch((error: Error) => error);

      expect(result).toEqual(
        Array.isArray(result) ? result.map(() => content) : expect.any(ArchiveError),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});
