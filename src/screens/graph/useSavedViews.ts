import { useTranslation } from 'react-i18next';
import { type SharedFilter, useFilter } from '../../context/FilterContext';
import { useOverlay } from '../../context/OverlayContext';
import { usePreference } from '../../hooks/usePreference';
import { nameKey } from '../../notes/names';
import { type GraphOptions, useGraphOptions } from './useGraphOptions';

interface SavedView {
  name: string;
  filter: SharedFilter;
  options: GraphOptions;
}

const NONE: readonly SavedView[] = [];
const LONGEST_NAME = 40;

export function useSavedViews() {
  const { t } = useTranslation();
  const { prompt, toast } = useOverlay();
  const { filter, only } = useFilter();
  const { options, change } = useGraphOptions();
  const [views, setViews] = usePreference('graph.views', NONE);

  const without = (name: string) =>
    views.filter(view => nameKey(view.name) !== nameKey(name));
  const keep = (kept: SavedView[], said: string) => {
    setViews(kept);
    toast(said, { label: t('common.undo'), run: () => setViews(views) });
  };

  return {
    views,
    apply: (view: SavedView) => {
      only(view.filter);
      change(view.options);
    },
    isApplied: (view: SavedView) =>
      JSON.stringify([view.filter, view.options]) ===
      JSON.stringify([filter, options]),
    save: async () => {
      const name = await prompt({
        title: t('graph.views.save'),
        label: t('graph.views.name'),
        confirm: t('common.save'),
        maxLength: LONGEST_NAME,
      });
      if (name)
        keep(
          [...without(name), { name, filter, options }],
          t('graph.views.saved', { name }),
        );
    },
    remove: ({ name }: SavedView) =>
      keep(without(name), t('graph.views.removed', { name })),
  };
}
