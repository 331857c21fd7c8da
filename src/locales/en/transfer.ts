export default {
  import: {
    title: 'Import notes',
    heading: 'Bring your notes',
    body: 'Markdown, text, Quipu and Word files, with their folders, links and images. Your originals stay as they are.',
    drop: 'Drop a folder, files or a ZIP here',
    dropNow: 'Let go to import',
    folder: 'Choose a folder',
    files: 'Choose files or a ZIP',
    from: 'Coming from',
    sources: {
      obsidian: {
        name: 'Obsidian, Foam or Logseq',
        how: 'Choose the vault’s folder. Hidden folders, such as .obsidian, are left out.',
      },
      joplin: {
        name: 'Joplin',
        how: 'Export all as “MD - Markdown + Front Matter”, then choose that folder.',
      },
      quipu: {
        name: 'Quipu on another device',
        how: 'Export the workspace there, then choose its ZIP.',
      },
    },
    reading: 'Looking through the files…',
    working: 'Importing notes…',
    stopping: 'Stopping…',
    imported_zero: 'No new notes',
    imported_one: '{{count, number}} note imported',
    imported_other: '{{count, number}} notes imported',
    attachments_one: '{{count, number}} attachment came along.',
    attachments_other: '{{count, number}} attachments came along.',
    unchanged_one: '{{count, number}} note was already here.',
    unchanged_other: '{{count, number}} notes were already here.',
    left_one:
      'Stopped with {{count, number}} note to go. Import the same files again to add it.',
    left_other:
      'Stopped with {{count, number}} notes to go. Import the same files again to add them.',
    nothing:
      'Quipu reads .md, .markdown, .txt, .qnote and .docx files, and found none there.',
    skipped_one: '{{count, number}} file skipped',
    skipped_other: '{{count, number}} files skipped',
    open: 'Open Library',
    again: 'Import more',
  },
  export: {
    title: 'Export workspace',
    working: 'Packing your notes into a ZIP…',
    done_one: 'Exported {{count, number}} note',
    done_other: 'Exported {{count, number}} notes',
    missing_one: 'Exported without “{{name}}”, which is not on this device',
    missing_other:
      'Exported without {{count, number}} attachments that are not on this device',
  },
  progress: '{{done, number}} of {{total, number}}',
  refused: {
    tooManyFiles:
      'An import can hold at most {{limit, number}} files. Import it in parts.',
    tooLarge:
      'An import can be at most {{limit}} GB unpacked. Import it in parts.',
  },
  skipped: {
    notUtf8: {
      cause: 'not UTF-8',
      advice: 'Save as UTF-8 in a text editor, then import again.',
    },
    unreadable: {
      cause: 'could not be read',
      advice: 'Check that it is on this device and that you can open it.',
    },
    brokenRich: {
      cause: 'not a valid rich note',
      advice: 'The file is damaged, or was changed by another program.',
    },
    brokenDocument: {
      cause: 'not a readable Word document',
      advice: 'Open it in Word and save it again as .docx.',
    },
    noteTooLarge: {
      cause: 'larger than {{noteLimit}} MB',
      advice: 'Split it into smaller notes.',
    },
    fileTooLarge: {
      cause: 'larger than {{fileLimit}} MB',
      advice: 'Notes that refer to it were imported without it.',
    },
    tooDeep: {
      cause: 'more than {{depthLimit}} folders deep',
      advice: 'Move it higher up, then import again.',
    },
    outside: {
      cause: 'leads outside the workspace',
      advice: 'Its path points out of what you chose, so it was not followed.',
    },
    damagedZip: {
      cause: 'damaged ZIP',
      advice: 'Download or make the ZIP again.',
    },
    locked: {
      cause: 'protected by a password',
      advice: 'Unpack the ZIP, then choose its folder.',
    },
    packing: {
      cause: 'packed in a way that Quipu can’t read',
      advice: 'Unpack the ZIP, then choose its folder.',
    },
    unused: {
      cause: 'not a note, and no note refers to it',
      advice: 'Other files come along when a note shows them or links to them.',
    },
  },
};
