import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { synthBarks } from '../../dev/bark/synth';
import { chromiumOptions } from '../../dev/launcher/chromium';
import { outsideFile } from '../../dev/outside-data';
import { encodeWav } from '../../lib/sound/wav';

/** Chromium reads this file afresh each time that the microphone opens. */
const FILE = path.resolve(`.cache/fixtures/microphone-${process.env.TEST_PARALLEL_INDEX}.wav`);

export const BARK_HZ = 426;

export const withMicrophone = {
  launchOptions: chromiumOptions([
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-audio-capture=${FILE}`,
  ]),
};

/** Synthesised barks with these options. With none, a real dog where a recording is at hand. */
export function putAtMicrophone(options) {
  const real = !options && outsideFile('bark/clips/esc_2-114280-A.wav');
  const { samples, sampleRate } = synthBarks({ pitchHz: BARK_HZ, ...options });
  mkdirSync(path.dirname(FILE), { recursive: true });
  writeFileSync(FILE, real ? readFileSync(real) : encodeWav(samples, sampleRate));
}

export const recordedFor = (app, seconds) =>
  app.page.waitForFunction((least) => document.querySelector('[role=timer]').textContent >= least, seconds);

export async function recordBark(app, options, seconds = 1.2) {
  putAtMicrophone(options);
  await app.button('Hold to record').hover();
  await app.page.mouse.down();
  await recordedFor(app, seconds);
  await app.page.mouse.up();
}
