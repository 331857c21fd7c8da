import {
  NodeType,
  Parser,
  Tree,
  TreeFragment,
  type Input,
  type PartialParse,
} from '@lezer/common';
import type { MarkdownParser } from '@lezer/markdown';

/** How much of the block after a section can decide that the section ends there. */
const LOOKAHEAD = 200;

/** The sections of earlier trees that no edit has touched, by where they now start, in order. */
function untouchedSections(fragments: readonly TreeFragment[]) {
  const sections = new Map<number, Tree>();
  for (const { tree, from, to, offset } of fragments) {
    tree.children.forEach((section, index) => {
      const start = tree.positions[index] - offset;
      if (start >= from && start + section.length + LOOKAHEAD <= to) {
        sections.set(start, section as Tree);
      }
    });
  }
  return sections;
}

class SectionParse implements PartialParse {
  parsedPos = 0;
  stoppedAt: number | null = null;
  private readonly sections: Tree[] = [];
  private readonly starts: number[] = [];
  private readonly untouched: Map<number, Tree>;
  private running?: { parse: PartialParse; limit: number };

  constructor(
    private readonly owner: SectionParser,
    private readonly input: Input,
    private readonly fragments: readonly TreeFragment[],
  ) {
    this.untouched = untouchedSections(fragments);
  }

  stopAt(position: number) {
    this.stoppedAt = position;
  }

  advance() {
    const start = this.parsedPos;
    if (start >= Math.min(this.input.length, this.stoppedAt ?? Infinity)) {
      const top = this.owner.markdown.nodeSet.types.find(type => type.isTop)!;
      return new Tree(top, this.sections, this.starts, start);
    }
    const section = this.untouched.get(start) ?? this.parseFurther(start);
    if (section) {
      this.sections.push(section);
      this.starts.push(start);
      this.parsedPos += section.length;
    }
    return null;
  }

  private parseFurther(start: number) {
    const { size } = this.owner;
    if (!this.running) {
      const next =
        [...this.untouched.keys()].find(at => at > start) ?? Infinity;
      this.running = this.begin(
        start,
        next < start + 2 * size ? next : start + size,
      );
    }
    const { parse, limit } = this.running;
    const tree = parse.advance();
    if (!tree) return null;
    const section = this.sectionOf(tree, start, limit);
    this.running = section
      ? undefined
      : this.begin(start, limit + 3 * (limit - start));
    return section;
  }

  private begin(start: number, limit: number) {
    const near = this.fragments
      .filter(({ from, to }) => from < limit && to > start)
      .map(
        ({ from, to, tree, offset, openStart }) =>
          new TreeFragment(
            from,
            Math.min(to, limit),
            tree,
            offset,
            openStart,
            true,
          ),
      );
    const rest = [{ from: start, to: this.input.length }];
    const parse = this.owner.markdown.startParse(this.input, near, rest);
    parse.stopAt(limit);
    return { parse, limit };
  }

  /** The blocks before the last one that follows a blank line, from where parsing can start afresh. Null if none does. */
  private sectionOf(tree: Tree, start: number, limit: number) {
    const blocks: Tree[] = [];
    const positions: number[] = [];
    for (
      let block = tree.topNode.firstChild;
      block;
      block = block.nextSibling
    ) {
      blocks.push(block.toTree());
      positions.push(block.from);
    }
    if (limit >= this.input.length) {
      return new Tree(
        NodeType.none,
        blocks,
        positions,
        this.input.length - start,
      );
    }
    const end = positions.findLastIndex(
      at => at >= 2 && this.input.read(start + at - 2, start + at) === '\n\n',
    );
    return end < 0
      ? null
      : new Tree(
          NodeType.none,
          blocks.slice(0, end),
          positions.slice(0, end),
          positions[end],
        );
  }
}

/**
 * After each key, Lezer's Markdown parser steps through all of a note's blocks to take them over, and balances a new tree.
 * This keeps them in nameless sections of about `size` characters, which are taken over whole.
 */
export class SectionParser extends Parser {
  constructor(
    readonly markdown: MarkdownParser,
    readonly size = 4000,
  ) {
    super();
  }

  createParse(input: Input, fragments: readonly TreeFragment[]) {
    return new SectionParse(this, input, fragments);
  }
}
