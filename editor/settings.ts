import type { Appearance, PageCalls } from '../src/editing/protocol';
import type pageStrings from '../src/locales/en/page';

type Settings = Parameters<PageCalls['configure']>[0];

let settings: Settings | undefined;

/** The host configures the page before it opens a note. */
export const appearance = (): Appearance => settings!.appearance;

export const hostShortcuts = () => settings?.shortcuts ?? [];

export const say = (
  key: keyof typeof pageStrings,
  values: Record<string, string> = {},
) =>
  settings!.strings[key].replace(
    /\{\{(\w+)\}\}/g,
    (_, name: string) => values[name],
  );

export function applySettings(next: Settings) {
  settings = next;
  const { colors, dark, textSize, column } = next.appearance;
  const { style, classList } = document.documentElement;
  for (const [role, color] of Object.entries(colors)) {
    style.setProperty(`--${role.replace(/[A-Z]/, '-$&').toLowerCase()}`, color);
  }
  style.setProperty('--column', `${column.width}px`);
  style.setProperty('--side', `${column.side}px`);
  style.fontSize = `${textSize}px`;
  classList.toggle('dark', dark);
}

export const textboxAttributes = (readOnly: boolean) => ({
  role: 'textbox',
  tabindex: '0',
  'aria-label': say('body'),
  'aria-multiline': 'true',
  'aria-readonly': String(readOnly),
  'aria-autocomplete': 'list',
  spellcheck: String(appearance().spellCheck),
  autocorrect: appearance().spellCheck ? 'on' : 'off',
  autocapitalize: 'sentences',
});
