// Outside text, the key for Undo presses the Undo that a message offers.
import { inTextField } from '../../src/platform/web/focus';
import { keys } from '../../src/platform/web/keys';
import { shortcutOf } from '../../src/utils/shortcuts';

window.addEventListener('keydown', event => {
  const undo = document.querySelector<HTMLElement>('#undo');
  if (!undo || inTextField(event)) return;
  if (shortcutOf(event, keys.usesCommandKey) !== 'Mod-z') return;
  event.preventDefault();
  undo.click();
});
