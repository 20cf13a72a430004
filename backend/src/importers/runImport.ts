import type pg from 'pg';

import type { ImportOptions } from './importer';
import { openPublicDownload } from './input/download';
import { Workspace } from './input/workspace';
import { type ImportFailure, planImport } from './planImport';
import { RowCounts } from './rowCounts';
import { Catalogue } from './taxonomy/catalogue';
import { lockCatalogue } from '../db/catalogue';
import { runTransaction } from '../db/pool';

export interface FileReport {
  fileName: string;
  formatName: string;
  counts: RowCounts;
}

export interface ImportReport {
  importedFiles: FileReport[];
  ignoredFileNames: string[];
  failures: ImportFailure[];
}

interface RunOptions extends Partial<ImportOptions> {
  /** Called before each file. The report's counts increase while the file is read. */
  onFileStart?: (report: FileReport) => void;
}

/**
 * Imports the files, archives, directories and URLs in `locations`, each file in a transaction of
 * its own. A file that fails is reported and does not stop the others.
 */
export async function runImport(
  pool: pg.Pool,
  locations: readonly string[],
  {
    allowNonCommercial = false,
    downloadPhotos = false,
    openPhotoUrl = openPublicDownload,
    onFileStart,
  }: RunOptions = {},
): Promise<ImportReport> {
  const options = { allowNonCommercial, downloadPhotos, openPhotoUrl };
  const workspace = new Workspace();
  try {
    const { imports, ignoredFileNames, failures } = await planImport(locations, workspace);
    const importedFiles: FileReport[] = [];
    let cachedCatalogue: Catalogue | undefined;
    for (const { fileName, importer, task } of imports) {
      const report = { fileName, formatName: importer.formatName, counts: new RowCounts() };
      onFileStart?.(report);
      try {
        cachedCatalogue = await runTransaction(pool, async (client) => {
          const { revision } = await lockCatalogue(client);
          const catalogue =
            cachedCatalogue?.revision === revision ? cachedCatalogue : await Catalogue.load(client);
          await task({ client, catalogue, counts: report.counts, options });
          await catalogue.save(client);
          return catalogue;
        });
        importedFiles.push(report);
      } catch (error) {
        // The cached catalogue may hold changes that were rolled back.
        cachedCatalogue = undefined;
        failures.push({ fileName, error });
      }
    }
    return {
      importedFiles,
      ignoredFileNames: ignoredFileNames.filter((name) => !workspace.companionPaths.has(name)),
      failures,
    };
  } finally {
    workspace.close();
  }
}
