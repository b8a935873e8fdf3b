import { useEffect, useEffectEvent, useState } from 'react';
import { spendScan } from '@/lib/scans/records';
import { isClear } from '@/lib/scans/scan';

type Analysis<Reply> =
  | { status: 'waiting' }
  | { status: 'failed'; error: unknown }
  | { status: 'done'; reply: Reply; spent: boolean };

/**
 * Runs a scan's request while its screen is open; closing the screen cancels it. Only a clear
 * result spends a scan, so failures, retries and retakes are free.
 */
export function useAnalysis<Reply extends { confidence: number }>(
  request: (signal: AbortSignal) => Promise<Reply>,
) {
  const [analysis, setAnalysis] = useState<Analysis<Reply>>({ status: 'waiting' });

  const analyse = useEffectEvent(async (signal: AbortSignal): Promise<Analysis<Reply>> => {
    try {
      const reply = await request(signal);
      const spent = isClear(reply) && !signal.aborted;
      if (spent) await spendScan();
      return { status: 'done', reply, spent };
    } catch (error) {
      return { status: 'failed', error };
    }
  });

  useEffect(() => {
    if (analysis.status !== 'waiting') return;
    const controller = new AbortController();
    void analyse(controller.signal).then((outcome) => controller.signal.aborted || setAnalysis(outcome));
    return () => controller.abort();
  }, [analysis]);

  return { ...analysis, retry: () => setAnalysis({ status: 'waiting' }) };
}
