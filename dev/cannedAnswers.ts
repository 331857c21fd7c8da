import type { ModelMessage } from '../server/services/model';

/** A chat request as the model's server gets it. */
export interface ChatRequest {
  model: string;
  messages: ModelMessage[];
  response_format?: { json_schema: { name: string; schema: object } };
}

/** What the canned model says. It understands nothing, so its answers tell nothing about quality. */
export function cannedAnswer({ response_format }: ChatRequest): string {
  return response_format
    ? JSON.stringify({ tags: ['ideas'], titles: ['A canned title'] })
    : 'This is a canned answer. Set AI_BASE_URL and AI_MODEL for a real one.';
}
