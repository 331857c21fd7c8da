import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import { useAdapters } from '../../context/AdaptersContext';
import { useOverlay } from '../../context/OverlayContext';
import {
  useWorkspace,
  useWorkspaceDetails,
} from '../../context/WorkspaceContext';
import { safeName } from '../../notes/names';
import { localDay } from '../../store/calendar';
import type { Tally } from '../../store/transfer/report';
import TallyProgress from './TallyProgress';

interface Props {
  onClose: () => void;
}

/** Packs the open workspace while it shows, then hands the ZIP over. Closing it cancels. */
export default function WorkspaceExportSheet({ onClose }: Props) {
  const { t } = useTranslation();
  const { files } = useAdapters();
  const overlay = useOverlay();
  const ws = useWorkspace();
  const { name } = useWorkspaceDetails();
  const [tally, setTally] = useState<Tally>();

  const pack = useEffectEvent(async (signal: { aborted: boolean }) => {
    try {
      const { exportZip } = await import('../../store/transfer/exportFiles');
      const zip = await files.createOutgoing(
        `${safeName(name)} ${localDay(Date.now())}.zip`,
        'application/zip',
      );
      const report = await exportZip(ws, zip, { signal, onProgress: setTally });
      if (!report || !(await zip.handOver())) return;
      const { notes, missing } = report;
      overlay.toast(
        missing.length > 0
          ? t('transfer.export.missing', {
              count: missing.length,
              name: missing[0],
            })
          : t('transfer.export.done', { count: notes }),
      );
    } catch (error) {
      overlay.fail(error);
    } finally {
      if (!signal.aborted) onClose();
    }
  });

  useEffect(() => {
    const signal = { aborted: false };
    void pack(signal);
    return () => void (signal.aborted = true);
  }, []);

  return (
    <Sheet
      visible
      icon="file-archive"
      title={t('transfer.export.title')}
      onClose={onClose}
    >
      <Text color="muted">{t('transfer.export.working')}</Text>
      <TallyProgress tally={tally} onCancel={onClose} />
    </Sheet>
  );
}
