import assert from 'node:assert/strict';
import { GROWL_TIP } from '../_shared/bark/reading.ts';
import { completion, modelThat, post } from '../_shared/server/testing.ts';
import { analyzeBark } from './handler.ts';

const least = { pitchHz: 380, loudness: -12, durationMs: 3000 };
const bark = { ...least, count: 6, lengthMs: 140, gapMs: 150, tonality: 0.6 };
const worded = { category: 'alert', confidence: 95, explanation: 'Low and fast.', tip: 'Reward quiet.' };
const codeOf = async (body) => (await post(analyzeBark, body)).body.error?.code;

Deno.test('with no model the rules answer, from pitch, loudness and duration alone', async () => {
  const { status, body } = await post(analyzeBark, least);
  assert.deepEqual([status, body.category, body.model], [200, 'alert', null]);
});

Deno.test('the model words the answer, but cannot raise the confidence or see stray fields', async () => {
  await using model = modelThat(() => completion(worded));
  const { body } = await post(analyzeBark, { ...bark, name: 'Pip' });
  assert.deepEqual(body, { ...worded, confidence: 0.6, model: 'small' });
  const asked = JSON.parse(model.requests[0].body.messages[1].content);
  assert.deepEqual([asked.bark, asked.candidates[0]], [bark, 'alert']);
});

Deno.test('a choice that the measurements speak against is unclear', async () => {
  await using _model = modelThat(() => completion({ ...worded, category: 'playful' }));
  assert.ok((await post(analyzeBark, bark)).body.confidence < 0.4);
});

Deno.test('a growl keeps its own advice', async () => {
  await using _model = modelThat(() => completion(worded));
  assert.equal((await post(analyzeBark, { ...bark, pitchHz: 130 })).body.tip, GROWL_TIP);
});

Deno.test('a model that says hungry with no food about is refused', async () => {
  await using _model = modelThat(() => completion({ ...worded, category: 'hungry' }));
  assert.equal(await codeOf(bark), 'model_reply_invalid');
});

Deno.test('a failing model is an error, and the rules do not answer in its place', async () => {
  await using _model = modelThat(() => Response.json({}, { status: 500 }));
  assert.equal(await codeOf(bark), 'model_failed');
});

Deno.test('a sound with no voice, and bad requests, never reach the model', async () => {
  await using model = modelThat(() => completion(worded));
  const { body } = await post(analyzeBark, { ...bark, pitchHz: null });
  assert.deepEqual([body.category, body.confidence, body.model], [null, 0, null]);
  for (const wrong of [
    { durationMs: 500 },
    { pitchHz: '380' },
    { loudness: undefined },
    { situation: 'bath' },
  ]) {
    assert.equal(await codeOf({ ...bark, ...wrong }), 'bad_request');
  }
  assert.equal(await codeOf({ ...bark, audio: 'A'.repeat(3000) }), 'too_large');
  assert.equal(model.requests.length, 0);
});
