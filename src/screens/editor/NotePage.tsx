import { memo, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAdapters } from '../../context/AdaptersContext';
import { useRunCommand, useShortcuts } from '../../context/CommandContext';
import {
  useEditorSession,
  usePageRequests,
} from '../../context/OpenNoteContext';
import { useSettings } from '../../context/SettingsContext';
import Warm from '../../navigation/shell/Warm';
import { useLook } from '../../theme/look';
import { noteColors } from '../../theme/noteColors';
import { useFollowing } from './links/useFollowing';
import type { PaneLayout } from './usePaneLayout';

interface Props {
  layout: PaneLayout;
  /** The page still holds the last note while another is loading or missing. */
  hidden: boolean;
}

function NotePage({ layout, hidden }: Props) {
  const { t, i18n } = useTranslation();
  const { EditorSurface } = useAdapters();
  const session = useEditorSession();
  const { colors, dark } = useLook();
  const { focusMode, wordWrap, spellCheck } = useSettings().settings;
  const shortcuts = useShortcuts();
  const { phone, mode, textSize, column } = layout;

  usePageRequests({ shortcut: useRunCommand(), ...useFollowing() });

  useEffect(() => {
    const { page, card, raised, onAccent } = colors;
    session.configure({
      appearance: {
        colors: {
          ...noteColors(colors, phone ? page : card, phone ? card : page),
          raised: dark ? raised : card,
          onAccent,
        },
        dark,
        textSize,
        column,
        mode,
        focusMode,
        wordWrap,
        spellCheck,
      },
      strings: i18n.getResource(i18n.language, 'translation', 'page') as Record<
        string,
        string
      >,
      shortcuts: [...shortcuts],
    });
  }, [
    session,
    i18n,
    colors,
    dark,
    phone,
    textSize,
    column,
    mode,
    focusMode,
    wordWrap,
    spellCheck,
    shortcuts,
  ]);

  return (
    <Warm shown={!hidden} style={StyleSheet.absoluteFill}>
      <EditorSurface
        ref={session.surface}
        label={t('editor.frame')}
        onMessage={session.receive}
        onDied={session.pageDied}
      />
    </Warm>
  );
}

export default memo(NotePage);
