import { commonmarkLanguage } from '@codemirror/lang-markdown';
import { forceParsing, Language, syntaxTree } from '@codemirror/language';
import type { EditorState } from '@codemirror/state';
import type { EditorView } from '@codemirror/view';
import type { SyntaxNode } from '@lezer/common';
import {
  GFM,
  type InlineParser,
  type MarkdownConfig,
  type MarkdownParser,
} from '@lezer/markdown';
import { MATH } from '../../src/notes/markdownTokens';
import { wikiLinkAt } from '../../src/notes/syntax';
import type { BlockAt } from '../text/typedBlock';
import { SectionParser } from './sectionParser';

/** A paragraph is parsed anew at each key, so past this length it goes without emphasis. */
const LONGEST_STYLED = 30_000;

const HIGHLIGHT = { resolve: 'Highlight', mark: 'HighlightMark' };

/** A node without parts, which starts with one of `signs`. `endOf` gives its end in the paragraph's text. */
const whole = (
  name: string,
  signs: string,
  endOf: (text: string, at: number) => number | undefined,
): InlineParser => {
  const codes = [...signs].map(sign => sign.charCodeAt(0));
  return {
    name,
    before: 'Link',
    parse(context, next, at) {
      const end =
        codes.includes(next) && endOf(context.text, at - context.offset);
      return end
        ? context.addElement(context.elt(name, at, context.offset + end))
        : -1;
    },
  };
};

function endOfMatch({ source }: RegExp) {
  const sticky = new RegExp(source, 'y');
  return (text: string, at: number) => {
    sticky.lastIndex = at;
    return sticky.test(text) ? sticky.lastIndex : undefined;
  };
}

const noteSyntax: MarkdownConfig = {
  defineNodes: [
    'Unstyled',
    'WikiLink',
    'Math',
    'Remark',
    'Footnote',
    'Highlight',
    'HighlightMark',
    { name: 'RemarkBlock', block: true },
  ],
  parseInline: [
    {
      name: 'Unstyled',
      before: 'Escape',
      parse: (context, _, at) =>
        context.text.length > LONGEST_STYLED
          ? context.addElement(context.elt('Unstyled', at, context.end))
          : -1,
    },
    whole('WikiLink', '![', (text, at) => wikiLinkAt(text, at)?.to),
    whole('Math', '$', endOfMatch(MATH)),
    whole('Remark', '%', endOfMatch(/%%[^]*?%%/)),
    whole('Footnote', '[', endOfMatch(/\[\^[^\s[\]]{1,200}\]/)),
    {
      name: 'Highlight',
      after: 'Emphasis',
      parse(context, next, at) {
        if (next !== 61 || !/^==(?!=)/.test(context.slice(at, at + 3)))
          return -1;
        const opens = /\S/.test(context.slice(at + 2, at + 3));
        const closes = /\S/.test(context.slice(at - 1, at));
        return context.addDelimiter(HIGHLIGHT, at, at + 2, opens, closes);
      },
    },
  ],
  parseBlock: [
    {
      // A footnote of one word, or a remark on a wiki-link, would pass for the definition of a label.
      name: 'NoDefinition',
      after: 'LinkReference',
      leaf(_, leaf) {
        if (/^\[(?:\^|[^\]]*\]:\s*\[\[)/.test(leaf.content)) leaf.parsers = [];
        return null;
      },
    },
    {
      name: 'RemarkBlock',
      parse(context, line) {
        if (context.depth > 1 || !/^%%(?!.*%%)/.test(line.text)) return false;
        const from = context.lineStart;
        while (context.nextLine() && !line.text.includes('%%'));
        const to = context.lineStart + line.text.length;
        context.nextLine();
        context.addElement(context.elt('RemarkBlock', from, to));
        return true;
      },
    },
  ],
};

// Built from the bare parser, since `markdown()` brings the grammars of HTML, CSS and JavaScript along.
export const noteLanguage = new Language(
  commonmarkLanguage.data,
  new SectionParser(
    (commonmarkLanguage.parser as MarkdownParser).configure([GFM, noteSyntax]),
  ),
  [],
  'markdown',
);

/** A slow device outlasts the 20 ms that CodeMirror parses for, and would then take a list or a heading for plain text. */
export const finishParsing = (view: EditorView) =>
  void forceParsing(view, view.viewport.to, 500);

export function ancestry(node: SyntaxNode | null) {
  const nodes = [];
  for (; node; node = node.parent) nodes.push(node);
  return nodes;
}

/** The syntax around a place, innermost first. */
export const nodesAt = (state: EditorState, at: number, side: -1 | 0 | 1) =>
  ancestry(syntaxTree(state).resolveInner(at, side));

export const blockAt: BlockAt = (state, at) => {
  const block = nodesAt(state, at, -1).at(-2);
  if (!block) return null;
  const [first, last] = [block.from, block.to].map(end =>
    state.doc.lineAt(end),
  );
  return { from: first.from, to: last.to, kind: block.name };
};

const LITERAL =
  /^(?:InlineCode|FencedCode|CodeBlock|Math|Escape|URL|HTMLTag|(?:Remark|Comment)(?:Block)?)$/;

/** Whether brackets and `#` at a place are only text. */
export const isLiteralAt = (state: EditorState, at: number, side: -1 | 1) =>
  nodesAt(state, at, side).some(node => LITERAL.test(node.name));
