import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { EditorSession, type PageRequests } from '../editing/session';
import { useObserved } from '../hooks/useObserved';
import { useAdapters } from './AdaptersContext';
import { keepLastWords } from './lastWords';
import { requiredContext } from './required';

const [SessionContext, useEditorSession] =
  requiredContext<EditorSession>('OpenNote');

export { useEditorSession };

/** The note in the editor as it was last saved, or null, and the session that edits it. */
export function useOpenNote() {
  const session = useEditorSession();
  const opening = useObserved(session.opening);
  return opening.status === 'open'
    ? { session, note: opening.note, readOnly: opening.readOnly }
    : { session, note: null, readOnly: true };
}

/** Handles these requests of the editor page while the caller is mounted. */
export function usePageRequests(requests: Partial<PageRequests>) {
  const session = useEditorSession();
  useEffect(() => session.serve(requests));
}

export function OpenNoteProvider({ children }: { children: ReactNode }) {
  const [session] = useState(() => new EditorSession());
  useEffect(() => {
    const watch = AppState.addEventListener('change', state => {
      if (state !== 'active') void session.suspend();
    });
    return () => watch.remove();
  }, [session]);

  const { warnBeforeClosing } = useAdapters();
  useEffect(
    () =>
      warnBeforeClosing?.(() => {
        void session.suspend();
        const texts = session.unsavedTexts();
        if (session.saveState.get() === 'saved' && !texts.length) return false;
        keepLastWords(texts);
        // If the user stays, what was kept must never be older than what has been saved since.
        const unwatch = session.saveState.subscribe(() => {
          const left = session.unsavedTexts();
          keepLastWords(left);
          if (!left.length) unwatch();
        });
        return true;
      }),
    [session, warnBeforeClosing],
  );

  return <SessionContext value={session}>{children}</SessionContext>;
}
