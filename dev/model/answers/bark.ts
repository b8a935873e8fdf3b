import { readBark } from '@shared/bark/reading';
import type { ModelRequest } from '../server';

/** Repeats what the rules would say. */
export function answer({ messages }: ModelRequest) {
  const { category, confidence, explanation, tip } = readBark(
    JSON.parse(String(messages.at(-1)?.content)).bark,
  );
  return { category, confidence: Math.round(100 * confidence), explanation, tip };
}
