import type { Adapters } from '../ports/adapters';
import { webAccount } from './account';
import { webDatabase } from './database';
import DatePicker from './DatePicker';
import DragArea from './DragArea';
import EditorSurface from './EditorSurface';
import { webFiles } from './files';
import { Gradient } from './Gradient';
import { keys } from './keys';
import { mapInput } from './mapInput';
import { paintFrame } from './paintFrame';
import { warnBeforeClosing } from './warnBeforeClosing';
import { webSharing } from './sharing';

export const browserAdapters: Adapters = {
  account: webAccount,
  database: webDatabase,
  files: webFiles,
  keys,
  mapInput,
  paintFrame,
  warnBeforeClosing,
  sharing: webSharing,
  DatePicker,
  DragArea,
  EditorSurface,
  Gradient,
};
