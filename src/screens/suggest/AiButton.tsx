import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton';
import {
  useCommands,
  useOfferCommands,
  type Command,
} from '../../context/CommandContext';
import { useOpenNote } from '../../context/OpenNoteContext';
import { useOverlay } from '../../context/OverlayContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useAiGate } from '../../hooks/useAiGate';
import { learnFromLibrary } from '../../store/suggest';
import { useNoteSheet } from '../editor/useNoteSheet';
import SuggestSheet from './SuggestSheet';
import { useOrganizeItem } from './useOrganizeItem';

const WARM_AFTER_MS = 3000;

/** The editor's AI menu. It lists every command on offer whose `menu` is 'ai'. */
export default function AiButton() {
  const { t } = useTranslation();
  const ws = useWorkspace();
  const { session, note, readOnly } = useOpenNote();
  const noteId = note?.id;
  const { menu } = useOverlay();
  const { offline, pro, admit } = useAiGate();
  const showSheet = useNoteSheet();
  const organize = useOrganizeItem();
  const commands = useCommands().filter(command => command.menu === 'ai');

  useOfferCommands(
    useMemo(
      (): Command[] => [
        {
          id: 'ai.suggest',
          menu: 'ai',
          icon: 'tags',
          label: t('suggest.command'),
          disabled: offline || readOnly,
          run: async () => (await admit()) && showSheet(SuggestSheet),
        },
      ],
      [admit, offline, readOnly, showSheet, t],
    ),
  );

  useEffect(() => {
    if (!pro || !noteId) return;
    // So that the first suggestions come at once. A failure shows when they are asked for.
    const timer = setTimeout(
      () => void learnFromLibrary(ws).catch(() => {}),
      WARM_AFTER_MS,
    );
    return () => clearTimeout(timer);
  }, [noteId, pro, ws]);

  return (
    <IconButton
      icon="sparkles"
      color={offline ? 'muted' : 'accent'}
      label={t('suggest.menu')}
      tooltip={t(offline ? 'suggest.offline' : 'suggest.menu')}
      disabled={offline}
      onPress={from => {
        void session.blur();
        menu({
          title: t('suggest.menu'),
          from,
          items: [...commands, { ...organize(), divided: true }],
        });
      }}
    />
  );
}
