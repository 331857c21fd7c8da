import { mediaKindOf } from '../../notes/formats';
import { linkWords } from '../../notes/links/references';
import { encodePath } from '../../notes/paths';
import { BLOCK_ID } from '../../notes/scan/blockId';
import { scanText } from '../../notes/scan/blocks';
import { byPosition } from '../../notes/splice';
import { scanInline } from '../../notes/syntax';
import type { Span } from '../../notes/types';
import { countLines } from './lines';
import { element, isBlank, type ElementPart, type Part } from './parts';
import { addressLink, addressMedia, wikiPart } from './references';

/** Text with its wiki-links and tags picked out. Whether a `#` starts a tag depends on what stands `before` it. */
export function textParts(text: string, from: string, before = ''): Part[] {
  if (!text.includes('#') && !text.includes('[[')) return [text];
  const whole = before + text;
  const { links, tags } = scanInline(whole);
  const parts: Part[] = [];
  let at = before.length;
  for (const found of [...links, ...tags].sort(byPosition)) {
    if (found.from < at) continue;
    if (found.from > at) parts.push(whole.slice(at, found.from));
    at = found.to;
    parts.push(
      'tag' in found
        ? { kind: 'tag', text: whole.slice(found.from, at) }
        : wikiPart(found, from),
    );
  }
  return at < whole.length ? [...parts, whole.slice(at)] : parts;
}

/** Turns a `^id` at a paragraph's end into its id. Standing alone, it names the block before, and is itself to be dropped. */
export function nameBlock(block: ElementPart, previous?: Part) {
  const { children } = block;
  const last = children.at(-1);
  if (block.tag !== 'p' || typeof last !== 'string') return null;
  const mark = last.includes('^') && BLOCK_ID.exec(last);
  if (!mark) return null;

  children[children.length - 1] = last.slice(0, mark.index);
  while (children.length > 0 && isBlank(children[children.length - 1])) {
    children.pop();
  }
  const alone = children.length === 0 && typeof previous === 'object';
  Object.assign(alone ? previous : block, { id: `^${mark[1].toLowerCase()}` });
  return alone ? 'previous' : 'itself';
}

const ADDRESS = /(\bhttps?:\/\/[^\s<>[\]]{0,2000}[\w/=#-])/;

const proseParts = (text: string, from: string) =>
  text
    .split(ADDRESS)
    .flatMap((piece, at) =>
      at % 2 ? addressLink(piece, [piece], from) : textParts(piece, from),
    );

/** The media and the code of a plain body, in order, each as the part that stands for it. */
function setApart(body: string, from: string): (Span & { part: Part })[] {
  const { references, code } = scanText(body, 'plain');
  const written = (span: Span) => body.slice(span.from, span.to);
  const media = references.flatMap(link => {
    const { kind, embed, target } = link;
    if (kind === 'wiki' || !embed || !mediaKindOf(target)) return [];
    const words = linkWords(written(link));
    return { ...link, part: addressMedia(encodePath(target), words, from) };
  });
  return [
    ...media,
    ...code.map(span => ({ ...span, part: written(span) })),
  ].sort(byPosition);
}

/** A plain note: each run of lines is a paragraph that keeps its line ends and spaces. */
export function plainParts(body: string, from: string): Part[] {
  const parts: Part[] = [];
  let children: Part[][] = [];
  let at = body.search(/[^\n]|$/);
  let start = at;
  let line = at;

  function endParagraph() {
    const block = element('p', children.flat(), { class: 'as-typed' });
    const isShown =
      !block.children.every(isBlank) &&
      nameBlock(block, parts.at(-1)) !== 'previous';
    if (isShown) parts.push({ ...block, line });
    line += countLines(body.slice(start, at));
    start = at;
    children = [];
  }

  function readProse(to: number) {
    for (const piece of body.slice(at, to).split(/(\n{2,})/)) {
      at += piece.length;
      if (piece.startsWith('\n\n')) endParagraph();
      else if (piece) children.push(proseParts(piece, from));
    }
  }

  for (const span of setApart(body, from)) {
    if (span.from < at) continue;
    readProse(span.from);
    children.push([span.part]);
    at = span.to;
  }
  readProse(body.length - (body.endsWith('\n') ? 1 : 0));
  endParagraph();
  return parts;
}
