import { z } from 'zod';
import {
  answer,
  outcomeAfter,
  refusal,
  reply,
  requests,
  session,
  setOffline,
  signIn,
  silence,
  tokensSentTo,
} from '@/dev/jest/supabase';
import { saveSettings } from '../settings/storage';
import { loadAccount } from './account';
import { callFunction } from './functions';

const ANSWER = reply({ ok: true });
const BAD_TOKEN = reply({ error: { code: 'bad_token' } }, 401);
const callWithin = (ms) => outcomeAfter(ms, callFunction('chat', {}, z.object({ ok: z.boolean() })));
const letSessionExpire = () => jest.setSystemTime(Date.now() + 2 * 3_600_000);

beforeEach(async () => {
  jest.useFakeTimers();
  await saveSettings({ aiOn: true });
  await outcomeAfter(10, signIn());
  answer('/chat', ANSWER);
  answer('refresh_token', session('second'));
});
afterEach(() => jest.useRealTimers());

test('a call carries the session’s token, renewed once it has expired', async () => {
  await callWithin(10);
  letSessionExpire();
  expect(await callWithin(10)).toEqual({ ok: true });
  expect(tokensSentTo('/chat')).toEqual(['first', 'second']);
});

test('a token that only the server thinks expired is renewed, and the owner stays signed in', async () => {
  answer('/chat', BAD_TOKEN, ANSWER);
  expect(await callWithin(10)).toEqual({ ok: true });
  expect(tokensSentTo('/chat')).toEqual(['first', 'second']);
  expect(await loadAccount()).not.toBeNull();
});

test('a stale session is dropped, and the call carries on signed out', async () => {
  answer('/chat', () => (requests.at(-1).token === 'key' ? ANSWER() : BAD_TOKEN()));
  answer('refresh_token', refusal('refresh_token_not_found'));
  expect(await callWithin(10)).toEqual({ ok: true });
  expect(await loadAccount()).toBeNull();
});

test('an expired session that Auth will not renew is dropped before the call', async () => {
  letSessionExpire();
  answer('refresh_token', refusal('refresh_token_not_found'));
  expect(await callWithin(10)).toEqual({ ok: true });
  expect(tokensSentTo('/chat')).toEqual(['key']);
  expect(await loadAccount()).toBeNull();
});

test.each([5, 40])(
  'offline, an expired session fails in a second, and is used again %i s later',
  async (seconds) => {
    letSessionExpire();
    setOffline(true);
    expect(await callWithin(1010)).toBe('offline');
    await jest.advanceTimersByTimeAsync(seconds * 1000);
    setOffline(false);
    expect(await callWithin(1000)).toEqual({ ok: true });
    expect(tokensSentTo('/chat')).toEqual(['second']);
  },
);

test('while Auth alone is down, the call goes as free and the session is kept', async () => {
  letSessionExpire();
  answer('refresh_token', reply({}, 503));
  expect(await callWithin(29_000)).toEqual({ ok: true });
  expect(tokensSentTo('/chat')).toEqual(['key']);
  expect(await loadAccount()).not.toBeNull();
});

test('a renewal that never answers ends at the deadline', async () => {
  letSessionExpire();
  answer('refresh_token', silence);
  expect(await callWithin(30_010)).toBe('timeout');
});

test('with AI off nothing is sent', async () => {
  await saveSettings({ aiOn: false });
  expect(await callWithin(10)).toBe('ai_off');
  expect(tokensSentTo('/chat')).toEqual([]);
});
