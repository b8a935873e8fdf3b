import type { Amount } from './entry';

/** In millilitres or grams. */
const UNITS = { ml: 1, cl: 10, l: 1000, g: 1, kg: 1000, oz: 28.349523125, lb: 453.59237 };
type Unit = keyof typeof UNITS;
export type WeightUnit = 'kg' | 'lb';

const STORED_IN: Record<Amount, Unit> = { ml: 'ml', grams: 'g', kg: 'kg' };

const VOLUMES: [Unit, RegExp][] = [
  ['ml', /^(mls?|cc|millilit(re|er)s?)$/],
  ['cl', /^cl$/],
  ['l', /^(l|ltrs?|lit(re|er)s?)$/],
];
const MASSES: [Unit, RegExp][] = [
  ['g', /^(g|gr|gms?|gram(me)?s?)$/],
  ['kg', /^(kgs?|kilo(gram(me)?)?s?)$/],
  ['oz', /^(oz|ounces?)$/],
  ['lb', /^(lbs?|pounds?)$/],
];

const TYPED = /^(-?[\d.,' ]*\d)[.,]? ?([a-z]*)\.?$/;
const GROUPED = /^[1-9]\d{0,2}([.,' ]\d{3})+$/;
const DECIMAL = /^-?\d*[.,]?\d+$/;

/** Keypads in some languages type full-width, Arabic or Persian digits. */
const plain = (typed: string) =>
  typed
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, '.')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();

export const rounded = (value: number, places: number) => Number(value.toFixed(places));

/**
 * An amount as people type it, in the stored unit; null when it is not a number with a fitting unit.
 * Millilitres and grams are whole, so in them "1,500" and "1.500" both mean 1500. In larger units
 * either mark is the decimal point.
 */
export function parseAmount(typed: string, amount: Amount, assumed: Unit): number | null {
  const [, digits = '', suffix] = TYPED.exec(plain(typed)) ?? [];
  const unit = suffix
    ? (amount === 'ml' ? VOLUMES : MASSES).find(([, spelling]) => spelling.test(suffix))?.[0]
    : assumed;
  const grouped = (unit === 'ml' || unit === 'g') && GROUPED.test(digits);
  if (!unit || !(grouped || DECIMAL.test(digits))) return null;

  const value = Number(grouped ? digits.replace(/\D/g, '') : digits.replace(',', '.'));
  if (unit === STORED_IN[amount]) return value;
  return rounded((value * UNITS[unit]) / UNITS[STORED_IN[amount]], amount === 'kg' ? 6 : 0);
}

/** Kilograms are stored far more finely than this, so pounds come back as they were typed. */
export const weightIn = (unit: WeightUnit, kg: number) => rounded((kg * UNITS.kg) / UNITS[unit], 2);
