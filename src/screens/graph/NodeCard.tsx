import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import Text from '../../components/Text';
import { useOverlay } from '../../context/OverlayContext';
import type { Atlas } from '../../graph/atlas';
import { isWritten } from '../../graph/noteGraph';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { summariesOf } from '../../store/lists';
import { useCramped } from '../../theme/size';
import { space } from '../../theme/tokens';
import FloatingCard from './FloatingCard';
import { linkSummary } from './linkSummary';

interface Props {
  atlas: Atlas;
  node: number;
  /** Shown for a hover, so it has no buttons and lets the pointer through. */
  passing: boolean;
  brief: boolean;
  onOpen: () => void;
  onCloser: () => void;
  onPath: () => void;
  onPin: (pin: boolean) => void;
}

export default function NodeCard({
  atlas,
  node,
  passing,
  brief,
  onOpen,
  onCloser,
  onPath,
  onPin,
}: Props) {
  const { t } = useTranslation();
  const { menu } = useOverlay();
  const { graph } = atlas;
  const title = graph.titles[node];
  const pinned = atlas.pinned[node] === 1;
  const written = isWritten(graph, node);
  const ids = written ? [graph.notes[node].id] : [];
  const snippet = useStoreQuery(['graph', 'card', ids], ws =>
    summariesOf(ws, ids),
  ).data?.[0]?.snippet;

  const showMenu = (from: GestureResponderEvent) =>
    menu({
      title,
      from,
      items: [
        { icon: 'focus', label: t('graph.card.closer'), run: onCloser },
        {
          icon: 'route',
          label: t('graph.card.pathFrom'),
          disabled: !written,
          run: onPath,
        },
        {
          icon: pinned ? 'pin-off' : 'pin',
          label: t(pinned ? 'graph.card.release' : 'graph.card.pin'),
          run: () => onPin(!pinned),
        },
      ],
    });

  return (
    <FloatingCard
      role="group"
      aria-label={title}
      style={[styles.card, passing && styles.passing]}
    >
      <View style={useCramped() ? styles.line : styles.words}>
        <Text variant="subheading" numberOfLines={brief ? 1 : 2}>
          {title}
        </Text>
        {snippet && !brief ? (
          <Text variant="caption" numberOfLines={1}>
            {snippet}
          </Text>
        ) : null}
        <Text variant="caption" color="muted" numberOfLines={2}>
          {linkSummary(t, graph, node)}
          {pinned && ` · ${t('graph.card.pinned')}`}
        </Text>
      </View>
      {!passing && (
        <>
          <IconButton
            icon="ellipsis"
            fill="raised"
            label={t('common.more')}
            onPress={showMenu}
          />
          <Button
            label={t(written ? 'graph.card.open' : 'common.create')}
            onPress={onOpen}
          />
        </>
      )}
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: space.sm,
    padding: 12,
    paddingStart: 18,
  },
  passing: { pointerEvents: 'none' },
  words: { flex: 1 },
  line: { width: '100%' },
});
