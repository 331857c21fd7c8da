import { memo, useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Banner from '../../components/Banner';
import Progress from '../../components/Progress';
import { useEditorSession } from '../../context/OpenNoteContext';
import { useOverlay } from '../../context/OverlayContext';
import { useAiGate } from '../../hooks/useAiGate';
import { explain } from '../../locales/explain';
import type { NoteFormat } from '../../notes/types';
import { space } from '../../theme/tokens';
import { propose, upToDate, type Proposal, type Wish } from './proposal';
import ProposalSheet from './ProposalSheet';
import { useActionCommands } from './useActionCommands';

type Job = { wish: Wish } & (
  | { stage: 'working' }
  | { stage: 'failed'; error: unknown }
  | { stage: 'ready' | 'shown'; proposal: Proposal }
);

interface Props {
  id: string;
  format: NoteFormat;
  readOnly: boolean;
}

/** The writing actions for one note. The model works behind a bar, so that the user can go on typing. */
function Assistant({ id, format, readOnly }: Props) {
  const { t } = useTranslation();
  const session = useEditorSession();
  const { attempt } = useOverlay();
  const { call } = useAiGate();
  const [job, setJob] = useState<Job | null>(null);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  const start = useCallback(
    (wish: Wish) => {
      running.current?.abort();
      const { signal } = (running.current = new AbortController());
      setJob({ wish, stage: 'working' });
      void propose(session, call, { id, format }, wish, signal)
        .then(proposal => upToDate(session, proposal))
        .then(
          // A sheet that opened under someone's typing would take their next keys.
          (proposal): Job => ({
            wish,
            proposal,
            stage: session.saveState.get() === 'unsaved' ? 'ready' : 'shown',
          }),
          (error: unknown): Job => ({ wish, error, stage: 'failed' }),
        )
        .then(next => signal.aborted || setJob(next));
    },
    [call, format, id, session],
  );
  useActionCommands(!readOnly, start);

  const shown = job?.stage === 'shown';
  useEffect(() => {
    if (shown) void session.blur();
  }, [session, shown]);

  if (!job) return null;
  const { wish } = job;
  const drop = () => {
    running.current?.abort();
    setJob(null);
  };

  if (job.stage === 'shown') {
    return (
      <ProposalSheet
        title={t(`assist.action.${wish.action}`)}
        proposal={job.proposal}
        onClose={() => setJob({ ...job, stage: 'ready' })}
        onSettled={drop}
      />
    );
  }
  return (
    <View style={[styles.bar, job.stage === 'working' && styles.working]}>
      {job.stage === 'working' && (
        <Progress label={t(`assist.working.${wish.action}`)} onCancel={drop} />
      )}
      {job.stage === 'failed' && (
        <Banner
          kind="error"
          message={explain(job.error)}
          action={{ label: t('assist.chat.retry'), onPress: () => start(wish) }}
          onDismiss={drop}
        />
      )}
      {job.stage === 'ready' && (
        <Banner
          icon="sparkles"
          message={t('assist.ready')}
          action={{
            label: t('assist.review'),
            onPress: () =>
              attempt(async () =>
                setJob({
                  wish,
                  stage: 'shown',
                  proposal: await upToDate(session, job.proposal),
                }),
              ),
          }}
          onDismiss={drop}
        />
      )}
    </View>
  );
}

export default memo(Assistant);

const styles = StyleSheet.create({
  bar: { paddingHorizontal: 12, paddingVertical: space.xs },
  working: { paddingStart: 20 },
});
