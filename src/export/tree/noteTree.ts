import { LIMITS } from '../../notes/limits';
import { anchorKey, findAnchor, headingSlug } from '../../notes/links/anchors';
import type { LinkTarget } from '../../notes/types';
import { withoutComments } from './comments';
import { markdownTree } from './fromMarkdown';
import { richParts } from './fromRich';
import { plainParts } from './fromText';
import {
  asBlocks,
  headingLevel,
  isBlock,
  isElement,
  visitParts,
  wordsOf,
  type EmbedPart,
  type LinkPart,
  type NoteContent,
  type NoteTree,
  type Part,
} from './parts';

/** What a note needs to know of the others. Null means that there is none, and undefined that it is not known yet. */
export interface Neighbours {
  /** The id of the note that a link in the note `from` leads to. */
  noteBehind: (from: string, link: LinkTarget) => string | null | undefined;
  embeddedNote: (id: string) => NoteContent | null | undefined;
}

// Notes that each embed the next one twice would otherwise double the document at every step.
const MOST_EMBEDS = 1000;
const DEEPEST_EMBED = 8;

function readContent(content: NoteContent, id: string): NoteTree {
  if (content.format === 'rich') {
    return { parts: richParts(content.body, id), footnotes: [] };
  }
  let { body } = content;
  if (content.format === 'markdown') {
    try {
      return markdownTree(body, id);
    } catch (error) {
      // Nested past the limit, it is shown as it was typed.
      if (!(error instanceof RangeError)) throw error;
      body = withoutComments(body).text;
    }
  }
  return { parts: plainParts(body, id), footnotes: [] };
}

function section(parts: Part[], anchor: string): Part[] {
  if (anchor.startsWith('^')) {
    const named: Part[] = [];
    visitParts(parts, part => {
      if ('id' in part && part.id === anchor.toLowerCase()) named.push(part);
    });
    return named.slice(0, 1);
  }
  // Each part stands for one character of a body.
  const headings = parts.flatMap((part, from) => {
    const level = headingLevel(part);
    return level ? { level, text: wordsOf([part]), from, to: from + 1 } : [];
  });
  const body = ' '.repeat(parts.length);
  const span = findAnchor({ body, headings, blockIds: [] }, anchor);
  return span ? parts.slice(span.from, span.to) : [];
}

function withEmbeds(top: Part[], id: string, neighbours: Neighbours): Part[] {
  let embedsLeft = MOST_EMBEDS;
  let textLeft: number = LIMITS.noteBytes;

  function embed(link: LinkPart, trail: string[]): EmbedPart | null {
    const { to, anchor } = link;
    if (to.target && !link.isNote) return null;
    const target = to.target ? neighbours.noteBehind(to.from, to) : to.from;
    const place = `${target}#${anchor ?? ''}`;
    const spent =
      embedsLeft <= 0 || textLeft <= 0 || trail.length > DEEPEST_EMBED;
    if (!target || spent || trail.includes(place)) return null;
    const content = neighbours.embeddedNote(target);
    if (!content) return null;

    const { parts } = readContent(content, target);
    embedsLeft--;
    textLeft -= (content.format === 'rich' ? wordsOf(parts) : content.body)
      .length;
    const shown = anchor ? section(parts, anchor) : parts;
    if (shown.length === 0) return null;
    return { kind: 'embed', link, children: expand(shown, [...trail, place]) };
  }

  function expand(parts: Part[], trail: string[]): Part[] {
    return parts.flatMap<Part>(part => {
      if (typeof part === 'string' || !('children' in part)) return part;
      if (part.kind === 'link')
        return (part.embed && embed(part, trail)) || part;
      // Inside a heading or bold words, an embed stays a link.
      if (!isBlock(part) || headingLevel(part)) return part;
      const before = embedsLeft;
      part.children = expand(part.children, trail);
      if (before === embedsLeft || !isElement(part, 'p')) return part;
      const { line, attributes } = part;
      return asBlocks(part.children).map(one => ({ ...one, line, attributes }));
    });
  }

  let hasEmbeds = false;
  visitParts(top, part => (hasEmbeds ||= part.kind === 'link' && part.embed));
  return hasEmbeds ? expand(top, [`${id}#`]) : top;
}

/** Gives each heading an id of its own, leads each jump to its id, and numbers the footnotes. */
function crossReference({ parts, footnotes }: NoteTree): NoteTree {
  const uses = new Map<string, number>();
  const places = new Map<string, string>();
  const jumps: LinkPart[] = [];
  const numbers = new Map<Part[], number>();
  const keyOf = (anchor: string) =>
    anchor.startsWith('^') ? anchor.toLowerCase() : anchorKey(anchor);
  const number = (content: Part[]) =>
    numbers.get(content) ?? numbers.set(content, numbers.size + 1).size;

  const visit = (part: Exclude<Part, string>) => {
    if (part.kind === 'footnote') {
      part.repeated = numbers.has(part.content);
      part.number = number(part.content);
    } else if (part.kind === 'link' && !part.to.target) {
      jumps.push(part);
    } else if (part.kind === 'element' && headingLevel(part)) {
      const slug = headingSlug(wordsOf(part.children)) || 'section';
      const earlier = uses.get(slug) ?? 0;
      uses.set(slug, earlier + 1);
      part.id = earlier ? `${slug}-${earlier}` : slug;
    }
    if ('id' in part && part.id && !places.has(keyOf(part.id))) {
      places.set(keyOf(part.id), part.id);
    }
  };
  visitParts(parts, visit);
  // A footnote that nothing refers to is still the writer's text.
  footnotes.forEach(number);
  for (const content of numbers.keys()) visitParts(content, visit);
  for (const link of jumps) {
    link.jump = places.get(keyOf(link.anchor?.split('#').at(-1) ?? ''));
  }
  return { parts, footnotes: [...numbers.keys()] };
}

/** A note of any format as one document, with the notes that it embeds in their places. */
export function noteTree(
  note: NoteContent & { id: string },
  neighbours: Neighbours,
): NoteTree {
  const { parts, footnotes } = readContent(note, note.id);
  const embeddedNote = (id: string) =>
    id === note.id ? note : neighbours.embeddedNote(id);
  return crossReference({
    parts: withEmbeds(parts, note.id, { ...neighbours, embeddedNote }),
    footnotes,
  });
}
