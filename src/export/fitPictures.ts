import { imageMeta } from 'image-meta';
import { mediaTypeOf } from '../notes/formats';
import { MEGABYTE } from '../notes/limits';
import { mediaOf, type DocumentFile, type NoteDocument } from './document';

/**
 * Draws a picture again, upright, with this many pixels along its longer side. Only an SVG is ever enlarged.
 * Rejects where the device cannot read the picture.
 */
export type Redraw = (
  picture: DocumentFile,
  longerSide: number,
  mime: 'image/png' | 'image/jpeg',
) => Promise<Uint8Array>;

export interface PictureNeeds {
  /** The MIME types that readers of the format may not show. */
  unshown: RegExp;
  mostBytes: number;
}

export const PICTURE_NEEDS = {
  html: { unshown: /hei[cf]|tiff/, mostBytes: Infinity },
  docx: { unshown: /hei[cf]|svg|webp|avif|icon/, mostBytes: 200 * MEGABYTE },
} satisfies Record<string, PictureNeeds>;

// From 360 dots an inch across a page down to 100.
const SIDES = [2400, 1600, 1000, 640];
const SVG = 'image/svg+xml';
const SVG_DENSITY = 3;
const USUAL_SVG_SIDE = 300;
// A smaller file is as a rule a drawing, which may be transparent; a larger one a photo.
const LARGEST_DRAWING = 200 * 1024;

/** A picture saved from the web is often a WebP that is called a PNG. */
async function describe({ mime, size, read }: DocumentFile) {
  const start = await read(0, mime === SVG ? size : 4096);
  try {
    const { type, width, height } = imageMeta(start);
    const side = Math.max(width, height);
    return { mime: mediaTypeOf(`picture.${type}`) ?? mime, side };
  } catch {
    return { mime, side: USUAL_SVG_SIDE };
  }
}

async function fitted(
  file: DocumentFile,
  { unshown, mostBytes }: PictureNeeds,
  redraw: Redraw,
): Promise<DocumentFile> {
  const own = await describe(file);
  const fits = file.size <= mostBytes;
  if (fits && !unshown.test(own.mime)) return file;
  const shownSide = own.mime === SVG ? own.side : undefined;
  const isDrawing = fits && (shownSide || file.size <= LARGEST_DRAWING);
  const mime = isDrawing ? 'image/png' : 'image/jpeg';
  const sharpest = Math.ceil((shownSide ?? Infinity) * SVG_DENSITY);

  let best = file;
  for (const side of SIDES) {
    const bytes = await redraw(file, Math.min(side, sharpest), mime).catch(
      () => null,
    );
    if (!bytes) break;
    const read: DocumentFile['read'] = (offset, length) =>
      Promise.resolve(bytes.subarray(offset, offset + length));
    best = { mime, size: bytes.length, read, shownSide };
    if (best.size <= mostBytes) break;
  }
  return best;
}

/**
 * The document with its pictures in types that a format's readers show and, where they are too many bytes in all,
 * the largest made smaller. A picture that cannot be drawn again stays as it is.
 */
export async function fitPictures(
  document: NoteDocument,
  { unshown, mostBytes }: PictureNeeds,
  redraw: Redraw,
  onProgress?: (done: number) => void,
): Promise<NoteDocument> {
  const shown = mediaOf(document.tree).flatMap(({ type, to }) =>
    type === 'image' ? (document.fileOf(to.from, to) ?? []) : [],
  );
  const bytes = shown.reduce((sum, file) => sum + file.size, 0);
  const each = {
    unshown,
    mostBytes: bytes > mostBytes ? mostBytes / shown.length : Infinity,
  };
  const pictures = new Set(shown);
  const fittedFiles = new Map<DocumentFile | undefined, DocumentFile>();
  for (const file of pictures) {
    fittedFiles.set(file, await fitted(file, each, redraw));
    onProgress?.(fittedFiles.size / pictures.size);
  }
  return {
    ...document,
    fileOf(from, link) {
      const file = document.fileOf(from, link);
      return fittedFiles.get(file) ?? file;
    },
  };
}
