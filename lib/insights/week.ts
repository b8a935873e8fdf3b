import { type DayCounts, INSIGHT_DAYS } from '@shared/contracts/insight';
import { sumOf } from '@shared/insight/counts';
import { read } from '../db';
import { rowsByDay } from '../health/daily';
import { dailyHealth } from '../health/overview';
import { dailyMoods } from './moods';

/** All that an insight is made from, and all that leaves the phone for one. No query here reads any text. */
export const weekCounts = (dogId: string, now = Date.now()) =>
  read(async (sql): Promise<DayCounts[]> => {
    const span = { dogId, count: INSIGHT_DAYS, now };
    const diary = await dailyMoods(sql, span);
    const walked = await rowsByDay<{ at: number; movingS: number }>(
      sql,
      "SELECT endedAt AS at, movingS FROM walks WHERE dogId = ? AND status = 'completed' AND endedAt BETWEEN ? AND ?",
      span,
    );
    return (await dailyHealth(sql, span)).map((health, index) => {
      const walks = walked[index]?.rows ?? [];
      return {
        ...health,
        diaryEntries: diary[index]?.diaryEntries ?? 0,
        moods: diary[index]?.moods ?? null,
        walks: walks.length || null,
        walkMinutes: walks.length > 0 ? Math.round(sumOf(walks, (walk) => walk.movingS) / 60) : null,
      };
    });
  });
