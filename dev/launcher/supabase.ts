import { execFileSync, spawnSync, type StdioOptions } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { signedInClient, TEST_LOGIN } from '../logins';
import { type Env, onPath } from './process';

export interface Backend {
  url: string;
  key: string;
}

const FIRST_LOAD_MS = 180_000;

/** SUPABASE_ARGS is added to every call, for example to choose another working folder or port. */
const withOwnArgs = (args: string[]) => [...args, ...(process.env.SUPABASE_ARGS?.split(' ') ?? [])];

export function supabaseCommand(args: string[], env: Env = {}, stdio?: StdioOptions): string {
  return execFileSync('supabase', withOwnArgs(args), {
    env: { ...process.env, ...env },
    encoding: 'utf8',
    stdio,
  });
}

/** Without psql on this computer, it uses the one in the official CLI's database container. */
export function runSql(databaseUrl: string, input: string) {
  const [command, ...args]: [string, ...string[]] = onPath('psql')
    ? ['psql', '--dbname', databaseUrl]
    : ['docker', 'exec', '-i', 'supabase_db_pawlance', 'psql', '-U', 'postgres'];
  execFileSync(command, [...args, '--no-psqlrc', '--set', 'ON_ERROR_STOP=1'], { input });
}

/** The official CLI runs functions in Docker, where this computer's loopback has another name. */
function asSeenByFunctions(secrets: Env): Env {
  if (!secrets.AI_BASE_URL || !/^\d+\.\d+/.test(supabaseCommand(['--version']))) return secrets;
  return { ...secrets, AI_BASE_URL: secrets.AI_BASE_URL.replace('127.0.0.1', 'host.docker.internal') };
}

export const functionUrl = ({ url }: Backend, name: string) => `${url}/functions/v1/${name}`;

/** `supabase start` succeeds before the functions have loaded, and even if they never do. */
async function functionsLoaded(backend: Backend) {
  for (const giveUpAt = Date.now() + FIRST_LOAD_MS; Date.now() < giveUpAt; await sleep(250)) {
    const { status } = await fetch(functionUrl(backend, 'analyze-body'), { method: 'OPTIONS' }).catch(() => ({
      status: 0,
    }));
    if (status === 204 || status === 200) return;
    if (status === 404) break;
  }
  throw new Error('The functions did not load. `supabase status` names their log.');
}

/** Starts the `supabase` on PATH with these function secrets, the fake store and a test login. Stops it on exit. */
export async function startLocalSupabase(secrets: Env) {
  if (!onPath('supabase'))
    throw new Error('This needs the Supabase CLI: https://supabase.com/docs/guides/cli');
  process.on('exit', () => spawnSync('supabase', withOwnArgs(['stop'])));
  // One that is already running would keep its old secrets.
  supabaseCommand(['stop']);
  supabaseCommand(['start'], asSeenByFunctions(secrets));
  const status: Record<'API_URL' | 'ANON_KEY' | 'DB_URL' | 'MAILPIT_URL', string> = JSON.parse(
    supabaseCommand(['status', '-o', 'json']),
  );
  const mailbox = /sent mail.*: (.+)/.exec(supabaseCommand(['status']))?.[1] ?? status.MAILPIT_URL;
  const backend = { url: status.API_URL, key: status.ANON_KEY, databaseUrl: status.DB_URL, mailbox };
  runSql(backend.databaseUrl, readFileSync('dev/stand-ins/billing/fake-store.sql', 'utf8'));
  await functionsLoaded(backend);
  await signedInClient(backend, TEST_LOGIN);
  console.log(`Test login  ${TEST_LOGIN.email}, password ${TEST_LOGIN.password}\nMailed codes  ${mailbox}`);
  return backend;
}
