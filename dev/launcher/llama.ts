import type { ChildProcess } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { createInterface } from 'node:readline/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { listen, onPath, start } from './process';

const HEALTH_POLL_INTERVAL_MS = 250;

/** Local GGUF files. The launcher never downloads a model. */
interface ModelFiles {
  modelPath: string;
  projectorPath: string;
}

/** Terminals quote the path of a file that is dragged in. */
const stripQuotes = (input: string) => input.trim().replace(/^(['"])(.*)\1$/, '$2');

/** Reads LLAMA_MODEL and LLAMA_MMPROJ, or prompts for the paths when stdin is a TTY. */
export async function selectModelFiles(): Promise<ModelFiles | undefined> {
  if (!onPath('llama-server')) return;
  if (process.env.LLAMA_MODEL)
    return { modelPath: process.env.LLAMA_MODEL, projectorPath: process.env.LLAMA_MMPROJ ?? '' };
  if (!process.stdin.isTTY) return;

  const terminal = createInterface(process.stdin, process.stdout);
  try {
    console.log('No model is set. llama-server can run a vision model from GGUF files on this computer.');
    const modelPath = stripQuotes(await terminal.question('Model file (Enter to skip): '));
    if (!modelPath) return;
    const projectorPath = stripQuotes(await terminal.question('Projector (mmproj) file: '));
    return { modelPath, projectorPath };
  } finally {
    terminal.close();
  }
}

export const getModelSetupHint = () =>
  onPath('llama-server')
    ? 'To run one from local files: LLAMA_MODEL=model.gguf LLAMA_MMPROJ=mmproj.gguf npm start'
    : 'To run one from local files, install llama.cpp so that llama-server is on PATH.';

function assertFileExists(variableName: string, filePath: string) {
  if (!existsSync(filePath))
    throw new Error(`${variableName} must be the path of a local GGUF file; received "${filePath}".`);
}

async function isHealthy(serverUrl: string) {
  try {
    const response = await fetch(`${serverUrl}/health`);
    return response.ok;
  } catch {
    return false;
  }
}

async function waitUntilHealthy(server: ChildProcess, serverUrl: string) {
  while (!(await isHealthy(serverUrl))) {
    const exitStatus = server.exitCode ?? server.signalCode;
    if (exitStatus !== null)
      throw new Error(
        `llama-server exited with status ${exitStatus}. Command: ${server.spawnargs.join(' ')}`,
      );
    await sleep(HEALTH_POLL_INTERVAL_MS);
  }
}

/** Serves the model on loopback until this process exits, and returns the function secrets for it. */
export async function startLlamaServer({ modelPath, projectorPath }: ModelFiles, extraArgs: string[] = []) {
  assertFileExists('LLAMA_MODEL', modelPath);
  assertFileExists('LLAMA_MMPROJ', projectorPath);

  // Binding port 0 makes the OS allocate a free port.
  const temporaryServer = createServer();
  const serverUrl = await listen(temporaryServer);
  temporaryServer.close();

  const modelArgs = ['-m', modelPath, '--mmproj', projectorPath, '--ctx-size', '16384'];
  const networkArgs = ['--offline', '--host', '127.0.0.1', '--port', new URL(serverUrl).port];
  const server = start('llama-server', [...modelArgs, ...networkArgs, ...extraArgs], {}, 'ignore');
  await waitUntilHealthy(server, serverUrl);

  const modelName = path.basename(modelPath);
  return { AI_BASE_URL: `${serverUrl}/v1`, AI_MODEL_SMALL: modelName, AI_MODEL_LARGE: modelName };
}
