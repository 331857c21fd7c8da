import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../components/IconButton';
import { useSize } from '../../theme/size';
import { radius, space, TOUCH } from '../../theme/tokens';
import { ZOOM_STEP } from './canvas/keyMoves';
import type { MapHandle } from './canvas/MapCanvas';

interface Props {
  map: RefObject<MapHandle | null>;
  ground: string;
  tidying: boolean;
  onTidy: () => void;
}

export const BUTTONS_ROOM = {
  phone: 2 * TOUCH + space.sm,
  tablet: 4 * TOUCH + space.sm,
  desktop: 4 * TOUCH + space.sm,
};

export default function MapButtons({ map, ground, tidying, onTidy }: Props) {
  const { t } = useTranslation();
  return (
    <View style={[styles.buttons, { backgroundColor: ground }]}>
      {useSize() !== 'phone' && (
        <>
          <IconButton
            icon="minus"
            color="muted"
            label={t('graph.zoomOut')}
            onPress={() => map.current?.zoomBy(1 / ZOOM_STEP)}
          />
          <IconButton
            icon="plus"
            color="muted"
            label={t('graph.zoomIn')}
            onPress={() => map.current?.zoomBy(ZOOM_STEP)}
          />
        </>
      )}
      <IconButton
        icon="maximize"
        color="muted"
        label={t('graph.fit')}
        onPress={() => map.current?.fit()}
      />
      <IconButton
        icon="wand-sparkles"
        color="muted"
        label={t('graph.tidy')}
        disabled={tidying}
        onPress={onTidy}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    position: 'absolute',
    top: space.xs,
    right: space.xs,
    flexDirection: 'row',
    borderRadius: radius.pill,
  },
});
