import { readFileSync } from 'node:fs';
import { dogPhoto } from '../dev/driver/photos';
import { functionUrl } from '../dev/launcher/supabase';
import { expect, stack, test } from './support/test';

test('the served function refuses bad requests without calling the model', async ({ request, model }) => {
  const jpeg = readFileSync(await dogPhoto(), 'base64');
  const post = async (imageBase64, apikey = stack.backend.key) => {
    const response = await request.post(functionUrl(stack.backend, 'analyze-body'), {
      headers: { apikey },
      data: { imageBase64, dog: { breed: model.mark } },
    });
    return [response.status(), (await response.json()).error?.code];
  };
  expect(await post(jpeg, 'wrong')).toEqual([401, 'bad_key']);
  expect(await post(btoa('plain text '.repeat(50)))).toEqual([400, 'bad_request']);
  expect(await post(`/9j/${'A'.repeat(2_200_000)}`)).toEqual([413, 'too_large']);
  expect(await model.requests()).toEqual([]);
  expect(await post(jpeg)).toEqual([200, undefined]);
});
