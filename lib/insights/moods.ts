import { t } from '@/i18n';
import { CLEAR_CONFIDENCE } from '@shared/contracts/result';
import { type MoodCounts, sumOf, tallyMoods } from '@shared/insight/counts';
import { read, type Sql } from '../db';
import type { DiaryMood } from '../diary/entry';
import { rowsByDay, type Span, WEEK } from '../health/daily';

export const MOOD_RANGES = [WEEK, 30] as const;

/** An unclear scan has no mood, and is not counted as an entry either. */
export async function dailyMoods(sql: Sql, span: Span) {
  const days = await rowsByDay<{ at: number; mood: DiaryMood | null }>(
    sql,
    `SELECT e.createdAt AS at, e.mood FROM diary_entries e LEFT JOIN scans s ON s.id = e.refId
     WHERE e.dogId = ? AND e.createdAt BETWEEN ? AND ? AND ifnull(s.confidence, 1) >= ${CLEAR_CONFIDENCE}`,
    span,
  );
  return days.map(({ date, rows }) => {
    const moods: MoodCounts = { happy: 0, anxious: 0, curious: 0, alert: 0, tired: 0 };
    for (const { mood } of rows) if (mood) moods[mood]++;
    return { date, diaryEntries: rows.length, moods: rows.some((row) => row.mood) ? moods : null };
  });
}
export type MoodDay = Awaited<ReturnType<typeof dailyMoods>>[number];

/** Enough days to set the longest range against the one before it. */
export const moodHistory = (dogId: string, now = Date.now()) =>
  read((sql) => dailyMoods(sql, { dogId, count: 2 * Math.max(...MOOD_RANGES), now }));

/** The leading mood of the last `range` days, and its share in the same span before. */
export function describeMoodTrend(history: MoodDay[], range: number): string {
  const { leading, total } = tallyMoods(history.slice(-range));
  if (!leading) return t('insights.trend.mixed', { total });
  const { mood, count } = leading;
  const now = t('insights.trend.leading', { mood: t(`common.moods.${mood}`), times: count, count: total });

  const before = history.slice(-2 * range, -range);
  const earlier = {
    times: sumOf(before, (day) => day.moods?.[mood]),
    total: tallyMoods(before).total,
    range,
  };
  return earlier.total > 0 ? `${now} ${t('insights.trend.before', earlier)}` : now;
}
