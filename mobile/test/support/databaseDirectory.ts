import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Each test file has its own module registry, and therefore its own directory. */
export const DATABASE_DIRECTORY = mkdtempSync(path.join(tmpdir(), 'spoorbook-sqlite-'));
