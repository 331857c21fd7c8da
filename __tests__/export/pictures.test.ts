import { unzipSync } from 'fflate';
import { imageMeta } from 'image-meta';
import sharp from 'sharp';
import { mediaSource } from '../../src/editing/mediaSource';
import { mediaOf } from '../../src/export/document';
import { descendants, parseXml } from '../../src/export/docx/xml';
import { fitPictures, PICTURE_NEEDS } from '../../src/export/fitPictures';
import { redrawWithSharp } from '../../src/platform/node/redraw';
import { readDocument } from '../../src/store/documents';
import { filesOfDocx, pngOf } from '../../test/support/documents';
import { exported } from '../../test/support/exporting';
import { workspaceOf } from '../support/imported';
import { noteTitled } from '../support/store';

const SVG =
  '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 40 20"><circle r="9"/></svg>';

const picturesIn = (docx: Uint8Array) =>
  Object.entries(unzipSync(docx)).flatMap(([path, bytes]) => {
    if (!path.startsWith('word/media/')) return [];
    const { type, width, height } = imageMeta(bytes);
    return `${type} ${width}x${height}`;
  });

test('a picture that was put into a plain note is in its exports, and its code stays as typed', async () => {
  const png = pngOf(4, 3);
  const ws = await workspaceOf({
    'A.txt': `Before\n${mediaSource({ kind: 'image', label: 'A [cord]', path: 'attachments/my cord.png' })}\n\n~~~\nif [[ -f x ]]\n\n![](b.png)\n~~~\n`,
    'attachments/my cord.png': png,
  });
  const html = String(await exported(ws, 'A', 'html'));
  expect(html).toContain(
    `alt="A [cord]" src="data:image/png;base64,${png.toString('base64')}`,
  );
  expect(html).toContain('>~~~\nif [[ -f x ]]\n\n![](b.png)\n~~~</p>');
  expect(picturesIn(await exported(ws, 'A', 'docx'))).toEqual(['png 4x3']);
});

test('pictures that Word may not show go into a DOCX as PNG, at their own size', async () => {
  const webp = await sharp(pngOf(30, 10)).webp().toBuffer();
  const ws = await workspaceOf({
    'A.md': '![[a.svg]] ![[b.webp]] ![[saved as.png]] ![[c.avif]]',
    'a.svg': SVG,
    'b.webp': webp,
    'saved as.png': webp,
    'c.avif': await sharp(pngOf(16, 32)).avif().toBuffer(),
  });
  const docx = await exported(ws, 'A', 'docx');
  expect(picturesIn(docx)).toEqual([
    'png 120x60',
    'png 30x10',
    'png 30x10',
    'png 16x32',
  ]);
  const body = parseXml(filesOfDocx(docx)['word/document.xml']);
  expect(
    descendants(body, 'extent').map(size => Number(size.attributes.cx) / 9525),
  ).toEqual([40, 30, 30, 16]);
});

describe('pictures that are too many bytes in all', () => {
  async function fittedSizes(redraw = redrawWithSharp) {
    const photo = await sharp(pngOf(3000, 2000))
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    const ws = await workspaceOf({
      'A.md': '![[photo.jpg]] ![[icon.png]]',
      'photo.jpg': Buffer.concat([photo], 1_000_000),
      'icon.png': pngOf(8, 8),
    });
    const { tree, fileOf } = await fitPictures(
      await readDocument(ws, await noteTitled(ws, 'A')),
      { ...PICTURE_NEEDS.html, mostBytes: 500_000 },
      redraw,
    );
    return Promise.all(
      mediaOf(tree).map(async ({ to }) => {
        const { read, size } = fileOf(to.from, to)!;
        const { width, height } = imageMeta(await read(0, size));
        return `${width}x${height}`;
      }),
    );
  }

  test('are made smaller, upright, but for the small ones', async () => {
    expect(await fittedSizes()).toEqual(['1600x2400', '8x8']);
  });

  test('stay as they are where the device cannot read them', async () => {
    const failing = () => Promise.reject(new Error('Unknown format'));
    expect(await fittedSizes(failing)).toEqual(['3000x2000', '8x8']);
  });
});
