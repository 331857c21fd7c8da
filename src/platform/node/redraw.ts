import type { Redraw } from '../../export/fitPictures';

export const redrawWithSharp: Redraw = async (picture, longerSide, mime) => {
  const { default: sharp } = await import('sharp');
  const drawn = sharp(await picture.read(0, picture.size))
    .autoOrient()
    .resize(longerSide, longerSide, {
      fit: 'inside',
      withoutEnlargement: picture.mime !== 'image/svg+xml',
    });
  return (
    mime === 'image/png'
      ? drawn.png()
      : drawn.flatten({ background: 'white' }).jpeg({ quality: 85 })
  ).toBuffer();
};
