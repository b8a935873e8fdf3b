import { existsSync, globSync, mkdirSync, renameSync } from 'node:fs';
import path from 'node:path';
import type { FileChooser } from '@playwright/test';
import sharp, { type Sharp } from 'sharp';
import { TYPICAL_CUES } from '@shared/body/observation';
import { figureSvg } from '../art/figure-svg';
import { outsideFile } from '../outside-data';
import type { App } from './app';

/** Writes a JPEG into the cache once. Several test workers may ask at the same moment. */
export async function fixture(name: string, draw: () => Sharp): Promise<string> {
  const file = path.resolve('.cache/fixtures', name);
  if (existsSync(file)) return file;
  mkdirSync(path.dirname(file), { recursive: true });
  await draw().jpeg().toFile(`${file}.${process.pid}`);
  renameSync(`${file}.${process.pid}`, file);
  return file;
}

export const drawnDog = (width = 2400, height = 1800) =>
  sharp(figureSvg({ cues: TYPICAL_CUES.happy, width, height, background: '#3F5B4B' }));

const someDog = () => {
  const real = outsideFile('photos/dogs/o3.jpg');
  return real ? sharp(real) : drawnDog();
};

export const dogPhoto = () => fixture('dog.jpg', someDog);

/** Chromium arguments that put a dog in front of the camera. */
export async function fakeCamera(): Promise<string[]> {
  const frame = await fixture('camera.mjpeg', () =>
    someDog().resize(900, 1400, { fit: 'contain', background: '#3F5B4B' }),
  );
  return ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${frame}`];
}

/** The real photos that are at least 1,568 px wide and that a browser can open, or else a drawn one. */
export async function largePhotos(): Promise<string[]> {
  const folder = outsideFile('photos');
  const large: string[] = [];
  for (const file of folder ? globSync(`${folder}/**/*.{jpg,png,webp}`) : []) {
    // The orientation set shows two pictures eight times each.
    if (!/_[2-8]\.jpg$/.test(file) && (await sharp(file).metadata()).autoOrient.width >= 1568)
      large.push(file);
  }
  return large.length ? large : [await fixture('drawn.jpg', drawnDog)];
}

export async function choosePhoto(app: App, file: Parameters<FileChooser['setFiles']>[0]) {
  await app.open('Translate');
  await app.chooseFile('Choose a photo', file);
}
