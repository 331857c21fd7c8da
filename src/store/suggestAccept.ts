import { withTags, type Choice } from '../suggest/choice';
import { editNotes } from './edits';
import { LIST, list } from './sql';
import type { Undoable, WorkspaceStore } from './types';

/** These tags are not offered for this note again. */
export async function dismissTags(
  ws: WorkspaceStore,
  id: string,
  tags: readonly string[],
): Promise<Undoable> {
  const change = (sql: string) =>
    ws.store.transaction(tx => tx.run(sql, [list(tags), id]));
  await change(
    `INSERT OR IGNORE INTO suggest_dismissed SELECT n.key, tags.value FROM ${LIST} tags, notes n WHERE n.id = ?`,
  );
  return {
    undo: () =>
      change(
        `DELETE FROM suggest_dismissed WHERE tag IN ${LIST} AND note = (SELECT key FROM notes WHERE id = ?)`,
      ),
  };
}

/** Adds the chosen tags and gives the chosen titles, to all the notes or to none. */
export const acceptChoices = (
  ws: WorkspaceStore,
  choices: ReadonlyMap<string, Choice>,
  options: { rewriteLinks: boolean; keepTime?: boolean },
) =>
  editNotes(
    ws,
    Array.from(choices.keys()),
    note => {
      const { title, tags } = choices.get(note.id)!;
      return { text: withTags(note, tags), title: title ?? undefined };
    },
    options,
  );

/** One undo for several changes, which takes the last back first. */
export const together = (changes: readonly Undoable[]): Undoable => ({
  async undo() {
    for (const change of [...changes].reverse()) await change.undo();
  },
});
