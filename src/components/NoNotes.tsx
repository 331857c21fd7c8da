import { useTranslation } from 'react-i18next';
import { useFilter } from '../context/FilterContext';
import { useNewNote } from '../hooks/useNewNote';
import { goTo } from '../navigation/go';
import { space, UNDER_COMPOSE } from '../theme/tokens';
import Button from './Button';
import EmptyState from './EmptyState';

/** What a view shows when the workspace, or the shared filter, has no notes. */
export default function NoNotes() {
  const { t } = useTranslation();
  const { filtered, only } = useFilter();
  const newNote = useNewNote();
  const words = filtered ? 'noMatch' : 'empty';
  return (
    <EmptyState
      icon={filtered ? 'list-filter' : 'notebook-pen'}
      title={t(`library.${words}.title`)}
      message={t(`library.${words}.message`)}
    >
      <Button
        icon="pen-line"
        label={t('library.empty.write')}
        onPress={() => newNote()}
      />
      <Button
        kind="text"
        label={t(filtered ? 'library.noMatch.clear' : 'library.import')}
        onPress={() => (filtered ? only() : goTo('Import'))}
        style={{ marginBottom: UNDER_COMPOSE - space.lg }}
      />
    </EmptyState>
  );
}
