import {
  isBlank,
  isElement,
  visitParts,
  wordsOf,
  type ElementPart,
  type Part,
} from './parts';

export interface GridCell {
  part: ElementPart;
  column: number;
  columns: number;
  rows: number;
}

export interface TableGrid {
  rows: GridCell[][];
  outside: Part[];
  /** Each column's share of the page's width. */
  shares: number[];
  /** How far the text must shrink on paper for words to stay whole, from 1 down to a half. */
  scale: number;
}

/** Word's limit. No cell is merged past it. */
export const MOST_COLUMNS = 63;

// In average letters of a table's text.
const PAGE_WIDTH = 86;
const CELL_PADDING = 4;
const LONGEST_WHOLE_WORD = 24;
const LONGEST_LINE = 60;
const PICTURE_WIDTH = 10;

export const sum = (numbers: number[]) =>
  numbers.reduce((all, one) => all + one, 0);

/** The cells of each row. What HTML has put in a table but in no cell, such as a caption, goes to `outside`. */
function cellsOf(part: ElementPart, outside: Part[]): ElementPart[][] {
  const cells: ElementPart[] = [];
  const rows = part.children.flatMap(child => {
    const { tag = '' } = isElement(child) ? child : {};
    if (/^t(?:r|head|body|foot)$/.test(tag))
      return cellsOf(child as ElementPart, outside);
    if (/^t[dh]$/.test(tag)) cells.push(child as ElementPart);
    else if (!isBlank(child)) outside.push(child);
    return [];
  });
  return cells.length > 0 ? [cells, ...rows] : rows;
}

function measure({ children }: ElementPart) {
  const text = wordsOf(children).slice(0, 2000);
  // Chinese and Japanese break anywhere, and each sign is two letters wide.
  const letters = text.replace(/[\u2e80-\u9fff\uff00-\uffef]/g, 'x ');
  let word = Math.max(...letters.split(/\s/).map(one => one.length));
  visitParts(children, part => {
    if (part.kind === 'media') word = Math.max(word, PICTURE_WIDTH);
  });
  const least = Math.min(word, LONGEST_WHOLE_WORD);
  const most = Math.max(least, Math.min(letters.length, LONGEST_LINE));
  return { least: least + CELL_PADDING, most: most + CELL_PADDING };
}

/** Places a table's cells, and fits its columns to a page. */
export function tableGrid(table: ElementPart): TableGrid {
  const least: number[] = [];
  const most: number[] = [];
  const takenUntil: number[] = [];
  const outside: Part[] = [];
  const rows = cellsOf(table, outside).map((cells, index) => {
    let next = 0;
    return cells.map(part => {
      while (takenUntil[next] > index) next++;
      // A cell stops short of one that reaches down from above.
      const wanted = Math.min(
        Number(part.attributes?.colspan ?? 1),
        MOST_COLUMNS - next,
      );
      let columns = 1;
      while (columns < wanted && !(takenUntil[next + columns] > index))
        columns++;
      const cell = {
        part,
        column: next,
        columns,
        rows: next < MOST_COLUMNS ? Number(part.attributes?.rowspan ?? 1) : 1,
      };
      const width = measure(part);
      for (; next < cell.column + cell.columns; next++) {
        takenUntil[next] = index + cell.rows;
        least[next] = Math.max(least[next] ?? 0, width.least / cell.columns);
        most[next] = Math.max(most[next] ?? 0, width.most / cell.columns);
      }
      return cell;
    });
  });

  const needed = sum(least);
  const spare = Math.max(0, PAGE_WIDTH - needed);
  const stretch = Math.min(1, spare / (sum(most) - needed || 1));
  const widths = least.map((own, at) => own + (most[at] - own) * stretch);
  const total = sum(widths);
  return {
    rows,
    outside,
    shares: widths.map(width => width / total),
    scale: Math.max(0.5, Math.min(1, PAGE_WIDTH / needed)),
  };
}
