import { nameKey } from './names';
import { folderOf } from './paths';

/** The folders and all above them, each once, under its `nameKey`. */
export function withParents(paths: Iterable<string>): Map<string, string> {
  const all = new Map<string, string>();
  for (let path of paths) {
    for (; path && !all.has(nameKey(path)); path = folderOf(path)) {
      all.set(nameKey(path), path);
    }
  }
  return all;
}

export function without(paths: string[], others: string[]): string[] {
  const excluded = new Set(others);
  return paths.filter(path => !excluded.has(path));
}
