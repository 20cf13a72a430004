import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { computeFileChecksum } from '../../backend/src/services/identification/modelFile';

/** Writes `file` into `modelDirectory` and returns its entry for profile.json. */
export async function writeModelFile(
  modelDirectory: string,
  file: string,
  content: Parameters<typeof writeFile>[1],
) {
  const filePath = path.join(modelDirectory, file);
  await writeFile(filePath, content);
  return { file, sha256: await computeFileChecksum(filePath) };
}
