import { subDays } from 'date-fns/subDays';
import type { Records } from '@/lib/backup/rows';
import { dayOf } from '@/lib/days';
import type { DiaryMood } from '@/lib/diary/entry';
import type { HealthType } from '@/lib/health/entry';
import { type DayCounts, INSIGHT_DAYS } from '@shared/contracts/insight';
import { sumOf } from '@shared/insight/counts';
import { reviewWeek } from '@shared/insight/review';

function countsOn(date: string, records: Records, dogId: string): DayCounts {
  const thatDay = <Row extends { dogId: string }>(rows: Row[], momentOf: (row: Row) => number) =>
    rows.filter((row) => row.dogId === dogId && dayOf(momentOf(row)) === date);
  const entries = thatDay(records.diary_entries, (entry) => entry.createdAt);
  const walks = thatDay(records.walks, (walk) => walk.startedAt);
  const health = thatDay(records.health_entries, (entry) => entry.at);
  const felt = (mood: DiaryMood) => entries.filter((entry) => entry.mood === mood).length;
  const logged = (type: HealthType) => health.filter((entry) => entry.type === type).length || null;
  return {
    date,
    diaryEntries: entries.length,
    moods: entries.some(({ mood }) => mood)
      ? {
          happy: felt('happy'),
          anxious: felt('anxious'),
          curious: felt('curious'),
          alert: felt('alert'),
          tired: felt('tired'),
        }
      : null,
    walks: walks.length || null,
    walkMinutes: Math.round(sumOf(walks, (walk) => walk.movingS) / 60) || null,
    meals: logged('meal'),
    waterMl: sumOf(health, (entry) => entry.ml) || null,
    medications: logged('medication'),
    vaccines: logged('vaccine'),
  };
}

/** What the real rules say of the sample week that ends at this moment. */
export function sampleInsight(records: Records, dogId: string, createdAt: number) {
  const dateOf = (index: number) => dayOf(subDays(createdAt, INSIGHT_DAYS - 1 - index));
  const week = Array.from({ length: INSIGHT_DAYS }, (_, index) => countsOn(dateOf(index), records, dogId));
  return { ...reviewWeek(week), dogId, weekStart: dateOf(0), source: 'demo' as const, createdAt };
}
