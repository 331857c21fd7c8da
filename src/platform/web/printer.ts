import { MEGABYTE } from '../../notes/limits';
import type { Printer } from '../ports/sharing';

// Some browsers return from `print` while their dialog still reads the frame, so it stays until the next job.
let frame: HTMLIFrameElement | undefined;

async function load(html: string): Promise<Window> {
  frame?.remove();
  const own = (frame = document.createElement('iframe'));
  own.sandbox.add('allow-same-origin', 'allow-modals');
  own.inert = true;
  own.ariaHidden = 'true';
  own.style.cssText = 'position:fixed;top:0;width:0;height:0;border:0';
  own.srcdoc = html;
  await new Promise(resolve => {
    own.onload = resolve;
    document.body.append(own);
  });
  await own.contentDocument!.fonts.ready;
  return own.contentWindow!;
}

export const webPrinter: Printer = {
  opensDialog: true,
  setsMargins: false,
  mostPictureBytes: 200 * MEGABYTE,
  prepare: ({ html, name }) =>
    Promise.resolve({
      async handOver() {
        const page = await load(html);
        // The dialog names the PDF after the tab, not after the frame.
        const { title } = document;
        document.title = name;
        page.print();
        document.title = title;
        return true;
      },
    }),
};
