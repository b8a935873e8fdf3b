// For the functions' own tests: a model on loopback, and a way to call a handler.
const TEST_KEY = 'project-key';

export const completion = (content: unknown, finishReason = 'stop') =>
  Response.json({
    choices: [
      {
        finish_reason: finishReason,
        message: { content: typeof content === 'string' ? content : JSON.stringify(content) },
      },
    ],
  });

/** Sets the secrets to a model that gives this reply. Use it with `await using`. */
export function modelThat(reply: (request: Request) => Response | Promise<Response>) {
  const requests: { headers: Headers; body: unknown }[] = [];
  const server = Deno.serve({ hostname: '127.0.0.1', port: 0, onListen() {} }, async (request) => {
    requests.push({ headers: request.headers, body: await request.json() });
    return reply(request);
  });
  const secrets = {
    AI_BASE_URL: `http://127.0.0.1:${server.addr.port}`,
    AI_MODEL_SMALL: 'small',
    AI_MODEL_LARGE: 'large',
  };
  for (const [name, value] of Object.entries(secrets)) Deno.env.set(name, value);
  return {
    requests,
    [Symbol.asyncDispose]() {
      for (const name of Object.keys(Deno.env.toObject())) if (name.startsWith('AI_')) Deno.env.delete(name);
      return server.shutdown();
    },
  };
}

export async function post(handler: (request: Request) => Promise<Response>, body: unknown, headers = {}) {
  Deno.env.set('SUPABASE_ANON_KEY', TEST_KEY);
  const response = await handler(
    new Request('http://127.0.0.1', {
      method: 'POST',
      headers: { apikey: TEST_KEY, ...headers },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    }),
  );
  return { status: response.status, body: await response.json() };
}
