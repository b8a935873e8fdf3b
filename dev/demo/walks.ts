import { computeDestinationPoint } from 'geolib';
import { lengthOf, type Place } from '@/lib/walks/geometry';

/** Open grass in Phoenix Park, Dublin, where a loop crosses no building. */
const PARK = { latitude: 53.3555, longitude: -6.3335 };
const CORNERS = 48;
const METRES_A_MINUTE = 68;

export const SPOTS = ['Squirrel tree', 'Ball field', 'Best puddle', 'Long sniff'];

/** An uneven loop that takes about this long to walk. */
export function parkLoop(minutes: number, random: () => number) {
  const radiusM = (minutes * METRES_A_MINUTE) / (2.3 * Math.PI);
  const bends = [2, 3, 5].map((lobes) => ({
    lobes,
    depth: (0.2 + 0.4 * random()) / lobes,
    turn: 7 * random(),
  }));
  const line = Array.from({ length: CORNERS }, (_, corner): Place => {
    const angle = (2 * Math.PI * corner) / CORNERS;
    const stretch = bends.reduce(
      (sum, { lobes, depth, turn }) => sum + depth * Math.sin(lobes * angle + turn),
      1,
    );
    const { latitude, longitude } = computeDestinationPoint(
      PARK,
      radiusM * stretch,
      (360 * corner) / CORNERS,
    );
    return { lat: latitude, lng: longitude };
  });
  return { line, distanceM: lengthOf(line) };
}
