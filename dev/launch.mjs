// Runs dev/commands/NAME.ts. It needs no dependency itself, so it can first provide a recent
// Node and install the packages.
import { spawn, spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

process.chdir(fileURLToPath(new URL('..', import.meta.url)));

/** Set-up talks on stderr, leaving stdout to the command. @type {(command: string, args: string[]) => boolean} */
const succeeds = (command, args) =>
  spawnSync(command, args, { stdio: ['ignore', 2, 2], shell: process.platform === 'win32' }).status === 0;

/** @type {(message: string) => never} */
const fail = (message) => {
  console.error(message);
  process.exit(1);
};

function recentNode() {
  const [major = 0, minor = 0] = process.versions.node.split('.').map(Number);
  if (major > 22 || (major === 22 && minor >= 13)) return process.execPath;

  const home = path.resolve('.cache/node');
  const installed = () =>
    ['bin/node', 'node.exe', 'node_modules/node/bin/node', 'node_modules/node/bin/node.exe']
      .map((file) => path.join(home, file))
      .find(existsSync);
  if (!installed()) {
    console.error(`Node ${process.versions.node} is too old for Expo. Installing Node 24 in .cache/node.`);
    if (!succeeds('micromamba', ['create', '-qy', '-p', home, '-c', 'conda-forge', 'nodejs=24'])) {
      succeeds('npm', ['install', '--prefix', home, '--no-audit', '--no-fund', 'node@24']);
    }
  }
  return installed() ?? fail('Install Node 22.13 or later, then run this again.');
}

function installPackages() {
  // A tarball from `npm pack` has no lock file.
  const manifest = () => (existsSync('package-lock.json') ? 'package-lock.json' : 'package.json');
  const wanted = () => createHash('sha256').update(readFileSync(manifest())).digest('hex');
  const stamp = 'node_modules/.installed';
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted()) return;
  const verb = manifest() === 'package.json' ? 'install' : 'ci';
  if (!succeeds('npm', [verb, '--include=dev', '--no-audit', '--no-fund']))
    fail('The packages did not install.');
  writeFileSync(stamp, wanted());
}

const node = recentNode();
process.env.PATH = [path.dirname(node), path.resolve('node_modules/.bin'), process.env.PATH].join(
  path.delimiter,
);
process.env.TSX_TSCONFIG_PATH = path.resolve('dev/node/tsconfig.run.json');
installPackages();

const [name, ...args] = process.argv.slice(2);
const flags = ['--disable-warning=ExperimentalWarning', '--import', 'tsx'];
const child = spawn(node, [...flags, `dev/commands/${name}.ts`, ...args], { stdio: 'inherit' });
process.on('SIGINT', () => child.kill('SIGINT'));
process.on('SIGTERM', () => child.kill('SIGTERM'));
child.on('exit', (code) => process.exit(code ?? 1));
