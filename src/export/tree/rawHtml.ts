// HTML that a note holds is never passed on. It is rebuilt as parts, from the tags and attributes allowed here.
import { decodeHTML, decodeHTMLAttribute } from 'entities/decode';
import { parseTag } from 'xss';
import { LIMITS } from '../../notes/limits';
import { BLOCK_TAGS, element, type Part } from './parts';
import { addressLink, addressMedia } from './references';

const names = (list: string) => new Set(list.split(' '));

const INLINE_TAGS = names(
  'abbr bdi br cite code del em kbd mark q rp rt ruby small span strong sub sup u wbr',
);
const EMPTY_TAGS = names('br hr wbr');
const UNSHOWN = names('script style template svg object noscript head');
/** Left out without a trace. Any other tag is shown as text, which `List<String>` or `<input>` is meant to be. */
const SKIPPED = names('body col colgroup html meta picture track !doctype');
const SYNONYMS = new Map(
  Object.entries({
    b: 'strong',
    i: 'em',
    var: 'em',
    dfn: 'em',
    s: 'del',
    strike: 'del',
    ins: 'u',
    tt: 'code',
    samp: 'code',
    font: 'span',
    big: 'span',
    center: 'div',
    section: 'div',
    article: 'div',
    aside: 'div',
    header: 'div',
    footer: 'div',
    main: 'div',
    nav: 'div',
    address: 'div',
  }),
);
/** The open tags that a new one ends, where their end tags were left out. */
const ENDS = new Map([
  ['p', names('p')],
  ['li', names('p li')],
  ['dt', names('p dt dd')],
  ['dd', names('p dt dd')],
  ['td', names('p td th')],
  ['th', names('p td th')],
  ['tr', names('p td th tr')],
  ['tbody', names('p td th tr thead')],
]);
const ATTRIBUTE =
  /([^\s"'<>/=]+)(?:\s{0,9}=\s{0,9}(?:"([^"]*)"|'([^']*)'|([^\s>]+)))?/g;
const KEPT_ATTRIBUTES = Object.entries({
  align: /^(?:left|right|center)$/,
  colspan: /^[1-9]\d?$/,
  rowspan: /^[1-9]\d{0,2}$/,
  start: /^\d{1,9}$/,
  dir: /^(?:ltr|rtl)$/,
  lang: /^[a-z-]{2,20}$/i,
  open: /^(?:open)?$/,
  title: /./,
});
const KEPT_STYLE =
  /^(?:color|background(?:-color)?|text-align) ?: ?(?:#?[a-z\d]{1,24}|(?:rgb|hsl)a?\([\d.,% /]{1,40}\))$/i;

function readAttributes(html: string): Map<string, string> {
  const [, ...found] = html.matchAll(ATTRIBUTE);
  return new Map(
    found.map(([, name, double, single, bare]) => [
      name.toLowerCase(),
      decodeHTMLAttribute(double ?? single ?? bare ?? ''),
    ]),
  );
}

/** The attributes that can do no harm, each only with a value of its own kind. */
export function keptAttributes(
  valueOf: (name: string) => string | undefined,
): Record<string, string> {
  const kept: Record<string, string> = {};
  for (const [name, shape] of KEPT_ATTRIBUTES) {
    const value = valueOf(name);
    if (value !== undefined && shape.test(value)) kept[name] = value;
  }
  const style = valueOf('style')
    ?.split(';')
    .map(rule => rule.trim())
    .filter(rule => KEPT_STYLE.test(rule))
    .join(';');
  return style ? { ...kept, style } : kept;
}

/** Collects the children of one Markdown element. Tags that were opened inside it end with it. */
export class PartCollector {
  readonly parts: Part[] = [];
  private readonly open: { name: string; children: Part[] }[] = [];
  private readonly unshown = new Map<
    string,
    { among: Part[]; at: number; depth: number }
  >();
  private readonly from: string;

  constructor(noteId: string) {
    this.from = noteId;
  }

  add(part: Part) {
    (this.open.at(-1)?.children ?? this.parts).push(part);
  }

  /** `readText` finds the links and tags in the text between the tags. */
  addHtml(html: string, readText: (text: string) => Part[], line?: number) {
    const addText = (written: string) => {
      const text = decodeHTML(written);
      const inside = (tag: string) => this.open.some(own => own.name === tag);
      if (inside('pre') || inside('code')) this.add(text);
      else if (this.open.length > 0 ? text : text.trim()) {
        readText(text.replace(/[ \t\n]+/g, ' ')).forEach(one => this.add(one));
      }
      return '';
    };
    parseTag(
      html.replace(/<!--[^]*?(?:-->|$)/g, ''),
      (_from, _to, name, tag, closing) => {
        if (!this.takeTag(name, tag, closing, line)) addText(tag);
        return '';
      },
      addText,
    );
  }

  private enter(name: string, part: Part & { children: Part[] }) {
    if (this.open.length >= LIMITS.nesting) return;
    this.add(part);
    this.open.push({ name, children: part.children });
  }

  private takeTag(name: string, html: string, ends: boolean, line?: number) {
    const tag = SYNONYMS.get(name) ?? name;
    const isPlain = BLOCK_TAGS.has(tag) || INLINE_TAGS.has(tag);
    const isAddressed = /^(?:a|img|audio|video|source|iframe)$/.test(name);
    if (UNSHOWN.has(name)) return this.takeUnshown(name, ends);
    if (!isPlain && !isAddressed) return SKIPPED.has(name);
    if (ends) {
      const depth = this.open.map(own => own.name).lastIndexOf(name);
      if (depth >= 0) this.open.length = depth;
    } else if (isAddressed) {
      this.takeAddressed(name, readAttributes(html));
    } else {
      while (ENDS.get(name)?.has(this.open.at(-1)?.name ?? '')) this.open.pop();
      const written = readAttributes(html);
      if (name === 'center') written.set('align', 'center');
      if (written.has('color'))
        written.set('style', `color:${written.get('color')}`);
      const attributes = keptAttributes(key => written.get(key));
      const part = { ...element(tag, [], attributes), line };
      if (EMPTY_TAGS.has(tag)) this.add(part);
      else this.enter(name, part);
    }
    return true;
  }

  /** Such a tag is a word in a sentence until its end tag comes. Then it goes, with all that is between them. */
  private takeUnshown(name: string, ends: boolean): boolean {
    const start = this.unshown.get(name);
    if (ends && start) {
      start.among.splice(start.at);
      this.open.splice(start.depth);
      return this.unshown.delete(name);
    }
    const among = this.open.at(-1)?.children ?? this.parts;
    if (!ends)
      this.unshown.set(name, {
        among,
        at: among.length,
        depth: this.open.length,
      });
    return false;
  }

  private takeAddressed(name: string, attributes: Map<string, string>) {
    const src = attributes.get('src');
    if (name === 'a') {
      const href = attributes.get('href');
      this.enter(
        name,
        href ? addressLink(href, [], this.from) : element('span'),
      );
    } else if (src && name === 'iframe') {
      this.add(addressLink(src, [attributes.get('title') || src], this.from));
    } else if (src) {
      const kind = name === 'audio' || name === 'video' ? name : 'image';
      const alt = attributes.get('alt') ?? '';
      const part = addressMedia(src, alt, this.from, kind);
      const width = /^([1-9]\d{0,3})(?:px;?)?$/.exec(
        attributes.get('width') ?? '',
      );
      const sized = width && typeof part === 'object' && part.kind === 'media';
      this.add(sized ? { ...part, width: Number(width[1]) } : part);
    }
  }
}
