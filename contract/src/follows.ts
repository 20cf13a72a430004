import { z } from 'zod';

import { gridLatitudeSchema, gridLongitudeSchema, radiusKmSchema } from './grid';
import { datasetCreditSchema, recordPointSchema } from './records';
import { taxonIdSchema, taxonSchema } from './taxon';

export const MAX_FOLLOWS_PER_INSTALL = 20;
export const FOLLOW_LIMIT_CODE = 'follow_limit_reached';

/** Sent on `/follows` routes only. The value is a UUID. */
export const INSTALL_ID_HEADER = 'X-Install-Id';

export const followPathSchema = z.object({ id: z.uuid() });

export const followRequestSchema = z.object({
  taxonId: taxonIdSchema,
  centreLat: gridLatitudeSchema,
  centreLon: gridLongitudeSchema,
  radiusKm: radiusKmSchema,
});
export type FollowRequest = z.infer<typeof followRequestSchema>;

/**
 * The index time of a committed import. Index times increase in commit order, so a client that
 * passes a response's `cursor` as its next `since` receives every record exactly once.
 */
const cursorSchema = z.iso.datetime({ offset: true });

/** Records indexed before a follow was created are never new, whatever `since` is. */
export const followCursorQuerySchema = z.object({ since: cursorSchema.optional() });

export const followUpdatesResponseSchema = z.object({
  /** One element for each follow of the install, including those with no new records. */
  updates: z.array(z.object({ followId: z.uuid(), newCount: z.int() })),
  cursor: cursorSchema,
});
export type FollowUpdatesResponse = z.infer<typeof followUpdatesResponseSchema>;

const followRecordSchema = recordPointSchema.extend({
  taxonId: taxonIdSchema,
  year: z.int().nullable(),
  month: z.int().nullable(),
});
export type FollowRecord = z.infer<typeof followRecordSchema>;

export const followRecordsResponseSchema = z.object({
  /** Grouped by taxon, cell, year and month, most recent first. May be truncated. */
  records: z.array(followRecordSchema),
  /** All new records, grouped by cell. */
  points: z.array(recordPointSchema),
  total: z.int(),
  /** The taxa of `records`, by id. */
  taxa: z.record(z.string(), taxonSchema),
  credits: z.array(datasetCreditSchema),
  cursor: cursorSchema,
});
export type FollowRecordsResponse = z.infer<typeof followRecordsResponseSchema>;
