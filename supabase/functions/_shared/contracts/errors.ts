import { z } from 'zod';

const errorCodeSchema = z.enum([
  'bad_request',
  'bad_key',
  'bad_token',
  'too_large',
  'rate_limited',
  'server_error',
  'model_not_configured',
  'model_busy',
  'model_failed',
  'model_reply_invalid',
  'timeout',
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

/** The body of every refusal, from every function. */
export const errorReplySchema = z.object({ error: z.object({ code: errorCodeSchema }) });
