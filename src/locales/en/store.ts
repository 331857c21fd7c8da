export default {
  unopened: {
    inUse: {
      title: 'Quipu is open in another tab',
      body: 'Your notes can be open in one tab at a time. Anything typed there is saved before this tab takes over.',
    },
    takenOver: {
      title: 'Quipu moved to another tab',
      body: 'Everything you typed here is saved. You can close this tab, or carry on here instead.',
    },
    noStorage: {
      title: 'This page can’t store notes',
      body: 'The browser gives it no storage, so anything you wrote would be lost. Open Quipu outside private browsing, over HTTPS or on localhost, in an up-to-date Chrome, Edge, Firefox or Safari.',
    },
    newer: {
      title: 'These notes need a newer Quipu',
      body: 'They were last opened by a newer version, and have been left as they are. Update the app to open them.',
    },
    failed: {
      title: 'Your notes couldn’t be opened',
      body: 'They have been left as they are. Check that the device has free space, then try again.',
    },
  },
  working: 'Changing your notes',
  inNote: 'Nothing was changed, because of “{{title}}”. {{sentence}}',
  refused: {
    cancelled: 'Cancelled. Nothing was changed.',
    diskFull: 'This device is out of space. Free some up, then try again.',
    closed: 'Your notes are now open in another tab.',
    emptyName: 'Enter a name.',
    longName: 'A name can have at most {{limit}} characters.',
    workspaceGone: 'This workspace has been removed.',
    folderGone: 'That folder has been deleted.',
    noteGone: 'That note has been deleted.',
    unreachable: '“{{target}}” leads outside this workspace.',
    snapshotGone: 'That version is no longer in the history.',
    folderExists: 'There is already a folder called “{{name}}” there.',
    folderIntoItself: 'A folder can’t be moved into itself.',
    tooDeep: 'Folders can be nested at most {{limit}} deep.',
    changedSince:
      'This note has changed too much since to undo this. Its earlier text is in its History.',
    attachmentTooLarge:
      '“{{name}}” is too large. An attachment can be at most {{limit}} MB.',
  },
};
