import {
  openChannel,
  type Envelope,
  type Handlers,
} from '../../src/editing/channel';
import type {
  Content,
  HostCalls,
  PageCalls,
  Splice,
} from '../../src/editing/protocol';

type Body = Content['body'];

/**
 * The page's half of the protocol without a DOM, on a line that a test can hold up or cut.
 * The real page is driven through the app in test/browser.
 */
export function slowPage(toHost: (envelope: Envelope) => void) {
  const notes = new Map<string, { body: Body; number: number }>();
  const waiting = { down: [] as Envelope[], up: [] as Envelope[] };
  const held = { down: false, up: false };
  const commands: string[] = [];
  let openId = '';

  const copied = (envelope: Envelope) =>
    JSON.parse(JSON.stringify(envelope)) as Envelope;
  function pass(way: 'down' | 'up', count = Infinity) {
    for (const envelope of waiting[way].splice(0, count)) {
      if (way === 'up') toHost(envelope);
      else host.receive(envelope);
    }
  }
  const post = (way: 'down' | 'up') => (envelope: Envelope) => {
    waiting[way].push(copied(envelope));
    if (!held[way]) pass(way);
  };

  const nothing = () => {};
  const calls: Partial<Handlers<PageCalls>> = {
    configure: nothing,
    refresh: nothing,
    focus: nothing,
    blur: nothing,
    run: command => void commands.push(command),
    open({ noteId, body, number }) {
      openId = noteId;
      notes.set(noteId, { body, number });
    },
    replace({ noteId, number, body }) {
      const note = notes.get(noteId);
      if (note?.number !== number) return false;
      note.body = body;
      return true;
    },
    read: ({ noteId }) => ({ ...notes.get(noteId)! }),
  };
  const host = openChannel<PageCalls, HostCalls>(
    post('up'),
    calls as Handlers<PageCalls>,
  );

  function change(splice: Splice, { lost = false } = {}) {
    const note = notes.get(openId)!;
    const body = note.body as string;
    note.body = body
      .slice(0, splice.from)
      .concat(splice.insert as string, body.slice(splice.to));
    note.number++;
    if (!lost)
      host.tell('changed', {
        noteId: openId,
        number: note.number,
        splices: [splice],
      });
  }

  return {
    host,
    commands,
    change,
    pass,
    surface: { send: post('down'), focus: nothing },
    get body() {
      return notes.get(openId)?.body;
    },
    /** At the end of the note. */
    type(insert: Body, options?: { lost?: boolean }) {
      const end = notes.get(openId)!.body.length;
      change({ from: end, to: end, insert }, options);
    },
    hold(...ways: ('down' | 'up')[]) {
      for (const way of ways) held[way] = true;
    },
    release() {
      held.down = held.up = false;
      pass('up');
      pass('down');
    },
  };
}
