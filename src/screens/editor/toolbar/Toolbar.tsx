import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import IconButton from '../../../components/IconButton';
import { useEditorSession } from '../../../context/OpenNoteContext';
import { useKeyboardShown } from '../../../hooks/useKeyboardShown';
import { useObserved } from '../../../hooks/useObserved';
import type { NoteFormat } from '../../../notes/types';
import { useStyles, type Look } from '../../../theme/look';
import { useSize } from '../../../theme/size';
import { radius } from '../../../theme/tokens';
import MediaButtons from '../../media/MediaButtons';
import FormatTools, { DESKTOP_TOOL, TOUCH_TOOL } from './FormatTools';

interface Props {
  format: NoteFormat;
  phone: boolean;
}

export default function Toolbar({ format, phone }: Props) {
  const { t } = useTranslation();
  const styles = useStyles(styleSheet);
  const session = useEditorSession();
  const desktop = useSize() === 'desktop';
  const keyboard = useKeyboardShown();
  const { canUndo, canRedo } = useObserved(session.marks);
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
      <FormatTools format={format} desktop={desktop} style={look.style} />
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
    tool: { width: TOUCH_TOOL, borderRadius: radius.input },
    dense: {
      width: DESKTOP_TOOL,
      height: DESKTOP_TOOL,
      borderRadius: radius.input,
    },
  });
