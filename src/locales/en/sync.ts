export default {
  title: 'Sync',
  button: 'Sync: {{state}}',
  now: 'Sync now',
  details: 'Details',
  state: {
    idle: 'Up to date',
    syncing: 'Syncing…',
    waiting_one: '{{count, number}} change waiting to sync',
    waiting_other: '{{count, number}} changes waiting to sync',
    progress: 'Syncing {{done, number}} of {{total, number}}',
    last: 'Last synced: {{day}}, {{time}}',
    never: 'Not synced yet',
  },
  trouble: {
    serverUnreachable: {
      name: 'Offline',
      advice: 'Edits are saved here, and sync when the server can be reached.',
    },
    shareUnreachable: {
      name: 'Share not reachable',
      advice: 'Your edits reach it when it is back.',
    },
    unreachable: {
      name: 'Drive not reachable',
      advice: 'Your edits reach it when it is back.',
    },
    reconnect: {
      name: 'Access has expired',
      advice: 'Your edits are kept until you reconnect.',
    },
    signedOut: {
      name: 'Signed out',
      advice: 'Your edits are kept until you reconnect.',
    },
    otherAccount: {
      name: 'Sync is paused',
      advice: 'This workspace belongs to another account or server.',
    },
    shareFull: {
      name: 'The share is full',
      advice: 'Free some space on it. Your edits are kept until then.',
    },
    full: {
      name: 'The drive is full',
      advice: 'Free some space on it. Your edits are kept until then.',
    },
    noRoom: {
      name: 'Your server storage is full',
      advice: 'Nothing is lost. Delete notes and empty the Trash to make room.',
    },
    noRights: {
      name: 'A folder can’t be read',
      advice:
        'Quipu needs the rights to every folder in this workspace. Your edits are kept until then.',
    },
    folderGone: {
      name: 'Folder not found',
      advice: 'Your notes are all still here.',
    },
    removed: {
      name: 'No longer synced',
      advice:
        'The server no longer has this workspace. Its notes are still here.',
    },
    diskFull: {
      name: 'This device is full',
      advice: 'Free some space to get the latest changes.',
    },
    failed: {
      name: 'Sync didn’t finish',
      advice: 'Your edits are kept, and Quipu tries again in a minute.',
    },
  },
  mend: {
    reconnect: 'Reconnect',
    folder: 'Choose folder',
    account: 'Account',
  },
  skipped: {
    title_one: '{{count, number}} file isn’t syncing',
    title_other: '{{count, number}} files aren’t syncing',
    titleOfMany: '{{count, number}} or more files aren’t syncing',
    notUtf8: 'It isn’t UTF-8 text, so it is left as it is.',
    tooLarge: 'It is larger than the server takes.',
    refused:
      'Its name or its permissions were refused, or it is open elsewhere.',
    noRoom: 'There is no room for it on the server.',
    notSetUp: 'This server isn’t set up for attachments.',
    noStorage: 'The server couldn’t store it. It is kept, and tried again.',
  },
  showMore: 'Show more',
  deletions: {
    waits: 'Your answer is needed.',
    review: 'Review',
    more: 'and {{count, number}} more',
    device: {
      name: '{{count, number}} notes were deleted here',
      title: 'Delete {{count, number}} notes everywhere?',
      message:
        'That is a lot at once, so they are still in the workspace’s folder and on your other devices.',
      keep: 'Bring them back',
      delete: 'Delete everywhere',
    },
    remote: {
      name: '{{count, number}} files are gone from the folder',
      title: 'Delete {{count, number}} files here too?',
      message:
        'They are gone from the workspace’s folder. That is a lot at once, so Quipu still has them all.',
      keep: 'Put them back',
      delete: 'Move to Trash',
    },
  },
  conflict: {
    title: 'Two versions',
    banner_one: '“{{title}}” was edited in two places.',
    banner_other: '{{count, number}} notes were edited in two places.',
    inNote: 'This note was edited in two places. Both versions are kept.',
    compare: 'Compare',
    position: '{{at, number}} of {{count, number}}',
    next: 'Next conflict',
    note: 'The note',
    copy: 'The conflict copy',
    edited: '{{side}} · {{day}}, {{time}}',
    sameWords: 'The words are the same. Only the formatting differs.',
    keep: 'Keep this one',
    keepNamed: 'Keep this one: {{title}}',
    open: 'Open {{title}}',
    keepBoth: 'Keep both',
    hint: 'A version that you drop stays in the Trash or in History.',
    kept: 'Kept one version',
    keptBoth: 'Kept both as separate notes',
  },
  refused: {
    alreadyHere: '“{{name}}” on this device syncs with that folder already.',
  },
};
