// Changes to a header's YAML that touch one value and leave every other character as it is.
import { CORE_SCHEMA, dump } from 'js-yaml';
import { matchAt } from '../splice';
import type { PropertyValue, Span, TextEdit } from '../types';
import {
  LIST_MARKS,
  type HeaderEntry,
  type Quote,
  type YamlGroup,
  type YamlNode,
} from './layout';

const COMMA = /[ \t]*,[ \t]*/y;
const REST_OF_LINE = /[ \t]*\n/y;

const lineStart = (yaml: string, at: number) =>
  at && yaml.lastIndexOf('\n', at - 1) + 1;

const nextLine = (yaml: string, at: number) =>
  yaml.indexOf('\n', at) + 1 || yaml.length;

const removal = (from: number, to: number) => ({ from, to, insert: '' });

/** Text as it is written between these quotes. */
export function escapeFor(quote: Quote, text: string): string {
  if (quote === "'") return text.replaceAll("'", "''");
  return quote ? JSON.stringify(text).slice(1, -1) : text;
}

/** A value on one line, in the quotes of `like` if it is text. */
function written(
  value: PropertyValue,
  like?: YamlNode,
  inFlow = false,
): string {
  const isText = typeof value === 'string';
  const quote = isText && like?.kind === 'scalar' ? like.quote : '';
  // As an item of a flow list, text with line breaks is quoted rather than written as a block.
  const asItem = inFlow || (isText && value.includes('\n'));
  const text = dump(asItem ? [value] : value, {
    schema: CORE_SCHEMA,
    flowLevel: 0,
    lineWidth: -1,
    noRefs: true,
    forceQuotes: quote !== '',
    quoteStyle: quote === "'" ? 'single' : 'double',
  }).replace(/\n$/, '');
  if (text.includes('\n')) return JSON.stringify(value);
  return asItem ? text.slice(1, -1) : text;
}

const replacement = (node: YamlNode, value: PropertyValue, inFlow = false) => ({
  from: node.from,
  to: node.to,
  insert: (node.from === node.to ? ' ' : '') + written(value, node, inFlow),
});

function flowRemovals(yaml: string, items: YamlNode[], gone: Set<Span>) {
  let lastKept = items.length - 1;
  while (gone.has(items[lastKept])) lastKept--;
  return items.flatMap((item, index) => {
    if (!gone.has(item)) return [];
    const previousEnd = index ? items[index - 1].to : 0;
    const gap = yaml.slice(previousEnd, item.from);
    if (index > lastKept && lastKept >= 0 && !gap.includes('#')) {
      return removal(previousEnd, item.to);
    }
    const to = item.to + (matchAt(COMMA, yaml, item.to)?.[0].length ?? 0);
    const lead = gap.slice(gap.trimEnd().length);
    const fillsLine = lead.includes('\n') && matchAt(REST_OF_LINE, yaml, to);
    return removal(item.from - (fillsLine ? lead.length : 0), to);
  });
}

function blockRemoval(yaml: string, item: YamlNode): TextEdit {
  let dash = item.from - 1;
  while (dash > 0 && !LIST_MARKS.includes(yaml[dash])) dash--;
  return matchAt(REST_OF_LINE, yaml, item.to)
    ? removal(lineStart(yaml, dash), nextLine(yaml, item.to))
    : removal(dash, yaml.indexOf('#', item.to));
}

function listEdits(
  yaml: string,
  list: YamlGroup,
  before: PropertyValue[],
  after: PropertyValue[],
): TextEdit[] {
  const { items, flow } = list;
  const old = before.map(value => JSON.stringify(value));
  const lastPlace = new Map(old.map((json, index) => [json, index]));
  const edits: TextEdit[] = [];
  const gone = new Set<YamlNode>();
  let next = 0;
  items.forEach((item, index) => {
    const json = JSON.stringify(after[next]);
    if (json === old[index]) next++;
    else if (next === after.length || (lastPlace.get(json) ?? 0) > index) {
      gone.add(item);
    } else edits.push(replacement(item, after[next++], flow));
  });

  const last = items.at(-1);
  const added = after.slice(next).map(value => written(value, last, flow));
  if (flow) {
    const gap = items.length > 1 ? yaml.slice(items[0].to, items[1].from) : '';
    const comma = /^,\s*$/.test(gap) ? gap : ', ';
    const at = last?.to ?? list.from + 1;
    const insert = (gone.size < items.length ? ['', ...added] : added).join(
      comma,
    );
    return edits.concat(flowRemovals(yaml, items, gone), {
      from: at,
      to: at,
      insert,
    });
  }
  const indent = yaml.slice(lineStart(yaml, list.from), list.from);
  const at = nextLine(yaml, list.to);
  const insert = added.map(text => `${indent}- ${text}\n`).join('');
  const removals = Array.from(gone, item => blockRemoval(yaml, item));
  return edits.concat(removals, { from: at, to: at, insert });
}

export function valueEdits(
  yaml: string,
  { keySpan, value: node }: HeaderEntry,
  before: PropertyValue,
  after: PropertyValue,
): TextEdit[] {
  const isList = node.kind === 'list' && Array.isArray(before);
  if (isList && Array.isArray(after) && (after.length || node.flow)) {
    return listEdits(yaml, node, before, after);
  }
  if (after !== null && (node.kind === 'scalar' || node.flow)) {
    return [replacement(node, after)];
  }
  const from = yaml.indexOf(':', keySpan.to) + 1;
  const comment = /^[ \t]+#.*/.exec(yaml.slice(from, node.to))?.[0] ?? '';
  const insert = (after === null ? '' : ` ${written(after)}`) + comment;
  return [{ from, to: node.to, insert }];
}

/** Adds a key at the end, indented like the `first`. */
export function entryAddition(
  yaml: string,
  first: HeaderEntry | undefined,
  key: string,
  value: PropertyValue,
): TextEdit {
  const at = first?.keySpan.from ?? 0;
  const indent = yaml.slice(lineStart(yaml, at), at);
  const text = value === null ? '' : ` ${written(value)}`;
  const insert = `${indent}${written(key)}:${text}\n`;
  return { from: yaml.length, to: yaml.length, insert };
}

export const entryRemoval = (yaml: string, { keySpan, value }: HeaderEntry) =>
  removal(lineStart(yaml, keySpan.from), nextLine(yaml, value.to));
