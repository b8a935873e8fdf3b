import { newLogin } from '../dev/logins';
import { addAccount, codeFor, setFakeStore, startSignedIn, submitLogin } from './support/account';
import { sendChat } from './support/chat';
import { scanPhoto } from './support/scans';
import { listen } from './support/speaker';
import { expect, stack, test } from './support/test';

const DAY_MS = 86_400_000;

test(
  'subscribing unlocks the tracks, lifts the scan limit and reaches the large model',
  { tag: '@check-10' },
  async ({ app, model }) => {
    const lastModel = async () => (await model.requests()).at(-1).model;
    const scan = async () => {
      await scanPhoto(app);
      await app.press('Save to diary');
    };
    const heard = await listen(app.page);
    await app.onboard({ breed: model.mark });
    await app.open('Train', 'Calming');
    await expect(app.button(/locked/)).toHaveCount(9);
    await app.press(/^Soft rain.*locked$/);
    await expect(app.button('Subscribe')).toBeVisible();
    expect(await heard()).toEqual([]);
    await app.press('Back');
    for (let count = 0; count < 3; count++) await scan();
    expect(await lastModel()).toBe('small');

    await app.press('Choose a photo');
    await expect(app.text('You have used today’s 3 free scans')).toBeVisible();
    await app.choose(/^Yearly/);
    await app.press('Subscribe');
    const login = newLogin();
    await app.choose('Create account');
    await submitLogin(app, { ...login, email: ` ${login.email.toUpperCase()} ` }, 'Create account');
    await app.field('Six-digit code').fill(`Your code is ${await codeFor(login.email)}.`);
    await expect(app.role('heading', 'Translate')).toBeVisible();

    await scan();
    await app.open('Train', 'Calming');
    await expect(app.button(/play$/)).toHaveCount(12);
    await expect(app.button(/locked/)).toHaveCount(0);
    await app.press(/^Soft rain/);
    await expect.poll(heard).toEqual([{ src: expect.stringContaining('/rain'), sounding: true }]);
    await sendChat(app, 'Why does Pip dig?');
    expect(await lastModel()).toBe('large');

    await app.open('Home');
    await app.press('Settings');
    await app.press('Sign out');
    await app.role('dialog').getByRole('button', { name: 'Sign out' }).click();
    await expect(app.text('Free plan')).toBeVisible();
    await app.press('Back');
    await sendChat(app, 'And why bark?');
    expect(await lastModel()).toBe('small');
    await app.open('Log');
    await expect(app.button(/^Body scan/)).toHaveCount(4);
  },
);

test('Premium holds on day 6 out of reach, is gone on day 8, and then follows the server', async ({
  app,
  page,
}) => {
  const account = await addAccount('infinity');
  await startSignedIn(app, account);
  const active = app.text(/^Active\. Works offline until/);
  await expect(active).toBeVisible();

  // The SDK warns of each renewal that it gives up on.
  await page.addInitScript(() => (console.warn = () => {}));
  await page.route(`${stack.backend.url}/**`, (route) => route.abort());
  for (const [day, status] of [
    [6, active],
    [8, app.text('Premium is paused')],
  ]) {
    await page.clock.setSystemTime(Date.now() + day * DAY_MS);
    const failedCheck = page.waitForEvent('requestfailed');
    await page.reload();
    await failedCheck;
    await expect(status).toBeVisible();
    await expect(app.text(account.email)).toBeVisible();
  }

  await page.unrouteAll();
  await app.press('Upgrade to Premium');
  await expect(app.text('You have Premium')).toBeVisible();
  await app.press('Continue');
  await expect(page).toHaveURL(/settings/);

  await account.payUntil('yesterday');
  await page.reload();
  await expect(app.text('Free plan')).toBeVisible();
});

test('store failures stay on the Paywall, and a deleted account’s purchase can be restored', async ({
  app,
  page,
}) => {
  const account = await addAccount();
  await startSignedIn(app, account);
  await app.press('Upgrade to Premium');
  await app.press('Restore');
  await expect(app.text('No subscription was found')).toBeVisible();
  await setFakeStore(page, 'failing');
  await app.press('Subscribe');
  await expect(app.text('The store had a problem')).toBeVisible();
  await setFakeStore(page, 'working');
  await app.press('Subscribe');

  await app.press('Delete account');
  expect((await account.client.from('entitlements').select('plan')).data).toEqual([{ plan: 'monthly' }]);
  await app.role('dialog').getByRole('button', { name: 'Delete account' }).click();
  await app.press('Upgrade to Premium');
  await app.press('Restore');
  await submitLogin(app, account);
  await expect(app.text('That email and password do not match')).toBeVisible();

  const earlier = await codeFor(account.email);
  await app.press('Email me a code instead');
  await app.press('Send code');
  await app.field('Six-digit code').fill(await codeFor(account.email, earlier));
  await expect(app.text(/^Active\./)).toBeVisible();
  await app.press('Back');
  await expect(app.text('Bond level 1')).toBeVisible();
});

test('a forgotten password is reset with a resent code, after a timeout', async ({ app, page }) => {
  const { email, client } = await addAccount();
  const earlier = await codeFor(email);
  await page.clock.install();
  await app.onboard();
  await app.press('Settings');
  await app.press(/^Sign in/);
  await app.press('Forgot your password?');
  await app.field('Email').fill(email);

  const held = new Promise((resolve) => page.route(/recover/, resolve, { times: 1 }));
  await app.press('Send code');
  const request = await held;
  await page.clock.fastForward(15_000);
  await expect(app.text('That took too long')).toBeVisible();
  await request.abort();
  await app.press('Retry');

  const first = await codeFor(email, earlier);
  await expect(app.button(/^Send a new code in/)).toBeDisabled();
  await page.clock.fastForward(60_000);
  // Auth has its own short wait between emails, which the page's clock does not move.
  await expect(async () => {
    const reply = page.waitForResponse(/recover/);
    await app.press('Send a new code');
    expect((await reply).ok()).toBe(true);
  }).toPass();
  await app.text('A new code is on its way').waitFor();
  await app.field('Six-digit code').fill(first);
  await expect(app.text('That code is wrong or has expired')).toBeVisible();
  await app.field('Six-digit code').fill(await codeFor(email, first));

  const password = crypto.randomUUID();
  await app.field('New password').fill(password);
  await app.press('Save password');
  await expect(app.text(email)).toBeVisible();
  expect((await client.auth.signInWithPassword({ email, password })).error).toBeNull();
});
