import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import LongList from '../../components/LongList';
import NotePicker from '../../components/NotePicker';
import Pending from '../../components/Pending';
import Text from '../../components/Text';
import Tick from '../../components/Tick';
import { useNoteActions, useNoteMenu } from '../../components/useNoteActions';
import { useOverlay } from '../../context/OverlayContext';
import { useAction } from '../../hooks/useAction';
import { useStorePages, useStoreQuery } from '../../hooks/useStoreQuery';
import { showNote } from '../../navigation/go';
import { flawed, linkNotes, type NoteFlaw } from '../../store/audit';
import { noteIdsIn, pageNotes } from '../../store/lists';
import type { NoteSummary } from '../../store/types';
import { space } from '../../theme/tokens';
import { useSelection } from '../library/useSelection';
import { useOrganizeItem } from '../suggest/useOrganizeItem';
import AllClear from './AllClear';
import Finding from './Finding';

const MEND_ICONS = {
  untagged: 'tag',
  unlinked: 'link-2',
  unfiled: 'folder-input',
} as const;

export default function FlawedNotes({ flaw }: { flaw: NoteFlaw }) {
  const { t } = useTranslation();
  const { present } = useOverlay();
  const act = useAction();
  const actionsFor = useNoteActions();
  const organizeItem = useOrganizeItem();
  const noteMenu = useNoteMenu();
  const { selection, setSelection, toggle } = useSelection();
  const list = useStorePages(['audit', flaw], (ws, after) =>
    pageNotes(ws, { filter: flawed(flaw), after, limit: after ? 300 : 50 }),
  );
  const listed = useStoreQuery(
    ['audit.ids', flaw],
    ws => noteIdsIn(ws, flawed(flaw)),
    {
      enabled: selection !== null,
      structuralSharing: false,
    },
  ).data;
  if (!list.items) return <Pending query={list} />;
  if (list.items.length === 0) return <AllClear list={flaw} />;

  // A note that has been mended is no longer among those selected.
  const chosen = listed?.filter(id => selection?.has(id)) ?? [];
  const mendMany = (ids: string[]) =>
    actionsFor(ids, false)[flaw === 'unfiled' ? 'move' : 'tag'];
  const link = ({ id, title }: NoteSummary) =>
    present(close => (
      <NotePicker
        title={t('tools.audit.unlinked.mendNamed', { title })}
        noteId={id}
        onClose={close}
        onPick={other =>
          void act(
            ws => linkNotes(ws, id, other.id),
            t('tools.audit.linked', { title: other.title }),
          )
        }
      />
    ));
  const organize = () =>
    act(async ws =>
      organizeItem(
        chosen.length ? chosen : await noteIdsIn(ws, flawed(flaw)),
      ).run(),
    );
  const many = mendMany(chosen);

  return (
    <>
      <Tick
        label={t('library.select.all')}
        checked={chosen.length > 0 && chosen.length === listed?.length}
        onChange={all =>
          void act(async ws =>
            setSelection(
              all ? new Set(await noteIdsIn(ws, flawed(flaw))) : null,
            ),
          )
        }
        style={styles.all}
      >
        <Text variant="small" color="muted" style={styles.about}>
          {chosen.length
            ? t('library.select.count', { count: chosen.length })
            : t(`tools.audit.${flaw}.about`)}
        </Text>
      </Tick>
      <LongList
        data={list.items}
        keyExtractor={note => note.id}
        onEndReached={list.loadMore}
        onEndReachedThreshold={3}
        renderItem={({ item: note }) => (
          <Finding
            title={note.title}
            detail={note.snippet}
            onPress={() => showNote(note.id)}
            onMenu={from => noteMenu(note, from)}
            leading={
              <Tick
                label={t('tools.audit.select', { title: note.title })}
                checked={selection?.has(note.id) ?? false}
                onChange={() => toggle(note)}
              />
            }
          >
            <Button
              compact
              kind="tonal"
              icon={MEND_ICONS[flaw]}
              label={t(`tools.audit.${flaw}.mend`)}
              aria-label={t(`tools.audit.${flaw}.mendNamed`, {
                title: note.title,
              })}
              onPress={() =>
                flaw === 'unlinked' ? link(note) : mendMany([note.id]).run()
              }
            />
          </Finding>
        )}
      />
      {(chosen.length > 0 || flaw === 'untagged') && (
        <View style={styles.footer}>
          {chosen.length > 0 && (
            <Button
              kind="tonal"
              label={many.label}
              onPress={many.run}
              style={styles.wide}
            />
          )}
          <Button
            icon="wand-sparkles"
            label={t('tools.audit.organize')}
            onPress={() => void organize()}
            style={styles.wide}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  all: { marginHorizontal: space.md + 6 },
  about: { flex: 1, paddingStart: space.sm },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    padding: space.md,
  },
  wide: { flexGrow: 1, paddingHorizontal: 14 },
});
