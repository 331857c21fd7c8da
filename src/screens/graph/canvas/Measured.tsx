import { useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Extent } from '../../../graph/scene/camera';

interface Props {
  style: StyleProp<ViewStyle>;
  children: (view: Extent) => ReactNode;
}

/** Shows its children once it knows its size. A covered screen has none, and keeps the last. */
export default function Measured({ style, children }: Props) {
  const [view, setView] = useState<Extent | null>(null);
  return (
    <View
      style={style}
      onLayout={({ nativeEvent: { layout } }) => {
        const { width, height } = layout;
        const changed = width !== view?.width || height !== view.height;
        if (width > 0 && height > 0 && changed) setView({ width, height });
      }}
    >
      {view && children(view)}
    </View>
  );
}
