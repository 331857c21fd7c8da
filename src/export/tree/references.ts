import { isKnownFile, mediaKindOf, type MediaKind } from '../../notes/formats';
import { readAddress } from '../../notes/links/address';
import { fileNameOf, isExternal } from '../../notes/paths';
import type { WikiLink } from '../../notes/syntax';
import { element, type MediaPart, type Part } from './parts';

const OPENABLE = /^(?:https?|mailto|tel|quipu):/i;
const INLINE_MEDIA = /^data:(image|audio|video)\/[\w.+-]+[;,]/i;
const SIZE = /(?:^|\|)\s*(\d{1,4})(?:x\d{1,4})?$/;

const withScheme = (address: string) =>
  address.replace(/^(?:\/\/|(?=www\.))/i, 'https://');

/** An outside address that is safe to open, or null. */
export function openableAddress(written: string): string | null {
  const address = withScheme(written.trim());
  return OPENABLE.test(address) ? address : null;
}

/** A link by its address. One that could run code, or that leads nowhere, is only its words. */
export function addressLink(href: string, children: Part[], from: string) {
  const outside = openableAddress(href);
  if (outside) return element('a', children, { href: outside });
  const inside = readAddress(href.trim());
  if (!inside) return element('span', children);
  const { target, anchor, isNote } = inside;
  return {
    kind: 'link',
    to: { kind: 'path', target, from },
    anchor,
    isNote: isNote && target !== '',
    embed: false,
    children,
  } satisfies Part;
}

/** "A cord|300" is a description and a width. */
function described(label: string): Pick<MediaPart, 'alt' | 'width'> {
  const size = SIZE.exec(label);
  return size
    ? { alt: label.slice(0, size.index), width: Number(size[1]) || undefined }
    : { alt: label };
}

/** What `![label](src)` or a media element shows. The file's own kind wins over the element's. */
export function addressMedia(
  src: string,
  label: string,
  from: string,
  written: MediaKind = 'image',
): Part {
  const address = withScheme(src.trim());
  const media = (place: MediaPart['place'], target: string): MediaPart => ({
    kind: 'media',
    type: (written === 'image' && mediaKindOf(target)) || written,
    place,
    to: { kind: 'path', target, from },
    ...(label.includes('|') ? described(label) : { alt: label }),
  });
  if (INLINE_MEDIA.test(address)) return media('inline', address);
  if (/^https?:/i.test(address)) return media('remote', address);
  if (isExternal(address)) return label;

  const link = addressLink(address, [], from);
  if (link.kind !== 'link') return label;
  const { target } = link.to;
  if (mediaKindOf(target)) return media('workspace', target);
  return { ...link, embed: true, children: [label || fileNameOf(target)] };
}

export function wikiPart(link: WikiLink, from: string): Part {
  const { target, anchor, label, embed } = link;
  const to = { kind: 'wiki', target, from } as const;
  const type = embed ? mediaKindOf(target) : null;
  if (type) {
    const place = 'workspace';
    return { kind: 'media', type, place, to, ...described(label ?? '') };
  }
  const words = label ?? [target, anchor].filter(Boolean).join(' › ');
  const isNote = target !== '' && !isKnownFile(target);
  return { kind: 'link', to, anchor, isNote, embed, children: [words] };
}
