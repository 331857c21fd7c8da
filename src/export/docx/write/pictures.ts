import { fromBase64 } from '@exodus/bytes/base64.js';
import { imageMeta } from 'image-meta';
import { encodeText } from '../../../notes/encoding';
import { mediaTypeOf } from '../../../notes/formats';
import { decodePath } from '../../../notes/paths';
import {
  checkPictureBytes,
  mediaOf,
  type DocumentFile,
  type NoteDocument,
} from '../../document';
import { tag } from '../../escape';
import { PICTURE_NEEDS } from '../../fitPictures';
import type { MediaPart } from '../../tree/parts';
import { SCHEMAS } from './ooxml';

export interface Picture extends Pick<DocumentFile, 'shownSide'> {
  /** Inside the package's folder `word`. */
  path: string;
  mime: string;
  bytes: Uint8Array;
  /** In pixels, as stored. */
  width: number;
  height: number;
  /** As in Exif, from 1 to 8. */
  orientation: number;
}

const EMU_PER_PIXEL = 9525;
const EMU_PER_TWIP = 635;
/** For each orientation: the quarter turns, clockwise, that follow any mirroring. */
const TURNS = [0, 0, 2, 2, 3, 1, 1, 3];
const MIRRORED = [2, 4, 5, 7];

/**
 * Word ignores a photo's Exif orientation and LibreOffice obeys it. With the Exif blanked, and the turn
 * written in the document, they agree.
 */
function blankExif(jpeg: Uint8Array) {
  const [APP1, COMMENT, SCAN] = [0xe1, 0xfe, 0xda];
  for (let at = 2; jpeg[at] === 0xff && jpeg[at + 1] !== SCAN;) {
    const end = at + 2 + jpeg[at + 2] * 256 + jpeg[at + 3];
    if (jpeg[at + 1] === APP1) jpeg.fill(0, at + 4, end)[at + 1] = COMMENT;
    at = end;
  }
}

function inlineBytes(address: string): Uint8Array {
  const comma = address.indexOf(',');
  const data = decodePath(address.slice(comma + 1));
  return address.slice(0, comma).endsWith(';base64')
    ? fromBase64(data.replace(/\s/g, ''))
    : encodeText(data);
}

/** Null where the bytes are no picture, whatever the file is called. */
function pictureOf(
  source: Uint8Array | string,
  number: number,
): Picture | null {
  try {
    const bytes = typeof source === 'string' ? inlineBytes(source) : source;
    const { type, width, height, ...meta } = imageMeta(bytes);
    const path = `media/image${number}.${type}`;
    const mime = mediaTypeOf(path);
    const turned =
      type === 'jpg' && meta.orientation && meta.orientation - 1 in TURNS;
    const orientation = (turned && meta.orientation) || 1;
    if (orientation > 1) blankExif(bytes);
    return mime && width > 0 && height > 0
      ? { path, mime, bytes, width, height, orientation }
      : null;
  } catch {
    return null;
  }
}

/** Reads each picture of a document once, however often it is shown. */
export async function readPictures({ tree, fileOf }: NoteDocument) {
  const sourceOf = ({ type, place, to }: MediaPart) => {
    if (type !== 'image' || place === 'remote') return undefined;
    return place === 'inline' ? to.target : fileOf(to.from, to);
  };
  const sources = [
    ...new Set(mediaOf(tree).flatMap(part => sourceOf(part) ?? [])),
  ];
  checkPictureBytes(
    sources.filter(source => typeof source !== 'string'),
    PICTURE_NEEDS.docx.mostBytes,
  );
  const pictures = new Map<DocumentFile | string | undefined, Picture>();
  for (const source of sources) {
    const [content, shownSide] =
      typeof source === 'string'
        ? [source]
        : [await source.read(0, source.size), source.shownSide];
    const picture = pictureOf(content, pictures.size + 1);
    if (picture) pictures.set(source, { ...picture, shownSide });
  }
  return {
    all: [...pictures.values()],
    find: (part: MediaPart) => pictures.get(sourceOf(part)),
  };
}

/** A picture in a line of text, at its own proportions and no larger than the room, which is in twips. */
export function drawingXml(
  { width, height, orientation, mime, shownSide }: Picture,
  part: MediaPart,
  room: { width: number; height: number },
  ids: { drawing: number; relationship: string },
): string {
  const turns = TURNS[orientation - 1];
  const [across, down] = turns % 2 ? [height, width] : [width, height];
  const usual = shownSide ? shownSide / Math.max(width, height) : 1;
  const scale = Math.min(
    (part.width ? part.width / across : usual) * EMU_PER_PIXEL,
    (room.width * EMU_PER_TWIP) / across,
    (room.height * EMU_PER_TWIP) / down,
  );
  const size = { cx: Math.ceil(width * scale), cy: Math.ceil(height * scale) };
  const named = {
    id: ids.drawing,
    name: `Picture ${ids.drawing}`,
    descr: part.alt,
  };
  const embed = { 'r:embed': ids.relationship };
  const vector =
    mime === 'image/svg+xml'
      ? `<a:extLst><a:ext uri="{96DAC541-7B7A-43D3-8B79-37D633B846F1}">${tag('asvg:svgBlip', { 'xmlns:asvg': 'http://schemas.microsoft.com/office/drawing/2016/SVG/main', ...embed })}</a:ext></a:extLst>`
      : undefined;
  const turn = {
    rot: turns > 0 && turns * 5_400_000,
    flipH: MIRRORED.includes(orientation) && 1,
  };
  return (
    `<w:drawing><wp:inline distT="0" distB="0" distL="0" distR="0">${tag('wp:extent', size)}` +
    tag('wp:docPr', named) +
    '<wp:cNvGraphicFramePr><a:graphicFrameLocks noChangeAspect="1"/></wp:cNvGraphicFramePr>' +
    `<a:graphic><a:graphicData uri="${SCHEMAS}/drawingml/2006/picture"><pic:pic>` +
    `<pic:nvPicPr>${tag('pic:cNvPr', named)}<pic:cNvPicPr/></pic:nvPicPr>` +
    `<pic:blipFill>${tag('a:blip', embed, vector)}<a:stretch><a:fillRect/></a:stretch></pic:blipFill>` +
    `<pic:spPr>${tag('a:xfrm', turn, `<a:off x="0" y="0"/>${tag('a:ext', size)}`)}` +
    '<a:prstGeom prst="rect"><a:avLst/></a:prstGeom></pic:spPr>' +
    '</pic:pic></a:graphicData></a:graphic></wp:inline></w:drawing>'
  );
}
