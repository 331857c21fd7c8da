import { useTranslation } from 'react-i18next';
import Pending from '../../components/Pending';
import Text from '../../components/Text';
import { useOpenNote } from '../../context/OpenNoteContext';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { showNote } from '../../navigation/go';
import { appendLink, linkText } from '../../notes/links/edit';
import { relatedNotes } from '../../store/suggest';
import { pause } from '../../utils/pause';
import LinkCard from '../editor/links/LinkCard';
import LinkGroup from '../editor/links/LinkGroup';
import { whenOthersChange } from '../editor/links/queries';
import { useNoteEdit } from '../editor/useNoteEdit';
import IndexProgress from './IndexProgress';
import OnceButton from './OnceButton';

/** While the note is typed into, the list is made again each time it grows or shrinks by about this much. */
const GROWTH = 1.2;
/** Lets the note itself open first. */
const SETTLE_MS = 250;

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
    async (ws, signal) => {
      await pause(SETTLE_MS);
      return {
        noteId,
        notes: signal.aborted ? [] : await relatedNotes(ws, noteId),
      };
    },
    { ...whenOthersChange(noteId), keepPrevious: true, gcTime: 0 },
  );
  const found =
    note?.wordCount && query.data?.noteId === noteId ? query.data.notes : [];
  // One that was just linked goes at once, before the list is made again.
  const notes = found.filter(
    ({ title }) => !note?.text.includes(linkText(title)),
  );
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
              <OnceButton
                compact
                kind="text"
                label={t('editor.links.link')}
                aria-label={t('suggest.related.linkTo', { title })}
                run={() =>
                  edit(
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
