import { useTranslation } from 'react-i18next';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import { useFilter } from '../../context/FilterContext';
import { useFolders, useTags } from '../../hooks/useLibrary';
import { useSize } from '../../theme/size';
import { toggled } from '../../utils/toggled';

const TAGS_SHOWN = 10;

/** The filter in force, and the most used tags. On a desktop the sidebar has those, so only the filter shows. */
export default function QuickFilters({ inset }: { inset: number }) {
  const { t } = useTranslation();
  const { filter, filtered, change, only } = useFilter();
  const offers = useSize() !== 'desktop';
  const folder = useFolders().data?.find(({ id }) => id === filter.folderId);
  const tags = useTags().data ?? [];
  if (!offers && !filtered) return null;

  const common = offers ? tags.slice(0, TAGS_SHOWN).map(tag => tag.name) : [];
  const rare = filter.tags.filter(name => !common.includes(name));
  return (
    <ChipRow inset={inset}>
      <Chip
        label={t('library.all')}
        selected={!filtered}
        onPress={() => only()}
      />
      {folder && (
        <Chip
          selected
          icon="folder"
          trailing="x"
          label={folder.name}
          onPress={() => change({ folderId: null })}
        />
      )}
      {(offers || filter.favorite) && (
        <Chip
          icon="star"
          label={t('library.favorites')}
          selected={filter.favorite}
          onPress={() => change({ favorite: !filter.favorite })}
        />
      )}
      {[...rare, ...common].map(name => (
        <Chip
          key={name}
          label={name}
          count={tags.find(tag => tag.name === name)?.noteCount}
          selected={filter.tags.includes(name)}
          onPress={() => change({ tags: toggled(filter.tags, name) })}
        />
      ))}
    </ChipRow>
  );
}
