import type { z } from 'zod';
import type { ErrorCode } from '../contracts/errors.ts';
import { Refusal } from './refusal.ts';

/** Parser errors quote their input, so they are dropped here and only the code goes on. */
export function parseOrRefuse<T>(text: string, schema: z.ZodType<T>, code: ErrorCode): T {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    throw new Refusal(code);
  }
}
