import { formatOf } from '../formats';
import { decodePath, extensionOf, isExternal } from '../paths';

export interface Address {
  /** The decoded path. Empty for a jump within the note. */
  target: string;
  anchor: string | null;
  isNote: boolean;
  /** How many characters of the written address spell the target. */
  length: number;
}

/** Whether a path names a note: by a note's extension, or by having none. */
export const isNotePath = (path: string) =>
  formatOf(path) !== null ||
  !(
    /(?:^|\/)\.{0,2}$/.test(path) || /^\.\d?[a-z]\w*$/i.test(extensionOf(path))
  );

/** Without the backslashes that Markdown puts before signs. */
export const unescaped = (text: string) =>
  text.replace(/\\([!-/:-@[-`{-~])/g, '$1');

/** Reads the address of a Markdown link or a `src`. Null if it leads outside the workspace. */
export function readAddress(written: string): Address | null {
  if (isExternal(written)) return null;
  const hash = written.indexOf('#');
  const beforeHash = hash < 0 ? written : written.slice(0, hash);
  // "photo.png?raw=true" has a query, and "Why?.md" has none.
  const path = beforeHash.replace(/(\.\w{1,8})\?.*$/s, '$1');
  // A backslash before a letter escapes nothing: the path was written on Windows.
  const slashed = /\\[\p{L}\p{N}]/u.test(path)
    ? path.replace(/\\+/g, '/')
    : unescaped(path);
  const target = decodePath(slashed.replaceAll('&amp;', '&')).trim();
  const anchor = (hash >= 0 && decodePath(written.slice(hash + 1))) || null;
  return { target, anchor, isNote: isNotePath(target), length: path.length };
}
