import { Linking } from 'react-native';
import { useAdapters } from '../../../context/AdaptersContext';
import { useFilter } from '../../../context/FilterContext';
import type { PageRequests } from '../../../editing/session';
import { useAction } from '../../../hooks/useAction';
import { showNote, showView } from '../../../navigation/go';
import { meansNote } from '../../../notes/links/references';
import { fileNameOf } from '../../../notes/paths';
import type { LinkTarget } from '../../../notes/types';
import { openAttachment, resolveAttachments } from '../../../store/attachments';
import { resolveLinks } from '../../../store/links';
import { followLink } from '../../../store/notes';
import type { WorkspaceStore } from '../../../store/types';
import { Refusal } from '../../../utils/refusal';
import { handOverCopy } from '../../media/handOverCopy';

/** What a press on a link or a tag in a note does. */
export function useFollowing(): Pick<
  PageRequests,
  'follow' | 'followUrl' | 'followTag' | 'create'
> {
  const { files } = useAdapters();
  const { only } = useFilter();
  const act = useAction();

  async function handOverFile(
    ws: WorkspaceStore,
    noteId: string,
    link: LinkTarget,
  ) {
    const name = fileNameOf(link.target);
    const [attachment] = await resolveAttachments(ws, noteId, [link]);
    const source = attachment && (await openAttachment(ws, attachment));
    if (!attachment || !source) throw new Refusal('editor.noFile', { name });
    await handOverCopy(files, { ...source, path: name }, attachment.mime);
  }

  return {
    follow: ({ noteId, anchor, ...link }) =>
      void act(async ws => {
        const place = anchor ? { anchor } : undefined;
        if (!link.target) return showNote(noteId, place);
        if (!meansNote(link)) {
          const [note] = await resolveLinks(ws, noteId, [link]);
          if (!note) return handOverFile(ws, noteId, link);
        }
        const { id, created } = await followLink(ws, noteId, link);
        showNote(id, created ? undefined : place);
      }),
    followUrl: url => void act(() => Linking.openURL(url)),
    followTag: tag => {
      only({ tags: [tag] });
      showView('List');
    },
    create: ({ noteId, title }) =>
      void act(ws => followLink(ws, noteId, { kind: 'wiki', target: title })),
  };
}
