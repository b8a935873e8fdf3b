import { lightFormat } from 'date-fns/lightFormat';
import { z } from 'zod';

/** Epoch milliseconds. */
export const momentSchema = z.int().min(0).max(Date.UTC(9999, 0));

/** The local calendar day of a moment, as yyyy-MM-dd. `parseISO` turns it back into local midnight. */
export const dayOf = (moment: Date | number) => lightFormat(moment, 'yyyy-MM-dd');

export const clockTime = (moment: Date | number) => lightFormat(moment, 'HH:mm');
