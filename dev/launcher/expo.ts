import { spawnSync } from 'node:child_process';
import { createServer } from 'node:http';
import sirv from 'sirv';
import { type Env, listen, run } from './process';
import type { Backend } from './supabase';

interface Build {
  backend?: Backend;
  /** Folders of dev/stand-ins. */
  standIns?: string[];
}

const OFFLINE = { EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' };

const settingsFor = ({ backend, standIns = [] }: Build): Env => ({
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_PUBLIC_SUPABASE_URL: backend?.url ?? '',
  EXPO_PUBLIC_SUPABASE_ANON_KEY: backend?.key ?? '',
  PAWLANCE_STAND_INS: standIns.join(),
});

/** Expo's dev server. It stays on loopback unless the arguments say otherwise, as `--lan` does for a phone. */
export function serveApp(build: Build, args: string[]) {
  const local = !args.some((arg) => /^--(lan|host)/.test(arg));
  return run('expo', ['start', ...(local ? ['--localhost'] : []), ...args], {
    ...settingsFor(build),
    ...(local && OFFLINE),
  });
}

/** Exports into .cache/builds/NAME. It needs no network, so where Linux allows it is given none. */
export async function exportApp(name: string, build: Build, args = ['--platform', 'web']) {
  const folder = `.cache/builds/${name}`;
  const isolate = ['-n', 'sh', '-c', 'ip link set lo up && exec "$@"', 'sh'];
  const isolated = spawnSync('unshare', [...isolate, 'true']).status === 0;
  const exporting = ['export', '--output-dir', folder, ...args];
  await run(
    isolated ? 'unshare' : 'expo',
    isolated ? [...isolate, 'expo', ...exporting] : exporting,
    { ...settingsFor(build), ...OFFLINE, EXPO_NO_DOTENV: '1' },
    ['ignore', 'ignore', 'inherit'],
  );
  return folder;
}

export const serveExport = (folder: string) =>
  listen(createServer(sirv(folder, { single: true, dotfiles: true })));
