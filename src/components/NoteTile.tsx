import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  View,
  type GestureResponderEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useToday } from '../hooks/useToday';
import { stampOf } from '../locales/dates';
import type { NoteSummary } from '../store/types';
import { useStyles, type Look } from '../theme/look';
import { radius, space } from '../theme/tokens';
import { spoken } from '../utils/spoken';
import Icon from './Icon';
import TagChip from './TagChip';
import Tap from './Tap';
import Text from './Text';

const TAGS_SHOWN = 2;

export interface NoteTileProps {
  note: NoteSummary;
  onPress: (note: NoteSummary, event: GestureResponderEvent) => void;
  onLongPress?: (note: NoteSummary) => void;
  onMenu?: (note: NoteSummary, event: GestureResponderEvent) => void;
  /** It is the note in the editor beside the list. */
  open?: boolean;
  /** Set while notes are being selected. */
  checked?: boolean;
  /** The time to show, where it is not that of the last change. */
  time?: number;
  /** Stand in for the title and the snippet, as in search results. */
  title?: ReactNode;
  snippet?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Marked text is shown whole, or its marks might be out of sight. */
const linesFor = (text: ReactNode) =>
  typeof text === 'string' ? 2 : undefined;

function NoteTile({
  note,
  onPress,
  onLongPress,
  onMenu,
  open,
  checked,
  time = note.updatedAt,
  title = note.title,
  snippet = note.snippet,
  style,
}: NoteTileProps) {
  const { t } = useTranslation();
  const styles = useStyles(styleSheet);
  const selecting = checked !== undefined;
  const { tasksDone: done, tasksTotal: total, linkCount = 0 } = note;
  const tags = note.tags.slice(0, TAGS_SHOWN);
  const moreTags =
    note.tags.length > TAGS_SHOWN && `+${note.tags.length - TAGS_SHOWN}`;
  const tasks = total > 0 && t('library.tasks', { done, total });
  const links = linkCount > 0 && String(linkCount);
  const stamp = stampOf(time, useToday());
  return (
    <Tap
      role={selecting ? 'checkbox' : 'button'}
      aria-label={spoken(
        note.title,
        note.snippet,
        ...tags,
        moreTags,
        tasks,
        links,
        stamp,
      )}
      aria-checked={checked}
      aria-current={open || undefined}
      testID="note-tile"
      onPress={event => onPress(note, event)}
      onMenu={onMenu && (event => onMenu(note, event))}
      {...(onLongPress && { onLongPress: () => onLongPress(note) })}
      style={[styles.tile, (checked ?? open) && styles.picked, style]}
    >
      <View style={styles.head}>
        <Text
          variant="subheading"
          numberOfLines={linesFor(title)}
          style={styles.grow}
        >
          {title}
        </Text>
        {note.favorite && (
          <View
            role="img"
            aria-label={t('library.favorite')}
            style={styles.sign}
          >
            <Icon filled name="star" size={18} color="star" />
          </View>
        )}
        {selecting && (
          <Icon
            name={checked ? 'circle-check' : 'circle'}
            color={checked ? 'accent' : 'outline'}
          />
        )}
      </View>
      {snippet ? (
        <Text variant="small" color="muted" numberOfLines={linesFor(snippet)}>
          {snippet}
        </Text>
      ) : null}
      <View style={styles.foot}>
        <View style={[styles.facts, styles.tags]}>
          {tags.map((tag, index) => (
            <TagChip key={index} name={tag} />
          ))}
          {moreTags && <Fact text={moreTags} />}
        </View>
        <View style={styles.figures}>
          {tasks && <Fact text={tasks} />}
          {links && (
            <View style={styles.facts}>
              <Icon name="link-2" size={14} color="muted" />
              <Fact text={links} />
            </View>
          )}
          <Fact text={stamp} />
        </View>
      </View>
    </Tap>
  );
}

function Fact({ text }: { text: string }) {
  return (
    <Text variant="tiny" color="muted" style={useStyles(styleSheet).fact}>
      {text}
    </Text>
  );
}

export default memo(NoteTile);

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    tile: {
      gap: space.xs,
      paddingHorizontal: space.md,
      paddingVertical: 13,
      borderRadius: radius.card,
      borderWidth: 2,
      borderColor: colors.card,
      backgroundColor: colors.card,
    },
    picked: { borderColor: colors.accent },
    head: { flexDirection: 'row', gap: space.sm },
    sign: { paddingTop: 3 },
    grow: { flex: 1 },
    foot: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: 6,
      minHeight: 22,
      marginTop: space.xs,
    },
    facts: { flexDirection: 'row', alignItems: 'center', gap: 5 },
    tags: { flexShrink: 1 },
    figures: { flexDirection: 'row', gap: space.sm, marginStart: 'auto' },
    fact: { flexShrink: 0, fontWeight: '400' },
  });
