import { FunctionsHttpError } from '@supabase/supabase-js';
import type { z } from 'zod';
import { REQUEST_TIMEOUT_MS } from '@/constants/limits';
import { errorReplySchema } from '@shared/contracts/errors';
import { Failure } from '../failure';
import { loadSettings } from '../settings/storage';
import { supabase } from './client';
import { withDeadline } from './deadline';
import { noConnection, withSession } from './session';

type FunctionName = 'analyze-body' | 'analyze-bark' | 'chat' | 'insight';

async function explain(error: unknown): Promise<Failure> {
  if (!(error instanceof FunctionsHttpError)) return noConnection();
  const response: Response = error.context;
  const reply = errorReplySchema.safeParse(await response.json().catch(() => null));
  return new Failure(reply.data?.error.code ?? 'server_error');
}

async function invoke(name: FunctionName, body: object, signal: AbortSignal): Promise<unknown> {
  const { data, error } = await supabase().functions.invoke(name, { body, signal });
  if (error) throw await explain(error);
  return data;
}

/** The one way to the AI. It honours the AI switch, validates the reply and throws only `Failure`s. */
export async function callFunction<Reply>(
  name: FunctionName,
  body: object,
  schema: z.ZodType<Reply>,
  cancel?: AbortSignal,
): Promise<Reply> {
  if (!(await loadSettings()).aiOn) throw new Failure('ai_off');

  const data = await withDeadline(
    REQUEST_TIMEOUT_MS,
    (signal) => withSession(() => invoke(name, body, signal)),
    cancel,
  );

  const reply = schema.safeParse(data);
  if (!reply.success) throw new Failure('model_reply_invalid');
  return reply.data;
}
