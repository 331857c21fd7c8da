import { PanResponder, StyleSheet, View } from 'react-native';
import { goBack } from '../go';

const FAR_ENOUGH = 60;

const swipe = PanResponder.create({
  onStartShouldSetPanResponder: () => true,
  onPanResponderRelease: (_event, { dx, dy }) => {
    if (dx > FAR_ENOUGH && dx > Math.abs(dy)) goBack();
  },
});

/** iOS's swipe from the edge, for the editor, which covers the stack's own. */
export default function EdgeSwipe() {
  return <View {...swipe.panHandlers} style={styles.edge} />;
}

const styles = StyleSheet.create({
  edge: { position: 'absolute', left: 0, top: 64, bottom: 120, width: 14 },
});
