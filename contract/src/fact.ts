import { z } from 'zod';

import { createNumberParameter } from './parameters';

const factKindSchema = z.enum(['size', 'weight', 'lifespan', 'photo', 'text']);
export type FactKind = z.infer<typeof factKindSchema>;

/** What a Fact states. A record maximum and a typical value are always different topics. */
export const factTopicSchema = z.enum([
  'bodyLength',
  'snoutVentLength',
  'maxBodyLength',
  'wingLength',
  'adultWeight',
  'maxWeight',
  'typicalLifespan',
  'maxLifespan',
  'status',
  'diet',
  'habitat',
  'activity',
  'migration',
  'breeding',
  'range',
  'referencePhoto',
]);
export type FactTopic = z.infer<typeof factTopicSchema>;

export const FACT_KIND_BY_TOPIC: Record<FactTopic, FactKind> = {
  bodyLength: 'size',
  snoutVentLength: 'size',
  maxBodyLength: 'size',
  wingLength: 'size',
  adultWeight: 'weight',
  maxWeight: 'weight',
  typicalLifespan: 'lifespan',
  maxLifespan: 'lifespan',
  status: 'text',
  diet: 'text',
  habitat: 'text',
  activity: 'text',
  migration: 'text',
  breeding: 'text',
  range: 'text',
  referencePhoto: 'photo',
};

const factUnitSchema = z.enum(['mm', 'g', 'years']);
export type FactUnit = z.infer<typeof factUnitSchema>;

export const factSchema = z.object({
  id: z.uuid(),
  taxonId: z.string(),
  kind: factKindSchema,
  topic: factTopicSchema,
  /**
   * Size, weight and lifespan: a decimal number in `unit`. Text: one or more complete sentences.
   * Photo: a URL path on the backend.
   */
  value: z.string(),
  unit: factUnitSchema.nullable(),
  /** The citation, or the credit of a photo. */
  source: z.string(),
  licence: z.string(),
});
export type Fact = z.infer<typeof factSchema>;

export const referencePhotoPathSchema = z.object({ id: z.uuid() });
export const referencePhotoQuerySchema = z.object({
  width: createNumberParameter(z.int().min(16).max(4096)).optional(),
});
