import { z } from 'zod';

import { gridLatitudeSchema, gridLongitudeSchema } from './grid';
import { createNumberParameter } from './parameters';
import { rankSchema, taxonIdSchema, taxonSchema } from './taxon';

export const MAX_PHOTOS_PER_JOB = 5;
export const MIN_PHOTO_SHORT_SIDE_PX = 224;
export const MAX_UPLOAD_LONG_SIDE_PX = 1024;

/** The text fields of the multipart request. The files are in the `photos` field. */
export const identifyFieldsSchema = z
  .object({
    lat: createNumberParameter(gridLatitudeSchema).optional(),
    lon: createNumberParameter(gridLongitudeSchema).optional(),
  })
  .refine(
    ({ lat, lon }) => (lat === undefined) === (lon === undefined),
    'lat and lon must be sent together',
  );

const probabilitySchema = z.number().min(0).max(1);

const candidateSchema = z.object({
  taxonId: taxonIdSchema,
  rank: rankSchema,
  confidence: probabilitySchema,
});
export type Candidate = z.infer<typeof candidateSchema>;

/**
 * Candidates are disjoint shares of one photo's probability: a higher rank carries only what is in
 * no other listed candidate. Together with `notAnimal` they sum to 1.
 */
export const photoScoresSchema = z.object({
  candidates: z.array(candidateSchema),
  notAnimal: probabilitySchema,
});
export type PhotoScores = z.infer<typeof photoScoresSchema>;

export const identifyResponseSchema = z.object({
  model: z.string(),
  /** In upload order. Every photo lists the same taxa. */
  photos: z.array(photoScoresSchema).min(1),
  /** Each candidate and all its ancestors, by id. */
  taxa: z.record(z.string(), taxonSchema),
});
export type IdentifyResponse = z.infer<typeof identifyResponseSchema>;
