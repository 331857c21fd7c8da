import {
  lookAtRemote,
  settleVanished,
  type RemoteWorkspace,
} from '../../contract/workspaces';
import type { ServerConnection } from '../api/connection';
import { isProblem } from '../api/http';
import { isSameJson } from '../notes/sameJson';
import type { Transfers } from '../platform/ports/transfers';
import { isDiskFull } from '../store/connection';
import { heldDeletions, settleDeletions } from '../store/sync/deletions';
import { readLink, recordState, type SyncLink } from '../store/sync/links';
import { countUnsent } from '../store/sync/queue';
import type { WorkspaceStore } from '../store/types';
import { changeWorkspace, readWorkspace } from '../store/workspaces';
import { downloadAttachment } from './files';
import { serves, type Line } from './line';
import { syncOnce } from './pass';
import type { SyncStatus, SyncTrouble } from './types';

const RETRY_MS = 60_000;
const AFTER_EDIT_MS = 1500;
/** While the server works with the remote, it is asked again after a wait that doubles from one to the other. */
const [FIRST_POLL_MS, LAST_POLL_MS] = [100, 5000];

/** What the device knows of its surroundings at the moment. */
export interface Surroundings {
  connection: ServerConnection | null;
  lapsed: boolean;
  online: boolean;
}

interface Setup {
  ws: WorkspaceStore;
  link: SyncLink;
  transfers: Transfers;
  surroundings: () => Surroundings;
  onStatus: (status: SyncStatus) => void;
}

function troubleIn(error: unknown): SyncTrouble {
  if (isProblem(error, 'signedOut')) return 'signedOut';
  if (isProblem(error, 'notFound')) return 'removed';
  if (isProblem(error, 'noRoom')) return 'noRoom';
  if (isProblem(error, 'unreachable', 'unavailable'))
    return 'serverUnreachable';
  return isDiskFull(error) ? 'diskFull' : 'failed';
}

const stateWith = (trouble: SyncTrouble | null, busy: boolean) => {
  if (trouble) return trouble === 'serverUnreachable' ? 'offline' : 'error';
  return busy ? 'syncing' : 'idle';
};

/** Keeps one workspace in sync: after an edit, every minute, and when asked. Its passes run one at a time. */
export function startRunner({
  ws,
  link,
  transfers,
  surroundings,
  onStatus,
}: Setup) {
  const stopping = new AbortController();
  const { signal } = stopping;
  const params = { id: link.remoteId };
  const downloads = new Map<string, Promise<string | null>>();
  let status: SyncStatus = {
    ...{ state: 'idle', trouble: null, question: null, connectionId: null },
    ...{ waiting: 0, unsent: 0, stalled: false, progress: null, skipped: [] },
    lastSyncAt: link.lastSyncAt,
  };
  let remote: RemoteWorkspace | null = null;
  let turn = Promise.resolve();
  let queued: { look: boolean; done: Promise<void> } | null = null;
  let timer: { ms: number; id: ReturnType<typeof setTimeout> } | null = null;
  let pollMs = FIRST_POLL_MS;

  function report(change: Partial<SyncStatus>) {
    const next = { ...status, ...change };
    if (signal.aborted || isSameJson(next, status)) return;
    onStatus((status = next));
  }

  /** Only ever to the server and account that the workspace belongs to. */
  function openLine(): Line | SyncTrouble {
    const { connection, lapsed } = surroundings();
    if (!serves(connection, link))
      return connection ? 'otherAccount' : 'signedOut';
    const { remoteId } = link;
    const onProgress: Line['onProgress'] = progress => report({ progress });
    return lapsed
      ? 'signedOut'
      : { ws, remoteId, connection, transfers, signal, onProgress };
  }

  async function counts(): Promise<
    Pick<SyncStatus, 'unsent' | 'waiting' | 'question'>
  > {
    const unsent = await countUnsent(ws);
    const held = unsent > 0 ? await heldDeletions(ws.store, ws) : null;
    const asked = held ?? remote?.vanished ?? null;
    return {
      unsent,
      waiting: unsent + (remote?.waiting ?? 0),
      question: asked && {
        where: held ? 'device' : 'remote',
        count: asked.count,
        sample: asked.sample,
      },
    };
  }

  function wakeWithin(ms: number) {
    if (signal.aborted || (timer && timer.ms <= ms)) return;
    clearTimeout(timer?.id);
    timer = { ms, id: setTimeout(() => void run(), ms) };
  }

  async function attempt(
    look: boolean,
  ): Promise<SyncTrouble | RemoteWorkspace> {
    const line = openLine();
    if (typeof line === 'string') return line;
    if (look || !status.trouble) report({ state: 'syncing' });
    if (look) await line.connection.call(lookAtRemote, { params, signal });
    const state = await syncOnce(line);
    // Another device may have moved it.
    const here = await readWorkspace(ws);
    if (!isSameJson(here, { ...here, ...state.location })) {
      await changeWorkspace(ws, state.location);
    }
    return state;
  }

  async function pass(look: boolean) {
    clearTimeout(timer?.id);
    timer = null;
    const outcome = await attempt(look).catch(troubleIn);
    if (signal.aborted) return;
    const failed = typeof outcome === 'string';
    if (!failed) remote = outcome;
    const trouble = failed ? outcome : outcome.trouble;
    const busy = !failed && outcome.busy;
    wakeWithin(busy ? pollMs : RETRY_MS);
    pollMs = busy ? Math.min(pollMs * 2, LAST_POLL_MS) : FIRST_POLL_MS;

    const state = stateWith(trouble, busy);
    const lastSyncAt = state === 'idle' ? Date.now() : status.lastSyncAt;
    const { skipped = [], connectionId = null } = remote ?? {};
    const left = await counts();
    // What was typed during the pass is about to go, and is no cause for a banner.
    const heldUp =
      Boolean(remote?.waiting) || skipped.some(({ why }) => why !== 'notUtf8');
    const stalled = left.waiting > 0 && (busy ? status.stalled : heldUp);
    report({
      ...left,
      state,
      trouble,
      stalled,
      lastSyncAt,
      skipped,
      connectionId,
      progress: null,
    });
    await recordState(ws, state, lastSyncAt);
  }

  /** Never fails. Calls that come during a pass share the one after it. */
  function run({ look = false } = {}): Promise<void> {
    queued ??= {
      look,
      done: (turn = turn
        .then(() => {
          const wanted = queued!;
          queued = null;
          if (!signal.aborted) return pass(wanted.look);
        })
        .catch(() => {})),
    };
    queued.look ||= look;
    return queued.done;
  }

  onStatus(status);
  return {
    link,
    run,

    /** Something in the workspace has been written. */
    async changed() {
      const now = await counts();
      report(now);
      const { foldersChanged, name, agreedName } = await readLink(ws.store, ws);
      const hasNews = now.unsent > 0 || foldersChanged || name !== agreedName;
      if (hasNews && surroundings().online) wakeWithin(AFTER_EDIT_MS);
    },

    wentOffline() {
      if (typeof openLine() === 'string') return;
      report({ state: 'offline', trouble: 'serverUnreachable' });
    },

    async answer(answer: 'delete' | 'keep') {
      const line = openLine();
      if (status.question?.where === 'device')
        await settleDeletions(ws, answer);
      else if (remote?.vanished && typeof line !== 'string') {
        const body = { id: remote.vanished.id, answer };
        await line.connection.call(settleVanished, { params, body });
      }
      await run();
    },

    fetchMedia(id: string): Promise<string | null> {
      const line = openLine();
      if (typeof line === 'string') return Promise.resolve(null);
      const download =
        downloads.get(id) ??
        downloadAttachment(line, id)
          .catch((error: unknown) => {
            if (isDiskFull(error))
              report({ state: 'error', trouble: 'diskFull' });
            return null;
          })
          .finally(() => downloads.delete(id));
      downloads.set(id, download);
      return download;
    },

    stop(): Promise<void> {
      stopping.abort();
      clearTimeout(timer?.id);
      return turn;
    },
  };
}

export type Runner = ReturnType<typeof startRunner>;
