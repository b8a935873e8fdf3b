import { readBody } from '../_shared/body/reading.ts';
import {
  BODY_REQUEST_MAX_BYTES,
  bodyRequestSchema,
  fullObservationSchema,
  modelObservationSchema,
} from '../_shared/contracts/body.ts';
import { endpoint } from '../_shared/server/endpoint.ts';
import { askForJson } from '../_shared/server/model.ts';
import { OBSERVER_PROMPT } from './prompt.ts';

export const analyzeBody = endpoint({
  schema: bodyRequestSchema,
  maxBytes: BODY_REQUEST_MAX_BYTES,
  async answer({ imageBase64, dog }, call) {
    const { value, model } = await askForJson(
      {
        name: 'observation',
        system: OBSERVER_PROMPT,
        messages: [
          {
            role: 'user',
            content: [
              { type: 'text', text: `Owner's profile: ${JSON.stringify(dog ?? {})}` },
              // Built here, because some servers would open an address or a file path.
              { type: 'image_url', image_url: { url: `data:image/jpeg;base64,${imageBase64}` } },
            ],
          },
        ],
        schema: modelObservationSchema,
        asked: fullObservationSchema,
        maxTokens: 1200,
      },
      call,
    );
    return { ...readBody(value, dog ?? {}), model };
  },
});
