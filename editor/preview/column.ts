import { renderTree } from '../../src/export/render';
import {
  asBlocks,
  visitParts,
  type NoteTree,
} from '../../src/export/tree/parts';
import { childAt, make } from '../dom';
import { Rendered } from './rendered';

/** Most notes are one leaf. */
const LEAF_BLOCKS = 150;

const indexAmong = ({ children }: Element, node: Node) =>
  [...children].findIndex(child => child.contains(node));

/** A note's blocks in leaves, each of which is drawn only once it nears the window or is asked about. */
export class Column {
  readonly element = make('div', { class: 'note column' });
  /** The line on which each block starts. */
  lines: number[] = [];
  private readonly undrawn = new Map<Element, NoteTree>();
  private readonly near = new Set<Element>();
  private readonly watch: IntersectionObserver;

  constructor(private readonly scroller: HTMLElement) {
    scroller.append(this.element);
    this.watch = new IntersectionObserver(
      entries => {
        for (const { target, isIntersecting } of entries) {
          this.near[isIntersecting ? 'add' : 'delete'](target);
        }
        this.near.forEach(leaf => this.drawn(leaf));
      },
      { root: scroller, rootMargin: '200% 0px' },
    );
  }

  show({ parts, footnotes }: NoteTree) {
    const blocks = asBlocks(parts);
    let line = 0;
    this.lines = blocks.map(block => (line = block.line ?? line));
    if (footnotes.length) this.lines.push(line);

    const count = Math.ceil(this.lines.length / LEAF_BLOCKS);
    const leaves = [...this.element.children];
    leaves.splice(count).forEach(leaf => leaf.remove());
    this.undrawn.clear();
    for (let at = 0; at < count; at++) {
      leaves[at] ??= this.element.appendChild(new Rendered());
      this.watch.observe(leaves[at]);
      this.undrawn.set(leaves[at], {
        parts: blocks.slice(at * LEAF_BLOCKS, (at + 1) * LEAF_BLOCKS),
        footnotes: at === count - 1 ? footnotes : [],
      });
    }
    this.near.forEach(leaf => this.drawn(leaf));
  }

  close = () => this.watch.disconnect();

  block(index: number) {
    const leaf = this.element.children[Math.floor(index / LEAF_BLOCKS)];
    return this.drawn(leaf).children[index % LEAF_BLOCKS];
  }

  /** The index of the block at a height in the window. */
  indexAt(y: number) {
    const at = childAt(this.element, y);
    return at * LEAF_BLOCKS + childAt(this.drawn(this.element.children[at]), y);
  }

  indexOf(inside: Node) {
    const at = indexAmong(this.element, inside);
    return at * LEAF_BLOCKS + indexAmong(this.element.children[at], inside);
  }

  /** Draws a footnote and its marks. */
  drawFootnote(number: number) {
    for (const [leaf, { parts, footnotes }] of this.undrawn) {
      let holds = footnotes.length > 0;
      visitParts(parts, part => {
        holds ||= part.kind === 'footnote' && part.number === number;
      });
      if (holds) this.drawn(leaf);
    }
  }

  drawSelected() {
    for (const leaf of this.undrawn.keys()) {
      if (getSelection()?.getRangeAt(0).intersectsNode(leaf)) this.fill(leaf);
    }
  }

  private fill(leaf: Element) {
    const tree = this.undrawn.get(leaf)!;
    this.undrawn.delete(leaf);
    (leaf as Rendered).show(options => renderTree(tree, options));
  }

  private drawn(leaf: Element) {
    if (!this.undrawn.has(leaf)) return leaf;
    const { top, bottom } = leaf.getBoundingClientRect();
    this.fill(leaf);
    // Safari lets a change of height above the window move what is being read.
    if (top < 0 && bottom < innerHeight && leaf.nextSibling) {
      this.scroller.scrollBy(0, leaf.getBoundingClientRect().bottom - bottom);
    }
    return leaf;
  }
}
