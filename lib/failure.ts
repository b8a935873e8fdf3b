import type { ErrorCode } from '@shared/contracts/errors';
import { t } from '@/i18n';

type FailureKind =
  | ErrorCode
  | 'offline'
  | 'unreachable'
  | 'not_set_up'
  | 'ai_off'
  | 'storage'
  | 'photo_unreadable'
  | 'photo_heic'
  | 'camera'
  | 'unknown';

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
