import { newLogin } from '../../dev/logins';
import { codeFor, setFakeStore, submitLogin, addAccount } from '../support/account';
import { LONG_NAME, tour } from '../support/tour';

tour('premium', async ({ app, page, context, stop }) => {
  await app.onboard({ name: LONG_NAME });
  await setFakeStore(page, 'failing');
  await page.goto('/paywall?reason=chatMessages');
  await app.button('Retry').waitFor();
  await stop('plans-failed');
  await setFakeStore(page, 'working');
  await app.press('Retry');
  await app.choose(/^Yearly/);
  await stop('limit');
  await app.role('link', 'Terms').click();
  await app.role('heading', 'Fair use').waitFor();
  await stop('terms');
  await app.press('Back');
  await app.press('Back');

  await app.press('Settings');
  await app.text('Free plan').waitFor();
  await stop('settings-free');
  await setFakeStore(page, 'slow');
  await app.press('Upgrade to Premium');
  await app.role('progressbar', 'Loading').waitFor();
  await setFakeStore(page, 'working');
  await stop('loading');

  await app.press('Restore');
  const login = newLogin();
  const email = `${LONG_NAME.toLowerCase().replaceAll(' ', '_')}_${login.email}`;
  await app.choose('Create account');
  await submitLogin(app, { ...login, email }, 'Create account');
  await app.field('Six-digit code').waitFor();
  await stop('confirm-email');
  await app.field('Six-digit code').fill(await codeFor(email));
  await app.text('No subscription was found').waitFor();
  await context.setOffline(true);
  await app.press('Subscribe');
  await app.text('You are offline').waitFor();
  await stop('offline');
  await context.setOffline(false);
  await app.press('Subscribe');

  await app.button('Delete account').waitFor();
  await stop('settings-active');
  await app.press('Delete account');
  await stop('delete');
  await page.goto('/paywall');
  await app.text('You have Premium').waitFor();
  await stop('owned');
});

tour('account', async ({ app, page, stop }) => {
  const { email } = await addAccount();
  const earlier = await codeFor(email);
  await app.onboard();
  await page.goto('/sign-in');
  await app.field('Email').waitFor();
  await stop('empty');
  await app.choose('Create account');
  await submitLogin(app, { email: email.replace('.test', ',test'), password: 'short' }, 'Create account');
  await stop('invalid');
  await app.choose('Sign in');
  await submitLogin(app, { email, password: 'not the one' });
  await app.text('That email and password do not match').waitFor();
  await stop('refused');

  await app.press('Forgot your password?');
  const held = new Promise((resolve) => page.route(/recover/, resolve, { times: 1 }));
  await app.press('Send code');
  const request = await held;
  await stop('sending');
  await request.continue();
  await app.field('Six-digit code').fill(earlier);
  await app.text('That code is wrong or has expired').waitFor();
  await stop('wrong-code');
  await app.field('Six-digit code').fill(await codeFor(email, earlier));
  await app.field('New password').waitFor();
  await stop('new-password');
});
