import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import IconButton from '../../components/IconButton';
import Layer from '../../components/overlay/Layer';
import Text from '../../components/Text';
import { useSettings } from '../../context/SettingsContext';
import { LookContext, lookOf } from '../../theme/look';
import { space } from '../../theme/tokens';

const CLOSEST = 8;
const STEP = 2;

interface Props {
  url: string;
  label: string;
  onClose: () => void;
}

/** An image over the whole screen, always on a dark ground, to pinch, drag and double-tap. */
export default function ImageViewer({ url, label, onClose }: Props) {
  const { t } = useTranslation();
  const { themeColor, tone } = useSettings().settings;
  const look = useMemo(
    () => lookOf(themeColor, true, tone),
    [themeColor, tone],
  );
  const { width, height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const view = useSharedValue({ x: 0, y: 0, scale: 1 });

  function move(factor: number, dx = 0, dy = 0) {
    'worklet';
    const last = view.get();
    const scale = clamp(last.scale * factor, 1, CLOSEST);
    const grown = scale / last.scale;
    const slack = (scale - 1) / 2;
    view.set({
      scale,
      x: clamp(last.x * grown + dx, -slack * width, slack * width),
      y: clamp(last.y * grown + dy, -slack * height, slack * height),
    });
  }

  const gesture = useSimultaneousGestures(
    usePinchGesture({ onUpdate: event => move(event.scaleChange) }),
    usePanGesture({ onUpdate: event => move(1, event.changeX, event.changeY) }),
    useTapGesture({
      numberOfTaps: 2,
      onActivate: () => move(view.get().scale > 1 ? 0 : STEP),
    }),
  );
  const placed = useAnimatedStyle(() => {
    const { x, y, scale } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  const title = label || t('media.viewer.title');
  return (
    <Layer label={title} onClose={onClose}>
      <LookContext value={look}>
        <View
          style={[
            styles.fill,
            { paddingTop: top, backgroundColor: look.colors.page },
          ]}
        >
          <View style={styles.bar}>
            <IconButton icon="x" label={t('common.close')} onPress={onClose} />
            <Text variant="subheading" numberOfLines={1} style={styles.fill}>
              {title}
            </Text>
            <IconButton
              icon="zoom-out"
              label={t('media.viewer.zoomOut')}
              onPress={() => move(1 / STEP)}
            />
            <IconButton
              icon="zoom-in"
              label={t('media.viewer.zoomIn')}
              onPress={() => move(STEP)}
            />
          </View>
          <GestureDetector gesture={gesture}>
            <View style={styles.fill}>
              <Animated.View style={[styles.picture, placed]}>
                <Image
                  aria-label={title}
                  source={{ uri: url }}
                  resizeMode="contain"
                  style={styles.fill}
                />
              </Animated.View>
            </View>
          </GestureDetector>
        </View>
      </LookContext>
    </Layer>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  picture: { flex: 1, pointerEvents: 'none' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.sm,
  },
});
