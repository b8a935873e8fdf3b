import { useState } from 'react';
import { kindOfFailure } from '@/lib/failure';
import { useAction } from './useAction';

const PASSING = ['timeout', 'offline', 'unreachable', 'server_error'];

/** An action whose failure stays on the screen until the next try. */
export function useAttempt<Args extends unknown[]>(action: (...args: Args) => Promise<unknown>) {
  const [error, setError] = useState<unknown>(null);
  const clear = () => setError(null);
  const attempt = useAction(async (...args: Args) => {
    clear();
    await action(...args).catch(setError);
  });
  return {
    ...attempt,
    error,
    clear,
    /** The same request may well work next time. */
    retryable: PASSING.includes(kindOfFailure(error)),
  };
}
