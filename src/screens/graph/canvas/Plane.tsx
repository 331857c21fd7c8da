import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../../context/AdaptersContext';
import type { Camera } from '../../../graph/scene/camera';

interface Props {
  /** The camera that the children were drawn from. */
  camera: Camera;
  dimmed?: boolean;
  children: ReactNode;
}

/**
 * Undoes the camera of its picture, inside the view that applies the live one. A new picture and its undoing
 * arrive in one commit, so nothing jumps, wherever the live camera has moved meanwhile.
 */
export default function Plane({ camera, dimmed, children }: Props) {
  const { mapInput } = useAdapters();
  const transform = [
    { translateX: camera.x },
    { translateY: camera.y },
    { scale: 1 / camera.zoom },
  ];
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        mapInput?.layerStyle,
        { transform, opacity: dimmed ? 0.3 : 1 },
      ]}
    >
      {children}
    </View>
  );
}
