import moment from 'moment';
import { useTranslation } from 'react-i18next';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import FilterChips from '../../components/FilterChips';
import { useOverlay } from '../../context/OverlayContext';
import { shortDay } from '../../locales/dates';
import { type GraphOptions, useGraphOptions } from './useGraphOptions';
import type { Path } from './usePath';
import { useSavedViews } from './useSavedViews';

const COLORINGS = ['cluster', 'tag', 'folder'] as const;

export default function GraphChips({ path }: { path: Path }) {
  const { t } = useTranslation();
  const { menu } = useOverlay();
  const { options, change } = useGraphOptions();
  const { views, apply, isApplied } = useSavedViews();
  const { colorBy, hideOrphans, showUnresolved, format, from, to } = options;
  const coloring = t(`graph.color.${colorBy}`);
  const dayOf = (day: string) => ({ day: shortDay(moment(day).valueOf()) });
  const removable = (label: string, removal: Partial<GraphOptions>) => (
    <Chip selected trailing="x" label={label} onPress={() => change(removal)} />
  );

  return (
    <ChipRow>
      <Chip
        icon="palette"
        label={coloring}
        aria-label={t('graph.color.current', { name: coloring })}
        onPress={press =>
          menu({
            title: t('graph.color.title'),
            from: press,
            items: COLORINGS.map(by => ({
              label: t(`graph.color.${by}`),
              checked: by === colorBy,
              run: () => change({ colorBy: by, picked: [] }),
            })),
          })
        }
      />
      <Chip
        icon="route"
        label={t('graph.path.title')}
        selected={path.active}
        onPress={() => (path.active ? path.close() : path.begin())}
      />
      {format && removable(t(`common.format.${format}`), { format: null })}
      {from && removable(t('graph.filters.since', dayOf(from)), { from: null })}
      {to && removable(t('graph.filters.until', dayOf(to)), { to: null })}
      <FilterChips />
      <Chip
        label={t('graph.filters.hideOrphans')}
        selected={hideOrphans}
        onPress={() => change({ hideOrphans: !hideOrphans })}
      />
      <Chip
        icon="circle-dashed"
        label={t('graph.filters.unresolved')}
        selected={showUnresolved}
        onPress={() => change({ showUnresolved: !showUnresolved })}
      />
      {views.map(view => (
        <Chip
          key={view.name}
          icon="bookmark"
          label={view.name}
          selected={isApplied(view)}
          onPress={() => apply(view)}
        />
      ))}
    </ChipRow>
  );
}
