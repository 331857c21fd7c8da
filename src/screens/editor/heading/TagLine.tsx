import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Icon from '../../../components/Icon';
import TagChip from '../../../components/TagChip';
import TagPicker from '../../../components/TagPicker';
import Tap from '../../../components/Tap';
import Text from '../../../components/Text';
import { useOverlay } from '../../../context/OverlayContext';
import { addTag, removeTag } from '../../../notes/tags';
import type { Note } from '../../../store/types';
import { radius } from '../../../theme/tokens';
import { useFollowing } from '../links/useFollowing';
import { parsedOf } from '../parsed';
import PropertiesSheet from '../properties/PropertiesSheet';
import { shownValue } from '../properties/values';
import { useNoteEdit } from '../useNoteEdit';
import { useNoteSheet } from '../useNoteSheet';

const MOST_TAGS = 6;

/** Keys whose values the pane already shows in another way. */
const SHOWN_ELSEWHERE = /^(?:tags?|title|favorite)$/i;

interface Props {
  note: Note;
  readOnly: boolean;
}

/** A note's tags, and its properties in brief. */
export default function TagLine({ note, readOnly }: Props) {
  const { t } = useTranslation();
  const { menu, present } = useOverlay();
  const { followTag } = useFollowing();
  const edit = useNoteEdit(note.id);
  const showSheet = useNoteSheet();
  const { tags } = note;
  const summary = Object.entries(parsedOf(note).properties)
    .filter(([key, value]) => value !== null && !SHOWN_ELSEWHERE.test(key))
    .slice(0, 3)
    .map(([key, value]) => `${key}: ${shownValue(value).slice(0, 80)}`)
    .join(' · ')
    .replace(/\[\[|\]\]/g, '');

  const tagMenu = (tag: string, from?: GestureResponderEvent) =>
    menu({
      title: `#${tag}`,
      from,
      items: [
        {
          icon: 'hash',
          label: t('editor.tags.show'),
          run: () => followTag(tag),
        },
        {
          icon: 'x',
          label: t('editor.tags.remove'),
          disabled: readOnly,
          run: () =>
            edit(now => removeTag(now, tag), t('editor.tags.removed', { tag })),
        },
      ],
    });

  const allTags = (from: GestureResponderEvent) =>
    menu({
      title: t('editor.tags.all'),
      from,
      items: tags.map(tag => ({
        icon: 'hash',
        label: tag,
        run: () => tagMenu(tag),
      })),
    });

  const pickTag = () =>
    present(close => (
      <TagPicker
        canCreate
        title={t('editor.tags.add')}
        current={tags}
        onClose={close}
        onPick={tag => void edit(now => addTag(now, tag))}
      />
    ));

  return (
    <View style={styles.line}>
      {note.favorite && <Icon filled name="star" size={18} color="star" />}
      {tags.slice(0, MOST_TAGS).map(tag => (
        <TagChip
          key={tag}
          name={tag}
          aria-label={t('editor.tags.named', { tag })}
          onPress={from => tagMenu(tag, from)}
        />
      ))}
      {tags.length > MOST_TAGS && (
        <TagChip
          name={t('editor.tags.more', { count: tags.length - MOST_TAGS })}
          aria-label={t('editor.tags.moreNamed', {
            count: tags.length - MOST_TAGS,
          })}
          onPress={allTags}
        />
      )}
      {!readOnly && (
        <>
          <Tap
            aria-label={t('editor.tags.add')}
            hitSlop={8}
            onPress={pickTag}
            style={styles.quiet}
          >
            <Icon name="plus" size={14} color="muted" />
            <Text variant="caption" color="muted">
              {t('editor.tags.short')}
            </Text>
          </Tap>
          <Tap
            aria-label={`${t('editor.properties.title')} ${summary}`.trim()}
            hitSlop={8}
            onPress={() => showSheet(PropertiesSheet)}
            style={styles.quiet}
          >
            <Icon name="sliders-horizontal" size={14} color="muted" />
            <Text
              variant="caption"
              color="muted"
              numberOfLines={1}
              style={styles.summary}
            >
              {summary || t('editor.properties.title')}
            </Text>
          </Tap>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
  },
  quiet: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    minHeight: 32,
    paddingStart: 2,
    paddingEnd: 6,
    borderRadius: radius.tag,
  },
  summary: { flexShrink: 1 },
});
