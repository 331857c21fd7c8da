import type { AccountAdapters } from './account';
import type { Capture, Permissions } from './capture';
import type { ConsentPages } from './consent';
import type { Database } from './database';
import type { DatePicker } from './datePicker';
import type { DragArea } from './dragArea';
import type { EditorSurface } from './editorSurface';
import type { Files } from './files';
import type { Sharing } from './sharing';
import type { MapInput } from './mapInput';
import type { AdSlot, Gradient, HardwareKeys, PaintFrame } from './shell';
import type { Speech } from './speech';
import type { Transfers } from './transfers';

/** Everything that differs between a phone and a browser. Each entry point builds one and hands it to the app. */
export interface Adapters {
  account: AccountAdapters;
  capture: Capture;
  consent: ConsentPages;
  database: Database;
  files: Files;
  keys: HardwareKeys;
  /** Absent where there is only touch. */
  mapInput?: MapInput;
  paintFrame: PaintFrame;
  /** In a browser: names the window after the page that now shows, and sees that the focus is not lost. */
  showPage?: (title: string) => void;
  /** In a browser: asks the user before the page closes, if `atRisk` then says so. The result stops it. */
  warnBeforeClosing?: (atRisk: () => boolean) => () => void;
  permissions: Permissions;
  sharing: Sharing;
  speech: Speech;
  transfers: Transfers;
  /** Without one, the banner is our own, for Pro. */
  AdSlot?: AdSlot;
  DatePicker: DatePicker;
  DragArea: DragArea;
  EditorSurface: EditorSurface;
  Gradient: Gradient;
}
