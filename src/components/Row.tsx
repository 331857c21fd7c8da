import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Glyph } from '../theme/glyphs';
import { useLook } from '../theme/look';
import type { ColorRole } from '../theme/palette';
import { useCramped } from '../theme/size';
import { space, TOUCH } from '../theme/tokens';
import Icon from './Icon';
import Tap, { type TapProps } from './Tap';
import Text from './Text';

export interface RowProps extends Omit<TapProps, 'children'> {
  title: string;
  detail?: string;
  icon?: Glyph;
  leading?: ReactNode;
  /** Shown at the end: a string as muted text, or any element. */
  trailing?: ReactNode;
  selected?: boolean;
  danger?: boolean;
  strong?: boolean;
  fill?: ColorRole;
}

/** A line of a list, a menu or a form. Without `onPress` it only shows. */
export default function Row({
  title,
  detail,
  icon,
  leading,
  trailing,
  selected,
  danger,
  strong,
  fill,
  style,
  ...tap
}: RowProps) {
  const { colors } = useLook();
  const ink = danger ? 'danger' : selected ? 'onTonal' : 'text';
  const faint = selected ? 'onTonal' : 'muted';
  const ground = selected ? 'tonal' : fill;
  const frame = [
    styles.row,
    ground && { backgroundColor: colors[ground] },
    style,
  ];
  const cramped = useCramped();
  const value = typeof trailing === 'string' && (
    <Text
      variant="caption"
      color={faint}
      numberOfLines={1}
      style={!cramped && styles.value}
    >
      {trailing}
    </Text>
  );
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} size={20} color={ink} />}
      <View style={styles.words}>
        <Text
          variant={strong ? 'button' : 'row'}
          color={ink}
          numberOfLines={cramped ? 5 : 2}
          style={styles.title}
        >
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" color={faint}>
            {detail}
          </Text>
        ) : null}
        {cramped && value}
      </View>
      {value ? !cramped && value : trailing}
    </>
  );
  return tap.onPress ? (
    <Tap {...tap} style={frame}>
      {content}
    </Tap>
  ) : (
    <View style={frame}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: TOUCH,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: 14,
  },
  words: { flex: 1 },
  // A right-to-left name stays beside its icon too.
  title: { textAlign: 'left' },
  value: { maxWidth: '45%' },
});
