import { renderRouter } from 'expo-router/testing-library';
import { queryClient } from '@/hooks/useRecords';
import { saveSettings } from '@/lib/settings/storage';

afterEach(() => queryClient.clear());

/** Renders the whole app as a phone would, at this address. Add a dog first. */
export async function openApp(initialUrl, settings = {}) {
  await saveSettings({ disclaimerAccepted: true, aiOn: true, ...settings });
  await renderRouter('./app', { initialUrl });
}
