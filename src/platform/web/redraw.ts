import type { Redraw } from '../../export/fitPictures';
import { addressOf } from './files';

export const redrawOnCanvas: Redraw = async (picture, longerSide, mime) => {
  const bytes = await picture.read(0, picture.size);
  const image = new Image();
  image.src = await addressOf(
    new Blob([bytes as Uint8Array<ArrayBuffer>], { type: picture.mime }),
  );
  await image.decode().finally(() => URL.revokeObjectURL(image.src));

  const scale = Math.min(
    longerSide / Math.max(image.width, image.height),
    picture.mime === 'image/svg+xml' ? Infinity : 1,
  );
  const [width, height] = [image.width, image.height].map(side =>
    Math.max(1, Math.round(side * scale)),
  );
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d')!;
  if (mime === 'image/jpeg') {
    // What is transparent would turn black.
    pen.fillStyle = 'white';
    pen.fillRect(0, 0, width, height);
  }
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(image, 0, 0, width, height);
  const drawn = await canvas.convertToBlob({ type: mime, quality: 0.85 });
  return new Uint8Array(await drawn.arrayBuffer());
};
