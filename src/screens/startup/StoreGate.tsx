import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Pending from '../../components/Pending';
import { useAdapters } from '../../context/AdaptersContext';
import { recoverLastWords } from '../../context/lastWords';
import { WorkspaceProvider } from '../../context/WorkspaceContext';
import { openStore, type Opening } from '../../store/open';

type State = Opening | { status: 'opening' | 'takenOver' };

/** Opens the device's notes, and says why if they can't be opened. The app never starts without them. */
export default function StoreGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const [attempt, setAttempt] = useState({ takeOver: false });
  const [state, setState] = useState<State>({ status: 'opening' });

  useEffect(() => {
    void openStore(adapters, {
      ...attempt,
      onTakenOver: () => setState({ status: 'takenOver' }),
    }).then(async opening => {
      // On a full disk this is left for the next launch.
      if (opening.status === 'open')
        await Promise.allSettled([recoverLastWords(opening.store)]);
      setState(opening);
    });
  }, [adapters, attempt]);

  if (state.status === 'open') {
    return (
      <WorkspaceProvider store={state.store}>{children}</WorkspaceProvider>
    );
  }
  const { status } = state;
  if (status === 'opening') return <Pending />;

  const elsewhere = status === 'inUse' || status === 'takenOver';
  return (
    <EmptyState
      failure={!elsewhere}
      icon={elsewhere ? 'layers' : 'hard-drive'}
      title={t(`store.unopened.${status}.title`)}
      message={t(`store.unopened.${status}.body`)}
    >
      <Button
        label={t(elsewhere ? 'library.useHere' : 'common.retry')}
        onPress={() => {
          setState({ status: 'opening' });
          setAttempt({ takeOver: elsewhere });
        }}
      />
    </EmptyState>
  );
}
