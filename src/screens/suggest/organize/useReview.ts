import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlay } from '../../../context/OverlayContext';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { useAction } from '../../../hooks/useAction';
import { useRename } from '../../../hooks/useRename';
import { countNotesToRewrite } from '../../../store/links';
import {
  acceptProposals,
  allProposals,
  dismissProposal,
  keepProposals,
  type Proposal,
} from '../../../store/suggestQueue';

/** What the user can do with proposals. */
export function useReview() {
  const { t } = useTranslation();
  const ws = useWorkspace();
  const { attempt, choose } = useOverlay();
  const act = useAction();
  const askAboutLinks = useRename();

  return useMemo(() => {
    async function askOnce(proposals: readonly Proposal[]) {
      const linked = [];
      for (const { id, title, choice } of proposals) {
        if (choice.title && (await countNotesToRewrite(ws, id)))
          linked.push({ id, title, to: choice.title });
      }
      if (linked.length < 2)
        return linked.length > 0 && askAboutLinks(linked[0], linked[0].to);
      return choose({
        title: t('editor.rename.title'),
        message: t('suggest.organize.relink', { count: linked.length }),
        answers: [
          { label: t('editor.rename.keep'), value: false },
          { label: t('editor.rename.rewrite'), value: true },
        ],
      });
    }

    async function accept(proposals: readonly Proposal[]) {
      const rewriteLinks = await askOnce(proposals);
      if (rewriteLinks === null) return;
      await act(
        () => acceptProposals(ws, proposals, rewriteLinks),
        ({ count }) => t('suggest.organize.accepted', { count }),
      );
    }

    return {
      change: (proposal: Proposal) =>
        attempt(() => keepProposals(ws, [proposal])),
      dismiss: (proposal: Proposal) =>
        void act(
          () => dismissProposal(ws, proposal),
          t('suggest.organize.dismissed'),
        ),
      accept: (proposal: Proposal) => accept([proposal]),
      acceptAll: async () => accept(await allProposals(ws)),
    };
  }, [act, askAboutLinks, attempt, choose, t, ws]);
}

export type Review = ReturnType<typeof useReview>;
