// Marked cuts each block off the text, and Hermes copies all that is left each time. So a long text is given in windows.
import type { Lexer, Token, TokenizerExtension } from 'marked';

const WINDOW = 48_000;
const LONGEST_MATH_BLOCK = 10_100;

/** Ends a window between two blocks, early enough that none before was cut short. */
export const unread: TokenizerExtension = {
  name: 'unread',
  level: 'block',
  tokenizer(source, earlier) {
    const margin = source.length - LONGEST_MATH_BLOCK;
    const isEnd =
      margin > 0 &&
      margin < WINDOW / 4 &&
      earlier === windowed &&
      earlier.at(-1)?.type === 'space';
    return isEnd ? { type: 'unread', raw: source } : undefined;
  },
};
let windowed: Token[] | undefined;

/** Reads the blocks of all but the last window, and gives that. */
export function lexWindows(lexer: Lexer, text: string): string {
  const { tokens, inlineQueue } = lexer;
  let from = 0;
  windowed = tokens;
  for (let size = WINDOW; from + size < text.length;) {
    const to = Math.max(from, text.lastIndexOf('\n', from + size) + 1);
    const [read, queued] = [tokens.length, inlineQueue.length];
    const last = lexer.blockTokens(text.slice(from, to), tokens).at(-1);
    if (last?.type === 'unread') {
      tokens.pop();
      [from, size] = [to - last.raw.length, WINDOW];
    } else {
      [tokens.length, inlineQueue.length] = [read, queued];
      size *= 2;
    }
  }
  windowed = undefined;
  return text.slice(from);
}
