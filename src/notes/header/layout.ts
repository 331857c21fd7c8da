// Where each key and value stands in a header's text, so that an edit can change one of them and nothing else.
import {
  COLLECTION_STYLE,
  EVENT_ID,
  getScalarValue,
  SCALAR_STYLE,
  type Event,
  type ScalarEvent,
} from 'js-yaml';
import { matchAt } from '../splice';
import type { Span } from '../types';

export type Quote = '' | "'" | '"';

/** The span includes the quotes. An absent value has an empty span just after its `:` or `-`. */
export interface YamlScalar extends Span {
  kind: 'scalar';
  /** As written, so that `007` and `1.10` are not numbers. Empty for null. */
  text: string;
  quote: Quote;
}

export interface YamlGroup extends Span {
  kind: 'list' | 'map' | 'alias';
  flow: boolean;
  /** A map's keys and values alternate. */
  items: YamlNode[];
}

export type YamlNode = YamlScalar | YamlGroup;

export interface HeaderEntry {
  key: string;
  keySpan: Span;
  value: YamlNode;
}

export interface HeaderLayout {
  /** The top-level keys, in order. */
  entries: HeaderEntry[];
  /** Every scalar that is not a key, at any depth, in order. */
  scalars: YamlScalar[];
}

const NULL = /^(?:~|null|Null|NULL)$/;
/** A hyphen, and what word processors and phones make of one. */
export const LIST_MARKS = '-–—−•';
const SIGN = new RegExp(`#.*|[${LIST_MARKS}:\\]}]`, 'g');

function quoteOf({ style }: ScalarEvent): Quote {
  if (style === SCALAR_STYLE.SINGLE_QUOTED) return "'";
  return style === SCALAR_STYLE.DOUBLE_QUOTED ? '"' : '';
}

/** `events` are those of a document whose root is a map. */
export function layOut(yaml: string, events: Event[]): HeaderLayout {
  const scalars: YamlScalar[] = [];
  let index = 1;
  let cursor = 0;

  /** Events give no place for absent values and closing brackets: they are the next such sign outside a comment. */
  function passSign(signs: string) {
    let sign = matchAt(SIGN, yaml, cursor);
    while (sign && !signs.includes(sign[0])) sign = SIGN.exec(yaml);
    cursor = sign ? sign.index + 1 : cursor;
  }

  function scalar(event: ScalarEvent, mark: string): YamlScalar {
    if (event.valueStart < 0) {
      if (mark) passSign(mark);
      return { kind: 'scalar', from: cursor, to: cursor, text: '', quote: '' };
    }
    const quote = quoteOf(event);
    const text = getScalarValue(yaml, event);
    let from = event.valueStart - quote.length;
    let to = event.valueEnd + quote.length;
    if (!quote && event.style !== SCALAR_STYLE.PLAIN) {
      from = cursor + yaml.slice(cursor, from).search(/[|>]/);
      to = from + yaml.slice(from, to).trimEnd().length;
    }
    cursor = to;
    return {
      kind: 'scalar',
      from,
      to,
      text: !quote && NULL.test(text) ? '' : text,
      quote,
    };
  }

  /** `mark` is the sign that stands before this node. */
  function next(mark: string): YamlNode | null {
    const event = events[index++];
    if (event.type === EVENT_ID.SCALAR) return scalar(event, mark);
    if (event.type === EVENT_ID.ALIAS) {
      cursor = event.anchorEnd;
      const from = event.anchorStart - 1;
      return { kind: 'alias', from, to: cursor, flow: true, items: [] };
    }
    if (event.type === EVENT_ID.POP || event.type === EVENT_ID.DOCUMENT) {
      return null;
    }
    const kind = event.type === EVENT_ID.SEQUENCE ? 'list' : 'map';
    const flow = event.style === COLLECTION_STYLE.FLOW;
    const items: YamlNode[] = [];
    const markOfNext = () => {
      if (flow) return '';
      if (kind === 'list') return LIST_MARKS;
      return items.length % 2 && yaml[cursor] !== '\n' ? ':' : '';
    };
    cursor = event.start;
    for (let item; (item = next(markOfNext()));) {
      const isKey = kind === 'map' && items.length % 2 === 0;
      if (item.kind === 'scalar' && !isKey) scalars.push(item);
      items.push(item);
    }
    // The pair in [a: b] is a map without braces.
    if (flow && (kind === 'list' || yaml[event.start] === '{')) passSign(']}');
    return { kind, from: event.start, to: cursor, flow, items };
  }

  const { items } = next('') as YamlGroup;
  const entries: HeaderEntry[] = [];
  for (let at = 0; at < items.length; at += 2) {
    const key = items[at];
    if (key.kind === 'scalar') {
      entries.push({ key: key.text, keySpan: key, value: items[at + 1] });
    }
  }
  return { entries, scalars };
}
