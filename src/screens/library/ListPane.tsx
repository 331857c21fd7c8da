import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import CommandButton from '../../components/CommandButton';
import ComposeButton from '../../components/ComposeButton';
import LibraryMenuButton from '../../components/LibraryMenuButton';
import NoteList from '../../components/NoteList';
import NoNotes from '../../components/NoNotes';
import Pending from '../../components/Pending';
import { useNoteMenu } from '../../components/useNoteActions';
import ViewBar from '../../components/ViewBar';
import { useWorkspaceDetails } from '../../context/WorkspaceContext';
import { showNote } from '../../navigation/go';
import type { NoteSummary } from '../../store/types';
import { useSize } from '../../theme/size';
import { space } from '../../theme/tokens';
import AdSlot from '../pro/AdSlot';
import SyncBanner from '../sync/SyncBanner';
import SyncButton from '../sync/SyncButton';
import QuickFilters from './QuickFilters';
import SearchPill from './SearchPill';
import SelectionBar from './SelectionBar';
import { useSelection } from './useSelection';
import { useSortedNotes } from './useSortedNotes';

type Press = GestureResponderEvent &
  Partial<Record<'ctrlKey' | 'metaKey' | 'shiftKey', boolean>>;

/** The List view: a whole screen on a phone, and the pane beside the editor elsewhere. */
function ListPane({ openId }: { openId?: string | null }) {
  const { t } = useTranslation();
  const phone = useSize() === 'phone';
  const { name, noteCount } = useWorkspaceDetails();
  const list = useSortedNotes();
  const noteMenu = useNoteMenu();
  const { selection, setSelection, toggle, extend } = useSelection(list.items);
  const selecting = selection !== null;
  const inset = phone ? space.md : space.xs;

  const onPress = useCallback(
    (note: NoteSummary, { ctrlKey, metaKey, shiftKey }: Press) => {
      if (shiftKey) extend(note);
      else if (selecting || ctrlKey || metaKey) toggle(note);
      else showNote(note.id);
    },
    [extend, selecting, toggle],
  );
  const onMenu = useCallback(
    (note: NoteSummary, from: Press) =>
      noteMenu(note, from, [
        {
          icon: 'circle-check',
          label: t('library.select.one'),
          run: () => toggle(note),
        },
      ]),
    [noteMenu, t, toggle],
  );

  const menuButton = (
    <LibraryMenuButton
      own={[
        {
          icon: 'circle-check',
          label: t('library.select.start'),
          disabled: !list.items?.length,
          run: () => setSelection(new Set()),
        },
        ...list.sortItems,
      ]}
    />
  );

  return (
    <View style={styles.fill}>
      {phone && (
        <ViewBar title={name}>
          <SyncButton />
          <CommandButton id="palette" />
          {menuButton}
        </ViewBar>
      )}
      <View style={[styles.head, { paddingHorizontal: inset }]}>
        {selection ? (
          <SelectionBar
            selection={selection}
            notes={list.items ?? []}
            onChange={setSelection}
          />
        ) : (
          <>
            <SearchPill />
            {!phone && menuButton}
          </>
        )}
      </View>
      {noteCount > 0 && <QuickFilters inset={inset} />}
      <SyncBanner inset={inset} />
      <View style={styles.fill}>
        {!list.items ? (
          <Pending query={list} />
        ) : list.items.length === 0 ? (
          <NoNotes />
        ) : (
          <NoteList
            key={list.listKey}
            notes={list.items}
            datedBy={list.datedBy}
            openId={openId}
            selection={selection}
            inset={inset}
            beside={!phone}
            onPress={onPress}
            onLongPress={toggle}
            onMenu={onMenu}
            onEndReached={list.loadMore}
          />
        )}
        {!selecting && <ComposeButton />}
      </View>
      {!openId && <AdSlot inset={inset} />}
    </View>
  );
}

export default memo(ListPane);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingBottom: space.xs,
  },
});
