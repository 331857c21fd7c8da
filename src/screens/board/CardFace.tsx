import { StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon';
import TagChip from '../../components/TagChip';
import Tap, { type TapProps } from '../../components/Tap';
import Text from '../../components/Text';
import { nearDay } from '../../locales/dates';
import i18n from '../../locales/i18n';
import type { NoteSummary } from '../../store/types';
import { useStyles, type Look } from '../../theme/look';
import { useCramped } from '../../theme/size';
import { radius, space } from '../../theme/tokens';
import { spoken } from '../../utils/spoken';

const TAGS_SHOWN = 2;

interface Props extends TapProps {
  note: NoteSummary;
}

/** Says less than a list's card, so that a column holds more and several columns are quick to draw. */
export default function CardFace({ note, style, ...tap }: Props) {
  const styles = useStyles(styleSheet);
  const { tasksDone: done, tasksTotal: total } = note;
  const cramped = useCramped();
  const tags = note.tags.slice(0, cramped ? 1 : TAGS_SHOWN);
  const fact =
    total > 0
      ? i18n.t('library.tasks', { done, total })
      : nearDay(note.updatedAt);
  return (
    <Tap
      aria-label={spoken(note.title, note.snippet, ...tags, fact)}
      {...tap}
      style={[styles.face, style]}
    >
      <Text variant="subheading" numberOfLines={2}>
        {note.title}
      </Text>
      {note.snippet ? (
        <Text variant="small" color="muted" numberOfLines={1}>
          {note.snippet}
        </Text>
      ) : null}
      <View style={[styles.foot, cramped && styles.wrapped]}>
        {note.favorite && <Icon filled name="star" size={16} color="star" />}
        {tags.map((tag, index) => (
          <TagChip key={index} name={tag} />
        ))}
        <Text variant="tiny" color="muted" style={styles.fact}>
          {fact}
        </Text>
      </View>
    </Tap>
  );
}

const styleSheet = ({ colors, dark }: Look) =>
  StyleSheet.create({
    face: {
      gap: 3,
      paddingHorizontal: space.md,
      paddingVertical: 14,
      borderRadius: radius.card,
      backgroundColor: dark ? colors.raised : colors.card,
      outlineOffset: -2,
    },
    foot: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 5,
      minHeight: 22,
      marginTop: 5,
    },
    wrapped: { flexWrap: 'wrap' },
    fact: { flexShrink: 0, marginStart: 'auto', fontWeight: '400' },
  });
