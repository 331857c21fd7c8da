import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Tap from '../../components/Tap';
import Text from '../../components/Text';
import { radius, space, TOUCH } from '../../theme/tokens';

interface Props {
  text: string;
  index: number;
  /** 0 for the note's highest level of heading. */
  depth: number;
  current: boolean;
  dense?: boolean;
  onJump: (index: number) => void;
}

function ContentsRow({ text, index, depth, current, dense, onJump }: Props) {
  return (
    <Tap
      aria-current={current}
      onPress={() => onJump(index)}
      style={[
        styles.row,
        dense && styles.dense,
        { paddingStart: space.sm + depth * (dense ? 12 : 18) },
      ]}
    >
      <Text
        variant={dense ? 'small' : 'row'}
        color={current ? 'accent' : 'text'}
        numberOfLines={2}
        style={current && styles.current}
      >
        {text}
      </Text>
    </Tap>
  );
}

export default memo(ContentsRow);

const styles = StyleSheet.create({
  row: {
    justifyContent: 'center',
    minHeight: TOUCH,
    paddingVertical: space.xs,
    paddingEnd: space.sm,
    borderRadius: radius.tag,
  },
  dense: { minHeight: 30 },
  current: { fontWeight: '600' },
});
