import fc from 'fast-check';
import { removeProperty, setProperty } from '../../src/notes/header/edit';
import { parseNote } from '../../src/notes/parse';
import { addTag, removeTag, renameTag } from '../../src/notes/tags';
import type { PropertyValue } from '../../src/notes/types';
import {
  headed,
  line,
  markdown,
  rich,
  SEEDED,
  SIGNS,
  styled,
  textOf,
} from './samples';

describe('setting a property', () => {
  test('changes only that value: comments, order, quotes, line ends and the byte-order mark stay', () => {
    const file = (status: string) =>
      `\ufeff---\r\n# plan\r\nz:   1\nStatus:  '${status}'  # soon\r\ndate: {{date}}\r\n--- \r\nstatus: todo\r\n`;
    expect(setProperty(markdown(file('todo')), 'status', 'done')).toBe(
      file('done'),
    );
  });

  test.each<[string, PropertyValue, string]>([
    ['k:', 'x', 'k: x'],
    ['k: # why\nz: 1', '2024-03-01', 'k: 2024-03-01 # why\nz: 1'],
    ['z:\n  k: 1', true, 'z:\n  k: 1\nk: true'],
    ['  z: 1', 'a: b', '  z: 1\n  k: "a: b"'],
    ['k: 1', '1', 'k: "1"'],
    ['k: "a"', null, 'k:'],
    ['k: |\n  a\n  # b\n\n# c\nz: 1', 'x', 'k: x\n\n# c\nz: 1'],
    ['k: # why\n  - a\n  -\nz: 1', 'x', 'k: x # why\nz: 1'],
    [
      'k:\n  - a # first\n  - b',
      ['x', 'b', 'c'],
      'k:\n  - x # first\n  - b\n  - c',
    ],
    [
      'k: [\n  a,\n  b,\n  c\n]',
      ['b', 'c', 'd,e'],
      'k: [\n  b,\n  c,\n  "d,e"\n]',
    ],
  ])('in %j to %j', (yaml, value, expected) => {
    expect(setProperty(headed(yaml), 'k', value)).toBe(headed(expected).text);
  });

  test('makes a header, which goes again with its last property', () => {
    const text = setProperty(markdown('\ufeffText\r\n'), 'favorite', true);
    expect(text).toBe('\ufeff---\r\nfavorite: true\r\n---\r\nText\r\n');
    expect(removeProperty(markdown(text), 'favorite')).toBe('\ufeffText\r\n');
  });

  test('changes one line of a rich file', () => {
    const note = rich([line('Text')], 'status: todo');
    expect(setProperty(note, 'status', 'done')).toBe(
      note.text.replace('todo', 'done'),
    );
  });

  test('is refused on a malformed header, and where it would change another key', () => {
    expect(() => setProperty(headed('a: b: c'), 'k', 1)).toThrow(
      'malformedHeader',
    );
    expect(() => addTag(headed('a: 1\na: 2'), 'x')).toThrow('malformedHeader');
    expect(() => setProperty(headed('k: &v 1\nz: *v'), 'k', 2)).toThrow(
      'tangledHeader',
    );
  });

  test('to any text or list reads back as that, between untouched lines', () => {
    const texts = textOf([...SIGNS, '\n', 'null'], 5);
    const shapes = fc.constantFrom(
      '',
      ' a',
      " 'a'",
      ' "a"',
      ' [a, "word"]',
      " ['a']",
      ' []',
      '\n- a\n-\n- word',
      ' >\n  a',
      '\n  x: 1',
    );
    fc.assert(
      fc.property(
        shapes,
        fc.oneof(texts, fc.array(texts, { maxLength: 3 })),
        (shape, value) => {
          const text = setProperty(
            headed(`y: 1 # one\nk:${shape}\n# two\nz: [2]`),
            'k',
            value,
          );
          expect(parseNote(markdown(text)).properties).toEqual({
            y: 1,
            k: value,
            z: [2],
          });
          expect(text).toMatch(
            /^---\ny: 1 # one\nk:.*\n# two\nz: \[2\]\n---\n$/s,
          );
        },
      ),
      SEEDED,
    );
  });
});

describe('tags', () => {
  test.each([
    ['tags: [a,b]', 'tags: [a,b,night-train]'],
    ['tags: []', 'tags: [night-train]'],
    [
      'tags:\n- "#a" # why\nz: 1',
      'tags:\n- "#a" # why\n- "#night-train"\nz: 1',
    ],
    ['Tags: A, road trip', 'Tags: A, road trip, night-train'],
    ['tag: a b', 'tag: a b night-train'],
  ])(
    'are added to %j in its own style, and removed without a trace',
    (before, after) => {
      expect(addTag(headed(before), '#Night Train')).toBe(headed(after).text);
      expect(removeTag(headed(after), 'night-train')).toBe(headed(before).text);
    },
  );

  test.each(['–', '—', '•'])(
    'are a list also where its marks became %s',
    mark => {
      const note = headed(
        `tags:\n  ${mark} a-b\n  ${mark}\n  ${mark} road trip\nz: 1`,
      );
      expect(parseNote(note).tags).toEqual(['a-b', 'road-trip']);
      expect(parseNote(markdown(addTag(note, 'c'))).tags).toHaveLength(3);
      expect(removeTag(note, 'road-trip')).toBe(
        headed(`tags:\n  ${mark} a-b\n  ${mark}\nz: 1`).text,
      );
    },
  );

  test('are not added twice, or with a name that would not read back', () => {
    expect(addTag(markdown('#Rail'), 'rail')).toBe('#Rail');
    expect(() => addTag(markdown(''), ' # ')).toThrow('emptyTag');
    expect(() => addTag(markdown(''), 'a, b')).toThrow('signInTag');
  });

  test('left alone in a string stay one tag', () => {
    const text = removeTag(headed('tags: a, road trip'), 'a');
    expect(parseNote(markdown(text)).tags).toEqual(['road-trip']);
  });

  test.each([
    ['We love #rail trips.', 'We love rail trips.'],
    ['Book it #rail #rail/night', 'Book it #rail/night'],
    ['- [ ] #rail book `#rail`', '- [ ] book `#rail`'],
    ['#rail #Rail #sea #rail', '#sea'],
  ])('are removed from %j', (before, after) => {
    expect(removeTag(markdown(before), 'rail')).toBe(after);
  });

  test('are renamed with their children, and merged', () => {
    const note = headed(
      'tags: [Rail, train, rail/night, railway, 007]',
      '#rail/day #railway',
    );
    expect(renameTag(note, 'rail', 'train')).toBe(
      headed('tags: [train, train/night, railway, 007]', '#train/day #railway')
        .text,
    );
    expect(() => renameTag(note, 'rail', '2024!')).toThrow('notInlineTag');
  });

  test('are renamed in a rich note', () => {
    const note = (tag: string) =>
      rich([line('By ', styled(`#${tag}`, 'bold'))], `tags: ${tag}`);
    expect(renameTag(note('rail'), 'rail', 'sea')).toBe(note('sea').text);
  });
});
