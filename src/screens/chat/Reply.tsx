import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import IconButton from '../../components/IconButton';
import { useOpenNote } from '../../context/OpenNoteContext';
import { useOverlay } from '../../context/OverlayContext';
import { useAction } from '../../hooks/useAction';
import { showNote } from '../../navigation/go';
import { withBody } from '../../notes/parts';
import { resolveLinks } from '../../store/links';
import { addNote } from '../../store/notes';
import { useCopy } from '../assist/useCopy';
import type { Follow } from './Inline';
import Prose from './Prose';

interface Props {
  text: string;
  noteId: string;
  /** What a note saved from it is called. */
  title: string;
  onRetry?: () => void;
}

export default function Reply({ text, noteId, title, onRetry }: Props) {
  const { t } = useTranslation();
  const { session, readOnly } = useOpenNote();
  const { confirm, toast } = useOverlay();
  const act = useAction();
  const copy = useCopy();

  const follow: Follow = link =>
    void act(async ws => {
      if ('note' in link) {
        const [found] = await resolveLinks(ws, noteId, [
          { kind: 'wiki', target: link.note },
        ]);
        return found ? showNote(found.id) : toast(t('assist.chat.noMatch'));
      }
      // A note can talk a model into hiding its text in an address, so the whole address is shown first.
      const wanted = await confirm({
        title: t('assist.chat.openLink'),
        message: link.url,
        confirm: t('assist.chat.open'),
      });
      if (wanted) await Linking.openURL(link.url);
    });

  const insert = () =>
    void act(
      () => session.page.ask('insertText', { noteId, text }),
      t('assist.chat.inserted'),
    );

  const save = () =>
    void act(async ws => {
      const format = 'markdown';
      const note = await addNote(ws, {
        format,
        title,
        text: withBody({ format, text: '' }, `${text}\n`),
      });
      toast(t('assist.chat.saved', { title: note.title }), {
        label: t('assist.chat.open'),
        run: () => showNote(note.id),
      });
    });

  return (
    <View style={styles.reply}>
      <Prose markdown={text} onFollow={follow} />
      <View style={styles.actions}>
        <IconButton
          icon="copy"
          color="muted"
          label={t('assist.copy')}
          onPress={() => copy(text)}
        />
        <IconButton
          icon="text-cursor-input"
          color="muted"
          label={t('assist.chat.insert')}
          disabled={readOnly}
          onPress={insert}
        />
        <IconButton
          icon="file-plus"
          color="muted"
          label={t('assist.chat.save')}
          onPress={save}
        />
        {onRetry && (
          <IconButton
            icon="refresh-cw"
            color="muted"
            label={t('assist.chat.retry')}
            onPress={onRetry}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  reply: { paddingHorizontal: 4 },
  actions: { flexDirection: 'row', marginStart: -4 },
});
