import type { Adapters } from '../ports/adapters';
import { webAccount } from './account';
import { webCapture } from './capture';
import { webConsent } from './consent';
import { webDatabase } from './database';
import DatePicker from './DatePicker';
import DragArea from './DragArea';
import EditorSurface from './EditorSurface';
import { fetchTransfers } from './fetchTransfers';
import { fileOn, webFiles } from './files';
import { Gradient } from './Gradient';
import { showPage } from './focus';
import { keys } from './keys';
import { mapInput } from './mapInput';
import { paintFrame } from './paintFrame';
import { warnBeforeClosing } from './warnBeforeClosing';
import { webPermissions } from './permissions';
import { webSharing } from './sharing';
import { webSpeech } from './speech';

export const browserAdapters: Adapters = {
  account: webAccount,
  capture: webCapture,
  consent: webConsent,
  database: webDatabase,
  files: webFiles,
  keys,
  mapInput,
  paintFrame,
  showPage,
  warnBeforeClosing,
  permissions: webPermissions,
  sharing: webSharing,
  speech: webSpeech,
  transfers: fetchTransfers(webFiles.media, key => fileOn('media', key)),
  DatePicker,
  DragArea,
  EditorSurface,
  Gradient,
};
