// Pitches are MIDI note numbers. Each piece is eight slow bars that lead back to the first.
import {
  filter,
  hump,
  inRoom,
  type Loop,
  mix,
  noise,
  place,
  type Random,
  SECONDS,
  silence,
  strike,
  TURN,
} from './loop';

const BAR = SECONDS / 8;
const hzOf = (note: number) => 440 * 2 ** ((note - 69) / 12);

interface Instrument {
  partials: [ratio: number, level: number][];
  attack: number;
  decay: number;
}

/** The overtones of a string. Stiffness stretches them, and `rollOff` darkens them. */
const overtones = (count: number, rollOff: number, stiffness = 0): Instrument['partials'] =>
  Array.from({ length: count }, (_, index) => [
    (index + 1) * Math.sqrt(1 + stiffness * index ** 2),
    (index + 1) ** -rollOff,
  ]);

const PIANO: Instrument = {
  partials: [...overtones(8, 1.5, 0.0004), [1.0012, 0.35], [2.002, 0.15]],
  attack: 0.005,
  decay: 2.4,
};
const HARP: Instrument = { partials: overtones(6, 2), attack: 0.003, decay: 1.4 };
const MUSIC_BOX: Instrument = {
  partials: [
    [1, 1],
    [2, 0.08],
    [4.02, 0.08],
    [6.27, 0.025],
  ],
  attack: 0.003,
  decay: 1.2,
};

function pluck(loop: Loop, { partials, attack, decay }: Instrument, note: number, at: number, level: number) {
  for (const [ratio, share] of partials) {
    const turns = TURN * hzOf(note) * ratio;
    const dying = decay / ratio ** 0.7;
    place(
      loop,
      at,
      4.5 * dying,
      (time) => level * share * strike(time, attack, dying) * Math.sin(turns * time),
    );
  }
}

/** Held chords that melt into each other, each note bowed by three players a little out of tune. */
function bowed(random: Random, chords: number[][], harmonics: number) {
  const loop = silence();
  const partials = overtones(harmonics, 1.3);
  chords.forEach((chord, bar) => {
    for (const note of chord) {
      for (const level of [1, 0.35, 0.3]) {
        const [hz, vibrato, offset] = [hzOf(note) * random(0.998, 1.002), random(4.2, 5.2), random(0, TURN)];
        place(loop, (bar - 0.25) * BAR, 1.5 * BAR, (time) => {
          const phase = offset + hz * (TURN * time + (0.002 / vibrato) * Math.sin(TURN * vibrato * time));
          const wave = partials.reduce((sum, [ratio, share]) => sum + share * Math.sin(ratio * phase), 0);
          return level * Math.sqrt(hump(time, 0, 1.5 * BAR)) * wave;
        });
      }
    }
  });
  return loop;
}

export function strings(random: Random) {
  const chords = [
    [50, 57, 66],
    [47, 54, 62],
    [43, 55, 59],
    [45, 52, 61],
    [50, 57, 62],
    [43, 59, 62],
    [40, 55, 64],
    [45, 57, 64],
  ];
  return inRoom(filter(bowed(random, chords, 8), 'low', 1500), 3);
}

export function harp(random: Random) {
  const [major, minor] = [
    [0, 7, 12, 16, 19, 24, 28],
    [0, 7, 12, 15, 19, 24, 27],
  ];
  const bars = [
    [55, major],
    [52, minor],
    [48, major],
    [50, major],
    [55, major],
    [48, major],
    [45, minor],
    [50, major],
  ] as const;
  const loop = silence();
  bars.forEach(([root, chord], bar) => {
    const upAndDown = [...chord, ...chord.slice(1, -1).reverse()];
    upAndDown.forEach((interval, step) => {
      const at = BAR * (bar + (step + 0.5) / upAndDown.length) + random(-0.015, 0.015);
      pluck(loop, HARP, root + interval, at, random(0.8, 1) * (1 - interval / 70));
    });
  });
  // The bed fills the gaps between notes, where a bang would otherwise come through.
  return mix([inRoom(loop, 3), 1], [noise(random, 50, 240), 0.2]);
}

export function piano(random: Random) {
  const bars = [
    { left: [48, 55, 64, 55], right: [72, 71, 67] },
    { left: [45, 52, 60, 52], right: [69, 72, 76] },
    { left: [41, 53, 57, 60], right: [74, 72, 69] },
    { left: [43, 50, 59, 62], right: [67] },
    { left: [45, 52, 60, 64], right: [72, 76, 74] },
    { left: [40, 52, 55, 59], right: [71, 67, 64] },
    { left: [41, 48, 57, 60], right: [65, 69, 72] },
    { left: [43, 50, 55, 59], right: [74, 71] },
  ];
  const loop = silence();
  bars.forEach(({ left, right }, bar) => {
    const at = (beat: number) => bar * BAR + 0.4 + 2 * beat + random(-0.02, 0.02);
    left.forEach((note, beat) => pluck(loop, PIANO, note, at(beat), random(0.55, 0.65)));
    right.forEach((note, step) => pluck(loop, PIANO, note, at(1.5 * step), random(0.55, 0.7)));
  });
  return inRoom(filter(loop, 'low', 2200), 3);
}

export function lullaby(random: Random) {
  const [tonic, fourth, fifth] = [
    [53, 60],
    [58, 62],
    [55, 60],
  ];
  const tune = [
    [81, 84, 81, 77, 79, 81],
    [82, 86, 82, 77, 74],
    [81, 77, 72, 77, 81, 84],
    [79, 76, 72, 79],
    [77, 81, 84, 86, 84, 81],
    [82, 77, 74, 77, 82],
    [79, 84, 79, 76, 74, 76],
    [77, 72, 69, 77],
  ];
  const loop = silence();
  tune.forEach((notes, bar) =>
    notes.forEach((note, beat) =>
      pluck(loop, MUSIC_BOX, note, BAR * (bar + (beat + 0.3) / 6), random(0.8, 1)),
    ),
  );
  const hum = bowed(random, [tonic, fourth, tonic, fifth, tonic, fourth, fifth, tonic], 2);
  return mix([inRoom(loop, 2), 1], [hum, 0.6]);
}
