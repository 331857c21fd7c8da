import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import IconButton from '../../../components/IconButton';
import { useEditorSession } from '../../../context/OpenNoteContext';
import { useOverlay } from '../../../context/OverlayContext';
import { useKeyboardShown } from '../../../hooks/useKeyboardShown';
import { useObserved } from '../../../hooks/useObserved';
import type { NoteFormat } from '../../../notes/types';
import { useStyles, type Look } from '../../../theme/look';
import { useSize } from '../../../theme/size';
import { radius } from '../../../theme/tokens';
import MediaButtons from '../../media/MediaButtons';
import { useTools } from './useTools';

const DESKTOP_TOOL = 36;

interface Props {
  format: NoteFormat;
  phone: boolean;
}

/** Under a finger the tools scroll sideways. A mouse cannot do that, so on a desktop those that don't fit are in a menu. */
export default function Toolbar({ format, phone }: Props) {
  const { t } = useTranslation();
  const styles = useStyles(styleSheet);
  const session = useEditorSession();
  const { menu } = useOverlay();
  const desktop = useSize() === 'desktop';
  const keyboard = useKeyboardShown();
  const { canUndo, canRedo } = useObserved(session.marks);
  const tools = useTools(format);
  const [places, setPlaces] = useState(Infinity);
  const shown = desktop && places < tools.length ? places - 1 : tools.length;
  const look = {
    keepsFocus: true,
    style: desktop ? styles.dense : styles.tool,
  };

  return (
    <View
      role="toolbar"
      aria-label={t('editor.tools.label')}
      style={[styles.bar, !phone && styles.inset]}
    >
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        onLayout={({ nativeEvent }) =>
          setPlaces(
            Math.max(1, Math.floor(nativeEvent.layout.width / DESKTOP_TOOL)),
          )
        }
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
            label={t('editor.tools.more')}
            onPress={from =>
              menu({
                title: t('editor.tools.more'),
                items: tools.slice(shown),
                from,
              })
            }
          />
        )}
      </ScrollView>
      <View style={styles.rule} />
      <MediaButtons style={look.style} />
      <IconButton
        {...look}
        icon="undo-2"
        label={t('editor.tools.undo')}
        disabled={!canUndo}
        onPress={() => session.run('undo')}
      />
      <IconButton
        {...look}
        icon="redo-2"
        label={t('editor.tools.redo')}
        disabled={!canRedo}
        onPress={() => session.run('redo')}
      />
      {keyboard && phone && Platform.OS === 'ios' && (
        <IconButton
          {...look}
          icon="chevron-down"
          label={t('editor.tools.hideKeyboard')}
          onPress={() => void session.blur()}
        />
      )}
    </View>
  );
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      padding: 4,
      backgroundColor: colors.card,
    },
    inset: {
      margin: 12,
      marginTop: 4,
      borderRadius: 16,
      backgroundColor: colors.page,
    },
    tool: { width: 44, borderRadius: radius.input },
    dense: {
      width: DESKTOP_TOOL,
      height: DESKTOP_TOOL,
      borderRadius: radius.input,
    },
    rule: {
      width: 1,
      height: 20,
      marginHorizontal: 4,
      backgroundColor: colors.line,
    },
  });
