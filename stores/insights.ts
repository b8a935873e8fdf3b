import { create } from 'zustand';
import { generateInsight } from '@/lib/insights/generate';

/** Each dog's request. It is kept here so that it carries on while the owner looks at something else. */
export const useInsightRequests = create<Record<string, { busy?: boolean; error?: unknown }>>(() => ({}));

export async function requestInsight(dogId: string) {
  if (useInsightRequests.getState()[dogId]?.busy) return;
  useInsightRequests.setState({ [dogId]: { busy: true } });
  const error: unknown = await generateInsight(dogId).catch((failure: unknown) => failure);
  useInsightRequests.setState({ [dogId]: { error } });
}

export const forgetInsightFailure = (dogId: string) =>
  useInsightRequests.setState((requests) => ({ [dogId]: { busy: requests[dogId]?.busy } }));
