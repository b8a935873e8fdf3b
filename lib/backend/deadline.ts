import { Failure } from '../failure';

/** Fails with `timeout` on time even if the work ignores its signal, as a session refresh does. */
export function withDeadline<T>(
  ms: number,
  work: (signal: AbortSignal) => Promise<T>,
  cancel?: AbortSignal,
): Promise<T> {
  const controller = new AbortController();
  if (cancel?.aborted) controller.abort();
  cancel?.addEventListener('abort', () => controller.abort());

  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new Failure('timeout'));
      controller.abort();
    }, ms);
    work(controller.signal)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
