import type { Readable } from 'node:stream';

/** Paths start at the workspace's folder, with `/` between names, spelled as the remote spells them. */
export interface RemoteFile {
  /** The drive's own, which outlives a move. A share has none. */
  id: string | null;
  path: string;
  /** Moves when the content does, and may move without it. See `Connector.exactVersions`. */
  version: string;
  size: number;
  modifiedAt: number | null;
}

/** A file as it was last read or written. The remote tests `version` or, where it has no exact one, `sha256`. */
export interface KnownFile extends RemoteFile {
  sha256: string;
}

export interface Content {
  size: number;
  /** In hex. */
  sha256: string;
  /** From the start, each time that it is called. */
  open(): Promise<Readable>;
}

/** All that is under the folder, except what has a name beginning with a dot and what is inside that. */
export interface Listing {
  files: RemoteFile[];
  folders: string[];
}

export type RemoteErrorKind =
  // Of the whole remote.
  | 'unreachable'
  | 'reconnect'
  | 'throttled'
  | 'full'
  // Of one file or folder. `refused` is a name that it cannot hold, no rights, or a file that is open elsewhere.
  | 'notFound'
  | 'exists'
  | 'changed'
  | 'refused';

export class RemoteError extends Error {
  /** Named so that the log keeps it. */
  readonly code: RemoteErrorKind;
  /** In seconds. */
  readonly retryAfter?: number;

  constructor(
    code: RemoteErrorKind,
    { retryAfter, cause }: { retryAfter?: number; cause?: unknown } = {},
  ) {
    super(code, { cause });
    this.name = 'RemoteError';
    this.code = code;
    this.retryAfter = retryAfter;
  }
}

/**
 * One folder of a drive or share, used for one call at a time. No write is unconditional, and none shows in part under
 * its real name. After `unreachable`, a write may or may not have happened.
 */
export interface Connector {
  /** False where `version` is only a size and a time, which two contents can share. */
  exactVersions: boolean;
  /**
   * A whole listing, or an error: `notFound` if the folder itself is gone. `listing` is null if the remote's change
   * feed shows nothing since `cursor`. A void cursor gives a whole listing, and a remote without a feed gives no cursor.
   */
  list(
    cursor: string | null,
  ): Promise<{ listing: Listing | null; cursor: string | null }>;
  /** Asks directly: by `id` if there is one, and then only within the folder. Null means a plain "not found". */
  find(file: Pick<RemoteFile, 'id' | 'path'>): Promise<RemoteFile | null>;
  /** What the file holds now. A stream that is cut short fails, and never just ends. */
  read(file: RemoteFile): Promise<Readable>;
  /** Makes the folders above it, but never the workspace's own. Fails with `exists`. */
  create(path: string, content: Content): Promise<RemoteFile>;
  /**
   * Fails with `changed` or `notFound`. `displaced` reads another program's version that this one turned out to
   * have replaced, on a drive that tells so only afterwards.
   */
  replace(
    file: KnownFile,
    content: Content,
  ): Promise<{ file: RemoteFile; displaced?: () => Promise<Readable> }>;
  /** Makes the folders above `path`, which may differ only in case. Fails with `exists`, `notFound` or `changed`. */
  move(file: KnownFile, path: string): Promise<RemoteFile>;
  /** Fails with `changed` or `notFound`. */
  remove(file: KnownFile): Promise<void>;
  /** With those above it. One that is there already is no failure. */
  makeFolder(path: string): Promise<void>;
  /** Renames the folder whose last name differs from this one only in letter case. Fails with `notFound`. */
  respellFolder(path: string): Promise<void>;
  /** Only if it holds nothing at all. One that does, or is gone, is no failure. */
  removeFolder(path: string): Promise<void>;
  close(): Promise<void>;
}

/** A connector as the folder chooser needs it. */
export interface Remote extends Connector {
  /** What is directly in the folder. */
  browse(): Promise<{ name: string; isFolder: boolean }[]>;
}

export const isRemoteError = (
  error: unknown,
  ...kinds: RemoteErrorKind[]
): error is RemoteError =>
  error instanceof RemoteError && kinds.includes(error.code);

/** For `catch`: gives null for these failures, and passes any other on. */
export const nullOn =
  (...kinds: RemoteErrorKind[]) =>
  (error: unknown): null => {
    if (isRemoteError(error, ...kinds)) return null;
    throw error;
  };

/** Whether a listing leaves this path or name out. */
export const isHidden = (path: string) => /(^|\/)\./.test(path);
