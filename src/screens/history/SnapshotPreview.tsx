import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Pending from '../../components/Pending';
import Segmented from '../../components/Segmented';
import Text from '../../components/Text';
import WordDiff from '../../components/WordDiff';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { readableText } from '../../notes/readable';
import type { NoteText } from '../../notes/types';
import { readSnapshot } from '../../store/snapshots';
import { space } from '../../theme/tokens';
import { wordDifferences } from '../../utils/difference';

const VIEWS = ['changes', 'text'] as const;

interface Props {
  snapshotId: string;
  note: NoteText;
}

/** What restoring a snapshot would change, or all that it holds. */
export default function SnapshotPreview({ snapshotId, note }: Props) {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('changes');
  const query = useStoreQuery(
    ['snapshot', snapshotId],
    ws => readSnapshot(ws, snapshotId),
    {
      keepPrevious: true,
      staleAfter: () => false,
    },
  );
  const snapshot = query.data;
  const comparison = useMemo(() => {
    if (!snapshot) return null;
    const now = readableText(note);
    const then = readableText(snapshot);
    return { now, then, changes: wordDifferences(now, then) };
  }, [note, snapshot]);
  if (!snapshot || !comparison) return <Pending query={query} />;

  const { now, then, changes } = comparison;
  const count = changes.length;
  const compared = view === 'changes' && count > 0;
  const same = snapshot.text === note.text ? 'same' : 'sameWords';
  return (
    <View style={styles.preview}>
      <Segmented
        label={t('history.view.label')}
        options={VIEWS.map(value => ({
          value,
          label: t(`history.view.${value}`),
        }))}
        value={view}
        onChange={setView}
      />
      <Text variant="caption" color="muted" style={styles.summary}>
        {count ? t('history.changes', { count }) : t(`history.${same}`)}
      </Text>
      <ScrollView key={`${snapshot.id} ${view}`} tabIndex={0}>
        <WordDiff
          before={compared ? now : then || t('history.blank')}
          changes={compared ? changes : []}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, gap: space.sm },
  summary: { marginHorizontal: space.xs },
});
