import { readFile } from 'node:fs/promises';

import { BufferReader } from 'pickleparser';

import type { StateDict } from './tensor';
import { createStateDict, createTorchParser, type Storage } from './torchPickle';

/** The pickled magic number that starts a legacy PyTorch file. */
const LEGACY_TORCH_SIGNATURE = Buffer.from('80028a0a6cfc9c46f9206aa850192e', 'hex');

/** Parses the format that `torch.save` wrote before PyTorch 1.6. */
function parseLegacyTorchFile(file: Buffer): StateDict {
  const storages = new Map<string, Storage>();
  const parser = createTorchParser(storages);
  const reader = new BufferReader(file);
  reader.skip(LEGACY_TORCH_SIGNATURE.length);
  // The protocol version and the system information precede the state dict.
  parser.read(reader);
  parser.read(reader);
  const unpickled = parser.read(reader);
  const storageBytes = new Map<string, Uint8Array>();
  for (const key of parser.read<string[]>(reader)) {
    const byteCount = reader.uint64() * (storages.get(key)?.elementSize ?? 0);
    storageBytes.set(key, file.subarray(reader.position, reader.position + byteCount));
    reader.skip(byteCount);
  }
  return createStateDict(unpickled, storageBytes);
}

export async function readWeights(filePath: string): Promise<StateDict> {
  return parseLegacyTorchFile(await readFile(filePath));
}
