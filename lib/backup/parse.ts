import { z } from 'zod';
import { momentSchema } from '../days';
import { Failure } from '../failure';
import { preferencesSchema } from '../settings/preferences';
import { type CompletedWalk, completeWalk } from '../walks/walk';
import { type Backup, FORMAT, VERSION } from './format';
import { type Records, type Row, rowSchemas, type Table, TABLES } from './rows';

/** Ids end up in the app's own addresses. */
const PLAIN_ID = /^[\w:-]{1,100}$/;

const spanSchema = z.object({ startedAt: momentSchema, endedAt: momentSchema });
const stampSchema = z.object({ format: z.literal(FORMAT), version: z.number().catch(0) });
const outlineSchema = z.object({
  format: z.literal(FORMAT),
  version: z.int().min(1),
  exportedAt: z.iso.datetime({ offset: true }),
  settings: preferencesSchema.partial(),
  records: z.record(rowSchemas.keyof(), z.array(z.unknown())),
});

/** Says where, as in `records.health_entries[3].ml`. */
export class DamagedBackup extends Failure {
  readonly place: string;
  constructor(...path: PropertyKey[]) {
    super('file_damaged');
    this.place = z.core.toDotPath(path).slice(0, 100);
  }
}

function check<T>(schema: z.ZodType<T>, value: unknown, ...path: PropertyKey[]): T {
  const parsed = schema.safeParse(value);
  if (parsed.success) return parsed.data;
  throw new DamagedBackup(...path, ...(parsed.error.issues[0]?.path ?? []));
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new Failure(text.includes(FORMAT) ? 'file_incomplete' : 'file_foreign', error);
  }
}

/** Refuses a repeated id, and a row whose dog, walk or scan is not in the file. */
function checkLinks(records: Records) {
  const seen: Partial<Record<Table, Map<string, Row>>> = {};

  function brokenColumn(table: Table, row: Row) {
    if (!PLAIN_ID.test(row.id) || seen[table]?.has(row.id)) return 'id';
    if ('dogId' in row && !seen.dogs?.has(row.dogId)) return 'dogId';
    if ('walkId' in row && !seen.walks?.has(row.walkId)) return 'walkId';
    if (!('refId' in row) || row.refId === null) return null;
    const linked = seen[`${row.type}s`]?.get(row.refId);
    return linked && 'dogId' in linked && linked.dogId === row.dogId ? null : 'refId';
  }

  for (const table of TABLES) {
    const rows = (seen[table] = new Map());
    records[table].forEach((row, index) => {
      const column = brokenColumn(table, row);
      if (column) throw new DamagedBackup('records', table, index, column);
      rows.set(row.id, row);
    });
  }
}

const entryFor = ({ id, dogId, mood, endedAt }: CompletedWalk): Row<'diary_entries'> => ({
  id,
  dogId,
  type: 'walk',
  refId: id,
  text: null,
  mood,
  createdAt: endedAt,
  updatedAt: endedAt,
});

/** A walk or a clicker session that was under way arrives finished. A finished walk needs no points. */
function finish(records: Records): Records {
  const points = new Map(records.walks.map(({ id }): [string, Row<'walk_points'>[]] => [id, []]));
  for (const point of records.walk_points) points.get(point.walkId)?.push(point);
  const finished = {
    walks: records.walks.map((walk) => completeWalk(walk, points.get(walk.id) ?? [])),
    training_sessions: records.training_sessions.map((session) => ({
      ...session,
      endedAt: session.endedAt ?? session.startedAt,
    })),
  };
  check(z.record(z.string(), z.array(spanSchema)), finished, 'records');

  const entered = new Set(records.diary_entries.map(({ refId }) => refId));
  const entries = finished.walks
    .filter(({ id }, index) => records.walks[index]?.endedAt === null && !entered.has(id))
    .map(entryFor);
  return { ...records, ...finished, walk_points: [], diary_entries: records.diary_entries.concat(entries) };
}

/** Checks a whole file without touching the database, and stops at its first fault. */
export function parseBackup(text: string): Backup {
  const json = parseJson(text);
  const stamp = stampSchema.safeParse(json).data;
  if (!stamp) throw new Failure('file_foreign');
  if (stamp.version > VERSION) throw new Failure('file_newer');

  const outline = check(outlineSchema, json);
  const tables = TABLES.map((table) => [
    table,
    outline.records[table].map((row, index) =>
      check<Row>(rowSchemas.shape[table], row, 'records', table, index),
    ),
  ]);
  const records: Records = Object.fromEntries(tables);
  checkLinks(records);
  return { ...outline, records: finish(records) };
}
