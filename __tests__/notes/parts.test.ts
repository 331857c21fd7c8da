import fc from 'fast-check';
import { parseNote } from '../../src/notes/parse';
import { bodyOf, headerOf, withBody, withHeader } from '../../src/notes/parts';
import { blocksOf, withBlocks } from '../../src/notes/rich/file';
import type { RichNode } from '../../src/notes/rich/types';
import { headed, line, markdown, richFile, SEEDED, textOf } from './samples';

describe('putting a body back', () => {
  const parts = [
    '---',
    '---\n',
    '...',
    'a: b',
    'text',
    '\n',
    ' ',
    '# c',
    '\ufeff',
  ];
  const files = textOf([...parts, '---\r\n', '\r\n', '\r'], 12).map(markdown);

  test('changes nothing when the body is the same', () => {
    fc.assert(
      fc.property(files, note => withBody(note, bodyOf(note)) === note.text),
      SEEDED,
    );
  });

  test('gives that body and the same header on the next reading', () => {
    fc.assert(
      fc.property(files, textOf(parts, 8), (note, body) => {
        const saved = markdown(withBody(note, body));
        expect(bodyOf(saved)).toBe(body);
        expect(headerOf(saved) ?? '').toBe(headerOf(note) ?? '');
      }),
      SEEDED,
    );
  });

  test.each([
    [
      '\ufeff---\r\na: 1\r\n---\r\nOne\r\n',
      'One\nTwo\n',
      '\ufeff---\r\na: 1\r\n---\r\nOne\r\nTwo\r\n',
    ],
    ['a\r\nb\nc\r\nd\ne\r\n', 'A\nb\nc\nd\nE\n', 'A\r\nb\nc\r\nd\nE\r\n'],
    ['a\r\nb\nc\r\nd\n', 'b\nc\nD\n', 'b\nc\r\nD\n'],
    ['---\na: 1\n---', 'Text', '---\na: 1\n---\nText'],
    ['', '---\na: 1\n---\n', '---\n---\n---\na: 1\n---\n'],
  ])('%j with the body %j', (text, body, expected) => {
    expect(withBody(markdown(text), body)).toBe(expected);
  });
});

describe('a header', () => {
  test.each([
    '\nWillows lean\n',
    'Willows lean',
    '\n# Slide\n',
    '- one\n- two',
    '\nNote: this\nis prose\n',
  ])('is not made of the prose %j between two rules', prose =>
    expect(headerOf(headed(prose))).toBeNull(),
  );

  test('can be mended in place', () => {
    const note = markdown('\ufeff---\r\na: b: c\r\n...\r\nText');
    expect(withHeader(note, 'a: "b: c"')).toBe(
      '\ufeff---\r\na: "b: c"\r\n...\r\nText',
    );
  });

  test('is not replaced by text that would spill into the body', () => {
    expect(() => withHeader(headed('a: 1'), 'a: 1\n---\nb: 2')).toThrow(
      'notHeader',
    );
    expect(() => withHeader(headed('a: 1'), 'just words')).toThrow('notHeader');
  });
});

describe('a rich file', () => {
  test('keeps unknown blocks and keys, its indent, line ends and byte-order mark', () => {
    const sketch = { type: 'sketch', attrs: { strokes: [[1, 2]] }, layer: 3 };
    const file = (...blocks: RichNode[]) =>
      `\ufeff${JSON.stringify({ pinned: 1, version: 1, header: '', blocks }, null, 4)}\n`.replaceAll(
        '\n',
        '\r\n',
      );
    const text = file(sketch);
    expect(withBlocks(text, [...blocksOf(text), line('More')])).toBe(
      file(sketch, line('More')),
    );
  });

  test('keeps its bytes when nothing changes', () => {
    const text = '{"version":1,"blocks":[{"type":"paragraph"}]}';
    expect(withBlocks(text, blocksOf(text))).toBe(text);
  });

  test('of a newer version is read but never written', () => {
    const text = JSON.stringify({ version: 2, blocks: [line('Later')] });
    expect(parseNote(richFile(text))).toMatchObject({
      readOnly: true,
      plainText: 'Later',
    });
    expect(() => withBlocks(text, [])).toThrow('newerVersion');
  });

  test.each([
    '{"version": 1, "blocks": [',
    '[]',
    '{"version":1,"blocks":[null]}',
    '{"version":1,"header":{},"blocks":[]}',
  ])('%s is refused with a cause', text => {
    expect(() => blocksOf(text)).toThrow('brokenRich');
    expect(parseNote(richFile(text)).warning?.values.cause).toBeTruthy();
  });

  test('nested past the limit is refused without overflowing the stack', () => {
    const nested =
      '[{"type":"blockquote","content":'.repeat(20_000) +
      '[]' +
      '}]'.repeat(20_000);
    expect(() => blocksOf(`{"version":1,"blocks":${nested}}`)).toThrow(
      'brokenRich',
    );
  });
});
