import { z } from 'zod';
import { BREED_MAX, DOG_NAME_MAX } from './dog.ts';

export const QUESTION_MAX = 2000;
export const REPLY_MAX = 8000;
export const CONTEXT_MESSAGES = 20;
/** Room for a full context of the longest replies, in any alphabet. */
export const CHAT_REQUEST_MAX_BYTES = 500_000;

const replyText = z.string().trim().min(1).max(REPLY_MAX);

const turnSchema = z.discriminatedUnion('role', [
  z.object({ role: z.literal('user'), content: z.string().trim().min(1).max(QUESTION_MAX) }),
  z.object({ role: z.literal('assistant'), content: replyText, urgent: z.boolean().default(false) }),
]);

export const chatRequestSchema = z.object({
  messages: z
    .array(turnSchema)
    .max(CONTEXT_MESSAGES)
    .refine((turns) => turns.at(-1)?.role === 'user'),
  dog: z.object({
    name: z.string().max(DOG_NAME_MAX),
    breed: z.string().max(BREED_MAX).nullish(),
    sex: z.enum(['f', 'm', 'unknown']).nullish(),
    ageMonths: z.int().min(0).nullish(),
  }),
});
export type ChatRequest = z.infer<typeof chatRequestSchema>;

/** What the model gives. It decides on urgency before it writes. */
export const adviceSchema = z.object({ urgent: z.boolean(), reply: replyText });

export const chatReplySchema = adviceSchema.extend({ model: z.string() });
export type ChatReply = z.infer<typeof chatReplySchema>;
