import {
  constructFromEvents,
  EVENT_ID,
  parseEvents,
  YAMLException,
} from 'js-yaml';
import { exceedsBytes } from '../encoding';
import { LIMITS } from '../limits';
import { splice } from '../splice';
import { scanInline } from '../syntax';
import type { NoteWarning, Properties, PropertyValue } from '../types';
import {
  layOut,
  LIST_MARKS,
  type HeaderEntry,
  type HeaderLayout,
} from './layout';

export interface Header extends HeaderLayout {
  properties: Properties;
  warning: NoteWarning | null;
}

const PLACEHOLDER =
  /\{\{[^{}\n]{1,200}\}\}|\$\{[^{}\n]{1,200}\}|<%[^%\n]{1,200}%>/g;

const LIST_MARK = new RegExp(`^( *)[${LIST_MARKS}](?= |$)`, 'gm');

/** Leaves alone what runs from one quoted value into another, as in ["[[", "]]"]. */
const asText = (part: string) =>
  /["'] *,/.test(part) && /, *["']/.test(part)
    ? part
    : part.replace(/[[\]{},:#]/g, 'x');

/**
 * A copy of the same length from which to read the structure. Wiki-links and template placeholders are text to
 * their authors, but lists, maps or errors to YAML, which also rejects a closing bracket at the start of a line.
 */
function masked(yaml: string): string {
  const links = yaml.includes('[[') ? scanInline(yaml).links : [];
  const edits = links.map(({ from, to }) => ({
    from,
    to,
    insert: asText(yaml.slice(from, to)).replace(/^!/, 'x'),
  }));
  return splice(yaml, edits)
    .replace(PLACEHOLDER, asText)
    .replace(LIST_MARK, '$1-')
    .replace(/\n(?=[\]}])/g, ' ');
}

const unread = (warning: NoteWarning | null): Header => ({
  entries: [],
  scalars: [],
  properties: {},
  warning,
});

const tooLarge = () =>
  unread({
    reason: 'notes.warning.headerTooLarge',
    values: { limit: LIMITS.headerBytes / 1024 },
  });

const malformed = (line: number, cause: string) =>
  unread({ reason: 'notes.warning.malformedHeader', values: { line, cause } });

/** Whether a value stays within the header's limits once its aliases are written out. */
function fitsExpanded(root: unknown): boolean {
  let room: number = LIMITS.headerBytes;
  const fits = (value: unknown, depth: number): boolean => {
    room -= typeof value === 'string' ? value.length + 1 : 1;
    if (room < 0 || depth > LIMITS.nesting) return false;
    if (typeof value !== 'object' || value === null) return true;
    const parts = Array.isArray(value) ? value : Object.entries(value).flat();
    return parts.every(part => fits(part, depth + 1));
  };
  return fits(root, 0);
}

/** Reads a header's YAML, which has LF line ends. A fault comes back as a warning. */
export function readHeader(yaml: string | null): Header {
  if (!yaml) return unread(null);
  if (exceedsBytes(yaml, LIMITS.headerBytes)) return tooLarge();
  try {
    const events = parseEvents(masked(yaml), { maxDepth: LIMITS.nesting });
    const [value = null] = constructFromEvents(events, { source: yaml });
    if (value === null) return unread(null);
    if (typeof value !== 'object' || Array.isArray(value)) {
      return malformed(1, 'expected "key: value"');
    }
    const hasAliases = events.some(event => event.type === EVENT_ID.ALIAS);
    if (hasAliases && !fitsExpanded(value)) return tooLarge();
    const { entries, scalars } = layOut(yaml, events);
    return { entries, scalars, properties: value as Properties, warning: null };
  } catch (error) {
    return error instanceof YAMLException
      ? malformed(
          yaml.slice(0, error.mark?.position ?? 0).split('\n').length,
          error.reason,
        )
      : malformed(1, String(error));
  }
}

/** A key as the header spells it: exactly so, or else in another letter case. */
function spelledKey(properties: Properties, key: string) {
  const keys = Object.keys(properties);
  const lower = key.toLowerCase();
  return keys.includes(key)
    ? key
    : keys.find(own => own.toLowerCase() === lower);
}

/** A top-level property, whatever the letter case of its key. */
export function propertyOf(
  properties: Properties,
  key: string,
): PropertyValue | undefined {
  const spelled = spelledKey(properties, key);
  return spelled === undefined ? undefined : properties[spelled];
}

export function entryOf(header: Header, key: string): HeaderEntry | undefined {
  const spelled = spelledKey(header.properties, key);
  return header.entries.find(entry => entry.key === spelled);
}
