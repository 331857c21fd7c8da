import type { Readable } from 'node:stream';
import type { ShareLogin } from '../../../contract/connections';
import type { Content } from '../connector';
import type { Destination } from './reach';

export interface ShareEntry {
  name: string;
  isFolder: boolean;
  size: number;
  /** Exact only to the second. */
  modifiedAt: number | null;
}

/** A session on a share. Paths start at its top, and letter case is ignored. Every failure is a `RemoteError`. */
export interface Share {
  list(folder: string): Promise<ShareEntry[]>;
  stat(path: string): Promise<ShareEntry>;
  get(path: string): Promise<Readable>;
  /** Overwrites without a word, so it is for fresh random names alone. */
  put(path: string, content: Content): Promise<ShareEntry>;
  /** Fails with `exists` rather than replace: the only atomic guard that a share has. */
  rename(from: string, to: string): Promise<void>;
  remove(path: string): Promise<void>;
  makeFolder(path: string): Promise<void>;
  /** Fails with `exists` if it holds something. */
  removeFolder(path: string): Promise<void>;
  close(): Promise<void>;
}

export interface Shares {
  resolve: (name: string) => Promise<string[]>;
  /** Fails with `reconnect` for a wrong user or password, and with `notFound` if the host has no such share. */
  open: (destination: Destination, login: ShareLogin) => Promise<Share>;
}

/**
 * The gate for every name, from a user or from a listing. To smbclient a line end begins another command, and one that
 * starts with `!` runs a shell; `"` ends the quoting, wildcards widen a delete, and `..` leaves the folder.
 */
export const isShareName = (name: string) =>
  /^[^\p{Cc}\p{Cs}"*?<>:/\\|]+$/u.test(name) && name !== '.' && name !== '..';
