import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useLook, useStyles, type Look } from '../theme/look';
import { scalable } from '../theme/scalable';
import { fonts, radius, space } from '../theme/tokens';
import Text from './Text';

interface Props extends TextInputProps {
  label: string;
  hint?: string;
  error?: string | null;
  ref?: Ref<TextInput>;
}

export default function Field({ label, hint, error, style, ...input }: Props) {
  const { colors, dark } = useLook();
  const styles = useStyles(styleSheet);
  const [focused, setFocused] = useState(false);
  const note = error || hint;
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="section" color="muted" style={styles.inset}>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        keyboardAppearance={dark ? 'dark' : 'light'}
        {...input}
        onFocus={event => {
          setFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          input.onBlur?.(event);
        }}
        style={[
          styles.input,
          input.multiline && styles.multiline,
          focused && styles.focused,
          Boolean(error) && styles.wrong,
          style,
        ]}
      />
      {note ? (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'danger' : 'muted'}
          style={styles.inset}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    field: { gap: 6 },
    inset: { marginHorizontal: 2 },
    input: {
      minHeight: 52,
      paddingHorizontal: space.md,
      paddingVertical: 12,
      borderRadius: radius.input,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.card,
      color: colors.text,
      fontFamily: fonts.sans,
      ...scalable({ fontSize: 16 }),
    },
    multiline: { minHeight: 140, textAlignVertical: 'top' },
    focused: {
      borderColor: colors.accent,
      boxShadow: `inset 0 0 0 1px ${colors.accent}`,
    },
    wrong: {
      borderColor: colors.danger,
      boxShadow: `inset 0 0 0 1px ${colors.danger}`,
    },
  });
