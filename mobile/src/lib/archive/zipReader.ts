import { buf as computeCrc32 } from 'crc-32';
import { inflateSync, strFromU8 } from 'fflate';

import { ArchiveError } from './archiveError';

// fflate's own readers cannot restore an export. `unzipSync` needs the whole archive in memory, and
// `Unzip` ends a streamed member at the first ZIP signature in its data, which a JPEG can contain.
// This module reads the central directory instead. Field offsets are those of PKWARE's APPNOTE.

/** Bounds the memory that one member, or the central directory, can take. */
export const MAX_MEMBER_BYTES = 256 * 1024 * 1024;

const LOCAL_HEADER = { signature: 0x04034b50, size: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, size: 46 };
const END_RECORD = { signature: 0x06054b50, size: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, size: 20 };
const ZIP64_END_RECORD_SIZE = 56;
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_SENTINEL = 0xffffffff;
const MAX_COMMENT_BYTES = 0xffff;
const METHOD_STORED = 0;
const METHOD_DEFLATED = 8;

export interface RandomAccessFile {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
}

export interface ZipMember {
  path: string;
  isEncrypted: boolean;
  method: number;
  crc32: number;
  size: number;
  compressedSize: number;
  headerOffset: number;
}

function readRange(file: RandomAccessFile, offset: number, length: number) {
  if (length > MAX_MEMBER_BYTES || offset + length > file.size) {
    throw new ArchiveError('damaged');
  }
  return file.read(offset, length);
}

/** Reads a little-endian unsigned integer. */
function readUint(bytes: Uint8Array, offset: number, byteCount: number): number {
  if (offset < 0 || offset + byteCount > bytes.length) {
    throw new ArchiveError('damaged');
  }
  return bytes.subarray(offset, offset + byteCount).reduceRight((sum, byte) => sum * 256 + byte, 0);
}

async function readCentralDirectory(file: RandomAccessFile): Promise<Uint8Array> {
  const tailSize = Math.min(file.size, ZIP64_LOCATOR.size + END_RECORD.size + MAX_COMMENT_BYTES);
  const tail = await readRange(file, file.size - tailSize, tailSize);
  let endOffset = tail.length - END_RECORD.size;
  while (endOffset >= 0 && readUint(tail, endOffset, 4) !== END_RECORD.signature) {
    endOffset -= 1;
  }
  if (endOffset < 0) {
    const isTruncatedZip =
      file.size >= 4 && readUint(await readRange(file, 0, 4), 0, 4) === LOCAL_HEADER.signature;
    throw new ArchiveError(isTruncatedZip ? 'damaged' : 'foreign');
  }
  const locatorOffset = endOffset - ZIP64_LOCATOR.size;
  if (locatorOffset >= 0 && readUint(tail, locatorOffset, 4) === ZIP64_LOCATOR.signature) {
    const recordOffset = readUint(tail, locatorOffset + 8, 8);
    const record = await readRange(file, recordOffset, ZIP64_END_RECORD_SIZE);
    return readRange(file, readUint(record, 48, 8), readUint(record, 40, 8));
  }
  return readRange(file, readUint(tail, endOffset + 16, 4), readUint(tail, endOffset + 12, 4));
}

/** The ZIP64 extra field holds the 64-bit value of each field that is set to the sentinel. */
function applyZip64Fields(member: ZipMember, extraFields: Uint8Array): ZipMember {
  const overflowedFields = (['size', 'compressedSize', 'headerOffset'] as const).filter(
    (field) => member[field] === ZIP64_SENTINEL,
  );
  if (overflowedFields.length === 0) {
    return member;
  }
  let offset = 0;
  while (readUint(extraFields, offset, 2) !== ZIP64_EXTRA_FIELD_ID) {
    offset += 4 + readUint(extraFields, offset + 2, 2);
  }
  const values = overflowedFields.map(
    (field, index) => [field, readUint(extraFields, offset + 4 + 8 * index, 8)] as const,
  );
  return { ...member, ...Object.fromEntries(values) };
}

export async function listZipMembers(file: RandomAccessFile): Promise<ZipMember[]> {
  const members: ZipMember[] = [];
  let header = await readCentralDirectory(file);
  while (header.length > 0) {
    if (readUint(header, 0, 4) !== DIRECTORY_HEADER.signature) {
      throw new ArchiveError('damaged');
    }
    const pathEnd = DIRECTORY_HEADER.size + readUint(header, 28, 2);
    const extraFieldsEnd = pathEnd + readUint(header, 30, 2);
    const member = {
      // Some Windows tools write backslashes.
      path: strFromU8(header.subarray(DIRECTORY_HEADER.size, pathEnd)).replaceAll('\\', '/'),
      isEncrypted: (readUint(header, 8, 2) & 1) === 1,
      method: readUint(header, 10, 2),
      crc32: readUint(header, 16, 4),
      compressedSize: readUint(header, 20, 4),
      size: readUint(header, 24, 4),
      headerOffset: readUint(header, 42, 4),
    };
    members.push(applyZip64Fields(member, header.subarray(pathEnd, extraFieldsEnd)));
    header = header.subarray(extraFieldsEnd + readUint(header, 32, 2));
  }
  return members;
}

function inflateMember(member: ZipMember, compressedBytes: Uint8Array): Uint8Array<ArrayBuffer> {
  try {
    // A fixed output buffer keeps a member with a false size from exhausting memory.
    return inflateSync(compressedBytes, { out: new Uint8Array(member.size) });
  } catch {
    throw new ArchiveError('damagedMember', member.path);
  }
}

/** Returns the content of `member` after verifying its CRC-32. */
export async function readZipMember(
  file: RandomAccessFile,
  member: ZipMember,
): Promise<Uint8Array<ArrayBuffer>> {
  if (member.isEncrypted) {
    throw new ArchiveError('encrypted', member.path);
  }
  if (member.method !== METHOD_STORED && member.method !== METHOD_DEFLATED) {
    throw new ArchiveError('unsupportedCompression', member.path);
  }
  if (member.size > MAX_MEMBER_BYTES) {
    throw new ArchiveError('oversizedMember', member.path);
  }
  const header = await readRange(file, member.headerOffset, LOCAL_HEADER.size);
  const dataOffset =
    member.headerOffset + LOCAL_HEADER.size + readUint(header, 26, 2) + readUint(header, 28, 2);
  const storedBytes = await readRange(file, dataOffset, member.compressedSize);
  const bytes = member.method === METHOD_STORED ? storedBytes : inflateMember(member, storedBytes);
  // `computeCrc32` returns a signed integer.
  if (computeCrc32(bytes) >>> 0 !== member.crc32) {
    throw new ArchiveError('damagedMember', member.path);
  }
  return bytes;
}
