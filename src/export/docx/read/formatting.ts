import { childAt, childrenNamed, valueAt, type XmlNode } from '../xml';

const MONOSPACED =
  /\bmono\b|consolas|courier|menlo|monaco|\bcode\b|lucida console|inconsolata/i;
const QUOTE_STYLE =
  /^(?:(?:intense |block ?)?quote|quotations?|block text|callout)$/;
const CODE_STYLE =
  /^(?:(?:source )?code(?: block)?|html preformatted|preformatted text)$/;
const CODE_CHARACTERS =
  /^(?:verbatim char|source text|(?:html |inline )?code(?: char)?)$/;
const LONGEST_LINEAGE = 20;

export interface ListMark {
  /** Items of one list share it. */
  list: string;
  level: number;
  /** Its own number, in a numbered list. */
  number?: number;
  /** The sign of a bullet. */
  sign: string;
  /** In twips. */
  indent: number;
}

const byAttribute = (nodes: XmlNode[], name: string) =>
  new Map(
    nodes.flatMap(node =>
      node.attributes[name] ? [[node.attributes[name], node] as const] : [],
    ),
  );

export const isOn = (node?: XmlNode) =>
  node !== undefined &&
  !/^(?:0|false|off|none|nil)$/.test(node.attributes.val ?? '');

function indentOf(node?: XmlNode): number | undefined {
  const { left, start = left } = node?.attributes ?? {};
  return start === undefined ? undefined : Number(start) || 0;
}

/** What a document's styles and numbering mean for a paragraph or a run. */
export class Formatting {
  private readonly styles: Map<string | undefined, XmlNode>;
  private readonly lists: Map<string | undefined, XmlNode>;
  private readonly listKinds: Map<string | undefined, XmlNode>;
  private readonly counts = new Map<XmlNode | undefined, number[]>();
  private readonly restarted = new Set<XmlNode>();

  constructor(styles?: XmlNode, numbering?: XmlNode) {
    this.styles = byAttribute(childrenNamed(styles, 'style'), 'styleId');
    this.lists = byAttribute(childrenNamed(numbering, 'num'), 'numId');
    this.listKinds = byAttribute(
      childrenNamed(numbering, 'abstractNum'),
      'abstractNumId',
    );
  }

  /** A style's id is in the writer's language, but the names of built-in styles are always English. */
  private cascade(own: XmlNode | undefined, kind: 'p' | 'r') {
    const lineage: XmlNode[] = [];
    const id = valueAt(own, `${kind}Style`);
    let style = this.styles.get(id);
    for (
      ;
      style && lineage.length < LONGEST_LINEAGE;
      style = this.styles.get(valueAt(style, 'basedOn'))
    ) {
      lineage.push(style);
    }
    const layers = [own, ...lineage.map(one => childAt(one, `${kind}Pr`))];
    const names = [
      ...lineage.map(one => valueAt(one, 'name')),
      id?.replace(/(?<=[a-z])(?=[A-Z\d])/g, ' '),
    ];
    return {
      names: names.flatMap(name => name?.toLowerCase() ?? []),
      find: (...path: string[]) =>
        childAt(
          layers.find(layer => childAt(layer, ...path)),
          ...path,
        ),
    };
  }

  /** Call it once for each paragraph, in order: it counts the items of lists. */
  paragraph(paragraph: XmlNode) {
    const { names, find } = this.cascade(childAt(paragraph, 'pPr'), 'p');
    const [name = ''] = names;
    const outline = Number(find('outlineLvl')?.attributes.val ?? 9) + 1;
    const heading =
      name === 'title'
        ? 1
        : Number(/^heading ([1-9])$/.exec(name)?.[1] ?? outline);
    const mark = this.listMark(
      find('numPr', 'numId')?.attributes.val,
      find('numPr', 'ilvl')?.attributes.val,
    );
    const ownIndent = indentOf(childAt(paragraph, 'pPr', 'ind'));
    return {
      heading:
        heading >= 1 && heading <= 9 ? Math.min(Math.floor(heading), 6) : 0,
      quote: names.some(one => QUOTE_STYLE.test(one)),
      code: names.some(one => CODE_STYLE.test(one)),
      ruled: isOn(find('pBdr', 'bottom')),
      indent: ownIndent ?? (mark?.indent || (indentOf(find('ind')) ?? 0)),
      mark,
    };
  }

  run(run: XmlNode) {
    const { names, find } = this.cascade(childAt(run, 'rPr'), 'r');
    const code =
      names.some(name => CODE_CHARACTERS.test(name)) ||
      MONOSPACED.test(find('rFonts')?.attributes.ascii ?? '');
    // Google Docs highlights by shading. Greys are what pasting from a web page leaves behind.
    const shade = childAt(run, 'rPr', 'shd')?.attributes.fill ?? '';
    const shaded = /^[\da-f]{6}$/i.test(shade) && !/^(.).\1.\1.$/i.test(shade);
    const marks = Object.entries({
      bold: isOn(find('b')),
      italic: isOn(find('i')),
      strike: isOn(find('strike')) || isOn(find('dstrike')),
      underline: isOn(find('u')),
      highlight: isOn(find('highlight')) || shaded,
      code,
    });
    return {
      marks: marks.flatMap(([type, on]) => (on ? type : [])),
      shift: find('vertAlign')?.attributes.val,
      hidden: isOn(find('vanish')),
    };
  }

  setsOffFirstRow(tableStyle?: string): boolean {
    return childrenNamed(this.styles.get(tableStyle), 'tblStylePr').some(
      ({ attributes }) => attributes.type === 'firstRow',
    );
  }

  private listMark(list?: string, depth = '0'): ListMark | undefined {
    const kindOf = (node?: XmlNode) =>
      this.listKinds.get(valueAt(node, 'abstractNumId'));
    const own = this.lists.get(list);
    if (!list || !own || !/^\d$/.test(depth)) return undefined;
    const linked = this.styles.get(valueAt(kindOf(own), 'numStyleLink'));
    const kind = kindOf(
      this.lists.get(valueAt(linked, 'pPr', 'numPr', 'numId')) ?? own,
    );
    const atDepth = (node: XmlNode) => node.attributes.ilvl === depth;
    const override = childrenNamed(own, 'lvlOverride').find(atDepth);
    const format =
      childAt(override, 'lvl') ?? childrenNamed(kind, 'lvl').find(atDepth);

    // Lists of one kind count on from each other, unless one says to start again.
    const level = Number(depth);
    const counts = (this.counts.get(kind) ?? []).slice(0, level + 1);
    const restart =
      override && !this.restarted.has(override)
        ? valueAt(override, 'startOverride')
        : undefined;
    if (override) this.restarted.add(override);
    const next = Number(
      restart ??
        (level in counts ? counts[level] + 1 : valueAt(format, 'start')),
    );
    counts[level] = Number.isSafeInteger(next) && next >= 0 ? next : 1;
    this.counts.set(kind, counts);

    const sign = valueAt(format, 'lvlText') ?? '•';
    const counted =
      sign.includes('%') &&
      !/^(?:bullet|none)$/.test(valueAt(format, 'numFmt') ?? '');
    const indent = indentOf(childAt(format, 'pPr', 'ind')) ?? 0;
    return {
      list,
      level,
      sign,
      indent,
      number: counted ? counts[level] : undefined,
    };
  }
}
