import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import LongList from '../../components/LongList';
import Pending from '../../components/Pending';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { useOverlay, type MenuItem } from '../../context/OverlayContext';
import { useWorkspaceDetails } from '../../context/WorkspaceContext';
import { useAction } from '../../hooks/useAction';
import { useStorePages } from '../../hooks/useStoreQuery';
import {
  emptyTrash,
  pageTrash,
  purgeNotes,
  restoreNotes,
} from '../../store/trash';
import type { WorkspaceStore } from '../../store/types';
import { space } from '../../theme/tokens';
import TrashedNote from './TrashedNote';

export default function TrashScreen() {
  const { t } = useTranslation();
  const { confirm, menu } = useOverlay();
  const act = useAction();
  const { trashCount } = useWorkspaceDetails();
  const trash = useStorePages(['trash'], (ws, after) =>
    pageTrash(ws, { after }),
  );

  async function purge(
    count: number,
    work: (ws: WorkspaceStore) => Promise<unknown>,
  ) {
    const sure = await confirm({
      title: t('library.trash.purgeTitle', { count }),
      message: t('library.trash.purgeMessage'),
      confirm: t('library.trash.purge'),
      danger: true,
    });
    if (sure) await act(work);
  }

  const restore = (ids: string[]) =>
    act(
      ws => restoreNotes(ws, ids),
      t('library.trash.restored', { count: ids.length }),
    );

  const items: MenuItem[] = [
    {
      icon: 'rotate-ccw',
      label: t('library.trash.restoreAll'),
      run: async () => {
        const all = await act(ws => pageTrash(ws, { limit: trashCount }));
        if (all) await restore(all.items.map(note => note.id));
      },
    },
    {
      icon: 'trash-2',
      label: t('library.trash.emptyAll'),
      danger: true,
      run: () => purge(trashCount, emptyTrash),
    },
  ];
  const title = t('library.trash.title');

  return (
    <Screen
      scroll={false}
      title={title}
      actions={
        trashCount > 0 && (
          <IconButton
            icon="ellipsis-vertical"
            label={t('common.more')}
            onPress={from => menu({ title, from, items })}
          />
        )
      }
    >
      {!trash.items ? (
        <Pending query={trash} />
      ) : trash.items.length === 0 ? (
        <EmptyState
          icon="trash-2"
          title={t('library.trash.empty')}
          message={t('library.trash.kept')}
        />
      ) : (
        <LongList
          data={trash.items}
          keyExtractor={note => note.id}
          onEndReached={trash.loadMore}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <Text variant="small" color="muted" style={styles.kept}>
              {t('library.trash.kept')}
            </Text>
          }
          renderItem={({ item }) => (
            <TrashedNote
              note={item}
              onRestore={() => void restore([item.id])}
              onPurge={() => void purge(1, ws => purgeNotes(ws, [item.id]))}
            />
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.md, paddingBottom: space.md },
  kept: { paddingHorizontal: space.sm, paddingBottom: space.md },
});
