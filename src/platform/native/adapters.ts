import type { Adapters } from '../ports/adapters';
import { nativeAccount } from './account';
import { nativeDatabase } from './database';
import DatePicker from './DatePicker';
import DragArea from './DragArea';
import EditorSurface from './EditorSurface';
import { nativeFiles } from './files';
import { Gradient } from './Gradient';
import { keys } from './keys';
import { paintFrame } from './paintFrame';
import { nativeSharing } from './sharing';
import './textDecoder';

export const phoneAdapters: Adapters = {
  account: nativeAccount,
  database: nativeDatabase,
  files: nativeFiles,
  keys,
  paintFrame,
  sharing: nativeSharing,
  DatePicker,
  DragArea,
  EditorSurface,
  Gradient,
};
