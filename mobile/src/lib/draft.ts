/** Identifies the unsaved changes of one form. A draft is deleted with the row that it names. */
export interface DraftTarget {
  key: string;
  entryId?: string;
  jobId?: string;
  pageId?: string;
}

export interface DraftForm<Values> {
  target: DraftTarget;
  /** The stored values, or the defaults of a new row. */
  baseValues: Values;
  /** A new row has no stored values to fall back on, so its draft holds every field. */
  isNew: boolean;
  /** The changes that were left unsaved when the form was last open. */
  draft: Partial<Values> | undefined;
}

export function hasChanges<Values>(baseValues: Values, changes: Partial<Values>): boolean {
  return JSON.stringify({ ...baseValues, ...changes }) !== JSON.stringify(baseValues);
}
