import hljs from 'highlight.js/lib/common';

// Some grammars take quadratic time on one long line, and nobody reads a data dump for its colours.
const LONGEST_CODE = 50_000;
const LONGEST_LINE = 1_000;

/** Code as HTML with `hljs-` classes. Null where the language is unknown, which is never guessed. */
export function colourCode(code: string, language: string): string | null {
  if (
    !hljs.getLanguage(language) ||
    code.length > LONGEST_CODE ||
    code.split('\n').some(line => line.length > LONGEST_LINE)
  ) {
    return null;
  }
  return hljs.highlight(code, { language, ignoreIllegals: true }).value;
}
