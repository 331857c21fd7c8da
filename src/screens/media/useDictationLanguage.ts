import { useTranslation } from 'react-i18next';
import type { GestureResponderEvent } from 'react-native';
import { useOverlay } from '../../context/OverlayContext';
import { useSettings } from '../../context/SettingsContext';
import { spokenLanguages } from '../../locales/spokenLanguages';

/** Without the extensions, such as a calendar, that a recogniser would not know. */
const deviceLanguage = new Intl.DateTimeFormat()
  .resolvedOptions()
  .locale.split('-u-')[0];

export function useDictationLanguage() {
  const { t } = useTranslation();
  const { menu } = useOverlay();
  const { settings, change } = useSettings();
  const language = settings.dictationLanguage ?? deviceLanguage;
  const nameOf = (tag: string | null) =>
    spokenLanguages[tag ?? ''] ?? t('media.dictation.deviceLanguage');

  const choose = (from: GestureResponderEvent) =>
    menu({
      title: t('media.dictation.language'),
      from,
      items: [null, ...Object.keys(spokenLanguages)].map(tag => ({
        label: nameOf(tag),
        checked: tag === settings.dictationLanguage,
        run: () => change({ dictationLanguage: tag }),
      })),
    });

  return { language, name: nameOf(language), choose };
}
