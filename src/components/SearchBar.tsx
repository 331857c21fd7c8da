import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { useLook, useStyles, type Look } from '../theme/look';
import { scalable } from '../theme/scalable';
import { fonts, radius, space } from '../theme/tokens';
import Icon from './Icon';
import IconButton from './IconButton';

interface Props extends Omit<TextInputProps, 'style'> {
  /** Its accessible name, and its placeholder unless another is given. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export default function SearchBar({ label, trailing, style, ...input }: Props) {
  const { t } = useTranslation();
  const { colors, dark } = useLook();
  const styles = useStyles(styleSheet);
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.bar, focused && styles.focused, style]}>
      <Icon name="search" color="muted" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        keyboardAppearance={dark ? 'dark' : 'light'}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        {...input}
        style={styles.input}
      />
      {input.value !== '' && (
        <IconButton
          keepsFocus
          icon="x"
          color="muted"
          label={t('common.clear')}
          onPress={() => input.onChangeText('')}
        />
      )}
      {trailing}
    </View>
  );
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: 52,
      paddingStart: space.md,
      paddingEnd: space.xs,
      borderRadius: radius.pill,
      backgroundColor: colors.raised,
    },
    focused: { boxShadow: `inset 0 0 0 2px ${colors.accent}` },
    input: {
      flex: 1,
      minWidth: 0,
      alignSelf: 'stretch',
      paddingHorizontal: 12,
      color: colors.text,
      fontFamily: fonts.sans,
      ...scalable({ fontSize: 16 }),
    },
  });
