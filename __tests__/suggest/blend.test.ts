import { suggestForNote } from '../../contract/suggest';
import { onDevice } from '../../src/suggest/appraise';
import { requestFor } from '../../src/suggest/blend';
import { asking, tagNames, titleNames } from './asking';
import { BREAD, NOTEBOOK, tagged, TRIP } from './notebook';

test('the model is sent the text without its header, tags to choose from and similar titles', async () => {
  const request = requestFor(
    (await asking(NOTEBOOK, `---\nsecret: 1\n---\n${TRIP}`)).appraisal,
  );
  expect(request.text).toBe(TRIP);
  expect(request.tags).toContain('travel');
  expect(request.titles.slice(0, 2).sort()).toEqual([
    'Lisbon in May',
    'Sleeper trains of Europe',
  ]);
});

test('a long note is cut to what the server takes, between two characters', async () => {
  const request = requestFor(
    (await asking(NOTEBOOK, `a${'😀'.repeat(15_000)}`)).appraisal,
  );
  expect(suggestForNote.body.parse(request).text).toBe(`a${'😀'.repeat(9999)}`);
});

test.each([
  ['a new tag, alone', ['Fermentation'], 'fermentation'],
  ['a new tag that the text never names', ['bread'], 'bread'],
  [
    'a new tag, after those the device has',
    ['sourdough', 'baking', 'fermentation'],
    'fermentation',
  ],
  ['an existing tag', ['sourdough', 'food'], 'food'],
])(
  'an apt tag that only the model found reaches the top three: %s',
  async (_, tags, apt) => {
    const { appraisal, answered } = await asking(
      { 'Oysters.md': tagged('food', 'Briny.'), ...NOTEBOOK },
      BREAD,
    );
    expect(tagNames(onDevice(appraisal))).not.toContain(apt);
    const blended = await answered({ tags });
    expect(blended.tags.slice(0, 3)).toContainEqual(
      expect.objectContaining({ tag: apt, source: 'model' }),
    );
    expect(tagNames(blended).slice(0, 2)).toEqual(['sourdough', 'baking']);
  },
);

test("a model's tags are folded onto the writer's, and at most two are new", async () => {
  const library = {
    ...NOTEBOOK,
    'Rye.md': tagged('grain/flour', 'Rye flour.'),
  };
  const { answered } = await asking(library, BREAD);
  const { tags } = await answered({
    tags: [
      '#Sour Doughs',
      'Flours',
      'crumb',
      'Crumbs',
      'crust',
      'fridge',
      'a, b',
    ],
  });
  expect(
    tags
      .filter(({ source }) => source !== 'device')
      .map(({ tag, isNew }) => [tag, isNew]),
  ).toEqual([
    ['sourdough', false],
    ['grain/flour', false],
    ['crumb', true],
    ['crust', true],
  ]);
});

test('an answer with nothing to do with the note moves nothing, and the model loses its say', async () => {
  const { appraisal, answered } = await asking(NOTEBOOK, BREAD);
  const alone = onDevice(appraisal);
  for (let turn = 0; turn < 8; turn++) {
    const blended = await answered({
      tags: ['memory', 'misc', 'general'],
      titles: ['Notes on the water'],
    });
    expect(tagNames(blended)).toEqual(tagNames(alone));
    expect(titleNames(blended).slice(0, 2)).toEqual([
      titleNames(alone)[0],
      'Notes on the water',
    ]);
  }
  expect(tagNames(await answered({ tags: ['fridge'] }))).toEqual(
    tagNames(alone),
  );
});

test('a model that keeps agreeing earns the right to change the order', async () => {
  const { answered } = await asking(NOTEBOOK, BREAD);
  const {
    tags: [first],
  } = await answered({ tags: ['baking'] });
  expect(first.tag).toBe('sourdough');
  for (let turn = 0; turn < 20; turn++)
    await answered({ tags: ['sourdough', 'baking', 'plans'] });
  expect(tagNames(await answered({ tags: ['baking'] }))[0]).toBe('baking');
});

test("a model's titles are put in the writer's style, and dropped if taken, repeated or in another language", async () => {
  const { answered } = await asking(NOTEBOOK, TRIP);
  const { titles } = await answered({
    tags: ['travel'],
    titles: [
      'lisbon in may',
      '布拉格夜车',
      'Ночной поезд',
      'See https://example.com',
      '"Finding A Hotel In Prague".',
      'Finding hotels in Prague',
      '1. Ticket, But No Bed',
    ],
  });
  expect(
    titles.map(({ title, source }) => (source === 'model' ? title : source)),
  ).toEqual(['Finding a hotel in Prague', 'Ticket, but no bed', 'device']);
});

test.each([
  [
    '间隔重复是一种记忆方法，可以用 Anki 来复习卡片。',
    'Spaced repetition with Anki',
    '用 Anki 做间隔重复',
  ],
  [
    'Le train de nuit pour Prague part de la gare à dix heures, et je suis sans hôtel.',
    'The night train to Prague',
    'Une nuit vers Prague',
  ],
])('%s takes no English title', async (text, english, own) => {
  const titles = titleNames(
    await (await asking({}, text)).answered({ titles: [english, own] }),
  );
  expect(titles).toContain(own);
  expect(titles).not.toContain(english);
});
