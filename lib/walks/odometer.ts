import { centreOf, metresBetween, type Place } from './geometry';
import { Trail } from './route';

export interface Fix extends Place {
  accuracyM: number | null;
  /** Epoch milliseconds. */
  t: number;
}

export const WORST_ACCURACY_M = 30;
const ASSUMED_ACCURACY_M = 8;
const TOP_SPEED_MPS = 25 / 3.6;
/** The most fixes that a position can set against others that agree on somewhere else. */
const MOST_SUPPORT = 10;
const SMOOTHING_MS = 4500;
const SHORTEST_STEP_M = 5;
/** Slower than this, a step may be the signal drifting. */
const WALKING_MPS = 0.4;
/** A stop ends after this many steps at walking speed in a row, or this many step lengths away. */
const STEPS_TO_LEAVE = 3;

export const isSharp = ({ accuracyM }: Fix) => (accuracyM ?? 0) <= WORST_ACCURACY_M;

const speed = (from: Fix, to: Fix) => (1000 * metresBetween(from, to)) / (to.t - from.t);
const canReach = (from: Fix, to: Fix) => speed(from, to) <= TOP_SPEED_MPS;

/** Turns fixes into a distance and a route, at a steady cost for each. docs/walks.md gives the rules. */
export class Odometer {
  private readonly trail = new Trail();
  private countedM = 0;
  private latestT = -Infinity;
  /** The trusted fixes of the last few seconds, and how many have agreed since the line began. */
  private recent: Fix[] = [];
  private support = 0;
  /** Fixes that were too fast to trust, but agree with each other. */
  private rivals: Fix[] = [];
  /** Where the counted route ends, the steps since then that may be drift, and the part step in progress. */
  private anchor?: Fix;
  private doubtful: Fix[] = [];
  private tip?: Fix;
  private walking = false;

  get distanceM() {
    return this.countedM + (this.anchor && this.tip ? metresBetween(this.anchor, this.tip) : 0);
  }

  get route() {
    return this.trail.route(this.tip);
  }

  /** The last trusted fix. */
  get position() {
    return this.recent.at(-1);
  }

  /** False for a fix that changes nothing, because it is rough, repeated or out of order. */
  add(fix: Fix): boolean {
    if (!isSharp(fix) || fix.t <= this.latestT) return false;
    this.weigh(fix);
    this.latestT = fix.t;
    return true;
  }

  private weigh(fix: Fix) {
    const last = this.position;
    if (!last) return this.follow(fix);

    const rival = this.rivals.at(-1);
    const agrees = rival && canReach(rival, fix) && metresBetween(rival, fix) < metresBetween(last, fix);
    const rivals = agrees ? [...this.rivals, fix] : [fix];
    if (rivals.length > Math.min(this.support, MOST_SUPPORT)) {
      this.lift();
      rivals.forEach((outvoting) => this.follow(outvoting));
    } else if (canReach(last, fix)) this.follow(fix);
    else this.rivals = rivals;
  }

  /** Ends the line. The way to the next fix is neither counted nor drawn. */
  lift() {
    if (this.tip) this.count(this.tip);
    this.anchor = undefined;
    this.latestT = -Infinity;
    this.recent = [];
    this.doubtful = [];
    this.support = 0;
    this.walking = false;
  }

  private follow(fix: Fix) {
    this.recent = [...this.recent.filter(({ t }) => fix.t - t < SMOOTHING_MS), fix];
    this.rivals = [];
    this.support++;
    const anchor = (this.anchor ??= fix);
    const from = this.doubtful.at(-1) ?? anchor;
    const here = { ...fix, ...centreOf(this.recent), t: (fix.t + (this.recent[0] ?? fix).t) / 2 };
    const stepM = Math.max(SHORTEST_STEP_M, fix.accuracyM ?? ASSUMED_ACCURACY_M);

    if (here.t > from.t && metresBetween(from, here) >= stepM) {
      const brisk = speed(from, here) >= WALKING_MPS;
      this.doubtful = brisk ? [...this.doubtful, here] : [here];
      const real =
        (brisk && this.walking) ||
        this.doubtful.length > STEPS_TO_LEAVE ||
        metresBetween(anchor, here) > STEPS_TO_LEAVE * stepM;
      if (real) this.doubtful.splice(0).forEach((step) => this.count(step));
      this.walking = real && brisk;
    }
    if (this.walking && speed(this.anchor, fix) >= WALKING_MPS) this.tip = fix;
  }

  private count(step: Fix) {
    if (!this.anchor) return;
    this.countedM += metresBetween(this.anchor, step);
    this.trail.draw(this.anchor, step);
    this.anchor = step;
    this.tip = undefined;
  }
}
