import { computeDestinationPoint } from 'geolib';
import { metresBetween, metresPerDegree, type Place } from '../../lib/walks/geometry';
import type { Fix } from '../../lib/walks/odometer';

/** Open grass in Phoenix Park, Dublin. */
const PARK = { lat: 53.3535, lng: -6.3345 };
const TURN_PER_STEP = 0.004;

/** A winding lap of about 1.1 km. */
function onLap(angle: number): Place {
  const radiusM = 150 + 32 * Math.sin(2 * angle + 1) + 20 * Math.sin(3 * angle) + 8 * Math.sin(7 * angle + 2);
  const { latitude, longitude } = computeDestinationPoint(PARK, radiusM, 200 + (angle * 180) / Math.PI);
  return { lat: latitude, lng: longitude };
}

/** Someone going round the park. Each call takes them that many metres further. */
export function stroller() {
  let angle = 0;
  return function advance(metres: number): Place {
    for (let left = metres; left > 0;) {
      const stepM = metresBetween(onLap(angle), onLap(angle + TURN_PER_STEP));
      angle += TURN_PER_STEP * Math.min(1, left / stepM);
      left -= stepM;
    }
    return onLap(angle);
  };
}

/** The fixes of a steady walk, from its first moment to its last. */
export function strollFixes(
  { from, metres, seconds, everyS = 1 }: { from: number; metres: number; seconds: number; everyS?: number },
  advance = stroller(),
): Fix[] {
  return Array.from({ length: seconds / everyS + 1 }, (_, index) => ({
    ...advance(index && (metres * everyS) / seconds),
    accuracyM: 5,
    t: from + 1000 * everyS * index,
  }));
}

export const northOf = <At extends Place>(place: At, metres: number): At => ({
  ...place,
  lat: place.lat + metres / metresPerDegree(place).north,
});
