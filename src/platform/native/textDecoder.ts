import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// Hermes has none, and image-meta makes one as it loads.
if (!('TextDecoder' in globalThis)) Object.assign(globalThis, { TextDecoder });
