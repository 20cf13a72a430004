import { z } from 'zod';

import { gridLatitudeSchema, gridLongitudeSchema, radiusKmSchema } from './grid';
import { createNumberParameter } from './parameters';
import { taxonSchema } from './taxon';
import { TAXON_GROUPS } from './taxonGroup';

const yearParameter = createNumberParameter(z.int().min(1000).max(9999));
const monthParameter = createNumberParameter(z.int().min(1).max(12));

export const recordsQuerySchema = z
  .object({
    year_from: yearParameter.optional(),
    year_to: yearParameter.optional(),
    /** Comma-separated month numbers, 1 to 12. */
    months: z
      .string()
      .transform((list) => list.split(','))
      .pipe(z.array(monthParameter).max(12))
      .optional(),
  })
  .refine(
    ({ year_from = 0, year_to = Infinity }) => year_from <= year_to,
    'year_from must not be greater than year_to',
  );
export type RecordsQuery = z.infer<typeof recordsQuerySchema>;

export const datasetCreditSchema = z.object({ source: z.string(), licence: z.string() });
export type DatasetCredit = z.infer<typeof datasetCreditSchema>;

export const recordPointSchema = z.object({ lat: z.number(), lon: z.number(), count: z.int() });
export type RecordPoint = z.infer<typeof recordPointSchema>;

export const recordsResponseSchema = z.object({
  points: z.array(recordPointSchema),
  /** Sum of the points' counts. */
  total: z.int(),
  /** Cell size of `points`. Greater than 0.1 when the response was coarsened to bound its size. */
  cellSizeDegrees: z.number(),
  /** Records per month, January first, within the year filter and ignoring the month filter. */
  monthCounts: z.array(z.int()).length(12),
  /** First and last year of all the taxon's records, ignoring the filters. */
  yearRange: z.object({ from: z.int(), to: z.int() }).nullable(),
  credits: z.array(datasetCreditSchema),
});
export type RecordsResponse = z.infer<typeof recordsResponseSchema>;

export const exploreQuerySchema = z.object({
  month: monthParameter,
  lat: createNumberParameter(gridLatitudeSchema),
  lon: createNumberParameter(gridLongitudeSchema),
  radiusKm: createNumberParameter(radiusKmSchema),
  group: z.enum(TAXON_GROUPS).optional(),
});
export type ExploreQuery = z.infer<typeof exploreQuerySchema>;

export const exploreResponseSchema = z.object({
  /** Sorted by `recordCount`, descending. */
  taxa: z.array(z.object({ taxon: taxonSchema, recordCount: z.int() })),
  /** Number of taxa that match. Greater than `taxa.length` when the list was truncated. */
  taxonCount: z.int(),
  /** Whether the backend holds any record for the area, in any month. */
  hasAreaRecords: z.boolean(),
  credits: z.array(datasetCreditSchema),
});
export type ExploreResponse = z.infer<typeof exploreResponseSchema>;
