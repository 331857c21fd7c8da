import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatIcons, formatsOnOffer } from '../../components/formatIcons';
import { useOfferCommands, type Command } from '../../context/CommandContext';
import { useFilter } from '../../context/FilterContext';
import { useSettings } from '../../context/SettingsContext';
import { useFolders } from '../../hooks/useLibrary';
import { useNewNote } from '../../hooks/useNewNote';
import { useLook } from '../../theme/look';
import { goTo, showView } from '../go';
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
  const { change } = useSettings();
  const { dark } = useLook();
  const newNote = useNewNote();
  const newFolder = useNewFolder();
  useDropLostFolder();

  useOfferCommands(
    useMemo(
      (): Command[] => [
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
          id: 'search',
          icon: 'search',
          label: t('library.search'),
          shortcut: 'Mod-Shift-f',
          run: () => goTo('Search'),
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
        {
          id: 'import',
          icon: 'file-down',
          label: t('library.import'),
          menu: 'library',
          run: () => goTo('Import'),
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
          id: 'settings',
          icon: 'settings',
          label: t('settings.title'),
          shortcut: 'Mod-,',
          run: () => goTo('Settings'),
        },
      ],
      [change, dark, newFolder, newNote, t],
    ),
  );
  return null;
}
