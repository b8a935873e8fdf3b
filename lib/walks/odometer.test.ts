import * as fc from 'fast-check';
import { outsideCases } from '@/dev/outside-data';
import { probe } from '@/dev/probes/walk';
import { northOf, stroller, strollFixes } from '@/dev/walks/stroll';
import { lengthOf, metresBetween } from './geometry';
import { Odometer } from './odometer';
import { decodeRoute, encodeRoute, MOST_DRAWN_POINTS } from './route';
import { paceOf } from './walk';

const kilometre = strollFixes({ from: 0, metres: 1000, seconds: 600 });
const [start] = kilometre;
const fixAt = (seconds, northM, accuracyM = 5) => ({
  ...northOf(start, northM),
  accuracyM,
  t: 1000 * seconds,
});

function measure(fixes, odometer = new Odometer()) {
  fixes.forEach((fix) => odometer.add(fix));
  return odometer;
}
const errorOf = ({ distanceM }, trueM) => Math.abs(distanceM / trueM - 1);

/** A signal that wanders up to 9 m either side of a phone that is standing still. */
const drift = (around, seconds) =>
  Array.from({ length: seconds }, (_, second) => ({
    ...northOf(around, 7 * Math.sin(second / 25) + 2 * Math.sin(second)),
    t: around.t + 1000 * (second + 1),
  }));

test.each([1, 5, 15])('a winding kilometre is within 1%% with a fix every %i s', (everyS) => {
  const odometer = measure(strollFixes({ from: 0, metres: 1000, seconds: 600, everyS }));
  expect(errorOf(odometer, 1000)).toBeLessThan(0.01);
  expect(odometer.route).toHaveLength(1);
});

test('the date line is no edge', () => {
  const fixes = [179.999, 179.9995, -180, -179.9995].map((lng, index) => ({
    ...fixAt(30 * index, 0),
    lat: 0,
    lng,
  }));
  expect(measure(fixes).distanceM).toBeCloseTo(167, 0);
});

test.each([
  [30, 200],
  [null, 200],
  [30.1, 0],
])('a fix with an accuracy of %s m adds %i m', (accuracyM, metres) => {
  expect(measure([start, fixAt(120, 200, accuracyM)]).distanceM).toBeCloseTo(metres, 0);
});

test.each([
  [24.9, 249],
  [25.1, 0],
])('a fix that implies %s km/h adds %i m', (kmh, metres) => {
  expect(measure([start, fixAt(36, 10 * kmh)]).distanceM).toBeCloseTo(metres, 0);
});

test('there is no pace under 50 m', () => {
  expect([paceOf(30, 49.9), paceOf(30, 50)]).toEqual([null, 600]);
});

test('a few wild fixes on the way change nothing', () => {
  const fixes = kilometre.map((fix, second) => (second >= 300 && second < 305 ? northOf(fix, 400) : fix));
  expect(errorOf(measure(fixes), 1000)).toBeLessThan(0.01);
  expect(measure(fixes).route).toHaveLength(1);
});

test.each([
  [1, 200],
  [1, 5000],
  [4, 1000],
])('the first %i fixes, %i m off, are neither counted nor drawn', (count, offM) => {
  const odometer = measure(kilometre.map((fix, second) => (second < count ? northOf(fix, offM) : fix)));
  expect(errorOf(odometer, 1000)).toBeLessThan(0.015);
  expect(metresBetween(odometer.route[0][0], start)).toBeLessThan(10);
});

test('standing still adds nothing, and a long sniff on the way adds little', () => {
  expect(lengthOf(drift(start, 1800))).toBeGreaterThan(2000);
  expect(measure([start, ...drift(start, 1800)])).toMatchObject({ distanceM: 0, route: [] });

  const later = kilometre.slice(301).map((fix) => ({ ...fix, t: fix.t + 600_000 }));
  const odometer = measure([...kilometre.slice(0, 301), ...drift(kilometre[300], 600), ...later]);
  expect(errorOf(odometer, 1000)).toBeLessThan(0.02);
});

test('an old dog’s very slow walk still counts', () => {
  expect(errorOf(measure(strollFixes({ from: 0, metres: 500, seconds: 2000 })), 500)).toBeLessThan(0.05);
});

test('a drive between two stretches on foot is left out', () => {
  const leg = (from, northM, mps) =>
    Array.from({ length: 101 }, (_, second) => fixAt(from + second, northM + mps * second));
  const odometer = measure([...leg(0, 0, 1.5), ...leg(100, 150, 14), ...leg(200, 1550, 1.5)]);
  expect(errorOf(odometer, 300)).toBeLessThan(0.02);
  expect(odometer.route).toHaveLength(2);
});

test('repeated and out-of-order timestamps change nothing', () => {
  const { distanceM } = measure(kilometre);
  const echo = fc.record({ after: fc.nat(600), lateS: fc.nat(30), offM: fc.nat(50) });
  const withEchoes = (echoes) =>
    kilometre.flatMap((fix, second) => [
      fix,
      ...echoes
        .filter(({ after }) => after === second)
        .map(({ lateS, offM }) => ({ ...northOf(fix, offM), t: fix.t - 1000 * lateS })),
    ]);
  fc.assert(
    fc.property(fc.array(echo), (echoes) => expect(measure(withEchoes(echoes)).distanceM).toBe(distanceM)),
    { numRuns: 20 },
  );
});

test('nothing is counted or drawn across a pause, and the stored route keeps the gap', () => {
  const odometer = measure(kilometre.slice(0, 181));
  odometer.lift();
  measure(kilometre.slice(420), odometer);
  expect(errorOf(odometer, 600)).toBeLessThan(0.01);
  expect(decodeRoute(encodeRoute(odometer.route)).map(lengthOf)).toEqual([
    expect.closeTo(300, -1),
    expect.closeTo(300, -1),
  ]);
});

test.each([
  ['no pauses', 1, 40_000],
  ['800 pauses', 800, 50],
])('the drawn route of 40 km with %s stays bounded', (_, stretches, metres) => {
  const [odometer, advance] = [new Odometer(), stroller()];
  for (let stretch = 0; stretch < stretches; stretch++) {
    odometer.lift();
    measure(strollFixes({ from: 0, metres, seconds: metres, everyS: 10 }, advance), odometer);
  }
  expect(odometer.route.flat().length).toBeLessThanOrEqual(MOST_DRAWN_POINTS);
  expect(metresBetween(odometer.route.flat().at(-1), advance(0))).toBeLessThan(1);
  expect(errorOf(odometer, 40_000)).toBeLessThan(0.01);
});

describe('real tracks, where they are at hand', () => {
  const tracks = outsideCases('walk').map((track) => ({ ...track, ...probe(track.input) }));
  const withData = tracks.length ? test : test.skip;
  const ofKind = (...kinds) => tracks.filter(({ kind }) => kinds.includes(kind));

  withData('each steady walk is within 3% of the measuring wheel, even after a bad first fix', () => {
    for (const track of ofKind('steady', 'bad_start')) expect(errorOf(track, track.trueM)).toBeLessThan(0.03);
  });

  withData('a standstill adds under 4 m a minute', () => {
    for (const { distanceM, input } of ofKind('still'))
      expect((60 * distanceM) / (input.fixes.at(-1).t - input.fixes[0].t)).toBeLessThan(4);
  });
});
