import { type ConservationCategory, conservationCategorySchema } from '@spoorbook/contract';

import { ImportError } from '../importError';
import type { ColumnReader, Row, Table } from '../tables/table';

/** Reads the cells of one row of a trait table by column name. */
export class TraitRow {
  constructor(
    private readonly table: Table,
    private readonly row: Row,
    /** Shared by all rows of the table. */
    private readonly readersByColumn: Map<string, ColumnReader>,
  ) {}

  getText(column: string): string {
    const readCell = this.readersByColumn.get(column) ?? this.table.createColumnReader(column);
    this.readersByColumn.set(column, readCell);
    return readCell(this.row);
  }

  /** Returns the cell in lower case and without a final full stop. */
  getCategory(column: string): string {
    return this.getText(column).normalize('NFKC').toLowerCase().replace(/\.$/, '');
  }

  isOneOf(column: string, ...categories: string[]): boolean {
    const cellCategory = this.getCategory(column);
    return categories.some((category) => category.toLowerCase() === cellCategory);
  }

  /** Returns the cell times `factor`. Zero and negative codes such as -999 count as missing. */
  getNumber(column: string, factor = 1): number | undefined {
    const text = this.getRequiredText(column);
    const value = this.table.parseNumber(text);
    if (text !== '' && !Number.isFinite(value)) {
      throw new ImportError(`"${text}" in column ${column} is not a number such as 1234.5`);
    }
    return value > 0 ? value * factor : undefined;
  }

  isFlagSet(column: string): boolean {
    return /^(1([.,]0+)?|true|yes|y)$/i.test(this.getText(column));
  }

  /** Returns the phrase of each flag column that is set. */
  listFlaggedPhrases(phraseByColumn: Record<string, string>): string[] {
    return Object.entries(phraseByColumn).flatMap(([column, phrase]) =>
      this.isFlagSet(column) ? [phrase] : [],
    );
  }

  /** Returns the phrase for the cell's category. */
  getPhrase(column: string, phraseByCategory: Record<string, string>): string | undefined {
    return Object.entries(phraseByCategory).find(([category]) =>
      this.isOneOf(column, category),
    )?.[1];
  }

  /** Reads a Red List code, which may have a remark such as "CR (PE)" or "LC (as Mus minor)". */
  getConservationCategory(column: string): ConservationCategory | undefined {
    const code = this.getRequiredText(column).replace(/\s*\(.*/, '');
    return conservationCategorySchema.safeParse(code.toUpperCase()).data;
  }

  /** An absent column must not pass for missing values, which would delete imported facts. */
  private getRequiredText(column: string): string {
    if (!this.readersByColumn.has(column) && !this.table.hasColumns(column)) {
      throw new ImportError(`the column ${column} is missing`);
    }
    return this.getText(column);
  }
}
