import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import { useOverlay } from '../../../context/OverlayContext';
import type { NoteFormat } from '../../../notes/types';
import { useStyles, type Look } from '../../../theme/look';
import { useTools } from './useTools';

export const DESKTOP_TOOL = 36;
export const TOUCH_TOOL = 44;

interface Props {
  format: NoteFormat;
  desktop: boolean;
  style: ViewStyle;
}

/** Under a finger the tools scroll sideways. A mouse cannot do that, so on a desktop those that don't fit are in a menu. */
export default function FormatTools({ format, desktop, style }: Props) {
  const { t } = useTranslation();
  const styles = useStyles(styleSheet);
  const { menu } = useOverlay();
  const tools = useTools(format);
  const [room, setRoom] = useState(Infinity);
  const [atEnd, setAtEnd] = useState(false);
  const least = desktop ? DESKTOP_TOOL : TOUCH_TOOL;
  const places = Math.max(1, Math.floor(room / least));
  const crowded = places < tools.length;
  const shown = desktop && crowded ? places - 1 : tools.length;
  // They share the room out, so that its edge cuts none in two.
  const width = crowded ? room / places : least;
  const look = { keepsFocus: true, style: [style, { width }] };
  const title = t('editor.tools.more');

  return (
    <>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        snapToInterval={width}
        scrollEventThrottle={100}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
        onScroll={({ nativeEvent }) =>
          setAtEnd(
            nativeEvent.contentOffset.x / width + places > tools.length - 0.5,
          )
        }
        style={styles.fill}
      >
        {tools.slice(0, shown).map(({ label, icon, checked, run }) => (
          <IconButton
            key={label}
            {...look}
            icon={icon}
            label={label}
            active={checked}
            onPress={run}
          />
        ))}
        {shown < tools.length && (
          <IconButton
            {...look}
            icon="ellipsis"
            label={title}
            onPress={from => menu({ title, from, items: tools.slice(shown) })}
          />
        )}
      </ScrollView>
      {crowded && !desktop ? (
        <Icon
          name={atEnd ? 'chevron-left' : 'chevron-right'}
          size={13}
          color="muted"
        />
      ) : (
        <View style={styles.rule} />
      )}
    </>
  );
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    fill: { flex: 1 },
    rule: {
      width: 1,
      height: 20,
      marginHorizontal: 6,
      backgroundColor: colors.line,
    },
  });
