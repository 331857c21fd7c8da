export default {
  refused: {
    tooLarge: 'A note can be at most {{limit}} MB.',
    tooDeep: 'Lists and quotes can be nested at most {{limit}} deep.',
    notUtf8: 'This file is not UTF-8 text. Save it as UTF-8 and try again.',
    emptyTitle: 'A note needs a title.',
    longTitle: 'A title can have at most {{limit}} characters.',
    emptyTag: 'A tag needs a name.',
    longTag: 'A tag can have at most {{limit}} characters.',
    signInTag: 'A tag cannot hold a comma or square brackets.',
    notInlineTag:
      '“{{tag}}” cannot be written as a #tag in the text. Use letters, digits, “-”, “_” and “/”.',
    emptyKey: 'A property needs a name.',
    notHeader:
      'A header is made of “key: value” lines, with no line of three dashes or dots among them.',
    malformedHeader:
      'The header has a mistake on line {{line}} ({{cause}}). Mend it first, then try again.',
    tangledHeader:
      '“{{key}}” cannot be changed without affecting the rest of the header. Edit the header itself.',
    textChanged: 'The note has changed since this was found. Look again.',
  },
  warning: {
    malformedHeader:
      'The header has a mistake on line {{line}} ({{cause}}). Its tags and properties are not read until it is mended.',
    headerTooLarge:
      'The header is larger than {{limit}} KB, so its tags and properties can be neither read nor changed.',
    newerVersion:
      'This note was saved by a newer version of Quipu (format {{version}}). Update the app to edit it.',
    brokenRich: 'This rich note cannot be read: {{cause}}.',
  },
  loss: {
    formatting: 'Bold, italic and other text styles no longer show',
    headings: 'Headings become lines that start with #',
    tables: 'Tables become lines of text',
    tableLayout: 'Merged cells are split, and lists in a cell become lines',
    media: 'Images, audio and video show as their file names',
    html: 'HTML becomes ordinary text',
    comments: 'Hidden comments become visible text',
    maths: 'Formulas show as their source',
    footnotes: 'Footnotes become ordinary text',
    callouts: 'Callouts become ordinary quotes',
    embeds: 'Embedded notes and files show as links',
    unknownBlocks:
      'Blocks and styles from another version keep only their text',
  },
};
