import type { EditorState } from '@codemirror/state';
import type { Command } from '@codemirror/view';
import type { Span } from '../../src/notes/types';
import { closestTo } from '../dom';
import { edit } from '../text/edits';
import { RenderedWidget } from '../text/renderedWidget';
import { nodesAt } from './language';

export const EMPTY_TABLE = '|  |  |\n| --- | --- |\n|  |  |';

/** The words of each cell of a row, which starts at `offset`. */
function cellsOf(row: string, offset: number): Span[] {
  const cells = [];
  let at = offset;
  const parts = row.split(/(?<!\\)\|/);
  for (const [index, part] of parts.entries()) {
    const words = part.trim();
    const from = at + (words ? part.indexOf(words) : Math.min(1, part.length));
    const outside =
      index === 0
        ? /^[\s>]*$/.test(part)
        : index === parts.length - 1 && !words;
    if (!outside) cells.push({ from, to: from + words.length });
    at += part.length + 1;
  }
  return cells;
}

/** A table's cells by row, without the row of dashes. */
function gridOf(source: string, offset: number) {
  return source
    .split('\n')
    .map(row => cellsOf(row, (offset += row.length + 1) - row.length - 1))
    .filter((_, index) => index !== 1);
}

export class TableWidget extends RenderedWidget {
  protected offsetOf(click: MouseEvent) {
    const cell = closestTo<HTMLTableCellElement>(click, 'th, td');
    const row = cell && gridOf(this.source, 0).at(cell.closest('tr')!.rowIndex);
    return (row?.[cell!.cellIndex] ?? row?.at(-1))?.to ?? 0;
  }
}

function tableAtCursor(state: EditorState) {
  const { head } = state.selection.main;
  const table = nodesAt(state, state.doc.lineAt(head).to, -1).find(
    ({ name }) => name === 'Table',
  );
  if (!table || state.readOnly) return null;
  const grid = gridOf(state.sliceDoc(table.from, table.to), table.from);
  const lead = /^[\s>]*/.exec(state.doc.lineAt(table.to).text)![0];
  const rowAfter = (from: number) => ({
    changes: { from, insert: `\n${lead}|${'  |'.repeat(grid[0].length)}` },
    selection: { anchor: from + lead.length + 3 },
  });
  return { table, grid, head, rowAfter };
}

/** Selects the next or the previous cell. Past the last one it adds a row. */
export const stepCell =
  (step: 1 | -1): Command =>
  view => {
    const found = tableAtCursor(view.state);
    if (!found) return false;
    const cells = found.grid.flat();
    const current = cells.findLastIndex(({ from }) => from <= found.head);
    const next = cells.at(Math.max(0, current + step));
    return edit(
      view,
      next
        ? { selection: { anchor: next.from, head: next.to } }
        : found.rowAfter(found.table.to),
    );
  };

/** Enter in a cell adds a row below, and in an empty last row leaves the table. After a row it is only Enter. */
export const continueTable: Command = view => {
  const found = tableAtCursor(view.state);
  if (!found) return false;
  const { doc } = view.state;
  const { from, to, text, number } = doc.lineAt(found.head);
  if (found.head === from || found.head === to) return false;
  if (to === found.table.to && /^[\s|]*$/.test(text)) {
    return edit(view, {
      changes: { from, to, insert: '\n' },
      selection: { anchor: from + 1 },
    });
  }
  const inHeader = from <= found.table.from;
  return edit(view, found.rowAfter(inHeader ? doc.line(number + 1).to : to));
};
