import { fromBase64 } from '@exodus/bytes/base64.js';
import ImageEditor from '@react-native-community/image-editor';
import { Image } from 'react-native';
import { unlink } from 'react-native-fs';
import type { Redraw } from '../../export/fitPictures';

/** Neither system's decoder reads SVG. */
export const redrawOnPhone: Redraw = async ({ uri = '' }, longerSide, mime) => {
  // Both calls count in the picture as it is shown, after its EXIF rotation.
  const size = await Image.getSize(uri);
  const scale = Math.min(1, longerSide / Math.max(size.width, size.height));
  const { path, base64 } = await ImageEditor.cropImage(uri, {
    offset: { x: 0, y: 0 },
    size,
    displaySize: {
      width: Math.round(size.width * scale) || 1,
      height: Math.round(size.height * scale) || 1,
    },
    format: mime === 'image/png' ? 'png' : 'jpeg',
    quality: 0.85,
    includeBase64: true,
  });
  await unlink(path);
  return fromBase64(base64);
};
