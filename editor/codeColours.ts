import type { Span } from '../src/notes/types';
import { onDemand, remembering } from './links/lookups';

/** Colours are worked out again at each key, so longer code has them only in the preview. */
const LONGEST_COLOURED = 6000;

export const highlighter = onDemand(async () =>
  remembering((await import('../src/export/highlight')).colourCode),
);

type Token = Span & { name: string };

function tokensOf(html: string) {
  const tokens: Token[] = [];
  const open: string[] = [];
  let at = 0;
  for (const [, name, text] of html.matchAll(
    /<span class="([^"]*)">|<\/span>|([^<]+)/g,
  )) {
    if (name) open.push(name);
    else if (!text) open.pop();
    else {
      const from = at;
      at += text.replace(/&[^;]+;/g, '&').length;
      if (open.length) tokens.push({ from, to: at, name: open.at(-1)! });
    }
  }
  return tokens;
}

/** The ranges that the preview would colour, with their classes. None until the highlighter has loaded. */
export function codeColours(code: string, language: string): Token[] {
  if (!language || code.length > LONGEST_COLOURED) return [];
  return tokensOf(highlighter()?.(code, language) ?? '');
}
