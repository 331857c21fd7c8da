// Auto-organize. Its queue and its proposals are stored, so that a review can be left and taken up again.
import { nameKey } from '../notes/names';
import { onDevice, plausible, type Suggestions } from '../suggest/appraise';
import { changesNothing, firstChoice, type Choice } from '../suggest/choice';
import { isUntitled } from '../suggest/titles/style';
import { LIST, list, pageOf } from './sql';
import {
  appraiseNote,
  learnFromLibrary,
  withModel,
  type AskModel,
} from './suggest';
import { acceptChoices, dismissTags, together } from './suggestAccept';
import type {
  NoteSummary,
  Page,
  PageRequest,
  Transaction,
  Undoable,
  WorkspaceStore,
} from './types';

interface Stored {
  suggestions: Suggestions;
  choice: Choice;
  /** The note's title when the choice was made. */
  forTitle: string;
}

export interface Proposal extends Pick<
  NoteSummary,
  'id' | 'title' | 'snippet'
> {
  position: number;
  suggestions: Suggestions;
  choice: Choice;
}

type Made = Omit<Proposal, 'position' | 'snippet'>;

export interface QueueCounts {
  total: number;
  waiting: number;
  /** Proposals that are neither accepted nor dismissed. */
  open: number;
}

const PAGE = 30;
/** Each lot that is stored makes the screen count the whole queue again. */
const LOT_MS = 400;
const FAILURES_IN_A_ROW = 3;
/** A note whose header can't be read can't be given tags. */
const WORKABLE =
  'n.deleted_at IS NULL AND NOT n.header_warning AND n.word_count > 0';
const QUEUED = `suggest_queue q CROSS JOIN notes n ON n.key = q.note WHERE q.workspace = ? AND ${WORKABLE}`;
const OPEN = 'q.proposal IS NOT NULL AND NOT q.settled';
const NOTES = `note IN (SELECT key FROM notes WHERE id IN ${LIST})`;

const changeQueue = (ws: WorkspaceStore, change: (tx: Transaction) => void) =>
  ws.store.transaction(tx => {
    change(tx);
    tx.announce({ workspaceId: ws.id, subject: 'proposals', noteIds: [] });
  });

/** The notes that have no tags or no title, the latest first. */
export async function unorganizedNotes(ws: WorkspaceStore): Promise<string[]> {
  const rows = await ws.store.all<{ id: string; title: string; tags: string }>(
    `SELECT id, title, tags FROM notes n WHERE workspace = ? AND ${WORKABLE} AND (tags = '[]' OR title LIKE 'untitled%')
     ORDER BY updated_at DESC`,
    [ws.key],
  );
  return rows
    .filter(({ title, tags }) => tags === '[]' || isUntitled(title))
    .map(({ id }) => id);
}

/** Starts a review of these notes, in place of any earlier one. */
export const queueNotes = (ws: WorkspaceStore, ids: readonly string[]) =>
  changeQueue(ws, tx => {
    tx.run('DELETE FROM suggest_queue WHERE workspace = ?', [ws.key]);
    tx.run(
      `INSERT OR IGNORE INTO suggest_queue (note, workspace)
       SELECT n.key, n.workspace FROM ${LIST} wanted CROSS JOIN notes n ON n.id = wanted.value WHERE n.workspace = ?`,
      [list(ids), ws.key],
    );
  });

export async function queueCounts(ws: WorkspaceStore): Promise<QueueCounts> {
  const [counts] = await ws.store.all<QueueCounts>(
    `SELECT count(*) AS total, total(q.proposal IS NULL) AS waiting, total(${OPEN}) AS open FROM ${QUEUED}`,
    [ws.key],
  );
  return counts;
}

export async function pageProposals(
  ws: WorkspaceStore,
  { after, limit = PAGE }: PageRequest = {},
): Promise<Page<Proposal>> {
  const rows = await ws.store.all<
    Omit<Proposal, keyof Stored> & { proposal: string }
  >(
    `SELECT q.position, q.proposal, n.id, n.title, n.snippet FROM ${QUEUED} AND ${OPEN} AND q.position > ? ORDER BY q.position LIMIT ?`,
    [ws.key, after?.[0] ?? 0, limit + 1],
  );
  const proposals = rows.map(({ proposal, ...note }) => {
    const { suggestions, choice, forTitle } = JSON.parse(proposal) as Stored;
    // A title that the writer has given since is kept.
    return {
      ...note,
      suggestions,
      choice: forTitle === note.title ? choice : { ...choice, title: null },
    };
  });
  return pageOf(proposals, limit, ({ position }) => [position]);
}

export const allProposals = async (ws: WorkspaceStore) =>
  (await pageProposals(ws, { limit: (await queueCounts(ws)).open + 1 })).items;

/** A note with nothing to suggest needs no review. */
export const keepProposals = (ws: WorkspaceStore, proposals: readonly Made[]) =>
  changeQueue(ws, tx => {
    for (const { id, title, suggestions, choice } of proposals) {
      const stored: Stored = { suggestions, choice, forTitle: title };
      const isEmpty = suggestions.tags.length + suggestions.titles.length === 0;
      tx.run(
        `UPDATE suggest_queue SET proposal = ?, settled = settled OR ? WHERE ${NOTES}`,
        [JSON.stringify(stored), Number(isEmpty), list([id])],
      );
    }
  });

async function settle(
  ws: WorkspaceStore,
  ids: readonly string[],
): Promise<Undoable> {
  const mark = (settled: number) =>
    changeQueue(ws, tx =>
      tx.run(`UPDATE suggest_queue SET settled = ? WHERE ${NOTES}`, [
        settled,
        list(ids),
      ]),
    );
  await mark(1);
  return { undo: () => mark(0) };
}

/** Those with nothing ticked stay open. Tidying up moves no note to the top of the list. */
export async function acceptProposals(
  ws: WorkspaceStore,
  proposals: readonly Proposal[],
  rewriteLinks: boolean,
) {
  const choices = new Map(
    proposals
      .filter(({ choice }) => !changesNothing(choice))
      .map(({ id, choice }) => [id, choice]),
  );
  const edited = await acceptChoices(ws, choices, {
    rewriteLinks,
    keepTime: true,
  });
  return {
    ...together([edited, await settle(ws, Array.from(choices.keys()))]),
    count: choices.size,
  };
}

export const dismissProposal = async (
  ws: WorkspaceStore,
  { id, suggestions }: Proposal,
) =>
  together([
    await dismissTags(
      ws,
      id,
      suggestions.tags.map(({ tag }) => tag),
    ),
    await settle(ws, [id]),
  ]);

export interface Run {
  /** Without it, nothing leaves the device. */
  ask?: AskModel;
  cancelled: () => boolean;
}

/** Makes a proposal for each waiting note. One that fails stays waiting and is passed over; its error is thrown at the end. */
export async function workThroughQueue(
  ws: WorkspaceStore,
  { ask, cancelled }: Run,
): Promise<void> {
  await learnFromLibrary(ws);
  const waiting = await ws.store.all<{ id: string; title: string }>(
    `SELECT n.id, n.title FROM ${QUEUED} AND q.proposal IS NULL ORDER BY q.position`,
    [ws.key],
  );
  const promised = new Set(
    (await allProposals(ws)).map(({ choice }) => nameKey(choice.title ?? '')),
  );

  async function propose({ id, title }: (typeof waiting)[number]) {
    const appraisal = await appraiseNote(ws, id);
    const found = ask
      ? await withModel(ws, appraisal, ask)
      : onDevice(appraisal);
    const titles = isUntitled(title)
      ? found.titles.filter(offer => !promised.has(nameKey(offer.title)))
      : [];
    const suggestions = plausible({ tags: found.tags, titles });
    const choice = firstChoice(suggestions, title, 'inBatch');
    promised.add(nameKey(choice.title ?? ''));
    return { id, title, suggestions, choice };
  }

  const made: Made[] = [];
  let keptAt = 0;
  const errors: unknown[] = [];
  let inARow = 0;
  for (const note of waiting) {
    if (cancelled() || inARow === FAILURES_IN_A_ROW) break;
    try {
      const proposal = await propose(note);
      if (!cancelled()) made.push(proposal);
      inARow = 0;
    } catch (error) {
      errors.push(error);
      inARow++;
    }
    if (ask || Date.now() - keptAt > LOT_MS) {
      await keepProposals(ws, made.splice(0));
      keptAt = Date.now();
    }
  }
  await keepProposals(ws, made);
  if (errors.length && !cancelled()) throw errors.at(-1);
}
