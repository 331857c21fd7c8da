import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import IconButton from '../../components/IconButton';
import Tap from '../../components/Tap';
import { useCommands, useRunCommand } from '../../context/CommandContext';
import { useOverlay } from '../../context/OverlayContext';
import { useAccess } from './useAccess';

/** The toolbar's two buttons for what `NoteMedia` offers. */
export default function MediaButtons({
  style,
}: {
  style: StyleProp<ViewStyle>;
}) {
  const { t } = useTranslation();
  const { menu } = useOverlay();
  const commands = useCommands();
  const run = useRunCommand();
  const access = useAccess('dictation');
  const off = access === 'denied' || access === 'unsupported';
  const items = commands.filter(({ id }) => id.startsWith('media.'));
  const title = t('media.insert');
  return (
    <>
      <IconButton
        keepsFocus
        icon="image-plus"
        label={title}
        onPress={from => menu({ title, from, items })}
        style={style}
      />
      <View>
        <IconButton
          keepsFocus
          icon={off ? 'mic-off' : 'mic'}
          label={t('media.dictation.start')}
          active={commands.some(
            ({ id, checked }) => id === 'dictate' && checked,
          )}
          disabled={off}
          onPress={() => run('dictate')}
          style={style}
        />
        {off && (
          // A disabled button hears no press, and this one must still explain itself.
          <Tap
            aria-label={t('media.dictation.whyOff')}
            tooltip={t(`media.${access}.dictation`)}
            onPress={() => run('dictate')}
            style={[style, StyleSheet.absoluteFill]}
          />
        )}
      </View>
    </>
  );
}
