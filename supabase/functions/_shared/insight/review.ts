import type { Correlation, DayCounts } from '../contracts/insight.ts';
import { LOGGED_MOODS, type LoggedMood, sumOf, tallyMoods } from './counts.ts';
import {
  capitalised,
  counted,
  DAYS_FOR_A_PATTERN,
  DAYS_PER_SIDE,
  findPatterns,
  type Pattern,
} from './patterns.ts';

/** A mood on this many days of a week is worth acting on. */
const RECURRING_DAYS = 3;
const MOST_SUGGESTIONS = 3;

const daysWith = (week: DayCounts[], has: (day: DayCounts) => unknown) => week.filter(has).length;
const moodDays = (week: DayCounts[]) => daysWith(week, (day) => day.moods);

function describeMoods(week: DayCounts[]): string {
  const { ranked, total, leading } = tallyMoods(week);
  const over = `over ${counted(moodDays(week), 'day')}`;
  if (total === 0) return 'No diary entry this week has a mood.';
  if (!leading)
    return `Moods were mixed ${over}: ${ranked.map(({ mood, count }) => `${count} ${mood}`).join(', ')}.`;
  if (ranked.length === 1)
    return `${capitalised(leading.mood)} was the only mood logged: ${counted(total, 'time')} ${over}.`;
  return `${capitalised(leading.mood)} was the most common mood: ${leading.count} of ${total} logged ${over}.`;
}

function describeWalks(week: DayCounts[]): string {
  const walks = sumOf(week, (day) => day.walks);
  const minutes = sumOf(week, (day) => day.walkMinutes);
  return walks ? `${counted(walks, 'walk')} came to ${counted(minutes, 'minute')}.` : 'No walk was logged.';
}

/** For a dog walked on nearly every day that has a mood, which leaves nothing to set those days against. */
function usualWalkMood(week: DayCounts[]): Correlation[] {
  const walked = week.filter((day) => day.walks && day.moods);
  if (walked.length < DAYS_FOR_A_PATTERN || moodDays(week) - walked.length >= DAYS_PER_SIDE) return [];
  return LOGGED_MOODS.map((mood) => ({ mood, days: daysWith(walked, (day) => day.moods?.[mood]) }))
    .filter(({ days }) => days > walked.length / 2)
    .sort((a, b) => b.days - a.days)
    .slice(0, 1)
    .map(({ mood, days }) => ({
      topic: 'walk',
      text: `${capitalised(mood)} on ${days} of ${walked.length} walk days, with too few other days to compare.`,
    }));
}

function explainNoPattern(week: DayCounts[], comparable: boolean): string {
  const days = `${moodDays(week)} of ${week.length} days`;
  if (moodDays(week) < DAYS_FOR_A_PATTERN)
    return `The week is too thin to show a pattern. A mood was logged on ${days}, and it takes ${DAYS_FOR_A_PATTERN}.`;
  return comparable
    ? `No mood went with walks or health entries on the ${days} that have one.`
    : `The ${days} with a mood are too alike in walks and health entries to show a pattern.`;
}

function suggest(week: DayCounts[], patterns: Pattern[]): string[] {
  const recurs = (mood: LoggedMood) => daysWith(week, (day) => day.moods?.[mood]) >= RECURRING_DAYS;
  const goesWith = (topic: Pattern['topic'], ...moods: LoggedMood[]) =>
    patterns.some((pattern) => pattern.topic === topic && moods.includes(pattern.mood));
  const advice: [boolean, string][] = [
    [
      goesWith('medication', 'anxious', 'tired'),
      'Tell your vet how your dog seems on medication days. Do not change the medicine without asking.',
    ],
    [
      recurs('anxious'),
      'Note what comes just before the anxious moments, and offer a quiet place to retreat to. If they go on, ask your vet.',
    ],
    [
      goesWith('meal', 'anxious', 'tired') || goesWith('water', 'anxious', 'tired'),
      'Keep an eye on eating and drinking. Call your vet if a change lasts more than a day or two.',
    ],
    [recurs('tired'), 'Plan an easier day. If rest does not bring the energy back, ask your vet.'],
    [recurs('alert'), 'Notice what your dog keeps watching, and reward a calm look back at you.'],
    [
      goesWith('walk', 'happy', 'curious'),
      'Repeat the walks from the good days, and see whether the pattern holds next week.',
    ],
    [moodDays(week) < DAYS_FOR_A_PATTERN, 'Log a mood on most days, with a scan, a note or after a walk.'],
    [!week.some((day) => day.walks), 'Track a few walks, so that they can be set beside the moods.'],
    [
      !week.some((day) => day.meals || day.waterMl),
      'Log meals and water, so that a change in appetite or thirst shows early.',
    ],
  ];
  const fitting = advice.flatMap(([fits, text]) => (fits ? text : [])).slice(0, MOST_SUGGESTIONS);
  return fitting.length > 0
    ? fitting
    : ['Keep the routine steady, and keep logging so that a change stands out.'];
}

/** A whole insight from rules alone. A model may reword the summary and suggestions, never the correlations. */
export function reviewWeek(week: DayCounts[]) {
  const { patterns, comparable } = findPatterns(week);
  const correlations: Correlation[] = patterns.map(({ topic, text }) => ({ topic, text }));
  if (!patterns.some(({ topic }) => topic === 'walk')) correlations.push(...usualWalkMood(week));
  if (correlations.length === 0)
    correlations.push({ topic: 'none', text: explainNoPattern(week, comparable) });
  return {
    summary: `${describeMoods(week)} ${describeWalks(week)}`,
    correlations,
    suggestions: suggest(week, patterns),
  };
}
