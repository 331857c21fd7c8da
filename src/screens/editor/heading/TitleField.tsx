import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Platform,
  StyleSheet,
  TextInput,
  View,
  type TextInputKeyPressEvent,
} from 'react-native';
import Text from '../../../components/Text';
import { useEditorSession } from '../../../context/OpenNoteContext';
import { explain } from '../../../locales/explain';
import { LIMITS } from '../../../notes/limits';
import type { Note } from '../../../store/types';
import { useLook } from '../../../theme/look';
import { scalable } from '../../../theme/scalable';
import { typography } from '../../../theme/tokens';
import { useTitleDraft } from './useTitleDraft';

interface Props {
  ref: Ref<TextInput>;
  note: Note;
  /** The first key replaces the whole title. */
  untitled: boolean;
  readOnly: boolean;
  large: boolean;
}

/** A title is large already, and at twice the size would break inside its words. */
const MOST_SCALE = 1.4;

/** A long title is set smaller, so that it leaves room for the note. */
function typeFor(length: number, large: boolean) {
  const fontSize =
    (length > 100 ? 17 : length > 44 ? 21 : 28) + (large ? 5 : 0);
  return scalable(
    {
      fontSize,
      lineHeight: Math.round(fontSize * 1.28),
      letterSpacing: fontSize * -0.02,
    },
    MOST_SCALE,
  );
}

export default function TitleField({
  ref,
  note,
  untitled,
  readOnly,
  large,
}: Props) {
  const { t } = useTranslation();
  const { colors, dark } = useLook();
  const session = useEditorSession();
  const { text, error, type, finish } = useTitleDraft(note);

  // Only a browser reports the arrow keys.
  function leaveDownwards(event: TextInputKeyPressEvent) {
    const { selectionEnd } = event.target as { selectionEnd?: number };
    if (event.nativeEvent.key === 'ArrowDown' && selectionEnd === text.length) {
      event.preventDefault();
      session.focus('start');
    }
  }

  return (
    <View>
      <TextInput
        ref={ref}
        aria-label={t('editor.title')}
        aria-invalid={Boolean(error)}
        placeholder={t('editor.title')}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        keyboardAppearance={dark ? 'dark' : 'light'}
        value={text}
        readOnly={readOnly}
        maxLength={LIMITS.titleLength}
        maxFontSizeMultiplier={MOST_SCALE}
        multiline
        scrollEnabled={false}
        selectTextOnFocus={untitled}
        enterKeyHint="next"
        submitBehavior="submit"
        // A browser submits a multi-line field only with this. A phone goes by `submitBehavior`.
        blurOnSubmit
        onChangeText={typed => type(typed.replace(/[\r\n]+/g, ' '))}
        onKeyPress={leaveDownwards}
        onBlur={() => void finish()}
        onSubmitEditing={() => {
          if (text.trim()) session.focus(note.wordCount ? 'start' : undefined);
          void finish();
        }}
        style={[
          styles.title,
          typeFor(text.length, large),
          { color: colors.text },
        ]}
      />
      {error ? (
        <Text role="alert" variant="caption" color="danger">
          {explain(error)}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  title: {
    ...typography.display,
    padding: 0,
    paddingTop: 0,
    // The caret shows the focus, as it does in the body.
    ...(Platform.OS === 'web' &&
      ({ fieldSizing: 'content', outlineStyle: 'none' } as object)),
  },
});
