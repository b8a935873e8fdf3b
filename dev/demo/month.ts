import { set } from 'date-fns/set';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { subMonths } from 'date-fns/subMonths';
import { type Backup, headerAt } from '@/lib/backup/format';
import type { Records } from '@/lib/backup/rows';
import { dayOf } from '@/lib/days';
import { CAST } from './cast';
import { type Day, live, MONTH_DAYS } from './day';
import { sampleInsight } from './insight';
import { earnedBadges, xpHistory } from './progress';

const noRecords = (): Records => ({
  dogs: [],
  scans: [],
  walks: [],
  walk_points: [],
  markers: [],
  diary_entries: [],
  health_entries: [],
  insights: [],
  chat_messages: [],
  training_sessions: [],
  achievements: [],
});

/**
 * An export of two dogs' lives up to `now`. The same arguments give the same file, and no answer in
 * it is marked as a real model's. With more days, the month repeats.
 */
export function demoMonth(now: number, days = MONTH_DAYS): Backup {
  const records = noRecords();
  let lastId = 0;
  let seed = 20_270;
  const newId = () => `de300000-0000-4000-9000-${String(++lastId).padStart(12, '0')}`;
  const random = () => (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647;

  for (let ago = days - 1; ago >= 0; ago--) {
    const at: Day['at'] = (hour, event) => {
      const moment = set(startOfDay(subDays(now, ago)), {
        minutes: Math.round(60 * hour + 20 * random()),
      }).getTime();
      if (moment < now) event(moment);
    };
    for (const dog of CAST) {
      live({ records, dog, ago: ago % MONTH_DAYS, newId, random, at });
      if (dog.insightDays.includes(ago))
        at(21.5, (moment) =>
          records.insights.push({ id: newId(), ...sampleInsight(records, dog.id, moment) }),
        );
    }
  }

  const createdAt = subDays(now, days).getTime();
  records.dogs = CAST.map(({ id, profile, ageMonths }) => ({
    id,
    ...profile,
    birthDate: dayOf(subDays(subMonths(now, ageMonths), 9)),
    photoUri: null,
    xp: xpHistory(records, id).at(-1)?.xp ?? 0,
    createdAt,
    updatedAt: createdAt,
  }));
  records.achievements = earnedBadges(records);
  return { ...headerAt(now), settings: { activeDogId: CAST[0].id }, records };
}
