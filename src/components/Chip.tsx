import { StyleSheet } from 'react-native';
import type { Glyph } from '../theme/glyphs';
import { useStyles, type Look } from '../theme/look';
import { radius } from '../theme/tokens';
import Icon from './Icon';
import Tap, { type TapProps } from './Tap';
import Text from './Text';

interface Props extends Omit<TapProps, 'children'> {
  label: string;
  icon?: Glyph;
  /** An icon after the label: a chevron on a chip that opens a menu, a cross on one that a press removes. */
  trailing?: Glyph;
  count?: number;
  selected?: boolean;
}

/** A filter or a small action. A note's own tags are `TagChip`s. */
export default function Chip({
  label,
  icon,
  trailing,
  count,
  selected,
  style,
  ...rest
}: Props) {
  const styles = useStyles(styleSheet);
  const ink = selected ? 'onAccent' : 'text';
  return (
    <Tap
      aria-pressed={selected}
      accessibilityState={{ selected }}
      hitSlop={6}
      {...rest}
      style={[styles.chip, selected && styles.selected, style]}
    >
      {icon && <Icon name={icon} size={16} color={ink} />}
      <Text variant="label" color={ink} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {count !== undefined && (
        <Text variant="small" color={selected ? ink : 'muted'}>
          {count.toLocaleString()}
        </Text>
      )}
      {trailing && <Icon name={trailing} size={16} color={ink} />}
    </Tap>
  );
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      minHeight: 36,
      minWidth: 44,
      maxWidth: 260,
      paddingHorizontal: 12,
      borderRadius: radius.input,
      backgroundColor: colors.raised,
    },
    selected: { backgroundColor: colors.accent },
    label: { flexShrink: 1 },
  });
