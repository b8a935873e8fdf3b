import assert from 'node:assert/strict';
import { globSync, readFileSync, statSync } from 'node:fs';
import { exportApp } from '../launcher/expo';
import { TEST_LOGIN } from '../logins';

const BYTECODE_MAX_BYTES = 6_500_000;
const DEMO_BACKEND = { url: 'http://127.0.0.1:1', key: 'key-of-the-demo-build' };
const SERVER_SECRETS = ['AI_API_KEY', 'SUPABASE_SECRET_KEY', 'SUPABASE_SERVICE_ROLE_KEY', 'SMTP_PASSWORD'];
const PLANTED_SECRET = 'secret-of-the-release-check';
/** A Supabase secret key, a signed token, a model vendor's key or a private key. */
const SECRET_PATTERN =
  /sb_secret_[\w-]{20}|eyJ[\w-]{10,}\.eyJ[\w-]{10,}\.|\bsk-[\w-]{20}|BEGIN [A-Z ]*PRIVATE KEY/;
const FAKE_STORE = 'fake_store_record';

const listBundles = (outputDirectory: string) => globSync(`${outputDirectory}/_expo/static/js/*/*.{js,hbc}`);
const bundlesContain = (outputDirectory: string, text: string) =>
  listBundles(outputDirectory).some((file) => readFileSync(file).includes(text));

const listSourceMaps = (outputDirectory: string) => globSync(`${outputDirectory}/_expo/static/js/*/*.map`);
const listDevSources = (outputDirectory: string) =>
  listSourceMaps(outputDirectory).flatMap(
    (file) => readFileSync(file, 'utf8').match(/"\/dev\/[^"]+\.\w+"/g) ?? [],
  );

/** Hermes concatenates its string table, so native sources are read from the source maps instead. */
function readBundledSources(outputDirectory: string): string[] {
  const nativeMaps = listSourceMaps(outputDirectory).filter((file) => file.endsWith('.hbc.map'));
  const nativeSources = nativeMaps.flatMap((file) => {
    const map: Record<'sources' | 'sourcesContent', string[]> = JSON.parse(readFileSync(file, 'utf8'));
    return map.sourcesContent.filter((_, index) => !map.sources[index]?.includes('node_modules'));
  });
  const webBundles = listBundles(outputDirectory).filter((file) => file.endsWith('.js'));
  return [...nativeSources, ...webBundles.map((file) => readFileSync(file, 'utf8'))];
}

function assertNothingPrivateIn(release: string) {
  for (const text of [FAKE_STORE, TEST_LOGIN.email, TEST_LOGIN.password, PLANTED_SECRET])
    assert(!bundlesContain(release, text), `A bundle in ${release} contains "${text}".`);
  assert(
    !readBundledSources(release).some((code) => SECRET_PATTERN.test(code)),
    `A source in ${release} matches ${SECRET_PATTERN}.`,
  );
  // `supabase db diff` would copy it from a local database.
  for (const file of globSync('supabase/{migrations/*,*}.sql'))
    assert(!readFileSync(file).includes(FAKE_STORE), `${file} contains "${FAKE_STORE}".`);
}

/** Exports all three platforms straight after a demo build, with Metro's cache still warm from it. */
export async function checkRelease() {
  const standIns = globSync('*', { cwd: 'dev/stand-ins' });
  const demo = await exportApp('demo', { backend: DEMO_BACKEND, standIns }, [
    '--platform',
    'web',
    '--source-maps',
  ]);
  assert(
    listDevSources(demo).length > 0 &&
      bundlesContain(demo, DEMO_BACKEND.key) &&
      bundlesContain(demo, FAKE_STORE),
    `Expected ${demo} to contain dev/ sources, "${DEMO_BACKEND.key}" and "${FAKE_STORE}".`,
  );

  for (const name of SERVER_SECRETS) process.env[name] = PLANTED_SECRET;
  const release = await exportApp('release', {}, ['--source-maps']);
  assertNothingPrivateIn(release);
  assert.deepEqual(listDevSources(release), [], `A bundle in ${release} contains dev/ sources.`);
  assert(
    !bundlesContain(release, DEMO_BACKEND.key),
    `A bundle in ${release} contains the demo key "${DEMO_BACKEND.key}".`,
  );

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
