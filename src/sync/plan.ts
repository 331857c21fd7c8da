import { formatOf, withoutNoteExtension } from '../notes/formats';
import { noteFileName, titleWithSuffix } from '../notes/names';
import { extensionOf, fileNameOf, folderOf, joinPath } from '../notes/paths';

// The same rules hold between a device and the server, and between the server and a drive. No clock has a say in them.

export interface Version {
  path: string;
  /** A text or its hash. */
  content: string;
  trashed: boolean;
}

export interface Plan {
  result: Version;
  /** Whose content the result has. */
  from: 'ours' | 'theirs';
  /** Both sides were edited, so their content must be kept as a note of its own. */
  copy: boolean;
}

const sameContent = (a: Version, b: Version) =>
  a.content === b.content && formatOf(a.path) === formatOf(b.path);

/** Where a note lies in the Trash is not worth telling. */
export const sameVersion = (a: Version, b: Version) =>
  sameContent(a, b) &&
  a.trashed === b.trashed &&
  (a.trashed || a.path === b.path);

/** What becomes of a file, given the version that both sides last agreed on. Without one, both count as edited. */
export function reconcile(
  base: Version | null,
  ours: Version,
  theirs: Version,
): Plan {
  const edited = (side: Version) => !base || !sameContent(base, side);
  const insists = (side: Version) =>
    !side.trashed && (edited(side) || Boolean(base?.trashed));
  const trashed =
    (ours.trashed || theirs.trashed) && !insists(ours) && !insists(theirs);

  const keepsOurs =
    edited(ours) &&
    !sameContent(ours, theirs) &&
    !(ours.trashed && edited(theirs));
  const source = keepsOurs ? ours : theirs;
  const named = ours.path === base?.path ? theirs : ours;
  // The extension says how to read the content, so it goes with that and not with the name.
  const path =
    formatOf(named.path) === formatOf(source.path)
      ? named.path
      : withoutNoteExtension(named.path) + extensionOf(source.path);

  return {
    result: { path, content: source.content, trashed },
    from: keepsOurs ? 'ours' : 'theirs',
    copy: keepsOurs && edited(theirs) && !theirs.trashed,
  };
}

const MOST_UNASKED_DELETIONS = 20;
/** How many of them the question names. */
export const SAMPLE_OF_DELETED = 8;

export const isMassDeletion = (deleted: number, of: number) =>
  deleted > MOST_UNASKED_DELETIONS || (of >= 4 && deleted > of / 2);

/** Beside the note at `path`, with the extension of the version at `theirPath`. `day` is YYYY-MM-DD. */
export function conflictPath(path: string, theirPath: string, day: string) {
  const stem = withoutNoteExtension(fileNameOf(path));
  return joinPath(
    folderOf(path),
    noteFileName(
      titleWithSuffix(stem, ` (conflict ${day})`),
      extensionOf(theirPath),
    ),
  );
}

/** The day in the name of a conflict copy, or null for any other path. */
export const conflictDayOf = (path: string) =>
  / \(conflict (\d{4}-\d\d-\d\d)\)(?: \(\d{1,9}\))?$/.exec(
    withoutNoteExtension(path),
  )?.[1] ?? null;
