import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { AI_TEXT_LIMIT } from '../../../contract/ai';
import { CHAT_LIMITS, continueChat } from '../../../contract/assist';
import { fitTurn, withTitlesLinked } from '../../assist/chat';
import { useWorkspace, type ChangeTest } from '../../context/WorkspaceContext';
import { useAiGate } from '../../hooks/useAiGate';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { addMessage, listThreads, readThread } from '../../store/chats';
import { readNotes } from '../../store/notes';

const staleAfter: ChangeTest = ({ subject }) => subject === 'chats';

/** One conversation, and what is being typed into it. It outlives the panel, so closing that loses nothing. */
export function useChat() {
  const ws = useWorkspace();
  const { admit, call } = useAiGate();
  const [threadId, setThreadId] = useState<string | null>(null);
  const [attached, setAttached] = useState<readonly string[]>([]);
  const [draft, setDraft] = useState('');
  const running = useRef<AbortController>(null);
  const threads =
    useStoreQuery(['chats'], listThreads, { staleAfter }).data ?? [];
  const messages =
    useStoreQuery(['chat', threadId], () => readThread(ws, threadId), {
      staleAfter,
      keepPrevious: true,
    }).data ?? [];

  /** With no question, it answers the last one again. */
  const turn = useMutation({
    async mutationFn(question: string | null) {
      const { signal } = (running.current = new AbortController());
      await ws.store.flush();
      const notes = (await readNotes(ws, attached)).filter(
        note => !note.deletedAt,
      );
      const contextNoteIds = notes.map(note => note.id);
      let thread = threadId;
      if (question) {
        thread = await addMessage(ws, thread, {
          role: 'user',
          text: question,
          contextNoteIds,
        });
        setThreadId(thread);
        setDraft(typed => typed.replace(question, '').trimStart());
      }
      const history = await readThread(ws, thread);
      if (history.at(-1)?.role === 'assistant') history.pop();
      const { cut, ...sent } = fitTurn(history, notes, {
        limit: AI_TEXT_LIMIT,
        mostMessages: CHAT_LIMITS.messages,
      });
      const { reply } = await call(continueChat, {
        body: { ...sent, contextNoteIds },
        signal,
      });
      const text = withTitlesLinked(
        reply,
        notes.map(note => note.title),
      );
      await addMessage(ws, thread, { role: 'assistant', text, contextNoteIds });
      return { cut };
    },
  });

  function stop() {
    running.current?.abort();
    turn.reset();
  }

  return {
    threads,
    threadId,
    messages,
    attached,
    setAttached,
    draft,
    setDraft,
    stop,
    busy: turn.isPending,
    error: turn.error,
    unanswered: turn.isIdle && messages.at(-1)?.role === 'user',
    cut: turn.data?.cut ?? false,
    ask: async (question: string | null) => {
      if (await admit()) turn.mutate(question);
    },
    /** Null starts a new chat, with the same notes attached. */
    openThread: async (id: string | null) => {
      stop();
      const last = (await readThread(ws, id)).at(-1);
      setThreadId(id);
      if (last) setAttached(last.contextNoteIds);
    },
  };
}

export type ChatState = ReturnType<typeof useChat>;
