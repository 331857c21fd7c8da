import {
  EXTENSIONS,
  formatOf,
  isKnownFile,
  withoutNoteExtension,
} from '../formats';
import { headerLinks } from '../header/fields';
import { escapeFor } from '../header/write';
import { nameKey } from '../names';
import { scanNote } from '../parse';
import { bodyOf, withBody, withEdits } from '../parts';
import {
  encodePath,
  fileNameOf,
  folderOf,
  relativePath,
  resolvePath,
} from '../paths';
import { editRich } from '../rich/file';
import { scanText } from '../scan/blocks';
import { wikiLinkAt } from '../syntax';
import type { LinkTarget, NoteLink, NoteText, TextEdit } from '../types';
import { meansNote } from './references';
import { resolveLink, spellable, type LinkCandidate } from './resolve';

/** A name or a path in a form that a wiki-link reads back whole, with or without a heading or a label after it. */
export function wikiSpelling(name: string): string {
  const readsBack = (rest: string) =>
    wikiLinkAt(`[[${name}${rest}]]`, 0)?.target === name;
  return ['', '#a', '|a'].every(readsBack) ? name : spellable(name);
}

/** The target of a wiki-link to the note with this title. A note called "plan.pdf" needs its own extension. */
export const wikiTarget = (title: string) =>
  wikiSpelling(isKnownFile(title) ? title + EXTENSIONS.markdown : title);

/** A wiki-link that leads to the note with this title, and shows that title. */
export function linkText(title: string): string {
  const target = wikiTarget(title);
  if (target === title) return `[[${title}]]`;
  return `[[${target}|${shownWords(title)}]]`;
}

/** Words as the label of a wiki-link, which brackets would end. */
export const shownWords = (words: string) =>
  words.replaceAll('[', '(').replaceAll(']', ')');

/** The note or file that a link led to, and what has become of it. The two may be the same. */
export interface TargetChange {
  before: LinkCandidate;
  after: LinkCandidate;
  /** The others that now share a key with `after`. A bare name that would lead to one of them gets its folder. */
  rivals?: readonly LinkCandidate[];
}

/** The path of the note that holds the links, before and after. */
export interface PathChange {
  from: string;
  to: string;
}

const samePlace = (a: string | null, b: string) =>
  a !== null && [b, withoutNoteExtension(b)].map(nameKey).includes(nameKey(a));

/** `path` from `folder` in the style of the target `like`: from the root or not, with `./` or not. */
function pathLike(like: string, folder: string, path: string): string {
  if (like.startsWith('/')) return `/${path}`;
  const relative = relativePath(folder, path);
  const hasDot = like.startsWith('./') && !relative.startsWith('../');
  // The note "www.example.com" is not on the web.
  return hasDot || /^www\./i.test(relative) ? `./${relative}` : relative;
}

function newTarget(
  { kind, target }: LinkTarget,
  own: PathChange,
  { before, after, rivals = [] }: TargetChange,
): string {
  const leadsThere = (spelling: string) =>
    resolveLink({ kind, target: spelling }, own.to, [...rivals, after]) ===
    after;
  const folder = folderOf(own.to);
  const bare = withoutNoteExtension(after.path);
  const keepsBare = !formatOf(target) && meansNote({ kind, target: bare });
  const path = keepsBare ? bare : after.path;

  if (kind === 'path') {
    const wasRelative = samePlace(
      resolvePath(folderOf(own.from), target),
      before.path,
    );
    const isRelative = samePlace(resolvePath(folder, target), after.path);
    const isRenamed = fileNameOf(before.path) !== fileNameOf(after.path);
    const mayStay = !isRenamed && (isRelative || !wasRelative);
    if (mayStay && leadsThere(target)) return target;
    const alike = pathLike(target, folder, path);
    // Without its extension, a path may lead to a namesake in another format.
    return leadsThere(alike) ? alike : pathLike(target, folder, after.path);
  }

  const named = { path: before.path, title: before.title };
  const isByAlias = !resolveLink({ kind, target }, own.from, [named]);
  const isRenamed = before.title !== after.title;
  if (isByAlias || (!isRenamed && leadsThere(target))) return target;
  const isTitle = nameKey(wikiTarget(before.title ?? '')) === nameKey(target);
  const options: string[] = [];
  if (isTitle || !target.includes('/')) {
    if (isRenamed && after.title && (isTitle || !formatOf(target))) {
      options.push(wikiTarget(after.title));
    }
    options.push(fileNameOf(path));
  } else if (target.startsWith('.') || target.startsWith('/')) {
    options.push(pathLike(target.replace(/^\.\./, '.'), folder, path));
  }
  const exact = wikiSpelling(`/${after.path}`);
  return (
    [...options, path, `/${path}`].map(wikiSpelling).find(leadsThere) ?? exact
  );
}

/** Unlike "url", "example.com/page" or a template's "{{link}}". */
const looksLikePath = (target: string) =>
  /^\.\.?\//.test(target) ||
  (!/[{<]|^[^/.]*\.[^/]*\//.test(target) &&
    (target.includes('/') || formatOf(target) !== null || isKnownFile(target)));

/** A relative path to something unknown keeps pointing at the same place. */
function movedPath({ kind, target }: LinkTarget, own: PathChange): string {
  const [from, to] = [folderOf(own.from), folderOf(own.to)];
  const path = kind === 'path' && from !== to && resolvePath(from, target);
  if (!path || !looksLikePath(target)) return target;
  return pathLike(target, to, path) + (target.endsWith('/') ? '/' : '');
}

/** What a link's target must become. `change` is null for a link that led nowhere. */
export function targetAfter(
  link: LinkTarget,
  own: PathChange,
  change: TargetChange | null | undefined,
): string {
  if (!link.target) return link.target;
  return change ? newTarget(link, own, change) : movedPath(link, own);
}

/** All that `retargetLinks` may change in a note. */
export function targetsIn(note: NoteText): LinkTarget[] {
  const { yaml, header, scan, lock } = scanNote(note);
  if (lock) return [];
  return headerLinks(yaml, header)
    .concat(scan.definitions, scan.references)
    .map(({ kind, target }) => ({ kind, target }));
}

/**
 * Keeps a note's links and media leading where they did, after it or what they lead to was renamed or moved.
 * Only targets change, and only those that must.
 */
export function retargetLinks(
  note: NoteText,
  own: PathChange,
  lookUp: (link: NoteLink) => TargetChange | null | undefined,
): string {
  const { yaml, header, body, scan, lock } = scanNote(note);
  if (lock) return note.text;
  const targetOf = (link: NoteLink) => targetAfter(link, own, lookUp(link));

  // By position, as links that share a definition share its address.
  const bodyEdits = new Map<number, TextEdit>();
  for (const link of scan.definitions.concat(scan.references)) {
    const { from, to } = link.targetSpan;
    let insert = targetOf(link);
    if (insert === link.target) continue;
    if (link.kind === 'path') insert = encodePath(insert);
    if (body[from - 1] === '<') insert = insert.replaceAll('%20', ' ');
    bodyEdits.set(from, { from, to, insert });
  }

  let scalar = 0;
  const headerEdits = headerLinks(yaml, header).flatMap(link => {
    const target = targetOf(link);
    if (target === link.target) return [];
    while ((header.scalars.at(scalar)?.to ?? Infinity) < link.to) scalar++;
    const quote = header.scalars.at(scalar)?.quote ?? '';
    const written = link.kind === 'path' ? encodePath(target) : target;
    return { ...link.targetSpan, insert: escapeFor(quote, written) };
  });
  return withEdits(note, [...bodyEdits.values()], headerEdits);
}

/** Adds a link to the note with this title, as the last line of a note. */
export function appendLink(note: NoteText, title: string): string {
  const text = linkText(title);
  if (note.format === 'rich') {
    return editRich(note.text, ({ blocks }) => {
      const last = blocks.at(-1);
      if (last?.type === 'paragraph' && !last.content?.length) blocks.pop();
      blocks.push({ type: 'paragraph', content: [{ type: 'text', text }] });
    });
  }
  let body = bodyOf(note);
  if (body && !body.endsWith('\n')) body += '\n';
  // A code block that was never closed would swallow the link.
  const code = scanText(`${body}\n${text}`, note.format).code.at(-1);
  if (code && code.to > body.length) {
    body += `${/`+|~+/.exec(body.slice(code.from))?.[0]}\n`;
  }
  const lastLine = body
    .slice(body.lastIndexOf('\n', body.length - 2) + 1)
    .trim();
  const followsOn =
    !lastLine || wikiLinkAt(lastLine, 0)?.to === lastLine.length;
  return withBody(note, `${body}${followsOn ? '' : '\n'}${text}\n`);
}
