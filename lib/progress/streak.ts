import { setHours } from 'date-fns/setHours';
import { subDays } from 'date-fns/subDays';
import { dayOf } from '../days';
import type { Sql } from '../db';

const FIRST_BATCH = 32;

/** Local calendar days in a row with a completed walk, up to today, or to yesterday while today has none. */
export async function walkStreak(sql: Sql, dogId: string) {
  // No clock change skips or repeats noon.
  const noon = setHours(Date.now(), 12);
  const today = dayOf(noon);

  // Reads further back only while the streak reaches the oldest walk read.
  for (let limit = FIRST_BATCH; ; limit *= 8) {
    const walks = await sql.all<{ endedAt: number }>(
      `SELECT endedAt FROM walks WHERE dogId = ? AND status = 'completed' ORDER BY endedAt DESC LIMIT ?`,
      dogId,
      limit,
    );
    const walked = new Set(walks.map(({ endedAt }) => dayOf(endedAt)).filter((day) => day <= today));
    const walkedToday = walked.has(today);
    const lastDay = walkedToday ? noon : subDays(noon, 1);
    let days = 0;
    while (walked.has(dayOf(subDays(lastDay, days)))) days++;
    if (days < walked.size || walks.length < limit) return { days, walkedToday };
  }
}
