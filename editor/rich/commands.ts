import type { ChainedCommands, Editor } from '@tiptap/core';
import type { Command, Style } from '../../src/editing/protocol';

const LEVELS = [1, 2, 3] as const;

const STYLES = [
  'bold',
  'italic',
  'underline',
  'strike',
  'highlight',
  'code',
  'bulletList',
  'orderedList',
  'taskList',
  'blockquote',
  'codeBlock',
  'table',
] as const;

const headingLevel = (editor: Editor) =>
  LEVELS.find(
    level => editor.state.selection.$from.parent.attrs.level === level,
  );

const itemType = (editor: Editor) =>
  editor.state.selection.$from.node(-1)?.type.name === 'taskItem'
    ? 'taskItem'
    : 'listItem';

const COMMANDS: Record<
  Command,
  (chain: ChainedCommands, editor: Editor) => ChainedCommands
> = {
  bold: chain => chain.toggleBold(),
  italic: chain => chain.toggleItalic(),
  underline: chain => chain.toggleUnderline(),
  strike: chain => chain.toggleStrike(),
  highlight: chain => chain.toggleHighlight(),
  code: chain => chain.toggleCode(),
  heading1: chain => chain.toggleHeading({ level: 1 }),
  heading2: chain => chain.toggleHeading({ level: 2 }),
  heading3: chain => chain.toggleHeading({ level: 3 }),
  heading: (chain, editor) => {
    const level = LEVELS.at(headingLevel(editor) ?? 0);
    return level ? chain.setHeading({ level }) : chain.setParagraph();
  },
  bulletList: chain => chain.toggleBulletList(),
  orderedList: chain => chain.toggleOrderedList(),
  taskList: chain => chain.toggleTaskList(),
  blockquote: chain => chain.toggleBlockquote(),
  codeBlock: chain => chain.toggleCodeBlock(),
  rule: chain => chain.setHorizontalRule(),
  table: (chain, editor) =>
    editor.isActive('table') ? chain : chain.insertTable({ rows: 3, cols: 2 }),
  addRow: chain => chain.addRowAfter(),
  addColumn: chain => chain.addColumnAfter(),
  removeRow: chain => chain.deleteRow(),
  removeColumn: chain => chain.deleteColumn(),
  removeTable: chain => chain.deleteTable(),
  wikiLink: (chain, editor) => {
    const { from, to, $to } = editor.state.selection;
    if (!$to.parent.isTextblock) return chain;
    return chain
      .command(
        ({ tr }) => tr.insertText(']]', to).insertText('[[', from).docChanged,
      )
      .setTextSelection(to + 2);
  },
  indent: (chain, editor) => chain.sinkListItem(itemType(editor)),
  outdent: (chain, editor) => chain.liftListItem(itemType(editor)),
  undo: chain => chain.undo(),
  redo: chain => chain.redo(),
};

export const runInRich = (editor: Editor, command: Command) =>
  COMMANDS[command](editor.chain(), editor).run();

export function activeStyles(editor: Editor): Style[] {
  const { selection, storedMarks, schema } = editor.state;
  const { $from, empty } = selection;
  const blocks = Array.from({ length: $from.depth }, (_, depth) =>
    $from.node(depth + 1),
  );
  const here = [...blocks, ...(storedMarks ?? $from.marks())].map(
    ({ type }) => type.name,
  );
  const styles = STYLES.filter(style =>
    !empty && style in schema.marks
      ? editor.isActive(style)
      : here.includes(style),
  );
  const level = headingLevel(editor);
  return level ? [...styles, `heading${level}`] : styles;
}
