import {
  gridLatitudeSchema,
  gridLongitudeSchema,
  type Taxon,
  taxonIdSchema,
} from '@spoorbook/contract';
import { z } from 'zod';

import { formatPosition } from './position';

export const MAX_NOTE_LENGTH = 5000;
export const MAX_PLACE_NAME_LENGTH = 120;

export const entrySchema = z.object({
  id: z.uuid(),
  taxonId: taxonIdSchema,
  chosenFromJobId: z.uuid().nullable(),
  /** A wall-clock time. See lib/wallClock. */
  observedAt: z.iso.datetime({ local: true }),
  placeName: z.string().max(MAX_PLACE_NAME_LENGTH).nullable(),
  position: z.object({ lat: gridLatitudeSchema, lon: gridLongitudeSchema }).nullable(),
  note: z.string().max(MAX_NOTE_LENGTH),
  favourite: z.boolean(),
  /** In display order. */
  photoIds: z.array(z.uuid()),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});
export type Entry = z.infer<typeof entrySchema>;

/** The fields that a list row or a grid tile shows. */
export interface EntrySummary extends Pick<
  Entry,
  'id' | 'observedAt' | 'placeName' | 'position' | 'favourite'
> {
  taxon: Taxon;
  hasNote: boolean;
  coverPhotoId: string | null;
  photoCount: number;
}

/** Returns the typed place name, else the rounded coordinates, else null. */
export function formatPlace({
  placeName,
  position,
}: Pick<Entry, 'placeName' | 'position'>): string | null {
  return placeName ?? (position && formatPosition(position));
}
