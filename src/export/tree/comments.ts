import { scanText } from '../../notes/scan/blocks';
import { splice } from '../../notes/splice';
import { countLines } from './lines';

/**
 * A Markdown body without its comments, and the line of the body that each of its lines was.
 * A line that held only a comment goes too, so that it does not end the list or the table around it.
 */
export function withoutComments(body: string) {
  const comments = /%%|<!--/.test(body)
    ? scanText(body, 'markdown').comments
    : [];
  if (comments.length === 0) return { text: body };

  const cuts = comments.map(({ from, to }) => ({
    from,
    to,
    insert: '\n'.repeat(countLines(body.slice(from, to))),
  }));
  const before = body.split('\n');
  const sourceLines: number[] = [];
  const kept = splice(body, cuts)
    .split('\n')
    .filter((line, at, lines) => {
      const emptied = line !== before[at] && !/[^\s>]/.test(line);
      // Right under a paragraph, a rule would make a heading of it.
      if (emptied && !/^(?:---|===)/.test(lines[at + 1] ?? '')) return false;
      return sourceLines.push(at);
    });
  return { text: kept.join('\n'), sourceLines };
}
