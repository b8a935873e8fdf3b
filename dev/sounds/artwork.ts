import { colors, figureColors, tones } from '@/constants/theme';
import type { Track, TRACK_GROUPS } from '@/lib/sound/tracks';

const LIGHT = figureColors.coat;
const TINT = 'currentColor';
const TINTS = { storm: tones.teal.icon, fireworks: tones.violet.text, separation: tones.amber.icon };

const fill = (d: string, color: string = TINT, opacity = 1) =>
  `<path d="${d}" fill="${color}" opacity="${opacity}"/>`;
const line = (d: string, color: string = TINT, width = 3) =>
  `<path d="${d}" fill="none" stroke="${color}" stroke-width="${width}"/>`;
const disc = (x: number, y: number, radius: number, color: string = LIGHT, opacity = 1) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}" opacity="${opacity}"/>`;
const box = (x: number, y: number, width: number, height: number, color: string, radius = 2) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${color}"/>`;
const turned = (degrees: number, shape: string) => `<g transform="rotate(${degrees} 48 48)">${shape}</g>`;

/** Shapes on a square of 96. */
const SCENES: Record<Track, string[]> = {
  noise: [12, 26, 40, 54, 40, 26, 12].map((height, bar) =>
    box(15 + 10 * bar, 48 - height / 2, 6, height, bar === 3 ? LIGHT : TINT, 3),
  ),
  rain: [
    fill('M30 52a12 12 0 0 1 1-24a17 17 0 0 1 32-1a12.5 12.5 0 0 1 3 25z', LIGHT),
    ...[32, 44, 56, 68].map((x, drop) => line(`M${x} 61l${drop % 2 ? '-6 18' : '-4 12'}`, TINT, 3.5)),
  ],
  surf: [
    disc(66, 28, 11),
    ...[0.35, 0.6, 1].map((opacity, wave) =>
      fill(`M${-14 * wave} ${50 + 14 * wave}q12-10 24 0${'t24 0'.repeat(5)}V96H-30z`, TINT, opacity),
    ),
  ],
  strings: [
    turned(
      28,
      [
        fill('M48 33c13 0 17 9 12 17q-5 5 1 10c8 10 2 23-13 23s-21-13-13-23q6-5 1-10c-5-8-1-17 12-17z'),
        box(45.5, 13, 5, 46, LIGHT),
        disc(48, 13, 4.5),
        line('M43 66h10M48 72v6', colors.sheet),
      ].join(''),
    ),
  ],
  fan: [
    disc(48, 48, 35, TINT, 0.2),
    ...[0, 90, 180, 270].map((degrees) => turned(degrees, fill('M48 48C32 34 38 18 50 19c13 2 10 16-2 29z'))),
    disc(48, 48, 6),
  ],
  brook: [
    disc(26, 22, 8),
    fill('M0 46q24-14 52-4q22-16 44-8V96H0z', TINT, 0.3),
    fill('M52 42c-26 12 6 18-14 30q-16 10-20 24h44c-2-12 16-20 6-32c-6-8-26-11-12-22z'),
    line('M52 73q-3 5-9 8M49 87l-3 3', LIGHT, 2.5),
  ],
  train: [
    fill('M72 13a10 10 0 1 0 10 14a9 9 0 0 1-10-14z', LIGHT),
    fill('M0 42h54q20 0 26 22q1 6-6 6H0z'),
    ...[6, 22, 38].map((x) => box(x, 49, 11, 9, colors.sheet)),
    fill('M56 49h7q6 3 9 9H56z', colors.sheet),
    line('M0 77h96', LIGHT, 2.5),
  ],
  harp: [
    ...['M37 22v48', 'M45 26v36', 'M53 31v22', 'M61 32v13'].map((string) => line(string, LIGHT, 1.6)),
    line('M28 78V19c18-4 22 20 44 11L33 78zM23 79h20', TINT, 5.5),
  ],
  piano: [
    ...[0, 1, 2, 3, 4].map((key) => box(16 + 13 * key, 25, 11.5, 46, key === 2 ? TINT : LIGHT, 3)),
    ...[0, 1, 3].map((key) => box(24 + 13 * key, 24, 8.5, 28, colors.sheet)),
  ],
  heartbeat: [
    fill('M48 77C28 63 18 52 18 39c0-18 23-22 30-6c7-16 30-12 30 6c0 13-10 24-30 38z'),
    line('M28 49h10l5-9l8 18l5-9h12', colors.sheet, 3.5),
  ],
  lullaby: [
    fill('M44 20a28 28 0 1 0 31 39a24 24 0 0 1-31-39z'),
    fill('M64 24q1 9 10 10q-9 1-10 10q-1-9-10-10q9-1 10-10z', LIGHT),
    disc(78, 20, 2),
    disc(81, 46, 1.6),
  ],
  breath: [
    fill('M30 74c-4-34 52-40 52-10q0 10-10 10z', figureColors.farCoat),
    fill('M17 74c-6 0-6-10 0-11l8-3c4-16 28-14 28 2q0 12-12 12z', LIGHT),
    fill('M41 50c12-3 16 10 11 19c-7 0-13-9-11-19z'),
    line('M29 61q3 3 6 0', colors.sheet, 1.8),
    disc(14, 66, 2.6, figureColors.nose),
    line('M80 68q-3 9-20 7', TINT, 6),
    line('M24 32h7l-7 8h7M37 19h10l-10 11h10', TINT, 2.5),
  ],
};

export const artworkSvg = (track: Track, group: (typeof TRACK_GROUPS)[number]['group']) =>
  Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="384" height="384" viewBox="0 0 96 96"
      color="${TINTS[group]}" stroke-linecap="round" stroke-linejoin="round">
      ${box(0, 0, 96, 96, colors.well, 0)}${fill('M0 0h96v96H0z', TINT, 0.2)}${SCENES[track].join('')}
    </svg>`,
  );
