import type { z } from 'zod';
import { type Tier, tierOfCaller } from './caller.ts';
import { parseOrRefuse } from './json.ts';
import { createRateLimit } from './rate-limit.ts';
import { Refusal } from './refusal.ts';

export interface Call {
  tier: Tier;
  /** Aborts at the deadline. */
  signal: AbortSignal;
}

interface Endpoint<Input> {
  schema: z.ZodType<Input>;
  maxBytes: number;
  deadlineMs?: number;
  answer(input: Input, call: Call): Promise<object>;
}

/** Just inside the 30 s that the app waits. */
const DEADLINE_MS = 28_000;
/** An oversized body is read and dropped up to here, since a gateway may lose a reply sent mid-upload. */
const DRAIN_BYTES = 16_000_000;

const HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-allow-headers': '*, authorization',
  'access-control-allow-methods': 'POST',
  'access-control-max-age': '86400',
  'cache-control': 'no-store',
};

async function readText(request: Request, maxBytes: number): Promise<string> {
  const chunks: Uint8Array[] = [];
  let bytes = 0;
  for await (const chunk of request.body ?? []) {
    bytes += chunk.length;
    if (bytes > DRAIN_BYTES) break;
    if (bytes <= maxBytes) chunks.push(chunk);
  }
  if (bytes > maxBytes) throw new Refusal('too_large');
  return new Blob(chunks).text();
}

function refuse(error: unknown): Response {
  // An unexpected error may quote the request, so only its kind is logged.
  const refusal =
    error instanceof Refusal ? error : new Refusal('server_error', error instanceof Error ? error.name : '');
  if (refusal.status >= 500) console.error(refusal.message);
  return Response.json({ error: { code: refusal.code } }, { status: refusal.status, headers: HEADERS });
}

/** Gives a function CORS, the key and token check, size and rate limits, validation and a deadline. */
export function endpoint<Input>({ schema, maxBytes, answer, deadlineMs = DEADLINE_MS }: Endpoint<Input>) {
  const allows = createRateLimit();

  async function handle(request: Request, signal: AbortSignal): Promise<Response> {
    if (!allows(request.headers.get('cf-connecting-ip') ?? 'local')) throw new Refusal('rate_limited');
    const tier = await tierOfCaller(request.headers);
    if (request.method !== 'POST') throw new Refusal('bad_request');
    const input = parseOrRefuse(await readText(request, maxBytes), schema, 'bad_request');
    return Response.json(await answer(input, { tier, signal }), { headers: HEADERS });
  }

  return async (request: Request): Promise<Response> => {
    if (request.method === 'OPTIONS') return new Response(null, { status: 204, headers: HEADERS });
    const deadline = new AbortController();
    const overdue = Promise.withResolvers<never>();
    const timer = setTimeout(() => {
      overdue.reject(new Refusal('timeout'));
      deadline.abort();
    }, deadlineMs);
    try {
      return await Promise.race([handle(request, deadline.signal), overdue.promise]);
    } catch (error) {
      return refuse(error);
    } finally {
      clearTimeout(timer);
    }
  };
}
