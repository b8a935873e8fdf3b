import { z } from 'zod';
import { momentSchema } from '../days';

export const HEALTH_TYPES = ['meal', 'water', 'medication', 'weight', 'vaccine'] as const;
export type HealthType = (typeof HEALTH_TYPES)[number];

export const AMOUNT_LIMITS = {
  ml: { min: 1, max: 5000 },
  grams: { min: 1, max: 3000 },
  kg: { min: 0.5, max: 120 },
} as const;
export type Amount = keyof typeof AMOUNT_LIMITS;

export const TEXT_LIMITS = { food: 80, name: 80, dose: 60, note: 500 } as const;

const amount = (name: Amount) => z.number().min(AMOUNT_LIMITS[name].min).max(AMOUNT_LIMITS[name].max);
const text = (name: keyof typeof TEXT_LIMITS) => z.string().min(1).max(TEXT_LIMITS[name]);
const unused = z.null().default(null);

const common = z.object({
  id: z.string().min(1),
  dogId: z.string().min(1),
  at: momentSchema,
  note: text('note').nullable().default(null),
  food: unused,
  grams: unused,
  ml: unused,
  name: unused,
  dose: unused,
  kg: unused,
  dueNext: unused,
  updatedAt: momentSchema,
});

/** A row of `health_entries`. The columns of the other types are null, and may be left out. */
export const healthEntrySchema = z.discriminatedUnion('type', [
  common.extend({ type: z.literal('meal'), food: text('food'), grams: amount('grams').int().nullable() }),
  common.extend({ type: z.literal('water'), ml: amount('ml').int() }),
  common.extend({ type: z.literal('medication'), name: text('name'), dose: text('dose') }),
  common.extend({ type: z.literal('weight'), kg: amount('kg') }),
  common.extend({ type: z.literal('vaccine'), name: text('name'), dueNext: z.iso.date().nullable() }),
]);
export type HealthEntry<Type = HealthType> = Extract<z.infer<typeof healthEntrySchema>, { type: Type }>;
