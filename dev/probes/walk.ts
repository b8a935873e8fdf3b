import { type Fix, Odometer } from '@/lib/walks/odometer';

/** Times come in seconds. */
export function probe({ fixes }: { fixes: Fix[] }) {
  const odometer = new Odometer();
  for (const fix of fixes) odometer.add({ ...fix, t: Math.round(fix.t * 1000) });
  return { distanceM: odometer.distanceM };
}
