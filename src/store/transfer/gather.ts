import { LIMITS, MEGABYTE } from '../../notes/limits';
import { safeName } from '../../notes/names';
import { joinPath } from '../../notes/paths';
import type { SourceFile } from '../../platform/ports/files';
import { Refusal } from '../../utils/refusal';
import type { Incoming } from '../attachments';
import { depthOf } from '../folderRows';
import { sortedByCodePoint } from '../spelling';
import { orSkip, type Skipped, tooManyFiles } from './report';
import { zipEntries } from './zipEntries';

/** A picked file, and its path in the workspace. */
export interface Entry {
  path: string;
  file: Incoming;
}

// Dot-folders, and what macOS and Windows leave lying about.
const LITTER =
  /(?:^|\/)(?:\.[^/]*\/|__MACOSX\/|\._|~\$|(?:\.DS_Store|Thumbs\.db|desktop\.ini)$)/i;
const OUTSIDE = /^\/|^[a-z]:\/|(?:^|[/\\])\.\.(?:[/\\]|$)|\0/i;

/** Drops litter and paths that lead outside, then the one folder that holds all the rest, if there is one. */
function entriesOf(
  files: readonly Incoming[],
  skipped: Skipped[],
  isPicked: boolean,
): Entry[] {
  const entries = files.flatMap(file => {
    if (OUTSIDE.test(file.path)) {
      skipped.push({ path: file.path, kind: 'outside' });
      return [];
    }
    const path = file.path
      .split('/')
      .filter(name => name && name !== '.')
      .join('/');
    // A dot-folder that was itself picked is wanted.
    return LITTER.test(isPicked ? path.slice(path.indexOf('/') + 1) : path)
      ? []
      : { path, file };
  });
  const top = /^[^/]*\//.exec(entries[0]?.path ?? '')?.[0];
  if (!top || !entries.every(({ path }) => path.startsWith(top)))
    return entries;
  return entries.map(({ path, file }) => ({
    path: path.slice(top.length),
    file,
  }));
}

export function checkTotalSize(bytes: number): void {
  if (bytes > LIMITS.importBytes) {
    throw new Refusal('transfer.refused.tooLarge', {
      limit: LIMITS.importBytes / MEGABYTE / 1024,
    });
  }
}

/** What was picked, with each picked ZIP opened, in the order in which notes are taken: by depth, then by path. */
export async function gather(
  picked: readonly SourceFile[],
  skipped: Skipped[],
): Promise<Entry[]> {
  const isZip = ({ path }: SourceFile) => /^[^/]+\.zip$/i.test(path);
  let entries = entriesOf(
    picked.filter(file => !isZip(file)),
    skipped,
    true,
  );
  for (const zip of picked.filter(isZip)) {
    const inside = entriesOf(
      (await orSkip(skipped, zip.path, () => zipEntries(zip))) ?? [],
      skipped,
      false,
    );
    checkTotalSize(inside.reduce((bytes, { file }) => bytes + file.size, 0));
    const folder =
      picked.length > 1 ? safeName(zip.path.slice(0, -'.zip'.length)) : '';
    entries = entries.concat(
      inside.map(({ path, file }) => ({ path: joinPath(folder, path), file })),
    );
  }
  if (entries.length > LIMITS.importFiles) throw tooManyFiles();
  return sortedByCodePoint(
    entries,
    ({ path }) => String(depthOf(path)).padStart(5, '0') + path,
  );
}
