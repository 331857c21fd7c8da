import { extensionOf } from './paths';
import type { NoteFormat } from './types';

export const NOTE_FORMATS = ['markdown', 'rich', 'plain'] as const;

/** The extension that a new file of each format gets. */
export const EXTENSIONS: Record<NoteFormat, string> = {
  markdown: '.md',
  rich: '.qnote',
  plain: '.txt',
};

const FORMATS = new Map<string, NoteFormat>([
  ['md', 'markdown'],
  ['markdown', 'markdown'],
  ['qnote', 'rich'],
  ['txt', 'plain'],
]);

export type MediaKind = 'image' | 'audio' | 'video';

const MEDIA_TYPES = new Map(
  Object.entries({
    apng: 'image/apng',
    avif: 'image/avif',
    bmp: 'image/bmp',
    gif: 'image/gif',
    heic: 'image/heic',
    heif: 'image/heif',
    ico: 'image/x-icon',
    jpg: 'image/jpeg',
    jpeg: 'image/jpeg',
    jfif: 'image/jpeg',
    png: 'image/png',
    svg: 'image/svg+xml',
    tif: 'image/tiff',
    tiff: 'image/tiff',
    webp: 'image/webp',
    aac: 'audio/aac',
    flac: 'audio/flac',
    m4a: 'audio/mp4',
    mp3: 'audio/mpeg',
    oga: 'audio/ogg',
    ogg: 'audio/ogg',
    opus: 'audio/ogg',
    wav: 'audio/wav',
    weba: 'audio/webm',
    '3gp': 'video/3gpp',
    avi: 'video/x-msvideo',
    m4v: 'video/mp4',
    mkv: 'video/x-matroska',
    mov: 'video/quicktime',
    mp4: 'video/mp4',
    ogv: 'video/ogg',
    webm: 'video/webm',
  }),
);

// Endings such as .js and .net are left out: they end the titles of notes more often than the names of files.
const DOCUMENTS = new Set(
  'base canvas csv doc docx epub odp ods odt pdf ppt pptx rtf xls xlsx zip'.split(
    ' ',
  ),
);

const ending = (path: string) => extensionOf(path).slice(1).toLowerCase();

/** The format of a note file, or null for any other file. */
export const formatOf = (path: string) => FORMATS.get(ending(path)) ?? null;

/** The MIME type of an image, audio or video file, or null for any other file. */
export const mediaTypeOf = (path: string) =>
  MEDIA_TYPES.get(ending(path)) ?? null;

export const mediaKindOf = (path: string) =>
  (mediaTypeOf(path)?.split('/')[0] ?? null) as MediaKind | null;

/** Whether a wiki-link with this target means a file rather than a note. */
export const isKnownFile = (target: string) =>
  MEDIA_TYPES.has(ending(target)) || DOCUMENTS.has(ending(target));

/** Without `.md`, `.markdown`, `.txt` or `.qnote`. Other endings are part of the name. */
export const withoutNoteExtension = (path: string) =>
  formatOf(path) ? path.slice(0, path.lastIndexOf('.')) : path;
