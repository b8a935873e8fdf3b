import { execFileSync } from 'node:child_process';
import { LENGTH, type Loop, RATE } from './loop';

const FRAME = 1024;
const RUN_UP_FRAMES = 125;

const ffmpeg = (args: string, input?: Uint8Array) =>
  execFileSync('ffmpeg', `-v error -y ${args}`.split(' '), { input, maxBuffer: Infinity });

function aacFrames(samples: Float32Array): Buffer[] {
  const encode = `-f f32le -ar ${RATE} -ac 1 -i - -c:a aac -b:a 72k -aac_pns 0 -bitexact -f adts -`;
  const stream = ffmpeg(encode, new Uint8Array(samples.buffer));
  const frames = [];
  for (let at = 0; at < stream.length;) {
    // An ADTS header holds the length of its frame in 13 bits.
    const end = at + ((stream.readUIntBE(at + 3, 3) >> 5) & 0x1fff);
    frames.push(stream.subarray(at, end));
    at = end;
  }
  return frames;
}

/**
 * AAC frames overlap, so a plain encode blurs both ends into silence. This encodes the loop with its own end
 * before it and its start after it, and keeps the loop's frames. A copy of the last goes first, marked to be
 * skipped, so the decoder starts in the very state that it ends in.
 */
export function encodeLoop(loop: Loop, file: string) {
  const runUp = RUN_UP_FRAMES * FRAME;
  const wrapped = Float32Array.from(
    { length: LENGTH + 2 * runUp },
    (_, index) => loop[(index - runUp + LENGTH) % LENGTH] ?? 0,
  );
  // The encoder puts one frame of its own in front.
  const frames = aacFrames(wrapped)
    .slice(RUN_UP_FRAMES + 1)
    .slice(0, LENGTH / FRAME);
  ffmpeg(
    `-f aac -i - -c copy -output_ts_offset ${-FRAME / RATE} -movflags +faststart -bitexact ${file}`,
    Buffer.concat([...frames.slice(-1), ...frames]),
  );
}

export const decode = (file: string) =>
  new Float32Array(new Uint8Array(ffmpeg(`-i ${file} -f f32le -`)).buffer);
