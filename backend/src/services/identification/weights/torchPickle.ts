import { Parser } from 'pickleparser';
import { z } from 'zod';

import {
  decodeFloats,
  type FloatType,
  getElementCount,
  type StateDict,
  type Tensor,
} from './tensor';

interface StorageType {
  elementSize: number;
  floatType?: FloatType;
}

export interface Storage extends StorageType {
  key: string;
}

const STORAGE_TYPES = new Map<string, StorageType>([
  ['FloatStorage', { elementSize: 4, floatType: 'F32' }],
  ['HalfStorage', { elementSize: 2, floatType: 'F16' }],
  ['BFloat16Storage', { elementSize: 2, floatType: 'BF16' }],
  ['LongStorage', { elementSize: 8 }],
]);

const storageClassSchema = z.custom<() => StorageType>((value) => typeof value === 'function');
const persistentIdSchema = z.tuple(
  [z.literal('storage'), storageClassSchema, z.string()],
  z.unknown(),
);
const dictionarySchema = z.record(z.string(), z.unknown());

/** A strided view of a storage, whose bytes are outside the pickle. */
class TensorView {
  constructor(
    readonly storage: Storage,
    readonly offset: number,
    readonly shape: number[],
    readonly strides: number[],
  ) {}
}

/** Resolves the Python callables that a state dict uses. No code from the file is executed. */
function resolveName(moduleName: string, name: string) {
  if (name === 'OrderedDict') {
    return () => ({});
  }
  if (name === '_rebuild_tensor_v2') {
    return (...view: ConstructorParameters<typeof TensorView>) => new TensorView(...view);
  }
  if (name === '_rebuild_parameter') {
    return (view: TensorView) => view;
  }
  if (STORAGE_TYPES.has(name)) {
    return () => STORAGE_TYPES.get(name);
  }
  throw new Error(`Expected a PyTorch state dict, but the file refers to ${moduleName}.${name}`);
}

/** Creates a pickle parser that adds each storage it encounters to `storages`, by key. */
export function createTorchParser(storages = new Map<string, Storage>()): Parser {
  return new Parser({
    nameResolver: { resolve: resolveName },
    persistentResolver: {
      resolve: (persistentId) => {
        const [, getStorageType, key] = persistentIdSchema.parse(persistentId);
        const storage = { ...getStorageType(), key };
        storages.set(key, storage);
        return storage;
      },
    },
  });
}

function copyView({ offset, shape, strides }: TensorView, storageValues: Float32Array): Tensor {
  const values = new Float32Array(getElementCount(shape));
  let targetIndex = 0;
  function copyAxis(axis: number, sourceIndex: number): void {
    const size = shape[axis];
    if (size === undefined) {
      values[targetIndex++] = storageValues[sourceIndex] ?? NaN;
      return;
    }
    for (let index = 0; index < size; index++) {
      copyAxis(axis + 1, sourceIndex + index * (strides[axis] ?? 0));
    }
  }
  copyAxis(0, offset);
  return { shape, values };
}

/** Converts an unpickled state dict, or a training checkpoint that holds one in `state_dict`. */
export function createStateDict(
  unpickled: unknown,
  storageReaders: ReadonlyMap<string, () => Uint8Array>,
): StateDict {
  const root = dictionarySchema.parse(unpickled);
  const stateDict = new Map<string, () => Tensor>();
  for (const [name, view] of Object.entries(dictionarySchema.parse(root.state_dict ?? root))) {
    if (!(view instanceof TensorView)) {
      continue;
    }
    const { key, floatType } = view.storage;
    const readBytes = storageReaders.get(key);
    if (readBytes !== undefined && floatType !== undefined) {
      // DistributedDataParallel prefixes every name with "module.".
      stateDict.set(name.replace(/^module\./, ''), () =>
        copyView(view, decodeFloats(readBytes(), floatType)),
      );
    }
  }
  return stateDict;
}
