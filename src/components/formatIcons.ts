import type { NoteFormat } from '../notes/types';
import type { Glyph } from '../theme/glyphs';

export const formatIcons: Record<NoteFormat, Glyph> = {
  markdown: 'hash',
  rich: 'type',
  plain: 'align-left',
};

export const formatsOnOffer = Object.keys(formatIcons) as NoteFormat[];
