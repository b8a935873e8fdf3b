import assert from 'node:assert/strict';
import { globSync, readFileSync, statSync } from 'node:fs';
import { exportApp } from '../launcher/expo';

const BYTECODE_MAX_BYTES = 6_500_000;
const DEMO_BACKEND = { url: 'http://127.0.0.1:1', key: 'key-of-the-demo-build' };

const bundlesIn = (folder: string) => globSync(`${folder}/_expo/static/js/*/*.{js,hbc}`);
const holds = (folder: string, text: string) =>
  bundlesIn(folder).some((file) => readFileSync(file).includes(text));

const mapsIn = (folder: string) => globSync(`${folder}/_expo/static/js/*/*.map`);
const devSourcesIn = (folder: string) =>
  mapsIn(folder).flatMap((file) => readFileSync(file, 'utf8').match(/"\/dev\/[^"]+\.\w+"/g) ?? []);

/** Exports all three platforms straight after a demo build, with Metro's cache still warm from it. */
export async function checkRelease() {
  const standIns = globSync('*', { cwd: 'dev/stand-ins' });
  const demo = await exportApp('demo', { backend: DEMO_BACKEND, standIns }, [
    '--platform',
    'web',
    '--source-maps',
  ]);
  assert(
    devSourcesIn(demo).length > 0 && holds(demo, DEMO_BACKEND.key),
    'The demo build lacks what this check looks for.',
  );

  const release = await exportApp('release', {}, ['--source-maps']);
  assert.deepEqual(devSourcesIn(release), [], 'A release bundle holds files from dev/.');
  assert(!holds(release, DEMO_BACKEND.key), 'A release bundle holds the settings of the build before it.');

  for (const platform of ['ios', 'android']) {
    const [bytecode] = globSync(`${release}/_expo/static/js/${platform}/*.hbc`);
    assert(bytecode, `No ${platform} bundle was made.`);
    assert(
      readFileSync(`${bytecode}.map`).includes('"/lib/failure.ts"'),
      `The ${platform} source map names no sources.`,
    );
    const { size } = statSync(bytecode);
    console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode`);
    assert(size < BYTECODE_MAX_BYTES, `The ${platform} bytecode is too large.`);
  }
}
