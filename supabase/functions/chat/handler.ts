import { z } from 'zod';
import {
  adviceSchema,
  CHAT_REQUEST_MAX_BYTES,
  type ChatRequest,
  chatRequestSchema,
} from '../_shared/contracts/chat.ts';
import { endpoint } from '../_shared/server/endpoint.ts';
import { askForJson } from '../_shared/server/model.ts';
import { BEHAVIOURIST_PROMPT } from './prompt.ts';

/** Some servers insist that turns alternate and that the owner's comes first, so neighbours are joined. */
function turnsOf({ messages, dog }: ChatRequest) {
  const turns: { role: 'user' | 'assistant'; content: string }[] = [
    { role: 'user', content: `Dog's profile: ${JSON.stringify(dog)}` },
  ];
  for (const message of messages) {
    // A model copies the form of its earlier replies.
    const content =
      message.role === 'user'
        ? message.content
        : JSON.stringify({ urgent: message.urgent, reply: message.content });
    const last = turns.at(-1);
    if (last?.role === message.role) last.content += `\n\n${content}`;
    else turns.push({ role: message.role, content });
  }
  return turns;
}

export const chat = endpoint({
  schema: chatRequestSchema,
  maxBytes: CHAT_REQUEST_MAX_BYTES,
  async answer(request, call) {
    const { value, model } = await askForJson(
      {
        name: 'advice',
        system: BEHAVIOURIST_PROMPT,
        messages: turnsOf(request),
        schema: adviceSchema,
        // A long `maxLength` breaks some servers' grammars.
        asked: adviceSchema.extend({ reply: z.string() }),
        maxTokens: 1200,
      },
      call,
    );
    return { ...value, model };
  },
});
