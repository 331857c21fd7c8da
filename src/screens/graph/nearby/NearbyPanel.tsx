import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../../components/IconButton';
import Pending from '../../../components/Pending';
import SectionTitle from '../../../components/SectionTitle';
import Segmented from '../../../components/Segmented';
import Text from '../../../components/Text';
import { showView } from '../../../navigation/go';
import { useLook } from '../../../theme/look';
import { space } from '../../../theme/tokens';
import NearbyMap from './NearbyMap';
import { MOST_NEARBY, useNearby } from './useNearby';

interface Props {
  noteId: string;
  /** Given by a sheet, which the panel then fills, and closes before it leads elsewhere. */
  onLeave?: () => void;
}

const DEPTHS = [1, 2, 3];

function NearbyPanel({ noteId, onLeave }: Props) {
  const { t } = useTranslation();
  const { colors } = useLook();
  const { query, depth, setDepth } = useNearby(noteId);
  const [asList, setAsList] = useState(false);
  const nearby = query.data;
  const alone = nearby === null || nearby?.atlas.graph.size === 1;

  return (
    <View style={onLeave && styles.fill}>
      {!onLeave && (
        <SectionTitle title={t('graph.nearby.within', { count: depth })} />
      )}
      {alone ? (
        <Text variant="small" color="muted" style={styles.note}>
          {t('graph.nearby.none')}
        </Text>
      ) : (
        <>
          <View style={onLeave ? styles.fill : styles.map}>
            {nearby ? (
              <NearbyMap
                key={nearby.topic}
                nearby={nearby}
                asList={asList}
                ground={onLeave ? colors.card : colors.page}
                onLeave={onLeave}
              />
            ) : (
              <Pending query={query} />
            )}
          </View>
          {nearby?.cut && (
            <Text variant="tiny" color="muted" style={styles.note}>
              {t('graph.nearby.cut', { count: MOST_NEARBY })}
            </Text>
          )}
          <View style={styles.controls}>
            <Segmented
              label={t('graph.nearby.depth')}
              options={DEPTHS.map(count => ({
                value: count,
                label:
                  onLeave && count === depth
                    ? t('graph.path.steps', { count })
                    : `${count}`,
              }))}
              value={depth}
              onChange={setDepth}
              style={styles.fill}
            />
            <IconButton
              icon="list"
              color="muted"
              label={t('graph.nearby.list')}
              active={asList}
              onPress={() => setAsList(!asList)}
            />
            <IconButton
              icon="maximize-2"
              color="muted"
              label={t('graph.nearby.show')}
              onPress={() => {
                onLeave?.();
                showView('Graph', { focus: noteId });
              }}
            />
          </View>
        </>
      )}
    </View>
  );
}

export default memo(NearbyPanel);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  map: { height: 230 },
  note: { paddingHorizontal: space.sm, paddingBottom: space.sm },
  controls: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
