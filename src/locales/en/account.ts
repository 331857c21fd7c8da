export default {
  title: 'Account',
  section: 'Account and Pro',
  why: 'For sync and Pro. On-device notes need no account.',
  on: 'On {{server}}',
  offline: 'You’re offline. Connect to the internet to go on.',
  lapsed: 'Your session has ended. Sign in again to use sync and Pro.',
  reconnect: 'Reconnect',
  signIn: {
    title: 'Sign in',
    heading: 'No password needed',
    intro:
      'We’ll mail you a code. If the address is new here, that makes your account.',
    email: 'Email address',
    emailExample: 'you@example.com',
    notAnEmail: 'Enter an address such as you@example.com.',
    send: 'Send code',
    sentHeading: 'Check your mail',
    sent: 'We sent a code to {{email}}. It works for {{minutes}} minutes.',
    code: 'Sign-in code',
    notACode: 'Enter the {{digits}} digits from the mail.',
    sendAgain: 'Send a new code',
    sentAgain: 'A new code is on its way',
    otherEmail: 'Use another address',
    server: 'Server: {{server}}',
  },
  signOut: 'Sign out',
  signOutDetail: 'Your notes stay on this device',
  signedOut: 'Signed out',
  signOutOthers: 'Sign out other devices',
  signOutOthersDetail: 'If one is lost or no longer yours',
  signedOutOthers: 'Every other device is signed out',
  erase: {
    title: 'Delete my account',
    question: 'Delete your account?',
    message:
      'This deletes {{email}} and everything that the server holds for it, for good. Notes on this device, on your drives and on your shares stay.',
    stillBilled:
      'It does not cancel your subscription. Cancel that in {{shop}}, or it will renew.',
    done: 'Your account is deleted',
  },
  server: {
    title: 'Server',
    none: 'None yet',
    choose: 'Choose a server',
    intro:
      'If you run your own Quipu server, enter its address. Sign-in, sync and AI then go there, and nowhere else.',
    address: 'Server address',
    example: 'notes.example.com',
    signsOut: 'An account belongs to its server, so changing it signs you out.',
    use: 'Use this server',
    useDefault: 'Use default',
  },
  refused: {
    noServer: 'Choose a server first.',
    notAnAddress: 'Enter an address such as notes.example.com.',
    notEncrypted:
      'Use an https address. Over http, others on the network could read your notes.',
    noAnswer:
      'No Quipu server answers there. Check the address and your connection.',
    noAnswerToBrowser:
      'No Quipu server answers there. Check the address, and that the server lists this site in WEB_ORIGINS.',
  },
  problem: {
    unreachable:
      'The server can’t be reached. Check your connection and try again.',
    invalid: 'The server didn’t understand that. Update Quipu and try again.',
    wrongCode: 'That code is wrong or has expired. Check it, or get a new one.',
    signedOut: 'Your session has ended. Sign in again.',
    proRequired: 'This needs Quipu Pro, which isn’t active on your account.',
    notFound: 'The server doesn’t have that. It may have been deleted.',
    purchaseOfAnother:
      'This subscription belongs to another Quipu account. Sign in with that one.',
    otherSite:
      'This server doesn’t know the address at which you opened Quipu. Open it at the server’s own.',
    shareForbidden:
      'This server isn’t allowed to reach that host. Whoever runs it can add the host to its list.',
    noSuchFolder: 'That folder is no longer there.',
    otherDriveAccount:
      'That is another account on the drive. Choose the one that holds your notes.',
    reconnect: 'Quipu no longer has access there. Reconnect to go on.',
    consentExpired: 'The drive didn’t confirm that. Connect it again.',
    noSuchShare: 'That host has no share with this name.',
    remoteRefused: 'You don’t have the rights for that there.',
    wrongShareLogin: 'The share didn’t accept this user and password.',
    driveUnreachable: 'The drive isn’t answering. Try again in a moment.',
    shareUnreachable:
      'Share not reachable. Check the host, and that it is switched on.',
    remoteFull: 'There is no room left there. Free some, and try again.',
    folderInUse:
      'Another workspace syncs with that folder. Choose a different one.',
    cursorVoid: 'The server was restored from a backup. Sync again.',
    stale: 'That was changed elsewhere in the meantime. Sync again.',
    preconditionRequired:
      'The server needs to know which version that changes. Update Quipu and try again.',
    tooLarge: 'That is too large to send.',
    purchaseInvalid:
      'The store didn’t confirm this purchase. If you were charged, write to support.',
    purchaseEnded: 'This subscription has ended. Purchase Pro to get it back.',
    tooOften: 'Too many tries. Try again in {{wait}}.',
    quotaUsed:
      'AI unavailable, try again in {{wait}}. You’ve used today’s allowance.',
    failed: 'The server ran into a problem. Try again in a moment.',
    notSetUp: 'This server isn’t set up for that. Ask whoever runs it.',
    aiUnavailable: 'AI unavailable, try again',
    mailUnavailable: 'The mail couldn’t be sent. Try again in a moment.',
    storeUnavailable: 'The store isn’t answering. Try again in a moment.',
    noRoom: 'Your storage on the server is full.',
    unavailable: 'The server is unavailable. Try again in a moment.',
  },
  privacy: {
    title: 'Privacy',
    detail: 'What leaves this device, and when',
    heading: 'We collect no data',
    promise:
      'No analytics, no tracking and no crash reports. The banner in the Library is our own. Nothing leaves this device unless you use one of the features below.',
    when: 'What leaves this device',
    sync: {
      title: 'Sync',
      text: 'A workspace on a cloud drive or a network share sends its notes and attachments through the server, which keeps a copy for your other devices, with deleted notes for 30 days. That copy is not end-to-end encrypted. Drive access and share passwords are stored there encrypted.',
    },
    ai: {
      title: 'AI',
      text: 'When you use an AI feature, up to {{limit, number}} characters of the note, the selection or the notes attached to a chat go to the server, and on to its AI model. Suggestions add likely tags and the titles of a few similar notes; chat adds your messages. The server neither logs nor keeps any of it.',
    },
    dictation: {
      title: 'Dictation',
      text: 'Speech is recognized on this device where it can be. Otherwise, and only if you agree, the sound goes to the speech service of Apple, Google or your browser’s maker. It never reaches our server.',
    },
    pictures: {
      title: 'Pictures from the web',
      text: 'A picture that a note links to is fetched from its site only when you ask to see it.',
    },
    account: {
      title: 'Your account',
      text: 'If you sign in, the server keeps your email address, your sessions and short-lived counts that enforce its limits. Deleting your account deletes what it holds for you.',
    },
    purchases: {
      title: 'Purchases',
      text: 'Apple or Google gives the price and takes the payment. They get a random id for your account, and the server learns only whether the subscription is active.',
    },
    support: {
      title: 'Support',
      text: 'A message is mailed with your email address and whether you have Pro. Nothing else is attached.',
    },
  },
};
