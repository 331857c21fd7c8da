import type { appUnderTest } from './app';
import { mapOf } from './graphMap';
import { importNotes } from './importing';
import { type Device, openView } from './steps';

const NOTES = {
  'Mind/Memory.md':
    'It grows with [[Recall]]. It needs [[Sleep]] and [[Dreams]]. #mind',
  'Mind/Recall.md': '---\ndate: 2020-03-04\n---\nClose the book. #mind',
  'Mind/Sleep.md': 'Avoid [[Coffee]] after noon.',
  'Coffee.txt': 'Two cups.',
  'Bread.md': 'Feed the [[Starter]]. #baking',
  'Starter.md': 'Flour and water. #baking',
  'Alone.md': 'Only [[Alone]] links here.',
};

export const TITLES = [
  'Alone',
  'Bread',
  'Coffee',
  'Memory',
  'Recall',
  'Sleep',
  'Starter',
];

type App = ReturnType<typeof appUnderTest>;

/** The graph of two islands, an orphan that links to itself, and an unresolved link. */
export async function openGraph(
  app: App,
  device: Device,
  visit?: Parameters<App['open']>[1],
) {
  const page = await app.open(device, visit);
  await importNotes(page, NOTES);
  await openView(page, 'Graph');
  const map = mapOf(page);
  await map.getByText('Memory').waitFor();
  return { page, map };
}
