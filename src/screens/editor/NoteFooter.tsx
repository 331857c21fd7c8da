import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import { useRunCommand, type Command } from '../../context/CommandContext';
import { useEditorSession } from '../../context/OpenNoteContext';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useObserved } from '../../hooks/useObserved';
import type { NoteFormat } from '../../notes/types';
import { useLook } from '../../theme/look';
import { useBacklinkCount } from './links/queries';
import Toolbar from './toolbar/Toolbar';
import { commandsNamed } from './useNoteCommands';
import type { PaneLayout } from './usePaneLayout';

/** The commands that follow the Backlinks chip where there is no side pane. */
const CHIPS = ['note.history', 'note.nearby'];

interface Props {
  noteId: string;
  format: NoteFormat;
  readOnly: boolean;
  layout: PaneLayout;
  commands: readonly Command[];
}

function NoteFooter({ noteId, format, readOnly, layout, commands }: Props) {
  const { t } = useTranslation();
  const { colors } = useLook();
  const run = useRunCommand();
  const inset = useBottomInset();
  const typing = useObserved(useEditorSession().focused);
  const count = useBacklinkCount(noteId);
  const { phone, cramped, sideWidth, mode } = layout;
  const writing = !readOnly && mode !== 'read';

  return (
    <>
      {!sideWidth && !(typing && cramped) && (
        <ChipRow>
          <Chip
            icon="link-2"
            aria-label={t('editor.links.backlinks')}
            label={
              count
                ? t('editor.links.chip', { count })
                : t('editor.links.backlinks')
            }
            onPress={() => run('note.backlinks')}
          />
          {commandsNamed(commands, CHIPS).map(
            ({ id, icon, label, disabled }) => (
              <Chip
                key={id}
                icon={icon}
                label={label}
                disabled={disabled}
                onPress={() => run(id)}
              />
            ),
          )}
          <Chip
            icon="message-circle"
            label={t('assist.chat.title')}
            onPress={() => run('ai.chat')}
          />
        </ChipRow>
      )}
      {writing && <Toolbar format={format} phone={phone} />}
      {phone && (
        <View
          style={{
            height: inset,
            backgroundColor: writing ? colors.card : colors.page,
          }}
        />
      )}
    </>
  );
}

export default memo(NoteFooter);
