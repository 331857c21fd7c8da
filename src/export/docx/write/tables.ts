import { isRightToLeft } from '../../tree/direction';
import { wordsOf, type ElementPart, type Part } from '../../tree/parts';
import {
  MOST_COLUMNS,
  sum,
  tableGrid,
  type GridCell,
} from '../../tree/tableGrid';
import { GAP, type Frame } from './frame';
import { setting, shading, wrapped } from './ooxml';
import { TABLE_POINTS } from './styles';

const CELL_MARGIN = 100;

const length = (name: string, twips: number) =>
  `<w:${name} w:w="${twips}" w:type="dxa"/>`;

/** A table as wide as its frame. Columns past Word's limit go on in another table under it. */
export function tableXml(
  table: ElementPart,
  frame: Frame,
  headingShade: string,
  flow: (parts: Part[], frame: Frame) => string,
): string {
  const { rows, shares, scale, outside } = tableGrid(table);
  const total = frame.width - frame.indent;
  const font = scale < 1 ? { points: TABLE_POINTS * scale } : undefined;
  const margin = Math.round(CELL_MARGIN * scale * scale);

  /** Without `starts`, it is the lower part of a merged cell. */
  function cellXml(width: number, cell?: GridCell, starts = false) {
    const heads = cell?.part.tag === 'th';
    const layout =
      length('tcW', width) +
      (cell && cell.columns > 1 ? setting('gridSpan', cell.columns) : '') +
      (cell && cell.rows > 1
        ? setting('vMerge', starts ? 'restart' : 'continue')
        : '') +
      (heads ? shading(headingShade) : '');
    const content = flow(cell && starts ? cell.part.children : [], {
      width: Math.max(width - 2 * margin, 20),
      indent: 0,
      depth: 0,
      style: heads ? 'TableHeading' : 'TableText',
      align: cell?.part.attributes?.align,
      font,
    });
    return wrapped('tc', wrapped('tcPr', layout) + content);
  }

  function columnsXml(first: number) {
    const own = shares.slice(first, first + MOST_COLUMNS);
    const widths = own.map(share => Math.floor((share / sum(own)) * total));
    const above: { cell: GridCell; row: number }[] = [];
    const rowsXml = rows.map((cells, row) => {
      if (first > 0 && cells[cells.length - 1].column < first) return '';
      for (const cell of cells) above[cell.column] = { cell, row };
      let xml = '';
      for (let column = 0; column < widths.length;) {
        const last = above[first + column];
        const cell =
          last && row < last.row + last.cell.rows ? last.cell : undefined;
        const width = sum(widths.slice(column, (column += cell?.columns ?? 1)));
        xml += cellXml(width, cell, last?.row === row);
      }
      const repeats = row === 0 && cells.every(cell => cell.part.tag === 'th');
      return wrapped(
        'tr',
        (repeats ? '<w:trPr><w:tblHeader/></w:trPr>' : '') + xml,
      );
    });
    const layout =
      setting('tblStyle', 'TableGrid') +
      (isRightToLeft(wordsOf(rows[0].map(cell => cell.part)))
        ? '<w:bidiVisual/>'
        : '') +
      `${length('tblW', total)}${length('tblInd', frame.indent)}<w:tblLayout w:type="fixed"/>` +
      wrapped('tblCellMar', length('left', margin) + length('right', margin)) +
      (rowsXml[0].includes('<w:tblHeader/>')
        ? '<w:tblLook w:val="0020" w:firstRow="1"/>'
        : '');
    const grid = widths.map(width => `<w:gridCol w:w="${width}"/>`).join('');
    return (
      wrapped(
        'tbl',
        wrapped('tblPr', layout) + wrapped('tblGrid', grid) + rowsXml.join(''),
      ) + GAP
    );
  }

  let xml = outside.length > 0 ? flow(outside, frame) : '';
  for (let first = 0; first < shares.length; first += MOST_COLUMNS)
    xml += columnsXml(first);
  return xml || GAP;
}
