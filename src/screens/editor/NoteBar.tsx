import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../components/IconButton';
import Segmented from '../../components/Segmented';
import { useCommands, type Command } from '../../context/CommandContext';
import { useEditorSession } from '../../context/OpenNoteContext';
import { useOverlay } from '../../context/OverlayContext';
import { goBack } from '../../navigation/go';
import type { Note } from '../../store/types';
import AiButton from '../suggest/AiButton';
import NoteStatus from './NoteStatus';
import { commandsNamed } from './useNoteCommands';
import type { PaneLayout } from './usePaneLayout';

const MODES = ['write', 'split', 'read'] as const;

interface Shared {
  layout: PaneLayout;
  commands: readonly Command[];
}

const Actions = memo(function Actions({
  title,
  format,
  layout,
  commands,
}: Shared & Pick<Note, 'title' | 'format'>) {
  const { t } = useTranslation();
  const session = useEditorSession();
  const { attempt, menu } = useOverlay();
  const items = useCommands()
    .filter(command => command.menu === 'note')
    .sort((a, b) => Number(a.danger ?? false) - Number(b.danger ?? false));
  const segmented = format === 'markdown' && layout.canSplit && !layout.compact;
  const buttons = commandsNamed(commands, [
    !segmented && 'note.read',
    'note.focusMode',
    !layout.compact && 'note.wordWrap',
    layout.sideWidth ? 'note.history' : !layout.narrow && 'note.contents',
    !layout.compact && 'note.export',
    !layout.sideWidth && 'note.sidePane',
  ]);

  return (
    <>
      {segmented && (
        <Segmented
          label={t('editor.mode.label')}
          options={MODES.map(value => ({
            value,
            label: t(`editor.mode.${value}`),
          }))}
          value={layout.mode}
          onChange={layout.setMode}
          style={styles.modes}
        />
      )}
      {buttons.map(({ id, icon = 'circle', label, checked, disabled, run }) => (
        <IconButton
          key={id}
          keepsFocus
          icon={icon}
          label={label}
          active={checked}
          disabled={disabled}
          onPress={() => attempt(run)}
        />
      ))}
      <AiButton />
      <IconButton
        icon="ellipsis-vertical"
        label={t('editor.menu')}
        onPress={from => {
          void session.blur();
          menu({ title, items, from });
        }}
      />
    </>
  );
});

export default function NoteBar({
  note,
  ...shared
}: Shared & { note: Note | null }) {
  const { t } = useTranslation();
  const { phone, cramped } = shared.layout;
  return (
    <View style={[styles.bar, !cramped && styles.tall]}>
      <IconButton
        icon="arrow-left"
        color={phone ? 'text' : 'muted'}
        label={t('common.back')}
        onPress={goBack}
      />
      {note && <NoteStatus note={note} layout={shared.layout} />}
      {note && <Actions title={note.title} format={note.format} {...shared} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6 },
  tall: { minHeight: 60 },
  modes: { marginHorizontal: 6 },
});
