import { t } from '@/i18n';

const METRES_IN = { km: 1000, mi: 1609.344 } as const;
export type DistanceUnit = keyof typeof METRES_IN;

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** "1.25" */
export const distanceFigure = (metres: number, unit: DistanceUnit) => (metres / METRES_IN[unit]).toFixed(2);

/** "1.25 km" */
export const formatDistance = (metres: number, unit: DistanceUnit) =>
  `${distanceFigure(metres, unit)} ${t(`walks.units.${unit}`)}`;

/** "45 s", "32 min" or "1 h 05 min" */
export function formatDuration(seconds: number): string {
  if (seconds < 60) return t('walks.units.seconds', { seconds: Math.floor(seconds) });
  const minutes = Math.round(seconds / 60);
  if (minutes < 60) return t('walks.units.minutes', { minutes });
  return t('walks.units.hours', { hours: Math.floor(minutes / 60), minutes: twoDigits(minutes % 60) });
}

/** "9:05" or "1:09:05" */
export function formatStopwatch(seconds: number) {
  const whole = Math.round(seconds);
  const [hours, minutes] = [Math.floor(whole / 3600), Math.floor(whole / 60) % 60];
  return `${hours ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(whole % 60)}`;
}

/** "10:00", the time for one kilometre or mile. */
export const paceFigure = (secondsPerKm: number, unit: DistanceUnit) =>
  formatStopwatch((secondsPerKm * METRES_IN[unit]) / METRES_IN.km);

const SHORT_UNITS = { km: { name: 'm', metres: 1 }, mi: { name: 'ft', metres: 0.3048 } } as const;

/** "30 m" or "98 ft" */
export const formatShortLength = (metres: number, unit: DistanceUnit) =>
  `${Math.round(metres / SHORT_UNITS[unit].metres)}\u00a0${t(`walks.units.${SHORT_UNITS[unit].name}`)}`;

/** For a scale bar: the longest of 1, 2, 5, 10, 20 and so on that fits. */
export function roundLengthWithin(mostM: number, unit: DistanceUnit) {
  const { name, metres } =
    mostM < METRES_IN[unit] ? SHORT_UNITS[unit] : { name: unit, metres: METRES_IN[unit] };
  const decade = 10 ** Math.floor(Math.log10(mostM / metres));
  const length = decade * ([5, 2].find((step) => step * decade * metres <= mostM) ?? 1);
  return { metres: length * metres, label: `${length} ${t(`walks.units.${name}`)}` };
}
