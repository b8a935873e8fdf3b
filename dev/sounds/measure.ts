export const TARGET_LUFS = -21;

/** Measures a decoded track as a loop. It uses nothing outside itself, so a browser can run it too. */
export function measureLoop(samples: Float32Array, rate: number) {
  const { length } = samples;
  const decibels = (power: number) => 10 * Math.log10(power);
  const range = (count: number) => Array.from({ length: count }, (_, index) => index);
  const at = (signal: Float32Array, index: number) => signal[(index + length) % length] ?? 0;

  function power(signal: Float32Array, from: number, count: number) {
    let sum = 0;
    for (let index = from; index < from + count; index++) sum += at(signal, index) ** 2;
    return sum / count;
  }

  /** A two-pole filter, from its gains below, at and above a frequency. */
  function weigh(signal: Float32Array, hz: number, q: number, below: number, middle: number, above: number) {
    const k = Math.tan((Math.PI * hz) / rate);
    const scale = 1 + k / q + k * k;
    const result = new Float32Array(length);
    for (let index = 0, next = 0, later = 0; index < length; index++) {
      const input = signal[index] ?? 0;
      const output = ((above + (middle * k) / q + below * k * k) * input + next) / scale;
      next = 2 * (below * k * k - above) * input - 2 * (k * k - 1) * output + later;
      later = (above - (middle * k) / q + below * k * k) * input - (1 - k / q + k * k) * output;
      result[index] = output;
    }
    return result;
  }

  // The K-weighting of ITU-R BS.1770, ungated, in blocks of 400 ms.
  const weighted = weigh(weigh(samples, 1682, 0.7072, 1, 1.2587, 1.5849), 38.14, 0.5003, 0, 0, 1.005);
  const block = 0.4 * rate;
  const blocks = range(Math.floor(length / block)).map((index) => power(weighted, index * block, block));
  const mean = blocks.reduce((sum, value) => sum + value) / blocks.length;

  // A click is a sharper bend in the wave than any near it. A gap is a quieter 10 ms than any near it.
  const slice = rate / 100;
  const bend = (index: number) =>
    Math.abs(at(samples, index - 1) - 2 * at(samples, index) + at(samples, index + 1));
  const slices = (starts: number[]) => ({
    sharpest: Math.max(...starts.flatMap((start) => range(slice).map((step) => bend(start * slice + step)))),
    quietest: Math.min(...starts.map((start) => power(samples, start * slice, slice))),
  });
  const seam = slices([-1, 0]);
  const nearby = slices(range(20).flatMap((index) => [-index - 5, index + 4]));

  return {
    seconds: length / rate,
    lufs: decibels(mean) - 0.691,
    peakDb: decibels(samples.reduce((peak, sample) => Math.max(peak, sample ** 2), 0)),
    swellDb: decibels(Math.max(...blocks) / mean),
    seamClick: seam.sharpest / nearby.sharpest,
    seamGapDb: decibels(nearby.quietest / seam.quietest),
  };
}

/** What keeps a track from being shipped. */
export function faultsOf(measured: ReturnType<typeof measureLoop>): string[] {
  const demands = {
    'is under 45 s': measured.seconds >= 45,
    'is louder or quieter than the others': Math.abs(measured.lufs - TARGET_LUFS) <= 0.5,
    'is close to clipping': measured.peakDb <= -2,
    'has a bang': measured.swellDb <= 7,
    'clicks at the seam': measured.seamClick <= 1.5,
    'has a gap at the seam': measured.seamGapDb <= 3,
  };
  return Object.entries(demands).flatMap(([fault, met]) => (met ? [] : [fault]));
}
