// Synthesises the click and the calming tracks with their artwork: all tracks, or those named. Needs ffmpeg.
import { statSync, writeFileSync } from 'node:fs';
import sharp from 'sharp';
import { type Track, TRACK_GROUPS } from '@/lib/sound/tracks';
import { encodeWav } from '@/lib/sound/wav';
import { main, onPath } from '../launcher/process';
import { artworkSvg } from '../sounds/artwork';
import { click, CLICK_RATE } from '../sounds/click';
import { decode, encodeLoop } from '../sounds/codec';
import { type Loop, type Random, RATE, seeded, shape } from '../sounds/loop';
import { faultsOf, measureLoop, TARGET_LUFS } from '../sounds/measure';
import { harp, lullaby, piano, strings } from '../sounds/music';
import { breath, brook, fan, heartbeat, nightTrain, rain, surf, warmNoise } from '../sounds/textures';

const RECIPES: Record<Track, (random: Random) => Loop> = {
  noise: warmNoise,
  rain,
  surf,
  strings,
  fan,
  brook,
  train: nightTrain,
  harp,
  piano,
  heartbeat,
  lullaby,
  breath,
};

/** Returns what the written file measures once it is decoded again. */
function writeTrack(track: Track) {
  const file = `assets/sounds/${track}.m4a`;
  const loop = RECIPES[track](seeded(track));
  const gain = 10 ** ((TARGET_LUFS - measureLoop(loop, RATE).lufs) / 20);
  encodeLoop(
    shape(loop, () => gain),
    file,
  );
  return { ...measureLoop(decode(file), RATE), kB: statSync(file).size / 1000 };
}

main(async (names) => {
  if (!onPath('ffmpeg')) throw new Error('Install ffmpeg, then run this again.');
  if (names.some((name) => !(name in RECIPES)))
    throw new Error(`The tracks are: ${Object.keys(RECIPES).join(', ')}`);
  writeFileSync('assets/sounds/click.wav', encodeWav(click(), CLICK_RATE));

  for (const { group, tracks } of TRACK_GROUPS) {
    for (const track of tracks) {
      if (names.length && !names.includes(track)) continue;
      await sharp(artworkSvg(track, group))
        .png({ palette: true })
        .toFile(`assets/sounds/artwork/${track}.png`);
      const measured = writeTrack(track);
      const figures = Object.entries(measured).map(([name, value]) => `${name} ${value.toFixed(2)}`);
      const faults = faultsOf(measured);
      console.log([track.padEnd(9), ...figures, ...faults].join('  '));
      if (faults.length) process.exitCode = 1;
    }
  }
});
