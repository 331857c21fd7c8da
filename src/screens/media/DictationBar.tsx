import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, StyleSheet, View } from 'react-native';
import Chip from '../../components/Chip';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import { useAdapters } from '../../context/AdaptersContext';
import { useEditorSession } from '../../context/OpenNoteContext';
import { useOverlay } from '../../context/OverlayContext';
import { useSettings } from '../../context/SettingsContext';
import { keepListening } from '../../editing/dictation';
import type { Listening, ListeningEnd } from '../../platform/ports/speech';
import { useStyles, type Look } from '../../theme/look';
import { useCramped } from '../../theme/size';
import { space } from '../../theme/tokens';
import { Refusal } from '../../utils/refusal';
import { useObtain } from './useAccess';
import { useDictationLanguage } from './useDictationLanguage';

interface Props {
  noteId: string;
  onEnd: () => void;
}

/** Writes what is said into the note, for as long as it is mounted. */
export default function DictationBar({ noteId, onEnd }: Props) {
  const { t } = useTranslation();
  const styles = useStyles(styleSheet);
  const cramped = useCramped();
  const { speech } = useAdapters();
  const { page } = useEditorSession();
  const { confirm, fail } = useOverlay();
  const { settings, change } = useSettings();
  const obtain = useObtain();
  const { language, name, choose } = useDictationLanguage();
  const [way, setWay] = useState<'onDevice' | 'online' | null>(null);

  const mayLeaveDevice = useEffectEvent(async () => {
    if (settings.dictationMayLeave) return true;
    const allowed = await confirm(
      t('media.dictation.ask', { returnObjects: true }),
    );
    if (allowed) change({ dictationMayLeave: true });
    return allowed;
  });

  const ended = useEffectEvent((end: ListeningEnd) => {
    onEnd();
    if (end === 'denied') obtain('dictation', end).catch(fail);
    else if (end !== 'quiet') fail(new Refusal(`media.dictation.ended.${end}`));
  });

  useEffect(() => {
    let listening: Listening | undefined;
    let left = false;

    function listen(onDevice: boolean) {
      if (left) return 'quiet';
      setWay(onDevice ? 'onDevice' : 'online');
      listening = keepListening(speech, {
        language,
        onDevice,
        write: (utterance, text) =>
          page.tell('dictate', { noteId, utterance, text }),
      });
      return listening.ended;
    }

    async function dictate(): Promise<ListeningEnd> {
      if (await speech.worksOnDevice(language)) {
        const end = await listen(true);
        if (end !== 'language') return end;
      }
      return !left && (await mayLeaveDevice()) ? listen(false) : 'quiet';
    }

    void dictate()
      .catch(() => 'interrupted' as const)
      .then(end => left || ended(end));
    const away = AppState.addEventListener('change', state => {
      if (state === 'background') ended('quiet');
    });
    return () => {
      left = true;
      away.remove();
      listening?.stop();
    };
  }, [language, noteId, page, speech]);

  return (
    way && (
      <View style={styles.bar}>
        <Icon name="audio-lines" size={18} color="onTonal" />
        <Text
          role="status"
          variant="label"
          color="onTonal"
          numberOfLines={cramped ? 1 : 2}
          style={styles.words}
        >
          {t(`media.dictation.${way}`)}
        </Text>
        <Chip
          label={cramped ? language.split('-')[0].toUpperCase() : name}
          trailing="chevron-down"
          tooltip={t('media.dictation.language')}
          onPress={choose}
          style={styles.language}
        />
      </View>
    )
  );
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.sm,
      marginHorizontal: 12,
      marginVertical: space.xs,
      padding: 6,
      paddingStart: 14,
      borderRadius: 16,
      backgroundColor: colors.tonal,
    },
    words: { flex: 1 },
    language: { maxWidth: '50%', backgroundColor: colors.card },
  });
