import type { TaxonGroup } from '@spoorbook/contract';

import type { Entry } from '../entry';

/** A typed place name, or the grid cell of the entries that have none. */
export type Place = Pick<Entry, 'placeName' | 'position'>;

export interface DexFilters {
  /** An empty list matches every group. */
  groups: TaxonGroup[];
  isFavourite: boolean;
  hasNote: boolean;
  /** Inclusive calendar dates. An empty string leaves that end open. */
  fromDate: string;
  toDate: string;
  place: Place | null;
}

export const EMPTY_FILTERS: DexFilters = {
  groups: [],
  isFavourite: false,
  hasNote: false,
  fromDate: '',
  toDate: '',
  place: null,
};

export function countActiveFilters(filters: DexFilters): number {
  return [
    filters.groups.length > 0,
    filters.isFavourite,
    filters.hasNote,
    filters.fromDate !== '' || filters.toDate !== '',
    filters.place !== null,
  ].filter(Boolean).length;
}
