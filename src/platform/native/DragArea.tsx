import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { HOLD_MS, type DragAreaProps } from '../ports/dragArea';

export default function DragArea({
  onLift,
  onMove,
  onEnd,
  children,
}: DragAreaProps) {
  const holding = useRef(false);
  const drag = usePanGesture({
    testID: 'drag-area',
    runOnJS: true,
    maxPointers: 1,
    activateAfterLongPress: HOLD_MS,
    onActivate: ({ absoluteX: x, absoluteY: y }) => {
      holding.current = onLift({ x, y });
    },
    onUpdate: ({ absoluteX: x, absoluteY: y }) => {
      if (holding.current) onMove({ x, y });
    },
    onDeactivate: ({ canceled }) => {
      if (holding.current) onEnd(!canceled);
      holding.current = false;
    },
  });
  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false} style={styles.area}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
