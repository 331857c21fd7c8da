import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton';
import { useOverlay, type MenuItem } from '../../context/OverlayContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { nearDay } from '../../locales/dates';
import { removeThread } from '../../store/chats';
import type { ChatState } from './useChat';

export default function ThreadButtons({ chat }: { chat: ChatState }) {
  const { t } = useTranslation();
  const ws = useWorkspace();
  const { attempt, confirm, menu } = useOverlay();
  const { threads, threadId, openThread } = chat;
  const title = t('assist.chat.earlier');

  async function remove() {
    const sure = await confirm({
      title: t('assist.chat.deleteQuestion'),
      message: t('assist.chat.deleteMessage'),
      confirm: t('common.delete'),
      danger: true,
    });
    if (!sure || !threadId) return;
    await openThread(null);
    await removeThread(ws, threadId);
  }

  const items = (): MenuItem[] => [
    ...threads.map(thread => ({
      label: thread.title,
      detail: nearDay(thread.updatedAt),
      checked: thread.id === threadId,
      run: () => openThread(thread.id),
    })),
    {
      icon: 'trash-2',
      label: t('assist.chat.delete'),
      danger: true,
      divided: true,
      disabled: !threadId,
      run: remove,
    },
  ];

  return (
    threads.length > 0 && (
      <>
        <IconButton
          icon="history"
          color="muted"
          label={title}
          onPress={from => menu({ title, from, items: items() })}
        />
        <IconButton
          icon="message-circle-plus"
          color="muted"
          label={t('assist.chat.new')}
          disabled={!threadId}
          onPress={() => attempt(() => openThread(null))}
        />
      </>
    )
  );
}
