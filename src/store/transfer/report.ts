import { LIMITS, MEGABYTE } from '../../notes/limits';
import { Refusal } from '../../utils/refusal';

/** Each has a `cause` and some `advice` under `transfer.skipped` in the locale. */
export type SkipKind =
  | 'notUtf8'
  | 'unreadable'
  | 'brokenRich'
  | 'brokenDocument'
  | 'noteTooLarge'
  | 'fileTooLarge'
  | 'tooDeep'
  | 'outside'
  | 'damagedZip'
  | 'locked'
  | 'packing'
  | 'unused';

/** The values for those strings. */
export const SKIP_VALUES = {
  noteLimit: LIMITS.noteBytes / MEGABYTE,
  fileLimit: LIMITS.attachmentBytes / MEGABYTE,
  depthLimit: LIMITS.nesting,
};

/** Why one file is left out while the import goes on. */
export class Skip extends Error {
  readonly kind: SkipKind;
  /** What exactly is wrong with it, where more is known. */
  readonly detail?: Refusal;

  constructor(kind: SkipKind, detail?: Refusal) {
    super(kind);
    this.kind = kind;
    this.detail = detail;
  }
}

export interface Skipped extends Pick<Skip, 'kind' | 'detail'> {
  path: string;
}

export interface ImportReport {
  notes: number;
  attachments: number;
  /** Notes that the workspace already had, at the same path and with the same text. */
  unchanged: number;
  skipped: Skipped[];
  /** Notes that were not reached, because the import was cancelled or failed. */
  left: number;
  /** What ended it early, such as a full disk. */
  failure?: unknown;
}

export interface Tally {
  done: number;
  total: number;
}

export interface Watch {
  onProgress?: (tally: Tally) => void;
  signal?: { readonly aborted: boolean };
}

/** Runs the work for one file. If it fails because of that file, notes why and gives undefined. */
export async function orSkip<Result>(
  skipped: Skipped[],
  path: string,
  work: () => Promise<Result>,
): Promise<Result | undefined> {
  try {
    return await work();
  } catch (error) {
    if (error instanceof Refusal) throw error;
    const { kind, detail } =
      error instanceof Skip ? error : new Skip('unreadable');
    skipped.push({ path, kind, detail });
  }
}

export const tooManyFiles = () =>
  new Refusal('transfer.refused.tooManyFiles', { limit: LIMITS.importFiles });
