import type { ModelMessage } from '../server/services/model';

/** A chat request as the model's server gets it. */
export interface ChatRequest {
  model: string;
  messages: ModelMessage[];
  response_format?: { json_schema: { name: string; schema: object } };
}

/** The offered tags that the note names, one of its long words, and its opening words as a title. */
function cannedSuggestions(message: string) {
  const [context] = message.split('\n', 1);
  const note = message.slice(context.length);
  const offered = (JSON.parse(context) as { writers_tags: string[] })
    .writers_tags;
  const words = note.slice(0, 500).match(/[\p{L}\p{N}]+/gu) ?? [];
  return {
    tags: [
      ...offered.filter(tag => note.toLowerCase().includes(tag)).slice(0, 2),
      words.find(word => word.length > 7) ?? 'ideas',
    ],
    titles: [`Canned: ${words.slice(0, 5).join(' ')}`],
  };
}

/** What the canned model says. It understands nothing, so its answers tell nothing about quality. */
export function cannedAnswer({
  messages,
  response_format,
}: ChatRequest): string {
  return response_format?.json_schema.name === 'suggestions'
    ? JSON.stringify(cannedSuggestions(messages[messages.length - 1].content))
    : 'This is a canned answer. Set AI_BASE_URL and AI_MODEL for a real one.';
}
