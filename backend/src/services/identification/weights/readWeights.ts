import { closeSync, openSync, readSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { BufferReader } from 'pickleparser';
import { openPromise } from 'yauzl';
import { z } from 'zod';

import { decodeFloats, floatTypeSchema, type StateDict, type Tensor } from './tensor';
import { createStateDict, createTorchParser, type Storage } from './torchPickle';

const ZIP_SIGNATURE = Buffer.from('504b0304', 'hex');
/** The pickled magic number that starts a legacy PyTorch file. */
const LEGACY_TORCH_SIGNATURE = Buffer.from('80028a0a6cfc9c46f9206aa850192e', 'hex');
/** A safetensors file starts with the byte length of its JSON header, as a uint64. */
const SAFETENSORS_HEADER_OFFSET = 8;

const safetensorsEntrySchema = z.object({
  dtype: floatTypeSchema,
  shape: z.array(z.int()),
  data_offsets: z.tuple([z.int(), z.int()]),
});

/** Weights are read by range because a file can exceed the maximum size of `readFile`. */
function readByteRange(filePath: string, start: number, byteCount: number): Buffer {
  const bytes = Buffer.alloc(byteCount);
  const descriptor = openSync(filePath, 'r');
  try {
    if (readSync(descriptor, bytes, { position: start }) < byteCount) {
      throw new Error(`${filePath} is truncated: expected at least ${start + byteCount} bytes`);
    }
    return bytes;
  } finally {
    closeSync(descriptor);
  }
}

function readSafetensors(filePath: string, headerLength: number): StateDict {
  const headerText = readByteRange(filePath, SAFETENSORS_HEADER_OFFSET, headerLength).toString();
  const header = z.record(z.string(), z.unknown()).parse(JSON.parse(headerText));
  const dataOffset = SAFETENSORS_HEADER_OFFSET + headerLength;
  const stateDict = new Map<string, () => Tensor>();
  for (const [name, value] of Object.entries(header)) {
    // The header also lists metadata and integer tensors.
    const entry = safetensorsEntrySchema.safeParse(value).data;
    if (entry !== undefined) {
      const [start, end] = entry.data_offsets;
      stateDict.set(name, () => ({
        shape: entry.shape,
        values: decodeFloats(readByteRange(filePath, dataOffset + start, end - start), entry.dtype),
      }));
    }
  }
  return stateDict;
}

/** Reads the format of `torch.save`: an uncompressed ZIP of data.pkl and one file per storage. */
async function readTorchArchive(filePath: string): Promise<StateDict> {
  const archive = await openPromise(filePath);
  const readers = new Map<string, () => Buffer>();
  for await (const entry of archive.eachEntry()) {
    const { fileDataStart } = await archive.readLocalFileHeaderPromise(entry, { minimal: true });
    readers.set(path.posix.basename(entry.fileName), () =>
      readByteRange(filePath, fileDataStart, entry.compressedSize),
    );
  }
  const pickle = readers.get('data.pkl')?.();
  if (pickle === undefined) {
    throw new Error(`${filePath} is a ZIP archive without data.pkl; expected a PyTorch state dict`);
  }
  return createStateDict(createTorchParser().parse(pickle), readers);
}

/** Reads the format that `torch.save` wrote before PyTorch 1.6. */
async function readLegacyTorchFile(filePath: string): Promise<StateDict> {
  const storages = new Map<string, Storage>();
  const parser = createTorchParser(storages);
  const reader = new BufferReader(await readFile(filePath));
  reader.skip(LEGACY_TORCH_SIGNATURE.length);
  // The protocol version and the system information precede the state dict.
  parser.read(reader);
  parser.read(reader);
  const unpickled = parser.read(reader);
  const readers = new Map<string, () => Buffer>();
  for (const key of parser.read<string[]>(reader)) {
    const byteCount = reader.uint64() * (storages.get(key)?.elementSize ?? 0);
    const { position } = reader;
    readers.set(key, () => readByteRange(filePath, position, byteCount));
    reader.skip(byteCount);
  }
  return createStateDict(unpickled, readers);
}

/** Opens a safetensors file or a PyTorch state dict, identified by its content. */
export async function readWeights(filePath: string): Promise<StateDict> {
  const prefix = readByteRange(filePath, 0, LEGACY_TORCH_SIGNATURE.length);
  if (prefix.equals(LEGACY_TORCH_SIGNATURE)) {
    return readLegacyTorchFile(filePath);
  }
  if (prefix.indexOf(ZIP_SIGNATURE) === 0) {
    return readTorchArchive(filePath);
  }
  if (prefix.indexOf('{', SAFETENSORS_HEADER_OFFSET) === SAFETENSORS_HEADER_OFFSET) {
    return readSafetensors(filePath, Number(prefix.readBigUInt64LE()));
  }
  throw new Error(`${filePath} is neither a safetensors file nor a PyTorch state dict`);
}
