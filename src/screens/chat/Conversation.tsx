import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { AI_TEXT_LIMIT } from '../../../contract/ai';
import Banner from '../../components/Banner';
import EmptyState from '../../components/EmptyState';
import Progress from '../../components/Progress';
import Text from '../../components/Text';
import { explain } from '../../locales/explain';
import { useStyles, type Look } from '../../theme/look';
import { radius } from '../../theme/tokens';
import Composer from './Composer';
import ContextChips from './ContextChips';
import Reply from './Reply';
import type { ChatState } from './useChat';

interface Props {
  chat: ChatState;
  noteId: string;
}

export default function Conversation({ chat, noteId }: Props) {
  const { t } = useTranslation();
  const styles = useStyles(styleSheet);
  const scroller = useRef<ScrollView>(null);
  const { messages, busy, error } = chat;
  const last = messages.at(-1);
  const title =
    chat.threads.find(({ id }) => id === chat.threadId)?.title ??
    t('assist.chat.title');
  const retry = () => void chat.ask(null);

  return (
    <>
      {last ? (
        <ScrollView
          ref={scroller}
          role="log"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.thread}
          onContentSizeChange={() =>
            scroller.current?.scrollToEnd({ animated: false })
          }
        >
          {messages.map(({ id, role, text }) =>
            role === 'user' ? (
              <Text key={id} selectable color="onTonal" style={styles.question}>
                {text}
              </Text>
            ) : (
              <Reply
                key={id}
                text={text}
                noteId={noteId}
                title={title}
                onRetry={id === last.id && !busy ? retry : undefined}
              />
            ),
          )}
          {busy && <Progress label={t('assist.chat.thinking')} />}
          {chat.cut && (
            <Banner message={t('assist.chat.cut', { limit: AI_TEXT_LIMIT })} />
          )}
        </ScrollView>
      ) : (
        <EmptyState
          icon="message-circle"
          title={t('assist.chat.empty')}
          message={t('assist.chat.emptyMessage')}
        />
      )}
      {(error ?? chat.unanswered) && (
        <Banner
          kind={error ? 'error' : 'info'}
          message={error ? explain(error) : t('assist.chat.unanswered')}
          action={
            last?.role === 'user'
              ? { label: t('assist.chat.retry'), onPress: retry }
              : undefined
          }
        />
      )}
      <ContextChips
        noteId={noteId}
        attached={chat.attached}
        onChange={chat.setAttached}
      />
      <Composer chat={chat} />
    </>
  );
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    thread: { gap: 12 },
    question: {
      alignSelf: 'flex-end',
      maxWidth: '88%',
      overflow: 'hidden',
      paddingHorizontal: 14,
      paddingVertical: 10,
      borderRadius: radius.card,
      backgroundColor: colors.tonal,
    },
  });
