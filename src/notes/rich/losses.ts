/** Something that a conversion cannot carry over. Its sentence is `notes.loss.<name>`. */
export type Loss =
  | 'formatting'
  | 'headings'
  | 'tables'
  | 'tableLayout'
  | 'media'
  | 'html'
  | 'comments'
  | 'maths'
  | 'footnotes'
  | 'callouts'
  | 'embeds'
  | 'unknownBlocks';
