import { renderNote, type RenderedBlock } from '../../src/export/render';
import { tokenDifferences } from '../../src/utils/difference';
import { highlighter } from '../codeColours';
import { make } from '../dom';
import {
  embeddedNote,
  fileBehind,
  noteBehind,
  onAnswers,
  onDemand,
  remembering,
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

/** Markdown as the renderer draws it, with a child for each block. It draws again when the host has more to tell. */
export class Rendered extends HTMLElement {
  blocks: RenderedBlock[] = [];
  private note?: { id: string; format: 'markdown'; body: string };
  private stopListening?: () => void;
  /** One for each answer that the last drawing used. All are run, since a check also asks again. */
  private checks: (() => boolean)[] = [];

  constructor(look = '') {
    super();
    // Browsers also make one, with no arguments, to copy a selection, and then allow no attributes.
    if (look) this.className = `note ${look}`;
  }

  connectedCallback() {
    this.stopListening = onAnswers(() => {
      if (this.checks.filter(hasChanged => hasChanged()).length) this.draw();
    });
  }

  disconnectedCallback() {
    this.stopListening?.();
  }

  show(id: string, body: string) {
    if (body === this.note?.body) return;
    this.note = { id, format: 'markdown', body };
    this.draw();
  }

  private watched<Question extends unknown[], Answer>(
    ask: (...question: Question) => Answer,
  ) {
    return (...question: Question) => {
      const answer = ask(...question);
      this.checks.push(() => ask(...question) !== answer);
      return answer;
    };
  }

  /** Blocks that are the same stay, so that a video plays on while the text around it is edited. */
  private draw() {
    if (!this.note) return;
    const before = this.blocks.map(({ html }) => html);
    this.checks = [];
    this.blocks = renderNote(this.note, {
      medium: 'preview',
      noteBehind: this.watched(noteBehind),
      fileBehind: this.watched(fileBehind),
      embeddedNote: this.watched(embeddedNote),
      remoteImage: this.watched(remoteImage),
      typesetMath: (tex, display) => this.watched(typesetter)()?.(tex, display),
      colourCode: (code, language) =>
        this.watched(highlighter)()?.(code, language),
      labels: {
        loadImage: say('loadImage'),
        missingFile: say('missingFile'),
        backToText: say('backToText'),
      },
    });
    const after = this.blocks.map(({ html }) => html);
    const children = [...this.children];
    for (const { from, to, insert } of tokenDifferences(before, after)) {
      children.slice(from, to).forEach(child => child.remove());
      for (const html of insert)
        this.insertBefore(elementOf(html), children[to] ?? null);
    }
  }
}

customElements.define('quipu-rendered', Rendered);
