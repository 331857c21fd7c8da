import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../components/IconButton';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import { useOfferCommands, type Command } from '../../context/CommandContext';
import { useEditorSession } from '../../context/OpenNoteContext';
import { useSettings } from '../../context/SettingsContext';
import { useAiGate } from '../../hooks/useAiGate';
import { space } from '../../theme/tokens';
import type { PaneLayout } from '../editor/usePaneLayout';
import Conversation from './Conversation';
import ThreadButtons from './ThreadButtons';
import { useChat } from './useChat';

interface Props {
  noteId: string | undefined;
  layout: PaneLayout;
  /** What the side pane holds while the chat is closed. */
  children: ReactNode;
}

/** The chat: in the side pane where there is one, and in a sheet elsewhere. */
export default function ChatDock({ noteId, layout, children }: Props) {
  const { t } = useTranslation();
  const session = useEditorSession();
  const { change } = useSettings();
  const { pro, admit } = useAiGate();
  const chat = useChat();
  const [openedOn, setOpenedOn] = useState<string>();
  const { fitsSidePane, sideWidth: width } = layout;
  const { threadId, setAttached } = chat;
  // Earlier chats stay readable when Pro has ended.
  const readable = pro || chat.threads.length > 0;

  useOfferCommands(
    useMemo(
      (): Command[] => [
        {
          id: 'ai.chat',
          menu: 'ai',
          icon: 'message-circle',
          label: t('assist.chat.title'),
          disabled: !noteId,
          run: async () => {
            if (!noteId || !(readable || (await admit()))) return;
            await session.blur();
            if (fitsSidePane) change({ sidePane: true });
            if (!threadId) setAttached([noteId]);
            setOpenedOn(noteId);
          },
        },
      ],
      [
        admit,
        change,
        fitsSidePane,
        noteId,
        readable,
        session,
        setAttached,
        t,
        threadId,
      ],
    ),
  );

  // A sheet gives way to the note that a link in it opens. A pane stays beside that note.
  if (openedOn && !width && openedOn !== noteId) setOpenedOn(undefined);
  const close = () => setOpenedOn(undefined);
  const title = t('assist.chat.title');

  if (!openedOn || !noteId)
    return width > 0 && <View style={{ width }}>{children}</View>;
  const conversation = <Conversation chat={chat} noteId={noteId} />;
  return width > 0 ? (
    <View
      role="complementary"
      aria-label={title}
      style={[styles.pane, { width }]}
    >
      <View style={styles.head}>
        <Text
          role="heading"
          aria-level={2}
          variant="subheading"
          style={styles.title}
        >
          {title}
        </Text>
        <ThreadButtons chat={chat} />
        <IconButton
          icon="x"
          color="muted"
          label={t('assist.chat.close')}
          onPress={close}
        />
      </View>
      {conversation}
    </View>
  ) : (
    <Sheet
      visible
      scroll={false}
      icon="sparkles"
      title={title}
      actions={<ThreadButtons chat={chat} />}
      onClose={close}
    >
      {conversation}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pane: { gap: space.sm, paddingStart: 12 },
  head: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, paddingStart: space.xs },
});
