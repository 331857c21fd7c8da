import { useTranslation } from 'react-i18next';
import { useFilter } from '../context/FilterContext';
import { useOverlay } from '../context/OverlayContext';
import { useFolders } from '../hooks/useLibrary';
import { toggled } from '../utils/toggled';
import Chip from './Chip';
import FolderPicker from './FolderPicker';
import TagPicker from './TagPicker';

/** The shared filter as chips, for a view's `ChipRow`. */
export default function FilterChips() {
  const { t } = useTranslation();
  const { present } = useOverlay();
  const { filter, change } = useFilter();
  const folder = useFolders().data?.find(({ id }) => id === filter.folderId);
  return (
    <>
      <Chip
        icon="folder"
        label={folder?.name ?? t('library.folder.all')}
        selected={Boolean(folder)}
        onPress={() =>
          present(close => (
            <FolderPicker
              title={t('library.folder.choose')}
              rootLabel={t('library.folder.all')}
              current={filter.folderId}
              onPick={folderId => change({ folderId })}
              onClose={close}
            />
          ))
        }
      />
      <Chip
        icon="tag"
        label={filter.tags.join(', ') || t('library.tag.all')}
        selected={filter.tags.length > 0}
        onPress={() =>
          present(close => (
            <TagPicker
              title={t('library.tag.choose')}
              current={filter.tags}
              onPick={tag => change({ tags: toggled(filter.tags, tag) })}
              onClear={() => change({ tags: [] })}
              onClose={close}
            />
          ))
        }
      />
      {filter.favorite && (
        <Chip
          selected
          icon="star"
          trailing="x"
          label={t('library.favorites')}
          onPress={() => change({ favorite: false })}
        />
      )}
    </>
  );
}
