// The only file that knows the chat-completions protocol.
import OpenAI from 'openai';
import { z } from 'zod';
import { STAND_IN_MODEL } from '../contracts/result.ts';
import type { Call } from './endpoint.ts';
import { parseOrRefuse } from './json.ts';
import { Refusal } from './refusal.ts';

interface Question {
  system: string;
  messages: OpenAI.ChatCompletionMessageParam[];
  maxTokens: number;
}

interface JsonQuestion<T> extends Question {
  name: string;
  /** Validates the reply. */
  schema: z.ZodType<T>;
  /** The shape to ask for, where that is narrower than what is accepted. */
  asked?: z.ZodType;
}

const setting = (name: string) => Deno.env.get(name)?.trim() || undefined;

export const hasModel = () => Boolean(setting('AI_BASE_URL') && setting('AI_MODEL_SMALL'));

async function complete(
  { system, messages, maxTokens }: Question,
  { tier, signal }: Call,
  format?: OpenAI.ResponseFormatJSONSchema,
) {
  const baseURL = setting('AI_BASE_URL');
  const small = setting('AI_MODEL_SMALL');
  // Without a base URL the client would fall back to its maker's host.
  if (!baseURL || !small) throw new Refusal('model_not_configured');
  const model = (tier === 'premium' && setting('AI_MODEL_LARGE')) || small;
  const apiKey = setting('AI_API_KEY');
  const client = new OpenAI({
    baseURL,
    apiKey: apiKey ?? 'none',
    defaultHeaders: apiKey ? {} : { Authorization: null },
    maxRetries: 0,
    logLevel: 'off',
  });

  const reply = await client.chat.completions
    .create(
      {
        model,
        messages: [{ role: 'system', content: system }, ...messages],
        response_format: format,
        [setting('AI_TOKEN_FIELD') ?? 'max_tokens']: maxTokens,
      },
      { signal },
    )
    .catch((error: unknown) => {
      const status = error instanceof OpenAI.APIError ? error.status : undefined;
      throw new Refusal(
        status === 429 || status === 503 ? 'model_busy' : 'model_failed',
        `status ${status ?? 'none'}`,
      );
    });

  const choice = reply?.choices?.[0];
  const text = choice?.message?.content;
  if (typeof text !== 'string' || !text.trim()) throw new Refusal('model_reply_invalid', 'empty');
  if (choice?.finish_reason === 'length' || choice?.finish_reason === 'content_filter') {
    throw new Refusal('model_reply_invalid', 'cut short');
  }
  // Servers may report a file path as their model, so the configured name is used. A stand-in cannot hide.
  return { text: text.trim(), model: reply.model === STAND_IN_MODEL ? STAND_IN_MODEL : model };
}

export const askForText = (question: Question, call: Call) => complete(question, call);

export async function askForJson<T>(
  question: JsonQuestion<T>,
  call: Call,
): Promise<{ value: T; model: string }> {
  // Strict servers reject `$schema` and `default`.
  const { $schema: _, ...schema } = z.toJSONSchema(question.asked ?? question.schema, {
    override: ({ jsonSchema }) => delete jsonSchema.default,
  });
  // Some servers ignore the response format, so the prompt repeats it, and a fenced reply is accepted.
  const system = `${question.system}\n\nReply with one compact JSON object that fits this schema, and nothing else:\n${JSON.stringify(schema)}`;
  const { text, model } = await complete({ ...question, system }, call, {
    type: 'json_schema',
    json_schema: { name: question.name, strict: true, schema },
  });
  const json = /```(?:json)?([^]*)```/i.exec(text)?.[1] ?? text;
  return { value: parseOrRefuse(json, question.schema, 'model_reply_invalid'), model };
}
