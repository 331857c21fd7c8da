import { bodyOf, withEdits } from './parts';
import { editRich } from './rich/file';
import { everyNode } from './rich/nodes';
import { scanText } from './scan/blocks';
import type { NoteText } from './types';

/** Ticks or clears one checkbox, counted from 0 in reading order. */
export function toggleTask(note: NoteText, index: number): string {
  if (note.format === 'rich') {
    return editRich(note.text, file => {
      const item = everyNode(file.blocks)
        .filter(node => node.type === 'taskItem')
        .at(index);
      if (item) item.attrs = { ...item.attrs, checked: !item.attrs?.checked };
    });
  }
  const task = scanText(bodyOf(note), note.format).tasks.at(index);
  if (!task) return note.text;
  const insert = task.done ? ' ' : 'x';
  return withEdits(note, [{ from: task.at, to: task.at + 1, insert }]);
}
