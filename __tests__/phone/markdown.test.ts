import { marked } from 'marked';

// This project is compiled by babel.config.js, as the phones' bundles are.
test.each([
  ['**Done 🎉**', '<strong>Done 🎉</strong>'],
  ['_𠮷_ ~~gone 🎉~~', '<em>𠮷</em> <del>gone 🎉</del>'],
  ['**see `a**b` here**', '<strong>see <code>a**b</code> here</strong>'],
])('a phone reads %s as a browser does', (text, html) => {
  expect(marked.parseInline(text)).toBe(html);
});

test('an expression of ours reaches Hermes as it was written', () => {
  expect(String(/(?<word>\p{L}+)/gu)).toBe('/(?<word>\\p{L}+)/gu');
});
