import { z } from 'zod';
import { endpoint } from './endpoint';

export const SUBJECT_LIMIT = 120;
export const MESSAGE_LIMIT = 10_000;

export const supportMessage = z.object({
  subject: z.string().trim().min(1).max(SUBJECT_LIMIT),
  message: z.string().trim().min(1).max(MESSAGE_LIMIT),
});
export type SupportMessage = z.infer<typeof supportMessage>;

export const writeToSupport = endpoint({
  method: 'POST',
  path: '/support/messages',
  summary: "Mail a message to the operator's support address",
  access: 'account',
  body: supportMessage,
  reply: z.object({ priority: z.boolean() }),
});
