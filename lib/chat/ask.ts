import { type ChatRequest, chatReplySchema, CONTEXT_MESSAGES } from '@shared/contracts/chat';
import { callFunction } from '../backend/functions';
import type { Dog } from '../dogs/profile';
import type { ChatMessage } from './message';
import { ageInMonths } from './prompts';
import { latestMessages, saveReply } from './records';

/** Sends the end of the question's conversation with the dog's profile, and stores the reply. */
export async function askBehaviourist(question: ChatMessage, dog: Dog, signal: AbortSignal) {
  const context = (await latestMessages(question, CONTEXT_MESSAGES)).reverse();
  const request: ChatRequest = {
    messages: context.map(({ role, content }, index) =>
      role === 'user' ? { role, content } : { role, content, urgent: Boolean(context[index - 1]?.emergency) },
    ),
    dog: { name: dog.name, breed: dog.breed, sex: dog.sex, ageMonths: ageInMonths(dog) },
  };
  await saveReply(question, await callFunction('chat', request, chatReplySchema, signal));
}
