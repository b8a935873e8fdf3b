// Every check, or those named: npm test -- lint types
import { globSync } from 'node:fs';
import { checkDatabase } from '../checks/database';
import { checkLlama } from '../checks/llama';
import { checkRelease } from '../checks/release';
import { main, onPath, run } from '../launcher/process';
import { runJourneys } from '../launcher/test-stack';
import { outsideFile } from '../outside-data';

interface Check {
  run(): Promise<unknown>;
  /** Why it cannot run here. */
  skip?: string | false;
  /** It needs files that cannot be shipped, so even CI may skip it. */
  optional?: boolean;
}

const noSupabase = !onPath('supabase') && 'the Supabase CLI is not on PATH';

// Where registries are reached through a proxy, its certificate is in the system's store.
const deno = (...args: string[]) =>
  run('deno', [...args, '--config', 'supabase/functions/deno.json'], {
    DENO_TLS_CA_STORE: 'system,mozilla',
    DENO_NO_UPDATE_CHECK: '1',
  });

const CHECKS: Record<string, Check> = {
  format: { run: () => run('prettier', ['--check', '--cache', '.']) },
  lint: { run: () => run('eslint', ['--max-warnings', '0', '.']) },
  types: { run: () => run('tsc', []) },
  unused: { run: () => run('knip', []) },
  unit: { run: () => run('jest', [], { NODE_NO_WARNINGS: '1' }) },
  functions: {
    async run() {
      await deno('check', '--quiet', ...globSync('supabase/functions/*/index.ts'));
      await deno(
        'test',
        '--no-check',
        '--allow-env',
        '--allow-net=127.0.0.1',
        ...globSync('supabase/functions/**/*.deno.test.ts'),
      );
    },
  },
  database: { run: checkDatabase, skip: noSupabase },
  e2e: { run: () => runJourneys([]), skip: noSupabase },
  llama: {
    run: checkLlama,
    skip:
      noSupabase ||
      (!(onPath('llama-server') && outsideFile('tiny-model')) && 'it needs llama-server and a test model'),
    optional: true,
  },
  release: { run: checkRelease },
};

main(async (names) => {
  const lines: string[] = [];
  const counts = { passed: 0, failed: 0, skipped: 0 };
  for (const name of names.length ? names : Object.keys(CHECKS)) {
    const check = CHECKS[name];
    if (!check) throw new Error(`The checks are: ${Object.keys(CHECKS).join(', ')}`);
    console.log(`\n== ${name}`);
    const startedAt = Date.now();
    const problem =
      check.skip ||
      (await check.run().then(
        () => '',
        (error: Error) => error.message,
      ));
    const excused = check.skip && (check.optional || !process.env.CI);
    const outcome = !problem ? 'passed' : excused ? 'skipped' : 'failed';
    counts[outcome]++;
    lines.push(
      `${name.padEnd(10)} ${outcome.padEnd(8)} ${problem || `${Math.round((Date.now() - startedAt) / 1000)} s`}`,
    );
  }
  console.log(
    `\n${lines.join('\n')}\n\nchecks: ${counts.passed} passed, ${counts.failed} failed, ${counts.skipped} skipped`,
  );
  process.exitCode = counts.failed ? 1 : 0;
});
