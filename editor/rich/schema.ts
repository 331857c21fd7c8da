import { Node } from '@tiptap/core';
import { Code } from '@tiptap/extension-code';
import { Highlight } from '@tiptap/extension-highlight';
import { Link } from '@tiptap/extension-link';
import { TaskItem, TaskList } from '@tiptap/extension-list';
import { TableKit } from '@tiptap/extension-table';
import { StarterKit } from '@tiptap/starter-kit';
import { openableAddress } from '../../src/export/tree/references';
import { isExternal } from '../../src/notes/paths';
import { UNDO_STEPS } from '../noteEditor';
import { unknownExtensions } from './unknown';

export const MEDIA_TAGS = { image: 'img', audio: 'audio', video: 'video' };

// Tiptap would read "2024" as a number.
const textAttributes = (...names: string[]) =>
  Object.fromEntries(
    names.map(name => [
      name,
      {
        default: null,
        parseHTML: (element: HTMLElement) => element.getAttribute(name),
      },
    ]),
  );

const mediaNodes = Object.entries(MEDIA_TAGS).map(([name, tag]) =>
  Node.create({
    name,
    group: 'block',
    atom: true,
    draggable: true,
    addAttributes: () => textAttributes('src', 'alt', 'title'),
    parseHTML: () => [{ tag: `${tag}[src]` }],
    renderHTML: ({ HTMLAttributes }) => [tag, HTMLAttributes],
  }),
);

const ownDirection = { HTMLAttributes: { dir: 'auto' } };

/** What a rich note can hold: the nodes and marks of `RichNode`. */
export const contentExtensions = [
  StarterKit.configure({
    code: false,
    link: false,
    // It would change a note that was only opened.
    trailingNode: false,
    undoRedo: { depth: UNDO_STEPS },
    dropcursor: { color: 'var(--accent)', width: 2 },
    listItem: ownDirection,
    blockquote: ownDirection,
    codeBlock: {
      enableTabIndentation: true,
      tabSize: 2,
      HTMLAttributes: { dir: 'ltr', spellcheck: 'false' },
    },
  }),
  // As in Markdown, code may also be bold or a link.
  Code.extend({ excludes: 'code' }),
  Link.extend({
    inclusive: false,
    addAttributes: () => textAttributes('href', 'title'),
  }).configure({
    openOnClick: false,
    markdownLinks: true,
    defaultProtocol: 'https',
    HTMLAttributes: { target: null, rel: null },
    isAllowedUri: href => !isExternal(href) || openableAddress(href) !== null,
    // "notes.md" is a file, though Moldova has such addresses.
    shouldAutoLink: isExternal,
  }),
  Highlight,
  TaskList,
  TaskItem.extend({ addNodeView: () => null }).configure({ nested: true }),
  TableKit,
  ...mediaNodes,
  ...unknownExtensions,
];
