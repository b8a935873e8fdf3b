import AsyncStorage from '@react-native-async-storage/async-storage';
import { loadSettings, saveSettings } from './storage';

test('a damaged setting falls back alone, and AI stays off until it is chosen', async () => {
  await saveSettings({ disclaimerAccepted: true, reminderTime: '07:05' });
  await AsyncStorage.setItem('pawlance.settings.reminderOn', '{broken');
  expect(await loadSettings()).toMatchObject({
    disclaimerAccepted: true,
    reminderTime: '07:05',
    reminderOn: false,
    aiOn: false,
  });
});
