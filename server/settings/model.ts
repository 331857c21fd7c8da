import { z } from 'zod';
import { AI_LONGEST_WAIT_SECONDS } from '../../contract/ai';
import { allOrNone, webAddress, wholeNumber } from './read';

export const modelSettings = z
  .object({
    AI_BASE_URL: webAddress.optional(),
    AI_MODEL: z.string().optional(),
    AI_API_KEY: z.string().optional(),
    AI_TIMEOUT_SECONDS: z.coerce
      .number()
      .positive()
      .max(AI_LONGEST_WAIT_SECONDS)
      .default(120),
    AI_DAILY_QUOTA: wholeNumber.default(1000),
    AI_CONTEXT_TOKENS: wholeNumber.min(1024).default(32_768),
    AI_THINKING_TOKENS: wholeNumber.default(0),
    AI_LENGTH_FIELD: z
      .enum(['max_tokens', 'max_completion_tokens'])
      .default('max_tokens'),
  })
  .superRefine(allOrNone('AI_BASE_URL', 'AI_MODEL'));

export type ModelSettings = z.infer<typeof modelSettings>;
