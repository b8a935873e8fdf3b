import { CLICK_MS, peakOf, STEP_MS } from './levels';
import { median } from './quantile';

/** Anything further under the peak is background. */
const HEARD_WITHIN_DB = 15;
/** A bark ends when it has fallen this far, and the next must rise this far again. */
const DIP_DB = 12;
/** A growl flutters faster than this, and no dog barks as fast. */
const SHORTEST_GAP_MS = 60;

/** Where each bark starts and ends, in milliseconds. */
function findBarks(levels: number[]) {
  const quietest = peakOf(levels) - HEARD_WITHIN_DB;
  const barks: { start: number; end: number }[] = [];
  let open: (typeof barks)[number] | undefined;
  // The top of the open bark, or else the bottom of the quiet since the last.
  let turn = -Infinity;

  levels.forEach((level, step) => {
    const now = step * STEP_MS;
    if (open && level < turn - DIP_DB) open = undefined;
    else if (!open && level >= Math.max(quietest, turn + DIP_DB)) {
      open = barks.at(-1);
      if (!open || now - open.end >= SHORTEST_GAP_MS) barks.push((open = { start: now, end: now }));
    }
    turn = open ? Math.max(turn, level) : Math.min(turn, level);
    if (open) open.end = now + STEP_MS;
  });
  return barks.filter(({ start, end }) => end - start > CLICK_MS);
}

export function rhythmOf(levels: number[]) {
  const barks = findBarks(levels);
  return {
    count: barks.length,
    lengthMs: median(barks.map(({ start, end }) => end - start)) ?? STEP_MS,
    gapMs: median(barks.slice(1).map(({ start }, index) => start - (barks[index]?.end ?? 0))),
  };
}
