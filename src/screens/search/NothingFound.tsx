import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import { useSettings } from '../../context/SettingsContext';
import { useAction } from '../../hooks/useAction';
import { showNote } from '../../navigation/go';
import { addNote } from '../../store/notes';

interface Props {
  query: string;
  /** Set while chips narrow the search. */
  onClear?: () => void;
}

const readsAsTitle = (query: string) =>
  query.length <= 60 && !/["“”]|(?:^|\s)(?:-|tag:|folder:)/i.test(query);

export default function NothingFound({ query, onClear }: Props) {
  const { t } = useTranslation();
  const act = useAction();
  const format = useSettings().settings.defaultFormat;
  const create = () =>
    void act(async ws =>
      showNote((await addNote(ws, { format, title: query })).id),
    );
  return (
    <EmptyState
      icon="search-x"
      title={t('search.nothing.title')}
      message={t(
        onClear ? 'search.nothing.filtered' : 'search.nothing.message',
      )}
    >
      {onClear ? (
        <Button
          kind="tonal"
          label={t('search.nothing.clear')}
          onPress={onClear}
        />
      ) : (
        readsAsTitle(query) && (
          <Button
            kind="tonal"
            icon="plus"
            label={t('search.nothing.create', { title: query })}
            onPress={create}
          />
        )
      )}
    </EmptyState>
  );
}
