import { Refusal } from '../utils/refusal';
import { encodeText, exceedsBytes } from './encoding';
import { withoutNoteExtension } from './formats';
import { LIMITS } from './limits';
import { extensionOf, fileNameOf } from './paths';

// Leaves room for the longest extension, so that a title has the same safe name in every format.
const LONGEST_EXTENSION = '.markdown'.length;
const STEM_BYTES = LIMITS.fileNameBytes - LONGEST_EXTENSION;
const FORBIDDEN = /[\p{Cc}\p{Cs}"*:<>?/\\|#%]|^[.~]|\.$/gu;
const RESERVED =
  /^(?:(?:con|prn|aux|nul|com[\d¹²³]|lpt[\d¹²³])(?=\.|$)|(?:desktop\.ini|thumbs\.db)$)/i;
const SUFFIX = /(?: \((?:conflict \d{4}-\d\d-\d\d|\d{1,9})\)){1,2}$/;

/** Equal for names that differ only in letter case or Unicode normal form. */
export const nameKey = (name: string) =>
  /[^ -~]/.test(name)
    ? name.toLowerCase().normalize('NFC').replaceAll('ς', 'σ')
    : name.toLowerCase();

const tidy = (name: string) => name.replace(/\s+/g, ' ').trim();

/** A title as it was typed, made ready to store. Refuses an empty or overlong one. */
export function cleanTitle(typed: string): string {
  const title = tidy(typed.replace(/\p{Cc}/gu, ' ')).normalize('NFC');
  if (!/[^\s\p{Cf}]/u.test(title))
    throw new Refusal('notes.refused.emptyTitle');
  if (Array.from(title).length > LIMITS.titleLength) {
    throw new Refusal('notes.refused.longTitle', { limit: LIMITS.titleLength });
  }
  return title;
}

function fitStem(stem: string): string {
  if (!exceedsBytes(stem, STEM_BYTES)) return stem;
  const suffix = SUFFIX.exec(stem)?.[0] ?? '';
  let room = STEM_BYTES - suffix.length;
  let kept = '';
  for (const character of stem) {
    room -= encodeText(character).length;
    if (room < 0) break;
    kept += character;
  }
  return kept.trimEnd().replace(/\.$/, '-') + suffix;
}

/** A name in letters that every drive and share accepts. */
export function safeSpelling(title: string): string {
  const name = tidy(title.normalize('NFC').replaceAll(': ', ' - '))
    .replace(FORBIDDEN, '-')
    .replace(/_(vti)(?=_)/gi, '-$1')
    .replace(RESERVED, '$&-');
  return name || '-';
}

/** The same, cut short to leave room for an extension. */
export const safeName = (title: string) => fitStem(safeSpelling(title));

/** Appends a suffix such as " (2)", shortening the title if both do not fit. */
export function titleWithSuffix(title: string, suffix: string): string {
  const room = LIMITS.titleLength - suffix.length;
  if (title.length <= room) return title + suffix;
  return Array.from(title).slice(0, room).join('').trimEnd() + suffix;
}

/** The title for the nth note of one name: "Plan", "Plan (2)", and so on. */
export const numberedTitle = (title: string, n: number) =>
  n > 1 ? titleWithSuffix(title, ` (${n})`) : title;

const numberedStem = (title: string, n: number) =>
  n > 1 ? fitStem(`${safeName(title)} (${n})`) : safeName(title);

/** The file name for a title. Raise `n` while the folder has a file with the same `nameKey`. */
export const noteFileName = (title: string, extension: string, n = 1) =>
  numberedStem(title, n) + extension;

/** The same for an attachment, from the name that it came with. */
export function safeFileName(name: string, n = 1): string {
  const extension = extensionOf(name);
  return /^\.[a-z\d]+$/i.test(extension) &&
    extension.length <= LONGEST_EXTENSION
    ? noteFileName(name.slice(0, -extension.length), extension, n)
    : noteFileName(name, '', n);
}

/** The safe name that Joplin's export gives a title. */
const joplinName = (title: string) =>
  title
    .replace(/["'*:<>?/\\|#]/g, '_')
    .replace(/[ .]+$/, '')
    .slice(0, 50)
    .normalize('NFC');

/** A note's title before duplicates are numbered: its file's name, or the header's title which that name stands for. */
export function noteTitle(path: string, headerTitle: string | null): string {
  const stem = withoutNoteExtension(fileNameOf(path));
  if (!headerTitle || headerTitle.length > LIMITS.titleLength * 2) return stem;
  const written = stem.normalize('NFC');
  const safe = safeName(headerTitle);
  if (safe === written || joplinName(headerTitle) === written)
    return headerTitle;
  // "A/B" and "A*B" share a safe name, so the file of the second one is numbered.
  const n = Number(/ \((\d{1,9})\)$/.exec(written)?.[1] ?? 1);
  return safe !== headerTitle && numberedStem(headerTitle, n) === written
    ? headerTitle
    : stem;
}
