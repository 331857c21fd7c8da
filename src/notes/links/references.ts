import { isKnownFile } from '../formats';
import type { WikiLink } from '../syntax';
import type { LinkTarget, NoteLink, Span } from '../types';
import { isNotePath, readAddress, unescaped } from './address';

/** Whether a reference means a note rather than a file of another kind. */
export const meansNote = ({ kind, target }: LinkTarget) =>
  kind === 'wiki' ? !isKnownFile(target) : isNotePath(target);

/** `link` was found in a part of the text that starts at `offset`. */
export const wikiReference = (link: WikiLink, offset: number): NoteLink => ({
  kind: 'wiki',
  target: link.target,
  anchor: link.anchor,
  embed: link.embed,
  inHeader: false,
  from: link.from + offset,
  to: link.to + offset,
  targetSpan: {
    from: link.targetSpan.from + offset,
    to: link.targetSpan.to + offset,
  },
});

/** The reference whose address is `written` at `at`, unless it leads outside the workspace. */
export function pathReference(
  written: string,
  at: number,
  whole: Span,
  embed: boolean,
): NoteLink | null {
  const address = readAddress(written);
  return (
    address && {
      kind: 'path',
      target: address.target,
      anchor: address.anchor,
      embed,
      inHeader: false,
      from: whole.from,
      to: whole.to,
      targetSpan: { from: at, to: at + address.length },
    }
  );
}

/** What stands in the first brackets of a Markdown link or picture. */
export const linkWords = (written: string) =>
  unescaped(/^!?\[(.*?)(?<!\\)\]/s.exec(written)?.[1] ?? '');
