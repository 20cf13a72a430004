export const NOT_AN_ANIMAL = 'not an animal';
export const UNKNOWN_SPECIES = 'species not in the catalogue';

/** How many rows of a file were taken, and how many were skipped for each reason. */
export class RowCounts {
  takenCount = 0;
  readonly skippedCountByReason = new Map<string, number>();
  /** The first example given for each reason. */
  readonly exampleByReason = new Map<string, string>();

  get skippedCount(): number {
    return [...this.skippedCountByReason.values()].reduce((sum, count) => sum + count, 0);
  }

  addTaken(rowCount = 1): void {
    this.takenCount += rowCount;
  }

  addSkipped(reason: string, rowCount = 1): void {
    if (rowCount > 0) {
      const previousCount = this.skippedCountByReason.get(reason) ?? 0;
      this.skippedCountByReason.set(reason, previousCount + rowCount);
    }
  }

  /** Counts one row, as taken if `skipReason` is undefined. */
  addRow(skipReason: string | undefined, example: string): void {
    if (skipReason === undefined) {
      this.addTaken();
    } else {
      this.addSkippedExample(skipReason, example);
    }
  }

  /** Counts one skipped row. `example` helps the operator to find it in the file. */
  addSkippedExample(reason: string, example: string): void {
    this.addSkipped(reason);
    if (example !== '' && !this.exampleByReason.has(reason)) {
      this.exampleByReason.set(reason, example);
    }
  }
}
