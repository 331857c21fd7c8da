import fc from 'fast-check';
import { cleanTitle } from '../../src/notes/names';
import { cleanTag } from '../../src/notes/tags';
import { appraiseText } from '../../src/store/suggest';
import { onDevice } from '../../src/suggest/appraise';
import { blend, UNTRIED } from '../../src/suggest/blend';
import { freshWorkspace } from '../support/store';
import { asking, titleNames } from './asking';
import { BREAD, NOTEBOOK } from './notebook';

const titlesFor = async (text: string, library = {}) =>
  titleNames((await asking(library, text)).found);

test.each([
  [BREAD, 'Overnight sourdough'],
  [
    '# Budget 2027\nRent is going up, so there is less for eating out.',
    'Budget 2027',
  ],
  ['Groceries\n- milk\n- eggs', 'Groceries'],
  ['- [ ] call the dentist\n- [x] pay rent', 'Call the dentist, pay rent'],
  ['milk\neggs\nbread\nolive oil', 'Milk, eggs, bread'],
  ['Why do smells bring back so much?', 'Why do smells bring back so much?'],
  ['Ran 5 km in 27:30, a new personal best.', 'Ran 5 km in 27:30'],
  [
    'Today I learned that octopuses have three hearts and blue blood.',
    'Octopuses have three hearts and blue blood',
  ],
  [
    'I should really start saving for\na new bike, the old one is falling apart.',
    'Start saving for a new bike',
  ],
  ['# ¿Qué es un quipu?\nCuerdas con nudos.', '¿Qué es un quipu?'],
  [
    'Raised the water to 78% and gave it a cold night in the fridge.',
    'Raised the water to 78%',
  ],
  [
    'La réunion sur le budget est reportée. Il faut préparer le budget avant la réunion.',
    'Réunion sur le budget',
  ],
  ['间隔重复是一种记忆方法。在快要忘记的时候复习，就是间隔重复。', '间隔重复'],
  [
    '京都の紅葉を見に清水寺へ行った。紅葉の見頃は十一月下旬らしい。',
    '京都の紅葉',
  ],
])('%j is titled from its text', async (text, title) => {
  expect((await titlesFor(text))[0]).toBe(title);
});

test.each(['Dentist on Tuesday at 3pm', '내일 치과 예약 확인하기'])(
  'the few words of %j make three titles',
  async text => expect(await titlesFor(text)).toHaveLength(3),
);

test('no title stops short of its noun', async () => {
  const titles = await titlesFor(
    'We found a bug in the form of a loop. The bug is in a script to generate maps. That kind of bug hides, and the script runs for the rest of the day.',
  );
  expect(titles.join('\n')).not.toMatch(/(?:form|generate|rest)$|^Kind/m);
});

test('there are three different titles, and none is taken', async () => {
  const titles = await titlesFor(BREAD, {
    ...NOTEBOOK,
    'OVERNIGHT SOURDOUGH.md': 'Taken.',
  });
  expect(new Set(titles).size).toBe(3);
  expect(titles).not.toContain('Overnight sourdough');
});

test.each([
  [
    (title: string) =>
      title.replace(/\b[a-z](?=[a-z]{3})/g, letter => letter.toUpperCase()),
    'Cold Night in the Fridge',
  ],
  [(title: string) => title.toLowerCase(), 'cold night in the fridge'],
  [
    (title: string) => title.toLowerCase().replace(/,? /g, '-'),
    'cold-night-in-the-fridge',
  ],
])("titles follow the writer's capitals (%#)", async (restyle, title) => {
  const library = Object.entries(NOTEBOOK).map(([path, text]) => [
    restyle(path),
    text,
  ]);
  expect(
    await titlesFor(
      'Raised the water to 78% and gave it a cold night in the fridge.',
      Object.fromEntries(library),
    ),
  ).toContain(title);
});

test('a title takes the label of similar notes only where it is true', async () => {
  const library = {
    'Vim - Macros.md': 'In Vim a macro records keys into a register.',
    'Vim - Marks.md': 'Vim keeps marks for each buffer, and keys jump to them.',
    'Vim - Folding.md':
      'Vim folds a buffer by indent, with keys to open a fold.',
  };
  expect(
    await titlesFor(
      'Vim has split windows. With split windows, Vim shows one buffer twice.',
      library,
    ),
  ).toContain('Vim - Split windows');
  expect(
    (
      await titlesFor(
        'Emacs has split windows. With split windows and a few keys it shows one buffer twice.',
        library,
      )
    ).join(),
  ).not.toContain('Vim');
});

test('code, addresses, comments and tags are not made into titles', async () => {
  const titles = await titlesFor(
    '%% secret plan %%\nSee https://example.com/long-path for the **garden fence**. #todo\n\n```\nfence fence panel\n```\n',
  );
  expect(titles).toContain('Garden fence');
  expect(titles.join()).not.toMatch(/secret|example|todo|panel|\*/i);
});

test('whatever the note and the model say, every suggestion can be accepted', async () => {
  const ws = await freshWorkspace(NOTEBOOK);
  const piece = fc.oneof(
    fc.constantFrom(
      ' ',
      ' ',
      '\n',
      '\n\n',
      '# ',
      '- ',
      '**',
      '`',
      '[[',
      ']]',
      '. ',
      ', ',
      'the ',
      'Loaf',
      'dough',
      'C++',
      '的',
      '笔记',
      'の',
      'ไทย',
      '😀',
      'l’',
      '/',
      '\t',
      '\u0007',
    ),
    fc.string({ unit: 'grapheme', maxLength: 4 }),
  );
  const text = (maxLength: number) =>
    fc.array(piece, { maxLength, size: 'max' }).map(pieces => pieces.join(''));
  await fc.assert(
    fc.asyncProperty(
      text(60),
      fc.array(text(3)),
      fc.array(text(6)),
      async (body, tags, titles) => {
        const appraisal = await appraiseText(ws, {
          format: 'markdown',
          text: body,
        });
        for (const found of [
          onDevice(appraisal),
          blend(appraisal, { tags, titles }, UNTRIED),
        ]) {
          for (const { title } of found.titles)
            expect(cleanTitle(title)).toBe(title);
          for (const { tag, chance } of found.tags)
            expect([cleanTag(tag), chance > 0]).toEqual([tag, true]);
          expect(found.tags.map(({ isNew }) => Number(isNew)).join('')).toMatch(
            /^0*1{0,2}$/,
          );
        }
      },
    ),
    { seed: 4, numRuns: 300 },
  );
});
