export interface KeyPress {
  key: string;
  code: string;
  ctrlKey: boolean;
  metaKey: boolean;
  altKey: boolean;
  shiftKey: boolean;
}

/** A browser's key press as `Mod-Alt-Shift-k`, or null without Mod. On a non-Latin layout the key's place names it. */
export function shortcutOf(press: KeyPress, usesCommandKey: boolean) {
  if (!(usesCommandKey ? press.metaKey : press.ctrlKey)) return null;
  const foreign = /^\P{ASCII}$/u.test(press.key) && !press.altKey;
  const key = foreign ? press.code.replace('Key', '') : press.key;
  const held = `${press.altKey ? 'Alt-' : ''}${press.shiftKey ? 'Shift-' : ''}`;
  return `Mod-${held}${key.length === 1 ? key.toLowerCase() : key}` as const;
}
