import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Progress from '../../components/Progress';
import { useOfferCommands, type Command } from '../../context/CommandContext';
import {
  useEditorSession,
  usePageRequests,
} from '../../context/OpenNoteContext';
import { useOverlay } from '../../context/OverlayContext';
import { offeredSource } from '../../editing/attach';
import { space } from '../../theme/tokens';
import DictationBar from './DictationBar';
import ImageViewer from './ImageViewer';
import { useObtain } from './useAccess';
import { useAttach } from './useAttach';
import { useMediaCommands } from './useMediaCommands';

/** Media and dictation for the editor. `writableId` is the open note's, while that note can be written in. */
function NoteMedia({ writableId }: { writableId: string | null }) {
  const { t } = useTranslation();
  const session = useEditorSession();
  const { present } = useOverlay();
  const obtain = useObtain();
  const { attach, copying } = useAttach();
  const [dictatingIn, setDictatingIn] = useState<string | null>(null);
  if (dictatingIn && dictatingIn !== writableId) setDictatingIn(null);

  usePageRequests({
    offerFiles: ({ noteId, files }) =>
      void attach(
        noteId,
        files.map(file => offeredSource(session.page, file)),
      ),
    showImage(image) {
      void session.blur();
      present(close => <ImageViewer {...image} onClose={close} />);
    },
  });
  useMediaCommands(writableId, attach);
  useOfferCommands(
    useMemo(
      (): Command[] => [
        {
          id: 'dictate',
          icon: 'mic',
          label: t(`media.dictation.${dictatingIn ? 'stop' : 'start'}`),
          checked: dictatingIn !== null,
          disabled: writableId === null,
          run: async () =>
            setDictatingIn(
              !dictatingIn && (await obtain('dictation')) ? writableId : null,
            ),
        },
      ],
      [dictatingIn, obtain, t, writableId],
    ),
  );

  return (
    <>
      {copying && (
        <View style={styles.copying}>
          <Progress {...copying} />
        </View>
      )}
      {dictatingIn && (
        <DictationBar noteId={dictatingIn} onEnd={() => setDictatingIn(null)} />
      )}
    </>
  );
}

export default memo(NoteMedia);

const styles = StyleSheet.create({
  copying: { paddingStart: 20, paddingEnd: space.sm },
});
