import { attachmentUrl, resolveAttachments } from '../store/attachments';
import { completeLink } from '../store/completion';
import { resolveLinks } from '../store/links';
import { readNote } from '../store/notes';
import type { WorkspaceStore } from '../store/types';
import type { Handlers } from './channel';
import { contentOf } from './content';
import type { HostCalls } from './protocol';
import { fetchImage } from './remoteImage';

type Questions = 'complete' | 'resolve' | 'embedded' | 'locate' | 'fetchImage';

/** The answers to the page's questions, from the open note's workspace. */
export const answersFrom = (
  workspace: () => WorkspaceStore,
): Pick<Handlers<HostCalls>, Questions> => ({
  complete: ({ noteId, query }) => completeLink(workspace(), noteId, query),

  async resolve({ noteId, links }) {
    const notes = await resolveLinks(workspace(), noteId, links);
    return notes.map(note => note?.id ?? null);
  },

  async embedded({ noteId }) {
    const note = await readNote(workspace(), noteId);
    return note && { ...contentOf(note), title: note.title };
  },

  async locate({ noteId, links }) {
    const ws = workspace();
    const files = await resolveAttachments(ws, noteId, links);
    return Promise.all(
      files.map(async file => file && (await attachmentUrl(ws, file))),
    );
  },

  fetchImage,
});
