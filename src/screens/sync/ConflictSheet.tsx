import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import Pending from '../../components/Pending';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { showNote } from '../../navigation/go';
import { readableText } from '../../notes/readable';
import { readNotes } from '../../store/notes';
import { keepBoth, preferCopy } from '../../store/sync/conflicts';
import { trashNotes } from '../../store/trash';
import type { Note, WorkspaceStore } from '../../store/types';
import { useSize } from '../../theme/size';
import { space } from '../../theme/tokens';
import { wordDifferences } from '../../utils/difference';
import { useConflicts } from './useConflicts';
import VersionCard from './VersionCard';

interface Props {
  /** The id of the copy to begin with. */
  first: string;
  onClose: () => void;
}

/** Each note's text, with the stretches in which it differs from the other's. */
function sidesOf(notes: Note[]) {
  const [left, right] = notes.map(readableText);
  const changes = wordDifferences(left, right);
  let shift = 0;
  const mirrored = changes.map(({ from, to, insert }) => {
    const start = from + shift;
    shift += insert.length - (to - from);
    return {
      from: start,
      to: start + insert.length,
      insert: left.slice(from, to),
    };
  });
  return [
    { note: notes[0], text: left, changes },
    { note: notes[1], text: right, changes: mirrored },
  ];
}

export default function ConflictSheet({ first, onClose }: Props) {
  const { t } = useTranslation();
  const act = useAction();
  const wide = useSize() !== 'phone';
  const conflicts = useConflicts() ?? [];
  const [shownId, setShownId] = useState(first);
  const at = Math.max(
    0,
    conflicts.findIndex(({ copy }) => copy.id === shownId),
  );
  const conflict = conflicts.at(at);
  const ids = conflict ? [conflict.note.id, conflict.copy.id] : [];
  const query = useStoreQuery(['conflict', ...ids], ws => readNotes(ws, ids));
  const sides = useMemo(
    () => (query.data?.length === 2 ? sidesOf(query.data) : null),
    [query.data],
  );
  useEffect(() => {
    if (!conflict) onClose();
  }, [conflict, onClose]);
  if (!conflict) return null;

  const count = conflicts.length;
  const keeping = [
    (ws: WorkspaceStore) => trashNotes(ws, [conflict.copy.id]),
    (ws: WorkspaceStore) => preferCopy(ws, conflict),
  ];
  return (
    <Sheet
      visible
      onClose={onClose}
      icon="git-compare"
      title={t('sync.conflict.title')}
      width={960}
      actions={
        count > 1 && (
          <>
            <Text variant="caption" color="muted">
              {t('sync.conflict.position', { at: at + 1, count })}
            </Text>
            <IconButton
              icon="chevron-right"
              label={t('sync.conflict.next')}
              onPress={() => setShownId(conflicts[(at + 1) % count].copy.id)}
            />
          </>
        )
      }
      footer={
        <Button
          kind="quiet"
          style={styles.fill}
          label={t('sync.conflict.keepBoth')}
          onPress={() =>
            void act(ws => keepBoth(ws, conflict), t('sync.conflict.keptBoth'))
          }
        />
      }
    >
      <Text variant="small" color="muted">
        {t(
          `sync.conflict.${sides?.[0].changes.length === 0 ? 'sameWords' : 'hint'}`,
        )}
      </Text>
      <View style={[styles.sides, wide && styles.beside]}>
        {sides?.map((side, n) => (
          <VersionCard
            {...side}
            key={side.note.id}
            side={n === 0 ? 'note' : 'copy'}
            style={wide && styles.fill}
            onKeep={() => void act(keeping[n], t('sync.conflict.kept'))}
            onOpen={() => {
              onClose();
              showNote(side.note.id);
            }}
          />
        )) ?? <Pending query={query} />}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sides: { gap: space.md },
  beside: { flexDirection: 'row' },
});
