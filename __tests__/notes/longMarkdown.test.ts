import { Lexer } from 'marked';
import { lexMarkdown } from '../../src/notes/markdownTokens';

// Hermes copies the rest of the text for each block that marked takes off it.
test('a long note is given to marked in short parts, and reads as its sections do', () => {
  const section =
    'See [a][end].\n\n$$\na\n\nb\n$$\n\n- one\n\n  two\n\n```\nx\n\ny\n```\n\n';
  const end = '[end]: https://example.org';
  const once = lexMarkdown(section + end);
  const given = jest.spyOn(Lexer.prototype, 'blockTokens');

  expect([...lexMarkdown(section.repeat(3000) + end)]).toEqual([
    ...Array(3000).fill(once.slice(0, -1)).flat(),
    once.at(-1),
  ]);
  expect(given.mock.calls.some(([text]) => text.length > 50_000)).toBe(false);
});

test('a block that is longer than a part stays whole', () => {
  const text = 'x\n\n'.repeat(100_000).trim();
  expect([...lexMarkdown(`~~~\n${text}\n~~~`)]).toMatchObject([{ text }]);
});
