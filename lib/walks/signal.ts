import { type Fix, isSharp } from './odometer';

const GOOD_ACCURACY_M = 12;
const SILENT_MS = 30_000;
/** The first fixes of any walk are rough, so it takes this long to be worth a warning. */
const SETTLING_MS = 15_000;

export interface Reception {
  latest?: Fix;
  /** When a fix was last good enough to use, or tracking began. */
  sharpAt: number;
}

export const receive = (reception: Reception, fix: Fix): Reception => ({
  latest: fix,
  sharpAt: isSharp(fix) ? Math.max(fix.t, reception.sharpAt) : reception.sharpAt,
});

export function signalOf({ latest, sharpAt }: Reception, now: number) {
  if (latest && !isSharp(latest)) return now - sharpAt > SETTLING_MS ? 'rough' : 'searching';
  if (!latest || now - sharpAt > SILENT_MS) return 'searching';
  return (latest.accuracyM ?? 0) <= GOOD_ACCURACY_M ? 'good' : 'fair';
}
export type Signal = ReturnType<typeof signalOf>;
