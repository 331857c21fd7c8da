import { pathReference, wikiReference } from '../links/references';
import { matchAt } from '../splice';
import { wikiLinkAt } from '../syntax';
import type { NoteLink, Span } from '../types';
import type { BodyScan } from './types';

const TITLE = String.raw`"[^"\\]*(?:\\.[^"\\]*){0,20}"|'[^']*'|\([^()]*\)`;
const BARE_ADDRESS = String.raw`[^\s()\\]*(?:(?:\\.|\([^\s()]*\))[^\s()\\]*){0,20}`;
const DESTINATION = new RegExp(
  String.raw`(\(\s{0,9})(?:<([^<>\n]*)>|(${BARE_ADDRESS}))(?:\s{1,9}(?:${TITLE}))?\s{0,9}\)`,
  'y',
);
const DEFINITION = new RegExp(
  String.raw`^(\[([^[\]^][^[\]]{0,998})\]:[ \t]*)(?:<([^<>]*)>|(\S+))(?:[ \t]+(?:${TITLE}))?[ \t]*$`,
);
const LABEL = /\[([^[\]]{0,999})\]/y;
const SOURCE =
  /(\s(?:src|href|poster)\s*=\s*)(?:"([^"]*)"|'([^']*)'|([^\s>]+))/gi;
const LINKING_ELEMENTS = new Set(['a', 'img', 'audio', 'video', 'source']);

/** Brackets that are a link if the note defines their label, perhaps further down. */
interface LabelUse extends Span {
  label: Span;
  textEnd: number;
  embed: boolean;
}

export const labelKey = (label: string) =>
  label.trim().replace(/\s+/g, ' ').toLowerCase();

/** Reads every form of link for the inline scanner. Each method returns where to read on. */
export class LinkScanner {
  private readonly body: string;
  private readonly scan: BodyScan;
  private readonly mayDefine: boolean;
  private readonly defined = new Map<string, NoteLink | null>();
  private readonly uses: LabelUse[] = [];
  private readonly brackets: number[] = [];
  private text = '';
  private offset = 0;

  constructor(body: string, scan: BodyScan) {
    this.body = body;
    this.scan = scan;
    this.mayDefine = body.includes(']:');
  }

  begin(text: string, offset: number): void {
    this.text = text;
    this.offset = offset;
    if (this.brackets.length) this.brackets.length = 0;
  }

  private isEmbed(bracket: number): boolean {
    return this.text[bracket - 1] === '!' && this.text[bracket - 2] !== '\\';
  }

  /** Leaves only `shown` of a link in the plain text. */
  private show(whole: Span, from: number, to: number): void {
    this.scan.linked.push(whole);
    this.scan.markup.push(
      { from: whole.from, to: from, insert: '' },
      { from: to, to: whole.to, insert: '' },
    );
  }

  private address(written: string, at: number, whole: Span, embed: boolean) {
    this.scan.addresses.push({ from: at, to: at + written.length });
    return pathReference(written, at, whole, embed);
  }

  open(at: number): number {
    const { text, offset, scan } = this;
    const link =
      text[at + 1] === '[' && wikiLinkAt(text, this.isEmbed(at) ? at - 1 : at);
    if (!link) {
      this.brackets.push(at);
      return at + 1;
    }
    const reference = wikiReference(link, offset);
    const { from, to } = link.shownSpan;
    scan.references.push(reference);
    scan.addresses.push({
      from: offset + at + 2,
      to: offset + (link.label ? from : to),
    });
    if (link.label || link.embed) scan.hidden.push(link.target);
    this.show(reference, offset + (link.embed ? to : from), offset + to);
    return link.to;
  }

  close(at: number): number {
    const { text, offset } = this;
    const open = this.brackets.pop();
    if (open === undefined) return at + 1;
    const embed = this.isEmbed(open);
    const from = offset + open - (embed ? 1 : 0);
    // In Logseq's [words]([[Note]]), the link is the wiki-link.
    const hasAddress = text[at + 1] === '(' && !text.startsWith('[[', at + 2);
    const match = hasAddress && matchAt(DESTINATION, text, at + 1);
    if (match) {
      const [all, lead, angled, bare] = match;
      const whole = { from, to: offset + at + 1 + all.length };
      const start = offset + at + 1 + lead.length + (angled ? 1 : 0);
      const reference = this.address(angled ?? bare, start, whole, embed);
      if (reference) this.scan.references.push(reference);
      this.show(whole, offset + open + 1, offset + at);
      this.scan.hidden.push(all);
      return whole.to - offset;
    }
    if (this.mayDefine) {
      const second = matchAt(LABEL, text, at + 1);
      const to = offset + at + 1 + (second?.[0].length ?? 0);
      const label = second?.[1]
        ? { from: offset + at + 2, to: to - 1 }
        : { from: offset + open + 1, to: offset + at };
      const isInnermost = (this.uses.at(-1)?.from ?? -1) < from;
      if (second?.[1] || (isInnermost && at - open < 1000)) {
        this.uses.push({ from, to, label, textEnd: offset + at, embed });
      }
    }
    return at + 1;
  }

  /** Takes the addresses from an HTML tag that starts at `at`. */
  element(name: string, tag: string, at: number): void {
    if (!LINKING_ELEMENTS.has(name)) return;
    const from = this.offset + at;
    const whole = { from, to: from + tag.length };
    for (const source of tag.matchAll(SOURCE)) {
      const [, lead, double, single, bare] = source;
      const start = from + source.index + lead.length + (bare ? 0 : 1);
      const written = double ?? single ?? bare;
      const reference = this.address(written, start, whole, name !== 'a');
      if (reference) this.scan.references.push(reference);
    }
  }

  /** Takes a line of the body if it is a `[label]: address` definition. */
  define(line: Span): boolean {
    const match =
      this.mayDefine && DEFINITION.exec(this.body.slice(line.from, line.to));
    if (!match) return false;
    const [, lead, label, angled, bare] = match;
    // "[Source]: [[Atlas]]" is a remark with a wiki-link in it.
    if (bare?.startsWith('[[')) return false;
    const start = line.from + lead.length + (angled ? 1 : 0);
    const reference = this.address(angled ?? bare, start, line, false);
    if (reference) this.scan.definitions.push(reference);
    if (!this.defined.has(labelKey(label))) {
      this.defined.set(labelKey(label), reference);
      this.scan.labels.set(labelKey(label), angled ?? bare);
    }
    this.scan.addresses.push({ from: line.from, to: start });
    this.scan.hidden.push(match[0]);
    return true;
  }

  /** Joins labels to their definitions, once the whole body is read. */
  finish(): void {
    if (!this.defined.size) return;
    let taken = 0;
    for (const use of this.uses) {
      const { from, to, label, embed } = use;
      const key = labelKey(this.body.slice(label.from, label.to));
      const definition = this.defined.get(key);
      // The second pair of [text][label] was also recorded as a link of its own.
      if (definition === undefined || use.textEnd < taken) continue;
      taken = to;
      this.show(use, from + (embed ? 2 : 1), use.textEnd);
      this.scan.addresses.push(label);
      if (definition) {
        this.scan.references.push({ ...definition, from, to, embed });
      }
    }
  }
}
