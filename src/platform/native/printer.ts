import { Platform } from 'react-native';
import { stat, unlink } from 'react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';
import { exceedsBytes } from '../../notes/encoding';
import { MEGABYTE } from '../../notes/limits';
import { Refusal } from '../../utils/refusal';
import { chunksOf, writeAll } from '../ports/fileStreams';
import type { Printer, PrintJob } from '../ports/sharing';
import { nativeFiles } from './files';
import { sourceAt } from './fileSources';

// On iOS the library never answers if its web view is ended for want of memory.
const PATIENCE_MS = 120_000;

const android = Platform.OS === 'android';

// Android's web view takes a page as 20 MB of base64 at most, and shows a larger one blank.
const LARGEST_ANDROID_PAGE = 14.9 * MEGABYTE;

// The library has one web view. Android rejects a second job, and iOS forgets the first.
let lastJob: Promise<unknown> = Promise.resolve();

function convert({ html, paper, background }: PrintJob): Promise<string> {
  return new Promise((resolve, reject) => {
    const fail = () => reject(new Refusal('export.refused.pdfFailed'));
    if (android && exceedsBytes(html, LARGEST_ANDROID_PAGE)) return fail();
    const timer = setTimeout(fail, PATIENCE_MS);
    void generatePDF({
      html,
      width: Math.round(paper.width),
      height: Math.round(paper.height),
      // Only iOS reads these three.
      padding: paper.margin,
      bgColor: background,
      shouldPrintBackgrounds: true,
    })
      .then(({ filePath }) => resolve(filePath), fail)
      .finally(() => clearTimeout(timer));
  });
}

export const nativePrinter: Printer = {
  opensDialog: false,
  setsMargins: !android,
  // The page crosses to the web view as one string, which is copied several times on the way.
  mostPictureBytes: (android ? 10 : 40) * MEGABYTE,
  async prepare(job) {
    const converted = lastJob.then(() => convert(job));
    lastJob = Promise.allSettled([converted]);
    const path = await converted;
    // Android adds random digits to any name that it is given, so the PDF is copied to one of ours.
    try {
      const { size } = await stat(path);
      const pdf = sourceAt(`file://${path}`, { path, size, modifiedAt: null });
      const file = await nativeFiles.createOutgoing(
        `${job.name}.pdf`,
        'application/pdf',
      );
      await writeAll(file, chunksOf(pdf));
      return file;
    } finally {
      await Promise.allSettled([unlink(path)]);
    }
  },
};
