import type { ReactNode } from 'react';
import {
  Platform,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { ShownContext } from '../../context/ShownContext';

interface Props {
  shown: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Hides its children while they keep their size and state. `display: none` would destroy a phone's WebView. */
export default function Warm({ shown, style, children }: Props) {
  return (
    <View
      aria-hidden={!shown}
      collapsable={false}
      style={[style, !shown && styles.hidden]}
    >
      <ShownContext value={shown}>{children}</ShownContext>
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: {
    opacity: 0,
    pointerEvents: 'none',
    // Takes it out of a browser's tab order too.
    ...(Platform.OS === 'web' && { visibility: 'hidden' }),
  },
});
