import { convertNote } from '../../src/notes/convert';
import {
  appraiseNote,
  appraiseText,
  learnFromLibrary,
  withModel,
} from '../../src/store/suggest';
import { dismissTags } from '../../src/store/suggestAccept';
import { onDevice } from '../../src/suggest/appraise';
import { firstChoice } from '../../src/suggest/choice';
import { nearDuplicates, tagKey } from '../../src/suggest/tags/fold';
import { freshWorkspace, noteTitled } from '../support/store';
import { asking, tagNames } from './asking';
import { BREAD, NOTEBOOK, tagged, TRIP } from './notebook';

test('tags come from similar notes, and say how many', async () => {
  const { found } = await asking(NOTEBOOK, TRIP);
  expect(found.tags[0]).toMatchObject({
    tag: 'travel',
    isNew: false,
    source: 'device',
    reason: { kind: 'similar', count: 2 },
  });
  expect(tagNames(found)).not.toContain('baking');
});

test.each(['plain', 'rich'] as const)(
  'a %s note gets the same tags as in Markdown',
  async format => {
    const { text } = convertNote({ format: 'markdown', text: BREAD }, format);
    const { found } = await asking(
      NOTEBOOK,
      text,
      format === 'rich' ? 'Untitled.qnote' : 'Untitled.txt',
    );
    expect(tagNames(found).slice(0, 2)).toEqual(['sourdough', 'baking']);
    expect(found.titles[0].title).toBe('Overnight sourdough');
  },
);

test('a text from outside the workspace is tagged by the notes that it links to', async () => {
  const ws = await freshWorkspace(NOTEBOOK);
  const { tags } = onDevice(
    await appraiseText(ws, {
      format: 'markdown',
      text: 'As [[Raised beds|there]].',
    }),
  );
  expect(
    tags
      .slice(0, 2)
      .map(({ tag, reason }) => `${tag} ${reason.kind}`)
      .sort(),
  ).toEqual(['garden linksTo', 'plans linksTo']);
});

test('an old note is tagged from the notes written after it too', async () => {
  const ws = await freshWorkspace({
    'Early.md': tagged('learning', 'Cards.'),
    'Untitled.md': TRIP,
    ...NOTEBOOK,
  });
  const { tags } = onDevice(
    await appraiseNote(ws, (await noteTitled(ws, 'Untitled')).id),
  );
  expect([tags[0].tag, tags[0].chance > 0.5]).toEqual(['travel', true]);
});

test("a workspace's only tag is not ticked for a note that is like the untagged ones", async () => {
  const library = Object.entries(NOTEBOOK).map(([path, text]) => [
    path,
    text.replace(/^tags: .*/m, path.startsWith('Kitchen') ? 'tags: food' : ''),
  ]);
  const { found } = await asking(Object.fromEntries(library), TRIP);
  expect(firstChoice(found, 'Untitled').tags).not.toContain('food');
});

test('a tag that most tagged notes have is not ticked on that account, where most notes have none', async () => {
  const library = Array.from({ length: 60 }, (_, n) => {
    const body = `The workspace has a command and a setting for step${n}.`;
    return [`Page ${n}.md`, n % 3 === 2 ? tagged('recipe', body) : body];
  });
  const { found } = await asking(
    Object.fromEntries(library),
    'The workspace has a setting for the installer.',
  );
  expect(tagNames(found)).toContain('recipe');
  expect(firstChoice(found, 'Untitled').tags).toEqual([]);
});

const SILENT = {
  'A/One.md': tagged('red, warm', 'Alpha.'),
  'A/Two.md': tagged('red, warm', 'Beta.'),
  'A/Three.md': tagged('red, warm', 'Gamma.'),
  'B/Four.md': tagged('green', 'Delta.'),
  'B/Five.md': tagged('green', 'Epsilon.'),
  'B/Six.md': tagged('green', 'Zeta.'),
  'C/Seven.md': tagged('blue', 'Eta.'),
  'C/Eight.md': tagged('blue', 'Theta.'),
  'C/Nine.md': tagged('blue', 'Iota.'),
};

test.each([
  [
    'its folder',
    'B/Untitled.md',
    'Omega.',
    'green',
    { kind: 'folder', count: 3 },
  ],
  [
    'the notes it links to',
    'Untitled.md',
    'Omega, [here](B/Four.md) and [there](B/Five.md).',
    'green',
    { kind: 'linksTo', count: 2 },
  ],
  [
    'a tag it has',
    'Untitled.md',
    tagged('red', 'Omega.'),
    'warm',
    { kind: 'together', count: 3, other: 'red' },
  ],
  ['its title', 'Green things.md', 'Omega.', 'green', { kind: 'title' }],
  [
    'names in its text',
    'Untitled.md',
    'Greens: a GREEN omega.',
    'green',
    { kind: 'named', count: 2 },
  ],
])(
  'a note like no other is tagged by %s',
  async (_, path, text, tag, reason) => {
    const { found } = await asking(SILENT, text, path);
    expect(found.tags[0]).toMatchObject({ tag, reason });
  },
);

test.each([
  [
    'Chinese',
    [
      '旅行',
      '坐火车去西安，提前订好酒店和车票。',
      '机场到酒店有大巴，车票可以在网上买。',
    ],
    ['烹饪', '红烧肉先炒糖色，再加酱油小火慢炖。', '饺子馅要加葱姜和酱油。'],
    '下周去成都，火车票买好了，酒店还没订。',
  ],
  [
    'Japanese',
    [
      '旅',
      '新幹線の切符とホテルを予約した。',
      '空港からホテルまでバスで行く。',
    ],
    ['料理', '味噌汁の出汁は昆布で取る。', '肉じゃがは醤油と砂糖で煮る。'],
    '京都のホテルはまだ予約していないが、新幹線は取った。',
  ],
])(
  '%s notes are compared though they have no spaces',
  async (_, wanted, other, text) => {
    const library = [wanted, other].flatMap(([tag, ...bodies]) =>
      bodies.map(body => [`${body.slice(0, 3)}.md`, tagged(tag, body)]),
    );
    const { found } = await asking(Object.fromEntries(library), text);
    expect(found.tags[0]).toMatchObject({
      tag: wanted[0],
      reason: { kind: 'similar' },
    });
  },
);

test('a tag that the note has, in any spelling or as a parent, is not offered', async () => {
  const { appraisal } = await asking(
    NOTEBOOK,
    tagged('sour-doughs, baking/bread', BREAD),
  );
  const offered = tagNames(onDevice(appraisal));
  expect(offered).not.toContain('sourdough');
  expect(offered).not.toContain('baking');
  expect(offered.length).toBeGreaterThanOrEqual(3);
});

test('a dismissed tag is not offered again for that note, by the device or the model', async () => {
  const { ws, id } = await asking(NOTEBOOK, TRIP);
  const offered = async () => tagNames(onDevice(await appraiseNote(ws, id)));
  const { undo } = await dismissTags(ws, id, ['travel']);
  expect(await offered()).not.toContain('travel');
  const blended = await withModel(ws, await appraiseNote(ws, id), async () => ({
    tags: ['Travels'],
    titles: [],
  }));
  expect(tagNames(blended).join()).not.toContain('travel');
  expect(
    tagNames(
      onDevice(await appraiseText(ws, { format: 'markdown', text: TRIP })),
    ),
  ).toContain('travel');
  await undo();
  expect(await offered()).toContain('travel');
});

test('with no library, only what the note dwells on is offered, as new', async () => {
  const { found } = await asking({}, TRIP);
  expect(tagNames(found)).toEqual(['prague', 'night-train']);
  expect(
    found.tags.every(({ isNew, reason }) => isNew && reason.kind === 'new'),
  ).toBe(true);
  expect((await asking({}, 'Milk and eggs from the shop.')).found.tags).toEqual(
    [],
  );
});

test('it learns that this writer tags by folder, whatever the text names', async () => {
  const colours = ['red', 'green', 'blue', 'black'];
  const library = Array.from({ length: 200 }, (_, n) => [
    `F${n % 4}/Entry ${n}.md`,
    tagged(
      colours[n % 4],
      `${colours[Math.floor(n / 4) % 4]} paint, batch${n}.`,
    ),
  ]);
  const { ws, id, appraisal } = await asking(
    Object.fromEntries(library),
    'Red paint.',
    'F1/Untitled.md',
  );
  await learnFromLibrary(ws);
  const learned = await appraiseNote(ws, id);
  expect(tagNames(onDevice(learned))[0]).toBe('green');
  expect(learned.tagChances.get('green')).toBeGreaterThan(
    appraisal.tagChances.get('green')!,
  );
});

test.each([
  ['recipe', 'Recipes'],
  ['story', 'stories'],
  ['movie', 'movies'],
  ['box', 'boxes'],
  ['tomato', 'tomatoes'],
  ['api', 'apis'],
  ['to-do', 'todo'],
  ['open_source', 'open-source'],
  ['node.js', 'nodejs'],
  ['café', 'cafe'],
  ['book-note', 'books-notes'],
])('%s and %s are one tag', (a, b) => expect(tagKey(a)).toBe(tagKey(b)));

test.each([
  ['c', 'c++'],
  ['c', 'c#'],
  ['new', 'news'],
  ['window', 'windows'],
  ['cs', 'css'],
  ['io', 'ios'],
  ['plan', 'plane'],
  ['v1.10', 'v11.0'],
  ['a/b', 'ab'],
  ['🌱', '🌲'],
  ['hope', 'hop'],
  ['1990', '1990s'],
])('%s and %s are two', (a, b) => expect(tagKey(a)).not.toBe(tagKey(b)));

test('a near-duplicate merges into the more used spelling, and children go with their parent', () => {
  const counts = {
    project: 9,
    'project/home': 4,
    projects: 2,
    'projects/home': 2,
    'project/homes': 1,
    home: 3,
  };
  const merges = nearDuplicates(
    Object.entries(counts).map(([name, noteCount]) => ({ name, noteCount })),
  );
  expect(merges.map(({ from, into }) => `${from.name} ${into.name}`)).toEqual([
    'projects project',
    'project/homes project/home',
  ]);
});
