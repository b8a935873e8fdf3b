export const SLEEP_MINUTES = [15, 30, 60];

const FADE_MS = 30_000;

/** Full volume until the last half minute. It then falls as a square, which is heard as an even fade. */
export const sleepVolume = (leftMs: number | null) =>
  leftMs === null ? 1 : Math.min(1, leftMs / FADE_MS) ** 2;

/** As m:ss, rounded up, so that 0:00 is never shown while there is sound. */
export function countdown(leftMs: number) {
  const seconds = Math.ceil(leftMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
