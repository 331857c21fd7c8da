import type { MarkupOptions } from '../../src/export/html/markup';
import { renderNote, type RenderedBlock } from '../../src/export/render';
import type { Neighbours } from '../../src/export/tree/noteTree';
import { tokenDifferences } from '../../src/utils/difference';
import { highlighter } from '../codeColours';
import { make } from '../dom';
import {
  fileBehind,
  onAnswers,
  onDemand,
  remembering,
  UsedAnswers,
} from '../links/lookups';
import { say } from '../settings';
import { remoteImage } from './remoteImages';

const typesetter = onDemand(async () =>
  remembering((await import('../../src/export/math')).typesetMath),
);

function elementOf(html: string) {
  const template = make('template');
  template.innerHTML = html;
  const { content } = template;
  return content.childNodes.length === 1 ? content : make('div', {}, content);
}

type Render = (options: MarkupOptions & Neighbours) => RenderedBlock[];

/** The renderer's output, with a child for each block. It draws again when the host has more to tell. */
export class Rendered extends HTMLElement {
  private blocks: string[] = [];
  private render: Render = () => [];
  private used = new UsedAnswers();
  private stopListening?: () => void;

  connectedCallback() {
    this.stopListening = onAnswers(() => {
      if (this.used.haveChanged()) this.show(this.render);
    });
  }

  disconnectedCallback() {
    this.stopListening?.();
  }

  /** Blocks that are the same stay, so that a video plays on while the text around it is edited. */
  show(render: Render) {
    const { noting, neighbours } = (this.used = new UsedAnswers());
    const before = this.blocks;
    this.render = render;
    this.blocks = render({
      ...neighbours,
      medium: 'preview',
      fileBehind: noting(fileBehind),
      remoteImage: noting(remoteImage),
      typesetMath: (tex, display) => noting(typesetter)()?.(tex, display),
      colourCode: (code, language) => noting(highlighter)()?.(code, language),
      labels: {
        loadImage: say('loadImage'),
        missingFile: say('missingFile'),
        backToText: say('backToText'),
      },
    }).map(({ html }) => html);
    const children = [...this.children];
    for (const { from, to, insert } of tokenDifferences(before, this.blocks)) {
      children.slice(from, to).forEach(child => child.remove());
      for (const html of insert)
        this.insertBefore(elementOf(html), children[to] ?? null);
    }
  }
}

customElements.define('quipu-rendered', Rendered);

/** `inline` stands among words, `wide` takes the width of its line, and `block` stands for whole lines. */
export type Shape = 'inline' | 'wide' | 'block';

/** Some Markdown of a note, to stand inside its editor. */
export function renderedPiece(id: string, body: string, shape: Shape) {
  const piece = new Rendered();
  piece.className = `note piece ${shape}`;
  piece.show(options => renderNote({ id, format: 'markdown', body }, options));
  return piece;
}
