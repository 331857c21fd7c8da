import { scanText } from '../notes/scan/blocks';
import { merged, splice } from '../notes/splice';

export const MARKER = /\{\{(\d+)\}\}/g;

/** What reads like a marker, or like one of the private characters that revision.ts works with. */
const LOOKALIKE = /\{\{\d+\}\}|[\u{f0000}-\u{ffffd}]/gu;

/** A text for the model, with a marker in place of each part that it must not change. */
export interface Shielded {
  text: string;
  /** What `{{1}}`, `{{2}}` and so on stand for. */
  parts: string[];
}

export function shield(source: string, format: 'markdown' | 'plain'): Shielded {
  const scan = scanText(source, format);
  const spans = merged([
    ...scan.code,
    ...scan.comments,
    ...scan.addresses,
    ...scan.tags,
    ...scan.references.filter(link => link.kind === 'wiki' || link.embed),
    ...[LOOKALIKE, /(?<=\s)\^[\w-]+$|\[[!^][\w-]+\]/gm].flatMap(pattern =>
      Array.from(source.matchAll(pattern), ({ 0: found, index }) => ({
        from: index,
        to: index + found.length,
      })),
    ),
  ]);
  return {
    text: splice(
      source,
      spans.map((span, index) => ({ ...span, insert: `{{${index + 1}}}` })),
    ),
    parts: spans.map(({ from, to }) => source.slice(from, to)),
  };
}

/** A marker that the model made up stands for nothing. */
export const unshield = (text: string, { parts }: Shielded) =>
  text.replace(
    MARKER,
    (_marker, number: string) => parts[Number(number) - 1] ?? '',
  );

/** Without the fence or the quotation marks that a model may put around its whole answer. The text's own code was shielded. */
export function unwrapped(answer: string, { text }: Shielded) {
  const bare = answer
    .replace(/\r\n?/g, '\n')
    .trim()
    .replace(/^```\w*\n([^]*)\n```$/, '$1');
  return /^\s*["“]/.test(text) ? bare : bare.replace(/^"([^"]*)"$/, '$1');
}
