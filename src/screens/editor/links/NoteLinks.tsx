import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import Chip from '../../../components/Chip';
import Pending from '../../../components/Pending';
import Text from '../../../components/Text';
import { useAction } from '../../../hooks/useAction';
import { useStorePages, useStoreQuery } from '../../../hooks/useStoreQuery';
import {
  linkMentions,
  pageBacklinks,
  pageMentions,
} from '../../../store/backlinks';
import { outgoingLinks } from '../../../store/links';
import { useLook } from '../../../theme/look';
import { space } from '../../../theme/tokens';
import RelatedNotes from '../../suggest/RelatedNotes';
import LinkGroup from './LinkGroup';
import { useBacklinkCount, whenLinksChange, whenOthersChange } from './queries';
import ReferrerCard from './ReferrerCard';
import { useFollowing } from './useFollowing';

const PAGE = 12;

interface Props {
  noteId: string;
  /** The colour of the cards, which must differ from what they lie on. */
  ground: 'card' | 'page';
}

function Backlinks({ noteId, ground }: Props) {
  const { t } = useTranslation();
  const count = useBacklinkCount(noteId);
  const query = useStorePages(
    ['backlinks', noteId],
    (ws, after) => pageBacklinks(ws, noteId, { after, limit: PAGE }),
    whenOthersChange(noteId),
  );
  return (
    <LinkGroup
      title={t('editor.links.backlinks')}
      count={count}
      onMore={query.hasMore && query.loadMore}
    >
      {query.items?.map(referrer => (
        <ReferrerCard
          key={referrer.note.id}
          referrer={referrer}
          ground={ground}
        />
      )) ?? <Pending query={query} />}
      {query.items?.length === 0 && (
        <Text variant="small" color="muted" style={styles.hint}>
          {t('editor.links.none')}
        </Text>
      )}
    </LinkGroup>
  );
}

function Mentions({ noteId, ground }: Props) {
  const { t } = useTranslation();
  const act = useAction();
  const { items, hasMore, loadMore } = useStorePages(
    ['mentions', noteId],
    (ws, after) => pageMentions(ws, noteId, { after, limit: PAGE }),
    whenOthersChange(noteId),
  );
  if (!items?.length) return null;
  return (
    <LinkGroup
      title={t('editor.links.mentions')}
      count={hasMore ? undefined : items.length}
      onMore={hasMore && loadMore}
    >
      {items.map(referrer => {
        const { id, title } = referrer.note;
        const link = () =>
          void act(
            ws => linkMentions(ws, noteId, id, referrer.quotes[0].at.from),
            t('editor.links.linked', { title }),
          );
        return (
          <ReferrerCard
            key={id}
            referrer={referrer}
            ground={ground}
            action={
              <Button
                compact
                kind="text"
                label={t('editor.links.link')}
                aria-label={t('editor.links.linkIn', { title })}
                onPress={link}
              />
            }
          />
        );
      })}
    </LinkGroup>
  );
}

function Outgoing({ noteId, ground }: Props) {
  const { t } = useTranslation();
  const { colors } = useLook();
  const { follow } = useFollowing();
  const [shown, setShown] = useState(PAGE);
  const links = useStoreQuery(
    ['outgoing', noteId],
    ws => outgoingLinks(ws, noteId),
    whenLinksChange,
  ).data;
  if (!links?.length) return null;
  return (
    <LinkGroup
      title={t('editor.links.outgoing')}
      count={links.length}
      onMore={links.length > shown && (() => setShown(shown * 3))}
    >
      <View style={styles.chips}>
        {links.slice(0, shown).map(({ kind, target, title }) => (
          <Chip
            key={kind + target}
            icon={title ? 'arrow-up-right' : 'plus'}
            label={title ?? target}
            aria-label={title ?? t('editor.links.create', { title: target })}
            onPress={() => follow({ noteId, kind, target, anchor: null })}
            style={[styles.chip, { backgroundColor: colors[ground] }]}
          />
        ))}
      </View>
    </LinkGroup>
  );
}

/** The notes that link here, those that only name this one, and those that it links to. */
function NoteLinks(props: Props) {
  return (
    <>
      <Backlinks {...props} />
      <Mentions {...props} />
      <RelatedNotes {...props} />
      <Outgoing {...props} />
    </>
  );
}

export default memo(NoteLinks);

const styles = StyleSheet.create({
  hint: { paddingHorizontal: space.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: { maxWidth: '100%' },
});
