import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AI_ACTIONS, AI_TONES, type AiAction } from '../../../contract/assist';
import { useOfferCommands, type Command } from '../../context/CommandContext';
import { useOverlay } from '../../context/OverlayContext';
import { useAiGate } from '../../hooks/useAiGate';
import { usePreference } from '../../hooks/usePreference';
import type { Glyph } from '../../theme/glyphs';
import type { Wish } from './proposal';

const icons: Record<AiAction, Glyph> = {
  grammar: 'spell-check',
  rewrite: 'pen-line',
  summarize: 'align-left',
  expand: 'maximize-2',
  shorten: 'minimize-2',
  translate: 'languages',
  actionItems: 'list-todo',
};

const LANGUAGES = [
  'English',
  'Spanish',
  'French',
  'German',
  'Portuguese',
  'Chinese',
  'Japanese',
  'Korean',
];

/** Puts the writing actions in the AI menu. Each asks what it must know, and then calls `start`. */
export function useActionCommands(
  writable: boolean,
  start: (wish: Wish) => void,
) {
  const { t } = useTranslation();
  const { menu, prompt } = useOverlay();
  const { admit, offline } = useAiGate();
  const [languages, setLanguages] = usePreference(
    'assist.languages',
    LANGUAGES,
  );

  const commands = useMemo((): Command[] => {
    function translate(targetLang: string | null) {
      if (!targetLang) return;
      setLanguages(
        [...new Set([targetLang, ...languages])].slice(0, LANGUAGES.length),
      );
      start({ action: 'translate', targetLang });
    }

    function begin(action: AiAction) {
      if (action === 'rewrite') {
        const items = AI_TONES.map(tone => ({
          label: t(`assist.tone.${tone}`),
          run: () => start({ action, tone }),
        }));
        menu({ title: t('assist.chooseTone'), items });
      } else if (action === 'translate') {
        const title = t('assist.chooseLanguage');
        const question = {
          title,
          label: t('assist.language'),
          confirm: t('assist.action.translate'),
          maxLength: 40,
        };
        const items = [
          ...languages.map(label => ({ label, run: () => translate(label) })),
          {
            label: t('assist.otherLanguage'),
            divided: true,
            run: () => prompt(question).then(translate),
          },
        ];
        menu({ title, items });
      } else {
        start({ action });
      }
    }

    return AI_ACTIONS.map(action => ({
      id: `ai.${action}`,
      menu: 'ai',
      icon: icons[action],
      label: t(`assist.action.${action}`),
      divided: action === 'grammar',
      disabled: offline || !writable,
      run: async () => (await admit()) && begin(action),
    }));
  }, [
    admit,
    languages,
    menu,
    offline,
    prompt,
    setLanguages,
    start,
    t,
    writable,
  ]);

  useOfferCommands(commands);
}
