import type { Adapters } from '../ports/adapters';
import { nativeAccount } from './account';
import { nativeCapture } from './capture';
import { nativeConsent } from './consent';
import { nativeDatabase } from './database';
import DatePicker from './DatePicker';
import DragArea from './DragArea';
import EditorSurface from './EditorSurface';
import { nativeFiles } from './files';
import { Gradient } from './Gradient';
import { keys } from './keys';
import { paintFrame } from './paintFrame';
import { nativePermissions } from './permissions';
import { nativeSharing } from './sharing';
import { nativeSpeech } from './speech';
import './textDecoder';
import { nativeTransfers } from './transfers';

export const phoneAdapters: Adapters = {
  account: nativeAccount,
  capture: nativeCapture,
  consent: nativeConsent,
  database: nativeDatabase,
  files: nativeFiles,
  keys,
  paintFrame,
  permissions: nativePermissions,
  sharing: nativeSharing,
  speech: nativeSpeech,
  transfers: nativeTransfers,
  DatePicker,
  DragArea,
  EditorSurface,
  Gradient,
};
