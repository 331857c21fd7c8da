import { AI_TEXT_LIMIT } from '../../../contract/ai';
import {
  isAddition,
  runAction,
  type ActionRequest,
} from '../../../contract/assist';
import type { ServerCall } from '../../../contract/endpoint';
import { ServerProblem } from '../../api/http';
import { carriedOver, revisionOf } from '../../assist/revision';
import { MARKER, shield, unshield, unwrapped } from '../../assist/shield';
import type { EditorSession } from '../../editing/session';
import { splice } from '../../notes/splice';
import { takeSnapshot } from '../../store/snapshots';
import type { Note, WorkspaceStore } from '../../store/types';
import type { Difference } from '../../utils/difference';
import { Refusal } from '../../utils/refusal';

export type Wish = Omit<ActionRequest, 'text'>;

/** What the model would do to a range of the note. */
export interface Proposal {
  range: { noteId: string; id: number };
  /** What that range holds. */
  text: string;
  cut: boolean;
  changes: Difference[];
  withheld: number;
  /** Text to put after the range, in place of changes to it. */
  addition: string | null;
}

type Target = Pick<Note, 'id' | 'format'>;

/** A marker can be longer than what it stands for, so the range may have to be taken again, shorter. */
async function capture({ page }: EditorSession, note: Target) {
  for (let limit = AI_TEXT_LIMIT; ;) {
    const passage = await page.ask('capture', { noteId: note.id, limit });
    const shielded = shield(
      passage?.text ?? '',
      note.format === 'plain' ? 'plain' : 'markdown',
    );
    if (!passage || !/\p{L}/u.test(shielded.text.replace(MARKER, ''))) {
      throw new Refusal('assist.refused.noWords');
    }
    if (shielded.text.length <= AI_TEXT_LIMIT) return { passage, shielded };
    limit = Math.floor(
      (Math.min(limit, passage.text.length) * AI_TEXT_LIMIT) /
        shielded.text.length,
    );
  }
}

export async function propose(
  session: EditorSession,
  call: ServerCall,
  note: Target,
  wish: Wish,
  signal: AbortSignal,
): Promise<Proposal> {
  const { passage, shielded } = await capture(session, note);
  const { result } = await call(runAction, {
    body: { ...wish, text: shielded.text },
    signal,
  });
  const { id, text, cut } = passage;
  const about = { range: { noteId: note.id, id }, text, cut };
  if (isAddition(wish.action)) {
    return {
      ...about,
      changes: [],
      withheld: 0,
      addition: unshield(unwrapped(result, shielded), shielded),
    };
  }
  const keepsLines = wish.action !== 'expand' && wish.action !== 'shorten';
  const revision = revisionOf(shielded, result, { keepsLines });
  if (revision.changes.length === 0 && revision.withheld > 0)
    throw new ServerProblem('aiUnavailable');
  return { ...about, ...revision, addition: null };
}

/** The same proposal, for what its range holds now. */
export async function upToDate(
  { page }: EditorSession,
  proposal: Proposal,
): Promise<Proposal> {
  const text = await page.ask('readPassage', proposal.range);
  if (text === null) throw new Refusal('assist.refused.gone');
  if (text === proposal.text) return proposal;
  const changes = carriedOver(proposal.changes, proposal.text, text);
  const withheld = proposal.withheld + proposal.changes.length - changes.length;
  return { ...proposal, text, changes, withheld };
}

export const outcomeOf = ({ addition, text, changes }: Proposal) =>
  addition ?? splice(text, changes);

/** Takes a snapshot, then makes the change as one step of undo. */
export async function accept(
  ws: WorkspaceStore,
  session: EditorSession,
  proposal: Proposal,
) {
  await ws.store.flush();
  await takeSnapshot(ws, proposal.range.noteId);
  const current = await upToDate(session, proposal);
  const written = await session.page.ask('writePassage', {
    ...current.range,
    text: outcomeOf(current),
    how: current.addition === null ? 'replace' : 'after',
    expected: current.text,
  });
  if (!written) throw new Refusal('assist.refused.gone');
  await session.flush();
}
