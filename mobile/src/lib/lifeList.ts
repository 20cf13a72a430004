import type { Taxon } from '@spoorbook/contract';

/** The entries of one species. */
export interface LifeListItem {
  taxon: Taxon;
  entryCount: number;
  /** A wall-clock time. */
  firstObservedAt: string;
  coverPhotoId: string | null;
}
