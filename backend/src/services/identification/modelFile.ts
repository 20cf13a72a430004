import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';

import { z, type ZodType } from 'zod';

import { formatValidationIssues } from '../../validation';

export const modelFileSchema = z.strictObject({
  /** Relative to the model directory. */
  file: z.string().min(1),
  sha256: z.hash('sha256').toLowerCase(),
});

export const commonProfileFields = {
  name: z.string().min(1),
  /** Each worker holds a copy of the model. More threads per worker mean fewer workers. */
  threadsPerWorker: z.int().positive().default(1),
};

export async function computeFileChecksum(filePath: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(filePath), hash);
  return hash.digest('hex');
}

/** Returns the absolute path of `file` after checking its content against `sha256`. */
export async function verifyModelFile(
  modelDirectory: string,
  { file, sha256 }: z.infer<typeof modelFileSchema>,
): Promise<string> {
  const filePath = path.resolve(modelDirectory, file);
  const checksum = await computeFileChecksum(filePath);
  if (checksum !== sha256) {
    throw new Error(`${file} has the SHA-256 ${checksum}, but profile.json expects ${sha256}`);
  }
  return filePath;
}

/** Validates `content`. The error names `source`, such as a file, and each invalid field. */
export function parseModelData<Output>(
  schema: ZodType<Output>,
  content: unknown,
  source: string,
): Output {
  const result = schema.safeParse(content);
  if (!result.success) {
    throw new Error(`${source} is invalid: ${formatValidationIssues(result.error)}`);
  }
  return result.data;
}

export async function readJsonFile<Output>(
  schema: ZodType<Output>,
  filePath: string,
): Promise<Output> {
  const content = await json(createReadStream(filePath)).catch((error: unknown) => {
    throw new Error(`Cannot read ${filePath} as JSON (${String(error)})`);
  });
  return parseModelData(schema, content, path.basename(filePath));
}
