import { toBase64 } from '@exodus/bytes/base64.js';
import words from '../../locales/en/export';
import { noteColors } from '../../theme/noteColors';
import type { Palette } from '../../theme/palette';
import type { DocumentDesign } from '../design';
import {
  checkPictureBytes,
  type DocumentFile,
  type NoteDocument,
  type Sink,
} from '../document';
import { escapeMarkup } from '../escape';
import { colourCode } from '../highlight';
import { typesetMath } from '../math';
import { renderTree } from '../render';
import { NOTE_STYLES } from '../styles';

/** What a printer needs of the HTML that it is given. */
export interface PrintNeeds {
  mostPictureBytes: number;
  /** It keeps the paper's margins itself, so the page must not add them again. */
  setsMargins: boolean;
}

// A multiple of three, so that the pieces of base64 join without padding.
const PIECE_BYTES = 3 * 256 * 1024;
// Quotes in a note's text are escaped, so only the renderer can have written this.
const FILE_SLOT = /(?<= src=")file:(\d+)(?=")/;
// Deeper levels would leave the text no room on the paper.
const INDENTED_LEVELS = 9;
const POLICY =
  "default-src 'none'; img-src data:; media-src data:; font-src data:; style-src 'unsafe-inline'";

const variables = (palette: Palette, inset: string) =>
  Object.entries(noteColors(palette, palette.card, inset))
    .map(([role, color]) => `--${role.replace('onT', 'on-t')}: ${color};`)
    .join(' ');

const pageStyles = ({ light, dark }: DocumentDesign) => `
:root { ${variables(light, light.page)} --mono: 'JetBrains Mono', ui-monospace, Menlo, Consolas, 'Noto Sans Mono', monospace; }
@media screen and (prefers-color-scheme: dark) { :root { ${variables(dark, dark.raised)} color-scheme: dark; } }
html { background: var(--background); font-family: Inter, -apple-system, 'Segoe UI', Roboto, 'Noto Sans', sans-serif; -webkit-text-size-adjust: 100%; }
body { max-width: 43rem; margin: 0 auto; padding: clamp(1.5rem, 7vw, 4.5rem) 1.25rem; }
${NOTE_STYLES}
.note h1.title { margin-bottom: .55em; font-size: 2.15em; line-height: 1.2; letter-spacing: -.025em; }
.note p.property { display: grid; grid-template-columns: minmax(0, 8.5em) minmax(50%, 1fr); gap: 1em; margin: 0 0 .25em; font-size: .875em; }
.note .property > small { color: var(--muted); font-size: 1em; }
.note p.property + :not(.property) { margin-top: 1.75rem; }
@media print {
  html { font-size: 10.5pt; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { max-width: none; padding: 0; }
  .note { overflow-wrap: anywhere; orphans: 2; widows: 2; }
  .note :is(h1, h2, h3, h4, h5, h6, .callout-title, .embed-title) { break-after: avoid; }
  .note :is(img, tr, .math.display) { break-inside: avoid; }
  .note img { max-height: 590pt; border-radius: 0; object-fit: contain; }
  .note :is(pre, .callout, .embed) { -webkit-box-decoration-break: clone; box-decoration-break: clone; }
  .note :is(.table, .math.display) { overflow: visible; }
  .note math[display] > semantics > mrow { display: flex; flex-wrap: wrap; align-items: baseline; justify-content: center; gap: .4em .15em; }
  .note table { width: calc(100% - 1px); min-width: 0; table-layout: fixed; font-size: calc(.925em * var(--scale)); }
  .note col { width: var(--share); }
  .note ${':is(li, blockquote) '.repeat(INDENTED_LEVELS + 1)}{ margin-inline-start: 1px; padding-inline-start: 0; }
  .note ::details-content { content-visibility: visible; }
  .note :is(.absent, .callout-title)::before, .note summary.callout-title::after, .note a.back { display: none; }
}`;

/** Writes a note as one HTML file that needs nothing else. Only a small piece of any media file is in memory at a time. */
export async function writeHtml(
  { title, tree, fileOf }: NoteDocument,
  design: DocumentDesign,
  sink: Sink<string>,
  print?: PrintNeeds,
): Promise<void> {
  const files: DocumentFile[] = [];
  const blocks = renderTree(tree, {
    medium: print ? 'paper' : 'file',
    noteBehind: () => undefined,
    fileBehind(from, link) {
      const file = fileOf(from, link);
      return file ? `file:${files.push(file) - 1}` : null;
    },
    typesetMath,
    colourCode,
    labels: words.inDocument,
  });
  if (print) checkPictureBytes(files, print.mostPictureBytes);

  const margins = print?.setsMargins
    ? ''
    : `@page { margin: ${design.paper.margin}pt; }`;
  const font =
    blocks.some(block => block.html.includes('<math')) &&
    (await design.mathFont?.());
  const fontFace = font
    ? `@font-face { font-family: 'STIX Two Math'; src: url(data:font/woff2;base64,${font}); }`
    : '';
  const html = `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<meta http-equiv="X-DNS-Prefetch-Control" content="off">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeMarkup(title)}</title>
<style>${pageStyles(design)}
${margins}${fontFace}</style>
</head>
<body>
<main class="note">
${blocks.map(block => block.html).join('\n')}
</main>
</body>
</html>
`;

  const total = files.reduce((sum, file) => sum + file.size, html.length);
  let done = 0;
  for (const [index, piece] of html.split(FILE_SLOT).entries()) {
    if (index % 2 === 0) {
      await sink(piece, (done += piece.length) / total);
      continue;
    }
    const { mime, size, read } = files[Number(piece)];
    await sink(`data:${mime};base64,`, done / total);
    for (let offset = 0; offset < size; offset += PIECE_BYTES) {
      const bytes = await read(offset, PIECE_BYTES);
      await sink(toBase64(bytes), (done += bytes.length) / total);
    }
  }
}
