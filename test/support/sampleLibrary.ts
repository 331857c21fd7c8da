import { convertNote } from '../../src/notes/convert';

const note = (tags: string, body: string, more = '') =>
  `---\ntags: [${tags}]\n${more && `${more}\n`}---\n${body}\n`;

/** A small linked library in all three formats, with something to show in every view. */
export const sampleLibrary: Record<string, string> = {
  'Reading list.txt': note(
    'books',
    'Four books on memory, two on bread. A short history of spaced repetition.\n\nStart with [[Essay on memory]].',
    'status: todo',
  ),
  'Garden plan.md': note(
    'garden',
    'Order seeds for the shady bed. Herbs for [[Focaccia]], and see [[Compost]] and [[Seed order]].',
    'status: todo',
  ),
  'Compost.md': note('garden', 'Turn it every second week.'),
  'Seed order.md': note(
    'garden',
    'Chard, sorrel and rosemary, dug in with [[Compost]].',
    'status: done',
  ),
  'Loose thought.md': 'Why do smells bring back so much?\n',
  'Kitchen/Sourdough, third try.md': note(
    'baking',
    'Raised the water to 78%. Better crumb, but the crust went soft overnight. Fed the [[Starter]] twice and gave it a [[Cold proof]].',
    'status: doing',
  ),
  'Kitchen/Starter.md': note(
    'baking',
    'Equal weights of rye and water, every morning.',
  ),
  'Kitchen/Cold proof.md': note(
    'baking',
    'A night in the fridge slows the [[Starter]] and deepens the flavour.',
  ),
  'Kitchen/Focaccia.md': note(
    'baking',
    'Wet dough, a [[Cold proof]], and more oil than seems wise.',
    'status: done',
  ),
  'Travel/Lisbon in May.qnote': convertNote(
    {
      format: 'markdown',
      text: note(
        'travel, plans',
        'Three days on foot. Book the [[Night train]] before the **end of the month**.\n\n- [x] Ask for the days off\n- [ ] Go through the [[Packing list]]\n- [ ] Learn some [[Portuguese verbs]]',
        'status: todo',
      ),
    },
    'rich',
  ).text,
  'Travel/Night train.md': note(
    'travel',
    'Sleepers sell out first. Keep the [[Packing list]] short.',
  ),
  'Travel/Packing list.md': note(
    'travel',
    'One bag, good shoes, and something from the [[Reading list]].',
  ),
  'Learning/Active recall.md': note(
    'learning',
    'Close the book and say it in your own words. That is half of it; [[Spaced repetition]] decides when to ask.',
  ),
  'Learning/Forgetting curve.md': note(
    'learning, memory',
    'It falls fastest on the first day, unless [[Active recall]] gets there first.',
  ),
  'Learning/Essay on memory.md': note(
    'writing, memory',
    'Most of what we read is gone within a week, as the [[Forgetting curve]] shows. The cheapest remedy is [[Spaced repetition|spacing]], and the least used.',
    'status: doing',
  ),
  'Learning/Portuguese verbs.md': note(
    'learning',
    'Ten a day, by [[Spaced repetition]].',
  ),
  'Learning/Methods/Spaced repetition.md': note(
    'learning, memory',
    'Review just **before** you would forget. It pairs well with [[Active recall]] and a good night of [[Deep sleep]].\n\n## Why it works\n\nEach review flattens the [[Forgetting curve]], so the next one can wait longer.\n\n> [!tip]\n> Start with one day, then three, then a week.\n\n## This week\n\n- [x] Turn chapter 2 into questions\n- [ ] Add the results to [[Essay on memory]]',
    'status: doing\nfavorite: true',
  ),
};
