const shows = (element: Element) =>
  element.getClientRects().length > 0 &&
  getComputedStyle(element).visibility === 'visible';

/** What Tab can reach in there, in the page's order. */
export const controlsIn = (root: Element) =>
  [...root.querySelectorAll<HTMLElement>('[tabindex="0"], input')].filter(
    control => control.ariaDisabled !== 'true' && shows(control),
  );

export const inTextField = ({ target }: Event) =>
  (target as Element).matches('input, textarea');

const REMEMBERED = 30;

/** Where the focus has been, the latest first. A list's row stands for a control of its that is drawn anew. */
let trail: { control: HTMLElement; row: Element | null }[] = [];

/** Gives a focus that is lost back to the page: where it last was there, or else at its start. */
function regainFocus() {
  const held = document.activeElement;
  if (held && held !== document.body && shows(held)) return;
  const main = document.querySelector<HTMLElement>('[role=main]');
  const before = trail
    .map(({ control, row }) =>
      row && !control.isConnected ? controlsIn(row).at(0) : control,
    )
    .find(
      control =>
        // A field would bring up a touch screen's keyboard.
        control?.matches('[tabindex="0"]') &&
        main?.contains(control) &&
        shows(control),
    );
  (before ?? main)?.focus({ preventScroll: true });
}

window.addEventListener('focusin', ({ target }) => {
  const control = target as HTMLElement;
  const row = control.closest('[data-row]');
  trail = [{ control, row }, ...trail.slice(0, REMEMBERED)];
});

// By the next frame a closing dialog has let go of the focus, and the page may have taken it.
window.addEventListener('keyup', () => requestAnimationFrame(regainFocus));

export function showPage(title: string) {
  document.title = title;
  requestAnimationFrame(regainFocus);
}
