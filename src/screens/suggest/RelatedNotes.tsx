import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Pending from '../../components/Pending';
import Text from '../../components/Text';
import { useOpenNote } from '../../context/OpenNoteContext';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { showNote } from '../../navigation/go';
import { appendLink } from '../../notes/links/edit';
import { relatedNotes } from '../../store/suggest';
import LinkCard from '../editor/links/LinkCard';
import LinkGroup from '../editor/links/LinkGroup';
import { whenOthersChange } from '../editor/links/queries';
import { useNoteEdit } from '../editor/useNoteEdit';
import IndexProgress from './IndexProgress';

/** While the note is typed into, the list is made again each time it grows or shrinks by about this much. */
const GROWTH = 1.2;

interface Props {
  noteId: string;
  ground: 'card' | 'page';
}

/** Notes on the same subject that are not linked with this one yet. */
export default function RelatedNotes({ noteId, ground }: Props) {
  const { t } = useTranslation();
  const { note, readOnly } = useOpenNote();
  const edit = useNoteEdit(noteId);
  const size = Math.floor(
    Math.log(10 + (note?.wordCount ?? 0)) / Math.log(GROWTH),
  );
  const query = useStoreQuery(
    ['related', noteId, size],
    async ws => ({ noteId, notes: await relatedNotes(ws, noteId) }),
    { ...whenOthersChange(noteId), keepPrevious: true, gcTime: 0 },
  );
  const notes = query.data?.noteId === noteId ? query.data.notes : [];
  if (notes.length === 0 && !query.error) return <IndexProgress />;

  return (
    <LinkGroup title={t('suggest.related.title')}>
      {query.error && <Pending query={query} />}
      {notes.map(({ id, title, shared }) => (
        <LinkCard
          key={id}
          title={title}
          ground={ground}
          onPress={() => showNote(id)}
          action={
            !readOnly && (
              <Button
                compact
                kind="text"
                label={t('editor.links.link')}
                aria-label={t('suggest.related.linkTo', { title })}
                onPress={() =>
                  void edit(
                    own => appendLink(own, title),
                    t('suggest.related.linked', { title }),
                  )
                }
              />
            )
          }
        >
          {shared.length > 0 && (
            <Text variant="small" color="muted" numberOfLines={2}>
              {t('suggest.related.shared', { words: shared.join(', ') })}
            </Text>
          )}
        </LinkCard>
      ))}
    </LinkGroup>
  );
}
