import moment from 'moment';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../context/AdaptersContext';
import { useOfferCommands, type Command } from '../../context/CommandContext';
import { useEditorSession } from '../../context/OpenNoteContext';
import { useOverlay } from '../../context/OverlayContext';
import { extensionOf } from '../../notes/paths';
import type { Sensor, TakeKind } from '../../platform/ports/capture';
import type { SourceFile } from '../../platform/ports/files';
import type { Glyph } from '../../theme/glyphs';
import TakeSheet from './TakeSheet';
import { useObtain } from './useAccess';
import type { useAttach } from './useAttach';

const takes: { kind: TakeKind; icon: Glyph; needs: Sensor[] }[] = [
  { kind: 'photo', icon: 'camera', needs: ['camera'] },
  { kind: 'video', icon: 'video', needs: ['camera', 'microphone'] },
  { kind: 'audio', icon: 'audio-lines', needs: ['microphone'] },
];

/** Offers the ways to add media to this note. Their ids start with `media.`. */
export function useMediaCommands(
  noteId: string | null,
  attach: ReturnType<typeof useAttach>['attach'],
) {
  const { t } = useTranslation();
  const { capture, files } = useAdapters();
  const session = useEditorSession();
  const { present } = useOverlay();
  const obtain = useObtain();

  const commands = useMemo((): Command[] => {
    if (noteId === null) return [];

    // The system may end the app while another one's screen is in front.
    async function fromElsewhere(pick: () => Promise<SourceFile[] | null>) {
      await session.blur();
      await session.suspend();
      return (await pick()) ?? [];
    }

    const take = async (kind: TakeKind, needs: Sensor[]) => {
      for (const sensor of needs) if (!(await obtain(sensor))) return;
      const name = `${t(`media.fileName.${kind}`)} ${moment().format('YYYY-MM-DD HH.mm.ss')}`;
      const keep = (file: SourceFile) =>
        attach(
          noteId,
          [{ ...file, path: name + extensionOf(file.path) }],
          true,
        );
      const { openCameraApp } = capture;
      if (kind !== 'audio' && openCameraApp) {
        const [file] = await fromElsewhere(() => openCameraApp(kind));
        return file && keep(file);
      }
      await session.blur();
      const live = await capture.switchOn(kind);
      if (kind === 'audio') await live.record();
      present(close => (
        <TakeSheet
          key={name}
          kind={kind}
          take={live}
          onTaken={keep}
          onClose={close}
        />
      ));
    };

    return [
      {
        id: 'media.library',
        icon: 'images',
        label: t('media.library'),
        run: async () =>
          attach(noteId, await fromElsewhere(() => capture.pickFromLibrary())),
      },
      ...takes.map(({ kind, icon, needs }) => ({
        id: `media.${kind}`,
        icon,
        label: t(`media.take.${kind}`),
        run: () => take(kind, needs),
      })),
      {
        id: 'media.file',
        icon: 'paperclip',
        label: t('media.file'),
        run: async () =>
          attach(noteId, await fromElsewhere(() => files.pickFiles())),
      },
    ];
  }, [attach, capture, files, noteId, obtain, present, session, t]);

  useOfferCommands(commands);
}
