export default {
  insert: 'Insert media',
  library: 'Photo or video from the library',
  file: 'Attach a file',
  take: {
    photo: 'Take a photo',
    video: 'Record a video',
    audio: 'Record audio',
  },
  fileName: { photo: 'Photo', video: 'Video', audio: 'Recording' },
  adding: 'Adding {{name}}',
  shutter: 'Take photo',
  start: 'Start recording',
  keep: 'Add to note',
  discard: 'Discard',
  longest: 'Up to {{minutes}} minutes',
  saveCopy: 'Save a copy',
  viewer: { title: 'Image', zoomIn: 'Zoom in', zoomOut: 'Zoom out' },
  openSettings: 'Open Settings',
  off: {
    camera: 'The camera is off',
    microphone: 'The microphone is off',
    dictation: 'Dictation is off',
  },
  denied: {
    camera:
      'Quipu needs permission to use the camera, to add photos and videos to a note.',
    microphone:
      'Quipu needs permission to use the microphone, to record into a note.',
    dictation:
      'Quipu needs permission to use the microphone and speech recognition, to write down what you say.',
  },
  allowOnPhone: 'You can allow it in Settings.',
  allowInBrowser:
    'You can allow it in this site’s settings, under the icon at the start of the address bar.',
  unsupported: {
    camera:
      'No camera can be used. Check that one is connected, and that no other app has it.',
    microphone:
      'No microphone can be used. Check that one is connected, and that no other app has it.',
    dictation:
      'Dictation needs a microphone and speech recognition, and this device or browser lacks one of them.',
  },
  refused: {
    tooLarge:
      '“{{name}}” is {{size, number}} MB. An attachment can be at most {{limit}} MB.',
    busy: 'The camera or microphone couldn’t be started. Close any other app that uses it, and try again.',
    notPicked: 'That photo or video couldn’t be read. Please try again.',
    cancelled: 'Cancelled. Nothing more was added.',
  },
  dictation: {
    title: 'Dictation',
    start: 'Dictate',
    stop: 'Stop dictating',
    whyOff: 'Why dictation is off',
    onDevice: 'Listening on this device',
    online: 'Listening',
    language: 'Dictation language',
    deviceLanguage: 'This device’s language',
    access: 'Microphone',
    accessIs: {
      granted: 'Allowed',
      unasked: 'Not asked yet',
      denied: 'Not allowed',
      unsupported: 'Not available',
    },
    mayLeave: 'Allow online recognition',
    mayLeaveDetail: 'For languages that this device can’t recognize by itself',
    ask: {
      title: 'Send your voice to be recognized?',
      message:
        'This device can’t recognize that language by itself. Its speech service, run by Apple, Google or your browser’s maker, would hear what you dictate. Quipu’s server never does.',
      confirm: 'Allow and dictate',
    },
    ended: {
      language:
        'That language isn’t available for dictation here. Choose another in Settings.',
      network:
        'The speech service couldn’t be reached. What was written down so far is kept.',
      interrupted:
        'Dictation was interrupted. What was written down so far is kept.',
    },
  },
};
