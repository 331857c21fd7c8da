import type { SuggestReply, SuggestRequest } from '../../contract/suggest';
import { parseNote } from '../notes/parse';
import type { NoteText } from '../notes/types';
import {
  appraise,
  type Appraisal,
  type Suggestions,
} from '../suggest/appraise';
import { blend, requestFor, UNTRIED, type TrackRecord } from '../suggest/blend';
import { learn, notesToLearnFrom, priorsFor } from '../suggest/learn';
import type { Library } from '../suggest/library/Library';
import { PRIORS, type Weights } from '../suggest/priors';
import { relatedTo } from '../suggest/related';
import type { Asked } from '../suggest/subject';
import { sumOf } from '../utils/tally';
import { givenTitle } from '../suggest/titles/style';
import { observable } from '../utils/observable';
import { finishInSlices } from '../utils/work';
import { loadNotes, requireNote } from './noteRows';
import { readPreference, writePreference } from './preferences';
import { candidatesFor, resolverOver } from './resolver';
import { libraryOf } from './suggestIndex';
import type { Note, WorkspaceStore } from './types';

export type AskModel = (request: SuggestRequest) => Promise<SuggestReply>;

interface Learned {
  weights: Weights;
  /** The priors that they started from, and the number of notes and tag uses then. */
  priors: string;
  size: number;
}

const LEARNED = 'suggest.learned';
const TRACK_RECORD = 'suggest.trackRecord';
const RELEARN_AFTER = 0.15;

/** The share of the learning that is done, while it goes on. */
export const learningProgress = observable<number | null>(null);

async function askedAbout(ws: WorkspaceStore, note: Note): Promise<Asked> {
  const rows = await ws.store.batch<{ value: string }[][]>([
    [
      'SELECT id AS value FROM notes WHERE key IN (SELECT target FROM links WHERE source = ?)',
      [note.key],
    ],
    [
      'SELECT id AS value FROM notes WHERE key IN (SELECT source FROM links WHERE target = ?)',
      [note.key],
    ],
    ['SELECT tag AS value FROM suggest_dismissed WHERE note = ?', [note.key]],
  ]);
  const [linksTo, linkedFrom, dismissed] = rows.map(found =>
    found.map(({ value }) => value),
  );
  return {
    ...note,
    title: givenTitle(note.title),
    linksTo,
    linkedFrom,
    dismissed,
  };
}

async function readLearned(ws: WorkspaceStore) {
  const learned = await readPreference<Learned>(ws, LEARNED);
  return learned?.priors === JSON.stringify(PRIORS) ? learned : null;
}

/** The notes that weights are learned from. */
export async function workedExamples(
  ws: WorkspaceStore,
  library: Library,
): Promise<Asked[]> {
  const notes = await loadNotes(
    ws.store,
    ws,
    notesToLearnFrom(library).map(({ id }) => id),
  );
  return Promise.all(notes.map(note => askedAbout(ws, note)));
}

async function relearn(ws: WorkspaceStore, library: Library): Promise<void> {
  const size =
    library.notes.size +
    sumOf(Array.from(library.tagged.values()), notes => notes.size);
  const before = (await readLearned(ws))?.size ?? 0;
  if (Math.abs(size - before) <= before * RELEARN_AFTER) return;
  const weights = await finishInSlices(
    learn(library, await workedExamples(ws, library)),
    { onProgress: learningProgress.set },
  ).finally(() => learningProgress.set(null));
  await writePreference(ws, LEARNED, {
    weights,
    size,
    priors: JSON.stringify(PRIORS),
  });
}

const learning = new WeakMap<Library, Promise<void>>();

/** Fits the weights to this writer, if the workspace has changed enough since the last time. Suggestions don't wait for it. */
export async function learnFromLibrary(ws: WorkspaceStore): Promise<void> {
  const library = await libraryOf(ws);
  if (!learning.has(library)) {
    learning.set(
      library,
      relearn(ws, library).finally(() => learning.delete(library)),
    );
  }
  return learning.get(library);
}

async function appraised(ws: WorkspaceStore, asked: Asked) {
  const learned = await readLearned(ws);
  const library = await libraryOf(ws);
  return appraise(library, learned?.weights ?? priorsFor(library), asked);
}

/** For a text that is not in the workspace. */
export async function appraiseText(
  ws: WorkspaceStore,
  note: NoteText,
): Promise<Appraisal> {
  const { links } = parseNote(note);
  const resolve = resolverOver(await candidatesFor(ws.store, ws, links));
  const linksTo = new Set(links.flatMap(link => resolve(link, '')?.id ?? []));
  return appraised(ws, { ...note, linksTo: Array.from(linksTo) });
}

export async function appraiseNote(
  ws: WorkspaceStore,
  id: string,
): Promise<Appraisal> {
  await ws.store.flush();
  return appraised(
    ws,
    await askedAbout(ws, await requireNote(ws.store, ws, id)),
  );
}

/** Asks the model, and blends its answer with what the device found. */
export async function withModel(
  ws: WorkspaceStore,
  appraisal: Appraisal,
  ask: AskModel,
): Promise<Suggestions> {
  const reply = await ask(requestFor(appraisal));
  const before = await readPreference<TrackRecord>(ws, TRACK_RECORD);
  const { record, ...suggestions } = blend(appraisal, reply, before ?? UNTRIED);
  await writePreference(ws, TRACK_RECORD, record);
  return suggestions;
}

export async function relatedNotes(ws: WorkspaceStore, id: string) {
  const asked = await askedAbout(ws, await requireNote(ws.store, ws, id));
  return relatedTo(await libraryOf(ws), asked);
}
