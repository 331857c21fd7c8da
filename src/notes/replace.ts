import { isAliasEntry } from './header/fields';
import type { YamlScalar } from './header/layout';
import { readHeader } from './header/read';
import { escapeFor } from './header/write';
import { literalPattern } from './literal';
import { scanNote, type ScannedNote } from './parse';
import { withBody, withEdits } from './parts';
import { scanText } from './scan/blocks';
import { matchesAcrossMarks, spliceAcrossMarks } from './scan/emphasis';
import { byPosition, overlapTest, shifted, splice } from './splice';
import type { NoteSpan, NoteText, Span, TextEdit } from './types';

export interface FindOptions {
  matchCase?: boolean;
}

export interface TextMatch extends NoteSpan {
  /** In a link's target, a web address, or the header's `title` or `aliases`: a change there can break a link. */
  inLink: boolean;
}

/** `lineAround(found, match)` gives the preview of a match. */
export interface Found {
  /** Those in the header's values, then those in the body. */
  matches: TextMatch[];
  header: string | null;
  body: string;
}

/** A match in a header's value, with its span in that value as read, without quotes and escapes. */
interface ValueMatch {
  match: TextMatch;
  scalar: YamlScalar;
  inValue: Span;
}

type Finder = (text: string) => Span[];

/** A read-only note has no matches, so that it cannot fail a replacement across the workspace. */
function finder(
  { lock }: ScannedNote,
  query: string,
  { matchCase }: FindOptions,
): Finder {
  if (!query || lock) return () => [];
  const pattern = new RegExp(literalPattern([query]), matchCase ? 'gu' : 'giu');
  return text =>
    Array.from(text.matchAll(pattern), ({ 0: found, index }) => ({
      from: index,
      to: index + found.length,
    }));
}

function valueMatches(
  { yaml, header }: ScannedNote,
  find: Finder,
): ValueMatch[] {
  const isName = overlapTest(
    header.entries
      .filter(entry => isAliasEntry(entry) || /^title$/i.test(entry.key))
      .map(entry => entry.value),
  );
  return header.scalars.flatMap(scalar => {
    const spans = find(scalar.text);
    if (!yaml || !spans.length) return [];
    const isAddress = overlapTest(scanText(scalar.text, 'plain').addresses);
    const written = find(yaml.slice(scalar.from, scalar.to));
    return spans.map((inValue, index) => {
      // Escapes can add or hide matches in the written form; then the whole value stands for each.
      const { from, to } =
        written.length === spans.length
          ? shifted(written[index], scalar.from)
          : scalar;
      const inLink = isName(scalar) || isAddress(inValue);
      const match = { from, to, inHeader: true, inLink };
      return { match, scalar, inValue };
    });
  });
}

function bodyMatches(
  note: NoteText,
  { source, scan }: ScannedNote,
  find: Finder,
): TextMatch[] {
  let spans = find(source);
  if (note.format === 'rich') {
    spans = spans.filter(
      ({ from, to }) => !source.slice(from, to).includes('\n'),
    );
  } else if (note.format === 'markdown' && scan.emphasis.length) {
    const isFound = overlapTest(spans);
    const across = matchesAcrossMarks(source, scan.emphasis, find);
    spans = spans
      .concat(across.filter(span => !isFound(span)))
      .sort(byPosition);
  }
  const isAddress = overlapTest(spans.length ? scan.addresses : []);
  return spans.map(span => ({
    from: span.from,
    to: span.to,
    inHeader: false,
    inLink: isAddress(span),
  }));
}

/** Where the query stands, taken literally, in a note's text and in its header's values. Keys and JSON are never searched. */
export function findMatches(
  note: NoteText,
  query: string,
  options: FindOptions = {},
): Found {
  const scanned = scanNote(note);
  const find = finder(scanned, query, options);
  const matches = valueMatches(scanned, find)
    .map(({ match }) => match)
    .concat(bodyMatches(note, scanned, find));
  return { matches, header: scanned.yaml, body: scanned.source };
}

/** Changes values where they stand if the header then reads as it should, and else writes them anew, in quotes. */
function valueEdits(
  { yaml, header }: ScannedNote,
  chosen: ValueMatch[],
  insert: string,
): TextEdit[] {
  if (!yaml || !chosen.length) return [];
  const changes = new Map<YamlScalar, TextEdit[]>();
  for (const { scalar, inValue } of chosen) {
    const own = changes.get(scalar) ?? [];
    changes.set(scalar, own);
    own.push({ ...inValue, insert });
  }
  const textOf = (scalar: YamlScalar) =>
    splice(scalar.text, changes.get(scalar) ?? []);
  const inPlace = chosen.map(({ match: { from, to }, scalar }) => ({
    from,
    to,
    insert: escapeFor(scalar.quote, insert),
  }));
  const { scalars } = readHeader(splice(yaml, inPlace));
  const readsRight =
    scalars.length === header.scalars.length &&
    header.scalars.every(
      (scalar, index) => scalars[index].text === textOf(scalar),
    );
  if (readsRight) return inPlace;
  return Array.from(changes.keys(), scalar => ({
    from: scalar.from,
    to: scalar.to,
    insert: JSON.stringify(textOf(scalar)),
  }));
}

/**
 * The file with matches replaced, each once and literally. `isChosen` gets each match and its index as
 * `findMatches` gives them; without it, all are replaced but those in links.
 */
export function replaceMatches(
  note: NoteText,
  query: string,
  replacement: string,
  options: FindOptions = {},
  isChosen: (match: TextMatch, index: number) => boolean = match =>
    !match.inLink,
): string {
  const scanned = scanNote(note);
  const find = finder(scanned, query, options);
  const values = valueMatches(scanned, find);
  const chosenValues = values.filter(({ match }, index) =>
    isChosen(match, index),
  );
  const headerEdits = valueEdits(scanned, chosenValues, replacement);
  const edits = bodyMatches(note, scanned, find)
    .filter((match, index) => isChosen(match, values.length + index))
    .map(({ from, to }) => ({ from, to, insert: replacement }));

  const { body, scan } = scanned;
  if (note.format !== 'markdown' || !scan.emphasis.length || !edits.length) {
    return withEdits(note, edits, headerEdits);
  }
  // Marks that the query itself spells out are text like any other.
  const isSpelled = overlapTest(find(body));
  const pairs = scan.emphasis.filter(
    pair => !isSpelled(pair.opening) && !isSpelled(pair.closing),
  );
  const text = withBody(note, spliceAcrossMarks(body, pairs, edits));
  return withEdits({ format: note.format, text }, [], headerEdits);
}
