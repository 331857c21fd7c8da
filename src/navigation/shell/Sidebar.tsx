import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import ComposeButton from '../../components/ComposeButton';
import IconButton from '../../components/IconButton';
import { useFilter, type SharedFilter } from '../../context/FilterContext';
import { useWorkspaceDetails } from '../../context/WorkspaceContext';
import { useAuditBadge } from '../../screens/audit/useAuditCounts';
import SyncButton from '../../screens/sync/SyncButton';
import { restingScroller } from '../../theme/restingScroller';
import { useStretch } from '../../theme/size';
import { space } from '../../theme/tokens';
import { goTo, showView } from '../go';
import type { Routes } from '../routes';
import { views } from '../views';
import FolderRow from './FolderRow';
import SideHeading from './SideHeading';
import SideRow from './SideRow';
import TagRows from './TagRows';
import { useNewFolder } from './useFolderActions';
import { useFolderTree } from './useFolderTree';
import WorkspaceButton from './WorkspaceButton';

/** In a lower window than this, the last rows scroll with the rest. */
const ROOM_TO_PIN = 700;

interface Props {
  /** The name of the view or page that is showing. */
  here: string;
  /** Given where the sidebar is in the drawer, which closes on a choice. */
  onLeave?: () => void;
}

function Sidebar({ here, onLeave }: Props) {
  const { t } = useTranslation();
  const { filter, filtered, only } = useFilter();
  const { noteCount, favoriteCount, trashCount } = useWorkspaceDetails();
  const { branches, expand } = useFolderTree();
  const toMend = useAuditBadge();
  const newFolder = useNewFolder();
  const { height, fontScale } = useWindowDimensions();
  const pinned = height >= ROOM_TO_PIN * fontScale;
  const width = 248 * useStretch();
  const inView = views.some(({ name }) => name === here);

  /** Pressing the row of the filter in force takes it off again. */
  function show(wanted: Partial<SharedFilter>, inForce = false) {
    only(inForce && inView ? {} : wanted);
    if (!inView) showView('List');
    onLeave?.();
  }

  const page = (name: keyof Routes) => ({
    active: here === name,
    onPress: () => {
      goTo(name);
      onLeave?.();
    },
  });

  const top = onLeave ? (
    <SideRow
      icon="files"
      label={t('library.allNotes')}
      count={noteCount}
      active={inView && !filtered}
      onPress={() => show({})}
    />
  ) : (
    <View role="tablist" aria-label={t('library.views')}>
      {views.map(({ name, icon }) => (
        <SideRow
          key={name}
          role="tab"
          aria-selected={name === here}
          icon={icon}
          label={t(`library.view.${name}`)}
          count={name === 'List' ? noteCount : undefined}
          active={name === here}
          onPress={() => showView(name)}
        />
      ))}
    </View>
  );

  const places = (
    <View style={[styles.places, pinned && styles.padded]}>
      <SideRow
        icon="star"
        label={t('library.favorites')}
        count={favoriteCount}
        active={filter.favorite}
        onPress={() => show({ favorite: true }, filter.favorite)}
      />
      <SideRow
        icon="stethoscope"
        label={t('tools.audit.title')}
        count={toMend}
        {...page('Audit')}
      />
      <SideRow
        icon="trash-2"
        label={t('library.trash.title')}
        count={trashCount}
        {...page('Trash')}
      />
      <SideRow
        icon="settings"
        label={t('settings.title')}
        {...page('Settings')}
      />
    </View>
  );

  return (
    <View
      role="navigation"
      aria-label={t('library.name')}
      style={onLeave ? styles.fill : { width }}
    >
      <View style={[styles.head, styles.padded]}>
        <View style={styles.name}>
          <View style={styles.fill}>
            <WorkspaceButton onLeave={onLeave} />
          </View>
          {!onLeave && <SyncButton />}
        </View>
        <ComposeButton on="desktop" />
      </View>
      <FlatList
        {...restingScroller}
        data={branches}
        initialNumToRender={30}
        keyExtractor={({ folder }) => folder.id}
        contentContainerStyle={[styles.padded, styles.list]}
        ListHeaderComponent={
          <>
            {top}
            <SideHeading
              title={t('library.folder.heading')}
              hint={branches?.length === 0 && t('library.folder.hint')}
            >
              <IconButton
                icon="plus"
                color="muted"
                label={t('library.folder.new')}
                onPress={() => void newFolder(null)}
              />
            </SideHeading>
          </>
        }
        renderItem={({ item: { folder, expanded } }) => (
          <FolderRow
            folder={folder}
            active={folder.id === filter.folderId}
            expanded={expanded}
            onExpand={wanted => expand(folder.id, wanted)}
            onPress={() =>
              show({ folderId: folder.id }, folder.id === filter.folderId)
            }
          />
        )}
        ListFooterComponent={
          <>
            <TagRows
              onManage={page('Tags').onPress}
              onPick={tag => show({ tags: [tag] }, filter.tags.includes(tag))}
            />
            {!pinned && places}
          </>
        }
      />
      {pinned && places}
    </View>
  );
}

export default memo(Sidebar);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  padded: { paddingHorizontal: 12 },
  head: { gap: space.sm, paddingTop: 14, paddingBottom: space.sm },
  name: { flexDirection: 'row', alignItems: 'center' },
  list: { paddingTop: space.xs },
  places: { paddingTop: space.sm, paddingBottom: 12 },
});
