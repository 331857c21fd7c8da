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

const CANNED =
  'This is a canned answer. Set AI_BASE_URL and AI_MODEL for a real one.';

/** A mechanical stand-in for each writing action, by the first word of its instruction. */
function cannedEdit(text: string, task: string) {
  if (task === 'Summarize') return CANNED;
  if (task === 'List') return `- [ ] ${CANNED}`;
  if (task === 'Expand') return `${text}\n\nA canned model has nothing to add.`;
  if (task === 'Shorten') return text.replace(/ (a|the|very|really)(?= )/g, '');
  if (task !== 'Correct')
    return text.replace(/\p{L}{5,}/gu, word => word.toUpperCase());
  return text
    .replace(/\bteh\b/g, 'the')
    .replace(/(?<=^|[.!?] )\p{Ll}|\bi\b/gmu, letter => letter.toUpperCase())
    .replace(/\p{L}(?=\s*$)/u, '$&.');
}

/** What the canned model says. It understands nothing, so its answers tell nothing about quality. */
export function cannedAnswer({
  messages,
  response_format,
}: ChatRequest): string {
  const { content } = messages[messages.length - 1];
  if (response_format?.json_schema.name === 'suggestions') {
    return JSON.stringify(cannedSuggestions(content));
  }
  const [, text, task] =
    /^<text>\n([^]*)\n<\/text>\n\n(\w+)/.exec(content) ?? [];
  return text ? cannedEdit(text, task) : CANNED;
}
