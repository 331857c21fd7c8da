import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import EmptyState from '../../../components/EmptyState';
import IconButton from '../../../components/IconButton';
import LongList from '../../../components/LongList';
import Pending from '../../../components/Pending';
import Progress from '../../../components/Progress';
import Screen from '../../../components/Screen';
import SectionTitle from '../../../components/SectionTitle';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { useObserved } from '../../../hooks/useObserved';
import { useStorePages, useStoreQuery } from '../../../hooks/useStoreQuery';
import type { RouteProps, Routes } from '../../../navigation/routes';
import { learningProgress } from '../../../store/suggest';
import { indexProgress } from '../../../store/suggestIndex';
import {
  pageProposals,
  queueCounts,
  unorganizedNotes,
  type QueueCounts,
} from '../../../store/suggestQueue';
import type { StoreChange } from '../../../store/types';
import { space } from '../../../theme/tokens';
import OnceButton from '../OnceButton';
import ProposalCard from './ProposalCard';
import RunCard from './RunCard';
import TagMerges from './TagMerges';
import { useOrganizing, type Organizing } from './useOrganizing';
import { useReview } from './useReview';

const watching = {
  staleAfter: ({ subject }: StoreChange) =>
    subject === 'proposals' || subject === 'notes',
};

function Start({
  organizing,
  selection,
}: {
  organizing: Organizing;
  selection?: string[];
}) {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<Routes, 'Organize'>>();
  const query = useStoreQuery(['unorganized'], unorganizedNotes, {
    enabled: !selection,
  });
  const ids = selection ?? query.data;
  if (!ids) return <Pending query={query} />;
  if (ids.length === 0) {
    return (
      <EmptyState
        icon="circle-check"
        title={t('suggest.organize.tidy.title')}
        message={t('suggest.organize.tidy.message')}
      />
    );
  }
  return (
    <RunCard
      organizing={organizing}
      action="start"
      title={t(`suggest.organize.${selection ? 'selected' : 'unorganized'}`, {
        count: ids.length,
      })}
      onPress={() =>
        organizing.start(ids, () =>
          navigation.setParams({ noteIds: undefined }),
        )
      }
    />
  );
}

function UnderWay({
  organizing,
  counts,
}: {
  organizing: Organizing;
  counts: QueueCounts;
}) {
  const { t } = useTranslation();
  const reading = useObserved(indexProgress(useWorkspace()));
  const learning = useObserved(learningProgress);
  const { total, waiting } = counts;
  const done = total - waiting;
  if (organizing.running) {
    const preparing = reading ?? learning;
    const label =
      preparing === null
        ? t('suggest.organize.progress', { done, total })
        : t(reading === null ? 'suggest.learning' : 'suggest.reading');
    return (
      <Progress
        label={label}
        value={preparing ?? done / (total || 1)}
        onCancel={organizing.cancel}
      />
    );
  }
  if (waiting === 0) return null;
  return (
    <RunCard
      organizing={organizing}
      action="resume"
      title={t('suggest.organize.paused', { done, total })}
      onPress={() => organizing.start()}
    />
  );
}

export default function OrganizeScreen({ route }: RouteProps<'Organize'>) {
  const { t } = useTranslation();
  const organizing = useOrganizing();
  const review = useReview();
  const query = useStoreQuery(['queueCounts'], queueCounts, watching);
  const proposals = useStorePages(
    ['proposals'],
    (ws, after) => pageProposals(ws, { after }),
    watching,
  );
  const counts = query.data;
  const selection = route.params?.noteIds;
  const reviewing =
    !selection &&
    !!counts &&
    (organizing.running || counts.open + counts.waiting > 0);
  const open = reviewing ? counts.open : 0;

  return (
    <Screen
      scroll={false}
      title={t('suggest.organize.title')}
      actions={
        reviewing && (
          <IconButton
            icon="rotate-ccw"
            color="muted"
            label={t('suggest.organize.end')}
            onPress={organizing.end}
          />
        )
      }
      footer={
        open > 0 && (
          <OnceButton
            icon="check-check"
            label={t('suggest.organize.acceptAll')}
            run={review.acceptAll}
          />
        )
      }
    >
      {counts ? (
        <LongList
          data={open ? proposals.items : []}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <ProposalCard proposal={item} review={review} />
          )}
          onEndReached={proposals.loadMore}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <View style={styles.head}>
              {reviewing ? (
                <UnderWay organizing={organizing} counts={counts} />
              ) : (
                <Start organizing={organizing} selection={selection} />
              )}
              {open === 0 && !organizing.running && <TagMerges />}
              {open > 0 && (
                <SectionTitle
                  title={t('suggest.organize.review', { count: open })}
                />
              )}
            </View>
          }
        />
      ) : (
        <Pending query={query} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.md, paddingBottom: space.md },
  head: { gap: space.sm },
});
