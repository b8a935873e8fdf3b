import { z } from 'zod';
import { LOGGED_MOODS, sumOf } from '../insight/counts.ts';

export const INSIGHT_DAYS = 7;
export const INSIGHT_MIN_ENTRIES = 3;
export const INSIGHT_REQUEST_MAX_BYTES = 4000;

const count = z.int().min(0).max(10_000_000);
/** Null when nothing of the kind was logged that day, which is unknown rather than zero. */
const logged = count.nullable();

const daySchema = z.strictObject({
  date: z.iso.date(),
  diaryEntries: count,
  moods: z.record(z.enum(LOGGED_MOODS), count).nullable(),
  walks: logged,
  walkMinutes: logged,
  meals: logged,
  waterMl: logged,
  medications: logged,
  vaccines: logged,
});
export type DayCounts = z.infer<typeof daySchema>;

/** Dates and counts, oldest first. There is no place in it for a name, a note or a location. */
export const insightRequestSchema = z
  .strictObject({ days: z.array(daySchema).length(INSIGHT_DAYS) })
  .refine(({ days }) => sumOf(days, (day) => day.diaryEntries) >= INSIGHT_MIN_ENTRIES);

const sentences = (max: number) => z.string().trim().min(1).max(max);

const correlationSchema = z.object({
  topic: z.enum(['walk', 'meal', 'water', 'medication', 'vaccine', 'none']),
  text: sentences(300),
});
export type Correlation = z.infer<typeof correlationSchema>;

/** The part that a model words. */
export const wordingSchema = z.object({
  summary: sentences(600),
  suggestions: z.array(sentences(300)).min(1).max(3),
});

/** `model` is null when rules alone answered. */
export const insightReplySchema = wordingSchema.extend({
  correlations: z.array(correlationSchema).max(6),
  model: z.string().nullable(),
});
