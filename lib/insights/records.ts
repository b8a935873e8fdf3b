import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import { INSIGHT_DAYS } from '@shared/contracts/insight';
import { dayOf } from '../days';
import { read, type Sql, write } from '../db';
import { type Insight, insightSchema } from './insight';

export const INSIGHTS_PAGE = 8;

type Row = Omit<Insight, 'correlations' | 'suggestions'> & { correlations: string; suggestions: string };

/** A page of insights, newest first. */
export async function listInsights(dogId: string, after?: Insight): Promise<Insight[]> {
  const rows = await read((sql) =>
    sql.all<Row>(
      'SELECT * FROM insights WHERE dogId = ? AND createdAt < ? ORDER BY createdAt DESC LIMIT ?',
      dogId,
      after?.createdAt ?? Number.MAX_SAFE_INTEGER,
      INSIGHTS_PAGE,
    ),
  );
  return rows.map((row) => ({
    ...row,
    correlations: JSON.parse(row.correlations),
    suggestions: JSON.parse(row.suggestions),
  }));
}

/** The day on which the wait ends, or null when there is none. An insight dated ahead by a wrong clock holds nothing up. */
export async function waitEndsOn(sql: Sql, dogId: string, now: number): Promise<string | null> {
  const last = await sql.get<{ at: number | null }>(
    'SELECT max(createdAt) AS at FROM insights WHERE dogId = ? AND createdAt <= ?',
    dogId,
    endOfDay(now).getTime(),
  );
  const day = last?.at ? dayOf(addDays(last.at, INSIGHT_DAYS)) : null;
  return day && day > dayOf(now) ? day : null;
}

/** Saving starts the wait. Of two made at once, only the first is kept. */
export function saveInsight(insight: Insight) {
  const { correlations, suggestions, ...row } = insightSchema.parse(insight);
  return write(async (sql) => {
    if (await waitEndsOn(sql, row.dogId, row.createdAt)) return;
    await sql.insert('insights', {
      ...row,
      correlations: JSON.stringify(correlations),
      suggestions: JSON.stringify(suggestions),
    });
  });
}
