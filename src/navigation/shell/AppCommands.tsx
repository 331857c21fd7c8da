import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatIcons, formatsOnOffer } from '../../components/formatIcons';
import { useOfferCommands, type Command } from '../../context/CommandContext';
import { useFilter } from '../../context/FilterContext';
import { useOverlay } from '../../context/OverlayContext';
import { useSettings } from '../../context/SettingsContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useFolders } from '../../hooks/useLibrary';
import { useNewNote } from '../../hooks/useNewNote';
import Palette from '../../screens/palette/Palette';
import { localDay } from '../../store/calendar';
import { dailyNote, pickAtRandom } from '../../store/resurface';
import { useOrganizeItem } from '../../screens/suggest/useOrganizeItem';
import { useWorkspaceExport } from '../../screens/transfer/useWorkspaceExport';
import { useLook } from '../../theme/look';
import { goTo, showNote, showView } from '../go';
import { views } from '../views';
import { useNewFolder } from './useFolderActions';

/** A filter on a folder that has been deleted would hide every note, with no chip to take it off. */
function useDropLostFolder() {
  const { filter, change } = useFilter();
  const { data: folders } = useFolders();
  const lost =
    filter.folderId !== null &&
    folders?.every(({ id }) => id !== filter.folderId);
  useEffect(() => {
    if (lost) change({ folderId: null });
  }, [change, lost]);
}

/** The commands that are on offer wherever a workspace is open. */
export default function AppCommands() {
  const { t } = useTranslation();
  const { settings, change } = useSettings();
  const { defaultFormat } = settings;
  const ws = useWorkspace();
  const { filter } = useFilter();
  const { present, toast } = useOverlay();
  const { dark } = useLook();
  const newNote = useNewNote();
  const exportWorkspace = useWorkspaceExport();
  const organize = useOrganizeItem();
  const newFolder = useNewFolder();
  useDropLostFolder();

  useOfferCommands(
    useMemo(
      (): Command[] => [
        {
          id: 'palette',
          icon: 'command',
          label: t('library.palette.title'),
          shortcut: 'Mod-k',
          run: () => present(close => <Palette onClose={close} />),
        },
        {
          id: 'newNote',
          icon: 'plus',
          label: t('library.newNote'),
          // A browser keeps Mod-n for its own new window.
          shortcut: 'Mod-j',
          run: () => newNote(),
        },
        ...formatsOnOffer.map(format => ({
          id: `newNote.${format}`,
          icon: formatIcons[format],
          label: t(`library.newAs.${format}`),
          run: () => newNote({ format }),
        })),
        {
          id: 'todaysNote',
          icon: 'calendar-check',
          label: t('library.todaysNote'),
          menu: 'library',
          shortcut: 'Mod-Shift-d',
          run: async () => {
            const day = localDay(Date.now());
            showNote((await dailyNote(ws, day, defaultFormat)).id);
          },
        },
        {
          id: 'randomNote',
          icon: 'shuffle',
          label: t('library.randomNote'),
          menu: 'library',
          run: async () => {
            const id = await pickAtRandom(ws, filter);
            if (id) showNote(id);
            else toast(t('library.noMatch.title'));
          },
        },
        {
          id: 'search',
          icon: 'search',
          label: t('library.search'),
          shortcut: 'Mod-Shift-f',
          run: () => goTo('Search'),
        },
        {
          id: 'replace',
          icon: 'replace-all',
          label: t('tools.replace.command'),
          menu: 'library',
          run: () => goTo('Replace', {}),
        },
        {
          id: 'audit',
          icon: 'stethoscope',
          label: t('library.goTo', { view: t('tools.audit.title') }),
          run: () => goTo('Audit'),
        },
        {
          id: 'tags',
          icon: 'tags',
          label: t('tools.tags.manage'),
          run: () => goTo('Tags'),
        },
        ...views.map(({ name, icon }) => ({
          id: `view.${name}`,
          icon,
          label: t('library.goTo', { view: t(`library.view.${name}`) }),
          run: () => showView(name),
        })),
        {
          id: 'newFolder',
          icon: 'folder-plus',
          label: t('library.folder.new'),
          run: () => newFolder(null),
        },
        { id: 'organize', menu: 'library', ...organize() },
        {
          id: 'import',
          icon: 'file-down',
          label: t('library.import'),
          menu: 'library',
          run: () => goTo('Import'),
        },
        {
          id: 'exportWorkspace',
          icon: 'file-archive',
          label: t('transfer.export.title'),
          menu: 'library',
          run: exportWorkspace,
        },
        {
          id: 'toggleTheme',
          icon: dark ? 'sun' : 'moon',
          label: t('library.toggleTheme'),
          run: () => change({ mode: dark ? 'light' : 'dark' }),
        },
        {
          id: 'trash',
          icon: 'trash-2',
          label: t('library.goTo', { view: t('library.trash.title') }),
          run: () => goTo('Trash'),
        },
        {
          id: 'workspaces',
          icon: 'layers',
          label: t('workspaces.title'),
          run: () => goTo('Workspaces'),
        },
        {
          id: 'settings',
          icon: 'settings',
          label: t('settings.title'),
          shortcut: 'Mod-,',
          run: () => goTo('Settings'),
        },
      ],
      [
        change,
        dark,
        exportWorkspace,
        defaultFormat,
        filter,
        newFolder,
        newNote,
        organize,
        present,
        t,
        toast,
        ws,
      ],
    ),
  );
  return null;
}
