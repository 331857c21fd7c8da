import { dayAfter, weeksAround } from '../../src/screens/calendar/months';
import { busyDays } from '../../src/store/calendar';
import { pageNotes } from '../../src/store/lists';
import { addFiles } from '../../src/store/takeFiles';
import { freshWorkspace } from '../support/store';

test.each([
  ['en-US', '2026-12-27', 6],
  ['en-GB', '2026-12-28', 5],
  ['ar-EG', '2026-12-26', 6],
  ['zh-Hant-TW', '2026-12-27', 6],
])('in %s, the weeks of January 2027 start on %s', (locale, first, count) => {
  expect(weeksAround('2027-01-20', locale).flat()).toEqual(
    Array.from({ length: count * 7 }, (_, days) => dayAfter(first, { days })),
  );
});

test('a month on from its last day is the last day of a shorter month', () => {
  expect(dayAfter('2028-01-31', { months: 1 })).toBe('2028-02-29');
});

test('a note is on the day it is dated, and on the day it was last changed', async () => {
  const ws = await freshWorkspace();
  const at = (day: number, ...clock: number[]) =>
    new Date(2026, 4, day, ...clock).getTime();
  await addFiles(ws, [
    {
      path: 'Dated.md',
      text: '---\ndate: 2026-05-03\n---\n#trip',
      modifiedAt: at(10),
    },
    { path: '2026-05-03 Walk.md', text: '', modifiedAt: at(40) },
    { path: 'Late.md', text: '', modifiedAt: at(10, 23, 59, 59, 999) },
    { path: 'Early.md', text: '', modifiedAt: at(11) },
  ]);
  const may = weeksAround('2026-05-01', 'en-GB').flat();
  const days = await busyDays(ws, may);
  const expected = {
    '2026-05-03': ['2026-05-03 Walk', 'Dated'],
    '2026-05-10': ['Dated', 'Late'],
    '2026-05-11': ['Early'],
  };
  expect(Object.keys(days).sort()).toEqual(Object.keys(expected));
  for (const [day, titles] of Object.entries(expected)) {
    const { items } = await pageNotes(ws, {
      filter: { from: day, to: day },
      sort: 'title',
    });
    expect(items.map(note => note.title)).toEqual(titles);
    expect(days[day]).toEqual({
      count: titles.length,
      titles: expect.arrayContaining(titles),
    });
  }
  expect(await busyDays(ws, may, { tags: ['trip'] })).toEqual({
    '2026-05-03': { count: 1, titles: ['Dated'] },
    '2026-05-10': { count: 1, titles: ['Dated'] },
  });
});
