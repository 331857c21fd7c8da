// A long list reuses its rows, so the page's order is not the order on screen, and it has no end to tab to.
// Tab passes through the rows in view and then leaves. Up and Down go on through all of them.
import { controlsIn, inTextField } from '../../src/platform/web/focus';

const LIST = '[data-list]';
const ROW = '[data-row]';

const rowsOf = (list: Element) =>
  [...list.querySelectorAll<HTMLElement>(ROW)]
    .filter(row => controlsIn(row).length > 0)
    .sort((a, b) => Number(a.dataset.row) - Number(b.dataset.row));

function inView(row: Element, list: Element) {
  const { top, bottom } = list.getBoundingClientRect();
  const box = row.getBoundingClientRect();
  return box.bottom > top + 1 && box.top < bottom - 1;
}

/** Unlike `focus` alone, it scrolls no further than it must. */
function moveTo(control: HTMLElement, event: KeyboardEvent) {
  event.preventDefault();
  control.focus({ preventScroll: true });
  control.scrollIntoView({ block: 'nearest', inline: 'nearest' });
}

function tab(event: KeyboardEvent, from: HTMLElement, list: Element) {
  const stops = rowsOf(list)
    .filter(row => row.contains(from) || inView(row, list))
    .flatMap(controlsIn);
  if (event.shiftKey) stops.reverse();
  const at = stops.indexOf(from);
  const next = stops.at(at + 1);
  if (next && at >= 0) return moveTo(next, event);
  // The browser finds the way in or out, with every other row hidden from it for this one press.
  for (const control of rowsOf(list).flatMap(controlsIn)) {
    if (control === next || control === from) continue;
    control.tabIndex = -1;
    const restore = () => (control.tabIndex = 0);
    window.addEventListener('focusin', restore, { once: true });
    setTimeout(restore);
  }
}

function step(event: KeyboardEvent, from: HTMLElement, by: number) {
  const row = from.closest<HTMLElement>(ROW);
  if (!row) return;
  const rows = rowsOf(row.closest(LIST)!);
  const next = rows[rows.indexOf(row) + by] as HTMLElement | undefined;
  if (!next) return;
  const controls = controlsIn(next);
  moveTo(controls[controlsIn(row).indexOf(from)] ?? controls[0], event);
}

/** From the field that narrows a list to its first row. */
function enter(event: KeyboardEvent, field: HTMLElement) {
  const list = field.closest('[aria-modal]')?.querySelector(LIST);
  const [first] = list ? rowsOf(list).flatMap(controlsIn) : [];
  if (first) moveTo(first, event);
}

// Text fields stop their key events from bubbling.
window.addEventListener(
  'keydown',
  event => {
    const from = event.target as HTMLElement;
    if (event.key === 'ArrowDown' && from.matches('input')) enter(event, from);
    if (event.key !== 'Tab') return;
    for (const list of document.querySelectorAll(LIST)) tab(event, from, list);
  },
  true,
);

window.addEventListener('keydown', event => {
  if (event.defaultPrevented || event.altKey || inTextField(event)) return;
  const by = { ArrowDown: 1, ArrowUp: -1 }[event.key];
  if (by) step(event, event.target as HTMLElement, by);
});
