// Every signal here is a circle: filters, echoes and notes run off the end into the start, so no track has a seam.

export const RATE = 32_000;
export const SECONDS = 64;
export const LENGTH = RATE * SECONDS;
export const TURN = 2 * Math.PI;

export type Loop = Float32Array;
/** A number from `low` up to `high`. */
export type Random = (low: number, high: number) => number;

/** Marsaglia's 32-bit xorshift, started from a name. */
export function seeded(name: string): Random {
  let state = [...name].reduce((hash, letter) => Math.imul(hash, 31) + letter.charCodeAt(0), 0x9e3779b9);
  return (low, high) => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return low + ((high - low) * (state >>> 0)) / 2 ** 32;
  };
}

export const silence = (): Loop => new Float32Array(LENGTH);

/** A two-pole Butterworth filter. It starts a second before the end, so it has settled by the first sample. */
export function filter(loop: Loop, pass: 'low' | 'high', hz: number): Loop {
  const tuning = Math.tan((Math.PI * hz) / RATE);
  const result = silence();
  let [first, second] = [0, 0];
  for (let step = -RATE; step < LENGTH; step++) {
    const index = (step + LENGTH) % LENGTH;
    const high =
      ((loop[index] ?? 0) - (Math.SQRT2 + tuning) * first - second) / (1 + tuning * (Math.SQRT2 + tuning));
    const band = tuning * high + first;
    const low = tuning * band + second;
    first = tuning * high + band;
    second = tuning * band + low;
    result[index] = pass === 'low' ? low : high;
  }
  return result;
}

export function noise(random: Random, lowHz: number, highHz: number): Loop {
  const white = silence().map(() => random(-1, 1));
  return filter(filter(white, 'low', highHz), 'high', lowHz);
}

/** Each layer is brought to its given RMS level, and then they are summed. */
export function mix(...layers: [loop: Loop, level: number][]): Loop {
  return layers.reduce((sum, [loop, level]) => {
    const gain = level / Math.sqrt(loop.reduce((power, sample) => power + sample ** 2, 0) / LENGTH);
    return sum.map((sample, index) => sample + gain * (loop[index] ?? 0));
  }, silence());
}

export const shape = (loop: Loop, gainAt: (time: number) => number): Loop =>
  loop.map((sample, index) => sample * gainAt(index / RATE));

/** Rises from 0 to 1 and falls back, a whole number of times in the loop. */
export const swell = (time: number, times: number) => Math.sin((Math.PI * times * time) / SECONDS) ** 2;

/** One smooth rise and fall between two moments, and 0 outside them. */
export const hump = (time: number, from: number, to: number) =>
  time > from && time < to ? Math.sin((Math.PI * (time - from)) / (to - from)) ** 2 : 0;

/** A rounded attack and then a decay, each given as a time constant. */
export const strike = (time: number, attack: number, decay: number) =>
  (1 - Math.exp(-time / attack)) ** 2 * Math.exp(-time / decay);

/** Adds one sound to the loop. Its last fifth is faded, so that it never ends on a step. */
export function place(loop: Loop, at: number, seconds: number, sound: (time: number) => number) {
  const start = Math.round(at * RATE) + LENGTH;
  const length = Math.round(seconds * RATE);
  for (let step = 0; step < length; step++) {
    const index = (start + step) % LENGTH;
    loop[index] = (loop[index] ?? 0) + sound(step / RATE) * Math.min(1, 5 * (1 - step / length));
  }
}

const ECHO_SAMPLES = [1009, 1201, 1427, 1613, 1871, 2113, 2393, 2711];

/** Adds a soft room, whose echoes fall by 60 dB in the given time. */
export function inRoom(dry: Loop, seconds: number): Loop {
  const wet = silence();
  ECHO_SAMPLES.forEach((delay, echo) => {
    const line = new Float32Array(delay);
    const feedback = (-1) ** echo * 0.001 ** (delay / RATE / seconds);
    let damped = 0;
    for (let step = LENGTH - 2 * seconds * RATE; step < 2 * LENGTH; step++) {
      const index = step % LENGTH;
      damped += 0.6 * ((line[step % delay] ?? 0) - damped);
      line[step % delay] = (dry[index] ?? 0) + feedback * damped;
      if (step >= LENGTH) wet[index] = (wet[index] ?? 0) + damped;
    }
  });
  return mix([dry, 1], [wet, 0.4]);
}
