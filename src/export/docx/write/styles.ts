// Word is strict about the order of properties: each list here follows the schema's.
import type { Palette } from '../../../theme/palette';
import { borders, ink, setting, shading, STEP, wrapped } from './ooxml';

const BOX = ['top', 'left', 'bottom', 'right'];
const HEADING_POINTS = [19, 15, 13, 11, 10.5, 10];
const MONO =
  '<w:rFonts w:ascii="Consolas" w:hAnsi="Consolas" w:cs="Courier New"/>';

export const BOLD = '<w:b/><w:bCs/>';
export const TABLE_POINTS = 10;
/** How far the text of a shaded paragraph is set in, so that its shade ends at the margin. */
export const INSET = 140;

export const fontSize = (points: number) =>
  setting('sz', Math.round(points * 2)) +
  setting('szCs', Math.round(points * 2));

const spacing = (before: number, after: number, line = 276) =>
  `<w:spacing w:before="${before}" w:after="${after}" w:line="${line}" w:lineRule="auto"/>`;

/** The id of "heading 1" is Heading1. Other programs know a style by the name that Word or pandoc gives it. */
function style(type: string, name: string, inner: string, isDefault = false) {
  const id = name.replace(/(?:^| )(.)/g, (_, first: string) =>
    first.toUpperCase(),
  );
  const flag = isDefault ? ' w:default="1"' : '';
  return `<w:style w:type="${type}"${flag} w:styleId="${id}">${setting('name', name)}${inner}</w:style>`;
}

const paragraph = (name: string, layout: string, font = '') =>
  style(
    'paragraph',
    name,
    setting('basedOn', 'Normal') +
      (layout.includes('keepNext') ? setting('next', 'Normal') : '') +
      `<w:qFormat/>${wrapped('pPr', layout)}${wrapped('rPr', font)}`,
  );

const character = (name: string, font: string) =>
  style('character', name, wrapped('rPr', font));

export function stylesXml(colors: Palette): string {
  const shaded =
    wrapped('pBdr', borders(BOX, colors.page, 4, 6)) + shading(colors.page);
  const inset = `<w:ind w:left="${INSET}" w:right="${INSET}"/>`;
  const rule = (side: string, width: number, space: number) =>
    wrapped('pBdr', borders([side], colors.line, width, space));
  const cellMargins = BOX.map(
    (side, index) => `<w:${side} w:w="${index % 2 ? 100 : 40}" w:type="dxa"/>`,
  );
  const font = `<w:rFonts w:ascii="Calibri" w:hAnsi="Calibri" w:cs="Arial"/>${fontSize(11)}`;
  return [
    wrapped(
      'docDefaults',
      wrapped('rPrDefault', wrapped('rPr', font)) +
        wrapped('pPrDefault', wrapped('pPr', spacing(0, 160))),
    ),
    style('paragraph', 'Normal', '<w:qFormat/>', true),
    paragraph(
      'Title',
      `<w:keepNext/>${spacing(0, 220, 240)}`,
      BOLD + fontSize(26),
    ),
    ...HEADING_POINTS.map((points, index) =>
      paragraph(
        `heading ${index + 1}`,
        `<w:keepNext/><w:keepLines/>${spacing(360 - index * 30, 100, 240)}${setting('outlineLvl', index)}`,
        BOLD + fontSize(points),
      ),
    ),
    paragraph(
      'Property',
      `${spacing(0, 280)}<w:ind w:left="1900" w:hanging="1900"/><w:contextualSpacing/>`,
      fontSize(10),
    ),
    paragraph(
      'List Paragraph',
      `${spacing(0, 160, 300)}<w:contextualSpacing/>`,
    ),
    paragraph(
      'Quote',
      `${rule('left', 18, 10)}<w:ind w:left="${STEP}"/>`,
      ink(colors.muted),
    ),
    paragraph('Embedded Note', rule('left', 6, 10)),
    paragraph('Callout', shaded + spacing(120, 120) + inset),
    paragraph(
      'Source Code',
      shaded + spacing(160, 240, 252) + inset,
      `${MONO}<w:noProof/>${fontSize(9.5)}`,
    ),
    paragraph('Horizontal Line', rule('bottom', 6, 1) + spacing(0, 280, 120)),
    paragraph('Table Text', spacing(30, 30, 240), fontSize(TABLE_POINTS)),
    paragraph(
      'Table Heading',
      spacing(30, 30, 240),
      BOLD + fontSize(TABLE_POINTS),
    ),
    paragraph('footnote text', spacing(0, 60, 240), fontSize(9)),
    paragraph(
      'footer',
      spacing(0, 0) + setting('jc', 'center'),
      ink(colors.muted) + fontSize(9),
    ),
    character('footnote reference', setting('vertAlign', 'superscript')),
    character('Hyperlink', ink(colors.accent) + setting('u', 'single')),
    character('Note Link', ink(colors.accent)),
    character('Tag', ink(colors.onTonal) + shading(colors.tonal)),
    character('Verbatim Char', `${MONO}<w:noProof/>${shading(colors.page)}`),
    style(
      'table',
      'Table Grid',
      wrapped(
        'tblPr',
        wrapped(
          'tblBorders',
          borders([...BOX, 'insideH', 'insideV'], colors.line, 4, 0),
        ) + wrapped('tblCellMar', cellMargins.join('')),
      ),
    ),
  ].join('');
}

/** Tells a computer that lacks these fonts what kind to use instead. */
export const FONT_TABLE =
  `<w:font w:name="Calibri">${setting('family', 'swiss')}${setting('pitch', 'variable')}</w:font>` +
  `<w:font w:name="Consolas">${setting('family', 'modern')}${setting('pitch', 'fixed')}</w:font>`;
