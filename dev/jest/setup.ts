import AsyncStorage from '@react-native-async-storage/async-storage';
import { closeDatabase } from '@/lib/db';
import { sqlite } from '../node/expo-sqlite';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

// Hermes has no plural rules, so the catalogue must manage without.
delete Intl.PluralRules;

// Each test starts as a fresh install.
beforeEach(async () => {
  Object.assign(sqlite, { path: ':memory:', before() {} });
  await closeDatabase();
  await AsyncStorage.clear();
});
