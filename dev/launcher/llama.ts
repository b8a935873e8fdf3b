import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { createInterface } from 'node:readline/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { listen, onPath, start } from './process';

const HUB_MODEL = 'ggml-org/gemma-4-E4B-it-GGUF';

/** A repository on the hub, or a model file with its vision projector. */
interface Weights {
  model: string;
  projector?: string;
}

/** From LLAMA_MODEL and LLAMA_MMPROJ, or by asking at a terminal. */
export async function chooseWeights(): Promise<Weights | undefined> {
  if (!onPath('llama-server')) return;
  if (process.env.LLAMA_MODEL) return { model: process.env.LLAMA_MODEL, projector: process.env.LLAMA_MMPROJ };
  if (!process.stdin.isTTY) return;

  const terminal = createInterface(process.stdin, process.stdout);
  const ask = async (question: string) =>
    (await terminal.question(question)).trim().replace(/^(['"])(.*)\1$/, '$2');
  try {
    console.log(`No model is set. llama-server can run an open vision model on this computer:
  1  Download ${HUB_MODEL} from Hugging Face (several GB, once)
  2  Use GGUF files that you already have`);
    const choice = await ask('Choose 1 or 2, or press Enter to go without: ');
    if (choice === '1') return { model: HUB_MODEL };
    if (choice === '2')
      return { model: await ask('Model file: '), projector: await ask('Projector (mmproj) file: ') };
  } finally {
    terminal.close();
  }
}

export const stepToGetAModel = () =>
  onPath('llama-server')
    ? `To run an open one on this computer: LLAMA_MODEL=${HUB_MODEL} npm start`
    : 'To run an open one on this computer, install llama.cpp so that llama-server is on PATH.';

/** Serves the model on loopback until this process ends, and returns the function secrets for it. */
export async function startLlama({ model, projector }: Weights, moreArgs: string[] = []) {
  const files = model.endsWith('.gguf') || projector !== undefined;
  if (files && !(existsSync(model) && existsSync(projector ?? ''))) {
    throw new Error(
      `Both files must exist: the model (${model}) and its projector (${projector ?? 'not named'}).`,
    );
  }
  const probe = createServer();
  const url = await listen(probe);
  probe.close();

  const source = files ? ['-m', model, '--mmproj', projector ?? '', '--offline'] : ['-hf', model];
  const address = ['--host', '127.0.0.1', '--port', new URL(url).port];
  // A download's progress is worth seeing.
  const server = start('llama-server', [...source, ...address, '--ctx-size', '16384', ...moreArgs], {}, [
    'ignore',
    'ignore',
    files ? 'ignore' : 'inherit',
  ]);
  while (
    !(await fetch(`${url}/health`).then(
      ({ ok }) => ok,
      () => false,
    ))
  ) {
    if (server.exitCode !== null || server.signalCode)
      throw new Error(`llama-server stopped. Run it alone to see why: ${server.spawnargs.join(' ')}`);
    await sleep(250);
  }
  return {
    AI_BASE_URL: `${url}/v1`,
    AI_MODEL_SMALL: path.basename(model),
    AI_MODEL_LARGE: path.basename(model),
  };
}
