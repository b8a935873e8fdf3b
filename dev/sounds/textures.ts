import {
  filter,
  hump,
  inRoom,
  mix,
  noise,
  place,
  type Random,
  SECONDS,
  shape,
  silence,
  strike,
  swell,
  TURN,
} from './loop';

type Range = [low: number, high: number];

/** Small bubbles, each a dying sine that rises in pitch. Many together sound like water. */
function bubbles(random: Random, perSecond: number, [lowHz, highHz]: Range, decays: Range) {
  const loop = silence();
  for (let count = 0; count < perSecond * SECONDS; count++) {
    const hz = lowHz * (highHz / lowHz) ** random(0, 1);
    const decay = random(...decays);
    const level = random(0.3, 1) ** 2 * Math.sqrt(lowHz / hz);
    place(
      loop,
      random(0, SECONDS),
      6 * decay,
      (time) =>
        level * strike(time, decay / 6, decay) * Math.sin(TURN * hz * time * (1 + (0.05 * time) / decay)),
    );
  }
  return loop;
}

/** Muffled thuds in a repeating bar. Their overtones let a phone's small speaker carry them. */
function thuds(random: Random, bars: number, bar: { at: number; hz: number; level: number }[]) {
  const loop = silence();
  for (let count = 0; count < bars; count++) {
    for (const { at, hz, level } of bar) {
      const gain = level * random(0.9, 1);
      place(loop, (count * SECONDS) / bars + at + random(-0.006, 0.006), 0.4, (time) => {
        const phase = TURN * hz * time * (1 - 0.5 * time);
        const wave = [1, 2, 3.1, 4.3, 5.6].reduce((sum, ratio) => sum + Math.sin(ratio * phase) / ratio, 0);
        return gain * strike(time, 0.012, 0.055) * wave;
      });
    }
  }
  return loop;
}

export const warmNoise = (random: Random) =>
  mix([noise(random, 45, 220), 1], [noise(random, 150, 700), 0.6], [noise(random, 500, 2000), 0.14]);

export const rain = (random: Random) =>
  mix(
    [shape(noise(random, 700, 4200), (time) => 0.8 + 0.12 * swell(time, 3) + 0.08 * swell(time + 5, 7)), 1],
    [noise(random, 90, 600), 0.5],
    [bubbles(random, 90, [1400, 5200], [0.0012, 0.003]), 0.6],
    [inRoom(bubbles(random, 4, [700, 1700], [0.005, 0.011]), 1), 0.2],
  );

export function surf(random: Random) {
  const waves = Array.from({ length: 7 }, () => random(0.7, 1));
  const period = SECONDS / waves.length;
  const rolling = (lag: number, floor: number) => (time: number) => {
    const position = ((time - lag + SECONDS) % SECONDS) / period;
    // The power makes each wave rise faster than it drains.
    return floor + (waves[Math.floor(position)] ?? 0) * hump((position % 1) ** 0.7, 0, 1);
  };
  return mix(
    [shape(noise(random, 50, 320), rolling(0, 0.9)), 1],
    [shape(noise(random, 250, 1200), rolling(0.6, 0.25)), 0.8],
    [shape(noise(random, 1200, 3800), rolling(1.7, 0.08)), 0.3],
  );
}

export function fan(random: Random) {
  const hum = shape(silence().fill(1), (time) =>
    [1, 2, 3, 4, 6].reduce((sum, harmonic) => sum + Math.sin(TURN * 98 * harmonic * time) / harmonic, 0),
  );
  const air = shape(noise(random, 220, 1300), (time) => 0.8 + 0.2 * swell(time, 14 * SECONDS));
  return mix([air, 1], [noise(random, 60, 200), 0.6], [hum, 0.4]);
}

export const brook = (random: Random) =>
  mix(
    [inRoom(bubbles(random, 150, [420, 2400], [0.005, 0.016]), 1), 1],
    [bubbles(random, 16, [200, 480], [0.015, 0.035]), 0.45],
    [noise(random, 140, 1500), 0.5],
  );

export function nightTrain(random: Random) {
  const wheels = thuds(random, 30, [
    { at: 0.3, hz: 132, level: 0.8 },
    { at: 0.5, hz: 118, level: 1 },
    { at: 1.05, hz: 126, level: 0.6 },
    { at: 1.25, hz: 110, level: 0.8 },
  ]);
  return mix(
    [inRoom(wheels, 1), 0.75],
    [noise(random, 45, 260), 1],
    [shape(noise(random, 400, 900), (time) => 0.5 + 0.5 * swell(time, 15)), 0.4],
  );
}

export function heartbeat(random: Random) {
  const beats = thuds(random, SECONDS, [
    { at: 0.2, hz: 68, level: 1 },
    { at: 0.52, hz: 84, level: 0.7 },
  ]);
  const flow = shape(noise(random, 120, 420), (time) => 0.6 + 0.4 * swell(time, SECONDS));
  // Rounding off the peaks lets it be as loud as the other tracks without clipping.
  return mix(
    [
      filter(
        beats.map((sample) => Math.tanh(2 * sample)),
        'low',
        500,
      ),
      1,
    ],
    [flow, 0.35],
  );
}

export function breath(random: Random) {
  const period = SECONDS / 14;
  const during = (from: number, to: number) => (time: number) =>
    hump((time / period) % 1, from, to) ** 0.75 * (0.85 + 0.15 * swell(time, 3));
  return mix(
    [shape(filter(noise(random, 650, 1300), 'low', 2200), during(0.02, 0.42)), 0.5],
    [shape(filter(noise(random, 260, 620), 'low', 1400), during(0.42, 0.98)), 1],
    [noise(random, 60, 200), 0.55],
  );
}
