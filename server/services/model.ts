import { z } from 'zod';
import { Problem } from '../problem';
import type { ModelSettings } from '../settings/model';
import { postJson } from './postJson';

export interface ModelMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface Prompt {
  messages: ModelMessage[];
  /** The longest answer. A longer one is cut off, which is a failure. */
  maxTokens: number;
  temperature?: number;
  /** Holds the answer to a JSON schema. Not every server shows it to the model, so describe it in the prompt too. */
  json?: { name: string; schema: object };
  signal?: AbortSignal;
}

export interface Model {
  /** How many tokens a prompt and its answer may have together, by `estimateTokens`. */
  contextTokens: number;
  /** The model's whole, non-empty answer. Anything less throws `ModelFailure`. */
  complete(prompt: Prompt): Promise<string>;
}

export class ModelFailure extends Problem {
  /** Whether the model worked on the prompt, so that the call cost the operator something. */
  readonly worked: boolean;

  constructor(why: string, worked: boolean, cause?: unknown) {
    super('aiUnavailable', { why, cause });
    this.worked = worked;
  }
}

/** On the high side for most tokenizers: a token for three ASCII letters, or for one Chinese character. */
export const estimateTokens = (text: string) =>
  Math.ceil(Buffer.byteLength(text) / 3);

const completion = z.object({
  choices: z
    .array(
      z.object({
        finish_reason: z.string().nullish(),
        message: z.object({
          content: z.string().nullish(),
          refusal: z.string().nullish(),
        }),
      }),
    )
    .min(1),
});

/** Reasoning that never closes leaves no answer. A `<think>` further in is the note's own text. */
function withoutReasoning(content: string): string {
  if (!content.trimStart().startsWith('<think>')) return content;
  const end = content.indexOf('</think>');
  return end < 0 ? '' : content.slice(end + '</think>'.length).trimStart();
}

function parseAs<T>(schema: z.ZodType<T>, json: string, why: string): T {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    throw new ModelFailure(why, true);
  }
}

function answerIn(reply: string): string {
  const [{ finish_reason, message }] = parseAs(
    completion,
    reply,
    'AI_BASE_URL did not answer with a chat completion',
  ).choices;
  if (message.refusal) throw new ModelFailure('The model refused', true);
  if (finish_reason !== 'stop') {
    throw new ModelFailure("The model's answer was cut off", true);
  }
  const answer = withoutReasoning(message.content ?? '');
  if (!answer.trim()) throw new ModelFailure('The model said nothing', true);
  return answer;
}

function requestFor(settings: ModelSettings, prompt: Prompt) {
  const { AI_LENGTH_FIELD: lengthField } = settings;
  return {
    model: settings.AI_MODEL,
    messages: prompt.messages,
    [lengthField]: prompt.maxTokens + settings.AI_THINKING_TOKENS,
    // The models that insist on the newer field also reject a temperature.
    temperature: lengthField === 'max_tokens' ? prompt.temperature : undefined,
    response_format: prompt.json && {
      type: 'json_schema',
      json_schema: prompt.json,
    },
  };
}

async function post(settings: ModelSettings, prompt: Prompt) {
  const deadline = new AbortController();
  const timer = setTimeout(
    () => deadline.abort(),
    settings.AI_TIMEOUT_SECONDS * 1000,
  );
  try {
    const url = `${settings.AI_BASE_URL}/chat/completions`;
    return await postJson(url, requestFor(settings, prompt), {
      token: settings.AI_API_KEY,
      signal: prompt.signal
        ? AbortSignal.any([deadline.signal, prompt.signal])
        : deadline.signal,
    });
  } catch (cause) {
    if (prompt.signal?.aborted) throw new ModelFailure('The caller left', true);
    throw deadline.signal.aborted
      ? new ModelFailure('The model took over AI_TIMEOUT_SECONDS', true)
      : new ModelFailure('AI_BASE_URL cannot be reached', false, cause);
  } finally {
    clearTimeout(timer);
  }
}

/** A client of the OpenAI-compatible chat protocol. It never retries: the user decides whether to wait again. */
export function connectModel(settings: ModelSettings): Model {
  const contextTokens =
    settings.AI_CONTEXT_TOKENS - settings.AI_THINKING_TOKENS;
  return {
    contextTokens,
    async complete(prompt) {
      if (!settings.AI_BASE_URL) {
        throw new ModelFailure('AI_BASE_URL is not set', false);
      }
      // Some servers drop the start of a long prompt and answer as if it were whole.
      const needed = prompt.messages.reduce(
        (sum, { content }) => sum + estimateTokens(content),
        prompt.maxTokens,
      );
      if (needed > contextTokens) {
        throw new ModelFailure('A prompt exceeds AI_CONTEXT_TOKENS', false);
      }
      const { status, body } = await post(settings, prompt);
      if (status !== 200) {
        throw new ModelFailure(`AI_BASE_URL answered ${status}`, false);
      }
      return answerIn(body);
    },
  };
}

/** Asks for a JSON object and checks it, since some servers ignore the schema, and their models wrap it in a code fence. */
export async function completeJson<T>(
  model: Model,
  name: string,
  shape: z.ZodType<T>,
  prompt: Omit<Prompt, 'json'>,
): Promise<T> {
  const json = { name, schema: z.toJSONSchema(shape) };
  const answer = await model.complete({ ...prompt, json });
  return parseAs(
    shape,
    answer.slice(answer.indexOf('{'), answer.lastIndexOf('}') + 1),
    "The model's answer was not in the shape asked for",
  );
}
