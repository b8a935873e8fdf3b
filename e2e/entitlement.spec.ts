import { functionUrl } from '../dev/launcher/supabase';
import { addAccount } from './support/account';
import { expect, stack, test } from './support/test';

const tokenOf = async ({ client }) => (await client.auth.getSession()).data.session.access_token;
const encode = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');

test('the functions take the tier from the caller’s own unexpired row', async ({ request, model }) => {
  /** The model that was asked, or the refusal. */
  async function chat(token, claims = {}) {
    const response = await request.post(functionUrl(stack.backend, 'chat'), {
      headers: { apikey: stack.backend.key, authorization: `Bearer ${token}`, ...claims },
      params: claims,
      data: { messages: [{ role: 'user', content: model.mark }], dog: { name: 'Pip' }, ...claims },
    });
    if (response.ok()) return (await model.requests()).at(-1).model;
    return `${response.status()} ${(await response.json()).error.code}`;
  }

  const [subscriber, free] = await Promise.all([addAccount('infinity'), addAccount()]);
  const paid = await tokenOf(subscriber);
  const [header, payload] = paid.split('.');
  const forgeries = [
    `${header}.${payload}.${(await tokenOf(free)).split('.')[2]}`,
    `${encode({ alg: 'none', typ: 'JWT' })}.${payload}.`,
    'not-a-token',
  ];
  for (const token of forgeries) expect(await chat(token)).toBe('401 bad_token');
  expect(await model.requests()).toEqual([]);

  expect(await chat(paid)).toBe('large');

  const claims = { tier: 'premium', entitlement: 'premium', model: 'large' };
  await free.client.auth.updateUser({ data: claims });
  await free.client.auth.refreshSession();
  expect(await chat(await tokenOf(free), claims)).toBe('small');
  expect(await chat(stack.backend.key, claims)).toBe('small');

  const table = free.client.from('entitlements');
  const { id } = (await free.client.auth.getUser()).data.user;
  expect((await table.insert({ user_id: id, plan: 'yearly', expires_at: '2100-01-01' })).error.code).toBe(
    '42501',
  );
  expect((await table.select()).data).toEqual([]);

  await subscriber.payUntil('yesterday');
  expect(await chat(paid)).toBe('small');

  await subscriber.client.rpc('delete_account').throwOnError();
  expect(await chat(paid)).toBe('401 bad_token');
});
