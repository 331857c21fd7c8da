import { encodePath } from '../notes/paths';
import type { MediaLink } from './protocol';

/** An ordinary relative Markdown link, which other apps can read. */
export function mediaSource({ kind, path, label }: MediaLink) {
  const words = label.replace(/\s+/g, ' ').replace(/[\\[\]`*<$]/g, '\\$&');
  return `${kind === 'other' ? '' : '!'}[${words}](${encodePath(path)})`;
}
