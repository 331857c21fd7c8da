import { StyleSheet, View } from 'react-native';
import Tap, { type TapProps } from '../../../components/Tap';
import Text from '../../../components/Text';
import { useLook } from '../../../theme/look';
import { useSize } from '../../../theme/size';
import { radius, space, TOUCH } from '../../../theme/tokens';
import { tintColor } from '../tints';

interface Props extends Omit<TapProps, 'children'> {
  tint: number;
  title: string;
  detail?: string;
  count?: string;
  strong?: boolean;
  hollow?: boolean;
}

/** A note or a group of notes, after a dot in its colour. */
export default function DotRow({
  tint,
  title,
  detail,
  count,
  strong,
  hollow,
  style,
  ...tap
}: Props) {
  const { colors } = useLook();
  const minHeight = useSize() === 'desktop' ? 34 : TOUCH;
  const picked = tap['aria-pressed'];
  const color = tintColor(colors, tint);
  return (
    <Tap
      {...tap}
      accessibilityState={{ selected: picked }}
      style={[
        styles.row,
        { minHeight },
        picked && { backgroundColor: colors.tonal },
        style,
      ]}
    >
      <View
        style={[
          styles.dot,
          { borderColor: color },
          !hollow && { backgroundColor: color },
        ]}
      />
      <View style={styles.words}>
        <Text
          variant={strong ? 'button' : 'small'}
          color={picked ? 'onTonal' : 'text'}
          numberOfLines={1}
        >
          {title}
        </Text>
        {detail && (
          <Text
            variant="tiny"
            color="muted"
            numberOfLines={2}
            style={styles.detail}
          >
            {detail}
          </Text>
        )}
      </View>
      {count && (
        <Text
          variant="caption"
          color={picked ? 'onTonal' : 'muted'}
          style={styles.count}
        >
          {count}
        </Text>
      )}
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: space.sm,
    paddingVertical: 5,
    borderRadius: radius.input,
  },
  dot: { width: 10, height: 10, borderRadius: 5, borderWidth: 1.5 },
  words: { flexGrow: 1, flexShrink: 1 },
  count: { flexShrink: 0 },
  detail: { fontWeight: '400' },
});
