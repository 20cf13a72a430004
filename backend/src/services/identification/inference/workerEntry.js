import { tsImport } from 'tsx/esm/api';

// A worker thread does not inherit the TypeScript loader of the main thread.
export const { encodeImage, encodeText, writeTowerGraphs } = await tsImport(
  './worker.ts',
  import.meta.url,
);
