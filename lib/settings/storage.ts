import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { z } from 'zod';
import { STORAGE_NAME } from '@/constants/storage';
import { Failure } from '../failure';
import { preferencesSchema } from './preferences';

const livesIn = (...regions: string[]) => regions.includes(getLocales()[0]?.regionCode ?? '');

const { activeDogId, reminderTime, distanceUnit, weightUnit } = preferencesSchema.shape;

/** A missing or damaged value falls back alone, and the others are kept. */
const settingsSchema = z.object({
  disclaimerAccepted: z.boolean().catch(false),
  aiOn: z.boolean().catch(false),
  activeDogId: activeDogId.catch(null),
  reminderOn: z.boolean().catch(false),
  reminderTime: reminderTime.catch('18:00'),
  distanceUnit: distanceUnit.catch(() => (livesIn('US', 'GB', 'LR', 'MM') ? 'mi' : 'km')),
  weightUnit: weightUnit.catch(() => (livesIn('US', 'LR', 'MM') ? 'lb' : 'kg')),
  entitlement: z.enum(['free', 'premium']).catch('free'),
  entitlementCheckedAt: z.number().catch(0),
});
export type Settings = z.infer<typeof settingsSchema>;

const NAMES = settingsSchema.keyof().options;
const keyOf = (name: string) => `${STORAGE_NAME}.settings.${name}`;

export const defaultSettings = (): Settings => settingsSchema.parse({});

function parse(stored: string | null | undefined): unknown {
  try {
    return JSON.parse(stored ?? '');
  } catch {
    return undefined;
  }
}

export async function loadSettings(): Promise<Settings> {
  const stored = new Map(await AsyncStorage.multiGet(NAMES.map(keyOf)));
  return settingsSchema.parse(
    Object.fromEntries(NAMES.map((name) => [name, parse(stored.get(keyOf(name)))])),
  );
}

export async function saveSettings(changes: Partial<Settings>) {
  const pairs = Object.entries(changes).map(([name, value]): [string, string] => [
    keyOf(name),
    JSON.stringify(value),
  ]);
  await AsyncStorage.multiSet(pairs).catch((error: unknown) => {
    throw new Failure('storage', error);
  });
}

/** Removes the settings, and whatever else the app keeps beside them, such as the session. */
export async function eraseStoredValues() {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(`${STORAGE_NAME}.`)));
}
