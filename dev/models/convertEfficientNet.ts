import { writeFile } from 'node:fs/promises';

import { buildEfficientNetGraph } from './efficientNetGraph';
import { ConfigurationError, runEntryPoint } from '../../backend/src/configurationError';
import { readWeights } from '../../backend/src/services/identification/weights/readWeights';

async function main(): Promise<void> {
  const [weightsPath, outputPath] = process.argv.slice(2);
  if (weightsPath === undefined || outputPath === undefined) {
    throw new ConfigurationError(
      'Usage: tsx dev/models/convertEfficientNet.ts WEIGHTS.pth OUTPUT.onnx',
    );
  }
  await writeFile(outputPath, buildEfficientNetGraph(await readWeights(weightsPath)));
}

await runEntryPoint(main);
