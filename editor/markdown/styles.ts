import { syntaxTree } from '@codemirror/language';
import type { EditorState, Line, TransactionSpec } from '@codemirror/state';
import type { Command, Style } from '../../src/editing/protocol';
import type { Span } from '../../src/notes/types';
import { onOwnLines } from '../text/edits';
import { nodesAt } from './language';
import { EMPTY_TABLE } from './tables';

const INLINE = {
  bold: { node: 'StrongEmphasis', sign: '**' },
  italic: { node: 'Emphasis', sign: '*' },
  strike: { node: 'Strikethrough', sign: '~~' },
  highlight: { node: 'Highlight', sign: '==' },
  code: { node: 'InlineCode', sign: '`' },
};

/** In the order in which they are tried. */
const PREFIXES = {
  taskList: { pattern: /^(?:[-*+]|\d+[.)]) +\[[ xX]\](?: |$)/, sign: '- [ ] ' },
  bulletList: { pattern: /^[-*+] +/, sign: '- ' },
  orderedList: { pattern: /^\d+[.)] +/, sign: '1. ' },
  heading1: { pattern: /^# +/, sign: '# ' },
  heading2: { pattern: /^## +/, sign: '## ' },
  heading3: { pattern: /^#{3,6} +/, sign: '### ' },
};

type Prefix = keyof typeof PREFIXES;

const QUOTE = /^ {0,3}> ?/;

const NEXT_HEADING: Partial<Record<Prefix, Prefix>> = {
  heading1: 'heading2',
  heading2: 'heading3',
  heading3: 'heading3',
};

const keysOf = <Table extends object>(table: Table) =>
  Object.keys(table) as (keyof Table)[];

/** The bullet, number or heading mark of a line, which comes after its quote marks and indent. */
function prefixOf(line: Line) {
  const [lead] = /^[\s>]*/.exec(line.text)!;
  const rest = line.text.slice(lead.length, lead.length + 100);
  const style = keysOf(PREFIXES).find(name =>
    PREFIXES[name].pattern.test(rest),
  );
  const length = style ? PREFIXES[style].pattern.exec(rest)![0].length : 0;
  const from = line.from + lead.length;
  return { style, from, to: from + length };
}

function selectedLines({ doc, selection: { main } }: EditorState) {
  const first = doc.lineAt(main.from).number;
  const last = doc.lineAt(Math.max(main.from, main.to - 1)).number;
  return Array.from({ length: last - first + 1 }, (_, n) =>
    doc.line(first + n),
  );
}

/** The node of a kind that the selection starts in. */
function enclosing(state: EditorState, name: string) {
  const { from, empty } = state.selection.main;
  return nodesAt(state, from, empty ? 0 : 1).find(node => node.name === name);
}

function withoutMarks(state: EditorState, name: string) {
  const changes: Span[] = [];
  const { from, to } = state.selection.main;
  syntaxTree(state).iterate({
    from,
    to,
    enter({ node }) {
      if (node.name === name) changes.push(node.firstChild!, node.lastChild!);
    },
  });
  return { changes };
}

function keepingCursorAfter(
  state: EditorState,
  edits: TransactionSpec['changes'],
) {
  const changes = state.changes(edits);
  return { changes, selection: state.selection.map(changes, 1) };
}

function toggleAtCursor(
  state: EditorState,
  sign: string,
): TransactionSpec | null {
  const { head } = state.selection.main;
  const size = sign.length;
  if (state.sliceDoc(head, head + size) === sign) {
    const before = state.sliceDoc(Math.max(0, head - size), head);
    if (before === sign)
      return { changes: { from: head - size, to: head + size } };
    // Steps out of the style. A space before the closing sign would undo it, so the space steps out too.
    const changes = before.endsWith(' ')
      ? { from: head - 1, to: head + size, insert: `${sign} ` }
      : [];
    return { changes, selection: { anchor: head + size } };
  }
  return null;
}

function toggleInline(
  state: EditorState,
  style: keyof typeof INLINE,
): TransactionSpec {
  const { node, sign } = INLINE[style];
  const { main } = state.selection;
  // One * of the two that close bold is not the end of italics.
  const atBold =
    style === 'italic' &&
    /^\*\*(?!\*)/.test(state.sliceDoc(main.head, main.head + 3));
  const atEnd = main.empty && !atBold && toggleAtCursor(state, sign);
  if (atEnd) return atEnd;
  if (enclosing(state, node)) return withoutMarks(state, node);

  const word = main.empty ? state.wordAt(main.head) : null;
  const range =
    word && word.from < main.head && word.to > main.head ? word : main;
  const spans = selectedLines(state).flatMap(line => {
    const start = Math.max(range.from, prefixOf(line).to);
    const text = state.sliceDoc(start, Math.min(range.to, line.to));
    const from = start + text.length - text.trimStart().length;
    return text.trim() ? [from, from + text.trim().length] : [];
  });
  const ends = spans.length ? spans : [main.head, main.head];
  const changes = ends.map(from => ({ from, insert: sign }));
  const selection = main.empty
    ? { anchor: main.head + sign.length }
    : {
        anchor: ends[0] + sign.length,
        head: ends.at(-1)! + (ends.length - 1) * sign.length,
      };
  return { changes, selection };
}

function togglePrefix(state: EditorState, style: Prefix) {
  const lines = selectedLines(state);
  const prefixes = lines
    .filter(({ text }) => lines.length === 1 || text.trim())
    .map(prefixOf);
  const isOn = prefixes.every(prefix => prefix.style === style);
  const sign = isOn ? '' : PREFIXES[style].sign;
  return keepingCursorAfter(
    state,
    prefixes.map(({ from, to }, n) => ({
      from,
      to,
      insert: sign.replace('1', `${n + 1}`),
    })),
  );
}

function toggleQuote(state: EditorState) {
  const lines = selectedLines(state);
  const isOn = lines.every(({ text }) => QUOTE.test(text));
  return keepingCursorAfter(
    state,
    lines.map(({ from, text }) =>
      isOn
        ? { from, to: from + QUOTE.exec(text)![0].length }
        : { from, insert: '> ' },
    ),
  );
}

function toggleFence(state: EditorState): TransactionSpec {
  const block = enclosing(state, 'FencedCode');
  if (block) {
    const [open, close] = block
      .getChildren('CodeMark')
      .map(({ from }) => state.doc.lineAt(from));
    const start = Math.min(open.to + 1, state.doc.length);
    const end = close
      ? [{ from: Math.max(start, close.from - 1), to: close.to }]
      : [];
    return { changes: [{ from: open.from, to: start }, end] };
  }
  const lines = selectedLines(state);
  const { anchor, head } = state.selection.main;
  const { to } = lines.at(-1)!;
  return {
    changes: [
      { from: lines[0].from, insert: '```\n' },
      { from: to, insert: '\n```' },
    ],
    selection: {
      anchor: Math.min(anchor, to) + 4,
      head: Math.min(head, to) + 4,
    },
  };
}

const prefixAtCursor = (state: EditorState) =>
  prefixOf(state.doc.lineAt(state.selection.main.from)).style;

/** The edit that a toolbar command makes in Markdown, or null if Markdown has no way of its own. */
export function styleEdit(
  state: EditorState,
  command: Command,
): TransactionSpec | null {
  if (command in INLINE)
    return toggleInline(state, command as keyof typeof INLINE);
  if (command in PREFIXES) return togglePrefix(state, command as Prefix);
  switch (command) {
    case 'heading': {
      const current = prefixAtCursor(state);
      return togglePrefix(
        state,
        (current && NEXT_HEADING[current]) ?? 'heading1',
      );
    }
    case 'blockquote':
      return toggleQuote(state);
    case 'codeBlock':
      return toggleFence(state);
    case 'rule':
      return onOwnLines(state, '---', 2);
    case 'table':
      return onOwnLines(state, EMPTY_TABLE, 2, 2);
    default:
      return null;
  }
}

export function activeStyles(state: EditorState): Style[] {
  const line = state.doc.lineAt(state.selection.main.from);
  const prefix = prefixAtCursor(state);
  const styles: Style[] = keysOf(INLINE).filter(style =>
    enclosing(state, INLINE[style].node),
  );
  if (prefix) styles.push(prefix);
  if (QUOTE.test(line.text)) styles.push('blockquote');
  return enclosing(state, 'FencedCode') ? ['codeBlock'] : styles;
}
