import { z } from 'zod';
import {
  INSIGHT_REQUEST_MAX_BYTES,
  insightRequestSchema,
  wordingSchema,
} from '../_shared/contracts/insight.ts';
import { reviewWeek } from '../_shared/insight/review.ts';
import { endpoint } from '../_shared/server/endpoint.ts';
import { askForJson, hasModel } from '../_shared/server/model.ts';
import { WRITER_PROMPT } from './prompt.ts';

export const insight = endpoint({
  schema: insightRequestSchema,
  maxBytes: INSIGHT_REQUEST_MAX_BYTES,
  async answer({ days }, call) {
    const findings = reviewWeek(days);
    if (!hasModel()) return { ...findings, model: null };
    const { value, model } = await askForJson(
      {
        name: 'insight',
        system: WRITER_PROMPT,
        messages: [{ role: 'user', content: JSON.stringify({ days, findings }) }],
        schema: wordingSchema,
        // A server that enforces a length would cut a sentence off at it.
        asked: z.object({ summary: z.string(), suggestions: z.array(z.string()).min(1).max(3) }),
        maxTokens: 600,
      },
      call,
    );
    return { ...findings, ...value, model };
  },
});
