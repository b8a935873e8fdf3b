import type { Correlation, DayCounts } from '../contracts/insight.ts';
import { LOGGED_MOODS, type LoggedMood } from './counts.ts';

export const DAYS_PER_SIDE = 2;
export const DAYS_FOR_A_PATTERN = 2 * DAYS_PER_SIDE;
/** How much larger a share of one side's days must have the mood. */
const MIN_GAP = 0.65;
const LONG_WALK_MINUTES = 30;
/** Water totals closer than this ratio count as the same. */
const WATER_STEP = 1.2;
const MOST_PATTERNS = 3;

interface Side {
  label: string;
  days: DayCounts[];
}
interface Split {
  topic: Correlation['topic'];
  sides: [Side, Side];
  /** The second side is the days with nothing logged. They are unknown, so no pattern is claimed for them. */
  againstUnlogged?: boolean;
}
export interface Pattern extends Correlation {
  mood: LoggedMood;
}
type Measure = 'walks' | 'walkMinutes' | 'meals' | 'waterMl' | 'medications' | 'vaccines';

export const capitalised = (word: string) => word.charAt(0).toUpperCase() + word.slice(1);
export const counted = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;

const daysOf = (mood: LoggedMood, { days }: Side) => days.filter((day) => day.moods?.[mood]).length;
const outOf = (mood: LoggedMood, side: Side) => `${daysOf(mood, side)} of ${side.days.length} ${side.label}`;

/** Each pair of neighbouring values that were logged, lowest first. */
function steps(days: DayCounts[], measure: Measure) {
  const values = [...new Set(days.flatMap((day) => day[measure] ?? []))].sort((a, b) => a - b);
  return values.slice(1).map((high, index) => ({ low: values[index] ?? high, high }));
}

/** Every way to part the days that have a mood in two. */
function splitsOf(week: DayCounts[]): Split[] {
  const days = week.filter((day) => day.moods);
  // Today's meals and water are still being added to.
  const finished = days.filter((day) => day !== week.at(-1));

  const byLogging = (topic: Split['topic'], measure: Measure): Split => ({
    topic,
    againstUnlogged: true,
    sides: [
      { label: `${topic} days`, days: days.filter((day) => day[measure]) },
      { label: `days with no ${topic} logged`, days: days.filter((day) => !day[measure]) },
    ],
  });
  const byAmount = (
    topic: Split['topic'],
    measure: Measure,
    cut: number,
    more: string,
    less: string,
  ): Split => {
    const known = (topic === 'walk' ? days : finished).filter((day) => day[measure] !== null);
    const reaches = (day: DayCounts) => (day[measure] ?? 0) >= cut;
    return {
      topic,
      sides: [
        { label: `days with ${more}`, days: known.filter(reaches) },
        { label: `days with ${less}`, days: known.filter((day) => !reaches(day)) },
      ],
    };
  };

  const long = `${LONG_WALK_MINUTES} minutes of walking`;
  return [
    byLogging('walk', 'walks'),
    byAmount('walk', 'walkMinutes', LONG_WALK_MINUTES, `at least ${long}`, `under ${long}`),
    byLogging('medication', 'medications'),
    byLogging('vaccine', 'vaccines'),
    ...steps(finished, 'meals').map(({ low, high }) =>
      byAmount(
        'meal',
        'meals',
        high,
        `at least ${high} meals logged`,
        `at most ${counted(low, 'meal')} logged`,
      ),
    ),
    ...steps(finished, 'waterMl')
      .filter(({ low, high }) => high >= low * WATER_STEP)
      .map(({ low, high }) =>
        byAmount('water', 'waterMl', high, `at least ${high} ml of water`, `at most ${low} ml of water`),
      ),
  ];
}

function patternsIn({ topic, sides: [first, second], againstUnlogged }: Split) {
  const compare = (side: Side, other: Side) =>
    LOGGED_MOODS.filter((mood) => daysOf(mood, side) >= DAYS_PER_SIDE).map((mood) => ({
      topic,
      mood,
      gap: daysOf(mood, side) / side.days.length - daysOf(mood, other) / other.days.length,
      text: `${capitalised(mood)} on ${outOf(mood, side)}, and on ${outOf(mood, other)}.`,
    }));
  return [...compare(first, second), ...(againstUnlogged ? [] : compare(second, first))];
}

/** Moods that went with walks or health entries: the strongest for each topic, strongest first. */
export function findPatterns(week: DayCounts[]): { patterns: Pattern[]; comparable: boolean } {
  const splits = splitsOf(week).filter(({ sides }) =>
    sides.every(({ days }) => days.length >= DAYS_PER_SIDE),
  );
  const patterns = splits
    .flatMap(patternsIn)
    .filter(({ gap }) => gap >= MIN_GAP)
    .sort((a, b) => b.gap - a.gap)
    .filter((pattern, _, all) => pattern === all.find(({ topic }) => topic === pattern.topic))
    .slice(0, MOST_PATTERNS);
  return { patterns, comparable: splits.length > 0 };
}
