import { mailedCode, newLogin, signedInClient } from '../../dev/logins';
import { stack } from './test';

export const codeFor = (email, earlier) => mailedCode(stack.backend, email, earlier);

/** A confirmed account, with Premium until `paidUntil` if that is given. */
export async function addAccount(paidUntil) {
  const login = newLogin();
  const client = await signedInClient(stack.backend, login);
  const payUntil = (moment) =>
    client.rpc('fake_store_record', { plan_id: 'yearly', paid_until: moment }).throwOnError();
  if (paidUntil) await payUntil(paidUntil);
  return { ...login, client, payUntil };
}

export async function submitLogin(app, { email, password }, button = 'Sign in') {
  await app.field('Email').fill(email);
  await app.field('Password').fill(password);
  await app.press(button);
}

/** Starts a fresh install on Settings, signed in. */
export async function startSignedIn(app, login, dog) {
  await app.onboard(dog);
  await app.press('Settings');
  await app.press(/^Sign in/);
  await submitLogin(app, login);
  await app.button('Sign out').waitFor();
}

/** `failing`, `slow` or `working`. */
export const setFakeStore = (page, mode) =>
  page.evaluate((value) => localStorage.setItem('fake-store.mode', value), mode);
