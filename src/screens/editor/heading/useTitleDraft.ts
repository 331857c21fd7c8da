import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditorSession } from '../../../context/OpenNoteContext';
import { useOverlay } from '../../../context/OverlayContext';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { IDLE_MS } from '../../../editing/heldNote';
import { useRename } from '../../../hooks/useRename';
import { cleanTitle } from '../../../notes/names';
import { renameNote } from '../../../store/edits';
import { countNotesToRewrite } from '../../../store/links';
import type { Note } from '../../../store/types';

interface Draft {
  text: string;
  original: string;
  /** Judged before the first key, since a half-typed title may attract links that were never meant for this note. */
  linked: Promise<boolean>;
  autosaved: boolean;
}

/** A title being typed. With no links to ask about it is saved like the body; otherwise when it is finished. */
export function useTitleDraft(note: Note) {
  const { t } = useTranslation();
  const [ws] = useState(useWorkspace());
  const session = useEditorSession();
  const overlay = useOverlay();
  const askAboutLinks = useRename();
  const draft = useRef<Draft | null>(null);
  const [typed, setTyped] = useState<string | null>(null);
  const [error, setError] = useState<unknown>(null);
  const { id } = note;

  function type(text: string) {
    draft.current ??= {
      text,
      original: note.title,
      linked: countNotesToRewrite(ws, id).then(Boolean, () => true),
      autosaved: false,
    };
    draft.current.text = text;
    session.setUnsavedTitle(() => void autosave().catch(setError));
    setTyped(text);
    setError(null);
  }

  async function autosave() {
    const edit = draft.current;
    if (!edit?.text.trim() || (await edit.linked)) return;
    if (edit !== draft.current) return;
    const { text } = edit;
    edit.autosaved = true;
    await renameNote(ws, id, text, { rewriteLinks: false });
    if (edit.text === text) session.setUnsavedTitle(null);
  }

  const onIdle = useEffectEvent(() => void autosave().catch(setError));
  useEffect(() => {
    if (typed === null) return;
    const timer = setTimeout(() => onIdle(), IDLE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  async function rename({ text, original, linked, autosaved }: Draft) {
    if (autosaved && !text.trim()) {
      await renameNote(ws, id, original, { rewriteLinks: false });
    }
    const title = cleanTitle(text);
    if (title === original && !autosaved) return;
    const rewriteLinks =
      (await linked) && (await askAboutLinks({ id, title: original }, title));
    if (rewriteLinks === null) return;
    const done = await renameNote(ws, id, title, { rewriteLinks });
    const undo = { label: t('common.undo'), run: done.undo };
    if (done.note.title !== title) {
      overlay.toast(t('editor.rename.numbered', { title: done.note.title }));
    } else if (rewriteLinks) {
      overlay.toast(t('editor.rename.done'), undo);
    }
  }

  async function finish() {
    const edit = draft.current;
    if (!edit) return;
    draft.current = null;
    try {
      await rename(edit);
    } finally {
      // The field shows the stored title again only once the session has read it.
      await session.flush();
      if (!draft.current) {
        session.setUnsavedTitle(null);
        setTyped(null);
      }
    }
  }

  const leave = useEffectEvent(() => overlay.attempt(finish));
  useEffect(() => () => leave(), []);

  return {
    text: typed ?? note.title,
    error,
    type,
    finish: () => finish().catch(setError),
  };
}
