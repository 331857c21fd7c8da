import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import { useAdapters } from '../../context/AdaptersContext';
import { explain } from '../../locales/explain';
import { useSize } from '../../theme/size';
import ImportOutcome from './ImportOutcome';
import OtherApps from './OtherApps';
import StepCard from './StepCard';
import TallyProgress from './TallyProgress';
import { useImport } from './useImport';

export default function ImportScreen() {
  const { t } = useTranslation();
  const { files } = useAdapters();
  const { state, start, reset } = useImport();
  const [over, setOver] = useState(false);
  const focused = useIsFocused();
  const invitesDrop = useSize() === 'desktop' && files.watchDrops !== undefined;

  useEffect(() => {
    if (!focused) return;
    return files.watchDrops?.({
      onHover: setOver,
      onDrop: dropped => void start(() => dropped),
    });
  }, [files, focused, start]);

  const invitation = over ? 'dropNow' : invitesDrop ? 'drop' : 'heading';
  return (
    <Screen
      title={t('transfer.import.title')}
      scroll={state.step !== 'finished'}
    >
      {state.step === 'finished' && (
        <ImportOutcome report={state.report} onAgain={reset} />
      )}
      {state.step === 'running' && (
        <StepCard
          icon="file-down"
          title={t('transfer.import.working')}
          message={t('transfer.import.meanwhile')}
        >
          <TallyProgress tally={state.tally} onCancel={state.cancel} />
        </StepCard>
      )}
      {state.step === 'choosing' && (
        <>
          {state.failure ? (
            <Banner
              kind="error"
              message={explain(state.failure)}
              onDismiss={reset}
            />
          ) : null}
          <StepCard
            icon="file-down"
            title={t(`transfer.import.${invitation}`)}
            message={t('transfer.import.body')}
            drop={over ? 'over' : invitesDrop ? 'ready' : undefined}
          >
            <Button
              icon="folder-open"
              label={t('transfer.import.folder')}
              onPress={() => void start(() => files.pickFolder())}
            />
            <Button
              kind="tonal"
              icon="files"
              label={t('transfer.import.files')}
              onPress={() => void start(() => files.pickFiles())}
            />
          </StepCard>
          <OtherApps />
        </>
      )}
    </Screen>
  );
}
