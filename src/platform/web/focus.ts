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

interface Stop {
  control: HTMLElement;
  /** A list's row stands for a control of its that is drawn anew. */
  row: Element | null;
}

/** Where the focus has been outside dialogs, the latest first. */
let trail: Stop[] = [];
/** What last had it, if that was in a dialog. */
let inDialog: HTMLElement | null = null;

function noteFocus() {
  const control = document.activeElement as HTMLElement;
  if (control === document.body) return;
  if (control.closest('[aria-modal]')) {
    inDialog = control;
  } else if (inDialog?.isConnected) {
    // A closing menu hands the focus back even though its item has opened a dialog.
    inDialog.focus();
  } else {
    inDialog = null;
    const row = control.closest('[data-row]');
    trail = [{ control, row }, ...trail.slice(0, REMEMBERED)];
  }
}

/** Gives a lost focus back: to what had it before a dialog, else to where it last was on the page, else to the page's start. */
function regainFocus() {
  const held = document.activeElement;
  if (held && held !== document.body && shows(held)) return;
  const main = document.querySelector<HTMLElement>('[role=main]');
  // On a touch screen, text that got the focus would bring up the keyboard.
  const anywhere = inDialog && matchMedia('(pointer: fine)').matches;
  const before = trail
    .flatMap(({ control, row }) =>
      row && !control.isConnected ? controlsIn(row) : control,
    )
    .find(
      control =>
        (anywhere || control.matches('[role=main] [tabindex="0"]')) &&
        shows(control),
    );
  (before ?? main)?.focus({ preventScroll: true });
}

/** By the next frame a closing dialog has let go of the focus, and a new page may have taken it. */
const regainSoon = () => requestAnimationFrame(regainFocus);

window.addEventListener('focusin', noteFocus);
// All that tells of the focus going into the editor's frame.
window.addEventListener('blur', () => setTimeout(noteFocus));
window.addEventListener(
  'keyup',
  event => {
    // Not while typing: once a key asks for a frame, Chromium holds the database's answers until it is drawn.
    if (!inTextField(event) || ['Enter', 'Escape'].includes(event.key))
      regainSoon();
  },
  true,
);
window.addEventListener('click', () => inDialog && regainSoon(), true);

/** Sends the focus back to where it was before it came to this part of the page. */
export function leave(part: HTMLElement) {
  trail = trail.filter(({ control }) => control !== part);
  part.blur();
  regainFocus();
}

export function showPage(title: string) {
  document.title = title;
  regainSoon();
}
