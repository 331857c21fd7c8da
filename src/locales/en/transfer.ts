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
    working: 'Importing notes…',
    meanwhile: 'You can keep working. Leave Quipu open until it is done.',
    details: 'Details',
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
    failed_one: '{{count, number}} file could not be imported.',
    failed_other: '{{count, number}} files could not be imported.',
    nothing:
      'Quipu reads .md, .markdown, .txt, .qnote and .docx files, and found none there.',
    skipped_one: '{{count, number}} file skipped',
    skipped_other: '{{count, number}} files skipped',
    open: 'Open Library',
    again: 'Import more',
    anew: 'Choose again',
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
  counting: 'Reading files…',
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
      advice: 'It is not UTF-8 text. Save it as UTF-8, then import it again.',
    },
    unreadable: {
      cause: 'could not be read',
      advice:
        'It couldn’t be read. Check that it is on this device and that you can open it.',
    },
    brokenRich: {
      cause: 'not a valid rich note',
      advice: 'This rich note is damaged.',
    },
    brokenDocument: {
      cause: 'not a readable Word document',
      advice: 'This Word document can’t be read. Save it again as .docx.',
    },
    noteTooLarge: {
      cause: 'larger than {{noteLimit}} MB',
      advice:
        'A note can be at most {{noteLimit}} MB. Split it into smaller ones.',
    },
    fileTooLarge: {
      cause: 'larger than {{fileLimit}} MB',
      advice: 'An attachment can be at most {{fileLimit}} MB.',
    },
    tooDeep: {
      cause: 'more than {{depthLimit}} folders deep',
      advice: 'It is more than {{depthLimit}} folders deep. Move it higher up.',
    },
    outside: {
      cause: 'outside the workspace',
      advice: 'Its path leads outside the workspace.',
    },
    damagedZip: {
      cause: 'damaged ZIP',
      advice: 'The ZIP is damaged. Download it or make it again.',
    },
    locked: {
      cause: 'protected by a password',
      advice: 'It needs a password. Unpack the ZIP, then choose its folder.',
    },
    packing: {
      cause: 'unknown compression',
      advice:
        'Quipu can’t unpack it. Unpack the ZIP yourself, then choose its folder.',
    },
    unused: {
      cause: 'not a note, and no note refers to it',
      advice: 'It is not a note, and no note refers to it.',
    },
  },
};
