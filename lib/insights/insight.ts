import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import { INSIGHT_DAYS, insightReplySchema } from '@shared/contracts/insight';
import { SOURCES } from '../backend/source';
import { dayOf, momentSchema } from '../days';
import { shortDate } from '../health/wording';

/** A row of `insights`, with its two JSON columns, `correlations` and `suggestions`, parsed. */
export const insightSchema = insightReplySchema.omit({ model: true }).extend({
  id: z.string().min(1),
  dogId: z.string().min(1),
  /** The first of the seven days that it covers. */
  weekStart: z.iso.date(),
  source: z.enum(SOURCES),
  createdAt: momentSchema,
});
export type Insight = z.infer<typeof insightSchema>;

export function describeWeek({ weekStart }: Insight): string {
  const first = parseISO(weekStart);
  return `${format(first, 'd MMM')} – ${shortDate(dayOf(addDays(first, INSIGHT_DAYS - 1)))}`;
}
