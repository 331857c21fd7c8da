import { textNodes } from '../../../notes/rich/nodes';
import type { RichAttrs, RichMark, RichNode } from '../../../notes/rich/types';
import { openableAddress } from '../../tree/references';
import { childAt, descendants, textIn, type XmlNode } from '../xml';
import { isOn, type Formatting } from './formatting';
import type { PackagePart } from './package';
import { equationText, shifted, symbolText } from './signs';

/** What the text of a paragraph needs from the document around it. */
export interface Surroundings {
  formatting: Formatting;
  relationships: PackagePart['relationships'];
  /** The blocks in a text box. */
  blocksIn: (box: XmlNode) => RichNode[];
  /** The number under which a footnote, an endnote or a comment is listed at the end. */
  numberOf: (kind: string, id?: string) => number | undefined;
  /** These fill in the `src` or the `href` once the whole document has been read. */
  wantPicture: (path: string, attrs: RichAttrs) => void;
  wantJump: (bookmark: string, attrs: RichAttrs) => void;
}

/** Deleted and moved-away text, the older of two forms of one thing, a reading aid, and settings. */
export const UNREAD = /^(?:del|moveFrom|Fallback|rt|\w+Pr)$/;

const SIGNS = new Map(
  Object.entries({ tab: '\t', ptab: '\t', cr: '\n', noBreakHyphen: '\u2011' }),
);

/** Reads the runs of paragraphs. Pictures and text boxes come out as blocks among the text. */
export class InlineReader {
  private readonly around: Surroundings;
  /** A field, such as a table of contents, may go on over many paragraphs. */
  private readonly fields: {
    code: string;
    showing: boolean;
    link?: RichMark;
  }[] = [];
  private nodes: RichNode[] = [];

  constructor(around: Surroundings) {
    this.around = around;
  }

  read(paragraph: XmlNode): RichNode[] {
    const outer = this.nodes;
    const nodes = (this.nodes = []);
    this.children(paragraph);
    this.nodes = outer;
    return nodes;
  }

  private children(parent: XmlNode, link?: RichMark) {
    for (const node of parent.children) {
      const { name, attributes } = node;
      if (name === 'r') this.run(node, link);
      else if (name === 'oMath') this.text(equationText(node), []);
      else if (name === 'fldSimple')
        this.children(node, this.fieldLink(attributes.instr ?? '') ?? link);
      else if (name === 'hyperlink') {
        const target = this.around.relationships.get(attributes.id)?.target;
        this.children(node, this.link(target, attributes.anchor));
      } else if (!UNREAD.test(name)) this.children(node, link);
    }
  }

  private link(target?: string, anchor?: string): RichMark | undefined {
    if (target) {
      const href = openableAddress(anchor ? `${target}#${anchor}` : target);
      return href ? { type: 'link', attrs: { href } } : undefined;
    }
    if (!anchor) return undefined;
    const attrs = {};
    this.around.wantJump(anchor, attrs);
    return { type: 'link', attrs };
  }

  private fieldLink(code: string) {
    const target = /^HYPERLINK\b(?: "([^"]*)"| ([^\s\\"]+))?/i.exec(
      code.replace(/\s+/g, ' ').trim(),
    );
    return target
      ? this.link(target[1] ?? target[2], /\\l +"([^"]*)"/.exec(code)?.[1])
      : undefined;
  }

  private text(text: string, marks: RichMark[]) {
    if (this.fields.at(-1)?.showing === false) return;
    for (const node of textNodes(text, marks)) {
      const last = this.nodes.at(-1);
      const alike =
        (last?.marks?.length ?? 0) === marks.length &&
        marks.every(
          ({ type, attrs }, at) =>
            type === last?.marks?.[at].type && attrs === last.marks[at].attrs,
        );
      if (alike && last?.text && node.text) last.text += node.text;
      else this.nodes.push(node);
    }
  }

  private run(run: XmlNode, outerLink?: RichMark) {
    const look = this.around.formatting.run(run);
    const write = (text: string) => {
      const link = outerLink ?? this.fields.at(-1)?.link;
      const types = look.marks.filter(type => !link || type !== 'underline');
      const marks = [...(link ? [link] : []), ...types.map(type => ({ type }))];
      this.text(shifted(text, look.shift), marks);
    };
    const take = (node: XmlNode) => {
      const { name, attributes } = node;
      const field = this.fields.at(-1);
      if (name === 'fldChar') this.fieldMark(node);
      else if (name === 'instrText' && field) field.code += textIn(node);
      else if (look.hidden || UNREAD.test(name)) return;
      else if (name === 't') write(textIn(node).replace(/\r?\n/g, ' '));
      else if (name === 'br') write(attributes.type === 'page' ? ' ' : '\n');
      else if (name === 'sym') write(symbolText(node));
      else if (name === 'symEx')
        write(
          String.fromCodePoint(
            parseInt(attributes.char ?? '', 16) % 0x110000 || 32,
          ),
        );
      else if (name.endsWith('Reference')) {
        const number = this.around.numberOf(
          name.replace('Reference', ''),
          attributes.id,
        );
        if (number) this.text(`[${number}]`, []);
      } else if (/^(?:drawing|pict|object)$/.test(name))
        this.drawing(node, descendants(node, 'docPr')[0]?.attributes.descr);
      else if (name === 'r') this.run(node, outerLink);
      else if (SIGNS.has(name)) write(SIGNS.get(name) ?? '');
      else node.children.forEach(take);
    };
    run.children.forEach(take);
  }

  private fieldMark(mark: XmlNode) {
    const kind = mark.attributes.fldCharType;
    const field = this.fields.at(-1);
    if (kind === 'begin') {
      const box = childAt(mark, 'ffData', 'checkBox');
      if (box)
        this.text(
          isOn(childAt(box, 'checked') ?? childAt(box, 'default')) ? '☒' : '☐',
          [],
        );
      this.fields.push({ code: '', showing: false, link: field?.link });
    } else if (kind === 'separate' && field) {
      field.showing = true;
      field.link = this.fieldLink(field.code) ?? field.link;
    } else {
      this.fields.pop();
    }
  }

  private drawing(node: XmlNode, description = '') {
    const { name, attributes } = node;
    if (name === 'txbxContent') {
      for (const block of this.around.blocksIn(node)) this.nodes.push(block);
    } else if (attributes.hr) {
      this.nodes.push({ type: 'horizontalRule' });
    } else if (name === 'blip' || name === 'imagedata') {
      const vector = descendants(node, 'svgBlip')[0]?.attributes.embed;
      const picture = this.around.relationships.get(
        attributes.embed || vector || attributes.link || attributes.id,
      );
      if (!picture) return;
      const attrs = {
        src: picture.target,
        alt: description.replace(/\s+/g, ' ').trim(),
      };
      if (!picture.external) this.around.wantPicture(picture.target, attrs);
      if (!picture.external || /^https?:/i.test(attrs.src))
        this.nodes.push({ type: 'image', attrs });
    } else if (name !== 'Fallback') {
      for (const child of node.children)
        this.drawing(child, attributes.alt ?? description);
    }
  }
}
