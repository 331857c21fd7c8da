import type { MediaLink } from '../../src/editing/protocol';
import { encodePath } from '../../src/notes/paths';

/** An ordinary relative Markdown link, which other apps can read. */
export function mediaSource({ kind, path, label }: MediaLink) {
  const words = label.replace(/\s+/g, ' ').replace(/[\\[\]`*<$]/g, '\\$&');
  return `${kind === 'other' ? '' : '!'}[${words}](${encodePath(path)})`;
}
