import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Platform,
  StyleSheet,
  TextInput,
  View,
  type TextInputKeyPressEvent,
} from 'react-native';
import { QUESTION_LIMIT } from '../../assist/chat';
import IconButton from '../../components/IconButton';
import { useOnline } from '../../hooks/useOnline';
import { useLook, useStyles, type Look } from '../../theme/look';
import { scalable } from '../../theme/scalable';
import { useSize } from '../../theme/size';
import { fonts, radius, space } from '../../theme/tokens';
import type { ChatState } from './useChat';

export default function Composer({ chat }: { chat: ChatState }) {
  const { t } = useTranslation();
  const { colors, dark } = useLook();
  const styles = useStyles(styleSheet);
  const online = useOnline();
  const desktop = useSize() === 'desktop';
  const [focused, setFocused] = useState(false);
  const question = chat.draft.trim();
  const ready = online && question !== '' && !chat.busy;
  const send = () => ready && void chat.ask(question);

  function sendOnEnter(event: TextInputKeyPressEvent) {
    const press: { key: string; shiftKey?: boolean; isComposing?: boolean } =
      event.nativeEvent;
    if (press.key !== 'Enter' || press.shiftKey || press.isComposing) return;
    event.preventDefault();
    send();
  }

  return (
    <View style={[styles.composer, focused && styles.focused]}>
      <TextInput
        multiline
        autoFocus={desktop}
        aria-label={t('assist.chat.message')}
        placeholder={t(online ? 'assist.chat.message' : 'suggest.offline')}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        keyboardAppearance={dark ? 'dark' : 'light'}
        maxLength={QUESTION_LIMIT}
        value={chat.draft}
        onChangeText={chat.setDraft}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        onKeyPress={desktop ? sendOnEnter : undefined}
        style={styles.input}
      />
      <IconButton
        keepsFocus
        fill="accent"
        color="onAccent"
        icon={chat.busy ? 'square' : 'arrow-up'}
        label={t(chat.busy ? 'assist.chat.stop' : 'assist.chat.send')}
        disabled={!ready && !chat.busy}
        onPress={chat.busy ? chat.stop : send}
      />
    </View>
  );
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    composer: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.xs,
      padding: 6,
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.card,
    },
    focused: {
      borderColor: colors.accent,
      boxShadow: `inset 0 0 0 1px ${colors.accent}`,
    },
    input: scalable({
      flex: 1,
      minWidth: 0,
      maxHeight: 140,
      paddingHorizontal: 10,
      paddingVertical: space.xs,
      color: colors.text,
      fontFamily: fonts.sans,
      fontSize: 16,
      ...(Platform.OS === 'web' && { fieldSizing: 'content' }),
    }),
  });
