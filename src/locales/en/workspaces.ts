export default {
  title: 'Workspaces',
  switch: 'Switch workspace',
  manage: 'Manage workspaces',
  new: 'New workspace',
  rename: 'Rename workspace',
  open: 'Open',
  current: 'Open now',
  moreFor: 'More for {{name}}',
  continue: 'Continue',
  provider: {
    drive_a: 'Google Drive',
    drive_b: 'Dropbox',
    drive_c: 'OneDrive',
  },
  kind: {
    local: { title: 'On this device', detail: 'No account needed' },
    cloud_drive: {
      title: 'In a cloud drive',
      detail: 'Google Drive, Dropbox or OneDrive',
    },
    smb: { title: 'On a network share', detail: 'SMB, such as a home NAS' },
  },
  move: {
    toRemote: 'Move to a drive or share',
    elsewhere: 'Choose another folder',
    title: 'Where to keep “{{name}}”',
    why: 'Its notes are copied to the folder that you choose, and stay on this device too.',
    done: '“{{name}}” now syncs with that folder',
  },
  remove: {
    here: 'Remove from this device',
    everywhere: 'Remove from your account',
    title: 'Remove “{{name}}”?',
    empty: 'It has no notes.',
    onlyHere_one:
      'Its note exists only on this device, and will be deleted for good.',
    onlyHere_other:
      'Its {{count, number}} notes exist only on this device, and will be deleted for good.',
    unsynced_one: '1 change has not synced yet, and will be lost.',
    unsynced_other:
      '{{count, number}} changes have not synced yet, and will be lost.',
    adrift:
      'It isn’t in step with its folder, so this may be the last copy of some notes.',
    fromDevice:
      'This device’s copy is deleted, with its note history. The files in {{place}} stay as they are.',
    fromAccount:
      'This device’s copy and the server’s are deleted, and your other devices stop syncing it. The files in {{place}} stay as they are.',
    exportFirst: 'Export',
    done: 'Removed “{{name}}”',
  },
  account: {
    title: 'On your account',
    add: 'Add',
    addNamed: 'Add {{name}} to this device',
    signIn: 'Already use Quipu? Sign in',
    signInDetail: 'Find the workspaces that you sync on other devices',
    none: '{{email}} has no synced workspaces yet.',
  },
  connections: {
    title: 'Drives and shares',
    lapsed: 'Needs reconnecting',
    reconnect: 'Reconnect',
    reconnectNamed: 'Reconnect {{name}}',
    reconnectWhy:
      'Allow Quipu into the same {{name}} account as before. Edits that are waiting will then sync.',
    goTo: 'Continue to {{name}}',
    connected: '{{name}} is connected',
    disconnect: 'Disconnect',
    disconnectTitle: 'Disconnect {{name}}?',
    disconnectWhy:
      'The server gives up its access, and workspaces there stop syncing on all your devices. No notes or files are deleted.',
    disconnected: '{{name}} is disconnected',
  },
  connect: {
    cloud_drive: {
      title: 'Cloud drive',
      heading: 'Keep your notes in a drive',
      text: 'Each note is an ordinary file there, which other apps can open too.',
      none: 'Whoever runs {{server}} has not set up any drive.',
    },
    smb: {
      title: 'Network share',
      heading: 'Keep your notes on a share',
      text: 'It is the server that connects to the share, not this device. A NAS at home needs a Quipu server of your own, on the same network.',
      none: 'Whoever runs {{server}} has not allowed it to reach any share.',
    },
    signInWhy:
      'Syncing needs a free account. The server stores only what you sync.',
    ownServer: 'Use my own server',
    connected: 'Connected',
    newDrive: 'Connect a drive',
    newShare: 'Connect a share',
    connectNamed: 'Connect {{name}}',
    ownFilesOnly:
      'Quipu sees only the files that it makes there. Notes that other apps put in the folder won’t appear.',
    allFiles:
      'Google will ask for access to your whole Drive, so that Quipu can see notes made by other apps.',
    closeWindow: 'You can close this window and go back to Quipu.',
    waiting: 'Waiting for you to allow access at {{name}}',
  },
  share: {
    host: 'Host',
    hostExample: 'nas.local or 192.168.1.20',
    share: 'Share',
    user: 'User',
    password: 'Password',
    passwordHint: 'The server keeps it encrypted. This device doesn’t keep it.',
    connect: 'Connect',
    wrong: {
      host: 'Enter a name or an address, such as nas.local.',
      share: 'Enter the share’s name alone. You choose the folder next.',
      user: 'Enter the user’s name. It can’t have % or " in it.',
      password: 'Enter the password. Guest shares aren’t supported.',
    },
  },
  folder: {
    title: 'Choose a folder',
    trail: 'Folders above',
    new: 'New folder',
    name: 'Folder name',
    none: 'No folders in here',
    use: 'Use this folder',
    useNew: 'Use a new folder, “{{name}}”',
    useTop: 'Use all of {{name}}',
    useTopWhy:
      'Every note and media file in it, in any folder, becomes part of this workspace.',
    atTop: 'Open a folder that already holds notes, or start afresh.',
    openOne: 'Open the folder for your notes, or make a new one.',
    adopts: 'Any notes in its folders join the workspace as they are.',
    holds_one:
      'The note here, and any in its folders, join the workspace as they are.',
    holds_other:
      'The {{count, number}} notes here, and any in its folders, join the workspace as they are.',
    fresh: 'Your notes will be files in this folder.',
  },
  refused: {
    popupBlocked:
      'Your browser blocked the drive’s window. Allow pop-ups for Quipu and try again.',
    denied: 'Access wasn’t allowed, so nothing was connected.',
  },
};
