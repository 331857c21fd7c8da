// Draws every bitmap of the app's icon from web/public/icon.svg.
import { readFileSync } from 'node:fs';
import { launchChromium } from '../test/support/chromium';

const IOS = 'ios/Quipu/Images.xcassets';

/** A square icon fills its corners and keeps the mark clear of them, for systems that cut their own shape. */
const icons = [
  { path: 'web/public/icon-192.png', size: 192, square: false },
  { path: 'web/public/icon-512.png', size: 512, square: false },
  { path: 'web/public/icon-maskable.png', size: 512, square: true },
  { path: `${IOS}/AppIcon.appiconset/icon.png`, size: 1024, square: true },
  { path: `${IOS}/LaunchMark.imageset/mark@2x.png`, size: 192, square: false },
  { path: `${IOS}/LaunchMark.imageset/mark@3x.png`, size: 288, square: false },
];

const SQUARE = 'rect{rx:0} #mark{transform:translate(10.4px,10px) scale(.9)}';

async function draw() {
  const svg = readFileSync('web/public/icon.svg', 'utf8');
  const browser = await launchChromium();
  const page = await browser.newPage();
  for (const { path, size, square } of icons) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<style>body{margin:0} svg{display:block} ${square ? SQUARE : ''}</style>${svg}`,
    );
    await page.screenshot({ path, omitBackground: !square });
  }
  await browser.close();
}

void draw();
