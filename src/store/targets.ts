import { isKnownFile, withoutNoteExtension } from '../notes/formats';
import { wikiSpelling, wikiTarget } from '../notes/links/edit';
import type { LinkedNote } from './noteRows';
import { candidatesFor, resolverOver } from './resolver';
import type { WorkspaceStore } from './types';

/** What to write between brackets, in the note at `fromPath`, for each note: its title, unless that leads to a namesake. */
export async function targetsFor(
  ws: WorkspaceStore,
  notes: readonly LinkedNote[],
  fromPath: string,
): Promise<string[]> {
  const choices = notes.map(({ title, path }) =>
    [wikiTarget(title), withoutNoteExtension(path), path, `/${path}`].map(
      wikiSpelling,
    ),
  );
  const resolve = resolverOver(
    await candidatesFor(
      ws.store,
      ws,
      choices.flat().map(target => ({ target })),
    ),
  );
  return choices.map(
    (targets, n) =>
      targets.find(
        target =>
          !isKnownFile(target) &&
          resolve({ kind: 'wiki', target }, fromPath)?.id === notes[n].id,
      ) ?? targets[0],
  );
}
