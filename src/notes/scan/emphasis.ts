// Finding and replacing in Markdown as it reads, where "**sour**dough" is one word.
import { byPosition, splicePieces } from '../splice';
import type { Span, TextEdit } from '../types';
import type { MarkPair } from './types';

/** The text between two marks. */
interface Run extends Span {
  text: string;
  markBefore: Span | null;
}

function runsOf(body: string, pairs: readonly MarkPair[]): Run[] {
  const marks = pairs
    .flatMap(pair => [pair.opening, pair.closing])
    .sort(byPosition);
  return [null, ...marks].map((markBefore, index) => {
    const from = markBefore?.to ?? 0;
    const to = marks.at(index)?.from ?? body.length;
    return { from, to, text: body.slice(from, to), markBefore };
  });
}

/** The spans of the body that match once the marks inside them are left out. */
export function matchesAcrossMarks(
  body: string,
  pairs: readonly MarkPair[],
  find: (text: string) => Span[],
): Span[] {
  const runs = runsOf(body, pairs);
  let index = 0;
  let runStart = 0;
  const placeOf = (character: number) => {
    while (character >= runStart + runs[index].text.length) {
      runStart += runs[index++].text.length;
    }
    return runs[index].from + character - runStart;
  };
  return find(runs.map(run => run.text).join('')).flatMap(span => {
    const from = placeOf(span.from);
    const to = placeOf(span.to - 1) + 1;
    return to - from > span.to - span.from ? { from, to } : [];
  });
}

/** Applies ordered edits and keeps the marks in them. A pair is closed up around its words, or dropped if it has none. */
export function spliceAcrossMarks(
  body: string,
  pairs: readonly MarkPair[],
  edits: readonly TextEdit[],
): string {
  const runs = runsOf(body, pairs);
  splicePieces(runs, edits).forEach((text, run) => (run.text = text));
  const runAfter = new Map(runs.map((run, index) => [run.markBefore, index]));

  // Inner pairs come first, so that space which one moves out is there for the next.
  for (const { opening, closing } of pairs) {
    const first = runAfter.get(opening) ?? 1;
    const after = runAfter.get(closing) ?? 1;
    let start = first;
    for (; start < after; start++) {
      const { text } = runs[start];
      runs[start].text = text.trimStart();
      runs[first - 1].text += text.slice(
        0,
        text.length - runs[start].text.length,
      );
      if (runs[start].text || (start + 1 < after && runs[start + 1].markBefore))
        break;
    }
    if (start === after) runs[first].markBefore = runs[after].markBefore = null;
    for (let end = after - 1; end >= start; end--) {
      const { text } = runs[end];
      runs[end].text = text.trimEnd();
      runs[after].text = text.slice(runs[end].text.length) + runs[after].text;
      if (runs[end].text || runs[end].markBefore) break;
    }
  }
  return runs
    .map(({ markBefore: mark, text }) =>
      mark ? body.slice(mark.from, mark.to) + text : text,
    )
    .join('');
}
