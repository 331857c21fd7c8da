import { bodyOf, withEdits } from './parts';
import { editRich } from './rich/file';
import type { RichNode } from './rich/types';
import { scanText } from './scan/blocks';
import type { NoteText } from './types';

const taskItems = (nodes: RichNode[]): RichNode[] =>
  nodes.flatMap(node => [
    ...(node.type === 'taskItem' ? [node] : []),
    ...taskItems(node.content ?? []),
  ]);

/** Ticks or clears one checkbox, counted from 0 in reading order. */
export function toggleTask(note: NoteText, index: number): string {
  if (note.format === 'rich') {
    return editRich(note.text, file => {
      const item = taskItems(file.blocks).at(index);
      if (item) item.attrs = { ...item.attrs, checked: !item.attrs?.checked };
    });
  }
  const task = scanText(bodyOf(note), note.format).tasks.at(index);
  if (!task) return note.text;
  const insert = task.done ? ' ' : 'x';
  return withEdits(note, [{ from: task.at, to: task.at + 1, insert }]);
}
