import { BLOCK_ID } from '../../notes/scan/blockId';
import { scanInline } from '../../notes/syntax';
import { countLines } from './lines';
import { element, isBlank, type ElementPart, type Part } from './parts';
import { addressLink, wikiPart } from './references';

/** Text with its wiki-links and tags picked out. Whether a `#` starts a tag depends on what stands `before` it. */
export function textParts(text: string, from: string, before = ''): Part[] {
  if (!text.includes('#') && !text.includes('[[')) return [text];
  const whole = before + text;
  const { links, tags } = scanInline(whole);
  const parts: Part[] = [];
  let at = before.length;
  for (const found of [...links, ...tags].sort((a, b) => a.from - b.from)) {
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

/** A plain note: each run of lines is a paragraph that keeps its line ends and spaces. */
export function plainParts(body: string, from: string): Part[] {
  const parts: Part[] = [];
  let line = 0;
  body.split(/(\n{2,})/).forEach((stretch, index) => {
    if (index % 2 === 0 && stretch.trim()) {
      const children = stretch
        .replace(/^\n|\n$/g, '')
        .split(ADDRESS)
        .flatMap((text, at) =>
          at % 2 ? addressLink(text, [text], from) : textParts(text, from),
        );
      const block = { ...element('p', children, { class: 'as-typed' }), line };
      if (nameBlock(block, parts.at(-1)) !== 'previous') parts.push(block);
    }
    line += countLines(stretch);
  });
  return parts;
}
