import { z } from 'zod';

export const preferencesSchema = z.object({
  locationEnabled: z.boolean().default(false),
  notificationsEnabled: z.boolean().default(false),
  confidenceDisplay: z.enum(['percentage', 'percentageWithWords']).default('percentage'),
  theme: z.enum(['system', 'light', 'dark']).default('system'),
  dexLayout: z.enum(['list', 'grid']).default('list'),
});
export type Preferences = z.infer<typeof preferencesSchema>;
