// Test logins. They exist only on a local Supabase, whose mail is captured and never delivered.
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { createClient } from '@supabase/supabase-js';

interface LocalAuth {
  url: string;
  key: string;
  /** Where its mail goes: a log file, or the address of the official CLI's Mailpit. */
  mailbox: string;
}

const MAIL_WAIT_MS = 15_000;

export const TEST_LOGIN = { email: 'owner@pawlance.test', password: 'walkies-at-seven' };

export const newLogin = () => ({ ...TEST_LOGIN, email: `${randomUUID().slice(0, 8)}_${TEST_LOGIN.email}` });

async function newestMail(mailbox: string, email: string) {
  if (mailbox.startsWith('http')) return (await fetch(`${mailbox}/view/latest.txt?query=to:${email}`)).text();
  return (await readFile(mailbox, 'utf8')).split(`To: ${email}\n`).slice(1).at(-1);
}

/** The code in the newest mail to this address. It waits for one that is not `earlier`. */
export async function mailedCode({ mailbox }: LocalAuth, email: string, earlier?: string) {
  for (const giveUpAt = Date.now() + MAIL_WAIT_MS; Date.now() < giveUpAt; await sleep(50)) {
    const code = (await newestMail(mailbox, email))?.match(/\b\d{6}\b/)?.[0];
    if (code && code !== earlier) return code;
  }
  throw new Error(`No code was mailed to ${email}.`);
}

/** A client signed in as this login, whose account is made and confirmed if it is new. */
export async function signedInClient(backend: LocalAuth, login = newLogin()) {
  const client = createClient(backend.url, backend.key, {
    auth: { persistSession: false, autoRefreshToken: false },
  });
  if ((await client.auth.signInWithPassword(login)).data.session) return client;
  const { data, error } = await client.auth.signUp(login);
  if (error) throw error;
  if (data.session) return client;
  const token = await mailedCode(backend, login.email);
  const verified = await client.auth.verifyOtp({ email: login.email, token, type: 'email' });
  if (verified.error) throw verified.error;
  return client;
}
