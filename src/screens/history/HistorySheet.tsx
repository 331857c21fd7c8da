import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Icon from '../../components/Icon';
import Pending from '../../components/Pending';
import Row from '../../components/Row';
import Sheet from '../../components/Sheet';
import { useAction } from '../../hooks/useAction';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { clockTime, nearDay } from '../../locales/dates';
import { restoreSnapshot } from '../../store/edits';
import { listSnapshots, takeSnapshot } from '../../store/snapshots';
import type { Note } from '../../store/types';
import { useSize } from '../../theme/size';
import { space } from '../../theme/tokens';
import SnapshotPreview from './SnapshotPreview';

interface Props {
  note: Note;
  onClose: () => void;
}

const momentOf = (time: number) => `${nearDay(time)}, ${clockTime(time)}`;

/** A note's snapshots beside the preview of one. A phone shows the two in turn. */
export default function HistorySheet({ note, onClose }: Props) {
  const { t } = useTranslation();
  const act = useAction();
  const phone = useSize() === 'phone';
  const [chosenId, setChosenId] = useState<string | null>(null);
  const query = useStoreQuery(
    ['snapshots', note.id],
    ws => listSnapshots(ws, note.id),
    {
      staleAfter: change => change.subject === 'snapshots',
    },
  );
  const snapshots = query.data;
  const chosen =
    snapshots?.find(({ id }) => id === chosenId) ??
    (phone ? undefined : snapshots?.at(0));
  const previewOnly = phone && chosen;

  const keepNow = () =>
    void act(async ws => {
      await ws.store.flush();
      await takeSnapshot(ws, note.id);
    }, t('history.kept'));

  async function restore(id: string) {
    if (await act(ws => restoreSnapshot(ws, id), t('history.restored')))
      onClose();
  }

  return (
    <Sheet
      visible
      scroll={false}
      width={880}
      icon="history"
      title={previewOnly ? momentOf(chosen.createdAt) : t('history.title')}
      onClose={onClose}
      footer={
        <>
          {previewOnly ? (
            <Button
              kind="quiet"
              label={t('history.allSnapshots')}
              onPress={() => setChosenId(null)}
            />
          ) : (
            <Button
              kind="quiet"
              label={t('history.takeNow')}
              onPress={keepNow}
            />
          )}
          {chosen && note.deletedAt === null && (
            <Button
              label={t('history.restore')}
              onPress={() => void restore(chosen.id)}
              style={phone && styles.fill}
            />
          )}
        </>
      }
    >
      {!snapshots ? (
        <Pending query={query} />
      ) : snapshots.length === 0 ? (
        <EmptyState
          icon="history"
          title={t('history.empty.title')}
          message={t('history.empty.message')}
        />
      ) : (
        <View style={styles.columns}>
          {!previewOnly && (
            <ScrollView
              role="group"
              aria-label={t('history.snapshots')}
              style={!phone && styles.list}
            >
              {snapshots.map(({ id, createdAt, wordCount, format }) => (
                <Row
                  key={id}
                  title={momentOf(createdAt)}
                  detail={`${t('editor.words', { count: wordCount })} · ${t(`common.format.${format}`)}`}
                  selected={id === chosen?.id}
                  aria-current={id === chosen?.id}
                  trailing={
                    phone && (
                      <Icon name="chevron-right" size={18} color="muted" />
                    )
                  }
                  onPress={() => setChosenId(id)}
                />
              ))}
            </ScrollView>
          )}
          {chosen && <SnapshotPreview snapshotId={chosen.id} note={note} />}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  columns: { flex: 1, flexDirection: 'row', gap: space.md },
  list: { flexGrow: 0, flexShrink: 0, width: 220 },
});
