import { useTranslation } from 'react-i18next';
import TagPicker from '../../components/TagPicker';
import { useFilter } from '../../context/FilterContext';
import { useOverlay, type MenuItem } from '../../context/OverlayContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { showView } from '../../navigation/go';
import { isWithinTag } from '../../notes/syntax';
import { cleanTag } from '../../notes/tags';
import type { Edited } from '../../store/edits';
import {
  removeTagEverywhere,
  renameTagEverywhere,
  type TagCount,
} from '../../store/tags';
import { Refusal } from '../../utils/refusal';

/** What can be done to a tag across the workspace. */
export function useTagActions(tags: readonly TagCount[]) {
  const { t } = useTranslation();
  const ws = useWorkspace();
  const { attempt, present, prompt, toast } = useOverlay();
  const { filter, change, only } = useFilter();

  return function actionsFor(name: string) {
    async function run(
      edit: Promise<Edited>,
      said: 'renamed' | 'merged' | 'removed',
      next?: string,
    ) {
      const { notes, undo } = await edit;
      // A filter on a tag that is gone would hide every note.
      change({ tags: filter.tags.filter(tag => !isWithinTag(tag, name)) });
      toast(
        t(`tools.tags.${said}`, { name: next ?? name, count: notes.length }),
        { label: t('common.undo'), run: undo },
      );
    }

    async function renameTo(typed: string) {
      const next = cleanTag(typed);
      if (next === name) return;
      const merges = tags.some(tag => tag.name === next);
      if (merges && isWithinTag(next, name))
        throw new Refusal('tools.refused.intoChild');
      await run(
        renameTagEverywhere(ws, name, next),
        merges ? 'merged' : 'renamed',
        next,
      );
    }

    return {
      show: {
        icon: 'list',
        label: t('tools.tags.show'),
        run: () => {
          only({ tags: [name] });
          showView('List');
        },
      },
      rename: {
        icon: 'pencil',
        label: t('common.rename'),
        run: () =>
          prompt({
            title: t('tools.tags.renameTitle', { name }),
            message: t('tools.tags.renameMessage'),
            label: t('tools.tags.name'),
            confirm: t('common.rename'),
            initial: name,
            submit: renameTo,
          }),
      },
      merge: {
        icon: 'merge',
        label: t('tools.tags.merge'),
        disabled: tags.length < 2,
        run: () =>
          present(close => (
            <TagPicker
              title={t('tools.tags.mergeTitle', { name })}
              current={[name]}
              onPick={into => attempt(() => renameTo(into))}
              onClose={close}
            />
          )),
      },
      remove: {
        icon: 'trash-2',
        label: t('tools.tags.remove'),
        danger: true,
        divided: true,
        run: () => run(removeTagEverywhere(ws, name), 'removed'),
      },
    } satisfies Record<string, MenuItem>;
  };
}
