import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { openDatabase } from './importCommand';
import { runEntryPoint } from '../configurationError';
import { formatStarterFacts } from '../importers/starter/formatStarterFacts';
import { STARTER_DIRECTORY } from '../importers/starter/starterFiles';

await runEntryPoint(async () => {
  const pool = await openDatabase();
  const filePath = path.join(STARTER_DIRECTORY, 'facts.csv');
  await writeFile(filePath, await formatStarterFacts(pool));
  await pool.end();
  console.log(`Wrote ${filePath}`);
});
