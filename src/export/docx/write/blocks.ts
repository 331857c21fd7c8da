import { isRightToLeft } from '../../tree/direction';
import {
  asBlocks,
  element,
  headingLevel,
  isBlock,
  isElement,
  wordsOf,
  type BlockPart,
  type CalloutPart,
  type ElementPart,
  type Part,
} from '../../tree/parts';
import { GAP, type Frame } from './frame';
import { LIST_LEVELS, type Numbering } from './numbering';
import { setting, STEP, wrapped, type Relationships } from './ooxml';
import { checkboxXml, RunWriter, type Shared } from './runs';
import { INSET } from './styles';
import { tableXml } from './tables';

/** What only the first paragraph of a list item or a footnote gets. */
interface Lead {
  numbering?: string;
  runs?: string;
}

const TONES = {
  info: 'accent',
  tip: 'accent',
  success: 'success',
  warning: 'warning',
  danger: 'danger',
  quote: 'muted',
} as const;

const setIn = (frame: Frame, by: number): Frame => ({
  ...frame,
  indent: Math.min(frame.indent + by, Math.round(frame.width * 0.6)),
});

/** Writes paragraphs and tables. */
export class BlockWriter {
  private readonly text: RunWriter;
  private readonly shared: Shared;
  private readonly numbering: Numbering;
  private lead: Lead | undefined;

  constructor(
    shared: Shared,
    numbering: Numbering,
    relationships: Relationships,
  ) {
    this.shared = shared;
    this.numbering = numbering;
    this.text = new RunWriter(shared, relationships);
  }

  /** At least one paragraph. */
  flow(parts: Part[], frame: Frame, lead?: Lead): string {
    const blocks = asBlocks(parts);
    const opensWithText =
      isElement(blocks[0], 'p') || headingLevel(blocks[0]) > 0;
    if (lead ? !opensWithText : blocks.length === 0)
      blocks.unshift(element('p'));
    if (lead) this.lead = lead;
    const written = blocks.map((block, at) => {
      const touches =
        blocks[at - 1]?.kind === 'code' && /code|callout/.test(block.kind);
      return (touches ? GAP : '') + this.block(block, frame);
    });
    return written.join('');
  }

  private paragraph(
    runs: string,
    frame: Frame,
    rtl = false,
    keepsWithNext = false,
  ) {
    const { numbering = '', runs: leading = '' } = this.lead ?? {};
    this.lead = undefined;
    const { style, align } = frame;
    // An item that takes its indent from its list moves when the reader changes its level.
    const indent =
      numbering &&
      frame.depth <= LIST_LEVELS &&
      frame.indent === STEP * frame.depth
        ? 0
        : frame.indent;
    // In a right-to-left paragraph, Word's "left" is the side where lines start.
    const side =
      rtl && align !== 'center' ? (align === 'left' ? 'right' : 'left') : align;
    const layout =
      (style ? setting('pStyle', style) : '') +
      (keepsWithNext ? '<w:keepNext/>' : '') +
      numbering +
      (rtl ? '<w:bidi/>' : '') +
      (indent
        ? `<w:ind w:left="${indent}"${numbering && ` w:hanging="${STEP}"`}/>`
        : '') +
      (align && side ? setting('jc', side) : '');
    return `<w:p>${wrapped('pPr', layout)}${leading}${runs}</w:p>`;
  }

  private line(
    { children, id }: ElementPart,
    frame: Frame,
    keepsWithNext = false,
  ) {
    const runs = this.text.runs(children, {
      ...frame.font,
      room: frame.width - frame.indent,
    });
    const marked = id ? this.text.bookmark(id, runs) : runs;
    return this.paragraph(
      marked,
      frame,
      isRightToLeft(wordsOf(children)),
      keepsWithNext,
    );
  }

  private block(part: BlockPart, frame: Frame): string {
    switch (part.kind) {
      case 'code':
        return this.paragraph(this.text.code(part), {
          ...setIn(frame, frame.style === 'Callout' ? 0 : INSET),
          style: 'SourceCode',
        });
      case 'callout':
        return this.box(part, { ...setIn(frame, INSET), style: 'Callout' });
      case 'embed':
        return this.box(
          { tone: 'info', title: [part.link], children: part.children },
          { ...setIn(frame, STEP), style: 'EmbeddedNote' },
        );
      case 'element':
        return this.element(part, {
          ...frame,
          align: part.attributes?.align ?? frame.align,
        });
    }
  }

  private box(
    { tone, title, children }: Omit<CalloutPart, 'kind'>,
    frame: Frame,
  ) {
    const font = { bold: true, color: this.shared.colors[TONES[tone]] };
    const filled = children.length > 0;
    const head = this.line(element('p', title), { ...frame, font }, filled);
    return head + (filled ? this.flow(children, frame) : '') + GAP;
  }

  private element(part: ElementPart, frame: Frame): string {
    const { tag, children, attributes } = part;
    const level = headingLevel(part);
    if (level) {
      // A heading of the note's own, which has an id, stays one when it serves as the title.
      const style =
        attributes?.class === 'title' && !part.id ? 'Title' : `Heading${level}`;
      return this.line(part, { ...frame, style });
    }
    switch (tag) {
      case 'p':
        if (children.some(isBlock)) return this.flow(children, frame);
        return this.line(
          part,
          attributes?.class === 'property'
            ? { ...frame, style: 'Property' }
            : frame,
        );
      case 'hr':
        return this.paragraph('', { ...frame, style: 'HorizontalLine' });
      case 'pre':
        return this.block(
          { kind: 'code', language: '', text: wordsOf(children) },
          frame,
        );
      case 'blockquote':
        return this.flow(children, { ...setIn(frame, STEP), style: 'Quote' });
      case 'ul':
      case 'ol':
        return this.list(part, frame);
      case 'table':
        return tableXml(part, frame, this.shared.colors.page, (...held) =>
          this.flow(...held),
        );
      case 'dd':
        return this.flow(children, setIn(frame, STEP));
      case 'dt':
      case 'summary':
        return this.flow(children, {
          ...frame,
          font: { ...frame.font, bold: true },
        });
      default:
        return this.flow(children, frame);
    }
  }

  private list({ tag, children, attributes }: ElementPart, outer: Frame) {
    const level = Math.min(outer.depth, LIST_LEVELS - 1);
    const { bullets, tasks } = this.numbering;
    const own =
      tag === 'ol' &&
      this.numbering.numbered(level, Number(attributes?.start ?? 1));
    const frame = {
      ...setIn(outer, STEP),
      depth: outer.depth + 1,
      style: outer.style ?? 'ListParagraph',
    };
    const items = asBlocks(children).map(item => {
      if (!isElement(item) || item.tag !== 'li') return this.block(item, frame);
      const { checked } = item;
      const list = own || (checked === undefined ? bullets : tasks);
      return this.flow(item.children, frame, {
        numbering: wrapped(
          'numPr',
          setting('ilvl', level) + setting('numId', list),
        ),
        runs: checked === undefined ? '' : checkboxXml(checked),
      });
    });
    return items.join('') || GAP;
  }
}
