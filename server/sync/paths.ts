import type { Item } from '../../contract/items';
import { exceedsBytes } from '../../src/notes/encoding';
import { formatOf } from '../../src/notes/formats';
import { LIMITS } from '../../src/notes/limits';

/** Well within what an index can hold, and past what any drive can. */
const PATH_BYTES = 1600;

/** Whether a path stays inside the workspace's folder, and away from the hidden files in it. */
export function isPlainPath(path: string): boolean {
  if (exceedsBytes(path, PATH_BYTES) || /[\p{Cc}\p{Cs}]/u.test(path)) {
    return false;
  }
  const names = path.split('/');
  return (
    names.length <= LIMITS.nesting + 1 &&
    names.every(name => name && !name.startsWith('.'))
  );
}

export const isFolderPath = (path: string) => isPlainPath(`${path}/-`);

export const suitsKind = (kind: Item['kind'], path: string) =>
  isPlainPath(path) && (kind === 'attachment' || formatOf(path) !== null);
