import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import ExportSheet from '../../components/export/ExportSheet';
import { useNoteActions } from '../../components/useNoteActions';
import { useOfferCommands, type Command } from '../../context/CommandContext';
import { useOpenNote } from '../../context/OpenNoteContext';
import { useSettings } from '../../context/SettingsContext';
import { goBack, goTo } from '../../navigation/go';
import HistorySheet from '../history/HistorySheet';
import NearbySheet from '../graph/nearby/NearbySheet';
import ContentsSheet from './ContentsSheet';
import ConvertSheet from './ConvertSheet';
import BacklinksSheet from './links/BacklinksSheet';
import HeaderSheet from './properties/HeaderSheet';
import PropertiesSheet from './properties/PropertiesSheet';
import { useNoteSheet } from './useNoteSheet';
import type { PaneLayout } from './usePaneLayout';

/** The open note's rows of the command table. Those with a `menu` are in the note's menu; the bar and the chips name theirs. */
export function useNoteCommands(layout: PaneLayout): readonly Command[] {
  const { t } = useTranslation();
  const { session, note, readOnly } = useOpenNote();
  const { settings, change } = useSettings();
  const actionsFor = useNoteActions();
  const showSheet = useNoteSheet();
  const { id, format, favorite = false } = note ?? {};

  const commands = useMemo(() => {
    if (!id) return [];
    const { mode, setMode, canSplit, fitsSidePane } = layout;
    const { focusMode, wordWrap, sidePane } = settings;
    const actions = actionsFor([id], favorite);
    const otherMode = mode === 'read' ? 'write' : 'read';
    const editable = !readOnly;
    const menu = 'note';
    const menuIf = (wanted: boolean) => (wanted ? menu : undefined);

    const rows: (Command | false)[] = [
      format === 'markdown' && {
        id: 'note.read',
        label: t(`editor.mode.${otherMode}`),
        icon: mode === 'read' ? 'pen-line' : 'book-open',
        shortcut: 'Mod-e',
        run: () => setMode(otherMode),
      },
      format === 'markdown' &&
        canSplit && {
          id: 'note.split',
          menu: menuIf(layout.compact),
          label: t('editor.mode.sideBySide'),
          icon: 'columns-2',
          checked: mode === 'split',
          run: () => setMode(mode === 'split' ? 'write' : 'split'),
        },
      format === 'plain' && {
        id: 'note.focusMode',
        label: t('editor.focusMode'),
        icon: 'focus',
        checked: focusMode,
        run: () => change({ focusMode: !focusMode }),
      },
      format === 'plain' && {
        id: 'note.wordWrap',
        menu,
        label: t('editor.wordWrap'),
        icon: 'wrap-text',
        checked: wordWrap,
        run: () => change({ wordWrap: !wordWrap }),
      },
      format !== 'plain' && {
        id: 'note.contents',
        menu: menuIf(layout.narrow),
        label: t('editor.contents.title'),
        icon: 'list-tree',
        run: () => showSheet(ContentsSheet),
      },
      {
        id: 'note.backlinks',
        menu: menuIf(layout.low),
        label: t('editor.links.backlinks'),
        icon: 'link-2',
        shortcut: 'Mod-Shift-l',
        run: () => showSheet(BacklinksSheet),
      },
      {
        id: 'note.nearby',
        menu: menuIf(layout.low),
        label: t('graph.nearby.title'),
        icon: 'waypoints',
        run: () => showSheet(NearbySheet),
      },
      editable && {
        id: 'note.save',
        label: t('editor.save.now'),
        icon: 'check',
        shortcut: 'Mod-s',
        run: () => session.flush(),
      },
      editable && { id: 'note.favorite', menu, ...actions.favorite },
      editable && { id: 'note.tag', ...actions.tag },
      editable && {
        id: 'note.properties',
        menu,
        label: t('editor.properties.title'),
        icon: 'sliders-horizontal',
        shortcut: 'Mod-;',
        run: () => showSheet(PropertiesSheet),
      },
      editable && {
        id: 'note.header',
        menu: menuIf(format === 'plain'),
        label: t('editor.header.edit'),
        icon: 'file-code',
        run: () => showSheet(HeaderSheet),
      },
      editable && {
        id: 'note.replace',
        menu,
        label: t('tools.replace.title'),
        icon: 'replace',
        shortcut: 'Mod-f',
        run: () => goTo('Replace', { noteId: id }),
      },
      editable && { id: 'note.move', menu, ...actions.move },
      {
        id: 'note.history',
        menu,
        label: t('history.title'),
        icon: 'history',
        shortcut: 'Mod-Shift-y',
        run: () => showSheet(HistorySheet),
      },
      {
        id: 'note.export',
        menu,
        label: t('export.command'),
        icon: 'share',
        shortcut: 'Mod-Shift-e',
        run: () => showSheet(ExportSheet),
      },
      editable && {
        id: 'note.convert',
        menu,
        label: t('editor.convert.command'),
        icon: 'arrow-left-right',
        run: () => showSheet(ConvertSheet),
      },
      fitsSidePane && {
        id: 'note.sidePane',
        label: t(`editor.sidePane.${sidePane ? 'hide' : 'show'}`),
        icon: sidePane ? 'panel-right-close' : 'panel-right-open',
        shortcut: 'Mod-.',
        run: () => change({ sidePane: !sidePane }),
      },
      editable && {
        id: 'note.trash',
        menu,
        ...actions.trash,
        run: async () => (await actions.trash.run()) && goBack(),
      },
    ];
    return rows.filter(row => row !== false);
  }, [
    t,
    id,
    format,
    favorite,
    readOnly,
    layout,
    settings,
    change,
    session,
    actionsFor,
    showSheet,
  ]);

  useOfferCommands(commands);
  return commands;
}

/** Those of `ids` that are on offer, in that order. */
export const commandsNamed = (
  commands: readonly Command[],
  ids: readonly (string | false)[],
) => ids.flatMap(id => commands.filter(command => command.id === id));
