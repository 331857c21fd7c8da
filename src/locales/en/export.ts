export default {
  command: 'Export',
  title: 'Export and share',
  formats: {
    pdf: { name: 'PDF', use: 'To read and print' },
    docx: { name: 'DOCX', use: 'To edit in Word' },
    html: { name: 'HTML', use: 'With all its media' },
  },
  withProperties: 'Include tags and properties',
  shareText: 'Share as text',
  shareFile: 'Share the note’s file',
  downloadFile: 'Download the note’s file',
  copyMarkdown: 'Copy as Markdown',
  copyText: 'Copy as plain text',
  working: 'Preparing the {{format}} file…',
  printHint: 'PDF opens the print dialog: choose “Save as PDF”.',
  exported: 'Exported as {{format}}',
  exportedWithout_one:
    'Exported without {{count}} media file that is not on this device',
  exportedWithout_other:
    'Exported without {{count}} media files that are not on this device',
  copied: 'Copied',
  inDocument: {
    missingFile: 'not available',
    backToText: 'Back to the text',
  },
  refused: {
    gone: 'This note no longer exists.',
    pictures:
      'This note’s images take {{size}} MB, and this format can hold {{limit}} MB here. Export it as HTML, which has no limit.',
    pdfFailed:
      'The PDF could not be made. Try again, or export the note as HTML.',
    clipboard:
      'The browser did not allow copying. Allow this site to use the clipboard, then try again.',
    share: 'The browser could not share this note. Copy it instead.',
    tooLongToShare:
      'This note is too long to share as text. Share its file instead.',
    tooLongToCopy:
      'This note is too long for the clipboard. Share its file instead.',
    damaged: 'The file is damaged, or is not a Word document.',
    locked:
      'The document is locked with a password. Remove the password in Word, then import it again.',
    oldFormat:
      'The document is in the format of Word 97–2003. Save it as .docx, then import it again.',
    tooLarge: 'The document is larger than {{limit}} MB.',
    tooLong:
      'The document is too long for one note. Split it, then import the parts.',
    unpacksTooLarge:
      'The document is too large: it unpacks to more than {{limit}} MB.',
  },
};
