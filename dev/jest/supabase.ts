// Puts scripted replies behind the real SDK, for refusals and outages that a local Supabase cannot be made to give.
import { refresh } from '@react-native-community/netinfo';
import { signInBy } from '@/lib/backend/auth';
import { discardClient } from '@/lib/backend/client';
import { useSession } from '@/stores/session';
import { restoreSettings } from '@/stores/settings';
import { TEST_LOGIN } from '../logins';

let routes;
let offline;
export const requests = [];

export const reply =
  (body, status = 200) =>
  () =>
    new Response(JSON.stringify(body), { status, headers: { 'content-type': 'application/json' } });

export const refusal = (code, status = 400) => reply({ error_code: code, msg: code }, status);

export const session = (token = 'first') =>
  reply({
    access_token: token,
    refresh_token: `after-${token}`,
    expires_in: 3600,
    user: { id: 'owner', email: TEST_LOGIN.email },
  });

export const silence = () => new Promise(() => {});

/** Requests whose address holds `part` get these replies in turn, and the last one from then on. */
export const answer = (part, ...replies) => routes.set(part, replies);

export const tokensSentTo = (part) =>
  requests.filter(({ url }) => url.includes(part)).map(({ token }) => token);

export function setOffline(value) {
  offline = value;
  refresh.mockResolvedValue({ isConnected: !value });
}

export const signIn = () => signInBy.password(TEST_LOGIN);

beforeEach(async () => {
  Object.assign(process.env, {
    EXPO_PUBLIC_SUPABASE_URL: 'http://127.0.0.1:1',
    EXPO_PUBLIC_SUPABASE_ANON_KEY: 'key',
  });
  routes = new Map([
    ['grant_type=password', [session()]],
    ['logout', [reply({})]],
  ]);
  requests.length = 0;
  setOffline(false);
  discardClient();
  useSession.setState({ email: null });
  await restoreSettings();
  globalThis.fetch = async (address, { headers, body }) => {
    const url = String(address);
    requests.push({ url, body, token: new Headers(headers).get('authorization').replace('Bearer ', '') });
    const [, replies] = [...routes].find(([part]) => url.includes(part)) ?? [];
    if (offline || !replies) throw new TypeError('Network request failed');
    return (replies.length > 1 ? replies.shift() : replies[0])();
  };
});

/** With fake timers: what the promise has come to after this long. A `Failure` is given as its kind. */
export async function outcomeAfter(ms, promise) {
  let outcome = 'still waiting';
  promise.then(
    (value) => (outcome = value),
    (error) => (outcome = error.kind ?? error),
  );
  await jest.advanceTimersByTimeAsync(ms);
  return outcome;
}
