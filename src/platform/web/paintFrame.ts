import type { PaintFrame } from '../ports/shell';

/** Sets the variables that web/page.css reads. */
export const paintFrame: PaintFrame = ({ colors, dark }) => {
  const { style } = document.documentElement;
  style.colorScheme = dark ? 'dark' : 'light';
  for (const role of ['page', 'line', 'accent', 'tonal', 'onTonal'] as const) {
    style.setProperty(`--${role}`, colors[role]);
  }
  document
    .querySelector('meta[name="theme-color"]')
    ?.setAttribute('content', colors.page);
};
