// Arrow keys move the focus within a menu, the sidebar, a row of tabs or a group of radio buttons.
import { controlsIn } from '../../src/platform/web/focus';

const GROUP = '[role=menu], [role=tablist], [role=radiogroup], [role=toolbar]';

const steps: Record<string, number | undefined> = {
  ArrowDown: 1,
  ArrowRight: 1,
  ArrowUp: -1,
  ArrowLeft: -1,
};

window.addEventListener('keydown', event => {
  const step = steps[event.key];
  if (!step || event.altKey || event.metaKey || event.defaultPrevented) return;
  const from = event.target as HTMLElement;
  const group =
    from.closest('[role=navigation]') ??
    from.closest(GROUP) ??
    from.closest('[aria-modal]')?.querySelector('[role=menu]');
  if (!group) return;
  const members = controlsIn(group);
  const at = members.indexOf(from);
  event.preventDefault();
  members
    .at(at < 0 ? Math.min(0, step) : (at + step) % members.length)
    ?.focus();
});
