import { hues } from '../src/theme/hues';
import { paletteOf, type ColorRole } from '../src/theme/palette';

function luminance(hex: string) {
  const [r, g, b] = [1, 3, 5].map(at => {
    const channel = parseInt(hex.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(a: string, b: string) {
  const [low, high] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (high + 0.05) / (low + 0.05);
}

const grounds: ColorRole[] = ['page', 'card', 'raised'];
const inks: ColorRole[] = [
  'text',
  'muted',
  'accent',
  'danger',
  'success',
  'warning',
];
const textPairs = [
  ...inks.flatMap(ink => grounds.map(ground => [ink, ground])),
  ['onAccent', 'accent'],
  ['onAccent', 'accentEnd'],
  ['onTonal', 'tonal'],
  ['onInverse', 'inverse'],
  ['inverseAccent', 'inverse'],
  ['onDanger', 'danger'],
  ['onDangerFill', 'dangerFill'],
  ['onWarningFill', 'warningFill'],
  ['onSuccessFill', 'successFill'],
] as [ColorRole, ColorRole][];

const themes = Object.values(hues).flatMap(hue =>
  [false, true].flatMap(dark => [
    paletteOf(hue, dark, 'chic'),
    paletteOf(hue, dark, 'vivid'),
  ]),
);

const lowest = (ink: ColorRole, ground: ColorRole) =>
  Math.min(...themes.map(colors => contrast(colors[ink], colors[ground])));

test('22 colours, two modes and two tones give 88 different themes', () => {
  expect(new Set(themes.map(colors => JSON.stringify(colors))).size).toBe(88);
});

test.each(textPairs)('%s on %s is readable in every theme', (ink, ground) => {
  expect(lowest(ink, ground)).toBeGreaterThanOrEqual(4.5);
});

test('the edge of a field stands out in every theme', () => {
  expect(lowest('outline', 'card')).toBeGreaterThanOrEqual(3);
});
