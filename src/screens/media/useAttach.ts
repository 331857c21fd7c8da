import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../context/AdaptersContext';
import { useEditorSession } from '../../context/OpenNoteContext';
import { useOverlay } from '../../context/OverlayContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { attachFile } from '../../editing/attach';
import { explain } from '../../locales/explain';
import type { SourceFile } from '../../platform/ports/files';
import { Refusal } from '../../utils/refusal';
import { handOverCopy } from './handOverCopy';

interface Copying {
  label: string;
  value?: number;
  onCancel: () => void;
}

/** Adds files to a note, one by one. One that fails is named, and the rest go on. */
export function useAttach() {
  const { t } = useTranslation();
  const ws = useWorkspace();
  const { page } = useEditorSession();
  const { files: device } = useAdapters();
  const { shown } = useOverlay();
  const [copying, setCopying] = useState<Copying | null>(null);

  const attach = useCallback(
    /** `justTaken` files exist nowhere else, so one that can't be added is offered for saving. */
    async (noteId: string, files: SourceFile[], justTaken = false) => {
      const failures: string[] = [];
      let cancelled = false;
      const onCancel = () => (cancelled = true);

      for (const file of files) {
        if (cancelled) break;
        const label = t('media.adding', { name: file.path });
        setCopying({ label, onCancel });
        try {
          await attachFile(ws, page, noteId, {
            ...file,
            read(offset, length) {
              if (cancelled) throw new Refusal('media.refused.cancelled');
              setCopying({ label, onCancel, value: offset / file.size });
              return file.read(offset, length);
            },
          });
        } catch (error) {
          failures.push(explain(error));
          shown.toast.set({
            failure: true,
            message: failures.join('\n'),
            action: justTaken
              ? {
                  label: t('media.saveCopy'),
                  run: () => handOverCopy(device, file),
                }
              : undefined,
          });
        }
      }
      setCopying(null);
    },
    [device, page, shown, t, ws],
  );

  return { attach, copying };
}
