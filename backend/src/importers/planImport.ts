import type { FilePreview, Importer, ImportTask } from './importer';
import { ImportError } from './importError';
import { unpackFile } from './input/archives';
import type { InputFile } from './input/inputFile';
import { listFiles } from './input/locations';
import type { Workspace } from './input/workspace';
import { previewFile } from './previewFile';
import { IMPORTERS } from './registry';

const UNKNOWN_FORMAT_MESSAGE =
  'no supported format found; docs/data-sources.md lists the formats and their required columns';

interface PlannedImport {
  fileName: string;
  importer: Importer;
  task: ImportTask;
}

export interface ImportFailure {
  fileName: string;
  error: unknown;
}

interface ImportPlan {
  /** In the order of IMPORTERS. */
  imports: PlannedImport[];
  /** Files of a directory that are in no supported format. */
  ignoredFileNames: string[];
  failures: ImportFailure[];
}

function recognizeFormat(preview: FilePreview): PlannedImport[] {
  for (const importer of IMPORTERS) {
    const task = importer.createTask(preview);
    if (task !== undefined) {
      return [{ fileName: preview.file.name, importer, task }];
    }
  }
  return [];
}

async function previewContents(file: InputFile, workspace: Workspace): Promise<FilePreview[]> {
  const previews: FilePreview[] = [];
  for (const unpackedFile of await unpackFile(file, workspace)) {
    previews.push(...(await previewFile(unpackedFile)));
  }
  return previews;
}

async function planLocation(location: string, workspace: Workspace): Promise<ImportPlan> {
  const plan: ImportPlan = { imports: [], ignoredFileNames: [], failures: [] };
  const previewsByFileName = new Map<string, FilePreview[]>();
  for (const file of await listFiles(location, workspace)) {
    try {
      previewsByFileName.set(file.name, await previewContents(file, workspace));
    } catch (error) {
      plan.failures.push({ fileName: file.name, error });
    }
  }

  const allPreviews = [...previewsByFileName.values()].flat();
  const declaredFileNames = new Set(
    allPreviews.filter(({ isDeclared }) => isDeclared).map(({ file }) => file.name),
  );
  for (const [fileName, filePreviews] of previewsByFileName) {
    const previews = filePreviews.filter(
      ({ file, isDeclared }) => isDeclared === true || !declaredFileNames.has(file.name),
    );
    const imports = previews.flatMap(recognizeFormat);
    plan.imports.push(...imports);
    if (previews.length > 0 && imports.length === 0) {
      plan.ignoredFileNames.push(fileName);
    }
  }
  if (plan.imports.length === 0 && plan.failures.length === 0) {
    throw new ImportError(UNKNOWN_FORMAT_MESSAGE);
  }
  return plan;
}

/** Finds the importable files at `locations` and orders them by their dependencies. */
export async function planImport(
  locations: readonly string[],
  workspace: Workspace,
): Promise<ImportPlan> {
  const plans: ImportPlan[] = [];
  for (const location of new Set(locations)) {
    try {
      plans.push(await planLocation(location, workspace));
    } catch (error) {
      plans.push({ imports: [], ignoredFileNames: [], failures: [{ fileName: location, error }] });
    }
  }
  const getOrder = ({ importer }: PlannedImport) => IMPORTERS.indexOf(importer);
  return {
    imports: plans.flatMap((plan) => plan.imports).sort((a, b) => getOrder(a) - getOrder(b)),
    ignoredFileNames: plans.flatMap((plan) => plan.ignoredFileNames),
    failures: plans.flatMap((plan) => plan.failures),
  };
}
