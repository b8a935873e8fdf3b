import { encodeWav } from './wav';

export const WHISTLE_HZ = { min: 10_000, max: 25_000, step: 500 } as const;
export const WHISTLE_PRESETS = [12_000, 16_000, 20_000];
export const WHISTLE_MODES = ['continuous', 'pulse'] as const;
export const WHISTLE_SECONDS = 60;

export interface Whistle {
  hz: number;
  mode: (typeof WHISTLE_MODES)[number];
}

const PULSE_SECONDS = 0.3;
const EDGE_SECONDS = 0.008;
/** Room for a resampler to overshoot: a clipped tone would gain lower ones that people hear. */
const PEAK = 0.8;

/** At or above half the sample rate, a sine would fold down to a lower pitch. */
export const isPlayable = (hz: number, sampleRate: number) => hz < sampleRate / 2;

/** A beat is one pulse and its rest. It holds whole cycles at every step of the slider, so beats join cleanly. */
function threeBeats({ hz, mode }: Whistle, sampleRate: number, beat: number) {
  const samples = new Float32Array(3 * beat);
  if (!isPlayable(hz, sampleRate)) return samples;
  const edge = EDGE_SECONDS * sampleRate;
  const [starts, length] = mode === 'pulse' ? [[0, beat, 2 * beat], beat / 2] : [[0], samples.length];
  const tone = Float32Array.from({ length }, (_, index) => {
    const rise = Math.min(1, index / edge, (length - index) / edge);
    return PEAK * Math.sin((Math.PI / 2) * rise) ** 2 * Math.sin((2 * Math.PI * hz * index) / sampleRate);
  });
  for (const start of starts) samples.set(tone, start);
  return samples;
}

/**
 * The whole minute as one WAV file, so it has no loop to click and ends without a timer.
 * Only the first, a middle and the last beat are computed; the rest are copies of the middle one.
 */
export function whistleWav(whistle: Whistle, sampleRate: number): Uint8Array<ArrayBuffer> {
  const beat = Math.round(2 * PULSE_SECONDS * sampleRate);
  const short = encodeWav(threeBeats(whistle, sampleRate, beat), sampleRate);
  const beatBytes = 2 * beat;
  const headerBytes = short.length - 3 * beatBytes;
  const wav = new Uint8Array(headerBytes + 2 * WHISTLE_SECONDS * sampleRate);
  const last = wav.length - beatBytes;

  wav.set(short);
  for (let at = short.length - beatBytes; at < last; at += beatBytes) {
    wav.set(short.subarray(-2 * beatBytes, -beatBytes), at);
  }
  wav.set(short.subarray(-beatBytes), last);

  // A WAV header states the size of the file near its start, and of the samples at its end.
  const header = new DataView(wav.buffer);
  header.setUint32(4, wav.length - 8, true);
  header.setUint32(headerBytes - 4, wav.length - headerBytes, true);
  return wav;
}
