/** A control's accessible name: its title, then whatever else it shows, with a pause after each. */
export const spoken = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join('; ');
