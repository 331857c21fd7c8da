export function countLines(text: string): number {
  let count = 0;
  for (let at = 0; (at = text.indexOf('\n', at) + 1);) count++;
  return count;
}

/**
 * Gives the line on which each next token starts, in a text that itself starts on `line`.
 * Marked drops and tidies some text, so each token is looked for, rather than their lines added up.
 */
export function lineFinder(source: string, line: number) {
  let at = 0;
  return (raw: string): number => {
    const opening = /\S{1,40}/.exec(raw)?.[0];
    if (!opening) return line;
    const ahead = source.slice(at, at + raw.length + 2000).indexOf(opening);
    if (ahead > 0) line += countLines(source.slice(at, (at += ahead)));
    const start = line;
    for (let left = countLines(raw.trim()); left >= 0; left--, line++) {
      at = source.indexOf('\n', at) + 1 || source.length;
    }
    return start;
  };
}
