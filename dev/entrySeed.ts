import type { Taxon } from '@spoorbook/contract';

import type { Entry } from '~/lib/entry';

/** Describes a sample Entry. `createdAt`, which defaults to now, drives the streak. */
export interface EntrySeed extends Partial<
  Pick<Entry, 'observedAt' | 'placeName' | 'position' | 'note' | 'favourite' | 'createdAt'>
> {
  taxon: Taxon;
  photoCount?: number;
  /** Replaces `photoCount`. Seeds that list the same id share that photo. */
  photoIds?: string[];
}

export interface SeedImage {
  jpegBytes: Uint8Array<ArrayBuffer>;
  width: number;
  height: number;
}

declare global {
  var seedEntries: (seeds: EntrySeed[], images?: SeedImage[]) => Promise<string[]>;
}
