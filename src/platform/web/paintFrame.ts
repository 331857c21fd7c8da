import type { PaintFrame } from '../ports/shell';

const ROLES = ['page', 'line', 'text', 'accent', 'tonal', 'onTonal'] as const;

/** Sets the variables that web/page.css reads. */
export const paintFrame: PaintFrame = ({ colors, dark }) => {
  const { style } = document.documentElement;
  style.colorScheme = dark ? 'dark' : 'light';
  for (const role of ROLES) {
    style.setProperty(`--${role}`, colors[role]);
  }
  document
    .querySelector('meta[name="theme-color"]')
    ?.setAttribute('content', colors.page);
};
