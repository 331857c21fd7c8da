import { z } from 'zod';
import { AI_TEXT_LIMIT } from './ai';
import { endpoint } from './endpoint';

export const SUGGEST_LIMITS = { tags: 40, titles: 6, name: 400 };

const names = (most: number) =>
  z.array(z.string().min(1).max(SUGGEST_LIMITS.name)).max(most).default([]);

export const suggestForNote = endpoint({
  method: 'POST',
  path: '/ai/suggest',
  summary: 'Suggest tags and titles for a note',
  access: 'pro',
  body: z.object({
    text: z.string().min(1).max(AI_TEXT_LIMIT),
    tags: names(SUGGEST_LIMITS.tags).describe(
      "The writer's tags to choose from",
    ),
    titles: names(SUGGEST_LIMITS.titles).describe(
      'Titles of similar notes, as a sample of style',
    ),
  }),
  reply: z.object({ tags: z.array(z.string()), titles: z.array(z.string()) }),
});

export type SuggestRequest = z.output<typeof suggestForNote.body>;
export type SuggestReply = z.output<typeof suggestForNote.reply>;
