import { lastPassing } from '../src/utils/lastPassing';

/** A new element. Strings among its children are text, never markup. */
export function make<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  attributes: Record<string, string> = {},
  ...children: (Node | string)[]
) {
  const element = document.createElement(tag);
  for (const [name, value] of Object.entries(attributes)) {
    element.setAttribute(name, value);
  }
  element.append(...children);
  return element;
}

export const closestTo = <Found extends HTMLElement = HTMLElement>(
  event: Event,
  selector: string,
) =>
  event.target instanceof Element
    ? event.target.closest<Found>(selector)
    : null;

/** Keeps an event from the browser and from the editors alike. */
export function consume(event: Event) {
  event.preventDefault();
  event.stopImmediatePropagation();
}

/** Runs `work` once the calls have paused for `delay` milliseconds. */
export function afterPause(delay: () => number, work: () => void) {
  let timer = 0;
  return () => {
    clearTimeout(timer);
    timer = window.setTimeout(work, delay());
  };
}

/** The index of the child that stands at a height in the window. */
export const childAt = ({ children }: Element, y: number) =>
  Math.max(
    0,
    lastPassing(
      children.length,
      at => children[at].getBoundingClientRect().top <= y,
    ),
  );
