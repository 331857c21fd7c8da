const objectToClosing = (event: Event) => event.preventDefault();

export function warnBeforeClosing() {
  window.addEventListener('beforeunload', objectToClosing);
  return () => window.removeEventListener('beforeunload', objectToClosing);
}
