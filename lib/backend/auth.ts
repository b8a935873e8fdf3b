import type { AuthError, SupabaseClient } from '@supabase/supabase-js';
import { Failure } from '../failure';
import { loadAccount } from './account';
import { supabase } from './client';
import type { Credentials, Method } from './credentials';
import { queryAsOwner } from './database';
import { withDeadline } from './deadline';
import { ACCOUNT_TIMEOUT_MS, checkSession, noConnection } from './session';

type Auth = SupabaseClient['auth'];
type Answer = { error: AuthError | null };

/** A code that has been mailed. */
export interface Challenge {
  email: string;
  purpose: 'confirm' | 'signIn' | 'reset';
  sentAt: number;
}

const REFUSALS: Record<string, Failure['kind']> = {
  invalid_credentials: 'wrong_password',
  user_already_exists: 'email_taken',
  email_exists: 'email_taken',
  email_address_invalid: 'email_refused',
  email_address_not_authorized: 'email_refused',
  validation_failed: 'email_refused',
  weak_password: 'weak_password',
  otp_expired: 'wrong_code',
  over_email_send_rate_limit: 'too_many_emails',
  over_request_rate_limit: 'rate_limited',
  signup_disabled: 'sign_up_closed',
  otp_disabled: 'sign_up_closed',
  email_provider_disabled: 'sign_up_closed',
  user_banned: 'account_suspended',
};

async function explain(error: AuthError): Promise<Failure> {
  if (error.status === 0) return noConnection();
  const byStatus = error.status === 429 ? 'rate_limited' : error.status === 401 ? 'bad_key' : 'server_error';
  return new Failure(REFUSALS[error.code ?? ''] ?? byStatus, error);
}

/** Throws a `Failure` for every refusal but the `expected` one. */
const ask = <Reply extends Answer>(request: (auth: Auth) => Promise<Reply>, expected?: string) =>
  withDeadline(ACCOUNT_TIMEOUT_MS, async () => {
    const reply = await request(supabase().auth);
    if (reply.error && (!expected || reply.error.code !== expected)) throw await explain(reply.error);
    // Inside the deadline's work, so that an answer which comes late still signs the owner in.
    await checkSession();
    return reply;
  });

export async function sendCode(email: string, purpose: Challenge['purpose']): Promise<Challenge> {
  await ask<Answer>((auth) => {
    if (purpose === 'confirm') return auth.resend({ type: 'signup', email });
    return purpose === 'reset' ? auth.resetPasswordForEmail(email) : auth.signInWithOtp({ email });
  });
  return { email, purpose, sentAt: Date.now() };
}

/** Each gives the code that is now needed, or null once signed in. */
export const signInBy: Record<Method, (credentials: Credentials) => Promise<Challenge | null>> = {
  async password(credentials) {
    const { error } = await ask((auth) => auth.signInWithPassword(credentials), 'email_not_confirmed');
    return error ? sendCode(credentials.email, 'confirm') : null;
  },
  async signUp(credentials) {
    const { data } = await ask((auth) => auth.signUp(credentials));
    if (data.session) return null;
    // With confirmation on, a taken address looks like success, and no code is sent.
    if (data.user?.identities?.length === 0) throw new Failure('email_taken');
    return { email: credentials.email, purpose: 'confirm', sentAt: Date.now() };
  },
  code: ({ email }) => sendCode(email, 'signIn'),
  reset: ({ email }) => sendCode(email, 'reset'),
};

let acceptedCode: string | undefined;

export async function verifyCode({ email, purpose }: Challenge, token: string) {
  // A try that timed out may still have succeeded, and used the code up.
  if (token === acceptedCode && (await loadAccount()) === email) return;
  await ask(async (auth) => {
    const reply = await auth.verifyOtp({ email, token, type: purpose === 'reset' ? 'recovery' : 'email' });
    if (!reply.error) acceptedCode = token;
    return reply;
  });
}

/** Choosing the old password again is no error: it is the password now. */
export async function setPassword(password: string) {
  await ask((auth) => auth.updateUser({ password }), 'same_password');
}

export async function eraseAccount() {
  await queryAsOwner((client, signal) => client.rpc('delete_account').abortSignal(signal));
}
