import Clipboard from '@react-native-clipboard/clipboard';
import { Platform } from 'react-native';
import { readDir, readFile } from 'react-native-fs';
import Share from 'react-native-share';
import { folderOf } from '../../notes/paths';
import { Refusal } from '../../utils/refusal';
import type { Sharing } from '../ports/sharing';
import { EDITOR_PAGE, installEditorPage } from './editorFiles';
import { nativePrinter } from './printer';
import { redrawOnPhone } from './redraw';

// Android passes text to other apps through a buffer of 1 MB, at two bytes a character, and a share holds it twice.
// The clipboard library hides that failure.
const LONGEST_SHARE = 100_000;
const LONGEST_COPY = 250_000;

function checkLength(text: string, limit: number, reason: string) {
  if (Platform.OS === 'android' && text.length > limit)
    throw new Refusal(reason);
}

export const nativeSharing = {
  printer: nativePrinter,
  redraw: redrawOnPhone,
  async mathFont() {
    await installEditorPage();
    const [font] = (await readDir(folderOf(EDITOR_PAGE))).filter(({ name }) =>
      /^stix-two-math.*\.woff2$/.test(name),
    );
    return readFile(font.path, 'base64');
  },
  async shareText({ title, text }) {
    checkLength(text, LONGEST_SHARE, 'export.refused.tooLongToShare');
    const result = await Share.open({
      message: text,
      subject: title,
      failOnCancel: false,
    });
    return result.success;
  },
  async copy(coming) {
    const text = await coming;
    checkLength(text, LONGEST_COPY, 'export.refused.tooLongToCopy');
    Clipboard.setString(text);
  },
} satisfies Sharing;
