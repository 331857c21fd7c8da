import type { PrintNeeds } from '../../export/html/page';
import type { Paper } from '../../export/design';
import type { Redraw } from '../../export/fitPictures';
import type { OutgoingFile } from './files';

export interface PrintJob {
  /** Of the PDF, without its extension. */
  name: string;
  html: string;
  paper: Paper;
  /** The paper's colour, as #rrggbb. */
  background: string;
}

export interface Printer extends PrintNeeds {
  /** The user saves the PDF from the system's print dialog, rather than getting a file to share. */
  opensDialog: boolean;
  prepare(job: PrintJob): Promise<Pick<OutgoingFile, 'handOver'>>;
}

export interface Sharing {
  printer: Printer;
  redraw: Redraw;
  /** The app's own copy of STIX Two Math, as WOFF2 in base64. */
  mathFont: () => Promise<string>;
  /** Absent where the system has no share sheet. False when the user backed out. */
  shareText?: (message: { title: string; text: string }) => Promise<boolean>;
  /** Call it at once on a press, with the text still to come: Safari allows copying only then. */
  copy: (text: Promise<string>) => Promise<void>;
}
