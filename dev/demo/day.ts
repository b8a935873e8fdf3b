import { addDays } from 'date-fns/addDays';
import { type Records, rowSchemas } from '@/lib/backup/rows';
import { dayOf } from '@/lib/days';
import type { DiaryMood } from '@/lib/diary/entry';
import { healthEntrySchema, type HealthType } from '@/lib/health/entry';
import { type Finding, moodOfScan } from '@/lib/scans/scan';
import { encodeRoute } from '@/lib/walks/route';
import { paceOf } from '@/lib/walks/walk';
import type { Character } from './cast';
import { sampleBark, sampleBody } from './scans';
import { parkLoop, SPOTS } from './walks';

export const MONTH_DAYS = 30;

/** One dog's day, as it is being written. */
export interface Day {
  records: Records;
  dog: Character;
  /** Days before today, within the month. */
  ago: number;
  newId(): string;
  random(): number;
  /** Runs the event a little after this hour of the day, unless that is still to come. */
  at(hour: number, event: (moment: number) => unknown): void;
}

const owned = ({ newId, dog }: Day) => ({ id: newId(), dogId: dog.id });
const written = (moment: number) => ({ createdAt: moment, updatedAt: moment });

function link(day: Day, type: 'scan' | 'walk', refId: string, mood: DiaryMood | null, moment: number) {
  day.records.diary_entries.push({ ...owned(day), type, refId, text: null, mood, ...written(moment) });
}

function walk(day: Day, endedAt: number) {
  const { dog, ago, random, records } = day;
  const long = dog.longWalkDays.includes(ago);
  const minutes = dog.walkMinutes[long ? 'long' : 'short'] * (0.85 + 0.3 * random());
  const { line, distanceM } = parkLoop(minutes, random);
  const movingS = Math.round(60 * minutes);
  const durationS = movingS + (long ? 150 : 0);
  const mood = long ? (ago % 4 === 2 ? 'tired' : 'happy') : ago % 3 ? 'curious' : 'alert';
  const ids = owned(day);
  records.walks.push({
    ...ids,
    startedAt: endedAt - 1000 * durationS,
    endedAt,
    status: 'completed',
    distanceM,
    durationS,
    movingS,
    paceSecPerKm: paceOf(movingS, distanceM),
    mood,
    routePolyline: encodeRoute([line]),
    resumedAt: null,
  });
  link(day, 'walk', ids.id, mood, endedAt);
  for (const [index, share] of (long ? [0.3, 0.65] : []).entries()) {
    const [place, label] = [line[Math.round(share * line.length)], SPOTS[(ago + index) % SPOTS.length]];
    const createdAt = endedAt - Math.round(1000 * durationS * (1 - share));
    if (place && label) records.markers.push({ id: day.newId(), walkId: ids.id, ...place, label, createdAt });
  }
}

function scan(day: Day, finding: Finding | null, createdAt: number) {
  const saved = rowSchemas.shape.scans.parse({ ...owned(day), ...finding, createdAt });
  day.records.scans.push(saved);
  link(day, 'scan', saved.id, moodOfScan(saved), createdAt);
}

function care(day: Day) {
  const { dog, ago, random } = day;
  const log = (type: HealthType, at: number, fields: object) =>
    day.records.health_entries.push(
      healthEntrySchema.parse({ ...owned(day), type, at, updatedAt: at, ...fields }),
    );

  for (const hour of dog.mealHours)
    day.at(hour, (at) => log('meal', at, { food: dog.food, grams: dog.grams }));
  for (const hour of [6.5, 16])
    day.at(hour, (at) =>
      log('water', at, { ml: 10 * Math.round((dog.waterMl * (0.7 + 0.6 * random())) / 10) }),
    );
  if ([0, 3, 6, 13, 20, 27].includes(ago)) {
    const kg = Math.round(10 * (dog.kg * (1 + 0.015 * random()) - (dog.gainKg * ago) / MONTH_DAYS)) / 10;
    day.at(6.5, (at) => log('weight', at, { kg, note: 'Before breakfast' }));
  }
  const [medication, vaccine] = [dog.medications[ago], dog.vaccines[ago]];
  if (medication) day.at(19, (at) => log('medication', at, { name: medication[0], dose: medication[1] }));
  if (vaccine)
    day.at(11, (at) => log('vaccine', at, { name: vaccine[0], dueNext: dayOf(addDays(at, vaccine[1])) }));
}

function chat(day: Day, [question, reply]: [string, string], createdAt: number) {
  const common = { conversationId: day.newId(), emergency: null };
  day.records.chat_messages.push(
    { ...owned(day), ...common, role: 'user', content: question, source: null, createdAt },
    { ...owned(day), ...common, role: 'assistant', content: reply, source: 'demo', createdAt: createdAt + 1 },
  );
}

export function live(day: Day) {
  const { dog, ago, at, records } = day;
  const [body, bark, note, exchange] = [dog.bodyScans[ago], dog.barks[ago], dog.notes[ago], dog.chats[ago]];
  care(day);
  if (!dog.restDays.includes(ago)) at(dog.ageMonths < 12 ? 9.5 : 8.5, (moment) => walk(day, moment));
  if (body) at(ago ? 14 : 10, (moment) => scan(day, sampleBody(dog.profile, ...body), moment));
  if (bark) at(17.5, (moment) => scan(day, sampleBark(...bark), moment));
  if (ago % 3 === 1)
    at(15, (endedAt) => {
      const clicks = 8 + Math.round(16 * day.random());
      const cue = dog.cues[Math.floor(ago / 3) % dog.cues.length] ?? null;
      records.training_sessions.push({
        ...owned(day),
        clicks,
        cue,
        startedAt: endedAt - 14_000 * clicks,
        endedAt,
      });
    });
  if (exchange) at(19.5, (moment) => chat(day, exchange, moment));
  if (note)
    at(20.5, (moment) => {
      const [text, mood = null] = note;
      records.diary_entries.push({
        ...owned(day),
        type: 'note',
        refId: null,
        text,
        mood,
        ...written(moment),
      });
    });
}
