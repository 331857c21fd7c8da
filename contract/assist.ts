import { z } from 'zod';
import { AI_TEXT_LIMIT } from './ai';
import { endpoint } from './endpoint';

export const AI_ACTIONS = [
  'grammar',
  'rewrite',
  'summarize',
  'expand',
  'shorten',
  'translate',
  'actionItems',
] as const;
export const AI_TONES = [
  'clear',
  'formal',
  'friendly',
  'confident',
  'simple',
] as const;

export const CHAT_LIMITS = { notes: 10, messages: 60 };

export const runAction = endpoint({
  method: 'POST',
  path: '/ai/run',
  summary: 'Edit, translate or sum up a text',
  access: 'pro',
  body: z
    .object({
      action: z.enum(AI_ACTIONS),
      text: z
        .string()
        .min(1)
        .max(AI_TEXT_LIMIT)
        .describe('Markers such as {{1}} stand for parts that must not change'),
      targetLang: z.string().min(1).max(40).optional(),
      tone: z.enum(AI_TONES).optional(),
    })
    .refine(body => body.action !== 'translate' || body.targetLang),
  reply: z.object({ result: z.string() }),
});

const lengthOf = (parts: { title?: string; text: string }[]) =>
  parts.reduce(
    (sum, { title = '', text }) => sum + title.length + text.length,
    0,
  );

export const continueChat = endpoint({
  method: 'POST',
  path: '/ai/chat',
  summary: 'Answer the last message of a chat about some notes',
  access: 'pro',
  body: z
    .object({
      messages: z
        .array(
          z.object({
            role: z.enum(['user', 'assistant']),
            text: z.string().min(1),
          }),
        )
        .min(1)
        .max(CHAT_LIMITS.messages),
      contextNoteIds: z.array(z.guid()).max(CHAT_LIMITS.notes),
      notes: z
        .array(z.object({ title: z.string(), text: z.string() }))
        .max(CHAT_LIMITS.notes)
        .default([])
        .describe(
          'Those notes, in the same order: the server has no copy of an on-device note',
        ),
    })
    .refine(
      body => lengthOf([...body.messages, ...body.notes]) <= AI_TEXT_LIMIT,
    ),
  reply: z.object({ reply: z.string() }),
});

export type ActionRequest = z.output<typeof runAction.body>;
export type AiAction = ActionRequest['action'];
export type ChatTurn = z.output<typeof continueChat.body>;

/** These add to a note. The others replace the text that they were given. */
export const isAddition = (action: AiAction) =>
  action === 'summarize' || action === 'actionItems';
