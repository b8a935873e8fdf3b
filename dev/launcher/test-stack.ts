import { startStandInModel } from '../model/server';
import { exportApp, serveExport } from './expo';
import { type Env, run } from './process';
import { startLocalSupabase } from './supabase';

/** Tests and benchmarks all call from one address. */
const NO_RATE_LIMIT = { RATE_LIMIT_PER_MINUTE: '100000' };

/** The exported web app, a local Supabase with the real functions, and a scriptable model behind them. */
export async function startTestStack() {
  const model = await startStandInModel({ scriptable: true });
  const backend = await startLocalSupabase({ ...model.secrets, ...NO_RATE_LIMIT });
  const appUrl = await serveExport(await exportApp('test', { backend, standIns: ['billing', 'location'] }));
  return { appUrl, backend, modelUrl: model.url };
}

export async function runJourneys(args: string[], env: Env = {}) {
  await run('playwright', ['test', '--config', 'e2e', ...args], {
    ...env,
    TEST_STACK: JSON.stringify(await startTestStack()),
  });
}
