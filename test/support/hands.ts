import type { Locator } from 'playwright-core';

/** No control of a task may be further off than this many presses of Tab. */
const FARTHEST = 60;

/** Two ways to press a control, neither of which uses the mouse. */
export const hands = {
  touch: (control: Locator) => control.tap(),

  async keyboard(control: Locator) {
    const { keyboard } = control.page();
    await control.waitFor();
    for (let presses = 0; presses < FARTHEST; presses++) {
      const key = await control.evaluate(element => {
        const held = document.activeElement!;
        if (held === element) return 'Enter';
        if (held.matches('iframe')) return 'Escape';
        const before =
          held.compareDocumentPosition(element) ===
          Node.DOCUMENT_POSITION_PRECEDING;
        return before ? 'Shift+Tab' : 'Tab';
      });
      await keyboard.press(key);
      if (key === 'Enter') return;
    }
    throw new Error(`The keyboard never reached ${String(control)}.`);
  },
};
