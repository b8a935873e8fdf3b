import { getDistance } from 'geolib';

export interface Place {
  lat: number;
  lng: number;
}

const METRES_PER_DEGREE = 111_320;

/** Along the great circle, to the centimetre. */
export const metresBetween = (from: Place, to: Place) => getDistance(from, to, 0.01);

export const lengthOf = (line: Place[]) =>
  line.reduce((sum, place, index) => sum + metresBetween(line[index - 1] ?? place, place), 0);

const wrapped = (degreesEast: number) => ((degreesEast + 540) % 360) - 180;
const mean = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / values.length;

export const metresPerDegree = ({ lat }: Place) => ({
  east: METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180),
  north: METRES_PER_DEGREE,
});

/** Metres east and north of `origin`. The ground is flat enough over a walk, and the date line is no edge. */
export function offsetFrom(origin: Place, { lat, lng }: Place) {
  const { east, north } = metresPerDegree(origin);
  return { east: wrapped(lng - origin.lng) * east, north: (lat - origin.lat) * north };
}

export function centreOf(places: Place[], middle = mean): Place {
  const origin = places[0]?.lng ?? 0;
  return {
    lat: middle(places.map(({ lat }) => lat)),
    lng: wrapped(origin + middle(places.map(({ lng }) => wrapped(lng - origin)))),
  };
}

/** The box around some places, at least `leastM` each way. */
export function boundsOf(places: Place[], leastM: number) {
  const centre = centreOf(places, (values) => (Math.min(...values) + Math.max(...values)) / 2);
  const offsets = places.map((place) => offsetFrom(centre, place));
  return {
    centre,
    widthM: Math.max(leastM, ...offsets.map(({ east }) => 2 * east)),
    heightM: Math.max(leastM, ...offsets.map(({ north }) => 2 * north)),
  };
}

function metresOffSegment(place: Place, from: Place, to: Place) {
  const point = offsetFrom(from, place);
  const end = offsetFrom(from, to);
  const along = (point.east * end.east + point.north * end.north) / (end.east ** 2 + end.north ** 2 || 1);
  const share = Math.min(1, Math.max(0, along));
  return Math.hypot(point.east - share * end.east, point.north - share * end.north);
}

/** Douglas–Peucker: leaves out the places that bend the line by less than `toleranceM`. */
export function simplify(line: Place[], toleranceM: number): Place[] {
  const [first, last] = [line[0], line.at(-1)];
  if (!first || !last || line.length < 3) return line;
  const offsets = line.map((place) => metresOffSegment(place, first, last));
  const widest = Math.max(...offsets);
  if (widest <= toleranceM) return [first, last];
  const bend = offsets.indexOf(widest);
  return [
    ...simplify(line.slice(0, bend + 1), toleranceM),
    ...simplify(line.slice(bend), toleranceM).slice(1),
  ];
}
