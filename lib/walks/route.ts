import polyline from '@mapbox/polyline';
import { lengthOf, type Place, simplify } from './geometry';

/** Unbroken lines. Nothing is drawn between one and the next. */
export type Route = Place[][];

export const MOST_DRAWN_POINTS = 600;
/** A line keeps both its ends however much it is thinned, so their number needs a limit too. */
const MOST_LINES = MOST_DRAWN_POINTS / 4;
const FINEST_TOLERANCE_M = 1.5;

/** A route being drawn. It gives up fine detail as it grows, so a long walk costs no more than a short one. */
export class Trail {
  private lines: Route = [];
  private size = 0;
  private toleranceM = FINEST_TOLERANCE_M;

  /** Starts a new line unless `from` is where the last one ended. */
  draw(from: Place, to: Place) {
    const line = this.lines.at(-1);
    const continues = line?.at(-1) === from;
    if (continues) line.push(to);
    else this.lines.push([from, to]);
    this.size += continues ? 1 : 2;
    if (this.size >= MOST_DRAWN_POINTS) this.thin();
  }

  /** A copy, with the last line carried on to `tip`. */
  route(tip?: Place): Route {
    return this.lines.map((line) => (tip && line === this.lines.at(-1) ? [...line, tip] : [...line]));
  }

  private thin() {
    const shortestFirst = this.lines.slice(0, -1).sort((a, b) => lengthOf(a) - lengthOf(b));
    const dropped = new Set(shortestFirst.slice(0, -MOST_LINES));
    this.lines = this.lines
      .filter((line) => !dropped.has(line))
      .map((line) => simplify(line, this.toleranceM));
    this.size = this.lines.flat().length;
    if (this.size > 0.75 * MOST_DRAWN_POINTS) this.toleranceM *= 1.5;
  }
}

/** One encoded polyline for each line, joined by spaces, which that encoding never uses. */
export const encodeRoute = (route: Route) =>
  route
    .map((line) => polyline.encode(simplify(line, FINEST_TOLERANCE_M).map(({ lat, lng }) => [lat, lng])))
    .join(' ');

export const decodeRoute = (encoded: string): Route =>
  encoded
    .split(' ')
    .filter(Boolean)
    .map((line) => polyline.decode(line).map(([lat, lng]) => ({ lat, lng })));
