import { safeFileName } from '../../src/notes/names';
import { fileNameOf, folderOf, joinPath } from '../../src/notes/paths';
import { isRemoteError } from './connector';

/** A change that takes a file away from its name for a moment. */
export interface Swap {
  id: string;
  /** Where the file belongs. */
  path: string;
  /** The SHA-256 of the content that may be dropped. */
  replaces: string | null;
}

/** Keeps a swap from before its first step until after its last, so that any server can settle one that was cut short. */
export interface SwapJournal {
  begin(path: string, replaces: string | null): Promise<Swap>;
  end(swap: Swap): Promise<void>;
  unsettled(): Promise<Swap[]>;
}

/** The name of the file on its way in, or of the one that is set aside. */
export const passingName = (id: string, role: 'new' | 'old') =>
  `.quipu-${id}.${role}`;

export const isIncoming = (name: string) =>
  /^\.quipu-[\da-f-]{36}\.new$/.test(name);

/** Moves a file to `path` or, if that is taken, to the first free numbered name beside it. */
export async function toFreeName(
  path: string,
  move: (to: string) => Promise<unknown>,
): Promise<void> {
  for (let n = 1; ; n++) {
    const name = safeFileName(fileNameOf(path), n);
    try {
      return void (await move(n > 1 ? joinPath(folderOf(path), name) : path));
    } catch (error) {
      if (!isRemoteError(error, 'exists') || n === 100) throw error;
    }
  }
}
