import type { ErrorCode } from '../contracts/errors.ts';

const STATUS: Record<ErrorCode, number> = {
  bad_request: 400,
  bad_key: 401,
  bad_token: 401,
  too_large: 413,
  rate_limited: 429,
  server_error: 500,
  model_failed: 502,
  model_reply_invalid: 502,
  model_busy: 503,
  model_not_configured: 503,
  timeout: 504,
};

/** Ends a request with an error reply. `detail` is logged, so it must never hold what the caller sent. */
export class Refusal extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    detail = '',
  ) {
    super(`${code} ${detail}`.trim());
    this.status = STATUS[code];
  }
}
