import type { ModelRequest } from '../server';

/** Hands back the wording of the findings that it was sent. */
export function answer({ messages }: ModelRequest) {
  const { summary, suggestions } = JSON.parse(String(messages.at(-1)?.content)).findings;
  return { summary, suggestions };
}
