// A stand-in for a chat-completions server. It understands nothing, and names itself in every reply.
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { STAND_IN_MODEL } from '@shared/contracts/result';
import { listen } from '../launcher/process';

export interface ModelRequest {
  model: string;
  messages: { role: string; content: string | { text?: string; image_url?: { url: string } }[] }[];
  response_format?: { json_schema: { name: string } };
}

/** How a test wants one request answered. Without `content`, the usual answer is given. */
interface Behaviour {
  content?: unknown;
  status?: number;
  delayMs?: number;
  finishReason?: string;
}

/** Each file in answers/ is named after the schema that it answers; `text` answers where there is none. */
async function usualAnswer(request: ModelRequest): Promise<unknown> {
  const name = (request.response_format?.json_schema.name ?? 'text').replace(/\W/g, '');
  return (await import(`./answers/${name}.ts`)).answer(request);
}

/**
 * With `scriptable`, POST /script {match, behaviours} sets the next replies to requests that hold
 * `match`, and POST /requests {match} lists those requests. Tests can so share one server.
 */
export async function startStandInModel({ scriptable = false, delayMs = 0 } = {}) {
  const scripts = new Map<string, Behaviour[]>();
  const received: string[] = [];

  async function complete(request: ModelRequest): Promise<[number, unknown]> {
    const text = JSON.stringify(request);
    if (scriptable) received.push(text);
    const behaviour =
      [...scripts].find(([match, left]) => left.length > 0 && text.includes(match))?.[1].shift() ?? {};
    if (behaviour.delayMs ?? delayMs) await sleep(behaviour.delayMs ?? delayMs);
    // Like some real servers, it quotes the request in its errors.
    if (behaviour.status) return [behaviour.status, { error: { message: text } }];
    const answer = behaviour.content ?? (await usualAnswer(request));
    const message = {
      role: 'assistant',
      content: typeof answer === 'string' ? answer : JSON.stringify(answer),
    };
    return [
      200,
      { model: STAND_IN_MODEL, choices: [{ message, finish_reason: behaviour.finishReason ?? 'stop' }] },
    ];
  }

  async function route(url: string | undefined, body: unknown): Promise<[number, unknown]> {
    if (url === '/v1/chat/completions') return complete(body as ModelRequest);
    if (!scriptable) return [404, {}];
    const { match, behaviours } = body as { match: string; behaviours: Behaviour[] };
    if (url === '/script') scripts.set(match, behaviours);
    return [200, received.filter((text) => text.includes(match)).map((text) => JSON.parse(text))];
  }

  const url = await listen(
    createServer(async (request, response) => {
      const [status, body] = await json(request)
        .then((input) => route(request.url, input))
        .catch((error: Error): [number, unknown] => [500, { error: { message: error.message } }]);
      response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
    }),
  );
  return { url, secrets: { AI_BASE_URL: `${url}/v1`, AI_MODEL_SMALL: 'small', AI_MODEL_LARGE: 'large' } };
}
