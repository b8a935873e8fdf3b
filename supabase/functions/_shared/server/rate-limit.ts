const WINDOW_MS = 60_000;
const DEFAULT_PER_MINUTE = 30;

/** Counts each caller's requests in fixed one-minute windows, in this instance's memory. */
export function createRateLimit() {
  const counts = new Map<string, number>();
  let windowEnd = 0;

  return function allows(caller: string): boolean {
    if (Date.now() >= windowEnd) {
      counts.clear();
      windowEnd = Date.now() + WINDOW_MS;
    }
    const count = (counts.get(caller) ?? 0) + 1;
    counts.set(caller, count);
    return count <= (Number(Deno.env.get('RATE_LIMIT_PER_MINUTE')) || DEFAULT_PER_MINUTE);
  };
}
