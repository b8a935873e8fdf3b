import { create } from 'zustand';
import {
  defaultSettings,
  eraseStoredValues,
  loadSettings,
  saveSettings,
  type Settings,
} from '@/lib/settings/storage';

export const useSettings = create<Settings>(defaultSettings);

export async function restoreSettings() {
  useSettings.setState(await loadSettings());
}

/** Stores first, so the screen never shows a setting that would be gone after a restart. */
export async function changeSettings(changes: Partial<Settings>) {
  await saveSettings(changes);
  useSettings.setState(changes);
}

export async function resetSettings() {
  await eraseStoredValues();
  useSettings.setState(defaultSettings());
}
