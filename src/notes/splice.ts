import { lastPassing } from '../utils/lastPassing';
import type { Span, TextEdit } from './types';

export const byPosition = (a: Span, b: Span) => a.from - b.from || a.to - b.to;

/** Applies edits that are in order of position. Of one that overlaps an earlier one, only the removal counts. */
export function splice(text: string, edits: readonly TextEdit[]): string {
  const pieces: string[] = [];
  let at = 0;
  for (const { from, to, insert } of edits) {
    if (from > at) pieces.push(text.slice(at, from));
    if (insert && from >= at) pieces.push(insert);
    if (to > at) at = to;
  }
  pieces.push(text.slice(at));
  return pieces.join('');
}

export const shifted = <Placed extends Span>(span: Placed, by: number) => ({
  ...span,
  from: span.from + by,
  to: span.to + by,
});

/** Among ordered spans that do not overlap, the index of the first that ends after `position`. */
function indexAfter(spans: readonly Span[], position: number): number {
  return lastPassing(spans.length, at => spans[at].to <= position) + 1;
}

/** The spans in order, with those that overlap or touch joined. */
export function merged(spans: readonly Span[]): Span[] {
  const joined: Span[] = [];
  for (const { from, to } of [...spans].sort(byPosition)) {
    const last = joined.at(-1);
    if (last && from <= last.to) last.to = Math.max(last.to, to);
    else joined.push({ from, to });
  }
  return joined;
}

/** Gives a quick test of whether a span overlaps any of these, which may come in any order. */
export function overlapTest(spans: readonly Span[]): (span: Span) => boolean {
  const ordered = merged(spans);
  return ({ from, to }) => {
    const index = indexAfter(ordered, from);
    return index < ordered.length && ordered[index].from < to;
  };
}

/** A position moved back, if need be, so as not to split a surrogate pair. */
export const wholeCharacter = (text: string, at: number) =>
  at > 0 && (text.charCodeAt(at) & 0xfc00) === 0xdc00 ? at - 1 : at;

/** Runs a sticky or global pattern from a position. */
export function matchAt(pattern: RegExp, text: string, at: number) {
  pattern.lastIndex = at;
  return pattern.exec(text);
}

/**
 * Applies ordered edits to a text that is held in ordered pieces, and gives the new text of those that change.
 * What an edit inserts goes into the first piece that it touches.
 */
export function splicePieces<Piece extends Span & { text: string }>(
  pieces: readonly Piece[],
  edits: readonly TextEdit[],
): Map<Piece, string> {
  const changes = new Map<Piece, TextEdit[]>();
  for (const edit of edits) {
    let { insert } = edit;
    let index = indexAfter(pieces, edit.from);
    for (; index < pieces.length && pieces[index].from < edit.to; index++) {
      const piece = pieces[index];
      const own = changes.get(piece) ?? [];
      changes.set(piece, own);
      own.push({
        from: Math.max(edit.from - piece.from, 0),
        to: Math.min(edit.to, piece.to) - piece.from,
        insert,
      });
      insert = '';
    }
  }
  return new Map(
    Array.from(changes, ([piece, own]) => [piece, splice(piece.text, own)]),
  );
}
