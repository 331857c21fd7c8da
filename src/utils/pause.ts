/** Waits. With no time given, it lets pending input and drawing run between two slices of long work. */
export const pause = (ms = 0) =>
  new Promise<void>(resolve => {
    setTimeout(resolve, ms);
  });
