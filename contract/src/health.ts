import { z } from 'zod';

const readinessSchema = z.enum(['ready', 'loading', 'unavailable']);
export type Readiness = z.infer<typeof readinessSchema>;

export const healthResponseSchema = z.object({
  database: readinessSchema,
  identify: readinessSchema,
  ask: readinessSchema,
  labels: z.object({ ready: z.int(), total: z.int() }),
});
export type HealthResponse = z.infer<typeof healthResponseSchema>;
