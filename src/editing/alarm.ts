/** A timer that can be started, put off and stopped. */
export function alarm(ms: number, ring: () => unknown) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const stop = () => {
    if (timer !== undefined) clearTimeout(timer);
    timer = undefined;
  };
  const start = () => {
    timer ??= setTimeout(() => {
      timer = undefined;
      ring();
    }, ms);
  };
  return {
    stop,
    /** Does nothing while it is running. */
    start,
    restart() {
      stop();
      start();
    },
  };
}
