import { decodeHTMLStrict } from 'entities/decode';
import type { Token } from 'marked';
import { mediaKindOf } from '../formats';
import type { MarkdownToken } from '../markdownTokens';
import { encodePath } from '../paths';
import { byPosition, splice } from '../splice';
import { scanInline, type WikiLink } from '../syntax';
import type { Loss } from './losses';
import { textNodes } from './nodes';
import type { RichMark, RichNode } from './types';

/** Invisible. Rich text has no backslash, so this is what keeps `\#word` from being a tag and `\[[A]]` a link. */
export const WORD_JOINER = '\u2060';

const MARK_OF_TAG = new Map(
  Object.entries({
    b: 'bold',
    strong: 'bold',
    i: 'italic',
    em: 'italic',
    s: 'strike',
    del: 'strike',
    u: 'underline',
    mark: 'highlight',
    code: 'code',
  }),
);

const withMark = (marks: RichMark[], mark: RichMark) =>
  [...marks.filter(own => own.type !== mark.type), mark].sort((a, b) =>
    a.type < b.type ? -1 : 1,
  );

const mediaNode = (
  src: string,
  alt?: string | null,
  title?: string | null,
): RichNode => ({
  type: mediaKindOf(src) ?? 'image',
  attrs: { src, ...(alt && { alt }), ...(title && { title }) },
});

function attribute(tag: string, name: string): string {
  const match = new RegExp(
    `\\s${name}=(?:"([^"]*)"|'([^']*)'|([^\\s>]+))`,
    'i',
  ).exec(tag);
  return match ? decodeHTMLStrict(match[1] ?? match[2] ?? match[3]) : '';
}

/** `text` has a joiner after each escaped sign. Keeps those without which it would gain a tag or a link. */
function withNeededJoiners(text: string): string {
  const parts = text.split(/(?<=[#[])\u2060/);
  if (parts.length === 1) return text;
  let length = 0;
  const joined = new Set(
    parts.slice(0, -1).map(part => (length += part.length)),
  );
  const plain = parts.join('');
  const { links, tags } = scanInline(plain);
  const edits = [...links, ...tags].sort(byPosition).flatMap(found => {
    const at = found.from + (plain[found.from] === '!' ? 2 : 1);
    return joined.has(at) || joined.has(at + 1)
      ? { from: at, to: at, insert: WORD_JOINER }
      : [];
  });
  return splice(plain, edits);
}

/** Inline tokens as text, breaks and media. The media are blocks, which the caller must lift out. */
export function readInline(tokens: Token[], losses: Set<Loss>): RichNode[] {
  const nodes: RichNode[] = [];
  let htmlMarks: RichMark[] = [];

  function addText(text: string, marks: RichMark[]) {
    for (const node of textNodes(text, htmlMarks.reduce(withMark, marks))) {
      const last = nodes.at(-1);
      if (
        last?.text &&
        node.text &&
        JSON.stringify(last.marks) === JSON.stringify(node.marks)
      ) {
        last.text += node.text;
      } else {
        nodes.push(node);
      }
    }
  }

  function addSource(raw: string, marks: RichMark[], loss: Loss) {
    losses.add(loss);
    addText(raw, marks);
  }

  function addHtml(raw: string, marks: RichMark[]) {
    const [, slash, name = ''] = /^<(\/?)(\w+)/.exec(raw.toLowerCase()) ?? [];
    const href = name === 'a' && attribute(raw, 'href');
    const type =
      href || (slash && name === 'a') ? 'link' : MARK_OF_TAG.get(name);
    if (type && !slash) {
      htmlMarks = withMark(
        htmlMarks,
        href ? { type, attrs: { href } } : { type },
      );
    } else if (htmlMarks.some(mark => mark.type === type)) {
      htmlMarks = htmlMarks.filter(mark => mark.type !== type);
    } else if (name === 'br') {
      addText('\n', marks);
    } else if (['img', 'audio', 'video', 'source'].includes(name)) {
      const src = attribute(raw, 'src');
      if (src)
        nodes.push(
          mediaNode(src, attribute(raw, 'alt'), attribute(raw, 'title')),
        );
    } else {
      addSource(raw, marks, raw.startsWith('<!--') ? 'comments' : 'html');
    }
  }

  function addWikiLink(
    { embed, target, label }: WikiLink,
    raw: string,
    marks: RichMark[],
  ) {
    if (!embed) addText(raw, marks);
    else if (mediaKindOf(target))
      nodes.push(mediaNode(encodePath(target), label));
    else addSource(raw, marks, 'embeds');
  }

  function read(token: MarkdownToken, marks: RichMark[]): void {
    switch (token.type) {
      case 'text':
        if (token.tokens) return readAll(token.tokens, marks);
        return addText(decodeHTMLStrict(token.raw), marks);
      case 'escape':
        return addText(
          token.raw.slice(1).replace(/[#[]/, `$&${WORD_JOINER}`),
          marks,
        );
      case 'br':
        return addText('\n', marks);
      case 'codespan':
        return addText(token.text, withMark(marks, { type: 'code' }));
      case 'strong':
      case 'em':
      case 'del':
      case 'highlight':
        return readAll(
          token.tokens,
          withMark(marks, { type: MARK_OF_TAG.get(token.type) ?? token.type }),
        );
      case 'link': {
        const { href, title } = token;
        const attrs = { href, ...(title && { title }) };
        const linked = withMark(marks, { type: 'link', attrs });
        return token.text
          ? readAll(token.tokens, linked)
          : addText(href, linked);
      }
      case 'image': {
        const alt = readInline(token.tokens, losses).map(
          node => node.text ?? ' ',
        );
        nodes.push(mediaNode(token.href, alt.join(''), token.title));
        // A block cannot be a link, so the link around a picture follows it.
        const href = marks.find(mark => mark.type === 'link')?.attrs?.href;
        return addText(typeof href === 'string' ? href : '', marks);
      }
      case 'html':
        return addHtml(token.raw, marks);
      case 'wikiLink':
        return addWikiLink(token.link, token.raw, marks);
      case 'math':
        return addSource(token.raw, marks, 'maths');
      case 'footnoteMark':
      case 'inlineFootnote':
        return addSource(token.raw, marks, 'footnotes');
      case 'checkbox':
        return;
      default:
        return addText(token.raw, marks);
    }
  }

  function readAll(children: Token[], marks: RichMark[]): void {
    for (const token of children) read(token as MarkdownToken, marks);
  }

  readAll(tokens, []);
  return nodes.map(node =>
    node.text?.includes(WORD_JOINER)
      ? { ...node, text: withNeededJoiners(node.text) }
      : node,
  );
}
