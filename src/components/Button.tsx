import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Glyph } from '../theme/glyphs';
import { useLook } from '../theme/look';
import type { ColorRole } from '../theme/palette';
import { radius, space, TOUCH } from '../theme/tokens';
import AccentFill from './AccentFill';
import Icon from './Icon';
import Tap, { type TapProps } from './Tap';
import Text from './Text';

const kinds = {
  main: { fill: 'accent', ink: 'onAccent' },
  tonal: { fill: 'tonal', ink: 'onTonal' },
  quiet: { fill: 'raised', ink: 'text' },
  text: { fill: null, ink: 'accent' },
  danger: { fill: 'danger', ink: 'onDanger' },
} satisfies Record<string, { fill: ColorRole | null; ink: ColorRole }>;

export interface ButtonProps extends Omit<TapProps, 'children'> {
  label: string;
  kind?: keyof typeof kinds;
  icon?: Glyph;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  /** For a button inside a card or a row. */
  compact?: boolean;
}

export default function Button({
  label,
  kind = 'main',
  icon,
  busy,
  compact,
  style,
  onPress,
  ...rest
}: ButtonProps) {
  const { colors } = useLook();
  const { fill, ink } = kinds[kind];
  return (
    <Tap
      aria-label={label}
      aria-busy={busy}
      hitSlop={compact ? 6 : 0}
      {...rest}
      onPress={busy ? undefined : onPress}
      style={[
        styles.button,
        (compact || !fill) && styles.narrow,
        compact && styles.compact,
        fill && { backgroundColor: colors[fill] },
        style,
      ]}
    >
      {kind === 'main' && <AccentFill />}
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={compact ? 16 : 20} color={ink} />
      )}
      <Text
        variant={compact ? 'label' : 'button'}
        color={ink}
        style={styles.label}
      >
        {label}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    minHeight: TOUCH,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.sheet,
  },
  narrow: { paddingHorizontal: 14 },
  compact: { minHeight: 36, gap: 6 },
  label: { flexShrink: 1, textAlign: 'center', fontWeight: '600' },
});
