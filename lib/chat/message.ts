import { z } from 'zod';
import { QUESTION_MAX, REPLY_MAX } from '@shared/contracts/chat';
import { SOURCES } from '../backend/source';
import { momentSchema } from '../days';
import { EMERGENCIES } from '../triage/emergency';

/** A row of `chat_messages`. */
export const chatMessageSchema = z
  .object({
    id: z.uuid(),
    dogId: z.uuid(),
    conversationId: z.uuid(),
    role: z.enum(['user', 'assistant']),
    content: z.string().trim().min(1).max(REPLY_MAX),
    /** Set on an owner's message that gets the vet banner. */
    emergency: z.enum(EMERGENCIES).nullable(),
    /** Who wrote a reply. Null on an owner's message. */
    source: z.enum(SOURCES).nullable(),
    createdAt: momentSchema,
  })
  .refine(({ role, content }) => role === 'assistant' || content.length <= QUESTION_MAX, {
    path: ['content'],
  });
export type ChatMessage = z.infer<typeof chatMessageSchema>;
