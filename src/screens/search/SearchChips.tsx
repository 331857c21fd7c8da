import moment from 'moment';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { GestureResponderEvent } from 'react-native';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import FilterChips from '../../components/FilterChips';
import { formatIcons } from '../../components/formatIcons';
import { useFilter } from '../../context/FilterContext';
import { useOverlay } from '../../context/OverlayContext';
import { shortDay } from '../../locales/dates';
import { NOTE_FORMATS } from '../../notes/formats';
import type { NoteFilter } from '../../store/types';
import { localDay } from '../../store/calendar';
import DateRangeSheet from './DateRangeSheet';

export type Narrowing = Pick<NoteFilter, 'format' | 'from' | 'to'>;

interface Props {
  narrowing: Narrowing;
  onNarrow: (narrowing: Narrowing) => void;
}

const daysAgo = (days: number) => localDay(moment().subtract(days, 'days'));

const spelled = (day: string) => shortDay(moment(day).valueOf());

const periods = () =>
  [
    { name: 'any', from: null, to: null },
    { name: 'today', from: daysAgo(0), to: daysAgo(0) },
    { name: 'week', from: daysAgo(6), to: daysAgo(0) },
    { name: 'month', from: daysAgo(29), to: daysAgo(0) },
    { name: 'year', from: daysAgo(364), to: daysAgo(0) },
  ] as const;

function SearchChips({ narrowing, onNarrow }: Props) {
  const { t } = useTranslation();
  const overlay = useOverlay();
  const { filter, change } = useFilter();
  const { format = null, from = null, to = null } = narrowing;
  const period = periods().find(one => one.from === from && one.to === to);

  const onChange = (changes: Narrowing) =>
    onNarrow({ ...narrowing, ...changes });

  function dates() {
    if (period) return t(`search.dates.${period.name}`);
    if (from && to)
      return from === to ? spelled(from) : `${spelled(from)} – ${spelled(to)}`;
    return t(from ? 'search.dates.since' : 'search.dates.until', {
      day: spelled(from ?? to!),
    });
  }

  const chooseFormat = (press: GestureResponderEvent) =>
    overlay.menu({
      title: t('search.format.title'),
      from: press,
      items: [null, ...NOTE_FORMATS].map(one => ({
        label: t(one ? `common.format.${one}` : 'search.format.any'),
        icon: one ? formatIcons[one] : 'files',
        checked: one === format,
        run: () => onChange({ format: one }),
      })),
    });

  const chooseDates = (press: GestureResponderEvent) =>
    overlay.menu({
      title: t('search.dates.title'),
      from: press,
      items: [
        ...periods().map(({ name, ...range }) => ({
          label: t(`search.dates.${name}`),
          checked: name === period?.name,
          run: () => onChange(range),
        })),
        {
          label: t('search.dates.custom'),
          divided: true,
          checked: !period,
          run: () =>
            overlay.present(close => (
              <DateRangeSheet
                initial={{ from, to }}
                onPick={onChange}
                onClose={close}
              />
            )),
        },
      ],
    });

  return (
    <ChipRow>
      <FilterChips />
      {!filter.favorite && (
        <Chip
          icon="star"
          label={t('library.favorites')}
          onPress={() => change({ favorite: true })}
        />
      )}
      <Chip
        icon={format ? formatIcons[format] : 'files'}
        label={t(format ? `common.format.${format}` : 'search.format.any')}
        selected={format !== null}
        onPress={chooseFormat}
      />
      <Chip
        icon="calendar"
        label={dates()}
        selected={period?.name !== 'any'}
        onPress={chooseDates}
      />
    </ChipRow>
  );
}

export default memo(SearchChips);
