import { addWeeks } from 'date-fns/addWeeks';
import { parseISO } from 'date-fns/parseISO';
import { dayOf } from '../days';

export interface Reminder {
  /** HH:mm */
  time: string;
  /** Today, once a walk has been completed in it. */
  skipDay: string | null;
}

/** With the six weekly repeats, well under the 64 notifications that iOS keeps. */
const WEEKS_AHEAD = 12;
/** 0 is Sunday. */
const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

export type Alarm = { hour: number; minute: number } & (
  { repeat: 'daily' } | { repeat: 'weekly'; weekday: number } | { repeat: 'never'; date: Date }
);

const dueOn = (moment: number, time: string) => parseISO(`${dayOf(moment)}T${time}`);

/**
 * What to ask of the phone, which must carry on with the app closed. A repeat cannot skip a day, so
 * to leave today out, the other six weekdays repeat and this one gets single dates from next week.
 */
export function alarmsFor({ time, skipDay }: Reminder, now = Date.now()): Alarm[] {
  const [hour = 0, minute = 0] = time.split(':').map(Number);
  const due = dueOn(now, time);
  if (skipDay !== dayOf(now) || due.getTime() < now) return [{ repeat: 'daily', hour, minute }];
  const otherDays = WEEKDAYS.filter((weekday) => weekday !== due.getDay());
  const laterDates = Array.from({ length: WEEKS_AHEAD }, (_, week) => addWeeks(due, week + 1));
  return [
    ...otherDays.map((weekday): Alarm => ({ repeat: 'weekly', weekday, hour, minute })),
    ...laterDates.map((date): Alarm => ({ repeat: 'never', date, hour, minute })),
  ];
}

/** Whether the reminder came due between two looks at the clock. */
export function cameDue({ time, skipDay }: Reminder, before: number, now: number) {
  const due = dueOn(now, time).getTime();
  return skipDay !== dayOf(now) && before < due && due <= now;
}
