import { z } from 'zod';

/** The settings that travel with an export. Consent, permissions and Premium belong to one phone. */
export const preferencesSchema = z.object({
  activeDogId: z.string().nullable(),
  reminderTime: z.iso.time({ precision: -1 }),
  distanceUnit: z.enum(['km', 'mi']),
  weightUnit: z.enum(['kg', 'lb']),
});
export type Preferences = z.infer<typeof preferencesSchema>;
