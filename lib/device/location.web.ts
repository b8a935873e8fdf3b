import { Failure } from '../failure';
import type { FixHandler, Reach } from './location';

let handler: FixHandler | undefined;
let watch: number | undefined;

export function receiveFixes(onFixes: FixHandler) {
  handler = onFixes;
}

/** A browser asks only when a position is wanted. The timeout starts once the owner has answered. */
export const requireLocation = () =>
  new Promise<void>((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(
      () => resolve(),
      (error) =>
        error.code === error.PERMISSION_DENIED ? reject(new Failure('location_refused')) : resolve(),
      { maximumAge: Infinity, timeout: 500 },
    ),
  );

export async function startTracking(): Promise<Reach> {
  // Nothing is cached or batched here, so a fix is timed by the same clock as the walk.
  watch ??= navigator.geolocation.watchPosition(
    ({ coords }) =>
      handler?.([{ lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy, t: Date.now() }]),
    null,
    { enableHighAccuracy: true, maximumAge: 0 },
  );
  return 'foreground';
}

export const isTrackingInBackground = async () => false;

export async function stopTracking() {
  if (watch !== undefined) navigator.geolocation.clearWatch(watch);
  watch = undefined;
}
