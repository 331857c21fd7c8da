import { fileNameOf } from '../../notes/paths';
import { normalizeTag } from '../../notes/syntax';
import type { LinkTarget } from '../../notes/types';
import { escapeMarkup, tag, writable, type Attributes } from '../escape';
import { opensRightToLeft } from '../tree/direction';
import type { Neighbours } from '../tree/noteTree';
import {
  BLOCK_TAGS,
  isBlank,
  wordsOf,
  type BlockPart,
  type ElementPart,
  type LinkPart,
  type MediaPart,
  type Part,
} from '../tree/parts';
import { tableGrid } from '../tree/tableGrid';

/** Null means that there is none. Undefined means that it is not known yet, and the caller will draw again. */
type Answer = string | null | undefined;

export interface MarkupOptions extends Pick<Neighbours, 'noteBehind'> {
  /** Only in a preview can links to notes, tags and checkboxes be used. On paper nothing is folded and nothing plays. */
  medium: 'preview' | 'file' | 'paper';
  /** An address for a file of the workspace. */
  fileBehind: (from: string, link: LinkTarget) => Answer;
  /** An address for a copy of a remote image, once the user has asked for it. */
  remoteImage?: (url: string) => Answer;
  typesetMath?: (tex: string, display: boolean) => Answer;
  colourCode?: (code: string, language: string) => Answer;
  /** With `loadImage`, a remote image is a button that asks for it; without, a link. */
  labels: { loadImage?: string; missingFile: string; backToText: string };
}

/** Writes parts as HTML. All text and every attribute passes through `escapeMarkup`. */
export class HtmlWriter {
  private readonly options: MarkupOptions;
  private readonly live: boolean;
  /** The line that `data-line` counts from. Unset in text that is not this note's own to tick. */
  private firstLine: number | undefined;
  private inLink = false;

  constructor(options: MarkupOptions) {
    this.options = options;
    this.live = options.medium === 'preview';
  }

  block(part: BlockPart): string {
    this.firstLine = this.live ? part.line : undefined;
    return this.part(part, false);
  }

  footnotes(footnotes: Part[][]): string {
    this.firstLine = undefined;
    const items = footnotes.map((content, index) => {
      const back = {
        class: 'back',
        href: `#mark:${index + 1}`,
        'aria-label': this.options.labels.backToText,
      };
      const html = this.parts(content) + tag('a', back, '↑');
      return tag('li', { id: `footnote:${index + 1}`, dir: 'auto' }, html);
    });
    return tag('ol', { class: 'footnotes' }, items.join(''));
  }

  private parts(parts: Part[], isLink = false): string {
    const { inLink } = this;
    this.inLink ||= isLink;
    let html = '';
    let leading = true;
    for (const part of parts) {
      html += this.part(part, leading);
      leading &&= isBlank(part);
    }
    this.inLink = inLink;
    return html;
  }

  /** A box takes its direction from the first text in it that has no `dir` of its own, so a leading block gets none. */
  private placed(part: BlockPart, leading: boolean): Attributes {
    const { id, line } = part;
    const { firstLine, live } = this;
    const counted = line !== undefined && firstLine !== undefined;
    return {
      id: live ? undefined : id,
      dir: leading ? undefined : opensRightToLeft(part) ? 'rtl' : 'auto',
      'data-line': counted ? line - firstLine : undefined,
    };
  }

  private part(part: Part, leading: boolean): string {
    if (typeof part === 'string') return escapeMarkup(part);
    const { colourCode, typesetMath, medium } = this.options;
    switch (part.kind) {
      case 'element':
        return this.element(part, leading);
      case 'link':
        return this.link(part);
      case 'media':
        return this.media(part);
      case 'tag': {
        const use = this.live && {
          href: '#',
          'data-tag': normalizeTag(part.text),
        };
        return tag(
          use ? 'a' : 'span',
          { class: 'tag', ...use },
          escapeMarkup(part.text),
        );
      }
      case 'footnote': {
        const { number, repeated } = part;
        const id = repeated ? undefined : `mark:${number}`;
        const mark = tag('a', { id, href: `#footnote:${number}` }, `${number}`);
        return tag('sup', { class: 'footnote' }, mark);
      }
      case 'math': {
        const typeset = typesetMath?.(writable(part.text), part.display);
        const kind = part.display ? 'math display' : 'math';
        const html = typeset ?? tag('code', {}, escapeMarkup(part.text));
        return tag('span', { class: kind, dir: 'ltr' }, html);
      }
      case 'code': {
        const { text, language } = part;
        const coloured = language && colourCode?.(writable(text), language);
        const code = tag('code', {}, coloured || escapeMarkup(text));
        return tag('pre', { ...this.placed(part, leading), dir: 'ltr' }, code);
      }
      case 'callout': {
        const folds = part.fold && medium !== 'paper';
        const box = {
          class: `callout ${part.tone}`,
          open: folds && part.fold === 'open',
          ...this.placed(part, leading),
        };
        const words = tag('span', {}, this.parts(part.title));
        const title = tag(
          folds ? 'summary' : 'div',
          { class: 'callout-title' },
          words,
        );
        const html = part.children.map(child => this.part(child, false));
        return tag(folds ? 'details' : 'div', box, title + html.join(''));
      }
      case 'embed': {
        const box = { class: 'embed', ...this.placed(part, leading) };
        const title = tag(
          'div',
          { class: 'embed-title' },
          this.link(part.link),
        );
        const { firstLine } = this;
        this.firstLine = undefined;
        const html = part.children.map(child => this.part(child, false));
        this.firstLine = firstLine;
        return tag('div', box, title + html.join(''));
      }
    }
  }

  private element(part: ElementPart, leading: boolean): string {
    const { tag: name, children, checked } = part;
    if (name === 'br' || name === 'wbr') return `<${name}>`;
    const html = this.parts(children, name === 'a');
    if (!BLOCK_TAGS.has(name)) return tag(name, part.attributes ?? {}, html);

    const attributes = { ...this.placed(part, leading), ...part.attributes };
    if (name === 'hr') return tag(name, attributes);
    if (name === 'table') return this.table(part, attributes, html);
    if (name === 'details' && this.options.medium === 'paper') {
      attributes.open = true;
    }
    if (checked === undefined) return tag(name, attributes, html);
    const box = tag('input', {
      type: 'checkbox',
      checked,
      disabled: attributes['data-line'] === undefined,
      'data-line': attributes['data-line'],
      'aria-label': wordsOf(children.slice(0, 1)).slice(0, 200),
    });
    attributes.class = checked ? 'task done' : 'task';
    return tag(name, attributes, box + html);
  }

  private table(part: ElementPart, attributes: Attributes, rows: string) {
    const box = { ...attributes, class: 'table' };
    if (this.live) return tag('div', box, tag('table', {}, rows));
    const { shares, scale } = tableGrid(part);
    const columns = shares.map(share =>
      tag('col', { style: `--share:${(share * 100).toFixed(2)}%` }),
    );
    const style = `--scale:${scale.toFixed(2)}`;
    const html = tag('colgroup', {}, columns.join('')) + rows;
    return tag('div', box, tag('table', { style }, html));
  }

  private link({ to, anchor, isNote, jump, children }: LinkPart): string {
    const html = this.parts(children, true);
    if (!this.live) {
      return jump
        ? tag('a', { href: `#${jump}` }, html)
        : tag('span', { class: 'link' }, html);
    }
    const missing = isNote && this.options.noteBehind(to.from, to) === null;
    const attributes = {
      class: missing ? 'link unresolved' : 'link',
      href: '#',
      'data-link': to.target,
      'data-kind': to.kind,
      'data-anchor': anchor ?? undefined,
      'data-from': to.from,
    };
    return tag('a', attributes, html);
  }

  private media(part: MediaPart): string {
    const { type, place, to, alt, width } = part;
    const { medium, fileBehind, remoteImage, labels } = this.options;
    const name = place === 'inline' ? '' : fileNameOf(to.target);
    const absent = { class: `absent ${type}` };
    const words = (title: string, detail: string) =>
      tag('span', {}, escapeMarkup(title)) +
      (detail && tag('small', {}, escapeMarkup(` ${detail}`)));

    let src: Answer = to.target;
    if (place === 'remote') {
      src = type === 'image' ? remoteImage?.(to.target) : null;
      const host = /\/\/(?:[^/\\?#]*@)?([^/\\?#]*)/.exec(to.target)?.[1] ?? '';
      if (!src && labels.loadImage && type === 'image') {
        const asks = { ...absent, type: 'button', 'data-remote': to.target };
        return tag(
          'button',
          { ...asks, title: alt || undefined },
          words(labels.loadImage, host),
        );
      }
      if (!src) {
        const link = !this.inLink && { href: to.target };
        return tag(
          link ? 'a' : 'span',
          { ...absent, ...link },
          words(alt || host, alt && link ? host : ''),
        );
      }
    } else if (type !== 'image' && medium === 'paper') {
      return tag('span', absent, words(alt || name, ''));
    } else if (place === 'workspace') {
      src = fileBehind(to.from, to);
    }
    if (!src) {
      return tag(
        'span',
        absent,
        words(alt || name, src === null ? labels.missingFile : ''),
      );
    }
    if (type === 'image') return tag('img', { alt, width, src });
    const player = { controls: true, playsinline: true, preload: 'metadata' };
    return tag(type, { ...player, 'aria-label': alt || name, width, src }, '');
  }
}
