import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Platform, StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import { useOverlay } from '../../context/OverlayContext';
import type { Take, TakeKind } from '../../platform/ports/capture';
import type { SourceFile } from '../../platform/ports/files';
import { radius } from '../../theme/tokens';
import Meter from './Meter';

/** At the adapters' bit rates, these stay under the limit for an attachment. */
const MINUTES = { audio: 120, video: 5 };

interface Props {
  kind: TakeKind;
  /** Audio is already recording. */
  take: Take;
  onTaken: (file: SourceFile) => Promise<void>;
  onClose: () => void;
}

/** A photo or a recording in the making. However the sheet closes, a recording is kept unless it was discarded. */
export default function TakeSheet({ kind, take, onTaken, onClose }: Props) {
  const { t } = useTranslation();
  const { attempt } = useOverlay();
  const [recording, setRecording] = useState(kind === 'audio');
  const keep = useRef(recording);
  const minutes = kind === 'photo' ? 0 : MINUTES[kind];

  const end = useEffectEvent(() =>
    attempt(() =>
      keep.current ? take.finish().then(onTaken) : take.discard(),
    ),
  );
  useEffect(() => () => end(), []);

  useEffect(() => {
    if (!recording) return;
    const limit = setTimeout(onClose, minutes * 60_000);
    // A phone records nothing in the background, and may end the app there.
    const away = AppState.addEventListener('change', state => {
      if (state === 'background' && Platform.OS !== 'web') onClose();
    });
    return () => {
      clearTimeout(limit);
      away.remove();
    };
  }, [minutes, onClose, recording]);

  const close = (kept: boolean) => () => {
    keep.current = kept;
    onClose();
  };
  const record = () =>
    attempt(async () => {
      await take.record();
      keep.current = true;
      setRecording(true);
    });
  const main =
    kind === 'video' && !recording
      ? { label: t('media.start'), onPress: record }
      : {
          label: t(recording ? 'media.keep' : 'media.shutter'),
          onPress: close(true),
        };

  return (
    <Sheet
      visible
      title={t(`media.take.${kind}`)}
      width={take.Viewfinder ? 680 : 420}
      onClose={onClose}
      footer={
        <>
          <Button
            kind="quiet"
            label={t(recording ? 'media.discard' : 'common.cancel')}
            onPress={close(false)}
          />
          <Button {...main} style={styles.main} />
        </>
      }
    >
      {take.Viewfinder && (
        <View style={styles.viewfinder}>
          <take.Viewfinder />
        </View>
      )}
      {recording && <Meter take={take} />}
      {minutes > 0 && (
        <Text variant="caption" color="muted" style={styles.limit}>
          {t('media.longest', { minutes })}
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  main: { flexGrow: 1 },
  viewfinder: { overflow: 'hidden', borderRadius: radius.card },
  limit: { textAlign: 'center' },
});
