import { spawn, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

export type Env = Record<string, string>;

/** Runs a command's body, then exits, which stops whatever the body started. */
export function main(body: (args: string[]) => Promise<unknown>) {
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(130));
  process.setMaxListeners(0);
  body(process.argv.slice(2))
    .catch((error: Error) => {
      console.error(`\n${error.message}`);
      process.exitCode = 1;
    })
    .finally(() => process.stdout.write('', () => process.exit()));
}

export function onPath(...names: string[]): string | undefined {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const files = names.flatMap((name) => [name, `${name}.exe`]);
  return files.flatMap((file) => folders.map((folder) => path.join(folder, file))).find(existsSync);
}

/** Starts a program that ends with this one. */
export function start(command: string, args: string[], env: Env = {}, stdio: StdioOptions = 'inherit') {
  const child = spawn(command, args, {
    stdio,
    env: { ...process.env, ...env },
    shell: process.platform === 'win32',
  });
  process.on('exit', () => child.kill());
  return child;
}

export async function run(...program: Parameters<typeof start>) {
  const [code] = await once(start(...program), 'exit');
  if (code !== 0) throw new Error(`Failed: ${program[0]} ${program[1].join(' ')}`);
}

/** Listens on a free loopback port, and returns the address. */
export async function listen(server: Server): Promise<string> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
