import { isInline, richNode, trimmed } from '../../../notes/rich/nodes';
import type { RichNode } from '../../../notes/rich/types';
import { MOST_COLUMNS } from '../../tree/tableGrid';
import { childAt, descendants, valueAt, type XmlNode } from '../xml';
import { isOn } from './formatting';
import { InlineReader, UNREAD, type Surroundings } from './inline';
import { nest, type Placed } from './nesting';

const CHECKBOX = /^([☐☑☒])\ufe0f?\s*/;
const ALIGNMENTS = new Map<string | undefined, string>([
  ['center', 'center'],
  ['right', 'right'],
  ['end', 'right'],
]);

const linesOf = (nodes: RichNode[]) =>
  nodes.map(node => node.text ?? '\n').join('');

const codeBlock = (text: string) =>
  richNode('codeBlock', text ? [{ type: 'text', text }] : []);

const columnsAt = (node: XmlNode, ...path: string[]) =>
  Math.min(
    MOST_COLUMNS,
    Math.max(0, Math.floor(Number(valueAt(node, ...path))) || 0),
  );

/** Reads the paragraphs and tables of one part of a document. */
export class BlockReader {
  /** The words of the heading that each bookmark stands at. */
  readonly headings = new Map<string | undefined, string>();
  private readonly inline: InlineReader;
  private readonly formatting: Surroundings['formatting'];
  private bookmarks: XmlNode[] = [];

  constructor(around: Omit<Surroundings, 'blocksIn'>) {
    this.formatting = around.formatting;
    this.inline = new InlineReader({
      ...around,
      blocksIn: box => this.read(box),
    });
  }

  read(container: XmlNode): RichNode[] {
    const sequence: Placed[] = [];
    let code: { text: string; placed: Placed } | undefined;
    const take = (node: XmlNode) => {
      if (node.name === 'p') {
        const { line, ...placed } = this.paragraph(node);
        // Word and LibreOffice make a paragraph of each line of code. pandoc and Quipu make one of each block.
        if (code && line !== undefined) {
          code.text += `\n${line}`;
          code.placed.blocks = [codeBlock(code.text)];
          return;
        }
        code = line === undefined ? undefined : { text: line, placed };
        sequence.push(placed);
      } else if (node.name === 'tbl') {
        code = undefined;
        const indent =
          Number(childAt(node, 'tblPr', 'tblInd')?.attributes.w) || 0;
        sequence.push({ blocks: this.table(node), indent, quote: false });
      } else if (node.name === 'bookmarkStart') {
        this.bookmarks.push(node);
      } else if (!UNREAD.test(node.name)) {
        node.children.forEach(take);
      }
    };
    container.children.forEach(take);
    return nest(sequence);
  }

  private paragraph(paragraph: XmlNode): Placed & { line?: string } {
    const { heading, code, ruled, mark, quote, indent } =
      this.formatting.paragraph(paragraph);
    const bookmarks = this.bookmarks.splice(0);
    const nodes = this.inline.read(paragraph);
    if (code && nodes.every(isInline)) {
      const text = linesOf(nodes);
      return {
        blocks: [codeBlock(text)],
        mark,
        quote,
        indent,
        line: text.includes('\n') ? undefined : text,
      };
    }
    if (heading) {
      for (const { attributes } of [
        ...bookmarks,
        ...descendants(paragraph, 'bookmarkStart'),
      ]) {
        this.headings.set(attributes.name, linesOf(nodes).trim());
      }
    }

    const box = heading ? null : CHECKBOX.exec(nodes[0]?.text ?? '');
    if (box) nodes[0].text = box.input.slice(box[0].length);
    const sign = (box ?? CHECKBOX.exec(mark?.sign ?? ''))?.[1];
    const blocks: RichNode[] = [];
    const words: RichNode[] = [];
    const endWords = () => {
      const content = trimmed(words.splice(0));
      if (content.length === 0) return;
      blocks.push(
        heading
          ? richNode('heading', content, { level: heading })
          : richNode('paragraph', content),
      );
    };
    for (const node of nodes) {
      if (!isInline(node)) endWords();
      (isInline(node) ? words : blocks).push(node);
    }
    endWords();
    if (ruled && blocks.length === 0 && !quote)
      blocks.push({ type: 'horizontalRule' });
    // The number of a heading is not a list, and neither is an item whose text was deleted.
    if (
      heading ||
      (blocks.length === 0 && childAt(paragraph, 'pPr', 'rPr', 'del'))
    )
      return { blocks, quote, indent: 0 };
    return {
      blocks,
      quote,
      indent,
      mark,
      checked: sign ? sign !== '☐' : undefined,
    };
  }

  private table(table: XmlNode): RichNode[] {
    const rows = descendants(table, 'tr').filter(
      row => !childAt(row, 'trPr', 'del') && descendants(row, 'tc').length > 0,
    );
    const above: ({ rowspan: number; cell: RichNode } | undefined)[] = [];
    const content = rows.map((row, index) => {
      const type =
        index === 0 && this.isHeading(table, rows)
          ? 'tableHeader'
          : 'tableCell';
      let column = columnsAt(row, 'trPr', 'gridBefore');
      const cells = column
        ? [richNode(type, [{ type: 'paragraph' }], { colspan: column })]
        : [];
      for (const source of descendants(row, 'tc')) {
        const colspan = columnsAt(source, 'tcPr', 'gridSpan') || 1;
        const merge = childAt(source, 'tcPr', 'vMerge');
        const merged =
          merge && merge.attributes.val !== 'restart' && above[column];
        const blocks = this.read(source);
        if (merged) {
          merged.cell.attrs = {
            ...merged.cell.attrs,
            rowspan: ++merged.rowspan,
          };
          for (const block of blocks) merged.cell.content?.push(block);
        } else {
          const align = ALIGNMENTS.get(valueAt(source, 'p', 'pPr', 'jc'));
          const attrs =
            colspan > 1 || align
              ? { ...(colspan > 1 && { colspan }), ...(align && { align }) }
              : undefined;
          const cell = richNode(
            type,
            blocks.length > 0 ? blocks : [{ type: 'paragraph' }],
            attrs,
          );
          above[column] = { rowspan: 1, cell };
          cells.push(cell);
        }
        column += colspan;
      }
      return richNode('tableRow', cells);
    });
    return content.length > 0 ? [richNode('table', content)] : [];
  }

  /** Whether the first row repeats on each page, is set off by the table's style, or is all bold. */
  private isHeading(table: XmlNode, [first, second]: XmlNode[]): boolean {
    if (isOn(childAt(first, 'trPr', 'tblHeader'))) return true;
    const runs = descendants(first, 'r').filter(run => childAt(run, 't'));
    const styled =
      /^(?:1|true)$/.test(
        childAt(table, 'tblPr', 'tblLook')?.attributes.firstRow ?? '',
      ) && this.formatting.setsOffFirstRow(valueAt(table, 'tblPr', 'tblStyle'));
    const isBold = (run: XmlNode) =>
      this.formatting.run(run).marks.includes('bold');
    return (
      second !== undefined && runs.length > 0 && (styled || runs.every(isBold))
    );
  }
}
