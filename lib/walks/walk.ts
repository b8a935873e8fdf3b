import { z } from 'zod';
import { t } from '@/i18n';
import { momentSchema } from '../days';
import { DIARY_MOODS } from '../diary/entry';
import { Odometer } from './odometer';
import { decodeRoute, encodeRoute } from './route';

const MARKER_LABEL_MAX = 40;
export const SHORTEST_WALK_S = 60;
const SHORTEST_PACED_M = 50;
const POLYLINE_MAX = 50_000;

const id = z.string().min(1);
const seconds = z.int().min(0);
const place = { lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) };

const staysOnEarth = (encoded: string) =>
  decodeRoute(encoded).every((line) =>
    line.every(({ lat, lng }) => Math.abs(lat) <= 90 && Math.abs(lng) <= 180),
  );

/** Until a walk is completed its points are the truth, and its times run only to the last pause. */
export const walkSchema = z
  .object({
    id,
    dogId: id,
    startedAt: momentSchema,
    endedAt: momentSchema.nullable(),
    status: z.enum(['active', 'paused', 'completed']),
    distanceM: z.number().min(0),
    durationS: seconds,
    /** The time not paused. */
    movingS: seconds,
    paceSecPerKm: z.number().min(0).nullable(),
    mood: z.enum(DIARY_MOODS).nullable(),
    routePolyline: z.string().max(POLYLINE_MAX, { abort: true }).refine(staysOnEarth),
    /** When the clock last started. Null unless the walk is active. */
    resumedAt: momentSchema.nullable().default(null),
  })
  .refine((walk) => (walk.status === 'completed') === (walk.endedAt !== null), { path: ['endedAt'] });
export type Walk = z.infer<typeof walkSchema>;
export type CompletedWalk = Walk & { status: 'completed'; endedAt: number };

/** Only an unfinished walk has points. */
export const pointSchema = z.object({
  id,
  walkId: id,
  ...place,
  accuracyM: z.number().min(0).nullable(),
  t: momentSchema,
  /** The walk's `resumedAt` when this arrived, so it changes at each pause. */
  stretch: momentSchema.default(0),
});
export type WalkPoint = z.infer<typeof pointSchema>;

export const markerSchema = z.object({
  id,
  walkId: id,
  ...place,
  label: z
    .string()
    .trim()
    .max(MARKER_LABEL_MAX, t('common.tooLong', { max: MARKER_LABEL_MAX })),
  createdAt: momentSchema,
});
export type Marker = z.infer<typeof markerSchema>;

const secondsBetween = (from: number, to: number) => Math.max(0, Math.floor((to - from) / 1000));

export const movingSeconds = (walk: Walk, now: number) =>
  walk.movingS + secondsBetween(walk.resumedAt ?? now, now);

export const paceOf = (movingS: number, distanceM: number) =>
  distanceM < SHORTEST_PACED_M ? null : movingS / (distanceM / 1000);

export function pausedAt(walk: Walk, at: number): Walk {
  if (walk.status !== 'active') return walk;
  const movingS = walk.movingS + secondsBetween(walk.resumedAt ?? walk.startedAt, at);
  const durationS = Math.max(movingS, secondsBetween(walk.startedAt, at));
  return { ...walk, status: 'paused', movingS, durationS, resumedAt: null };
}

/** The last moment at which an active walk is known to have been going on. */
export const lastSeenAt = (walk: Walk, points: WalkPoint[]) =>
  points.reduce((latest, point) => Math.max(latest, point.t), walk.resumedAt ?? walk.startedAt);

export function retrace(points: WalkPoint[]): Odometer {
  const odometer = new Odometer();
  const inOrder = [...points].sort((a, b) => a.stretch - b.stretch || a.t - b.t);
  inOrder.forEach((point, index) => {
    if (point.stretch !== inOrder[index - 1]?.stretch) odometer.lift();
    odometer.add(point);
  });
  return odometer;
}

/**
 * Ends a walk where it was paused, or else at its last point. The result holds the whole route,
 * so its points need not be kept. A walk that is already completed comes back as it is.
 */
export function completeWalk(walk: Walk, points: WalkPoint[]): CompletedWalk {
  if (walk.endedAt !== null) return { ...walk, status: 'completed', endedAt: walk.endedAt };
  const stopped = pausedAt(walk, lastSeenAt(walk, points));
  const { distanceM, route } = retrace(points);
  return {
    ...stopped,
    status: 'completed',
    endedAt: stopped.startedAt + 1000 * stopped.durationS,
    distanceM,
    paceSecPerKm: paceOf(stopped.movingS, distanceM),
    routePolyline: encodeRoute(route),
  };
}
