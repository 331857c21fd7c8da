import { Refusal } from '../../utils/refusal';
import type { Sharing } from '../ports/sharing';
import { webPrinter } from './printer';
import { redrawOnCanvas } from './redraw';

const TEXT = 'text/plain';

async function shareText(message: ShareData): Promise<boolean> {
  try {
    await navigator.share(message);
    return true;
  } catch (error) {
    if ((error as Error).name === 'AbortError') return false;
    throw new Refusal('export.refused.share');
  }
}

export const webSharing: Sharing = {
  printer: webPrinter,
  redraw: redrawOnCanvas,
  async mathFont() {
    const { default: address } =
      await import('@fontsource/stix-two-math/files/stix-two-math-latin-400-normal.woff2?inline');
    return address.slice(address.indexOf(',') + 1);
  },
  shareText: 'share' in navigator ? shareText : undefined,
  async copy(text) {
    const content = text.then(words => new Blob([words], { type: TEXT }));
    try {
      await navigator.clipboard.write([new ClipboardItem({ [TEXT]: content })]);
    } catch {
      // If the text itself could not be had, that is the failure to tell.
      await content;
      throw new Refusal('export.refused.clipboard');
    }
  },
};
