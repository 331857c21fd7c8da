import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton';
import TagPicker from '../../components/TagPicker';
import { useFilter } from '../../context/FilterContext';
import { useOverlay } from '../../context/OverlayContext';
import { useTags } from '../../hooks/useLibrary';
import SideHeading from './SideHeading';
import SideRow from './SideRow';

const TAGS_SHOWN = 8;

interface Props {
  onPick: (tag: string) => void;
  onManage: () => void;
}

/** The most used tags, and the way to all the others. */
export default function TagRows({ onPick, onManage }: Props) {
  const { t } = useTranslation();
  const { present } = useOverlay();
  const current = useFilter().filter.tags;
  const { data: tags } = useTags();
  return (
    <>
      <SideHeading
        title={t('library.tag.heading')}
        hint={tags?.length === 0 && t('library.tag.hint')}
      >
        {!!tags?.length && (
          <IconButton
            icon="sliders-horizontal"
            color="muted"
            label={t('tools.tags.manage')}
            onPress={onManage}
          />
        )}
      </SideHeading>
      {tags
        ?.filter(
          ({ name }, rank) => rank < TAGS_SHOWN || current.includes(name),
        )
        .map(({ name, noteCount }) => (
          <SideRow
            key={name}
            icon="hash"
            label={name}
            count={noteCount}
            active={current.includes(name)}
            onPress={() => onPick(name)}
          />
        ))}
      {tags && tags.length > TAGS_SHOWN && (
        <SideRow
          icon="ellipsis"
          label={t('library.tag.more')}
          onPress={() =>
            present(close => (
              <TagPicker
                title={t('library.tag.choose')}
                current={current}
                onPick={onPick}
                onClose={close}
              />
            ))
          }
        />
      )}
    </>
  );
}
