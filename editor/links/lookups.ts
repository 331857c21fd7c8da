import type { HostCalls } from '../../src/editing/protocol';
import type { LinkTarget } from '../../src/notes/types';
import { host } from '../host';

const MOST_KEPT = 20_000;
const MOST_RESULTS = 500;

const listeners = new Set<() => void>();
/** An answer from an earlier round is still shown while it is asked for again, so that nothing flickers. */
let round = 0;

export const announceAnswers = () => [...listeners].forEach(listen => listen());

/** Calls back when something that was looked up has arrived or changed. Returns the function that stops it. */
export function onAnswers(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function askAgain() {
  round++;
  announceAnswers();
}

/** Lets drawing code read what only the host knows: undefined at first, and then `onAnswers` says to draw again. */
function lookup<Question, Answer>(
  ask: (noteId: string, questions: Question[]) => Promise<(Answer | null)[]>,
) {
  const known = new Map<string, { round: number; answer?: Answer | null }>();
  const unsent = new Map<string, Map<string, Question>>();

  async function send(noteId: string) {
    const batch = unsent.get(noteId)!;
    unsent.delete(noteId);
    const answers = await ask(noteId, [...batch.values()]).catch(() => []);
    let changed = false;
    [...batch.keys()].forEach((key, at) => {
      const entry = known.get(key);
      const answer = answers[at] ?? null;
      if (entry && JSON.stringify(entry.answer) === JSON.stringify(answer))
        return;
      known.set(key, { round, ...entry, answer });
      changed = true;
    });
    if (changed) announceAnswers();
  }

  function startBatch(noteId: string) {
    if (known.size > MOST_KEPT) {
      known.forEach((entry, key) => entry.round < round && known.delete(key));
    }
    const batch = new Map<string, Question>();
    unsent.set(noteId, batch);
    queueMicrotask(() => void send(noteId));
    return batch;
  }

  return (noteId: string, name: string, question: Question) => {
    const key = `${noteId} ${name}`;
    const entry = known.get(key);
    if (entry?.round !== round) {
      known.set(key, { ...entry, round });
      (unsent.get(noteId) ?? startBatch(noteId)).set(key, question);
    }
    return entry?.answer;
  };
}

function linkLookup(call: 'resolve' | 'locate') {
  const find = lookup<LinkTarget, string>((noteId, links) =>
    host.ask(call, { noteId, links }),
  );
  return (noteId: string, { kind, target }: LinkTarget) =>
    find(noteId, `${kind} ${target}`, { kind, target });
}

/** The id of the note that a link leads to. */
export const noteBehind = linkLookup('resolve');

/** The address of the file that a link leads to. */
export const fileBehind = linkLookup('locate');

const findEmbedded = lookup<null, ReturnType<HostCalls['embedded']>>(
  async noteId => [await host.ask('embedded', { noteId })],
);

export const embeddedNote = (noteId: string) => findEmbedded(noteId, '', null);

/** The answers that one drawing used. */
export class UsedAnswers {
  private readonly checks: (() => boolean)[] = [];

  readonly noting =
    <Question extends unknown[], Answer>(
      ask: (...question: Question) => Answer,
    ) =>
    (...question: Question) => {
      const answer = ask(...question);
      this.checks.push(() => ask(...question) !== answer);
      return answer;
    };

  readonly neighbours = {
    noteBehind: this.noting(noteBehind),
    embeddedNote: this.noting(embeddedNote),
  };

  /** Runs every check, since a check also asks again. */
  haveChanged = () => this.checks.filter(check => check()).length > 0;
}

/** A heavy module: undefined while it loads, and null if it can't. */
export function onDemand<Module>(load: () => Promise<Module>) {
  let module: Module | null | undefined;
  let started = false;
  return () => {
    if (!started) {
      started = true;
      void load()
        .catch(() => null)
        .then(loaded => {
          module = loaded;
          announceAnswers();
        });
    }
    return module;
  };
}

/** Keeps the latest results of work that each key would otherwise repeat. */
export function remembering<How extends string | boolean>(
  work: (source: string, how: How) => string | null,
) {
  const results = new Map<string, string | null>();
  return (source: string, how: How) => {
    const key = `${how}\n${source}`;
    if (!results.has(key)) {
      if (results.size >= MOST_RESULTS)
        results.delete(results.keys().next().value!);
      results.set(key, work(source, how));
    }
    return results.get(key);
  };
}
