import { useRef, useState } from 'react';
import { describeFailure } from '@/lib/failure';
import { toast } from '@/stores/feedback';

/** Wraps what a control does: a second tap while it runs is ignored, and a failure becomes a toast. */
export function useAction<Args extends unknown[], Result>(action: (...args: Args) => Promise<Result>) {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  /** Undefined when it was ignored or failed. */
  async function run(...args: Args): Promise<Result | undefined> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      return await action(...args);
    } catch (error) {
      const { title, advice } = describeFailure(error);
      toast(`${title}. ${advice}`, 'red');
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { run, busy };
}
