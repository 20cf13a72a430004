import type { FileReport, ImportReport } from '../importers/runImport';

function formatCount(count: number): string {
  return count.toLocaleString('en');
}

/** Includes the causes, because `fetch` reports every network error as "fetch failed". */
export function formatError(error: unknown): string {
  if (!(error instanceof Error)) {
    return String(error);
  }
  return error.cause === undefined
    ? error.message
    : `${error.message}: ${formatError(error.cause)}`;
}

export function formatRowCounts({ counts }: FileReport): string {
  return `${formatCount(counts.takenCount)} rows taken, ${formatCount(counts.skippedCount)} skipped`;
}

function formatFileReport(report: FileReport): string[] {
  const { skippedCountByReason, exampleByReason } = report.counts;
  const reasonLines = [...skippedCountByReason]
    .sort(([, leftCount], [, rightCount]) => rightCount - leftCount)
    .map(([reason, count]) => {
      const example = exampleByReason.get(reason);
      return `  ${formatCount(count).padStart(9)} ${reason}${example ? `, such as ${example}` : ''}`;
    });
  return [`${report.fileName} (${report.formatName}): ${formatRowCounts(report)}`, ...reasonLines];
}

export function formatImportReport(report: ImportReport): string {
  return [
    ...report.importedFiles.flatMap(formatFileReport),
    ...report.ignoredFileNames.map((fileName) => `${fileName}: ignored, not a supported format`),
    ...report.failures.map(({ fileName, error }) => `${fileName}: FAILED, ${formatError(error)}`),
  ].join('\n');
}
