import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../context/AdaptersContext';
import { useOverlay } from '../../context/OverlayContext';
import { useSettings } from '../../context/SettingsContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { designOf } from '../../export/design';
import { pause } from '../../utils/pause';
import { Refusal } from '../../utils/refusal';
import type { ExportFormat } from './outputs';

interface Status {
  /** The export under way, and the share of it that is done. */
  format?: ExportFormat;
  done?: number;
  failure?: unknown;
}

const outputs = () => import('./outputs');

/** The ways in which a note leaves the app. `onDone` is called once one has gone through. */
export function useExport(noteId: string, onDone: () => void) {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const ws = useWorkspace();
  const { toast } = useOverlay();
  const { themeColor, tone } = useSettings().settings;
  const [status, setStatus] = useState<Status>({});
  const running = useRef<object | null>(null);
  const { printer, shareText, copy, mathFont } = adapters.sharing;

  useEffect(() => {
    void Promise.allSettled([outputs()]);
    return () => {
      running.current = null;
    };
  }, []);

  /** `work` calls `goOn` between its steps, which throws once it is cancelled, and gives false if the user backed out. */
  async function run(
    work: (goOn: () => void) => Promise<boolean>,
    format?: ExportFormat,
  ) {
    const own = (running.current = {});
    setStatus({ format });
    try {
      const finished = await work(() => {
        if (running.current !== own) throw new Error('Cancelled');
      });
      if (running.current !== own) return;
      if (finished) onDone();
      else setStatus({});
    } catch (failure) {
      if (running.current !== own) return;
      if (!(failure instanceof Refusal)) console.error(failure);
      setStatus({ failure });
    }
  }

  const copying = (text: Promise<string>) =>
    run(async () => {
      await copy(text);
      toast(t('export.copied'));
      return true;
    });

  return {
    status,
    cancel: () => {
      running.current = null;
      setStatus({});
    },
    exportAs: (format: ExportFormat, withProperties: boolean) =>
      run(async goOn => {
        // Lets the progress show before the note is laid out.
        const [{ prepareExport }] = await Promise.all([outputs(), pause(30)]);
        const { file, missing } = await prepareExport(adapters, ws, noteId, {
          format,
          withProperties,
          design: { ...designOf(themeColor, tone), mathFont },
          onProgress(share) {
            goOn();
            const done = Math.round(share * 50) / 50;
            setStatus(last => (last.done === done ? last : { format, done }));
          },
        });
        goOn();
        if (!(await file.handOver())) return false;
        // A print dialog does not tell whether the user saved.
        if (format === 'pdf' && printer.opensDialog) return true;
        toast(
          missing
            ? t('export.exportedWithout', { count: missing })
            : t('export.exported', {
                format: t(`export.formats.${format}.name`),
              }),
        );
        return true;
      }, format),
    shareText:
      shareText &&
      (() =>
        run(async () =>
          shareText(
            await (await outputs()).textOf(ws, noteId, { withTitle: true }),
          ),
        )),
    shareFile: () =>
      run(async () => {
        const file = await (
          await outputs()
        ).prepareNoteFile(adapters, ws, noteId);
        return file.handOver();
      }),
    copyMarkdown: () =>
      copying(outputs().then(({ markdownOf }) => markdownOf(ws, noteId))),
    copyText: () =>
      copying(
        outputs().then(async ({ textOf }) => (await textOf(ws, noteId)).text),
      ),
  };
}
