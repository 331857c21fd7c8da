import { newIds } from './sql';
import type { WorkspaceStore } from './types';

export interface ChatThread {
  id: string;
  title: string;
  updatedAt: number;
}

export interface ChatMessage {
  id: string;
  role: 'user' | 'assistant';
  text: string;
  contextNoteIds: string[];
}

const TITLE_LENGTH = 80;

const changeIn = (ws: WorkspaceStore) =>
  ({ workspaceId: ws.id, subject: 'chats', noteIds: [] }) as const;

export const listThreads = (ws: WorkspaceStore) =>
  ws.store.all<ChatThread>(
    'SELECT id, title, updated_at AS updatedAt FROM chat_threads WHERE workspace = ? ORDER BY updated_at DESC',
    [ws.key],
  );

export async function readThread(
  ws: WorkspaceStore,
  threadId: string | null,
): Promise<ChatMessage[]> {
  const rows = await ws.store.all<
    Omit<ChatMessage, 'contextNoteIds'> & { ids: string }
  >(
    'SELECT id, role, text, context_note_ids AS ids FROM chat_messages WHERE thread_id = ? ORDER BY key',
    [threadId],
  );
  return rows.map(({ ids, ...row }) => ({
    ...row,
    contextNoteIds: JSON.parse(ids) as string[],
  }));
}

/** Starts a thread if none is given, and gives the thread's id. A second answer to one question replaces the first. */
export function addMessage(
  ws: WorkspaceStore,
  threadId: string | null,
  { role, text, contextNoteIds }: Omit<ChatMessage, 'id'>,
): Promise<string> {
  return ws.store.transaction(async tx => {
    const [id, spare] = await newIds(tx, 2);
    const thread = threadId ?? spare;
    const now = Date.now();
    tx.run(
      'INSERT INTO chat_threads VALUES (?, ?, substr(?, 1, ?), ?) ON CONFLICT DO UPDATE SET updated_at = excluded.updated_at',
      [thread, ws.key, text.replace(/\s+/g, ' '), TITLE_LENGTH, now],
    );
    if (role === 'assistant') {
      tx.run(
        'DELETE FROM chat_messages WHERE role = ? AND key = (SELECT max(key) FROM chat_messages WHERE thread_id = ?)',
        [role, thread],
      );
    }
    tx.run('INSERT INTO chat_messages VALUES (NULL, ?, ?, ?, ?, ?, ?)', [
      id,
      thread,
      role,
      text,
      JSON.stringify(contextNoteIds),
      now,
    ]);
    tx.announce(changeIn(ws));
    return thread;
  });
}

export const removeThread = (ws: WorkspaceStore, id: string) =>
  ws.store.transaction(tx => {
    tx.run('DELETE FROM chat_threads WHERE workspace = ? AND id = ?', [
      ws.key,
      id,
    ]);
    tx.announce(changeIn(ws));
  });
