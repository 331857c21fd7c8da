import type { Font } from './runs';

/** Word has no blocks inside blocks. Each paragraph carries what it inherits from those around it. */
export interface Frame {
  /** Of the page's text or of a cell, in twips. */
  width: number;
  indent: number;
  /** How many lists it is in. */
  depth: number;
  style?: string;
  align?: string;
  font?: Partial<Font>;
}

/** Word joins tables or shaded boxes that touch, and a cell must end in a paragraph. */
export const GAP =
  '<w:p><w:pPr><w:spacing w:after="0" w:line="160" w:lineRule="exact"/></w:pPr></w:p>';
