import { subDays } from 'date-fns/subDays';
import { randomUUID } from 'expo-crypto';
import { INSIGHT_DAYS, INSIGHT_MIN_ENTRIES, insightReplySchema } from '@shared/contracts/insight';
import { sumOf } from '@shared/insight/counts';
import { reviewWeek } from '@shared/insight/review';
import { callFunction } from '../backend/functions';
import { sourceOf } from '../backend/source';
import { dayOf } from '../days';
import { read } from '../db';
import { loadSettings } from '../settings/storage';
import { saveInsight, waitEndsOn } from './records';
import { weekCounts } from './week';

export async function insightReadiness(dogId: string, now = Date.now()) {
  const days = await weekCounts(dogId, now);
  const entries = sumOf(days, (day) => day.diaryEntries);
  const nextOn = await read((sql) => waitEndsOn(sql, dogId, now));
  return { days, entries, nextOn, ready: !nextOn && entries >= INSIGHT_MIN_ENTRIES };
}
export type Readiness = Awaited<ReturnType<typeof insightReadiness>>;

/** With AI off, the function's rules run on the phone and nothing is sent. A failure saves nothing, so it starts no wait. */
export async function generateInsight(dogId: string, now = Date.now()) {
  const { days, ready } = await insightReadiness(dogId, now);
  if (!ready) return;
  const reply = (await loadSettings()).aiOn
    ? await callFunction('insight', { days }, insightReplySchema)
    : { ...reviewWeek(days), model: null };
  const weekStart = dayOf(subDays(now, INSIGHT_DAYS - 1));
  await saveInsight({
    ...reply,
    id: randomUUID(),
    dogId,
    weekStart,
    source: sourceOf(reply),
    createdAt: now,
  });
}
