import { create } from 'zustand';
import { askBehaviourist } from '@/lib/chat/ask';
import type { ChatMessage } from '@/lib/chat/message';
import type { Dog } from '@/lib/dogs/profile';

interface Asking {
  questionId?: string;
  status?: 'waiting' | 'answered' | 'failed';
  error?: unknown;
}

/** The latest request for a reply. It outlives the screen that made it. */
export const useAsking = create<Asking>(() => ({}));

let current: AbortController | undefined;

/** A newer question cancels the one under way, so two replies can never share the last free message. */
export async function requestReply(question: ChatMessage, dog: Dog) {
  current?.abort();
  const { signal } = (current = new AbortController());
  useAsking.setState({ questionId: question.id, status: 'waiting' }, true);
  const outcome = await askBehaviourist(question, dog, signal).then(
    (): Asking => ({ status: 'answered' }),
    (error: unknown): Asking => ({ status: 'failed', error }),
  );
  if (!signal.aborted) useAsking.setState(outcome);
}
