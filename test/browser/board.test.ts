import { test } from 'node:test';
import { expect } from 'expect';
import type { Locator, Page } from 'playwright-core';
import { appUnderTest } from '../support/app';
import { watchStorage } from '../support/deviceStorage';
import { importNotes, type FileTree } from '../support/importing';
import { fileIs, titleIs, typeAtEnd } from '../support/openNote';
import { offset, pointers } from '../support/pointers';
import {
  button,
  eventually,
  menuItem,
  openView,
  phoneAndDesktop,
  type Device,
} from '../support/steps';
import { answer, centreOf, headed, inOrder } from '../support/views';

const app = appUnderTest();

const lane = (page: Page, name: string) =>
  page.getByRole('group', { name, exact: true });
const cardsIn = (page: Page, name: string) =>
  lane(page, name).getByTestId('card');

async function boardWith(device: Device, files: FileTree) {
  const page = await app.open(device, { prepare: watchStorage });
  await importNotes(page, files);
  await openView(page, 'Board');
  return page;
}

/** A finger lifts by resting, and a mouse by pulling. */
async function lift(device: Device, target: Locator) {
  const page = target.page();
  const hand = await pointers(page, device === 'desktop' ? 'mouse' : 'touch');
  const start = await centreOf(target);
  await hand.down(start);
  if (device === 'desktop') await hand.move([offset(start, 12)], 2);
  await page.getByTestId('carried').waitFor();
  return { ...hand, start };
}

/** Waits at the edge of the window, where the board scrolls, until the column is well in sight. */
async function drag(device: Device, card: Locator, to: Locator) {
  const hand = await lift(device, card);
  const { width } = card.page().viewportSize()!;
  const { y } = hand.start;
  await eventually(async () => {
    const { x } = (await to.count()) ? await centreOf(to) : { x: Infinity };
    if (x > 60 && x < width - 60) return hand.move([{ x, y }], 4);
    await hand.move([{ x: x > 60 ? width - 20 : 20, y }], 1);
    await hand.move([{ x: x > 60 ? width - 4 : 4, y }], 6);
    await hand.move([{ x: width / 2, y }], 1);
    throw new Error('The column is out of sight.');
  });
  await hand.up();
}

for (const device of phoneAndDesktop) {
  test(`acceptance 6: a board drag changes one line of the file (${device})`, async () => {
    const text =
      '\uFEFF---\r\n# plan\r\ntags:\r\n  - "trip"\r\nstatus: todo\r\nz:   1\r\n---\r\nstatus: todo\r\n';
    const page = await boardWith(device, {
      'Lisbon.md': text,
      'Garden.md': headed('status: todo'),
    });
    await drag(device, button(page, 'Lisbon'), lane(page, 'Done'));
    await fileIs(page, 'Lisbon', text.replace('status: todo', 'status: done'));
    await inOrder(cardsIn(page, 'Done'), ['Lisbon']);

    await button(page, 'Undo').click();
    await fileIs(page, 'Lisbon', text);
    await inOrder(cardsIn(page, 'Done'), []);
  });
}

test('a finger that moves at once scrolls, one that rests gets the menu, and a tap opens the note', async () => {
  const page = await boardWith(
    'phone',
    Object.fromEntries(
      Array.from({ length: 12 }, (_, n) => [
        `Card ${n}.md`,
        headed('status: todo'),
      ]),
    ),
  );
  const touch = await page.context().newCDPSession(page);
  const card = cardsIn(page, 'To do').nth(3);
  const before = await centreOf(card);
  // Sent together: on a busy machine, waiting for each would be a rest.
  await Promise.all(
    [0, -30, -60, -100].map(dy =>
      touch.send('Input.dispatchTouchEvent', {
        type: dy ? 'touchMove' : 'touchStart',
        touchPoints: [offset(before, 0, dy)],
      }),
    ),
  );
  await eventually(async () =>
    expect((await centreOf(card)).y).toBeLessThan(before.y - 50),
  );

  await touch.send('Input.dispatchTouchEvent', {
    type: 'touchCancel',
    touchPoints: [],
  });

  const title = (await card.getAttribute('aria-label'))!.split(';')[0];
  await (await lift('phone', card)).up();
  await menuItem(page, 'Move to Doing').tap();
  await fileIs(page, title, headed('status: doing'));
  await button(lane(page, 'Doing'), title).tap();
  await titleIs(page, title);
});

test('Escape calls a drag off, and a malformed header refuses it with the reason', async () => {
  const broken = headed('status: [todo');
  const page = await boardWith('desktop', {
    'Plan.md': headed('status: todo'),
    'Broken.md': broken,
  });
  const hand = await lift('desktop', button(page, 'Plan'));
  await hand.move([await centreOf(lane(page, 'Done'))]);
  await page.keyboard.press('Escape');
  await hand.up();

  await drag('desktop', button(page, 'Broken'), lane(page, 'Done'));
  await page.getByText(/The header has a mistake on line/).waitFor();
  await inOrder(cardsIn(page, 'No status'), ['Broken']);
  await inOrder(cardsIn(page, 'Done'), []);
  await fileIs(page, 'Broken', broken);
  await fileIs(page, 'Plan', headed('status: todo'));
});

test('a board drag reaches a note that was just typed in, and both changes are kept', async () => {
  const page = await boardWith('desktop', {
    'Plan.md': headed('status: todo', 'One'),
  });
  await button(page, 'Plan').click();
  await titleIs(page, 'Plan');
  await typeAtEnd(page, ' two');
  await openView(page, 'Board');
  await drag(
    'desktop',
    button(lane(page, 'To do'), 'Plan'),
    lane(page, 'Doing'),
  );
  await fileIs(page, 'Plan', headed('status: doing', 'One two'));
});

test('columns and cards are added, and columns are reordered, hidden and remembered', async () => {
  const page = await boardWith('desktop', {
    'Plan.md': headed('status: todo'),
  });
  await button(page, 'Add a column').click();
  await answer(page, 'Column name', 'To-Do');
  await page.getByText('The board has that column already.').waitFor();
  await answer(page, 'Column name', 'On hold');
  await button(page, 'Add a card to On hold').click();
  await answer(page, 'Title', 'Visa');
  await inOrder(cardsIn(page, 'On hold'), ['Visa']);
  await fileIs(page, 'Visa', headed('status: On hold', ''));

  await drag(
    'desktop',
    page.getByRole('heading', { name: 'On hold' }),
    lane(page, 'Doing'),
  );
  await button(page, 'Options for Done').click();
  await menuItem(page, 'Move left').click();
  await button(page, 'Options for No status').click();
  await menuItem(page, 'Hide column').click();
  await inOrder(page.getByRole('group'), ['To do', 'On hold', 'Done', 'Doing']);
  await fileIs(page, 'Plan', headed('status: todo'));
  await page.reload();
  await inOrder(page.getByRole('group'), ['To do', 'On hold', 'Done', 'Doing']);
});

test('a board is grouped by another property or by a family of tags', async () => {
  const page = await boardWith('desktop', {
    'Essay.md': headed('priority: 10', '#stage/draft\n'),
    'Letter.md': headed('priority: 2\ntags: [stage/sent]'),
  });
  await button(page, 'By status').click();
  await button(page, 'priority').click();
  await inOrder(page.getByRole('group'), ['2', '10', 'No priority']);
  await drag('desktop', button(page, 'Essay'), lane(page, '2'));
  await fileIs(page, 'Essay', headed('priority: 2', '#stage/draft\n'));
  await lane(page, '10').getByText('0', { exact: true }).waitFor();

  await button(page, 'By priority').click();
  await button(page.getByRole('dialog'), 'stage').click();
  await drag(
    'desktop',
    button(lane(page, 'draft'), 'Essay'),
    lane(page, 'sent'),
  );
  await fileIs(page, 'Essay', headed('priority: 2', '#stage/sent\n'));
});
