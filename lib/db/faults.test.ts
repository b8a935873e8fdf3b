// A seeded random walk over the real data layer, with failed writes, crashes and restarts.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import * as fc from 'fast-check';
import { ACTIONS } from '@/dev/jest/actions';
import { everyTable } from '@/dev/jest/records';
import { sqlite } from '@/dev/node/expo-sqlite';
import { closeDatabase, read } from '.';

const STEPS = 2000;

const step = fc.record({
  name: fc.oneof(
    ...Object.entries(ACTIONS).map(([name, { weight }]) => ({ weight, arbitrary: fc.constant(name) })),
  ),
  dice: fc.nat(),
  fault: fc.constantFrom('failure', 'failure', 'crash', 'restart', ...Array(6).fill('none')),
  statement: fc.integer({ min: 1, max: 9 }),
});

/** A failure stops one statement. After a crash none runs, not even the rollback. */
function arm({ fault, statement }) {
  const armed = { struck: false };
  let seen = 0;
  sqlite.before = () => {
    seen++;
    if (!(fault === 'failure' ? seen === statement : fault === 'crash' && seen >= statement)) return;
    armed.struck = true;
    throw new Error('disk I/O error');
  };
  return armed;
}

async function restart() {
  await closeDatabase();
  await read((sql) => sql.run('PRAGMA synchronous = OFF'));
}

async function expectWhole({ scans, walks, walk_points, diary_entries }) {
  expect(await read((sql) => sql.all('PRAGMA foreign_key_check'))).toEqual([]);
  const open = walks.filter(({ status }) => status !== 'completed');
  expect(open.length).toBeLessThanOrEqual(1);
  expect(walk_points.filter(({ walkId }) => walkId !== open[0]?.id)).toEqual([]);
  const deeds = [...scans, ...walks.filter((walk) => walk !== open[0])].map(({ id, dogId }) => id + dogId);
  const entries = diary_entries.flatMap(({ refId, dogId }) => (refId ? refId + dogId : []));
  expect(entries.sort()).toEqual(deeds.sort());
}

test(`${STEPS} random actions leave no orphan, no half-saved record and no wrong XP`, async () => {
  const folder = mkdtempSync(`${tmpdir()}/pawlance-`);
  sqlite.path = `${folder}/records.db`;
  await restart();
  const [succeeded, failed, earned] = [new Set(), new Set(), {}];
  let tables = await everyTable();
  let taken = 0;

  for (const next of await fc.sample(step, { seed: 2027, numRuns: 4 * STEPS, unbiased: true })) {
    const { on = 'dogs', only = () => true, xp = 0, run } = ACTIONS[next.name];
    const candidates = on ? tables[on].filter((row) => only(row, tables)) : [{}];
    const row = candidates[next.dice % candidates.length];
    if (!row) continue;

    const armed = arm(next);
    const error = await run(row, next.dice).then(
      () => null,
      (refusal) => refusal,
    );
    sqlite.before = () => {};
    if (error && !armed.struck) throw error;
    if (['crash', 'restart'].includes(next.fault)) await restart();

    const before = JSON.stringify(tables);
    tables = await everyTable();
    expect({ ...next, changed: JSON.stringify(tables) !== before }).toEqual({ ...next, changed: !error });
    (error ? failed : succeeded).add(next.name);
    const dogId = row.dogId ?? row.id;
    if (!error) earned[dogId] = (earned[dogId] ?? 0) + xp;
    for (const dog of tables.dogs) expect(dog.xp).toBe(earned[dog.id] ?? 0);
    await expectWhole(tables);
    if (++taken === STEPS) break;
  }

  const all = new Set(Object.keys(ACTIONS));
  expect({ taken, succeeded, failed }).toEqual({ taken: STEPS, succeeded: all, failed: all });
  rmSync(folder, { recursive: true });
}, 180_000);
