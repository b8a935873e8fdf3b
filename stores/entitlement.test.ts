import AsyncStorage from '@react-native-async-storage/async-storage';
import { addDays } from 'date-fns/addDays';
import {
  answer,
  outcomeAfter,
  refusal,
  reply,
  session,
  setOffline,
  signIn,
  silence,
  tokensSentTo,
} from '@/dev/jest/supabase';
import { TEST_LOGIN } from '@/dev/logins';
import { discardClient } from '@/lib/backend/client';
import { holdsPremium } from '@/lib/premium/entitlement';
import { refreshEntitlement, restorePurchase, subscribe } from './entitlement';
import { deleteAccount, restoreSession, signOut, useSession } from './session';
import { useSettings } from './settings';

const PAID = reply([{ plan: 'yearly' }]);
const UNPAID = reply([]);
const after = (ms, respond) => () => new Promise((resolve) => setTimeout(() => resolve(respond()), ms));
const premium = () => holdsPremium(useSettings.getState());
const passDays = (days) => jest.setSystemTime(addDays(Date.now(), days));
const stored = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

beforeEach(async () => {
  jest.useFakeTimers();
  answer('entitlements', PAID);
  answer('refresh_token', session('second'));
  await outcomeAfter(10, signIn().then(refreshEntitlement));
  expect(premium()).toBe(true);
});
afterEach(() => jest.useRealTimers());

test('offline, Premium holds on day 6, is gone on day 8, and returns with the connection', async () => {
  setOffline(true);
  for (const [days, held] of [
    [6, true],
    [2, false],
  ]) {
    passDays(days);
    await outcomeAfter(60_000, restoreSession().then(refreshEntitlement));
    expect(premium()).toBe(held);
    expect(useSession.getState().email).toBe(TEST_LOGIN.email);
  }
  setOffline(false);
  await outcomeAfter(10, refreshEntitlement());
  expect(premium()).toBe(true);
});

test('a clock that is set back does not stretch the week', () => {
  passDays(-30);
  expect(premium()).toBe(false);
});

test('a server error keeps Premium, and a missing row ends it', async () => {
  answer('entitlements', reply({ message: 'down' }, 500), UNPAID);
  await outcomeAfter(10, refreshEntitlement());
  expect(premium()).toBe(true);
  expect(await outcomeAfter(10, restorePurchase())).toBe('nothing_to_restore');
  expect(premium()).toBe(false);
});

test('a session that was revoked elsewhere ends Premium', async () => {
  passDays(1);
  answer('refresh_token', refusal('refresh_token_not_found'));
  expect(await outcomeAfter(10, restorePurchase())).toBe('signed_out');
  expect(premium()).toBe(false);
});

test('a slow check undoes neither a purchase nor a sign-out', async () => {
  answer('entitlements', after(500, UNPAID), PAID, after(500, PAID));
  await outcomeAfter(10, refreshEntitlement());
  await outcomeAfter(1000, restorePurchase());
  expect(premium()).toBe(true);
  await outcomeAfter(10, refreshEntitlement());
  await outcomeAfter(1000, signOut());
  expect(premium()).toBe(false);
  expect(tokensSentTo('logout')).toEqual(['first']);
});

test('an account that already pays is not sold to again, and a release cannot sell', async () => {
  expect(await outcomeAfter(10, subscribe('monthly'))).toBeUndefined();
  answer('entitlements', UNPAID);
  expect(await outcomeAfter(10, subscribe('monthly'))).toBe('store_not_connected');
});

test.each(
  Object.entries({
    offline: () => setOffline(true),
    'offline with an expired session'() {
      setOffline(true);
      passDays(1);
    },
    'while the server is silent': () => answer('logout', silence),
    'with no Supabase set'() {
      process.env.EXPO_PUBLIC_SUPABASE_URL = '';
      discardClient();
    },
  }),
)('signing out works %s, and for good', async (_name, arrange) => {
  arrange();
  expect(await outcomeAfter(3010, signOut())).toBeUndefined();
  setOffline(false);
  await jest.advanceTimersByTimeAsync(60_000);
  expect([premium(), useSession.getState().email]).toEqual([false, null]);
  expect(await stored()).not.toMatch(/token|@/);
});

test('a deletion that fails leaves the owner signed in', async () => {
  answer('delete_account', reply({ message: 'down' }, 500), reply(null));
  expect(await outcomeAfter(10, deleteAccount())).toBe('server_error');
  expect(premium()).toBe(true);
  await outcomeAfter(10, deleteAccount());
  expect([premium(), useSession.getState().email]).toEqual([false, null]);
});
