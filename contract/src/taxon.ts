import { z } from 'zod';

import { factSchema } from './fact';
import { createTextParameter } from './parameters';

/** Ordered from the root of the taxonomy to its leaves. */
export const RANKS = ['kingdom', 'phylum', 'class', 'order', 'family', 'genus', 'species'] as const;
export const rankSchema = z.enum(RANKS);
export type Rank = z.infer<typeof rankSchema>;

export const conservationCategorySchema = z.enum([
  'EX',
  'EW',
  'CR',
  'EN',
  'VU',
  'NT',
  'LC',
  'DD',
  'NE',
]);
export type ConservationCategory = z.infer<typeof conservationCategorySchema>;

/** An ITIS taxonomic serial number (TSN), or an `sb-` id for a taxon without a known TSN. */
export const taxonIdSchema = z
  .string()
  .regex(/^(\d{1,10}|sb-[a-z0-9-]{1,120})$/, 'must be a TSN or an id that starts with "sb-"');

const taxonSummarySchema = z.object({
  id: taxonIdSchema,
  rank: rankSchema,
  scientificName: z.string(),
  commonName: z.string().nullable(),
});
export type TaxonSummary = z.infer<typeof taxonSummarySchema>;

export const taxonSchema = taxonSummarySchema.extend({
  parentId: taxonIdSchema.nullable(),
  /** Ancestors from the kingdom down to the parent. */
  ancestry: z.array(taxonSummarySchema),
  conservationCategory: conservationCategorySchema.nullable(),
  statusSource: z.string().nullable(),
  /** Ids that this taxon was served under before it gained a TSN or absorbed a synonym. */
  formerIds: z.array(taxonIdSchema),
});
export type Taxon = z.infer<typeof taxonSchema>;

export const taxonPathSchema = z.object({ id: taxonIdSchema });

export const taxonResponseSchema = z.object({ taxon: taxonSchema, facts: z.array(factSchema) });
export type TaxonResponse = z.infer<typeof taxonResponseSchema>;

export const MAX_TAXON_QUERY_LENGTH = 100;
export const taxonSearchQuerySchema = z.object({ q: createTextParameter(MAX_TAXON_QUERY_LENGTH) });

export const taxonSearchResponseSchema = z.object({ taxa: z.array(taxonSchema) });
export type TaxonSearchResponse = z.infer<typeof taxonSearchResponseSchema>;
