import { z } from 'zod';
import { rankBark } from '../_shared/bark/ranking.ts';
import { describeSound, GROWL_TIP, readBark } from '../_shared/bark/reading.ts';
import { mayBeGrowl } from '../_shared/bark/traits.ts';
import { BARK_REQUEST_MAX_BYTES, type BarkReply, barkRequestSchema } from '../_shared/contracts/bark.ts';
import { endpoint } from '../_shared/server/endpoint.ts';
import { askForJson, hasModel } from '../_shared/server/model.ts';
import { LISTENER_PROMPT } from './prompt.ts';

const sentences = z.string().trim().min(1).max(500);

export const analyzeBark = endpoint({
  schema: barkRequestSchema,
  maxBytes: BARK_REQUEST_MAX_BYTES,
  async answer(bark, call): Promise<BarkReply> {
    const ranking = rankBark(bark);
    if (!hasModel() || ranking.length === 0) return readBark(bark);

    const candidates = ranking.map(({ category }) => category);
    const { value, model } = await askForJson(
      {
        name: 'bark',
        system: LISTENER_PROMPT,
        messages: [
          { role: 'user', content: JSON.stringify({ bark, description: describeSound(bark), candidates }) },
        ],
        schema: z.object({
          category: z.enum(candidates),
          confidence: z.int().min(0).max(100),
          explanation: sentences,
          tip: sentences,
        }),
        maxTokens: 600,
      },
      call,
    );
    // The model knows no more than the rules do, so it may be less sure than they are, but not more.
    const ceiling = ranking.find(({ category }) => category === value.category)?.confidence ?? 0;
    return {
      ...value,
      confidence: Math.min(value.confidence / 100, ceiling),
      tip: mayBeGrowl(bark) ? GROWL_TIP : value.tip,
      model,
    };
  },
});
