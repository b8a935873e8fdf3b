import {
  answer,
  outcomeAfter,
  refusal,
  reply,
  session,
  setOffline,
  signIn,
  silence,
} from '@/dev/jest/supabase';
import { TEST_LOGIN } from '@/dev/logins';
import { loadAccount } from './account';
import { setPassword, signInBy, verifyCode } from './auth';
import { codeIn, credentialSchemas } from './credentials';

const { email } = TEST_LOGIN;
const signUp = () => outcomeAfter(10, signInBy.signUp(TEST_LOGIN));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('with confirmation off, signing up signs in', async () => {
  answer('signup', session());
  expect(await signUp()).toBeNull();
  expect(await loadAccount()).toBe(email);
});

test('with confirmation on, signing up asks for the code, unless the address is taken', async () => {
  answer('signup', reply({ id: 'owner', identities: [{}] }), reply({ id: 'decoy', identities: [] }));
  expect(await signUp()).toMatchObject({ email, purpose: 'confirm' });
  expect(await signUp()).toBe('email_taken');
  expect(await loadAccount()).toBeNull();
});

test('signing in to an unconfirmed account mails a new code', async () => {
  answer('grant_type=password', refusal('email_not_confirmed'));
  answer('resend', reply({}));
  expect(await outcomeAfter(10, signIn())).toMatchObject({ purpose: 'confirm' });
});

test.each([
  ['user_already_exists', 422, 'email_taken'],
  ['weak_password', 422, 'weak_password'],
  ['email_address_invalid', 400, 'email_refused'],
  ['over_email_send_rate_limit', 429, 'too_many_emails'],
  ['signup_disabled', 422, 'sign_up_closed'],
  ['user_banned', 403, 'account_suspended'],
  [undefined, 429, 'rate_limited'],
  [undefined, 401, 'bad_key'],
  ['unexpected_failure', 500, 'server_error'],
])('the refusal %s (%i) is told as %s', async (code, status, kind) => {
  answer('signup', refusal(code, status));
  expect(await signUp()).toBe(kind);
});

test('offline it says so at once, and a silent server gets 15 s', async () => {
  setOffline(true);
  expect(await outcomeAfter(10, signIn())).toBe('offline');
  setOffline(false);
  answer('grant_type=password', silence);
  const attempt = signIn();
  expect(await outcomeAfter(14_900, attempt)).toBe('still waiting');
  expect(await outcomeAfter(200, attempt)).toBe('timeout');
});

test('a code accepted after the timeout passes on Retry, and no other code does', async () => {
  const late = () => new Promise((resolve) => setTimeout(() => resolve(session()()), 16_000));
  answer('verify', late, refusal('otp_expired', 403));
  const verify = (code) => outcomeAfter(17_000, verifyCode({ email, purpose: 'reset' }, code));
  expect(await verify('012345')).toBe('timeout');
  expect(await verify('012345')).toBeUndefined();
  expect(await verify('999999')).toBe('wrong_code');
});

test('choosing the old password again is accepted', async () => {
  await outcomeAfter(10, signIn());
  answer('/user', refusal('same_password', 422));
  expect(await outcomeAfter(10, setPassword(TEST_LOGIN.password))).toBeUndefined();
});

test.each([
  ['012345', '012345'],
  [' 012 345\n', '012345'],
  ['012-345', '012345'],
  ['7 January 2027: your code is 012345. It works for 15 minutes.', '012345'],
  ['0123456', '012345'],
  ['01x', '01'],
])('the code in %j is %s', (text, code) => expect(codeIn(text)).toBe(code));

test('an address is tidied, a password is left alone, and mistakes are named', () => {
  const check = (changes) => credentialSchemas.signUp.safeParse({ ...TEST_LOGIN, ...changes });
  const problem = (changes) => check(changes).error.issues[0].message;
  expect(check({ email: ` O'Neill+${email.toUpperCase()} `, password: ' two words ' }).data).toEqual({
    email: `o'neill+${email}`,
    password: ' two words ',
  });
  for (const typed of ['owner', 'owner@pawlance', `${email}.`, `an ${email}`, email.replace('.', ',')])
    expect(problem({ email: typed })).toMatch(/^Check the address/);
  expect(problem({ email: ' ' })).toBe('Enter your email address.');
  expect(problem({ password: 'short' })).toBe('Use 8 characters or more.');
  expect(problem({ password: 'é'.repeat(37) })).toMatch(/too long/);
});
