import { create } from 'zustand';
import { t } from '@/i18n';
import { generateInsight } from '@/lib/insights/generate';
import { toast } from './feedback';

/** Each dog's request. It is kept here so that it carries on while the owner looks at something else. */
export const useInsightRequests = create<Record<string, { busy?: boolean; error?: unknown }>>(() => ({}));

export async function requestInsight(dogId: string) {
  if (useInsightRequests.getState()[dogId]?.busy) return;
  useInsightRequests.setState({ [dogId]: { busy: true } });
  const error: unknown = await generateInsight(dogId).catch((failure: unknown) => failure);
  useInsightRequests.setState({ [dogId]: { error } });
  if (!error) toast(t('insights.next.done'));
}

export const forgetInsightFailure = (dogId: string) =>
  useInsightRequests.setState((requests) => ({ [dogId]: { busy: requests[dogId]?.busy } }));
