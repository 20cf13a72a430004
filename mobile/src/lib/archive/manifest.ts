import { z } from 'zod';

export const MANIFEST_PATH = 'manifest.json';
export const DATA_PATH = 'data.json';
export const SIGHTINGS_PATH = 'sightings.csv';

const FORMAT_NAME = 'spoorbook-export';
/** Increase when an older release would lose or misread data of a new export. */
export const FORMAT_VERSION = 1;

/** The fields that every format version has. */
export const manifestSchema = z.object({
  format: z.literal(FORMAT_NAME),
  formatVersion: z.int().positive(),
});

export function createManifest(now: Date) {
  return { format: FORMAT_NAME, formatVersion: FORMAT_VERSION, exportedAt: now.toISOString() };
}
