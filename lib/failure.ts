import { t } from '@/i18n';
import type { failures } from '@/i18n/en/failures';

/** Closed: a kind exists only if the catalogue has words for it. */
type FailureKind = keyof typeof failures;

/** Every way that a request, a photo or a write can fail. */
export class Failure extends Error {
  constructor(
    readonly kind: FailureKind,
    cause?: unknown,
  ) {
    super(kind, { cause });
  }
}

export const kindOfFailure = (error: unknown): FailureKind =>
  error instanceof Failure ? error.kind : 'unknown';

/** What happened, and what to do next. */
export function describeFailure(error: unknown) {
  const kind = kindOfFailure(error);
  return { title: t(`failures.${kind}.title`), advice: t(`failures.${kind}.advice`) };
}
