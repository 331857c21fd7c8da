const LINE_END = /\r\n?|\n/g;

export const toLf = (text: string) =>
  text.includes('\r') ? text.replace(/\r\n?/g, '\n') : text;

/** The line end that new lines of this file get: that of its first line. */
export const lineEndOf = (text: string) => /\r\n?|\n/.exec(text)?.[0] ?? '\n';

/** `edited`, which has LF line ends, with those of `original`: a line that is still there keeps its own. */
export function restoreLineEnds(
  edited: string,
  original: string,
  fallback: string,
): string {
  if (fallback === '\n' && !original.includes('\r')) return edited;
  const ends: string[] = original.match(LINE_END) ?? [];
  const usual = ends.at(0) ?? fallback;
  if (ends.every(end => end === usual)) return edited.replaceAll('\n', usual);

  const lines = edited.split('\n');
  const last = lines.pop();
  const kept = matchLines(lines, original.split(LINE_END).slice(0, -1));
  let previous = '';
  const ended = lines.map((line, index) => {
    const end = ends.at(kept[index]) ?? usual;
    // A lone CR and the LF of an empty line after it would read as one line end.
    if (line || previous !== '\r' || end !== '\n') previous = end;
    return line + previous;
  });
  return ended.join('') + last;
}

/** For each line, the index of the old line that it is or stands in place of. */
function matchLines(lines: string[], old: string[]): number[] {
  const shorter = Math.min(lines.length, old.length);
  let head = 0;
  while (head < shorter && lines[head] === old[head]) head++;
  let tail = 0;
  while (tail < shorter - head && lines.at(-1 - tail) === old.at(-1 - tail)) {
    tail++;
  }

  const places = new Map<string, number[]>();
  for (let index = old.length - tail - 1; index >= head; index--) {
    const same = places.get(old[index]);
    if (same) same.push(index);
    else places.set(old[index], [index]);
  }
  let previous = head - 1;
  return lines.map((line, index) => {
    if (index < head) return index;
    if (index >= lines.length - tail) return index - lines.length + old.length;
    previous = places.get(line)?.pop() ?? previous + 1;
    return previous;
  });
}
