// Links in the editors carry the attributes that the renderer gives its own, so that one handler follows them all.
import { isKnownFile } from '../../src/notes/formats';
import { readAddress } from '../../src/notes/links/address';
import type { WikiLink } from '../../src/notes/syntax';
import type { LinkTarget } from '../../src/notes/types';
import { noteBehind } from './lookups';

function asLink(noteId: string, toNote: LinkTarget | null) {
  const missing = toNote?.target && noteBehind(noteId, toNote) === null;
  return {
    role: 'link',
    spellcheck: 'false',
    class: missing ? 'link unresolved' : 'link',
  };
}

export const wikiAttributes = (
  noteId: string,
  { target, anchor }: WikiLink,
) => ({
  ...asLink(noteId, isKnownFile(target) ? null : { kind: 'wiki', target }),
  'data-link': target,
  'data-anchor': anchor ?? '',
});

export function addressAttributes(noteId: string, written: string) {
  const address = readAddress(written);
  return {
    ...asLink(
      noteId,
      address?.isNote ? { kind: 'path', target: address.target } : null,
    ),
    'data-href': written,
  };
}

export const tagAttributes = (tag: string) => ({
  class: 'tag',
  spellcheck: 'false',
  'data-tag': tag,
});
