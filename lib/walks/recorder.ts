import { randomUUID } from 'expo-crypto';
import { read, type Sql, write } from '../db';
import { addLinkedEntry, type DiaryMood } from '../diary/entry';
import { reward } from '../progress/reward';
import type { Fix, Odometer } from './odometer';
import { completeWalk, lastSeenAt, pausedAt, retrace, type Walk, type WalkPoint } from './walk';

/** A fix from longer than this before the clock started is the phone's cached one, from somewhere else. */
const STALE_MS = 5000;

const pointsOf = (sql: Sql, walkId: string) =>
  sql.all<WalkPoint>('SELECT * FROM walk_points WHERE walkId = ? ORDER BY t', walkId);

/** False when the walk was already completed, or is gone. */
async function updateOpenWalk(sql: Sql, { id, ...fields }: Walk) {
  const assignments = Object.keys(fields).map((column) => `${column} = ?`);
  const source = `UPDATE walks SET ${assignments.join()} WHERE id = ? AND status <> 'completed'`;
  return (await sql.run(source, ...Object.values(fields), id)) > 0;
}

/** The one unfinished walk. Everything it knows can be rebuilt from the database. */
export class Recorder {
  readonly odometer: Odometer;
  /** Its last sign of life before it was reopened. */
  readonly lastSeenAt: number;
  /** Points whose write failed. They go with the next one. */
  private unsaved: WalkPoint[] = [];

  private constructor(
    public walk: Walk,
    points: WalkPoint[],
  ) {
    this.odometer = retrace(points);
    this.lastSeenAt = lastSeenAt(walk, points);
    if (points.at(-1)?.stretch !== walk.resumedAt) this.odometer.lift();
  }

  /** The database refuses a second unfinished walk. */
  static async start(dogId: string, now = Date.now()) {
    const walk: Walk = {
      id: randomUUID(),
      dogId,
      status: 'active',
      startedAt: now,
      resumedAt: now,
      endedAt: null,
      distanceM: 0,
      durationS: 0,
      movingS: 0,
      paceSecPerKm: null,
      mood: null,
      routePolyline: '',
    };
    await write((sql) => sql.insert('walks', walk));
    return new Recorder(walk, []);
  }

  static reopen() {
    return read(async (sql) => {
      const walk = await sql.get<Walk>("SELECT * FROM walks WHERE status <> 'completed'");
      return walk && new Recorder(walk, await pointsOf(sql, walk.id));
    });
  }

  async add(fixes: Fix[]) {
    const { id: walkId, resumedAt: stretch } = this.walk;
    if (stretch === null) return;
    const fresh = fixes.filter((fix) => fix.t > stretch - STALE_MS);
    for (const fix of fresh.sort((a, b) => a.t - b.t)) {
      if (!this.odometer.add(fix)) continue;
      this.unsaved.push({ id: randomUUID(), walkId, stretch, ...fix });
    }
    await this.savePoints();
  }

  pause(at = Date.now()) {
    return this.become(pausedAt(this.walk, at));
  }

  async resume(at = Date.now()) {
    if (this.walk.status !== 'paused') return;
    await this.become({ ...this.walk, status: 'active', resumedAt: at });
    this.odometer.lift();
  }

  /** The walk, its diary entry and its XP are written together, once. */
  async finish(mood: DiaryMood | null) {
    await this.savePoints();
    await write(async (sql) => {
      const { id, dogId } = this.walk;
      const walk = { ...completeWalk(this.walk, await pointsOf(sql, id)), mood };
      if (!(await updateOpenWalk(sql, walk))) return;
      await sql.run('DELETE FROM walk_points WHERE walkId = ?', id);
      await addLinkedEntry(sql, { dogId, type: 'walk', refId: id, mood, createdAt: walk.endedAt });
      await reward(sql, dogId, 'walk');
    });
  }

  private async become(walk: Walk) {
    await write((sql) => updateOpenWalk(sql, walk), { quiet: true });
    this.walk = walk;
  }

  private async savePoints() {
    const points = this.unsaved.splice(0);
    if (points.length === 0) return;
    const insertAll = async (sql: Sql) => {
      for (const point of points) await sql.insert('walk_points', point);
    };
    await write(insertAll, { quiet: true }).catch((error: unknown) => {
      this.unsaved = [...points, ...this.unsaved];
      throw error;
    });
  }
}
