import fc from 'fast-check';
import { dayInName, readDay } from '../../src/notes/days';
import { decodeNote, encodeText } from '../../src/notes/encoding';
import { EXTENSIONS, NOTE_FORMATS } from '../../src/notes/formats';
import { withTitle } from '../../src/notes/header/edit';
import { LIMITS } from '../../src/notes/limits';
import {
  cleanTitle,
  nameKey,
  noteFileName,
  noteTitle,
  numberedTitle,
  safeFileName,
  safeName,
} from '../../src/notes/names';
import { parseNote } from '../../src/notes/parse';
import { emptyText } from '../../src/notes/parts';
import { headed, markdown, SEEDED, SIGNS, textOf } from './samples';

describe('file names', () => {
  test.each([
    ['Soup: the quick way', 'Soup - the quick way'],
    ['A/B test?', 'A-B test-'],
    ['.profile', '-profile'],
    ['~$draft', '-$draft'],
    ['And so on.', 'And so on-'],
    ['con', 'con-'],
    ['COM1.log', 'COM1-.log'],
    ['Conference', 'Conference'],
    ['Cre\u0300me', 'Crème'],
  ])('%s is saved as %s', (title, name) => {
    expect(safeName(title)).toBe(name);
  });

  test('a long name is shortened before its suffix', () => {
    const title = numberedTitle('读'.repeat(200), 12);
    const name = noteFileName(title, '.markdown');
    expect(title).toHaveLength(LIMITS.titleLength);
    expect(name).toMatch(/^读+ \(12\)\.markdown$/);
    expect(encodeText(name).length).toBeLessThanOrEqual(LIMITS.fileNameBytes);
  });

  test('an attachment is numbered before its extension', () => {
    expect(safeFileName('scan #4.JPG', 2)).toBe('scan -4 (2).JPG');
  });

  test('case and normal form do not tell names apart, but accents do', () => {
    expect(nameKey('CRE\u0300ME')).toBe(nameKey('crème'));
    expect(nameKey('ΟΔΟΣ')).toBe(nameKey('οδοσ'));
    expect(nameKey('creme')).not.toBe(nameKey('crème'));
  });
});

describe('titles', () => {
  test('an empty or overlong title is refused', () => {
    expect(() => cleanTitle(' \n')).toThrow('emptyTitle');
    expect(() => cleanTitle('a'.repeat(201))).toThrow('longTitle');
  });

  test.each([
    ['It_s 5% _1', "It's 5% #1"],
    ['What_ A_B', 'What? A/B'],
    ['a'.repeat(50), 'a'.repeat(60)],
  ])('the file that Joplin names %j has its true title', (stem, title) => {
    expect(noteTitle(`${stem}.md`, title)).toBe(title);
    expect(noteTitle(`${stem}.md`, 'Another')).toBe(stem);
  });

  test('any title is read back from its file, in every format', () => {
    const titles = textOf([...SIGNS, '读'.repeat(30), 'CON', '“a?”'], 6).filter(
      title => title.trim() !== '',
    );
    fc.assert(
      fc.property(
        titles.map(cleanTitle),
        fc.constantFrom(...NOTE_FORMATS),
        (title, format) => {
          const name = noteFileName(title, EXTENSIONS[format]);
          const text = withTitle(
            { format, text: emptyText(format) },
            title,
            name,
          );
          expect(name).not.toMatch(/["*:<>?/\\|#%]|^[.~ ]/);
          expect(noteTitle(name, parseNote({ format, text }).headerTitle)).toBe(
            title,
          );
        },
      ),
      SEEDED,
    );
  });

  test('the header loses a title that the file name can now carry', () => {
    expect(withTitle(headed('title: A/B', 'Text'), 'AB', 'AB.md', 'A/B')).toBe(
      'Text',
    );
  });

  test("a header's own title stays, or becomes an alias when its place is needed", () => {
    const note = headed('title: Starter');
    expect(withTitle(note, 'Rye', 'Rye.md', '2024')).toBe(note.text);
    const text = withTitle(note, 'Rye?', 'Rye-.md', '2024');
    expect(parseNote(markdown(text)).aliases).toEqual(['Rye?', 'Starter']);
  });
});

describe('decoding', () => {
  test('gives back the same bytes, with the byte-order mark', () => {
    const bytes = [0xef, 0xbb, 0xbf, 0xc3, 0xa9, 13, 10];
    expect([...encodeText(decodeNote(Uint8Array.from(bytes)))]).toEqual(bytes);
  });

  test('refuses other encodings and files past the limit', () => {
    expect(() => decodeNote(Uint8Array.of(0x63, 0xe9, 0x20))).toThrow(
      'notUtf8',
    );
    expect(() => decodeNote(new Uint8Array(LIMITS.noteBytes + 1))).toThrow(
      'tooLarge',
    );
  });
});

describe('days', () => {
  test.each([
    '2024-03-25T23:30:00-08:00',
    '2024/3/25',
    '2024.03.25',
    '20240325',
    '202403251210',
    '2024年3月25日',
    '25.03.2024',
    '3/25/2024 9:30 PM',
    'March 25th, 2024',
    '25-Mar-2024',
    'Mon, 25 Mar 2024 23:59:00 +1300',
    '25. März 2024',
    '25 de marzo de 2024',
    '[[2024-03-25]]',
  ])('%s can mean only one day', written => {
    expect(readDay(written).day).toBe('2024-03-25');
  });

  test.each([
    '2023-02-29',
    '2024-03',
    'March 2024',
    '13/13/2024',
    'someday',
    '',
  ])('"%s" is no day', written => {
    expect(readDay(written)).toEqual({ day: null, ambiguousDays: null });
  });

  test('a date that reads two ways is not guessed', () => {
    expect(readDay('03/04/2024')).toEqual({
      day: null,
      ambiguousDays: ['2024-04-03', '2024-03-04'],
    });
    expect(readDay('04/04/2024').day).toBe('2024-04-04');
  });

  test("only the start of the file's own name gives a day", () => {
    expect(dayInName('journal/2024_05_06 walk.md')).toBe('2024-05-06');
    expect(dayInName('2024-05-06/walk.md')).toBeNull();
    expect(dayInName('walk 2024-05-06.md')).toBeNull();
  });
});
