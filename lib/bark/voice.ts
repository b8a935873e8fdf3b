import { Autocorrelator } from 'pitchy';
import { peakOf, type Sound, STEP_MS } from './levels';
import { median, quantile } from './quantile';

const PITCH_HZ = { lowest: 75, highest: 2_500 };
/** Only moments this close to the peak are the dog; the rest is echo and room. */
const LOUD_WITHIN_DB = 13;
/** With few, short, decimated frames, 15 s costs little more than 1 s. */
const MOST_FRAMES = 48;
const FRAME = 256;
const LEAST_RATE = 7_000;
/** A wave also repeats at twice its period, so each octave up is given this head start. */
const OCTAVE_BONUS = 0.07;
/** How closely a frame must repeat to be voiced, and the share of frames that must do so. */
const VOICED = { clarity: 0.5, share: 0.25 };
/** A sound that never rises this far is background (hum, wind, a murmur) unless it is high and tonal, as a howl is. */
const STANDS_OUT = { riseDb: 20, pitchHz: 280, tonality: 0.55 };

const correlator = Autocorrelator.forFloat64Array(FRAME);
const TAPER = Float64Array.from({ length: FRAME }, (_, at) => Math.sin((Math.PI * (at + 0.5)) / FRAME));
const TAPER_MATCH = correlator.autocorrelate(TAPER);

/** The tapered frame around a sample, with every `factor` samples summed into one. */
function frameAround(samples: Float32Array, centre: number, factor: number): Float64Array {
  const span = FRAME * factor;
  const frame = new Float64Array(FRAME);
  let from = Math.max(0, Math.min(samples.length - span, Math.round(centre - span / 2)));
  let mean = 0;
  for (let at = 0; at < FRAME; at++) {
    let sum = 0;
    for (const end = from + factor; from < end; from++) sum += samples[from] ?? 0;
    frame[at] = sum;
    mean += sum / FRAME;
  }
  // Adding neighbours softens the top harmonics, whose peaks are too narrow to find at this rate.
  for (let at = 0; at < FRAME; at++)
    frame[at] = ((frame[at] ?? 0) + (frame[at + 1] ?? mean) - 2 * mean) * (TAPER[at] ?? 0);
  return frame;
}

/** The rate at which a frame best repeats itself, and how closely, from 0 to 1. */
function pitchOf(frame: Float64Array, rate: number) {
  const match = correlator.autocorrelate(frame);
  const scale = (TAPER_MATCH[0] ?? 0) / (match[0] || 1);
  const longest = Math.min(FRAME / 2, rate / PITCH_HZ.lowest);
  let best = { hz: 0, clarity: 0, score: 0 };
  // A wave has to turn over before it can repeat. Ripples before that are noise on a rumble.
  let turned = false;
  for (let lag = 0, before = 1, here = 1; lag < longest; lag++) {
    const after = (scale * (match[lag + 1] ?? 0)) / (TAPER_MATCH[lag + 1] ?? 1);
    turned ||= here < 0;
    if (turned && here > before && here >= after) {
      // A parabola finds the top between two lags. It falls short of a sharp one, so its lift scores twice.
      const shift = (before - after) / (2 * (before - 2 * here + after));
      const lift = ((after - before) * shift) / 4;
      const clarity = Math.max(0, Math.min(1, here + lift));
      const hz = rate / (lag + shift);
      const score = clarity + lift + OCTAVE_BONUS * Math.log2(hz);
      if (hz <= PITCH_HZ.highest && score > best.score) best = { hz, clarity, score };
    }
    before = here;
    here = after;
  }
  return best;
}

/** The usual pitch and tonality of a sound's loud moments. The pitch is null when they hold no voice. */
export function voiceOf({ samples, sampleRate }: Sound, levels: number[]) {
  const peak = peakOf(levels);
  const rise = peak - (quantile(levels, 0.1) ?? peak);
  const quietest = peak - Math.min(LOUD_WITHIN_DB, rise / 2);
  const loud = levels.map((_, step) => step).filter((step) => (levels[step] ?? peak) >= quietest);
  const count = Math.min(MOST_FRAMES, loud.length);
  const factor = Math.max(1, Math.floor(sampleRate / LEAST_RATE));

  const frames = Array.from({ length: count }, (_, index) => {
    const step = loud[Math.floor(((index + 0.5) * loud.length) / count)] ?? 0;
    const centre = ((step + 0.5) * STEP_MS * sampleRate) / 1000;
    return pitchOf(frameAround(samples, centre, factor), sampleRate / factor);
  });
  const voiced = frames.filter(({ clarity }) => clarity >= VOICED.clarity);
  const pitchHz = Math.round(median(voiced.map(({ hz }) => hz)) ?? 0);
  const tonality = Math.round(100 * (median(frames.map(({ clarity }) => clarity)) ?? 0)) / 100;
  const standsOut =
    rise >= STANDS_OUT.riseDb || (pitchHz >= STANDS_OUT.pitchHz && tonality >= STANDS_OUT.tonality);
  return { pitchHz: standsOut && voiced.length >= VOICED.share * count ? pitchHz : null, tonality };
}
