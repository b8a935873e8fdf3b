import AsyncStorage from '@react-native-async-storage/async-storage';
import { isAuthRetryableFetchError } from '@supabase/supabase-js';
import { isOffline } from '../device/network';
import { Failure, kindOfFailure } from '../failure';
import { noteAccount } from './account';
import { discardClient, SESSION_KEY, supabase } from './client';
import { withDeadline } from './deadline';

export const ACCOUNT_TIMEOUT_MS = 15_000;
/** Enough to read a stored session. Offline, the SDK would try for half a minute to renew an expired one. */
const OFFLINE_WAIT_MS = 1000;
const SIGN_OUT_WAIT_MS = 3000;

export const noConnection = async () => new Failure((await isOffline()) ? 'offline' : 'unreachable');

/** Renews the session if it is due. `unknown` means that there is one, but Auth could not be asked. */
export async function checkSession(): Promise<'signed_in' | 'signed_out' | 'unknown'> {
  const loading = supabase().auth.getSession();
  await withDeadline(OFFLINE_WAIT_MS, () => loading).catch(async () => {
    if (!(await isOffline())) return;
    // The SDK repeats a failed renewal's answer for a minute, even once the phone is back online.
    void loading.then(({ error }) => error && discardClient());
    throw new Failure('offline');
  });
  const { data, error } = await loading;
  if (isAuthRetryableFetchError(error)) return 'unknown';
  await noteAccount(data.session?.user.email ?? null);
  return data.session ? 'signed_in' : 'signed_out';
}

/** Always ends the session on this phone. The server is told if it answers promptly. */
export async function endSession() {
  await withDeadline(SIGN_OUT_WAIT_MS, async (signal) => {
    if ((await checkSession()) === 'signed_in' && !signal.aborted)
      await supabase().auth.signOut({ scope: 'local' });
  }).catch(() => {});
  await AsyncStorage.removeItem(SESSION_KEY);
  await noteAccount(null);
}

async function renewSession() {
  const { error } = await supabase().auth.refreshSession();
  if (isAuthRetryableFetchError(error)) throw await noConnection();
}

/**
 * Sends a request with whatever session there is. A refused token is first renewed, since the
 * phone's clock may be wrong. Refused again, it is stale, and the request goes signed out.
 */
export async function withSession<T>(
  send: (session: Awaited<ReturnType<typeof checkSession>>) => Promise<T>,
): Promise<T> {
  for (const recover of [renewSession, endSession]) {
    try {
      return await send(await checkSession());
    } catch (error) {
      if (kindOfFailure(error) !== 'bad_token') throw error;
      await recover();
    }
  }
  return send('signed_out');
}
