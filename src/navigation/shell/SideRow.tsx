import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon';
import Tap, { type TapProps } from '../../components/Tap';
import Text from '../../components/Text';
import type { Glyph } from '../../theme/glyphs';
import { useStyles, type Look } from '../../theme/look';
import { useSize } from '../../theme/size';
import { radius, TOUCH } from '../../theme/tokens';
import { spoken } from '../../utils/spoken';

const INDENT = 16;
const DEEPEST_INDENT = 5;

interface Props extends Omit<TapProps, 'children' | 'style'> {
  icon: Glyph;
  label: string;
  count?: number;
  active?: boolean;
  depth?: number;
  /** A button that lies over the icon. */
  toggle?: ReactNode;
  /** A small button at the end. */
  children?: ReactNode;
}

export default function SideRow({
  icon,
  label,
  count,
  active,
  depth = 0,
  toggle,
  children,
  ...tap
}: Props) {
  const styles = useStyles(styleSheet);
  const minHeight = useSize() === 'desktop' ? 38 : TOUCH;
  const indent = INDENT * Math.min(depth, DEEPEST_INDENT);
  const paddingStart = 18 + indent;
  const ink = active ? 'onTonal' : 'text';
  return (
    <View style={[styles.row, active && styles.active]}>
      <Tap
        aria-label={spoken(label, count ? count.toLocaleString() : null)}
        aria-current={(active && !tap.role) || undefined}
        tooltip={label.length > 16 ? label : undefined}
        {...tap}
        style={[styles.row, styles.main, { minHeight, paddingStart }]}
      >
        <Icon name={icon} size={18} color={ink} />
        <Text
          variant="small"
          color={ink}
          numberOfLines={1}
          style={[styles.label, active && styles.activeLabel]}
        >
          {label}
        </Text>
        {count ? (
          <Text variant="tiny" color={active ? ink : 'muted'}>
            {count.toLocaleString()}
          </Text>
        ) : null}
      </Tap>
      {toggle && (
        <View style={[styles.toggle, { start: indent }]}>{toggle}</View>
      )}
      {children}
    </View>
  );
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radius.pill,
    },
    active: { backgroundColor: colors.tonal },
    toggle: { position: 'absolute' },
    main: { flex: 1, gap: 12, paddingEnd: 14 },
    label: { flex: 1, textAlign: 'left' },
    activeLabel: { fontWeight: '600' },
  });
