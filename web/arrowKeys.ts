// Arrow keys move the focus within a menu, a row of tabs or a group of radio buttons, as people expect on a desktop.
const GROUP = '[role=menu], [role=tablist], [role=radiogroup]';
const MEMBER =
  ':is([role=menuitem], [role=tab], [role=radio]):not([aria-disabled=true])';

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
    from.closest(GROUP) ??
    from.closest('[aria-modal]')?.querySelector('[role=menu]');
  if (!group) return;
  const members = [...group.querySelectorAll<HTMLElement>(MEMBER)];
  const at = members.indexOf(from);
  if (at < 0 && group.role !== 'menu') return;
  event.preventDefault();
  members
    .at(at < 0 ? Math.min(0, step) : (at + step) % members.length)
    ?.focus();
});
