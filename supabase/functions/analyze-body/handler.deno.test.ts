import assert from 'node:assert/strict';
import { z } from 'zod';
import { observe, TYPICAL_CUES } from '../_shared/body/observation.ts';
import { endpoint } from '../_shared/server/endpoint.ts';
import { askForText } from '../_shared/server/model.ts';
import { completion, modelThat, post } from '../_shared/server/testing.ts';
import { analyzeBody } from './handler.ts';

const photo = { imageBase64: `/9j/${'PHOTO123'.repeat(40)}` };
const seen = { ...observe(TYPICAL_CUES.alert), impression: { mood: 'alert', confidence: 80 } };
const refusal = (status, code) => ({ status, body: { error: { code } } });

Deno.test('a valid observation becomes a reading, from a minimal request', async () => {
  await using model = modelThat(() => completion(seen));
  const { body } = await post(analyzeBody, photo);
  assert.deepEqual(
    [body.category, body.model, body.cues.tail.note],
    ['alert', 'small', 'High: upright and rigid'],
  );
  assert.deepEqual(Object.keys(model.requests[0].body), [
    'model',
    'messages',
    'response_format',
    'max_tokens',
  ]);
  assert.equal(model.requests[0].headers.get('authorization'), null);
});

Deno.test('the key and the name of the token cap are settings', async () => {
  await using model = modelThat(() => completion(seen));
  Deno.env.set('AI_API_KEY', 'secret');
  Deno.env.set('AI_TOKEN_FIELD', 'max_completion_tokens');
  await post(analyzeBody, photo);
  assert.equal(model.requests[0].headers.get('authorization'), 'Bearer secret');
  assert.equal(model.requests[0].body.max_completion_tokens, 1200);
});

Deno.test('a fenced reply is accepted', async () => {
  await using _model = modelThat(() => completion(`Here:\n\`\`\`json\n${JSON.stringify(seen)}\n\`\`\``));
  assert.equal((await post(analyzeBody, photo)).body.category, 'alert');
});

const invalid = refusal(502, 'model_reply_invalid');
for (const [name, reply, expected] of [
  ['is rate-limited', () => Response.json({ error: photo }, { status: 429 }), refusal(503, 'model_busy')],
  [
    'fails and quotes the photo',
    () => Response.json({ error: photo }, { status: 400 }),
    refusal(502, 'model_failed'),
  ],
  ['is cut short', () => completion(seen, 'length'), invalid],
  ['answers in prose', () => completion(photo.imageBase64), invalid],
  ['is off-schema', () => completion({ ...seen, impression: { mood: 'sad', confidence: 80 } }), invalid],
  ['sends no choices', () => Response.json({}), invalid],
]) {
  Deno.test(`a model that ${name} gives an error, and no photo is logged`, async () => {
    await using _model = modelThat(reply);
    const original = { ...console };
    const logged = [];
    for (const level of ['debug', 'log', 'info', 'warn', 'error'])
      console[level] = (...args) => logged.push(args);
    const answer = await post(analyzeBody, photo).finally(() => Object.assign(console, original));
    assert.deepEqual(answer, expected);
    assert.equal(logged.length, 1);
    assert.doesNotMatch(Deno.inspect(logged), /PHOTO|9j/);
  });
}

Deno.test('a slow model is cut off at the deadline', async () => {
  const released = Promise.withResolvers();
  await using _model = modelThat(() => released.promise);
  const hurried = endpoint({
    schema: z.object({}),
    maxBytes: 10,
    deadlineMs: 300,
    answer: (_input, call) => askForText({ system: '', messages: [], maxTokens: 1 }, call),
  });
  assert.deepEqual(
    await post(hurried, {}).finally(() => released.resolve(completion('late'))),
    refusal(504, 'timeout'),
  );
});

Deno.test('with no model it says so', async () => {
  assert.deepEqual(await post(analyzeBody, photo), refusal(503, 'model_not_configured'));
});

Deno.test('addresses, file paths and broken JSON never reach the model', async () => {
  await using model = modelThat(() => completion(seen));
  for (const body of [
    { imageBase64: 'file:///dog.jpg' },
    { imageBase64: `${photo.imageBase64}"}` },
    '{"imageB',
  ]) {
    assert.deepEqual(await post(analyzeBody, body), refusal(400, 'bad_request'));
  }
  assert.equal(model.requests.length, 0);
});

Deno.test('the 31st request in a minute is refused, for that address alone', async () => {
  const from = (address) => post(analyzeBody, {}, { 'cf-connecting-ip': address });
  for (let sent = 0; sent < 30; sent++) assert.equal((await from('a')).status, 400);
  assert.deepEqual(await from('a'), refusal(429, 'rate_limited'));
  assert.equal((await from('b')).status, 400);
});
