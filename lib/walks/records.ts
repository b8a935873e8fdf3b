import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { dayOf } from '../days';
import { read, write } from '../db';
import { decodeRoute } from './route';
import type { CompletedWalk, Marker } from './walk';

export const WALKS_PER_PAGE = 30;

/** Newest first. */
export const listWalks = (dogId: string, after?: CompletedWalk) =>
  read((sql) =>
    sql.all<CompletedWalk>(
      'SELECT * FROM walks WHERE dogId = ? AND (endedAt, id) < (?, ?) ORDER BY endedAt DESC, id DESC LIMIT ?',
      dogId,
      after?.endedAt ?? Number.MAX_SAFE_INTEGER,
      after?.id ?? '',
      WALKS_PER_PAGE,
    ),
  );

const MARKERS_OF_WALK = 'SELECT * FROM markers WHERE walkId = ? ORDER BY createdAt, rowid';

export const getWalk = (id: string) =>
  read(async (sql) => {
    const walk = await sql.get<CompletedWalk>('SELECT * FROM walks WHERE id = ? AND endedAt IS NOT NULL', id);
    return (
      walk && {
        walk,
        route: decodeRoute(walk.routePolyline),
        markers: await sql.all<Marker>(MARKERS_OF_WALK, id),
      }
    );
  });

export const deleteWalk = (id: string) => write((sql) => sql.run('DELETE FROM walks WHERE id = ?', id));

/** Adds a marker, or renames it. */
export const saveMarker = (marker: Marker) =>
  write(async (sql) => {
    if (await sql.insert('markers', marker)) return;
    await sql.run('UPDATE markers SET label = ? WHERE id = ?', marker.label, marker.id);
  });

export const listMarkers = (walkId: string) => read((sql) => sql.all<Marker>(MARKERS_OF_WALK, walkId));

export const deleteMarker = (id: string) => write((sql) => sql.run('DELETE FROM markers WHERE id = ?', id));

const totalsOf = (walks: CompletedWalk[]) => ({
  walks: walks.length,
  distanceM: walks.reduce((sum, walk) => sum + walk.distanceM, 0),
  movingS: walks.reduce((sum, walk) => sum + walk.movingS, 0),
});

/** Monday to Sunday. A walk belongs to the day on which it ended. */
export async function weekOfWalks(dogId: string, now = Date.now()) {
  const monday = startOfISOWeek(now);
  const walks = await read((sql) =>
    sql.all<CompletedWalk>(
      'SELECT * FROM walks WHERE dogId = ? AND endedAt >= ? AND endedAt < ?',
      dogId,
      monday.getTime(),
      addDays(monday, 7).getTime(),
    ),
  );
  const days = Array.from({ length: 7 }, (_, index) => {
    const day = dayOf(addDays(monday, index));
    return { day, ...totalsOf(walks.filter(({ endedAt }) => dayOf(endedAt) === day)) };
  });
  return { ...totalsOf(walks), days };
}
export type Week = Awaited<ReturnType<typeof weekOfWalks>>;

/** With any dog. */
export async function walkedToday(now = Date.now()) {
  const midnight = startOfDay(now);
  const walk = await read((sql) =>
    sql.get(
      'SELECT 1 FROM walks WHERE endedAt >= ? AND endedAt < ? LIMIT 1',
      midnight.getTime(),
      addDays(midnight, 1).getTime(),
    ),
  );
  return walk !== null;
}
