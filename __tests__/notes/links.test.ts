import fc from 'fast-check';
import {
  appendLink,
  linkText,
  retargetLinks,
} from '../../src/notes/links/edit';
import { findMentions, linkMention } from '../../src/notes/links/mentions';
import {
  candidateKeys,
  linkKey,
  resolveLink,
  type LinkCandidate,
} from '../../src/notes/links/resolve';
import { cleanTitle, noteFileName, noteTitle } from '../../src/notes/names';
import { parseNote } from '../../src/notes/parse';
import { emptyText } from '../../src/notes/parts';
import type { LinkTarget, NoteText } from '../../src/notes/types';
import {
  headed,
  line,
  linked,
  markdown,
  rich,
  richFile,
  SEEDED,
  SIGNS,
  styled,
  textOf,
} from './samples';

const noteAt = (path: string, title = noteTitle(path, null)) => ({
  path,
  title,
});

const follow = (link: LinkTarget, from: string, all: LinkCandidate[]) =>
  resolveLink(
    link,
    from,
    all.filter(one => candidateKeys(one).includes(linkKey(link.target))),
  );

const afterChange = (
  note: NoteText,
  before: LinkCandidate,
  after: LinkCandidate,
  rivals: LinkCandidate[] = [],
) =>
  retargetLinks(
    note,
    { from: 'x/Own.md', to: 'x/Own.md' },
    link => follow(link, 'x/Own.md', [before]) && { before, after, rivals },
  );

const titles = textOf([...SIGNS, '.md', '.png', 'C#', '../'], 6)
  .filter(title => title.trim() !== '')
  .map(cleanTitle);

describe('resolving', () => {
  const notes = [
    { ...noteAt('Jobs.md'), aliases: ['Tasks', 'To do'] },
    noteAt('home/Tasks.md'),
    noteAt('work/Tasks.md', 'Tasks (2)'),
    noteAt('work/old/Tasks.txt', 'Tasks (3)'),
  ];

  test.each([
    ['Tasks', 'A.md', 'home/Tasks.md'],
    ['tasks', 'work/A.md', 'work/Tasks.md'],
    ['Tasks (2)', 'A.md', 'work/Tasks.md'],
    ['Tasks.txt', 'work/A.md', 'work/old/Tasks.txt'],
    ['old/Tasks', 'home/A.md', 'work/old/Tasks.txt'],
    ['../Tasks', 'work/old/A.md', 'work/Tasks.md'],
    ['to do', 'work/A.md', 'Jobs.md'],
    ['garden/Tasks', 'A.md', undefined],
    ['ork/Tasks', 'A.md', undefined],
    ['../Tasks', 'A.md', undefined],
  ])('[[%s]] in %s leads to %s', (target, from, path) => {
    expect(follow({ kind: 'wiki', target }, from, notes)?.path).toBe(path);
  });

  test('a wiki-link that climbs too far stops at the root, and a path leaves the workspace', () => {
    const target = '../../../a/B.md';
    const found = (['wiki', 'path'] as const).map(
      kind => follow({ kind, target }, 'x/Own.md', [noteAt('a/B.md')])?.path,
    );
    expect(found).toEqual(['a/B.md', undefined]);
  });

  test('curled quotes, dashes and no-break spaces match plain ones, unless an exact name is there', () => {
    const [plain, typed] = ["Cook's - 9 AM", 'Cook’s – 9\u202fAM'];
    const both = [plain, typed].map(name => noteAt(`a/${name}.md`));
    const link = (name: string) =>
      ({ kind: 'path', target: `a/${name}.md` }) as const;
    expect(follow(link(typed), 'B.md', [both[0]])).toBe(both[0]);
    expect(follow(link(plain), 'B.md', [both[1]])).toBe(both[1]);
    expect(follow(link(typed), 'B.md', both)).toBe(both[1]);
  });

  test('the link for any title leads to its note', () => {
    fc.assert(
      fc.property(titles, title => {
        const note = noteAt(`a/${noteFileName(title, '.qnote')}`, title);
        const { links } = parseNote(markdown(linkText(title)));
        expect(links.map(link => follow(link, 'B.md', [note]))).toEqual([note]);
      }),
      SEEDED,
    );
  });
});

describe('a rename', () => {
  test('rewrites only targets, and leaves code, aliases and longer names', () => {
    const file = (name: string, address = name.replace(' ', '%20')) =>
      `---\r\nup: "[[${name}]]"\r\n---\r\n![[${name}#^a|Old]] [[ ${name}.md ]] [[y/${name}#B\\|c]]\r\n` +
      `[Old](../y/${address}.md#b "Old") [a](<../y/${name}.md>) [b][r] [r] \`[[Old]]\` [[Older]] [[Former]]\r\n\r\n[r]: /y/${address}.md`;
    const before = { ...noteAt('y/Old.md'), aliases: ['Former'] };
    expect(
      afterChange(markdown(file('Old')), before, noteAt('y/New one.md')),
    ).toBe(file('New one'));
  });

  test('to what looks like a web address keeps a Markdown link in the workspace', () => {
    const [before, after] = ['x/A.md', 'x/www.a.org.md'].map(at => noteAt(at));
    expect(afterChange(markdown('[a](A.md)'), before, after)).toBe(
      '[a](./www.a.org.md)',
    );
  });

  test('of letter case alone is carried into links', () => {
    expect(
      afterChange(markdown('[[moss]]'), noteAt('moss.md'), noteAt('Moss.md')),
    ).toBe('[[Moss]]');
  });

  test('to any title keeps every form of link working', () => {
    const note = headed(
      `a: "[[Old]]"\nb: '[[Old]]'\nc: [[Old]]`,
      '[[Old#H|x]] [[y/Old]] [[Old.md]] [a](../y/Old.md) [b](../y/Old)',
    );
    fc.assert(
      fc.property(titles, title => {
        const after = noteAt(`y/${noteFileName(title, '.md')}`, title);
        const { links, warning } = parseNote(
          markdown(afterChange(note, noteAt('y/Old.md'), after)),
        );
        expect(warning).toBeNull();
        expect(links.map(link => follow(link, 'x/Own.md', [after]))).toEqual(
          Array(8).fill(after),
        );
      }),
      SEEDED,
    );
  });

  test('reaches across marks and into addresses in a rich note', () => {
    const note = rich([
      line('[[O', styled('ld', 'bold'), ']] ', linked('Old', 'Old.md#a')),
    ]);
    expect(afterChange(note, noteAt('x/Old.md'), noteAt('x/New.md'))).toBe(
      rich([line('[[New', ']] ', linked('Old', 'New.md#a'))]).text,
    );
  });
});

describe('a move', () => {
  test('of the target changes paths, and a bare name only if another note would take it', () => {
    const note = markdown('[[Inn]] [[x/Inn]] [a](./Inn.md)');
    const [before, after] = [
      noteAt('x/Inn.md', 'Inn (2)'),
      noteAt('z/Inn.md', 'Inn (2)'),
    ];
    expect(afterChange(note, before, after)).toBe(
      '[[Inn]] [[z/Inn]] [a](../z/Inn.md)',
    );
    expect(afterChange(note, before, after, [noteAt('Inn.md')])).toBe(
      '[[z/Inn]] [[z/Inn]] [a](../z/Inn.md)',
    );
  });

  test('of the note itself re-points its relative links and media', () => {
    const move = (note: NoteText) =>
      retargetLinks(note, { from: 'Own.md', to: 'a/Own.md' }, () => null);
    const text = (up: string) =>
      `---\nup: "[a](${up}A%20b.md)"\n---\n![](${up}m/a%20b.png?raw=1) <img src="${up}c.png"> [d](${up}D.md) [e](#e) [f](/F.md) [[G]] [h](url) [i](example.com/i) [j]({{base}}/j.md)`;
    const picture = (src: string) => rich([{ type: 'image', attrs: { src } }]);
    expect(move(markdown(text('')))).toBe(text('../'));
    expect(move(picture('a/b.png'))).toBe(picture('b.png').text);
  });
});

describe('mentions', () => {
  test('are whole words outside links, tags, code and comments', () => {
    const note = markdown(
      '[[Rye]] [rye](https://a.b/rye) #rye `rye` %%rye%% ryes. **RYE**, 我爱黑麦面包',
    );
    expect(
      findMentions(note, ['Rye', '黑麦']).map(mention => mention.text),
    ).toEqual(['RYE', '黑麦']);
  });

  test.each([
    ['Some rye.', 'Some [[rye]].'],
    ['A dark loaf.', 'A [[Rye|dark loaf]].'],
    ['a | dark loaf\n-|-', 'a | [[Rye\\|dark loaf]]\n-|-'],
  ])('in %j are linked under their own words', (before, after) => {
    const [mention] = findMentions(markdown(before), ['Rye', 'Dark loaf']);
    expect(linkMention(markdown(before), mention, 'Rye')).toBe(after);
    expect(() =>
      linkMention(markdown(`More. ${before}`), mention, 'Rye'),
    ).toThrow('textChanged');
  });
});

describe('an appended link', () => {
  test.each([
    ['', '[[A]]\n'],
    ['Text\r\nmore', 'Text\r\nmore\r\n\r\n[[A]]\r\n'],
    ['[[B]]\n', '[[B]]\n[[A]]\n'],
    ['~~~\ncode', '~~~\ncode\n~~~\n\n[[A]]\n'],
  ])('ends %j', (before, after) => {
    expect(appendLink(markdown(before), 'A')).toBe(after);
  });

  test('takes the place of the empty last paragraph of a rich note', () => {
    expect(appendLink(richFile(emptyText('rich')), 'A')).toBe(
      rich([line('[[A]]')]).text,
    );
  });
});
